import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface CommentTables {
  comments: {
    id: string;
    /** One of these two is set. */
    routeId: string | null;
    postId: string | null;
    authorId: string;
    text: string;
    position: Generated<number>;
    createdAt: Generated<Date>;
  };
}

export const commentsMigration: Migration = {
  name: '052-comments',
  sql: `
    create table comments (
      id uuid primary key,
      route_id text collate "C" not null references routes on delete cascade,
      author_id uuid not null references users on delete cascade,
      text text not null,
      position bigint generated always as identity,
      created_at timestamptz not null default now()
    );
    create index on comments (route_id, position);
    create index on comments (author_id);`,
};
