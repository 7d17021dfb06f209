import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface MediaTables {
  photos: {
    key: string;
    ownerId: string;
    /** Null from its upload until it is posted. */
    postId: string | null;
    placeInPost: number | null;
    width: number;
    height: number;
    createdAt: Generated<Date>;
  };
  /** Files that no row names, and when to remove them. A trigger adds each photo whose row goes, however it goes. */
  looseFiles: { key: string; removeAt: Date };
}

export const mediaMigration: Migration = {
  name: '066-media',
  sql: `
    create table photos (
      key text primary key,
      owner_id uuid not null references users on delete cascade,
      post_id uuid references posts on delete cascade,
      place_in_post smallint,
      width integer not null,
      height integer not null,
      created_at timestamptz not null default now()
    );
    create index on photos (owner_id, post_id);
    create index on photos (post_id, created_at);
    create table loose_files (key text primary key, remove_at timestamptz not null);
    create function loosen_file() returns trigger language plpgsql as $$
      begin
        insert into loose_files values (old.key, now()) on conflict do nothing;
        return null;
      end $$;
    create trigger loosen_file after delete on photos for each row execute function loosen_file();`,
};
