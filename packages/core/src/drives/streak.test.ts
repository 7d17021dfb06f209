import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasLapsed, localDate, streakOf } from './streak';

test('a second drive on a day changes nothing, and a gap restarts at 1', () => {
  const dates = ['2026-12-30', '2026-12-31', '2026-12-31', '2027-01-01'];
  expect(streakOf(dates)).toEqual({ days: 3, longestDays: 3, lastDate: '2027-01-01' });
  expect(streakOf([...dates, '2027-01-03'])).toEqual({ days: 1, longestDays: 3, lastDate: '2027-01-03' });
});

test('a streak stands through the next day, and no longer', () => {
  expect(['2027-03-01', '2027-03-02'].map((today) => hasLapsed('2027-02-28', today))).toEqual([false, true]);
});

test.each([
  ['two minutes across midnight', 'Europe/Madrid', ['2026-06-01T21:59Z', '2026-06-01T22:01Z'], 2],
  ['both ends of a day of 25 hours', 'Europe/Berlin', ['2026-10-24T22:05Z', '2026-10-25T22:55Z'], 1],
  ['23 hours around a day of 23', 'Europe/Berlin', ['2026-03-28T22:59Z', '2026-03-28T23:00Z', '2026-03-29T22:00Z'], 3],
  ['one UTC day in New Zealand', 'Pacific/Auckland', ['2026-06-01T11:00Z', '2026-06-01T13:00Z'], 2],
])('%s', (_, timeZone, starts, days) => {
  expect(streakOf(starts.map((start) => localDate(Date.parse(start), timeZone))).days).toBe(days);
});

test('a drive every 23 hours never breaks a streak, in any zone, season or order', () => {
  const zones = fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const order = fc.shuffledSubarray([...Array(40).keys()], { minLength: 40 });
  fc.assert(
    fc.property(zones, fc.integer({ min: 1.76e12, max: 1.8e12 }), order, (timeZone, firstMs, drives) => {
      const dates = drives.map((i) => localDate(firstMs + i * 23 * 3_600_000, timeZone));
      expect(streakOf(dates).days).toBe(new Set(dates).size);
    }),
    { seed: 1, numRuns: 30 },
  );
});
