import { Refusal } from '@scenic/core/api/errors';
import type { NewPost, Post } from '@scenic/core/feed/contract';
import { asUser } from '../accounts/asUser';
import { requireMember } from '../clubs/membership';
import type { Db } from '../db/schema';
import { attachPhotos } from '../media/photos';
import { sweepMedia } from '../media/sweep';
import type { Services } from '../services';
import { noSuchPost, requireVisiblePost } from './audience';
import { routeForPost } from './postRoute';
import { readPost } from './queries';

export async function createPost(db: Db, authorId: string, post: NewPost): Promise<Post> {
  const { id, clubId, caption, photoKeys } = post;
  const hasRoute = Boolean(post.routeId ?? post.line);
  return asUser(db, authorId, async (transaction) => {
    if (clubId) await requireMember(transaction, authorId, clubId);
    if (!hasRoute && photoKeys.length === 0) throw new Refusal('BAD_REQUEST', 'A post needs a photo or a route');
    const isNew = await transaction
      .insertInto('posts')
      .values({ id, authorId, clubId, caption })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (isNew) {
      await attachPhotos(transaction, authorId, id, photoKeys);
      const routeId = hasRoute ? await routeForPost(transaction, authorId, post) : null;
      await transaction.updateTable('posts').set({ routeId }).where('id', '=', id).execute();
    }
    await transaction
      .selectFrom('posts')
      .select('id')
      .where((where) => where.and({ id, authorId }))
      .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'That id is taken'));
    return readPost(transaction, authorId, id);
  });
}

/** An author can also take back what they left in a club that they are no longer in. */
export function deletePost({ db, jobs }: Pick<Services, 'db' | 'jobs'>, authorId: string, id: string): Promise<void> {
  return asUser(db, authorId, async (transaction) => {
    await transaction
      .deleteFrom('posts')
      .where((where) => where.and({ id, authorId }))
      .returning('id')
      .executeTakeFirstOrThrow(noSuchPost);
    await jobs.send(transaction, sweepMedia, {});
  });
}

export function setLike(
  db: Db,
  userId: string,
  postId: string,
  isLiked: boolean,
): Promise<Pick<Post, 'likeCount' | 'isLiked'>> {
  return asUser(db, userId, async (transaction) => {
    await requireVisiblePost(transaction, postId, userId);
    await transaction.deleteFrom('likes').where('postId', '=', postId).where('userId', '=', userId).execute();
    if (isLiked) await transaction.insertInto('likes').values({ postId, userId }).execute();
    return { isLiked, likeCount: (await readPost(transaction, userId, postId)).likeCount };
  });
}
