import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { isNight, nextNightChangeMs } from './night';
import { hasShared, sharedPath } from './testing/needs';

const MINUTE_MS = 60_000;
const tromso = { lat: 69.65, lng: 18.96 };

test('the midnight sun is day, and noon in the polar night is night', () => {
  const [midsummer, midwinter] = [Date.parse('2027-06-21T22:45Z'), Date.parse('2027-12-21T10:45Z')];
  expect([isNight(tromso, midsummer), nextNightChangeMs(tromso, midsummer)]).toEqual([false, null]);
  expect([isNight(tromso, midwinter), nextNightChangeMs(tromso, midwinter)]).toEqual([true, null]);
});

describe.runIf(hasShared())("the US Naval Observatory's times", () => {
  const events = () =>
    readFileSync(sharedPath('sun/usno-sun-riseset.txt'), 'utf8')
      .trim()
      .split('\n')
      .map((row) => row.trim().split(/\s+/))
      .map(([, lng, lat, time, kind]) => ({ lat: +lat, lng: +lng, atMs: Date.parse(time), isSunset: kind === 's' }));

  const missedBy = (minutes: number) => (event: ReturnType<typeof events>[number]) =>
    isNight(event, event.atMs - minutes * MINUTE_MS) === event.isSunset ||
    isNight(event, event.atMs + minutes * MINUTE_MS) !== event.isSunset;

  test('are met within a minute below 61°', () => {
    const temperate = events().filter(({ lat }) => Math.abs(lat) < 61);
    expect(temperate.length).toBeGreaterThan(2000);
    expect(temperate.filter(missedBy(1))).toEqual([]);
    for (const event of temperate) {
      const foundMs = nextNightChangeMs(event, event.atMs - 180 * MINUTE_MS) ?? Infinity;
      expect(Math.abs(foundMs - event.atMs)).toBeLessThan(MINUTE_MS);
    }
  });

  test('are met within 20 minutes near the poles, where the sun skims the horizon', () => {
    const polar = events().filter(({ lat }) => Math.abs(lat) >= 61);
    expect(polar.length).toBeGreaterThan(40);
    expect(polar.filter(missedBy(20))).toEqual([]);
  });
});
