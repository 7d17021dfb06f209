import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface DriveTables {
  /** Completed drives only. The fixes are judged and not kept. */
  drives: {
    id: string;
    userId: string;
    routeId: string | null;
    /** The route, or the one that it was saved from, if the drive covered enough of it. It outlives the route. */
    drivenRouteKey: string | null;
    name: string;
    startedAt: Date;
    endedAt: Date;
    timeZone: string;
    localDate: string;
    distanceKm: number;
    ascentM: number | null;
    maxSpeedKmh: number;
    countries: string[];
    trackPolyline: string;
    overviewPolyline: string;
    /** Of the positions alone, so that a recording is known again under other times. */
    fingerprint: string;
    createdAt: Generated<Date>;
  };
  /** A pass is copied here, so that it stays collected when its map is removed. */
  drivePasses: {
    driveId: string;
    key: string;
    name: string;
    country: string | null;
    lat: number;
    lng: number;
    elevationM: number | null;
  };
}

export const drivesMigration: Migration = {
  name: '070-drives',
  sql: `
    create table drives (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      route_id text collate "C" references routes on delete set null,
      driven_route_key text collate "C",
      name text not null,
      started_at timestamptz not null,
      ended_at timestamptz not null,
      time_zone text not null,
      local_date date not null,
      distance_km double precision not null,
      ascent_m double precision,
      max_speed_kmh double precision not null,
      countries text[] not null,
      track_polyline text not null,
      overview_polyline text not null,
      fingerprint text not null,
      created_at timestamptz not null default now(),
      unique (user_id, fingerprint)
    );
    create index on drives (user_id, started_at);
    create index on drives (route_id) where route_id is not null;
    create table drive_passes (
      drive_id uuid not null references drives on delete cascade,
      key text not null,
      name text not null,
      country text,
      lat double precision not null,
      lng double precision not null,
      elevation_m double precision,
      primary key (drive_id, key)
    );`,
};
