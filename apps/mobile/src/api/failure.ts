import { ERROR_STATUS, type ErrorCode, Refusal } from '@scenic/core/api/errors';
import * as v from 'valibot';

export class NoReply extends Error {
  constructor(readonly reason: 'offline' | 'timeout') {
    super(`No reply from the server: ${reason}`);
    this.name = 'NoReply';
  }
}

export type Failure = NoReply['reason'] | ErrorCode;

/** Why a call failed. A reply that breaks the contract counts as the server's fault. */
export function failureOf(error: unknown): Failure {
  if (error instanceof NoReply) return error.reason;
  return error instanceof Refusal ? error.code : 'INTERNAL_SERVER_ERROR';
}

const RefusalBodySchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: v.string(),
  data: v.fallback(v.optional(v.record(v.string(), v.unknown())), undefined),
});

export function refusalFrom(status: number, body: unknown): Refusal {
  const parsed = v.safeParse(RefusalBodySchema, body);
  if (!parsed.success) return new Refusal('INTERNAL_SERVER_ERROR', `The server answered with status ${status}`);
  return new Refusal(parsed.output.code, parsed.output.message, parsed.output.data);
}
