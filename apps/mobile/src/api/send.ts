import { NoReply, refusalFrom } from './failure';

export const TIMEOUT_MS = 10_000;

export interface Credentials {
  token: string;
  onExpired: () => void;
}

let credentials: Credentials | null = null;

/** Every later call carries this token. Null makes the driver a guest. */
export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

/** For what the platform fetches by itself, such as pictures. A token never goes in a URL. */
export const sessionHeaders = (): Record<string, string> =>
  credentials ? { Authorization: `Bearer ${credentials.token}` } : {};

/** For the socket, which cannot go through `send`. */
export const sessionToken = (): string | undefined => credentials?.token;

export interface SendOptions extends Pick<RequestInit, 'method' | 'headers' | 'body' | 'signal'> {
  timeoutMs?: number;
}

function parseOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The one way to the server. Gives the reply's text, or throws a `NoReply` or the server's `Refusal`. */
export async function send(
  url: string,
  { timeoutMs = TIMEOUT_MS, signal, ...init }: SendOptions = {},
): Promise<string> {
  const sentWith = credentials;
  const headers = new Headers(init.headers);
  if (sentWith) headers.set('Authorization', `Bearer ${sentWith.token}`);
  const timeout = AbortSignal.timeout(timeoutMs);

  let response: Response;
  let text: string;
  try {
    response = await fetch(url, { ...init, headers, signal: signal ? AbortSignal.any([signal, timeout]) : timeout });
    text = await response.text();
  } catch (error) {
    if (signal?.aborted) throw error;
    throw new NoReply(timeout.aborted ? 'timeout' : 'offline');
  }
  if (response.ok) return text;

  const refusal = refusalFrom(response.status, parseOrNull(text));
  // A late reply to an earlier session must not end the present one.
  if (refusal.code === 'UNAUTHORIZED' && sentWith === credentials) sentWith?.onExpired();
  throw refusal;
}
