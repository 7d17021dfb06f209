import { Refusal } from '@scenic/core/api/errors';
import type { Message } from '@scenic/core/chat/contract';
import type { ServerEvents } from '@scenic/core/chat/events';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { readSession, type Session } from '../accounts/sessions';
import { isNotBlocked } from '../moderation/blocks';
import type { Services } from '../services';
import { createServerLink } from './serverLink';

export interface Realtime {
  /** Call these two once the change is committed. */
  deliver(message: Message): Promise<void>;
  /** `formerMemberId` has just lost the club, and hears of it this once. */
  clubChanged(clubId: string, formerMemberId?: string): Promise<void>;
  /** Closes the sockets of a session or a user. */
  disconnect(sessionOrUserId: string): void;
  attach(app: FastifyInstance): void;
  close(): Promise<void>;
}

/** Clients send nothing but their token. */
const MAX_PACKET_BYTES = 4096;

/** A socket joins no club's room: who hears an event is asked of the database each time, so nothing goes stale. */
export function createRealtime(services: Pick<Services, 'db' | 'pool' | 'keys' | 'settings' | 'log'>): Realtime {
  const { db, pool, settings, log } = services;
  const io = new Server<Record<string, never>, ServerEvents, Record<string, never>, Session>({
    serveClient: false,
    // Long polling would need a load balancer that keeps each client on one server.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_PACKET_BYTES,
    connectTimeout: 10_000,
    pingInterval: 15_000,
    pingTimeout: 15_000,
  });
  // The embedded database has one server, and no LISTEN.
  const link = settings.DATABASE_URL ? createServerLink(pool, settings.DATABASE_URL, log) : undefined;
  if (link) io.adapter(link.adapter);

  io.use((socket, next) => {
    readSession(services, String(socket.handshake.auth.token)).then(
      (session) => {
        socket.data = session;
        next();
      },
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'INTERNAL_SERVER_ERROR')),
    );
  });
  io.on('connection', (socket) => socket.join([socket.data.id, socket.data.userId]));

  async function sessionsOfClub(clubId: string, authorId?: string): Promise<string[]> {
    const sessions = await db
      .selectFrom('sessions')
      .innerJoin('clubMembers', 'clubMembers.userId', 'sessions.userId')
      .select('sessions.id')
      .where('clubId', '=', clubId)
      .where('expiresAt', '>', new Date())
      .where(isNotBlocked(authorId, 'sessions.userId'))
      .execute();
    return sessions.map(({ id }) => id);
  }

  /** To Socket.IO, no rooms means everyone. */
  const to = (rooms: string[]) => (rooms.length > 0 ? io.to(rooms) : undefined);

  return {
    async deliver(message) {
      to(await sessionsOfClub(message.clubId, message.author.id))?.emit('message', message);
    },
    async clubChanged(clubId, formerMemberId) {
      to((await sessionsOfClub(clubId)).concat(formerMemberId ?? []))?.emit('clubChanged', { clubId });
    },
    disconnect: (id) => io.in(id).disconnectSockets(true),
    attach(app) {
      io.attach(app.server);
      app.addHook('preClose', async () => void io.engine.close());
    },
    // Not `io.close()`, which would also close the HTTP server while requests are under way.
    async close() {
      await io.sockets.adapter.close();
      await link?.close();
    },
  };
}
