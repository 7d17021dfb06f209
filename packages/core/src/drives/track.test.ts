import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Fix } from '../geo/fix';
import { measureLine } from '../geo/line';
import { offsetByM } from '../geo/measure';
import { readRouteFile } from '../gpx/read';
import { seededRandom } from '../random';
import { hasShared, sharedPath } from '../testing/needs';
import { hasDriven } from './coverage';
import { fixesAlong } from './testing/fixesAlong';
import { judgeTrack } from './track';

const HOME = { lat: 47.1, lng: 9.5 };
const north = (metres: number) => offsetByM(HOME, 0, metres);
const eightKm = fixesAlong([HOME, north(8000)], 0, 20);

/** An error that is new with each fix (`memory` 0), or that drifts as a real receiver's does. */
function withNoise(fixes: Fix[], { seed, sigmaM, memory }: { seed: number; sigmaM: number; memory: number }): Fix[] {
  const random = seededRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const next = (errorM: number) => memory * errorM + Math.sqrt(1 - memory ** 2) * sigmaM * normal();
  let [eastM, northM] = [0, 0];
  return fixes.map((fix) => {
    [eastM, northM] = [next(eastM), next(northM)];
    return { ...fix, ...offsetByM(fix, eastM, northM), accuracyM: Math.max(5, sigmaM) };
  });
}

const noise = fc.record({
  seed: fc.integer(),
  sigmaM: fc.integer({ min: 1, max: 15 }),
  memory: fc.constantFrom(0, 0.9, 0.98),
});

test('an hour parked with GPS jitter adds under 100 m', () => {
  fc.assert(
    fc.property(noise, fc.constantFrom(1, 5, 30), (errors, everyS) => {
      const parked = Array.from({ length: 3600 / everyS }, (_, i) => ({
        ...HOME,
        atMs: i * everyS * 1000,
        accuracyM: 5,
      }));
      expect(judgeTrack(withNoise(parked, errors)).distanceM).toBeLessThan(100);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a receiver’s drift leaves the distance of a drive within 3%', () => {
  fc.assert(
    fc.property(noise, (errors) => {
      const { distanceM } = judgeTrack(withNoise(eightKm, { ...errors, memory: 0.9 }));
      expect(Math.abs(distanceM / 8000 - 1)).toBeLessThan(0.03);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a ferry crossing with the recording paused adds no distance', () => {
  const ashore = eightKm.map((fix) => ({ ...fix, lat: fix.lat + 2, atMs: fix.atMs + 8 * 3_600_000 }));
  expect(judgeTrack([...eightKm, ...ashore]).distanceM).toBeCloseTo(16_000, -1);
});

test('a queue at walking pace keeps its length', () => {
  const crawl = fixesAlong([HOME, north(2000)], 0, 1).map((fix) => ({ ...fix, atMs: fix.atMs * 20 }));
  expect(judgeTrack(crawl).distanceM).toBeGreaterThan(1920);
});

test.each([0, 200, eightKm.length - 1])('N16: a fix 5,000 km away at place %i changes no figure', (at) => {
  const track = judgeTrack(eightKm.map((fix, i) => (i === at ? { ...fix, lat: 2 } : fix)));
  expect(track.distanceM).toBeGreaterThan(7970);
  expect(track.distanceM).toBeLessThan(8001);
  expect(track.topSpeedMps).toBeCloseTo(20, 0);
});

test('N17: fixes that come late and twice make the same drive', () => {
  expect(judgeTrack([...eightKm.slice(200), ...eightKm.slice(0, 300)])).toEqual(judgeTrack(eightKm));
});

test('a correction of 400 m after a tunnel is forgiven, and is no top speed', () => {
  const track = judgeTrack(eightKm.map((fix, i) => (i < 200 ? fix : { ...fix, ...offsetByM(fix, 0, 400) })));
  expect(track.distanceM).toBeCloseTo(8400, -1);
  expect(track.topSpeedMps).toBeCloseTo(20, 0);
});

test.each<[string, Fix[]]>([
  ['a lasting jump', eightKm.map((fix, i) => (i < 200 ? fix : { ...fix, lat: fix.lat + 1 }))],
  ['two fixes far apart', [eightKm[0], { ...eightKm[1], lat: 50 }]],
  [
    'a jump at each fix',
    eightKm.map((fix) => ({ ...fix, atMs: fix.atMs / 1000, lat: HOME.lat + (fix.lat - HOME.lat) * 20 })),
  ],
  ['small hops at 700 km/h', eightKm.map((fix) => ({ ...fix, atMs: fix.atMs / 10 }))],
])('%s is refused as a teleport', (_, fixes) => {
  expect(() => judgeTrack(fixes)).toThrow(/teleports/);
});

test.each([
  [7700, false],
  [8100, true],
])('%i m of a 10 km route, driven backwards, count as driving it: %s', (drivenM, counts) => {
  const beside = (metres: number) => offsetByM(north(metres), 15, 0);
  expect(hasDriven(measureLine([HOME, north(10_000)]), measureLine([beside(drivenM), beside(0)]))).toBe(counts);
});

describe.runIf(hasShared())('real recordings', () => {
  test.each(['gpsbabel-sbn-v13', 'graphhopper-test1', 'togeojson-osm'])('%s keeps its distance within 3%', (name) => {
    const { segments } = readRouteFile(readFileSync(sharedPath(`gpx/drives/${name}.gpx`), 'utf8'));
    const fixes = segments
      .flat()
      .flatMap(({ lat, lng, atMs }) => (atMs === undefined ? [] : { lat, lng, atMs, accuracyM: 10 }));
    expect(Math.abs(judgeTrack(fixes).distanceM / measureLine(fixes).lengthM - 1)).toBeLessThan(0.03);
  });
});
