import { iso1A2Code } from '@rapideditor/country-coder';
import { measureLine } from '@scenic/core/geo/line';
import { moveToward } from '@scenic/core/geo/measure';
import { encodePolyline } from '@scenic/core/geo/polyline';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { Pathfinder } from '@scenic/router';
import { beforeAll, describe, expect, test } from 'vitest';
import { openOsmFile } from '../../../../packages/map-import/src/osm/openOsmFile';
import { importDrawing } from '../../../../packages/map-import/src/testing/importDrawing';
import { importRoads } from '../../../../packages/map-import/src/testing/importRoads';
import { regionsOf } from '../accounts/regions';
import { givenFiles } from '../testing/roadFiles';
import { readCatalogue } from './content';
import { findEntry } from './neededRegions';
import { withoutRepeats } from './repeats';
import { resolveRoute } from './resolve';

const catalogue = await readCatalogue();

test.each(catalogue)('$id lies in the countries and the region that it states', ({ anchors, countries, region }) => {
  for (const { lat, lng } of anchors) {
    // The borders are coarse, and passes often lie on them.
    const nearby = [0, 90, 180, 270].map((headingDeg) => moveToward({ lat, lng }, headingDeg, 1500));
    expect(nearby.some((point) => countries.includes(iso1A2Code([point.lng, point.lat])!))).toBe(true);
  }
  expect(countries.flatMap(regionsOf).map(({ code }) => code)).toContain(region);
});

test.each(catalogue)('$id is as long as its anchors suggest', ({ anchors, lengthKm }) => {
  const windingness = (lengthKm * 1000) / measureLine(anchors).lengthM;
  expect(windingness).toBeGreaterThan(1);
  // A climb that is all hairpins comes to a little over four.
  expect(windingness).toBeLessThan(4.5);
});

test('the catalogue covers Europe, and no two routes share a rank', () => {
  const countIn = (country: string) => catalogue.filter(({ countries }) => countries.includes(country)).length;
  expect(catalogue.length).toBeGreaterThanOrEqual(80);
  expect(['GB', 'DE', 'FR', 'IT', 'ES', 'PT', 'CH'].filter((country) => countIn(country) < 8)).toEqual([]);
  expect(['AT', 'NO', 'RO', 'AD', 'LI'].filter((country) => countIn(country) === 0)).toEqual([]);
  expect(new Set(catalogue.map(({ rank }) => rank)).size).toBe(catalogue.length);
});

test('a route file may have a byte-order mark, and a fault names the file and the field', async () => {
  const { id, ...route } = catalogue[0];
  expect(await readCatalogue(givenFiles({ [`${id}.json`]: `\uFEFF${JSON.stringify(route)}\r\n` }))).toEqual([
    catalogue[0],
  ]);
  const untranslated = { ...route, description: { ...route.description, nl: undefined } };
  await expect(readCatalogue(givenFiles({ 'a.json': JSON.stringify(untranslated) }))).rejects.toThrow(
    'a.json: description.nl is missing',
  );
});

describe('resolving', () => {
  const valley = `
    A-B---------C-D
      |         |
      |    1    |
      E---------F       2`;
  const main = { highway: 'primary', ref: 'N 1' };
  const closedAllButOneDay = { 'access:conditional': 'no @ (Jul 02-Jun 30)' };
  const map = importDrawing(valley, {
    cellM: 400,
    ways: {
      AB: main,
      CD: main,
      BC: { ...main, ref: 'T 9' },
      BEFC: { highway: 'tertiary', name: 'Col du Vent', ...closedAllButOneDay },
    },
  });
  const resolve = (marks: string, roads: string[], lengthKm: number) =>
    resolveRoute(new Pathfinder(map.graph), { anchors: [...marks].map(map.at), roads, lengthKm });

  test.each(['AD', 'A1D'])('%s keeps to the named pass, closed today, and not the quicker road', (marks) => {
    const resolution = resolve(marks, ['N-1', 'col du vent'], 8);
    expect(resolution.status === 'resolved' && map.waysOf(resolution.directions)).toEqual(['AB', 'BEFC', 'CD']);
  });

  test.each([
    ['AD', ['N 1', 'Col du Vent'], 12, '8.0 km long on this map, not about 12 km'],
    ['AD', ['N 1'], 5.6, 'only 29% of it follows'],
    ['A1D', ['N 1'], 8, 'anchor 2 is not within 750 m of N 1'],
  ])('%s along %j, of %d km, is held back', (marks, roads, lengthKm, cause) => {
    expect(resolve(marks, roads, lengthKm)).toEqual({ status: 'heldBack', because: expect.stringContaining(cause) });
  });

  test('a route that leaves the map waits for it', () => {
    expect(resolve('A2', ['N 1'], 10)).toEqual({ status: 'mapNotInstalled' });
  });
});

test('a found drive is dropped only if most of it repeats curated routes, whichever way they run', () => {
  const drive = (...kms: number[]) => ({
    directions: { polyline: encodePolyline(kms.map((km) => moveToward({ lat: 42, lng: 1 }, 45, km * 1000))) },
  });
  const kms = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
  const [repeat, onward] = [drive(...kms(2, 11)), drive(...kms(7, 20))];
  expect(withoutRepeats([repeat, onward], [drive(...kms(0, 6).reverse()), drive(...kms(6, 10))])).toEqual([onward]);
});

test.each(['stelvio-pass', 'Stilfser Joch', ' STELVIO '])('"%s" names a route', (given) => {
  expect(findEntry(catalogue, given).id).toBe('stelvio-pass');
});

test('a name that fits several routes is refused with their ids', () => {
  expect(() => findEntry(catalogue, 'corniche')).toThrow(/Similar: .*grande-corniche/);
});

const CHECKED_ROUTES = {
  andorra: [
    'arcalis',
    'coll-d-ordino',
    'collada-de-beixalis',
    'la-comella',
    'la-rabassa',
    'port-d-envalira',
    'port-de-cabus',
  ],
  liechtenstein: ['eschnerberg', 'gaflei', 'malbun'],
  riviera: ['basse-corniche', 'grande-corniche', 'moyenne-corniche'],
  rutland: ['oakham-to-greetham', 'rutland-water', 'welland-valley'],
  'rhein-neckar': ['deutsche-weinstrasse', 'koenigstuhl', 'neckartal', 'odenwald-wilhelmsfeld', 'schriesheimer-tal'],
  porto: ['foz-do-douro', 'marginal-do-douro', 'n222-pedorido'],
};

describe.runIf(hasShared()).each(Object.entries(CHECKED_ROUTES))('on the map of %s', (map, ids) => {
  let finder: Pathfinder;
  beforeAll(() => {
    finder = new Pathfinder(importRoads([openOsmFile(sharedPath(`maps/${map}/${map}.osm.pbf`))]));
  }, 120_000);

  test('every other route waits for its own map', () => {
    const touched = catalogue.filter((route) => resolveRoute(finder, route).status !== 'mapNotInstalled');
    expect(touched.map(({ id }) => id)).toEqual(ids);
  });

  test.each(ids)('%s resolves, also from anchors 500 m off', (id) => {
    const route = findEntry(catalogue, id);
    const exact = resolveRoute(finder, route);
    expect(exact.status === 'resolved' && exact.directions.lengthKm).toBeCloseTo(route.lengthKm, 0);
    for (const headingDeg of [0, 90, 180, 270]) {
      const anchors = route.anchors.map((anchor, index) => moveToward(anchor, headingDeg + 90 * index, 500));
      expect(resolveRoute(finder, { ...route, anchors })).toEqual({
        status: 'resolved',
        directions: expect.anything(),
      });
    }
  });
});
