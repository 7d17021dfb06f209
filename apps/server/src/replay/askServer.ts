import { ERROR_STATUS, type ErrorCode } from '@scenic/core/api/errors';
import { type Reroute, type RerouteRequest, RerouteSchema } from '@scenic/core/routing/requests';
import { type RerouteFailure, rerouteFailureOf } from '@scenic/navigation';
import * as v from 'valibot';

const TIMEOUT_MS = 10_000;
const RefusedSchema = v.object({ code: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]) });

export async function askServer(server: URL, request: RerouteRequest): Promise<Reroute | RerouteFailure> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let reply: unknown;
  try {
    const response = await fetch(`${server.href.replace(/\/$/, '')}/reroute`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
      signal,
    });
    reply = await response.json();
  } catch (error) {
    if (error instanceof SyntaxError) return 'unavailable';
    return signal.aborted ? 'timeout' : 'offline';
  }
  if (v.is(RefusedSchema, reply)) return rerouteFailureOf(reply.code);
  const parsed = v.safeParse(RerouteSchema, reply);
  return parsed.success ? parsed.output : 'unavailable';
}
