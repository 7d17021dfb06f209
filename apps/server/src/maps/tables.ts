import type { Bounds } from '@scenic/core/geo/latLng';
import type { Generated, JSONColumnType } from 'kysely';
import type { Migration } from '../db/schema';
import type { MapSource } from './mapSource';

export interface MapTables {
  /** Rows that belong to a build refer to it with `on delete cascade`, which is how they are cleaned up. */
  mapBuilds: {
    id: Generated<number>;
    /** Names its folder, and is unlike that of any other build of any installation. */
    key: string;
    format: string;
    bounds: JSONColumnType<Bounds | null, string | undefined>;
    createdAt: Generated<Date>;
  };
  /** One row. Changing it is the commit point of an import. Sources without roads have no build. */
  activeMap: { buildId: number | null; sources: JSONColumnType<MapSource[]>; catalogueHash: string | null };
  /** The build that each running server has loaded. */
  mapFollowers: { serverId: string; buildId: number | null; seenAt: Generated<Date> };
}

export const mapsMigration: Migration = {
  name: '010-maps',
  sql: `
    create table map_builds (
      id integer generated always as identity primary key,
      key text not null unique,
      format text not null,
      bounds jsonb,
      created_at timestamptz not null default now()
    );
    create table active_map (
      is_only_row boolean primary key default true check (is_only_row),
      build_id integer references map_builds,
      sources jsonb not null default '[]',
      catalogue_hash text
    );
    insert into active_map default values;
    create unlogged table map_followers (
      server_id uuid primary key,
      build_id integer,
      seen_at timestamptz not null default now()
    );`,
};
