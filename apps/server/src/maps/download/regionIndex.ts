import { Refusal } from '@scenic/core/api/errors';
import * as v from 'valibot';
import { fetchText } from './transfer';

const GEOFABRIK = /^https?:\/\/download\.geofabrik\.de\//;
const MAX_SUGGESTIONS = 8;

const Rings = v.array(v.array(v.tuple([v.number(), v.number()])));

const IndexSchema = v.object({
  features: v.array(
    v.object({
      properties: v.object({
        id: v.string(),
        name: v.optional(v.string(), ''),
        urls: v.object({ pbf: v.optional(v.string()) }),
      }),
      geometry: v.nullish(
        v.variant('type', [
          v.object({ type: v.literal('Polygon'), coordinates: Rings }),
          v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(Rings) }),
        ]),
      ),
    }),
  ),
});

/** Longitude and latitude pairs. */
export type Ring = [number, number][];

export interface Region {
  id: string;
  name: string;
  url: string;
  outlines: Ring[];
}

/** Geofabrik's list of regions. A mirror's copy still names Geofabrik's files, so those are taken from the mirror. */
export async function fetchRegionIndex(baseUrl: string): Promise<Region[]> {
  const url = `${baseUrl}index-v1.json`;
  const index = v.safeParse(v.pipe(v.string(), v.parseJson(), IndexSchema), await fetchText(url));
  if (!index.success) throw new Refusal('DOWNLOAD_FAILED', `${url} is not a Geofabrik index of regions`);
  return index.output.features.flatMap(({ properties: { id, name, urls }, geometry }) => {
    if (!urls.pbf) return [];
    const polygons = geometry?.type === 'Polygon' ? [geometry.coordinates] : (geometry?.coordinates ?? []);
    const outlines = polygons.flatMap((rings) => rings.slice(0, 1));
    return { id, name, url: new URL(urls.pbf.replace(GEOFABRIK, ''), baseUrl).href, outlines };
  });
}

/** A region as people type it, in the form of an id: `Baden-Württemberg` is `baden-wurttemberg`. */
export const asRegionId = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/[\s_]+/g, '-');

/** By its id, its name, or its path on the download site, such as `europe/andorra`. */
export function findRegion(regions: Region[], given: string): Region {
  const wanted = asRegionId(given);
  const found =
    regions.find(({ id }) => id === wanted) ??
    regions.find(({ name, url }) => asRegionId(name) === wanted || url.endsWith(`/${wanted}-latest.osm.pbf`));
  if (found) return found;
  const alike = regions.filter(({ id }) => id.includes(wanted) || id.startsWith(wanted.slice(0, 3)));
  const ids = alike.slice(0, MAX_SUGGESTIONS).map(({ id }) => id);
  throw new Refusal(
    'NOT_FOUND',
    `There is no region "${given}".${ids.length > 0 ? ` Similar: ${ids.join(', ')}` : ''}`,
  );
}
