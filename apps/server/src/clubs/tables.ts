import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface ClubTables {
  clubs: { id: Generated<string>; name: string; description: string; ownerId: string; inviteCode: string };
  clubMembers: {
    clubId: string;
    userId: string;
    joinedAt: Generated<Date>;
    /** The last chat message that they have seen. */
    readNumber: Generated<number>;
  };
  /** Those for whom the club's present invite code does not work. */
  clubRemovals: { clubId: string; userId: string };
  clubMessages: {
    id: string;
    clubId: string;
    /** 1, 2, 3… within the club, in the order of their commits. */
    number: number;
    authorId: string;
    text: string;
    createdAt: Generated<Date>;
  };
  /** Apart from the messages, so that a deleted message's number is never used again. */
  clubChats: { clubId: string; lastNumber: number };
}

export const clubsMigration: Migration = {
  name: '060-clubs',
  sql: `
    create table clubs (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      description text not null,
      owner_id uuid not null references users on delete cascade,
      invite_code text not null unique
    );
    create index on clubs (owner_id);
    create table club_members (
      club_id uuid not null references clubs on delete cascade,
      user_id uuid not null references users on delete cascade,
      joined_at timestamptz not null default clock_timestamp(),
      read_number integer not null default 0,
      primary key (club_id, user_id)
    );
    create index on club_members (user_id);
    create table club_removals (
      club_id uuid not null references clubs on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (club_id, user_id)
    );
    create index on club_removals (user_id);
    create table club_chats (
      club_id uuid primary key references clubs on delete cascade,
      last_number integer not null
    );
    create table club_messages (
      id uuid primary key,
      club_id uuid not null references clubs on delete cascade,
      number integer not null,
      author_id uuid not null references users on delete cascade,
      text text not null,
      created_at timestamptz not null default clock_timestamp(),
      unique (club_id, number)
    );
    create index on club_messages (author_id);`,
};
