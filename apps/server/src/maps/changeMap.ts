import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@scenic/core/api/errors';
import { MAP_FORMAT_VERSION, unpackTerrain } from '@scenic/map-import';
import { sql } from 'kysely';
import { type CatalogueEntry, readCatalogue } from '../catalogue/content';
import { publishRoutes } from '../catalogue/publish';
import { curatedRow } from '../catalogue/rows';
import { syncTree } from '../files';
import type { Installation } from '../installation';
import { tryLock } from '../lock';
import { loadPlaces } from '../places/loadPlaces';
import type { Progress } from '../progress';
import type { NewRoute } from '../routes/lineColumns';
import { buildFolder, type MapBuild, mapsFolder, selectActiveBuild, selectSources } from './builds';
import { removeUnused } from './cleanUp';
import { hasRoads, type MapSource } from './mapSource';
import { runImport } from './runImport';
import { inTermsOfOriginals, keptFile } from './sourceStore';

/** Gives the sources that the map should have, from those that it has. */
export type SourcesChange = (installed: MapSource[]) => Promise<MapSource[]> | MapSource[];

interface Prepared {
  buildId: number | null;
  routes: NewRoute[];
}

const hashOf = (value: unknown) => createHash('sha1').update(JSON.stringify(value)).digest('hex').slice(0, 12);

function isUpToDate(build: MapBuild, sources: MapSource[]): boolean {
  const contents = (list: MapSource[]) => list.map(({ name, hash }) => [name, hash]);
  const hasSameSources = isDeepStrictEqual(contents(build.sources), contents(sources));
  return hasSameSources && build.format === MAP_FORMAT_VERSION && existsSync(build.folder);
}

/** Writes a build folder and the rows keyed by it. Nothing reads them until they are committed. */
async function makeBuild(
  { db, settings }: Installation,
  sources: MapSource[],
  catalogue: CatalogueEntry[],
  progress: Progress,
): Promise<Prepared> {
  const inputs = sources.map((source) => keptFile(settings.dataDir, source));
  const lost = sources.find((_, index) => !existsSync(inputs[index]));
  if (lost) {
    throw new Refusal(
      'BAD_FILE',
      `The copy of ${lost.name} in ${settings.dataDir} has gone. Import it again, or remove it.`,
    );
  }
  const key = randomBytes(6).toString('hex');
  const folder = buildFolder(settings.dataDir, key);
  await mkdir(folder, { recursive: true });
  const { bounds, routes } = await runImport({ folder, inputs, catalogue }, progress).catch((error: unknown) => {
    throw inTermsOfOriginals(error, settings.dataDir, sources);
  });
  await syncTree(folder);

  progress('Loading places');
  const format = MAP_FORMAT_VERSION;
  const { id } = await db
    .insertInto('mapBuilds')
    .values({ key, format, bounds: JSON.stringify(bounds) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await loadPlaces(db, { id, key, format, folder, bounds, sources });
  return { buildId: id, routes };
}

/** Tiles that wait for their roads are read now, or a bad one would fail the import of a good extract later. */
function checkElevation(dataDir: string, tiles: MapSource[]): void {
  try {
    for (const tile of tiles) unpackTerrain([keptFile(dataDir, tile)], buildFolder(dataDir, 'unused'));
  } catch (error) {
    throw inTermsOfOriginals(error, dataDir, tiles);
  }
}

/** Does only what these sources and the catalogue call for, and says whether the map is a different one now. */
async function bringInLine(installation: Installation, sources: MapSource[], progress: Progress): Promise<boolean> {
  const { db, settings } = installation;
  const catalogue = await readCatalogue();
  const catalogueHash = hashOf(catalogue);
  const before = await db.selectFrom('activeMap').selectAll().executeTakeFirstOrThrow();
  const build = await selectActiveBuild(db, settings.dataDir);
  const keepsBuild = hasRoads(sources) ? build !== undefined && isUpToDate(build, sources) : !build;

  if (!hasRoads(sources)) checkElevation(settings.dataDir, sources);

  async function prepare(): Promise<Prepared> {
    if (!hasRoads(sources)) {
      return { buildId: null, routes: catalogue.map((entry) => curatedRow(entry, { status: 'mapNotInstalled' })) };
    }
    if (!keepsBuild) return makeBuild(installation, sources, catalogue, progress);
    return { buildId: build!.id, routes: (await runImport({ folder: build!.folder, catalogue }, progress)).routes };
  }

  const prepared = keepsBuild && before.catalogueHash === catalogueHash ? undefined : await prepare();
  // The commit point: until this transaction ends, every server serves the old map and its routes.
  await db.transaction().execute(async (transaction) => {
    if (prepared) await publishRoutes(transaction, prepared.routes);
    await transaction
      .updateTable('activeMap')
      .set({ buildId: prepared?.buildId, sources: JSON.stringify(sources), catalogueHash })
      .execute();
  });
  if (prepared) await sql`analyze routes`.execute(db);
  return !keepsBuild;
}

async function lockMaps(dataDir: string, progress: Progress): Promise<() => Promise<void>> {
  await mkdir(mapsFolder(dataDir), { recursive: true });
  for (;;) {
    const unlock = await tryLock(mapsFolder(dataDir, 'import'));
    if (unlock) return unlock;
    progress('Waiting for another import to finish');
    await sleep(250);
  }
}

/**
 * The one way in which the map changes. If it fails, or the process dies, the old map keeps serving. When it returns,
 * running servers have changed over. Says whether the map is a different one now.
 */
export async function changeMap(
  installation: Installation,
  change: SourcesChange,
  progress: Progress,
): Promise<boolean> {
  const unlock = await lockMaps(installation.settings.dataDir, progress);
  try {
    return await bringInLine(installation, await change(await selectSources(installation.db)), progress);
  } finally {
    // What is left over is found again by the next change.
    await removeUnused(installation).catch((err) => installation.log.warn({ err }, 'Old maps could not be removed'));
    await unlock();
  }
}
