import { implement } from '@orpc/server';
import { contract } from '@scenic/core/api/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';

export interface RequestContext extends Services {
  request: FastifyRequest;
  reply: FastifyReply;
  /** Stands for the caller's address in rate limits. */
  guest: string;
}

/** Handlers start from here: `api.routes.list.handler(({ input, context }) => …)`. */
export const api = implement(contract).$context<RequestContext>();
