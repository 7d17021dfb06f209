import { formatBytes } from '../../progress';
import { isFromStarter, type MapSource } from '../mapSource';
import { tilesUnder } from './elevationTiles';
import { fetchRegionIndex, findRegion, type Region } from './regionIndex';
import { fetchSize } from './transfer';

export interface DownloadPlan {
  /** A mirror may not say how large a file is. */
  extracts: { id: string; bytes: number | undefined }[];
  tileCount: number;
}

/** Geofabrik keeps the parts of `europe/italy-latest.osm.pbf` in `europe/italy/`. */
const isPartOf = (part: Region, whole: Region) =>
  part.url.startsWith(whole.url.replace(/-latest\.osm\.pbf$/, '') + '/');

/** What these regions take to download. One that lies within another of them is left out. */
export async function planDownload(baseUrl: string, given: string[], installed: MapSource[]): Promise<DownloadPlan> {
  const index = await fetchRegionIndex(baseUrl);
  const asked = [...new Set(given.map((text) => findRegion(index, text)))];
  const regions = asked.filter((region) => !asked.some((other) => isPartOf(region, other)));
  const extracts: DownloadPlan['extracts'] = [];
  for (const { id, url } of regions) extracts.push({ id, bytes: await fetchSize(url) });

  const tiles = new Set(regions.flatMap(({ outlines }) => tilesUnder(outlines)));
  for (const source of installed) if (!isFromStarter(source)) tiles.delete(source.name);
  return { extracts, tileCount: tiles.size };
}

export function describePlan({ extracts, tileCount }: DownloadPlan): string {
  const width = Math.max(...extracts.map(({ id }) => id.length));
  const total = formatBytes(extracts.reduce((sum, { bytes = 0 }) => sum + bytes, 0));
  const atLeast = extracts.some(({ bytes }) => bytes === undefined) ? 'at least ' : '';
  const tiles =
    tileCount > 0 ? `, and up to ${tileCount} elevation tile${tileCount === 1 ? '' : 's'} of 25 MB or less` : '';
  return [
    ...extracts.map(({ id, bytes }) => `  ${id.padEnd(width)}  ${bytes ? formatBytes(bytes) : 'size unknown'}`),
    `To download: ${atLeast}${total} of roads${tiles}.`,
  ].join('\n');
}
