import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { measureLine, nearestOnLine } from '../geo/line';
import { distanceM, moveToward, offsetByM } from '../geo/measure';
import { decodePolyline } from '../geo/polyline';
import { seededRandom } from '../random';
import { DirectionsSchema } from '../routing/directions';
import { directionsAlong } from '../testing/directionsAlong';
import { nameFromRoads, newZone, trimOutsideZones, zoneCovers } from './trim';

const home = { lat: 42.5, lng: 1.5 };
const east = (eastM, northM = 0) => offsetByM(home, eastM, northM);
const legs = fc.array(fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 20, max: 2500 })), { minLength: 1 });

test('however a route winds from home, what is left is a valid route that stays 300 m away', () => {
  fc.assert(
    fc.property(legs, fc.integer(), (walk, seed) => {
      const points = walk.reduce((all, [deg, m]) => [...all, moveToward(all.at(-1), deg, m)], [home]);
      const zone = newZone(home, seededRandom(seed));
      expect(zoneCovers(zone, home)).toBe(true);
      const trimmed = trimOutsideZones(directionsAlong(points), [zone]);
      fc.pre(trimmed !== null);
      v.assert(DirectionsSchema, trimmed);
      const line = measureLine(decodePolyline(trimmed.polyline));
      expect(nearestOnLine(line, home).offM).toBeGreaterThan(300);
      expect(distanceM(line.points[0], home)).toBeLessThan(800);
      expect(trimmed.lengthKm * 1000).toBeCloseTo(line.lengthM, -1);
      for (const place of [...trimmed.waypoints, ...trimmed.steps.map(({ location }) => location)]) {
        expect(distanceM(place, home)).toBeGreaterThan(300);
      }
    }),
    { seed: 1 },
  );
});

test('the rest keeps its turns, time and climb, counted from its own start', () => {
  const trimmed = trimOutsideZones(directionsAlong([home, east(100), east(2550), east(2550, 1000)]), [home]);
  expect(trimmed.steps.map(({ type, name, atM }) => [type, name, Math.round(atM)])).toEqual([
    ['depart', undefined, 0],
    ['turn', 'Road 2', 2000],
    ['arrive', undefined, 3000],
  ]);
  expect(trimmed).toMatchObject({ durationS: 300, speedLimits: [{ fromM: 0, toM: 3000, kmh: 50 }] });
  expect(trimmed.ascentM).toBeCloseTo(30, -1);
  expect(trimmed.waypoints.map(({ name }) => name)).toEqual([undefined, 'The Summit']);
  expect(JSON.stringify(trimmed)).not.toContain('Home');
  expect(nameFromRoads(trimmed)).toBe('Road 2');
});

test('a stop beside home goes, although the line passes outside the zone', () => {
  const directions = directionsAlong([home, east(600), east(600, 3000)]);
  directions.waypoints.splice(1, 0, { ...east(250), name: 'Next door', atM: 700 });
  expect(JSON.stringify(trimOutsideZones(directions, [home]))).not.toContain('Next door');
});

test('a route that never leaves the zone cannot be shared', () => {
  expect(trimOutsideZones(directionsAlong([home, east(600)]), [home])).toBeNull();
});
