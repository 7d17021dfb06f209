import type { Page } from '@scenic/core/api/paging';
import type { Notification } from '@scenic/core/notifications/contract';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { readPositionCursor, toPage } from '../http/cursor';
import type { Job } from '../jobs/job';

const PAGE_SIZE = 30;
const KEPT_DAYS = 90;

export async function listNotifications(db: Db, userId: string, cursor?: string): Promise<Page<Notification>> {
  const rows = await db
    .selectFrom('notifications')
    .leftJoin('users', 'users.id', 'notifications.actorId')
    .select(['notifications.id', 'position', 'event', 'isRead', 'notifications.createdAt', 'actorId', 'displayName'])
    .where('userId', '=', userId)
    .where('position', '<', readPositionCursor(cursor))
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    ({ position }) => [position],
    ({ actorId, displayName, createdAt, ...row }) => ({
      ...row,
      actor: actorId && displayName ? { id: actorId, displayName } : null,
      createdAt: createdAt.toISOString(),
    }),
  );
}

export async function markRead(db: Db, userId: string, position: number): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ isRead: true })
    .where((where) => where.and({ userId, isRead: false }))
    .where('position', '<=', position)
    .execute();
}

export const forgetOldNotifications: Job = {
  name: 'forget-old-notifications',
  schedule: '20 3 * * *',
  async run({ db }) {
    await db
      .deleteFrom('notifications')
      .where('createdAt', '<', sql<Date>`now() - make_interval(days => ${KEPT_DAYS})`)
      .execute();
  },
};
