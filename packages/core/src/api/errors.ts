/** Every stable error code, with its HTTP status. */
export const ERROR_STATUS = {
  BAD_REQUEST: 400,
  UNAUTHORIZED: 401,
  WRONG_CODE: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  PAYLOAD_TOO_LARGE: 413,
  BAD_FILE: 422,
  OUTSIDE_MAP: 422,
  NO_ROUTE: 422,
  NO_LOOP: 422,
  TOO_SHORT: 422,
  DRIVE_TELEPORTS: 422,
  DRIVE_IN_FUTURE: 422,
  DRIVE_OVERLAPS: 409,
  DRIVE_REPLAYED: 409,
  LIMIT_REACHED: 422,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_SERVER_ERROR: 500,
  MAIL_UNAVAILABLE: 503,
  ROUTING_UNAVAILABLE: 503,
  DATABASE_UNAVAILABLE: 503,
  DOWNLOAD_FAILED: 502,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** A failure that the user can act on. HTTP replies and commands show its message; any other error is a bug. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly data?: Record<string, unknown>,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
