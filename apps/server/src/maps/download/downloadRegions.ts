import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Refusal } from '@scenic/core/api/errors';
import { hashFile } from '../../files';
import { formatBytes, type Progress } from '../../progress';
import type { Settings } from '../../settings';
import { mapsFolder } from '../builds';
import { isFromStarter, type MapSource, type NewSource } from '../mapSource';
import { keptFile } from '../sourceStore';
import { tilesUnder } from './elevationTiles';
import { fetchRegionIndex, findRegion, type Region } from './regionIndex';
import { downloadFile, fetchText } from './transfer';

const MAX_TILE_BYTES = 2 * 3601 ** 2;

async function downloadExtract(
  region: Region,
  file: string,
  kept: string | undefined,
  progress: Progress,
): Promise<string> {
  const expected = /^[0-9a-f]{32}\b/.exec((await fetchText(`${region.url}.md5`)).trim().toLowerCase())?.[0];
  if (!expected) throw new Refusal('DOWNLOAD_FAILED', `${region.url}.md5 holds no checksum`);
  const isRight = async (candidate: string) => existsSync(candidate) && (await hashFile(candidate, 'md5')) === expected;
  if (kept && (await isRight(kept))) return kept;

  // The second try is for a resumed file whose first part came from an earlier edition.
  for (let tries = 0; !(await isRight(file)); tries++) {
    await rm(file, { force: true });
    if (tries === 2)
      throw new Refusal('DOWNLOAD_FAILED', `${region.url} does not match its checksum. Try again later.`);
    await downloadFile(region.url, file, (doneBytes, totalBytes) => {
      if (totalBytes) progress(`Downloading ${region.id} (${formatBytes(totalBytes)})`, doneBytes / totalBytes);
      else progress(`Downloading ${region.id}`);
    });
  }
  return file;
}

/** False where there is no such tile, which is so for the open sea. Tiles have no checksum but gzip's own. */
async function downloadTile(url: string, file: string): Promise<boolean> {
  try {
    if (!existsSync(file)) await downloadFile(url, file, () => {});
  } catch (error) {
    if (error instanceof Refusal && error.code === 'NOT_FOUND') return false;
    throw error;
  }
  await promisify(gunzip)(await readFile(file), { maxOutputLength: MAX_TILE_BYTES }).catch(async () => {
    await rm(file);
    throw new Refusal('DOWNLOAD_FAILED', `${url} arrived damaged. Try again: what is whole is kept.`);
  });
  return true;
}

/** Fetches the regions and the elevation tiles under them, leaving out what is installed and up to date. */
export async function downloadRegions(
  { dataDir, SCENIC_EXTRACTS_URL, SCENIC_ELEVATION_URL }: Settings,
  given: string[],
  installed: MapSource[],
  progress: Progress,
): Promise<NewSource[]> {
  progress('Fetching the list of regions');
  const index = await fetchRegionIndex(SCENIC_EXTRACTS_URL);
  const regions = new Set(given.map((text) => findRegion(index, text)));
  const folder = mapsFolder(dataDir, 'downloads');
  await mkdir(folder, { recursive: true });

  const sources: NewSource[] = [];
  for (const region of regions) {
    const name = region.id.replace(/[^a-z0-9]+/gi, '-');
    const origin = {
      type: 'download',
      region: region.id,
      asked: given.filter((text) => findRegion(index, text) === region),
    } as const;
    const old = installed.find((source) => source.name === name);
    const target = path.join(folder, `${name}.osm.pbf`);
    const file = await downloadExtract(region, target, old && keptFile(dataDir, old), progress);
    sources.push({ name, kind: 'roads', file, origin });

    const held = [...installed, ...sources].filter((source) => !isFromStarter(source));
    const tiles = tilesUnder(region.outlines).filter((tile) => !held.some((source) => source.name === tile));
    for (const [done, tile] of tiles.entries()) {
      progress(`Downloading ${tiles.length} elevation tile${tiles.length === 1 ? '' : 's'}`, done / tiles.length);
      const tileFile = path.join(folder, `${tile}.hgt.gz`);
      if (await downloadTile(`${SCENIC_ELEVATION_URL}${tile.slice(0, 3)}/${tile}.hgt.gz`, tileFile)) {
        sources.push({ name: tile, kind: 'elevation', file: tileFile, origin });
      }
    }
  }
  return sources;
}
