import { ORPCError, ValidationError } from '@orpc/server';
import { ERROR_STATUS, Refusal } from '@scenic/core/api/errors';
import { describeIssue } from '@scenic/core/api/issues';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Log } from '../log';

/** PostgreSQL's codes for text that it cannot hold, such as NUL, and for a number beyond its column. */
const UNSTORABLE = /^(22021|22P05|22003|22008)$/;
const CONNECTION_LOST =
  /^(ECONNREFUSED|ECONNRESET|57P0\d|08\d{3})$|^Connection terminated|timeout exceeded when trying/;

function asRefusal(error: unknown, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof ORPCError && error.code === 'BAD_REQUEST' && error.cause instanceof ValidationError) {
    const { field, message } = describeIssue(error.cause.issues[0]);
    return new Refusal('BAD_REQUEST', message, { field });
  }
  if (!(error instanceof Error) || error instanceof ORPCError) return undefined;
  const { code = '', statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) {
    return new Refusal('PAYLOAD_TOO_LARGE', `The body is over the limit of ${request.routeOptions.bodyLimit} bytes`);
  }
  if (statusCode < 500) return new Refusal(statusCode === 404 ? 'NOT_FOUND' : 'BAD_REQUEST', message);
  if (UNSTORABLE.test(code))
    return new Refusal('BAD_REQUEST', 'The request holds a character or a number that cannot be stored');
  if (CONNECTION_LOST.test(code) || CONNECTION_LOST.test(message)) {
    return new Refusal('DATABASE_UNAVAILABLE', 'The database does not answer. Try again shortly.');
  }
  return undefined;
}

/** Every failure is answered as `{ code, message }`. What is not a refusal is a bug: logged, and not shown. */
export function replyWithFailure(log: Log, error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  if (!refusal) log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'A request failed');
  const { code, message, data } = refusal ?? new Refusal('INTERNAL_SERVER_ERROR', 'Something went wrong on the server');
  // Fastify would hang up, and a client that is still sending would get a broken pipe in place of the reason.
  if (code === 'PAYLOAD_TOO_LARGE') reply.removeHeader('connection');
  if (data?.retryAfterS) reply.header('retry-after', data.retryAfterS);
  reply
    .code(ERROR_STATUS[code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ code, message, data });
}
