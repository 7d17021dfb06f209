import type { STARS } from '@scenic/core/opinions/contract';
import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface OpinionTables {
  ratings: { routeId: string; userId: string; stars: (typeof STARS)[number] };
  routeTags: { id: Generated<string>; routeId: string; userId: string; tag: string };
}

/** A trigger keeps a route's average, so that it is also right after parallel ratings and a deleted account. */
export const opinionsMigration: Migration = {
  name: '051-opinions',
  sql: `
    create table ratings (
      route_id text collate "C" references routes on delete cascade,
      user_id uuid references users on delete cascade,
      stars smallint not null check (stars between 1 and 5),
      primary key (route_id, user_id)
    );
    create index on ratings (user_id);
    alter table routes add rating_sum integer not null default 0;
    create function count_rating() returns trigger language plpgsql as $$
      declare
        more_stars integer := coalesce(new.stars, 0) - coalesce(old.stars, 0);
        more_ratings integer := (new.stars is not null)::integer - (old.stars is not null)::integer;
      begin
        update routes set
          rating_sum = rating_sum + more_stars,
          rating_count = rating_count + more_ratings,
          rating_avg = (rating_sum + more_stars)::double precision / nullif(rating_count + more_ratings, 0)
        where id = coalesce(new.route_id, old.route_id);
        return null;
      end $$;
    create trigger count_rating after insert or update or delete on ratings
      for each row execute function count_rating();
    create table route_tags (
      route_id text collate "C" references routes on delete cascade,
      user_id uuid references users on delete cascade,
      tag text,
      primary key (route_id, user_id, tag)
    );
    create index on route_tags (user_id);`,
};

/** A report names its target by an id. */
export const tagIdsMigration: Migration = {
  name: '073-tag-ids',
  sql: 'alter table route_tags add id uuid not null unique default gen_random_uuid();',
};
