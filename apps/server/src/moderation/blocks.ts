import { Refusal } from '@scenic/core/api/errors';
import type { Author } from '@scenic/core/profile/profile';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';

const MAX_BLOCKS = 1000;

/** Leaves out whom the viewer has blocked and who has blocked the viewer: `where(isNotBlocked(id, 'posts.authorId'))`. */
export function isNotBlocked(viewerId: string | undefined, userColumn: string): RawBuilder<SqlBool> {
  const other = sql.ref(userColumn);
  const viewer = viewerId ?? null;
  return sql<SqlBool>`not exists (
    select from blocks
    where (blocks.user_id = ${viewer} and blocks.blocked_id = ${other})
      or (blocks.user_id = ${other} and blocks.blocked_id = ${viewer}))`;
}

export function listBlocked(db: Db, userId: string): Promise<Author[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'displayName'])
    .where('userId', '=', userId)
    .orderBy('displayName')
    .execute();
}

export function block(db: Db, userId: string, blockedId: string): Promise<void> {
  if (userId === blockedId) throw new Refusal('BAD_REQUEST', 'You cannot block yourself');
  return asUser(db, userId, async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'There is no such driver'));
    if ((await listBlocked(transaction, userId)).length >= MAX_BLOCKS) {
      throw new Refusal('LIMIT_REACHED', `A driver can block at most ${MAX_BLOCKS} others`);
    }
    await transaction
      .insertInto('blocks')
      .values({ userId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unblock(db: Db, userId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((where) => where.and({ userId, blockedId }))
    .execute();
}
