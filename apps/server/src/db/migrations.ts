import { accountsMigration } from '../accounts/tables';
import { clubsMigration } from '../clubs/tables';
import { commentsMigration } from '../comments/tables';
import { competeMigration } from '../compete/tables';
import { drivesMigration } from '../drives/tables';
import { portfolioMigration } from '../portfolio/tables';
import { groupDrivesMigration } from '../groupDrives/tables';
import { realtimeMigration } from '../realtime/tables';
import { libraryMigration } from '../library/tables';
import { notificationsMigration } from '../notifications/tables';
import { feedMigration } from '../feed/tables';
import { mediaMigration } from '../media/tables';
import { moderationMigration } from '../moderation/tables';
import { opinionsMigration, tagIdsMigration } from '../opinions/tables';
import { flagsMigration } from '../flags/tables';
import { mapsMigration } from '../maps/tables';
import { placesMigration } from '../places/tables';
import { routesMigration } from '../routes/tables';
import type { Migration } from './schema';

const extensions: Migration = {
  name: '001-extensions',
  sql: `
    create extension if not exists postgis;
    create extension if not exists pg_trgm;
    create extension if not exists btree_gin;
    create extension if not exists btree_gist;
    create extension if not exists fuzzystrmatch;`,
};

/** A static list, so that it can be bundled. A released migration never changes: add another. */
export const MIGRATIONS: Migration[] = [
  extensions,
  mapsMigration,
  accountsMigration,
  flagsMigration,
  libraryMigration,
  opinionsMigration,
  notificationsMigration,
  commentsMigration,
  moderationMigration,
  feedMigration,
  mediaMigration,
  clubsMigration,
  realtimeMigration,
  groupDrivesMigration,
  placesMigration,
  routesMigration,
  drivesMigration,
  portfolioMigration,
  competeMigration,
  tagIdsMigration,
];
