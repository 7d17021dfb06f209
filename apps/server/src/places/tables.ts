import type { PlaceKind, Venue } from '@scenic/core/places/place';
import type { House, OtherNames } from '@scenic/map-import';
import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

interface Visitable {
  name: string;
  lat: number;
  lng: number;
  town: string | null;
  phone: string | null;
  website: string | null;
  openingHours: string | null;
}

export interface PlaceTables {
  /** Also has `point`, for all but streets, and the search index `terms`; only raw SQL uses those. */
  places: Visitable & {
    buildId: number;
    placeId: string;
    kind: PlaceKind;
    otherNames: OtherNames | null;
    importance: number;
    whereabouts: string;
    houses: House[] | null;
  };
  /** Every word that a build's places go by, to tell which respellings of a typo exist. */
  placeWords: { buildId: number; word: string };
  /** A curator's row has no build, and hides an import's proposal of the same id. */
  venues: Visitable & {
    id: string;
    buildId: number | null;
    kind: Venue['kind'];
    country: string | null;
    parkingCapacity: number | null;
    perks: string[];
    roadScore: Generated<number>;
  };
}

export const placesMigration: Migration = {
  name: '030-places',
  sql: `
    create table places (
      build_id integer not null references map_builds on delete cascade,
      place_id text not null,
      kind text not null,
      name text not null,
      other_names jsonb,
      importance smallint not null,
      town text,
      whereabouts text not null,
      lat double precision not null,
      lng double precision not null,
      point geography(Point),
      phone text,
      website text,
      opening_hours text,
      houses json,
      terms tsvector
    );
    create index places_by_build on places (build_id);
    create index places_by_point on places using gist (point) where point is not null;
    create index places_by_terms on places using gin (terms);

    create table place_words (
      build_id integer not null references map_builds on delete cascade,
      word text collate "C" not null,
      primary key (build_id, word)
    );

    create table venues (
      id text not null,
      build_id integer references map_builds on delete cascade,
      name text not null,
      kind text not null check (kind in ('pitstop', 'pub')),
      lat double precision not null,
      lng double precision not null,
      country text,
      town text,
      parking_capacity integer check (parking_capacity >= 0),
      perks text[] not null default '{}',
      phone text,
      website text check (website ~ '^https?://'),
      opening_hours text,
      road_score real not null default 0
    );
    create unique index venues_by_id on venues (id, coalesce(build_id, 0));
    create index venues_by_country on venues (build_id, country);`,
};
