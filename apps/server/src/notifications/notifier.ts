import type { NotificationEvent } from '@scenic/core/notifications/contract';
import type { Db } from '../db/schema';

export interface Notice {
  to: string[];
  event: NotificationEvent;
  /** Who caused it. They are not told of their own doing. */
  actorId?: string;
  /** Nobody gets two notices with the same key, so a retry repeats nothing. */
  onceKey?: string;
}

export interface Notifier {
  /** Pass the transaction that causes the event as `db`. */
  notify(db: Db, notice: Notice): Promise<void>;
}

/** Writes to the in-app list, which the app polls. */
export const inAppNotifier: Notifier = {
  async notify(db, { to, event, actorId, onceKey }) {
    const rows = to
      .filter((userId) => userId !== actorId)
      .map((userId) => ({ userId, actorId, onceKey, event: JSON.stringify(event) }));
    if (rows.length === 0) return;
    await db
      .insertInto('notifications')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  },
};
