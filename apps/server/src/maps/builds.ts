import path from 'node:path';
import { Refusal } from '@scenic/core/api/errors';
import type { Bounds } from '@scenic/core/geo/latLng';
import type { Db } from '../db/schema';
import type { MapSource } from './mapSource';

/** What one import made. Nothing in it ever changes. */
export interface MapBuild {
  id: number;
  key: string;
  format: string;
  folder: string;
  bounds: Bounds;
  sources: MapSource[];
}

export const mapsFolder = (dataDir: string, ...parts: string[]): string => path.join(dataDir, 'maps', ...parts);

export const buildFolder = (dataDir: string, key: string): string => mapsFolder(dataDir, 'builds', key);

export async function selectActiveBuild(db: Db, dataDir: string): Promise<MapBuild | undefined> {
  const row = await db
    .selectFrom('activeMap')
    .innerJoin('mapBuilds', 'mapBuilds.id', 'activeMap.buildId')
    .select(['id', 'key', 'format', 'bounds', 'sources'])
    .executeTakeFirst();
  return row && { ...row, bounds: row.bounds!, folder: buildFolder(dataDir, row.key) };
}

export const noMapInstalled = (): Refusal =>
  new Refusal(
    'OUTSIDE_MAP',
    'No map is installed. Add one with `scenic maps import PATH` or `scenic maps download REGION`.',
  );

export async function selectSources(db: Db): Promise<MapSource[]> {
  return (await db.selectFrom('activeMap').select('sources').executeTakeFirstOrThrow()).sources;
}
