import { Refusal } from '@scenic/core/api/errors';
import type { Page } from '@scenic/core/api/paging';
import type { Comment, CommentTarget } from '@scenic/core/comments/contract';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import { readPositionCursor, toPage } from '../http/cursor';
import { requireVisibleRoute } from '../routes/queries';
import type { Services } from '../services';

const PAGE_SIZE = 20;

export async function listComments(
  db: Db,
  viewerId: string | undefined,
  { targetId, cursor }: CommentTarget & { cursor?: string },
): Promise<Page<Comment>> {
  await requireVisibleRoute(db, targetId, viewerId);
  const rows = await db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id', 'text', 'comments.createdAt', 'position', 'authorId', 'displayName'])
    .where('routeId', '=', targetId)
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
  { id, targetId, text }: CommentTarget & { id: string; text: string },
): Promise<void> {
  return asUser(db, authorId, async (transaction) => {
    await requireVisibleRoute(transaction, targetId, authorId);
    await transaction
      .insertInto('comments')
      .values({ id, routeId: targetId, authorId, text })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }).where('comments.authorId', '=', authorId))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'That id is taken'));
    const { ownerId } = await transaction
      .selectFrom('routes')
      .select('ownerId')
      .where('id', '=', targetId)
      .executeTakeFirstOrThrow();
    const event = { type: 'routeComment', routeId: targetId } as const;
    if (ownerId) await notifier.notify(transaction, { to: [ownerId], event, actorId: authorId, onceKey: id });
  });
}

export async function deleteComment(db: Db, authorId: string, id: string): Promise<void> {
  await db
    .deleteFrom('comments')
    .where((where) => where.and({ id, authorId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'There is no such comment'));
}
