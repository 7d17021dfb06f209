import type { Generated } from 'kysely';
import type { Migration } from '../db/schema';

export interface LibraryTables {
  /** The private routes in a driver's list. A public copy is a route of its own, so nothing trimmed is near it. */
  savedRoutes: {
    routeId: string;
    ownerId: string;
    originId: string | null;
    publicId: string | null;
    position: Generated<number>;
  };
  /** The secret centres of the circles that shared routes leave out. */
  privacyZones: { id: Generated<number>; ownerId: string; lat: number; lng: number };
}

export const libraryMigration: Migration = {
  name: '050-library',
  sql: `
    create table saved_routes (
      route_id text collate "C" primary key references routes on delete cascade,
      owner_id uuid not null references users on delete cascade,
      origin_id text collate "C" references routes on delete set null,
      public_id text collate "C" unique references routes on delete set null,
      position bigint generated always as identity,
      unique (origin_id, owner_id)
    );
    create index on saved_routes (owner_id, position);
    create table privacy_zones (
      id bigint generated always as identity primary key,
      owner_id uuid not null references users on delete cascade,
      lat double precision not null,
      lng double precision not null
    );
    create index on privacy_zones (owner_id);`,
};
