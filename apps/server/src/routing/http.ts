import { implement } from '@orpc/server';
import { routingContract } from '@scenic/core/routing/contract';
import type { Router } from '@scenic/router';
import type { RequestContext } from '../http/context';
import type { RateLimit } from '../http/rateLimits';

/** A request a second for each of twenty people on one Wi-Fi. */
const ROUTING_LIMIT: RateLimit = { points: 1200, perS: 60 };

// Parsing a reply, checking it and writing it out again takes longer than finding the route. Tests check the replies.
const routing = implement(routingContract, { initialOutputValidationIndex: Number.NaN }).$context<RequestContext>();

/** The reply as the worker wrote it, under the type of the value that it spells out. */
async function answer<Method extends keyof Router>(
  { limits, routing, guest, reply }: RequestContext,
  method: Method,
  ...args: Parameters<Router[Method]>
): Promise<ReturnType<Router[Method]>> {
  await limits.spend(ROUTING_LIMIT, guest);
  const json = await routing.runToJson(guest, method, ...args);
  reply.type('application/json; charset=utf-8');
  return json as ReturnType<Router[Method]>;
}

export const routingHandlers = routing.router({
  directions: routing.directions.handler(({ input, context }) => answer(context, 'directions', input)),
  loops: routing.loops.handler(({ input, context }) => answer(context, 'loops', input)),
  reroute: routing.reroute.handler(({ input, context }) => answer(context, 'reroute', input)),
  check: routing.check.handler(({ input, context }) => answer(context, 'check', input)),
  reverse: routing.reverse.handler(({ input, context }) => answer(context, 'reverse', input)),
});
