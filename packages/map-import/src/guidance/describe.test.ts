import { measureLine } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { DirectionsSchema } from '@scenic/core/routing/directions';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { importDrawing } from '../testing/importDrawing';

const road = { highway: 'secondary' };

test('limits, tunnels and times lie where a client measures them on the line', () => {
  const map = importDrawing(
    `
    A-1-B-----C---D
                  |
                  2
                  E`,
    {
      cellM: 500,
      ways: { AB: { ...road, maxspeed: '50' }, BC: { ...road, tunnel: 'yes', toll: 'yes', maxspeed: '50' }, CDE: road },
    },
  );
  const route = v.parse(DirectionsSchema, map.directions('12'));
  expect(route.lengthKm * 1000).toBe(Math.round(measureLine(decodePolyline(route.polyline)).lengthM));
  expect(route).toMatchObject({
    speedLimits: [{ fromM: 0, toM: 4000, kmh: 50 }],
    tunnels: [{ fromM: 1000, toM: 4000 }],
    notices: [{ type: 'toll', lengthM: 3000 }],
    countries: ['DE'],
    difficulty: 'easy',
  });
  expect(route.timeMarks.map(({ atM }) => atM)).toEqual([0, 1000, 4000, 7000]);
  expect(route.timeMarks.at(-1)?.atS).toBe(route.durationS);
  expect(map.directions('12', { avoid: ['tolls'] }).notices).toContainEqual({ type: 'unavoidable', what: 'tolls' });
});

test('a route from a place to itself is valid', () => {
  const route = importDrawing('A-1-B', { cellM: 100, ways: { AB: road } }).directions('11');
  expect(v.parse(DirectionsSchema, route).steps.map(({ type }) => type)).toEqual(['depart', 'arrive']);
});

describe('elevation', () => {
  const hill = (eastM: number) => 2000 + Math.max(0, 400 - Math.abs(eastM - 2500) / 3.75);
  const over = (structure: Record<string, string>, terrain?: (eastM: number) => number) =>
    importDrawing('A1B-adb3cC2D', {
      cellM: 500,
      ways: { AB: road, BadbcC: { ...road, ...structure }, CD: road },
      terrain,
    });

  test('R11: a tunnel, also with a waypoint inside, and a viaduct climb nothing', () => {
    expect(over({}, hill).directions('12').ascentM).toBeGreaterThan(300);
    expect(over({ tunnel: 'yes' }, hill).directions('12').ascentM).toBeLessThan(40);
    expect(over({ tunnel: 'yes' }, hill).directions('132').ascentM).toBeLessThan(40);
    expect(over({ bridge: 'viaduct' }, (eastM) => 4000 - hill(eastM)).directions('12').ascentM).toBeLessThan(40);
  });

  test('R13: without terrain the ascent is unknown, not 0', () => {
    const { ascentM, elevation } = over({}).directions('12');
    expect([ascentM, ...new Set(elevation)]).toEqual([null, null]);
  });
});

test('a pass and a viewpoint are highlights, each once', () => {
  const map = importDrawing(
    `
    A-1--P-----B--2-C
               V`,
    {
      cellM: 100,
      ways: { AP: road, PB: road, BC: { ...road, name: 'Top' } },
      nodes: { P: { mountain_pass: 'yes', name: 'Joch', ele: '1980' }, V: { tourism: 'viewpoint', name: 'Blick' } },
    },
  );
  expect(map.directions('12').highlights).toEqual([
    { type: 'pass', name: 'Joch', elevationM: 1980, atM: expect.closeTo(300, -1) },
    { type: 'viewpoint', name: 'Blick', side: 'right', atM: expect.closeTo(900, -1) },
  ]);
});

test('a long way without fuel is told, but not on a map that lists no stations', () => {
  const gaps = (nodes: Record<string, Record<string, string>>, vehicle?: 'motorcycle') =>
    importDrawing('AF--------B', { cellM: 10_000, ways: { AFB: road }, nodes })
      .directions('AB', { vehicle })
      .notices.filter(({ type }) => type === 'fuelGap');
  const station = { F: { amenity: 'fuel' } };
  expect(gaps(station, 'motorcycle')).toEqual([
    { type: 'fuelGap', fromM: expect.closeTo(10_000, -2), toM: expect.closeTo(100_000, -2) },
  ]);
  expect(gaps(station)).toEqual([]);
  expect(gaps({}, 'motorcycle')).toEqual([]);
});
