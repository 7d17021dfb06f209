import { Refusal } from '@scenic/core/api/errors';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Db } from '../db/schema';
import type { Services } from '../services';

type SessionServices = Pick<Services, 'db' | 'keys'>;

export interface Session {
  id: string;
  userId: string;
}

/** Long enough to last a winter in the garage. */
export const SESSION_DAYS = 180;

const ended = (): Refusal => new Refusal('UNAUTHORIZED', 'The session is not valid or has ended. Sign in again.');

export async function startSession({ db, keys }: SessionServices, userId: string): Promise<string> {
  await db.deleteFrom('sessions').where('userId', '=', userId).where('expiresAt', '<', new Date()).execute();
  const expiresAt = new Date(Date.now() + SESSION_DAYS * 86_400_000);
  const { id } = await db
    .insertInto('sessions')
    .values({ userId, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT({ sid: id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt()
    .setExpirationTime(expiresAt)
    .sign(keys.sessionKey);
}

export async function readSession({ db, keys }: SessionServices, token: string): Promise<Session> {
  const { payload } = await jwtVerify<{ sid: string }>(token, keys.sessionKey, { algorithms: ['HS256'] }).catch(
    (error: unknown) => {
      throw error instanceof errors.JOSEError ? ended() : error;
    },
  );
  return db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('id', '=', payload.sid)
    .executeTakeFirstOrThrow(ended);
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
