import type { ChallengeType } from '@scenic/core/compete/challenges';
import type { Hunt, PlaceClue } from '@scenic/core/compete/hunts';
import type { Fix } from '@scenic/core/geo/fix';
import type { LatLng } from '@scenic/core/geo/latLng';
import type { PrizeId } from '@scenic/core/portfolio/badges';
import type { Generated, JSONColumnType } from 'kysely';
import type { Migration } from '../db/schema';
import type { Translations } from '../routes/tables';

export interface Checkpoint extends LatLng {
  radiusM: number;
  /** Shown once it is reached. */
  name: string | null;
  clue: PlaceClue | { type: 'text'; text: string; texts?: Translations };
}

export interface CompeteTables {
  challenges: {
    id: string;
    /** Null for one that is open to all. */
    clubId: string | null;
    title: string | null;
    type: ChallengeType;
    target: number;
    startsAt: Date;
    endsAt: Date;
    points: number;
    badgeId: PrizeId;
    isCompetition: boolean;
  };
  challengeProgress: { challengeId: string; userId: string; value: number; completedAt: Date | null };
  hunts: {
    id: string;
    title: string | null;
    start: JSONColumnType<Hunt['start']>;
    checkpoints: JSONColumnType<Checkpoint[]>;
    startsAt: Date;
    endsAt: Date;
    points: number;
    /** Made from the map, and not by a curator. */
    isGenerated: Generated<boolean>;
  };
  huntProgress: {
    huntId: string;
    userId: string;
    reachedIndex: number;
    /** To judge the next fix by. It goes when the hunt is finished or over. */
    lastFix: JSONColumnType<Fix | null, string | null, string | null>;
    finishedAt: Date | null;
  };
  /** Each driver's points at the last count. */
  standings: { userId: string; weekPoints: number; allTimePoints: number };
  /** One row. */
  standingsCount: { countedAt: Date | null };
}

export const competeMigration: Migration = {
  name: '072-compete',
  sql: `
    alter table users add column on_leaderboards boolean not null default true;
    create index on users (country, region);
    create table challenges (
      id text primary key,
      club_id uuid references clubs on delete cascade,
      title text,
      type text not null,
      target double precision not null check (target > 0),
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      points integer not null,
      badge_id text not null,
      is_competition boolean not null,
      constraint clubs_give_no_points check (club_id is null or points = 0)
    );
    create index on challenges (club_id, ends_at);
    create table challenge_progress (
      challenge_id text not null references challenges on delete cascade,
      user_id uuid not null references users on delete cascade,
      value double precision not null,
      completed_at timestamptz,
      primary key (challenge_id, user_id)
    );
    create index on challenge_progress (user_id);
    create table hunts (
      id text primary key,
      title text,
      start jsonb not null,
      checkpoints jsonb not null check (jsonb_array_length(checkpoints) > 0),
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      points integer not null,
      is_generated boolean not null default false
    );
    create table hunt_progress (
      hunt_id text not null references hunts on delete cascade,
      user_id uuid not null references users on delete cascade,
      reached_index integer not null,
      last_fix jsonb,
      finished_at timestamptz,
      primary key (hunt_id, user_id)
    );
    create index on hunt_progress (user_id);
    create table standings (
      user_id uuid primary key references users on delete cascade,
      week_points integer not null,
      all_time_points integer not null
    );
    create table standings_count (is_only_row boolean primary key default true check (is_only_row), counted_at timestamptz);
    insert into standings_count default values;`,
};
