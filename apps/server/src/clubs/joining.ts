import { randomInt, randomUUID } from 'node:crypto';
import { Refusal } from '@scenic/core/api/errors';
import { type Club, type ClubFields, MAX_CLUB_MEMBERS, MAX_CLUBS_PER_USER } from '@scenic/core/clubs/contract';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@scenic/core/clubs/inviteCode';
import { sql } from 'kysely';
import { asUser } from '../accounts/asUser';
import { refundAttempt, spendAttempt } from '../accounts/attempts';
import type { Db } from '../db/schema';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import { asOwner, clubIdsOf, memberIdsOf } from './membership';
import { MEMBER_COUNT, readClub } from './queries';

const GUESSES_PER_USER: RateLimit = { points: 10, perS: 900 };
/** Twenty people on one Wi-Fi may each mistype it a few times. */
const GUESSES_PER_ADDRESS: RateLimit = { points: 200, perS: 900 };

type GuessServices = Pick<Services, 'db' | 'keys'>;

interface Guess {
  userId: string;
  guest: string;
  inviteCode: string;
}

const newInviteCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

async function limitingGuesses<Found>(
  { db, keys }: GuessServices,
  { userId, guest }: Guess,
  find: () => Promise<Found>,
): Promise<Found> {
  const [userKey, addressKey] = [userId, guest].map((who) => keys.keyedHash('invites tried by', who));
  await spendAttempt(db, userKey, GUESSES_PER_USER);
  await spendAttempt(db, addressKey, GUESSES_PER_ADDRESS);
  const found = await find();
  await refundAttempt(db, userKey);
  await refundAttempt(db, addressKey);
  return found;
}

async function clubInviting(db: Db, { userId, inviteCode }: Guess) {
  const noSuchCode = () => new Refusal('NOT_FOUND', 'No club has this invite code. Ask its owner for the current one.');
  const club = await db
    .selectFrom('clubs')
    .select(['id', 'name', 'description', MEMBER_COUNT])
    .where('inviteCode', '=', inviteCode)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(noSuchCode);
  // A statement of its own, so that it sees a removal that the lock waited for.
  const removal = await db
    .selectFrom('clubRemovals')
    .select('userId')
    .where((where) => where.and({ clubId: club.id, userId }))
    .executeTakeFirst();
  if (removal) throw noSuchCode();
  return club;
}

async function admit(db: Db, userId: string, clubId: string): Promise<Club> {
  const memberIds = await memberIdsOf(db, clubId);
  if (!memberIds.includes(userId)) {
    if (memberIds.length >= MAX_CLUB_MEMBERS) {
      throw new Refusal('LIMIT_REACHED', `A club has at most ${MAX_CLUB_MEMBERS} members`);
    }
    if ((await clubIdsOf(db, userId).execute()).length >= MAX_CLUBS_PER_USER) {
      throw new Refusal('LIMIT_REACHED', `A driver can be in at most ${MAX_CLUBS_PER_USER} clubs`);
    }
    // What was said before they came is there to read, but is not news to them.
    const readNumber = sql<number>`coalesce((select last_number from club_chats where club_id = ${clubId}), 0)`;
    await db.insertInto('clubMembers').values({ clubId, userId, readNumber }).execute();
  }
  return readClub(db, userId, clubId);
}

export function createClub(
  db: Db,
  ownerId: string,
  { id = randomUUID(), ...fields }: ClubFields & { id?: string },
): Promise<Club> {
  return asUser(db, ownerId, async (transaction) => {
    await transaction
      .insertInto('clubs')
      .values({ id, ...fields, ownerId, inviteCode: newInviteCode() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fields).where('clubs.ownerId', '=', ownerId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'That id is taken'));
    return admit(transaction, ownerId, id);
  });
}

export const readInvitation = (
  services: GuessServices,
  guess: Guess,
): Promise<Pick<Club, 'name' | 'description' | 'memberCount'>> =>
  limitingGuesses(services, guess, () => clubInviting(services.db, guess));

export const joinClub = (services: GuessServices, guess: Guess): Promise<Club> =>
  limitingGuesses(services, guess, () =>
    asUser(services.db, guess.userId, async (transaction) =>
      admit(transaction, guess.userId, (await clubInviting(transaction, guess)).id),
    ),
  );

export function regenerateCode(db: Db, ownerId: string, clubId: string): Promise<string> {
  return asOwner(db, ownerId, clubId, async (transaction) => {
    const inviteCode = newInviteCode();
    await transaction.updateTable('clubs').set({ inviteCode }).where('id', '=', clubId).execute();
    await transaction.deleteFrom('clubRemovals').where('clubId', '=', clubId).execute();
    return inviteCode;
  });
}
