import { Refusal } from '@scenic/core/api/errors';
import { seededRandom } from '@scenic/core/random';
import type { RoadType } from '@scenic/core/routing/options';
import { createRouter, nodeLatLng, Pathfinder, planFastest, planScenic, Roamer } from '@scenic/router';
import { describe, expect, test } from 'vitest';
import { memorySource } from '../osm/memorySource';
import type { Tags } from '../osm/types';
import { importRoads } from '../testing/importRoads';
import { randomTown } from '../testing/randomTown';
import { curve, type Feature, importCountryside, place, repeatedM, type Spot } from './testing/countryside';
import { expectDrivable } from './testing/expectDrivable';

const [WEST, EAST]: Spot[] = [[0, 0], [8000, 0]]; // prettier-ignore
const TRIP: Spot[] = [[-400, 0], [8400, 0]]; // prettier-ignore
const PRIMARY = { highway: 'primary' };
const MAIN_ROAD = { main: { tags: PRIMARY, line: [[-500, 0], ...curve(WEST, EAST), [8500, 0]] } satisfies Feature }; // prettier-ignore
const road = (tags: Tags, bowM: number, windM = 0): Feature => ({ tags, line: curve(WEST, EAST, { bowM, windM }) });

describe('the extra time', () => {
  const map = importCountryside({ ...MAIN_ROAD, gentle: road(PRIMARY, 600, 35), wild: road(PRIMARY, -1500, 110) });
  const fastest = map.directions(TRIP, { style: 'fastest' });

  test.each([
    [0, 'main'],
    [30, 'gentle'],
    [150, 'wild'],
  ])('%i per cent buys the %s road', (extraTimePct, name) => {
    const route = map.directions(TRIP, { extraTimePct, drivingStyle: 'spirited' });
    expect(map.roadsOf(route)).toEqual([name]);
    expect(route.durationS).toBeLessThanOrEqual(fastest.durationS * (1 + extraTimePct / 100));
  });

  test('there and back by a stop, the way home is another road', () => {
    const route = map.directions([TRIP[0], TRIP[1], TRIP[0]], { extraTimePct: 100, drivingStyle: 'spirited' });
    expect(map.roadsOf(route)).toEqual(['gentle', 'wild']);
  });

  test('a shaping point keeps the route on its road', () => {
    const waypoints = [place(TRIP[0]), { ...place([4000, 0]), shaping: true }, place(TRIP[1])];
    expect(map.roadsOf(map.router.directions({ waypoints, style: 'scenic', extraTimePct: 100 }))).toEqual(['main']);
  });

  test('is not spent on a longer road that is no better', () => {
    const dull = importCountryside({ ...MAIN_ROAD, other: road(PRIMARY, 1500) });
    expect(dull.roadsOf(dull.directions(TRIP, { extraTimePct: 100, drivingStyle: 'spirited' }))).toEqual(['main']);
  });
});

describe('taste', () => {
  test('spirited takes the bends, and relaxed the river', () => {
    const river = { tags: { waterway: 'river' }, line: curve(WEST, EAST, { bowM: -1250 }) };
    const map = importCountryside({ ...MAIN_ROAD, bends: road(PRIMARY, 900, 90), valley: road(PRIMARY, -1200), river });
    expect(map.roadsOf(map.directions(TRIP, { extraTimePct: 100, drivingStyle: 'spirited' }))).toEqual(['bends']);
    expect(map.roadsOf(map.directions(TRIP, { extraTimePct: 100, drivingStyle: 'relaxed' }))).toEqual(['valley']);
  });

  const plain = road(PRIMARY, -1200);
  const beside = (tags: Tags): Feature => ({ tags, line: curve(WEST, EAST, { bowM: -1250 }) });

  test.each<[RoadType, Record<string, Feature>]>([
    [
      'scenic',
      {
        liked: plain,
        river: beside({ waterway: 'river' }),
        view: { tags: { tourism: 'viewpoint' }, line: [plain.line[200]] },
      },
    ],
    ['bRoad', { liked: road({ highway: 'secondary' }, -1200) }],
    ['countryLane', { liked: road({ highway: 'tertiary' }, -1200) }],
    ['coastal', { liked: plain, shore: beside({ natural: 'coastline' }) }],
    ['mountainPass', { liked: plain, summit: { tags: { mountain_pass: 'yes' }, line: [plain.line[200]] } }],
  ])('preferring %s changes the route', (type, features) => {
    const map = importCountryside({ ...MAIN_ROAD, usual: road(PRIMARY, 1200, 42), ...features });
    const roadsFor = (roadPrefs: RoadType[]) =>
      map.roadsOf(map.directions(TRIP, { extraTimePct: 100, drivingStyle: 'spirited', roadPrefs }));
    expect(roadsFor([])).toEqual(['usual']);
    expect(roadsFor([type])).toEqual(['liked']);
  });
});

describe('what a scenic route leaves alone', () => {
  const roadsWith = (features: Record<string, Feature>, options = {}) => {
    const map = importCountryside({ ...MAIN_ROAD, ...features });
    return map.roadsOf(map.directions(TRIP, { extraTimePct: 100, drivingStyle: 'spirited', ...options }));
  };

  test('a lovely dead end', () => {
    expect(roadsWith({ spur: { tags: PRIMARY, line: curve([4000, 0], [4000, 1600], { windM: 90 }) } })).toEqual([
      'main',
    ]);
  });

  test('a crooked lane that leaves the road and comes straight back', () => {
    const lane = { tags: { highway: 'unclassified' }, line: curve([2000, 0], [2400, 0], { bowM: 100, windM: 60 }) };
    expect(roadsWith({ lane })).toEqual(['main']);
  });

  test('going up one carriageway to come down the other', () => {
    const tags = { highway: 'secondary', oneway: 'yes' };
    const up = curve([3000, 0], [3000, 800], { windM: 45 });
    const down = curve([3020, 0], [3020, 800], { windM: 45 }).reverse();
    const spur = { up: { tags, line: up }, top: { tags, line: [up.at(-1)!, down[0]] }, down: { tags, line: down } };
    expect(roadsWith(spur)).toEqual(['main']);
  });

  test.each<[Tags, object]>([
    [{ surface: 'gravel' }, {}],
    [{ access: 'private' }, {}],
    [{ oneway: '-1' }, {}],
    [{ toll: 'yes' }, { avoid: ['tolls'] }],
    [{ 'access:conditional': 'no @ (Nov-Apr)' }, { departAt: '2027-12-15T10:00' }],
    [{ 'motorcycle:conditional': 'no @ (Sa,Su)' }, { vehicle: 'motorcycle', departAt: '2027-07-18T10:00' }],
  ])('a road with %o, for %o', (tags, options) => {
    expect(roadsWith({ bends: road(PRIMARY, 900, 70) }, options)).toEqual(['bends']);
    expect(roadsWith({ bends: road({ ...PRIMARY, ...tags }, 900, 70) }, options)).toEqual(['main']);
  });

  test('but not a seasonal road in its season', () => {
    const bends = road({ ...PRIMARY, 'access:conditional': 'no @ (Nov-Apr)' }, 900, 70);
    expect(roadsWith({ bends }, { departAt: '2027-07-15T10:00' })).toEqual(['bends']);
  });
});

test('a trip of hours leaves the motorway for as long as its budget lasts', () => {
  const hop = (i: number, tags: Tags, shape: object): Feature => ({
    tags,
    line: curve([20_000 * i, 0], [20_000 * (i + 1), 0], shape),
  });
  const hops = Array.from({ length: 10 }, (_, i) => [
    [`motorway${i}`, hop(i, { highway: 'motorway', oneway: 'no' }, {})],
    [`hills${i}`, hop(i, PRIMARY, { bowM: 2000, windM: 60 })],
  ]);
  const map = importCountryside(Object.fromEntries(hops.flat()));
  const ends: Spot[] = [[100, 0], [199_900, 0]]; // prettier-ignore
  const [fastest, route] = [map.directions(ends, { style: 'fastest' }), map.directions(ends, { extraTimePct: 40 })];
  expect(route.durationS / fastest.durationS).toBeGreaterThan(1.25);
  expect(route.durationS / fastest.durationS).toBeLessThanOrEqual(1.4);
  expect(repeatedM(route)).toBe(0);
});

test.each([1, 2, 3, 4])('in random town %i, scenic routes are legal, whole and within budget', (seed) => {
  const graph = importRoads([memorySource(randomTown(seed, 12))]);
  const finder = new Pathfinder(graph);
  const roamer = new Roamer(finder);
  const router = createRouter(graph);
  const random = seededRandom(seed);
  let changed = 0;
  for (let i = 0; i < 40; i++) {
    const waypoints = Array.from({ length: 2 + (i % 3) }, () =>
      nodeLatLng(graph, Math.floor(random() * graph.nodeCount)),
    );
    const extraTimePct = Math.round(120 * random());
    const options = { waypoints, extraTimePct, roadPrefs: ['countryLane' as const], departAt: '2027-12-18T10:00' };
    let fastest;
    try {
      fastest = router.directions({ ...options, style: 'fastest' });
    } catch (error) {
      if (error instanceof Refusal) continue;
      throw error;
    }
    const request = { ...options, style: 'scenic' as const };
    const route = router.directions(request);
    expect(route.durationS).toBeLessThanOrEqual(fastest.durationS * (1 + extraTimePct / 100));
    if (route.polyline !== fastest.polyline) changed++;

    const { trip, path } = planScenic(roamer, planFastest(finder, waypoints, options), request);
    for (const { edges } of path.legs) expectDrivable(trip, edges);
  }
  expect(changed).toBeGreaterThan(5);
});
