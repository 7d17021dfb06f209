import { Refusal } from '@scenic/core/api/errors';
import { distanceM } from '@scenic/core/geo/measure';
import { decodePolyline, encodePolyline } from '@scenic/core/geo/polyline';
import type { RerouteRequest } from '@scenic/core/routing/requests';
import { readGraph } from '@scenic/router';
import { openCorridor } from '@scenic/router/corridor';
import { expect, test } from 'vitest';
import { importDrawing, restriction } from '../testing/importDrawing';

const road = (name: string) => ({ highway: 'secondary', name });
const { graph, router, at, directions } = importDrawing(
  `
  Y-------------------------------------------Z
  |
  X
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  |
  W
  |       E--3--F--4--G
  |       |     |     |
  A--1----B-----C-----D----2--H
  `,
  {
    cellM: 200,
    ways: {
      YZ: road('Far Road'),
      XY: road('Far Road'),
      AWX: road('North Road'),
      AB: road('Main Road'),
      BC: road('Main Road'),
      CD: road('Main Road'),
      DH: road('Main Road'),
      BE: road('Wrong Turn'),
      EF: road('Back Lane'),
      FG: road('Back Lane'),
      FC: road('Short Way'),
      GD: road('Long Way'),
    },
    relations: [restriction('no_right_turn', 'EF', 'F', 'FC')],
  },
);
const { polyline, waypoints } = directions('12');
const roads = router.corridor(polyline).buffer;
const astray: RerouteRequest = { polyline, waypoints, alongM: 1000, position: at('3'), headingDeg: 90 };

function onDevice(request: RerouteRequest) {
  for (const work = openCorridor(roads).reroute(request); ;) {
    const slice = work.next();
    if (slice.done) return slice.value;
  }
}

test('a corridor leaves out far roads', () => {
  expect(readGraph(roads).segmentCount).toBeLessThan(graph.segmentCount);
});

test.each<Partial<RerouteRequest>>([{}, { keepGoing: true }, { goal: 'fastest' }, { addStop: at('4') }])(
  'a corridor reroutes as the whole map does, with its names and banned turns: %j',
  (wish) => {
    expect(onDevice({ ...astray, ...wish })).toEqual(router.reroute({ ...astray, ...wish }));
  },
);

test('a corridor keeps a banned turn', () => {
  const points = decodePolyline(onDevice({ ...astray, goal: 'fastest' }).polyline);
  expect(points.some((point) => distanceM(point, at('G')) < 1)).toBe(true);
});

test('a driver on a road that was left out gets no route from elsewhere', () => {
  expect(() => onDevice({ ...astray, position: at('Z') })).toThrow(Refusal);
});

test('a line beyond the map has no corridor', () => {
  const atSea = encodePolyline([
    { lat: 0, lng: 0 },
    { lat: 0, lng: 0.1 },
  ]);
  expect(() => router.corridor(atSea)).toThrow(/no road near/);
});
