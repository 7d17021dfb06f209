import type { BadgeId } from '@scenic/core/portfolio/badges';
import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface PortfolioTables {
  /** The ledger. `users.points` is its sum. */
  pointAwards: {
    userId: string;
    reason: 'drive' | 'challenge' | 'hunt';
    sourceId: string;
    points: number;
    /** When it was driven for, however much later the server heard of it. */
    earnedAt: Date;
    /** The upload that brought it. */
    driveId: string | null;
  };
  userBadges: { userId: string; badgeId: BadgeId; driveId: string | null; earnedAt: Generated<Date> };
}

export const portfolioMigration: Migration = {
  name: '071-portfolio',
  sql: `
    alter table users add column streak_time_zone text not null default 'UTC';
    create table point_awards (
      user_id uuid not null references users on delete cascade,
      reason text not null,
      source_id text not null,
      points integer not null,
      earned_at timestamptz not null,
      drive_id uuid,
      primary key (user_id, reason, source_id)
    );
    create table user_badges (
      user_id uuid not null references users on delete cascade,
      badge_id text not null,
      drive_id uuid,
      earned_at timestamptz not null default now(),
      primary key (user_id, badge_id)
    );`,
};
