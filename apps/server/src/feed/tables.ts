import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface FeedTables {
  posts: {
    id: string;
    authorId: string;
    /** Null in the public feed. */
    clubId: string | null;
    caption: string;
    routeId: string | null;
    position: Generated<number>;
    createdAt: Generated<Date>;
  };
  likes: { postId: string; userId: string };
}

/** The copy of a private route belongs to its post: it has the post's audience, and goes with it. */
export const feedMigration: Migration = {
  name: '065-feed',
  sql: `
    create table posts (
      id uuid primary key,
      author_id uuid not null references users on delete cascade,
      club_id uuid references clubs on delete cascade,
      caption text not null,
      route_id text collate "C" references routes on delete set null,
      position bigint generated always as identity,
      created_at timestamptz not null default now()
    );
    create index on posts (club_id, position);
    create index on posts (position) where club_id is null;
    create index on posts (author_id, position);
    create index on posts (route_id);
    create table likes (
      post_id uuid references posts on delete cascade,
      user_id uuid references users on delete cascade,
      primary key (post_id, user_id)
    );
    create index on likes (user_id);
    alter table routes add post_id uuid references posts on delete cascade;
    create index on routes (post_id) where post_id is not null;
    alter table comments
      alter route_id drop not null,
      add post_id uuid references posts on delete cascade,
      add check (num_nonnulls(route_id, post_id) = 1);
    create index on comments (post_id, position);`,
};
