import { type ErrorCode, Refusal } from '@scenic/core/api/errors';

/** A result on its way out of a worker. A thrown `Refusal` would arrive as a bare `Error`, without its code. */
export type Outcome<Value> =
  { value: Value } | { refusal: { code: ErrorCode; message: string; data?: Record<string, unknown> } };

export function asRefused(error: unknown): Outcome<never> {
  if (!(error instanceof Refusal)) throw error;
  return { refusal: { code: error.code, message: error.message, data: error.data } };
}

export function valueOf<Value>(outcome: Outcome<Value>): Value {
  if ('value' in outcome) return outcome.value;
  const { code, message, data } = outcome.refusal;
  throw new Refusal(code, message, data);
}
