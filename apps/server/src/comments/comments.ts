import { Refusal } from '@scenic/core/api/errors';
import type { Page } from '@scenic/core/api/paging';
import { UuidSchema } from '@scenic/core/api/text';
import type { Comment, CommentTarget } from '@scenic/core/comments/contract';
import * as v from 'valibot';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import { noSuchPost, requireVisiblePost } from '../feed/audience';
import { readPositionCursor, toPage } from '../http/cursor';
import { isNotBlocked } from '../moderation/blocks';
import { requireVisibleRoute } from '../routes/queries';
import type { Services } from '../services';

const PAGE_SIZE = 20;

/** Gives the column that names the target, and what its owner is told of a comment. */
async function requireTarget(db: Db, viewerId: string | undefined, { targetType, targetId }: CommentTarget) {
  if (targetType === 'route') {
    const { ownerId } = await requireVisibleRoute(db, targetId, viewerId);
    return { column: 'routeId', ownerId, event: { type: 'routeComment', routeId: targetId } } as const;
  }
  if (!viewerId || !v.is(UuidSchema, targetId)) throw noSuchPost();
  const { authorId } = await requireVisiblePost(db, targetId, viewerId);
  return { column: 'postId', ownerId: authorId, event: { type: 'postComment', postId: targetId } } as const;
}

export async function listComments(
  db: Db,
  viewerId: string | undefined,
  { cursor, ...target }: CommentTarget & { cursor?: string },
): Promise<Page<Comment>> {
  const { column } = await requireTarget(db, viewerId, target);
  const rows = await db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id', 'text', 'comments.createdAt', 'position', 'authorId', 'displayName'])
    .where(column, '=', target.targetId)
    .where(isNotBlocked(viewerId, 'comments.authorId'))
    .where('position', '<', readPositionCursor(cursor))
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    ({ position }) => [position],
    ({ id, text, createdAt, authorId, displayName }) => ({
      id,
      text,
      createdAt: createdAt.toISOString(),
      author: { id: authorId, displayName },
    }),
  );
}

export function addComment(
  { db, notifier }: Pick<Services, 'db' | 'notifier'>,
  authorId: string,
  { id, text, ...target }: CommentTarget & { id: string; text: string },
): Promise<void> {
  return asUser(db, authorId, async (transaction) => {
    const { column, ownerId, event } = await requireTarget(transaction, authorId, target);
    await transaction
      .insertInto('comments')
      .values({ id, [column]: target.targetId, authorId, text })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }).where('comments.authorId', '=', authorId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'That id is taken'));
    if (ownerId) await notifier.notify(transaction, { to: [ownerId], event, actorId: authorId, onceKey: id });
  });
}

export async function findVisibleComment(
  db: Db,
  viewerId: string,
  id: string,
): Promise<{ authorId: string; text: string } | undefined> {
  const comment = await db.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst();
  if (comment?.postId) await requireVisiblePost(db, comment.postId, viewerId);
  if (comment?.routeId) await requireVisibleRoute(db, comment.routeId, viewerId);
  return comment;
}

export async function deleteComment(db: Db, authorId: string, id: string): Promise<void> {
  await db
    .deleteFrom('comments')
    .where((where) => where.and({ id, authorId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'There is no such comment'));
}
