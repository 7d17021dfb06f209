import { readFileSync } from 'node:fs';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { isOpenAt, openingWeek } from './openingHours';

const VADUZ = { lat: 47.14, lng: 9.52 };
const LISBON = { lat: 38.72, lng: -9.14 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const ORDINO = { lat: 42.56, lng: 1.53 };
const TROMSO = { lat: 69.65, lng: 18.96 };

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles'])('on a server in %s', (timeZone) => {
  // 1 July 2026 is a Wednesday.
  test.each([
    ['Mo-Fr 08:00-18:00', VADUZ, '2026-07-01T06:30Z', true],
    ['Mo-Fr 08:00-18:00', LISBON, '2026-07-01T06:30Z', false],
    ['Mo-Fr 08:00-18:00', VADUZ, '2026-01-07T06:30Z', false],
    ['Fr 20:00-02:00', VADUZ, '2026-07-03T23:30Z', true],
    ['May-Oct 09:00-17:00', VADUZ, '2026-01-07T12:00Z', false],
    ['Mo-Su 09:00-17:00; PH off', BERLIN, '2026-12-25T12:00Z', false],
    ['Tu-Su 10:00-17:30; PH off', ORDINO, '2026-07-01T12:00Z', true],
    ['Mo-Su,PH 10:00-17:30', ORDINO, '2026-07-01T12:00Z', true],
    ['Mo-Fr 09:00-17:00; Sa,Su,PH off', ORDINO, '2026-07-04T12:00Z', false],
    ['sunrise-sunset', VADUZ, '2026-07-01T19:00Z', true],
    ['sunrise-(sunset-01:00)', VADUZ, '2026-07-01T19:00Z', false],
    ['sunrise-sunset', TROMSO, '2026-07-01T12:00Z', null],
    ['"by appointment"', VADUZ, '2026-07-01T12:00Z', null],
    ['ask the landlord', VADUZ, '2026-07-01T12:00Z', null],
    [null, VADUZ, '2026-07-01T12:00Z', null],
  ])('%s at %o, %s, is %s', (hours, place, when, isOpen) => {
    vi.stubEnv('TZ', timeZone);
    expect(isOpenAt(hours, place, Date.parse(when))).toBe(isOpen);
  });

  test('the week starts on the day that it is at the place', () => {
    vi.stubEnv('TZ', timeZone);
    const week = openingWeek('Th 08:00-12:00,13:30-24:00', VADUZ, Date.parse('2026-07-01T22:30Z'))!;
    expect(week[0]).toMatchObject({
      date: '2026-07-02',
      periods: [
        { from: '08:00', to: '12:00' },
        { from: '13:30', to: '24:00' },
      ],
    });
    expect(week.slice(1).flatMap(({ periods }) => periods)).toEqual([]);
  });
});

test.runIf(hasShared())('nearly all real opening hours are read, and the rest are unknown', () => {
  const values = readFileSync(sharedPath('opening-hours.tsv'), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t')[1]);
  const nowMs = Date.parse('2026-07-01T09:00Z');
  const unreadable = values.filter((hours) => openingWeek(hours, ORDINO, nowMs) === null);
  expect(unreadable.length / values.length).toBeLessThan(0.05);
  expect(unreadable.filter((hours) => isOpenAt(hours, ORDINO, nowMs) !== null)).toEqual([]);
});
