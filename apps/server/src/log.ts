import { type Logger, pino } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** Messages of errors quote the values that caused them, so only the kind of error and where it arose are kept. */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, routine } = error as Error & Record<string, unknown>;
  const stack = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  const isBug = error instanceof TypeError || error instanceof ReferenceError;
  return {
    type: error.constructor.name,
    message: isBug ? error.message.replace(/-?\d+\.\d+|\S+@\S+/g, '…') : undefined,
    code,
    constraint,
    routine,
    stack: stack?.map((line) => line.trim()),
  };
}

/** JSON lines on standard error. Coordinates, queries and e-mail addresses never go in. */
export function createLog({ SCENIC_LOG_LEVEL: level }: Settings): Log {
  return pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      // `debug` is for a developer's own machine, and shows errors whole.
      serializers: { err: level === 'debug' ? pino.stdSerializers.err : withoutValues },
    },
    process.stderr,
  );
}
