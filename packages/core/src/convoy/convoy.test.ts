import fc from 'fast-check';
import { expect, test } from 'vitest';
import { measureLine } from '../geo/line';
import { offsetByM } from '../geo/measure';
import type { Car, RegroupPoint } from './contract';
import { arrangeConvoy, newTroubles, type PlacedCar, placeOnLine } from './convoy';

const START = { lat: 42.5, lng: 1.5 };
const lengthM = 50_000;

const car = (id: string, alongM: number | null, more: Partial<Car> = {}): Car => ({
  ...offsetByM(START, alongM === null ? 900 : 0, alongM ?? 0),
  ...{ id, displayName: id, alongM, speedMps: 15, stillS: 0, ageS: 0, role: null },
  ...more,
});
const standing = { speedMps: 0, stillS: 120 };

function alertsOver(rounds: Car[][], regroup: RegroupPoint | null = null): string[] {
  let before: PlacedCar[] = [];
  return rounds.flatMap((cars) => {
    const now = arrangeConvoy({ cars, lengthM, regroup }, before);
    const alerts = newTroubles(before, now).map(({ id, trouble }) => `${id} ${trouble}`);
    before = now;
    return alerts;
  });
}

test('an older report is moved on by its speed, so that the order is that of the road', () => {
  const cars = [car('b', 1050), car('off', null), car('a', 1000, { ageS: 10 })];
  expect(arrangeConvoy({ cars, lengthM, regroup: null }, [])).toMatchObject([
    { id: 'a', gapM: null },
    { id: 'b', gapM: 100 },
    { id: 'off', gapM: null, trouble: null },
  ]);
});

test('a gap that wavers around the limit is announced once, and again only after it has closed', () => {
  const withGaps = (gapsM: number[]) => gapsM.map((gapM) => [car('a', 9000), car('b', 9000 - gapM)]);
  expect(alertsOver(withGaps([300, 2100, 1900, 2100, 1500]))).toEqual(['b behind']);
  expect(alertsOver(withGaps([2100, 800, 2100]))).toEqual(['b behind', 'b behind']);
});

test('of a queue that the others have left, only the first car is announced, and only once', () => {
  const queue = [car('b', 5000, standing), car('c', 4990, standing)];
  const movingAgain = [car('a', 9000), car('b', 5100), car('c', 5050)];
  expect(alertsOver([[car('a', 6000), ...queue], [car('a', 8000), ...queue], movingAgain])).toEqual(['b stopped']);
});

test('a coffee stop, the regroup point and the destination raise no alert', () => {
  const regroup = { ...offsetByM(START, 0, 5000), alongM: 5000 };
  expect(alertsOver([[car('a', 5000, standing), car('b', 4980, standing)]])).toEqual([]);
  expect(alertsOver([[car('a', 8000), car('b', 4900, standing)]], regroup)).toEqual([]);
  expect(alertsOver([[car('a', lengthM, { ...standing, ageS: 900 })]])).toEqual([]);
});

test('a tunnel is silent, but a long silence is not', () => {
  const silentFor = (ageS: number) => [car('a', 9000), car('b', 5000, { ageS })];
  expect(alertsOver([silentFor(100)])).toEqual([]);
  expect(alertsOver([silentFor(100), silentFor(300), silentFor(400)])).toEqual(['b lost']);
});

test('only a car that was on the route can leave it', () => {
  expect(alertsOver([null, null, 100, null, null].map((alongM) => [car('a', alongM)]))).toEqual(['a offRoute']);
});

test('on a road that is driven out and back, a car is placed on the leg where it is expected', () => {
  const line = measureLine([START, offsetByM(START, 0, 5000), START]);
  const place = offsetByM(START, 5, 1000);
  expect(placeOnLine(line, place, 950)).toBeCloseTo(1000, -1);
  expect(placeOnLine(line, place, 9400)).toBeCloseTo(9000, -1);
  expect(placeOnLine(line, offsetByM(START, 500, 1000), 1000)).toBeNull();
});

test('gaps are never negative, and add up to the length of the convoy', () => {
  const places = fc.array(fc.integer({ min: 0, max: lengthM }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(places, (atM) => {
      const cars = atM.map((alongM, i) => car(String(i), alongM));
      const gapsM = arrangeConvoy({ cars, lengthM, regroup: null }, []).map(({ gapM }) => gapM ?? 0);
      expect(Math.min(...gapsM)).toBe(0);
      expect(gapsM.reduce((sum, gapM) => sum + gapM)).toBe(Math.max(...atM) - Math.min(...atM));
    }),
    { seed: 1 },
  );
});
