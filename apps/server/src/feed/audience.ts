import { Refusal } from '@scenic/core/api/errors';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../db/schema';
import { isNotBlocked } from '../moderation/blocks';

/** Who may see a post. Its photos, comments, likes and route copy all go by this. */
export const isInAudience = (viewerId: string): RawBuilder<SqlBool> =>
  sql<SqlBool>`(
    (posts.club_id is null or posts.club_id in (select club_id from club_members where user_id = ${viewerId}))
    and ${isNotBlocked(viewerId, 'posts.authorId')})`;

export const noSuchPost = (): Refusal => new Refusal('NOT_FOUND', 'There is no such post');

/** For all that hangs on a post. In a transaction, the post then stays until it ends. */
export async function requireVisiblePost(db: Db, id: string, viewerId: string): Promise<{ authorId: string }> {
  return db
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', id)
    .where(isInAudience(viewerId))
    .$if(db.isTransaction, (query) => query.forKeyShare())
    .executeTakeFirstOrThrow(noSuchPost);
}
