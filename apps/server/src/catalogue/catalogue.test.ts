import { iso1A2Code } from '@rapideditor/country-coder';
import { moveToward } from '@scenic/core/geo/measure';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { Pathfinder } from '@scenic/router';
import { beforeAll, describe, expect, test } from 'vitest';
import { openOsmFile } from '../../../../packages/map-import/src/osm/openOsmFile';
import { importDrawing } from '../../../../packages/map-import/src/testing/importDrawing';
import { importRoads } from '../../../../packages/map-import/src/testing/importRoads';
import { regionsOf } from '../accounts/regions';
import { givenFiles } from '../testing/roadFiles';
import { readCatalogue } from './content';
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

describe.runIf(hasShared())('on the map of Andorra', () => {
  let finder: Pathfinder;
  beforeAll(
    () => void (finder = new Pathfinder(importRoads([openOsmFile(sharedPath('maps/andorra/andorra.osm.pbf'))]))),
  );

  test.each(catalogue.filter(({ mapRegion }) => mapRegion === 'andorra'))(
    '$id resolves, also from anchors 500 m off',
    (route) => {
      const exact = resolveRoute(finder, route);
      expect(exact.status === 'resolved' && exact.directions.lengthKm).toBeCloseTo(route.lengthKm, 0);
      for (const headingDeg of [0, 90, 180, 270]) {
        const anchors = route.anchors.map((anchor, index) => moveToward(anchor, headingDeg + 90 * index, 500));
        expect(resolveRoute(finder, { ...route, anchors })).toEqual({
          status: 'resolved',
          directions: expect.anything(),
        });
      }
    },
  );
});
