import type { NotificationEvent } from '@scenic/core/notifications/contract';
import type { Generated, JSONColumnType } from 'kysely';
import type { Migration } from '../db/schema';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    position: Generated<number>;
    userId: string;
    actorId: string | null;
    event: JSONColumnType<NotificationEvent>;
    onceKey: string | null;
    isRead: Generated<boolean>;
    createdAt: Generated<Date>;
  };
}

export const notificationsMigration: Migration = {
  name: '055-notifications',
  sql: `
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      actor_id uuid references users on delete cascade,
      event jsonb not null,
      once_key text,
      is_read boolean not null default false,
      created_at timestamptz not null default now(),
      unique (user_id, once_key)
    );
    create index on notifications (user_id, position);
    create index on notifications (actor_id);`,
};
