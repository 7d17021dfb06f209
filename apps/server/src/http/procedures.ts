import { StandardBracketNotationSerializer } from '@orpc/openapi-client/standard';
import { type AnyProcedure, type AnyRouter, call, isProcedure } from '@orpc/server';
import { Refusal } from '@scenic/core/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import type { RequestContext } from './context';
import { guestKey } from './rateLimits';

const bracketNotation = new StandardBracketNotationSerializer({ maxBracketNotationArrayIndex: 99 });

const proceduresOf = (router: AnyRouter): AnyProcedure[] =>
  isProcedure(router) ? [router] : Object.values(router).flatMap((part) => proceduresOf(part as AnyRouter));

/** The path's parameters with the query of a GET, or with the body of anything else. */
function inputOf({ method, url, params, body = {} }: FastifyRequest): unknown {
  const queryAt = url.indexOf('?');
  const given = ['GET', 'HEAD'].includes(method)
    ? bracketNotation.deserialize([...new URLSearchParams(queryAt < 0 ? '' : url.slice(queryAt))])
    : body;
  if (typeof given !== 'object' || given === null || Array.isArray(given)) {
    throw new Refusal('BAD_REQUEST', 'The body must be a JSON object');
  }
  return { ...given, ...(params as object) };
}

/**
 * Makes each procedure a Fastify route of its own. oRPC's adapters would lose either the body limit or the headers
 * that Fastify's plugins set, and they walk every reply once more before it is written.
 */
export function addProcedures(app: FastifyInstance, router: AnyRouter, services: Services): void {
  for (const procedure of proceduresOf(router)) {
    const { method = 'POST', path, successStatus = 200 } = procedure['~orpc'].route;
    app.route({
      method,
      url: path!.replace(/\{(\w+)\}/g, ':$1'),
      bodyLimit: procedure['~orpc'].meta.maxBodyBytes,
      config: { isApi: true },
      async handler(request, reply) {
        const context: RequestContext = { ...services, request, reply, guest: guestKey(request.ip) };
        reply.code(successStatus).header('cache-control', 'no-store');
        const output: unknown = await call(procedure, inputOf(request), { context });
        return reply.send(output);
      },
    });
  }
}
