import { toMercator } from '@scenic/core/geo/mercator';
import { LANGUAGES } from '@scenic/core/profile/settings';
import type { Position } from 'geojson';
import { iso31661NumericToAlpha2 } from 'iso-3166';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { type FeatureStore, openFeatureStore } from '../features/featureStore';
import { FeatureWriter } from '../features/featureWriter';
import { type Point, ringArea, wound } from '../view';

type Atlas = Topology<{ countries: GeometryCollection }>;

const ANTARCTICA = '010';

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

function addCountryName(writer: FeatureWriter, numericCode: string, mainland: Point[]): void {
  const code = iso31661NumericToAlpha2[numericCode];
  if (!code) return;
  const names = LANGUAGES.map((language) => [
    `name:${language}`,
    new Intl.DisplayNames(language, { type: 'region' }).of(code),
  ]);
  // A name appears once its country is about 60 pixels across.
  const minZoom = Math.min(7, Math.max(1, Math.ceil(Math.log2(60 / 512 / Math.sqrt(ringArea(mainland))))));
  writer.add(
    { layer: 'label', properties: { kind: 'country', ...Object.fromEntries(names) }, parts: [[centroid(mainland)]] },
    minZoom,
  );
}

/** Natural Earth's land, coasts, borders and country names, for where no extract is installed. */
export function loadWorld(): FeatureStore {
  const file = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const atlas = JSON.parse(readFileSync(file, 'utf8')) as Atlas;
  const { countries } = atlas.objects;
  const writer = new FeatureWriter();

  for (const { id, geometry } of feature(atlas, countries).features) {
    if (id === ANTARCTICA || (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon')) continue;
    const polygons = (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map((rings) =>
      rings.map((ring, i) => wound(project(ring), i > 0)),
    );
    for (const parts of polygons) writer.add({ layer: 'land', properties: {}, parts }, 0);
    const mainland = polygons.map(([outer]) => outer).reduce((a, b) => (ringArea(b) > ringArea(a) ? b : a));
    addCountryName(writer, String(id), mainland);
  }
  for (const line of mesh(atlas, countries, (a, b) => a !== b).coordinates) {
    writer.add({ layer: 'border', properties: { kind: 'rough' }, parts: [project(line)] }, 0);
  }
  return openFeatureStore(new Uint8Array(Buffer.concat(writer.finish())).buffer);
}
