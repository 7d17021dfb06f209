import { Refusal } from '@scenic/core/api/errors';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';

export const noSuchClub = (): Refusal => new Refusal('NOT_FOUND', 'There is no such club');

/** Outsiders get "not found", so that a club's existence stays private. In a transaction, the membership stays until it ends. */
export async function requireMember(db: Db, userId: string, clubId: string): Promise<void> {
  await db
    .selectFrom('clubMembers')
    .select('userId')
    .where((where) => where.and({ clubId, userId }))
    .$if(db.isTransaction, (query) => query.forKeyShare())
    .executeTakeFirstOrThrow(noSuchClub);
}

/** A subquery, as in `where('clubId', 'in', clubIdsOf(db, userId))`. */
export const clubIdsOf = (db: Db, userId: string) =>
  db.selectFrom('clubMembers').select('clubMembers.clubId').where('clubMembers.userId', '=', userId);

export async function memberIdsOf(db: Db, clubId: string): Promise<string[]> {
  const members = await db.selectFrom('clubMembers').select('userId').where('clubId', '=', clubId).execute();
  return members.map(({ userId }) => userId);
}

/** A transaction that waits for the club's others, so that who belongs and who owns cannot change under it. */
export function asMember<Result>(
  db: Db,
  userId: string,
  clubId: string,
  work: (transaction: Db, club: { ownerId: string }) => Promise<Result>,
): Promise<Result> {
  return asUser(db, userId, async (transaction) => {
    const club = await transaction
      .selectFrom('clubs')
      .select('ownerId')
      .where('id', '=', clubId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(noSuchClub);
    await requireMember(transaction, userId, clubId);
    return work(transaction, club);
  });
}

export function asOwner<Result>(
  db: Db,
  userId: string,
  clubId: string,
  work: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  return asMember(db, userId, clubId, (transaction, { ownerId }) => {
    if (ownerId !== userId) throw new Refusal('FORBIDDEN', 'Only the club’s owner can do that');
    return work(transaction);
  });
}
