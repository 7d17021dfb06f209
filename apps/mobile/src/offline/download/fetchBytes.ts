import { NoReply, refusalFrom } from '../../api/failure';
import { serverUrl } from '../../api/serverUrl';

/** Long enough for a city's roads over one bar of signal. */
const TIMEOUT_MS = 180_000;

/** A public file from the server. Throws a `NoReply` or the server's `Refusal`. */
export async function fetchBytes(path: string, init: RequestInit & { signal: AbortSignal }): Promise<ArrayBuffer> {
  const noReply = (): never => {
    throw new NoReply('offline');
  };
  const signal = AbortSignal.any([init.signal, AbortSignal.timeout(TIMEOUT_MS)]);
  const response = await fetch(serverUrl + path, { ...init, signal }).catch(noReply);
  if (!response.ok) throw refusalFrom(response.status, await response.json().catch(() => null));
  return response.arrayBuffer().catch(noReply);
}
