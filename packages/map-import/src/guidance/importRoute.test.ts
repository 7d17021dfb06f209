import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine, pointAt } from '@scenic/core/geo/line';
import { offsetByM } from '@scenic/core/geo/measure';
import { packRouteFile } from '@scenic/core/gpx/pack';
import { readRouteFile } from '@scenic/core/gpx/read';
import { ImportedRouteSchema } from '@scenic/core/gpx/schema';
import { toGeoJson, toGpx } from '@scenic/core/gpx/write';
import { seededRandom } from '@scenic/core/random';
import type { Waypoint } from '@scenic/core/routing/directions';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { importDrawing } from '../testing/importDrawing';

const road = { highway: 'tertiary' };
const map = importDrawing(
  `
        E---F
        |   |  3
    A-1-B---C---G-2-H
        |   |
        I---J`,
  {
    cellM: 200,
    ways: { AB: road, BC: { ...road, oneway: 'yes' }, CGH: road, BEFC: { ...road, surface: 'gravel' }, BIJC: road },
  },
);

const imported = (segments: LatLng[][], waypoints: Waypoint[] = []) =>
  v.parse(ImportedRouteSchema, map.router.importRoute({ file: packRouteFile({ name: 'Tour', segments, waypoints }) }));

/** A point every 20 m, each up to `noiseM` out. */
function recorded(corners: LatLng[], noiseM = 0, seed = 1): LatLng[] {
  const line = measureLine(corners);
  const random = seededRandom(seed);
  const error = () => noiseM * (2 * random() - 1);
  return Array.from({ length: Math.round(line.lengthM / 20) + 1 }, (_, i) =>
    offsetByM(pointAt(line, 20 * i), error(), error()),
  );
}
const through = (marks: string) => [...marks].map(map.at);

test.each([1, 2, 3])('a noisy recording lands on the roads that were driven, gravel or not (seed %i)', (seed) => {
  const { directions, navigable, differences } = imported([recorded(through('1BEFC2'), 15, seed)]);
  expect(map.waysOf(directions)).toEqual(['AB', 'BEFC', 'CGH']);
  expect(directions.steps.map(({ modifier }) => modifier).slice(1, -1)).toEqual(['left', 'left']);
  expect({ navigable, differences, unmatched: directions.unmatched }).toEqual({ navigable: true, differences: [] });
});

test('a recording that turns round in the road does so too', () => {
  const { lengthKm, directions } = imported([recorded(through('C2C'), 5)]);
  expect(lengthKm).toBeCloseTo(2.4, 0);
  expect(directions.steps[1].modifier).toBe('uturn');
});

test('the points of a sparse route are routed between, legally', () => {
  expect(map.waysOf(imported([through('21').map((point) => offsetByM(point, 0, 30))]))).toEqual(['CGH', 'BIJC', 'AB']);
});

test('a part off our roads stays as a plain line, and is shown nowhere as a difference', () => {
  const beyond = offsetByM(map.at('H'), 3000, 0);
  const { directions, lengthKm, differences } = imported([recorded([...through('1H'), beyond], 3)]);
  expect(lengthKm).toBeCloseTo(5.8, 0);
  expect(directions.unmatched).toEqual([{ fromM: expect.closeTo(2800, -3), toM: Math.round(lengthKm * 1000) }]);
  expect(differences).toEqual([]);
});

test('where our line leaves the file, the stretch of the file is given', () => {
  const cut = [
    map.at('1'),
    offsetByM(map.at('B'), 100, 0),
    offsetByM(map.at('B'), 200, 90),
    offsetByM(map.at('B'), 300, 0),
    map.at('2'),
  ];
  const route = imported([recorded(cut)]);
  expect(map.waysOf(route)).toEqual(['AB', 'BC', 'CGH']);
  expect(route.differences).toHaveLength(1);
});

test('F1: two 10 km segments 30 km apart are 20 km with a gap, also when exported again', () => {
  const at = (northKm: number) => offsetByM({ lat: 10, lng: 10 }, 0, northKm * 1000);
  const { directions, lengthKm, navigable } = imported([recorded([at(0), at(10)]), recorded([at(40), at(50)])]);
  expect({ lengthKm, navigable, gaps: directions.gaps }).toEqual({
    lengthKm: 20,
    navigable: false,
    gaps: [{ fromM: 10_000, toM: 40_000 }],
  });
  expect(readRouteFile(toGpx(directions, 'Tour')).segments).toHaveLength(2);
  expect(toGeoJson(directions, 'Tour').features[0].geometry.type).toBe('MultiLineString');
});

test('a reroute keeps a gap and a plain part ahead', () => {
  const far = (eastM: number) => offsetByM(map.at('H'), eastM, 0);
  const { directions } = imported([recorded(through('1H')), recorded([far(20_000), far(21_000)])]);
  const again = map.router.reroute({ ...directions, alongM: 0, position: map.at('A') });
  expect(again.lengthKm).toBeCloseTo(directions.lengthKm + 0.4, 1);
  expect([again.gaps?.length, again.unmatched?.length]).toEqual([1, 1]);
});

test('waypoints near the line become stops, in its order', () => {
  const waypoints = [
    { ...map.at('3'), name: 'Inn' },
    { ...offsetByM(map.at('1'), 0, 9000), name: 'Peak' },
    { ...map.at('B'), name: 'Bridge' },
  ];
  expect(imported([recorded(through('12'))], waypoints).directions.waypoints.map(({ name }) => name)).toEqual([
    undefined,
    'Bridge',
    'Inn',
    undefined,
  ]);
});

test.each(['132', '1J31', '2E1'])('a route exported and imported again is the same route: %s', (marks) => {
  const name = 'Fish & <chips> "tour"';
  const waypoints = [...marks].map((mark) => ({ ...offsetByM(map.at(mark), 7, 3), name: `<${mark}>` }));
  const route = map.router.directions({ style: 'fastest', waypoints });
  const again = map.router.importRoute({ file: packRouteFile(readRouteFile(toGpx(route, name))) });
  expect(again.name).toBe(name);
  expect(again.directions).toEqual({
    ...route,
    waypoints: route.waypoints.map((waypoint) => ({
      ...waypoint,
      lat: expect.closeTo(waypoint.lat, 5),
      lng: expect.closeTo(waypoint.lng, 5),
    })),
  });
});

test('a line longer than any tour is refused before it is matched', () => {
  expect(() =>
    imported([
      [
        { lat: 0, lng: 0 },
        { lat: 0, lng: 120 },
      ],
    ]),
  ).toThrow(/longer than 10000 km/);
});
