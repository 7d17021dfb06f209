import { Refusal } from '@scenic/core/api/errors';
import type { FastifyRequest } from 'fastify';
import { api } from '../http/context';
import type { Services } from '../services';
import { readSession, type Session } from './sessions';

export async function requireSession(services: Services, request: FastifyRequest): Promise<Session> {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!token) throw new Refusal('UNAUTHORIZED', 'Sign in first, and send the token as "Authorization: Bearer"');
  return readSession(services, token);
}

/** Like `api`, for calls that need a session. It is checked before the input is. */
export const userApi = api.use(async ({ context, next }) => {
  const session = await requireSession(context, context.request);
  return next({ context: { session, userId: session.userId } });
});

/** Like `api`, for calls that guests may make too. A token that has ended is refused, so that its app learns of it. */
export const viewerApi = api.use(async ({ context, next }) => {
  const session = context.request.headers.authorization ? await requireSession(context, context.request) : undefined;
  return next({ context: { viewerId: session?.userId } });
});
