import { rm } from 'node:fs/promises';
import { Refusal } from '@scenic/core/api/errors';
import type { Installation } from '../installation';
import type { Progress } from '../progress';
import { changeMap } from './changeMap';
import { downloadRegions } from './download/downloadRegions';
import { asRegionId } from './download/regionIndex';
import { findMapFiles } from './findFiles';
import { hasRoads, isFromStarter, type MapSource, type NewSource } from './mapSource';
import { addSources, keptFile } from './sourceStore';
import { fetchStarter } from './starter';

export interface MapAdditions {
  /** Files, or folders of them. */
  paths?: string[];
  /** Geofabrik's ids. */
  regions?: string[];
  /** Leaves a region that is installed as it is, without asking the network for a newer edition. */
  downloadOnce?: boolean;
  /** Adds the starter region if there would be no roads. */
  orStarter?: boolean;
}

const isEditionOf = (region: string) => (source: MapSource) =>
  source.kind === 'roads' &&
  source.origin.type === 'download' &&
  [source.origin.region, ...source.origin.asked].map(asRegionId).includes(asRegionId(region));

/** Adds to the map, and redoes whatever is out of date. Says whether the map is a different one now. */
export async function addMaps(
  installation: Installation,
  additions: MapAdditions,
  progress: Progress,
): Promise<boolean> {
  const { paths = [], regions = [], downloadOnce, orStarter } = additions;
  const { settings } = installation;
  const { dataDir } = settings;
  const files = await findMapFiles(paths, dataDir);

  async function withAdditions(installed: MapSource[]): Promise<MapSource[]> {
    const wanted = regions.filter((region) => !(downloadOnce && installed.some(isEditionOf(region))));
    const downloads: NewSource[] =
      wanted.length > 0 ? await downloadRegions(settings, wanted, installed, progress) : [];
    fetched.push(...downloads.filter(({ file }) => !installed.some((source) => keptFile(dataDir, source) === file)));
    const sources = await addSources(dataDir, installed, [...files, ...downloads]);
    if (hasRoads(sources) || !orStarter) return sources;
    const starter = await fetchStarter(dataDir, progress);
    return addSources(
      dataDir,
      sources,
      starter.filter(({ name }) => !sources.some((own) => own.name === name)),
    );
  }

  const fetched: NewSource[] = [];
  const isChanged = await changeMap(installation, withAdditions, progress);
  // Only now, so that an import that fails does not cost the download.
  for (const { file } of fetched) await rm(file, { force: true });
  return isChanged;
}

/** Elevation tiles that came with the last of the downloaded regions, or with the starter, go when it does. */
function without(installed: MapSource[], names: string[]): MapSource[] {
  const removed = names.map((given) => {
    const found = installed.find(
      (source) =>
        [source.name, source.fileName].map(asRegionId).includes(asRegionId(given)) || isEditionOf(given)(source),
    );
    if (found) return found;
    const known = installed.map(({ name }) => name).join(', ') || 'nothing';
    throw new Refusal('NOT_FOUND', `No map is called "${given}". Installed: ${known}`);
  });
  const kept = installed.filter((source) => !removed.includes(source));
  const roads = kept.filter(({ kind }) => kind === 'roads');
  const isOrphan = (source: MapSource) =>
    isFromStarter(source) ? !roads.some(isFromStarter) : source.origin.type === 'download' && roads.length === 0;
  return kept.filter((source) => !isOrphan(source));
}

export async function removeMaps(installation: Installation, names: string[], progress: Progress): Promise<void> {
  await changeMap(installation, (installed) => without(installed, names), progress);
}
