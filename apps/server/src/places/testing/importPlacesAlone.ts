import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { OsmSource } from '../../../../../packages/map-import/src/osm/types';
import { readOsm } from '../../../../../packages/map-import/src/osm/readOsm';
import { startPlacesImport } from '../../../../../packages/map-import/src/places/placesImport';
import { createRoadsBuilder } from '../../../../../packages/map-import/src/roads/roadsBuilder';
import type { Db } from '../../db/schema';
import { loadPlaces } from '../loadPlaces';

/** The places of a build that never becomes active, without its basemap and routes. */
export async function importPlacesAlone(db: Db, sources: OsmSource[]): Promise<{ buildId: number; loadMs: number }> {
  const folder = await mkdtemp(path.join(tmpdir(), 'scenic-places-'));
  try {
    const [places, roads] = [startPlacesImport(folder), createRoadsBuilder()];
    readOsm(sources, [places.consumer, ...roads.consumers]);
    const graph = roads.build({ heightAt: () => null });
    places.finish(graph);
    const build = { key: path.basename(folder), format: 'places', bounds: graph.bounds };
    const { id } = await db
      .insertInto('mapBuilds')
      .values({ ...build, bounds: JSON.stringify(build.bounds) })
      .returning('id')
      .executeTakeFirstOrThrow();
    const startMs = performance.now();
    await loadPlaces(db, { ...build, id, folder, sources: [] });
    return { buildId: id, loadMs: performance.now() - startMs };
  } finally {
    await rm(folder, { recursive: true });
  }
}
