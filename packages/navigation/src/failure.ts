import type { ErrorCode } from '@scenic/core/api/errors';

/** Each has its own message, since each asks something different of the driver. */
export type RerouteFailure = 'offline' | 'timeout' | 'unavailable' | 'noRoute' | 'outsideMap';

export function rerouteFailureOf(cause: ErrorCode | 'offline' | 'timeout'): RerouteFailure {
  if (cause === 'offline' || cause === 'timeout') return cause;
  if (cause === 'NO_ROUTE') return 'noRoute';
  return cause === 'OUTSIDE_MAP' ? 'outsideMap' : 'unavailable';
}
