import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Installation } from '../installation';
import { mapsFolder, selectActiveBuild, selectSources } from './builds';
import { waitForFollowers } from './liveMap';

async function removeAllBut(folder: string, wanted: string[]): Promise<void> {
  const names = await readdir(folder).catch(() => []);
  for (const name of names.filter((entry) => !wanted.includes(entry))) {
    await rm(path.join(folder, name), { recursive: true, force: true });
  }
}

/** Removes the builds that no server is on, those of failed imports too, and unused sources. Needs the import lock. */
export async function removeUnused({ db, settings: { dataDir } }: Installation): Promise<void> {
  const stillServed = await waitForFollowers(db);
  const active = await selectActiveBuild(db, dataDir);
  const builds = await db.selectFrom('mapBuilds').select(['id', 'key']).execute();
  const inUse = builds.filter(({ id }) => id === active?.id || stillServed.includes(id));

  await removeAllBut(
    mapsFolder(dataDir, 'builds'),
    inUse.map(({ key }) => key),
  );
  await removeAllBut(
    mapsFolder(dataDir, 'sources'),
    (await selectSources(db)).map(({ hash }) => hash),
  );
  for (const { id } of builds.filter((build) => !inUse.includes(build))) {
    await db.deleteFrom('mapBuilds').where('id', '=', id).execute();
  }
}
