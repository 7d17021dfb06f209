import { toMercator } from '@scenic/core/geo/mercator';
import { LANGUAGES } from '@scenic/core/profile/settings';
import type { Position } from 'geojson';
import { iso31661NumericToAlpha2 } from 'iso-3166';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Feature } from '../features/feature';
import type { FeatureStore } from '../features/featureStore';
import { partsAt } from '../features/thin';
import { type Box, boxAround, overlap, pixelAt, type Point, ringArea, wound } from '../view';

type Atlas = Topology<{ countries: GeometryCollection }>;

interface Outline {
  whole: Feature;
  extent: Box;
  minZoom: number;
  byZoom: Feature[];
}

const ANTARCTICA = '010';
const WHOLE_FROM_ZOOM = 6;
const NAMERS = LANGUAGES.map(
  (language) => [`name:${language}`, new Intl.DisplayNames(language, { type: 'region' })] as const,
);

const outline = (whole: Feature, minZoom = 0): Outline => ({
  whole,
  extent: boxAround(whole.parts[0]),
  minZoom,
  byZoom: [],
});

/** Outlines that cross the date line carry on past the map's edge, instead of jumping across it. */
function project(line: Position[]): Point[] {
  let lastLng = line[0][0];
  return line.map(([lng, lat]) => toMercator({ lat, lng: (lastLng = lng + 360 * Math.round((lastLng - lng) / 360)) }));
}

function centroid(ring: Point[]): Point {
  const centre: Point = [0, 0];
  const area = ringArea(ring);
  for (let i = 2; i < ring.length; i++) {
    const share = ringArea([ring[0], ring[i - 1], ring[i]]) / area;
    for (const axis of [0, 1]) centre[axis] += (share * (ring[0][axis] + ring[i - 1][axis] + ring[i][axis])) / 3;
  }
  return centre;
}

function countryName(numericCode: string, mainland: Point[]): Outline[] {
  const code = iso31661NumericToAlpha2[numericCode];
  if (!code) return [];
  const names = NAMERS.map(([key, namer]) => [key, namer.of(code)]);
  // A name appears once its country is about 50 pixels across.
  const minZoom = Math.min(7, Math.max(1, Math.round(Math.log2((50 * pixelAt(0)) / Math.sqrt(ringArea(mainland))))));
  const properties = { kind: 'country', ...Object.fromEntries(names) };
  return [outline({ layer: 'label', properties, parts: [[centroid(mainland)]] }, minZoom)];
}

/**
 * Natural Earth's land, borders and country names, for where no extract is installed. Each outline is thinned when a
 * view first needs it, since thinning them all would hold up the first tile for seconds.
 */
export function loadWorld(): FeatureStore {
  const file = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const atlas = JSON.parse(readFileSync(file, 'utf8')) as Atlas;
  const { countries } = atlas.objects;

  const outlines = feature(atlas, countries).features.flatMap(({ id, geometry }) => {
    if (id === ANTARCTICA || (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon')) return [];
    const polygons = (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map((rings) =>
      rings.map((ring, i) => wound(project(ring), i > 0)),
    );
    const areas = polygons.map(([outer]) => ringArea(outer));
    const [mainland] = polygons[areas.indexOf(Math.max(...areas))];
    return [
      ...polygons.map((parts) => outline({ layer: 'land', properties: {}, parts })),
      ...countryName(String(id), mainland),
    ];
  });
  for (const line of mesh(atlas, countries, (a, b) => a !== b).coordinates) {
    outlines.push(outline({ layer: 'border', properties: { kind: 'rough' }, parts: [project(line)] }));
  }

  return {
    within: (box, zoom, layers) =>
      outlines
        .filter(({ whole, minZoom, extent }) => minZoom <= zoom && layers.includes(whole.layer) && overlap(extent, box))
        .map(({ whole, byZoom }) =>
          zoom >= WHOLE_FROM_ZOOM ? whole : (byZoom[zoom] ??= { ...whole, parts: partsAt(whole, zoom) }),
        )
        .filter(({ parts }) => parts.length > 0),
  };
}
