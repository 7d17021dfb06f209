import type { LatLng } from '@scenic/core/geo/latLng';
import type { Language } from '@scenic/core/profile/settings';
import type { RouteSummary, Season } from '@scenic/core/routes/route';
import type { Directions } from '@scenic/core/routing/directions';
import type { Difficulty, RoadType } from '@scenic/core/routing/options';
import type { ColumnType, Generated } from 'kysely';
import type { Migration } from '../db/schema';

export type Translations = Partial<Record<Language, string>>;

/** Read as a value, and written as JSON text. */
type Json<Value, Written = string> = ColumnType<Value, Written, Written>;

export interface RouteTables {
  /** Curated, found and users' routes. An id never changes, and an import deletes no row, so anything may refer to one. */
  routes: {
    id: string;
    source: RouteSummary['source'];
    /** Set on users' routes, and on no others. */
    ownerId: string | null;
    visibility: 'private' | 'public';
    /** Set on a trimmed copy that was made for a post. */
    postId: string | null;
    /** In Discover. Not so: users' routes, curated ones that are held back or withdrawn, drives no longer found. */
    listed: Generated<boolean>;
    rank: Generated<number>;
    name: string;
    names: Json<Translations, string | undefined>;
    descriptions: Json<Translations, string | undefined>;
    /** Folded names and roads. */
    searchText: Generated<string>;
    countries: string[];
    region: string | null;
    difficulty: Difficulty;
    roadTypes: RoadType[];
    season: Json<Season | null, string | null | undefined>;
    mapRegion: string | null;
    navigable: boolean;
    /** Why a curated route did not fit the installed map. */
    heldBecause: string | null;
    lengthKm: number;
    durationMin: number | null;
    ascentM: number | null;
    overviewPolyline: string | null;
    markers: Json<LatLng[]>;
    /** The thinned line, or else the markers. Written as EWKT. */
    footprint: ColumnType<never, string, string>;
    directions: Json<Directions | null, string | null>;
    ratingAvg: number | null;
    ratingCount: Generated<number>;
    createdAt: Generated<Date>;
  };
}

export const routesMigration: Migration = {
  name: '040-routes',
  sql: `
    create table routes (
      id text collate "C" primary key,
      source text not null,
      owner_id uuid references users on delete cascade,
      visibility text not null,
      listed boolean not null default false,
      rank integer not null default 0,
      name text not null,
      names jsonb not null default '{}',
      descriptions jsonb not null default '{}',
      search_text text not null default '',
      countries text[] not null,
      region text,
      difficulty text not null,
      road_types text[] not null,
      season jsonb,
      map_region text,
      navigable boolean not null,
      held_because text,
      length_km double precision not null,
      duration_min double precision,
      ascent_m double precision,
      overview_polyline text,
      markers jsonb not null,
      footprint geometry(Geometry, 4326) not null,
      directions json,
      rating_avg double precision,
      rating_count integer not null default 0,
      created_at timestamptz not null default now(),
      constraint only_users_routes_have_owners check ((source = 'user') = (owner_id is not null)),
      constraint users_routes_are_not_listed check (source <> 'user' or not listed)
    );
    create index on routes ((not navigable), rank, id) where listed;
    create index on routes using gist (footprint) where listed;
    create index on routes (owner_id, created_at) where owner_id is not null;`,
};
