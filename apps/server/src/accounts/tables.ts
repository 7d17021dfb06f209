import type { Settings } from '@scenic/core/profile/settings';
import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface AccountTables {
  users: Settings & {
    id: Generated<string>;
    email: string;
    displayName: string;
    country: string | null;
    region: string | null;
    shareLiveLocation: Generated<boolean>;
    onboarded: Generated<boolean>;
    points: Generated<number>;
    streakDays: Generated<number>;
    lastDriveDate: string | null;
    streakTimeZone: Generated<string>;
    onLeaderboards: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  /** A token names one of these, so deleting the row ends it at once. */
  sessions: { id: Generated<string>; userId: string; expiresAt: Date };
  /** Neither column can be read back: an address that never signs in leaves no trace. */
  signInCodes: { emailHash: string; codeHash: string; tries: number; expiresAt: Date };
  /** Counts that all servers must share. */
  attempts: { key: string; count: number; resetsAt: Date };
  secrets: { name: string; value: Buffer };
}

export const accountsMigration: Migration = {
  name: '020-accounts',
  sql: `
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null,
      language text not null,
      units text not null,
      vehicle_type text not null,
      fuel_type text not null,
      consumption double precision not null,
      fuel_price_per_unit double precision not null,
      currency text not null,
      road_prefs text[] not null,
      driving_style text not null,
      theme_mode text not null,
      country text,
      region text,
      share_live_location boolean not null default false,
      onboarded boolean not null default false,
      points integer not null default 0,
      streak_days integer not null default 0,
      last_drive_date date,
      created_at timestamptz not null default now()
    );
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      tries integer not null,
      expires_at timestamptz not null
    );
    create index on sign_in_codes (expires_at);
    create table attempts (key text primary key, count integer not null, resets_at timestamptz not null);
    create index on attempts (resets_at);
    create table secrets (name text primary key, value bytea not null);`,
};
