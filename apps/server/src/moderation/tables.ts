import type { ReportReason, ReportTarget } from '@scenic/core/moderation/contract';
import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface ModerationTables {
  blocks: { userId: string; blockedId: string };
  /** The open ones. A report goes once staff have dealt with it. */
  reports: ReportTarget & {
    id: Generated<number>;
    reporterId: string;
    authorId: string;
    reason: ReportReason;
    /** What it said when it was reported, since its author can delete or change it. */
    excerpt: string;
    createdAt: Generated<Date>;
  };
}

export const moderationMigration: Migration = {
  name: '056-moderation',
  sql: `
    create table blocks (
      user_id uuid references users on delete cascade,
      blocked_id uuid references users on delete cascade,
      primary key (user_id, blocked_id),
      check (user_id <> blocked_id)
    );
    create index on blocks (blocked_id, user_id);
    create table reports (
      id bigint generated always as identity primary key,
      reporter_id uuid not null references users on delete cascade,
      author_id uuid not null references users on delete cascade,
      target_type text not null,
      target_id uuid not null,
      reason text not null,
      excerpt text not null,
      created_at timestamptz not null default now(),
      unique (target_id, target_type, reporter_id)
    );
    create index on reports (reporter_id);
    create index on reports (author_id);`,
};
