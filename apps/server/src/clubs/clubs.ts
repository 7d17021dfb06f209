import { Refusal } from '@scenic/core/api/errors';
import type { ClubFields } from '@scenic/core/clubs/contract';
import type { Db } from '../db/schema';
import { asMember, asOwner, clubIdsOf, memberIdsOf } from './membership';

const noSuchMember = (): Refusal => new Refusal('NOT_FOUND', 'There is no such member');

async function endMembership(db: Db, userId: string, clubId: string): Promise<void> {
  await db
    .deleteFrom('clubMembers')
    .where((where) => where.and({ clubId, userId }))
    .returning('userId')
    .executeTakeFirstOrThrow(noSuchMember);
}

export function updateClub(db: Db, ownerId: string, clubId: string, fields: ClubFields): Promise<void> {
  return asOwner(db, ownerId, clubId, async (transaction) => {
    await transaction.updateTable('clubs').set(fields).where('id', '=', clubId).execute();
  });
}

export function leaveClub(db: Db, userId: string, clubId: string): Promise<void> {
  return asMember(db, userId, clubId, (transaction, { ownerId }) => {
    if (ownerId === userId) throw new Refusal('CONFLICT', 'Hand the club to another member before you leave');
    return endMembership(transaction, userId, clubId);
  });
}

export function removeMember(db: Db, ownerId: string, clubId: string, userId: string): Promise<void> {
  return asOwner(db, ownerId, clubId, async (transaction) => {
    if (userId === ownerId) throw new Refusal('CONFLICT', 'The owner cannot be removed');
    await endMembership(transaction, userId, clubId);
    await transaction.insertInto('clubRemovals').values({ clubId, userId }).execute();
  });
}

export function transferClub(db: Db, ownerId: string, clubId: string, heirId: string): Promise<void> {
  return asOwner(db, ownerId, clubId, async (transaction) => {
    if (!(await memberIdsOf(transaction, clubId)).includes(heirId)) throw noSuchMember();
    await transaction.updateTable('clubs').set({ ownerId: heirId }).where('id', '=', clubId).execute();
  });
}

export function deleteClub(db: Db, ownerId: string, clubId: string): Promise<void> {
  return asOwner(db, ownerId, clubId, async (transaction) => {
    const memberIds = await memberIdsOf(transaction, clubId);
    if (memberIds.length > 1) throw new Refusal('CONFLICT', 'A club can be deleted only by its last member');
    await transaction.deleteFrom('clubs').where('id', '=', clubId).execute();
  });
}

/**
 * Call it inside `asUser`, before the user's row is deleted: a club without an heir goes with that row. It locks all
 * of their clubs, and not only their own, since one may be on its way to them.
 */
export async function handOverClubs(db: Db, userId: string): Promise<void> {
  const clubs = await db
    .selectFrom('clubs')
    .select(['id', 'ownerId'])
    .where('id', 'in', clubIdsOf(db, userId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id } of clubs.filter(({ ownerId }) => ownerId === userId)) {
    const heir = await db
      .selectFrom('clubMembers')
      .select('userId')
      .where('clubId', '=', id)
      .where('userId', '!=', userId)
      .orderBy('joinedAt')
      .limit(1)
      .executeTakeFirst();
    if (heir) await db.updateTable('clubs').set({ ownerId: heir.userId }).where('id', '=', id).execute();
  }
}
