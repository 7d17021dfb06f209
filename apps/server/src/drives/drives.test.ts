import { randomUUID } from 'node:crypto';
import type { DriveUpload } from '@scenic/core/drives/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { givenListedRoute } from '../testing/routes';
import { givenServer } from '../testing/startTestServer';
import { givenUser } from '../testing/users';
import { aDrive, daysAgoMs } from './testing/aDrive';

const server = givenServer();
const HOUR_MS = 3_600_000;

const later = (drive: DriveUpload, byMs: number): DriveUpload => ({
  ...drive,
  id: randomUUID(),
  fixes: drive.fixes.map((fix) => ({ ...fix, atMs: fix.atMs + byMs })),
});

test('a drive earns 10 points, a streak and its first badge, once however often it is sent', async () => {
  const { client } = await givenUser(server);
  const upload = aDrive(daysAgoMs(1));
  const drive = await client.drives.upload(upload);
  expect(drive).toMatchObject({ status: 'completed', distanceKm: 8, maxSpeedKmh: 72, ascentM: null });
  expect(drive.earned).toEqual({ points: 10, badges: ['firstDrive'], challenges: [] });
  expect(await client.drives.upload(upload)).toEqual(drive);
  expect(await client.profile.get()).toMatchObject({ points: 10, streakDays: 1 });
  const { items } = await client.notifications.list({});
  expect(items.map(({ event }) => event)).toEqual([{ type: 'badgeEarned', badgeId: 'firstDrive' }]);
});

test('a lapsed streak shows 0, until a late upload closes the gap; a short drive does not', async () => {
  const { client } = await givenUser(server);
  for (const days of [4, 3]) await client.drives.upload(aDrive(daysAgoMs(days)));
  expect((await client.profile.get()).streakDays).toBe(0);
  await client.drives.upload(aDrive(daysAgoMs(1)));
  await client.drives.upload(aDrive(daysAgoMs(2), { km: 4.9 }));
  expect(await client.profile.get()).toMatchObject({ streakDays: 1, points: 40 });
  await client.drives.upload(aDrive(daysAgoMs(2) + HOUR_MS));
  expect((await client.profile.get()).streakDays).toBe(4);
});

test('a drive that is ended within 1 km is abandoned, unless it arrived', async () => {
  const { client } = await givenUser(server);
  const short = aDrive(daysAgoMs(1), { km: 0.6 });
  expect(await client.drives.upload(short)).toMatchObject({ status: 'abandoned', earned: { points: 0 } });
  expect((await client.drives.list({})).items).toEqual([]);
  expect((await client.drives.upload({ ...short, hasArrived: true })).status).toBe('completed');
});

test('each refusal names its cause, and earns nothing', async () => {
  const { client } = await givenUser(server);
  const first = aDrive(daysAgoMs(2));
  await client.drives.upload(first);
  const jumping = aDrive(daysAgoMs(3));
  const refused: [DriveUpload, string, RegExp][] = [
    [
      { ...jumping, fixes: jumping.fixes.map((fix, i) => (i < 15 ? fix : { ...fix, lng: 5 })) },
      'DRIVE_TELEPORTS',
      /jumps/,
    ],
    [aDrive(daysAgoMs(2) + 60_000), 'DRIVE_OVERLAPS', /overlaps/],
    [aDrive(Date.now() + HOUR_MS), 'DRIVE_IN_FUTURE', /future/],
    [later(first, 0), 'DRIVE_REPLAYED', /replay/],
    [later(first, 24 * HOUR_MS), 'DRIVE_REPLAYED', /replay/],
    [{ ...aDrive(daysAgoMs(5)), timeZone: 'Mars/Olympus' }, 'BAD_REQUEST', /timeZone/],
    [aDrive(-1e18), 'BAD_REQUEST', /atMs/],
  ];
  for (const [upload, code, cause] of refused) {
    await expect(client.drives.upload(upload)).rejects.toMatchObject({ code, message: expect.stringMatching(cause) });
  }
  expect((await client.profile.get()).points).toBe(10);
});

test('of two overlapping drives sent at once, one counts', async () => {
  const { client } = await givenUser(server);
  await Promise.allSettled([0, 1].map(() => client.drives.upload(aDrive(daysAgoMs(1)))));
  expect((await client.profile.get()).points).toBe(10);
});

test('any order, repetition or concurrency of uploads gives the same points, streak, badges and progress', async () => {
  // The clocks go forward in Europe on the 29th.
  const firstMs = Date.parse('2026-03-27T21:50Z');
  const window = { startsAt: new Date('2026-03-28'), endsAt: new Date('2026-04-01') };
  const prize = { points: 25, badgeId: 'openRoad', isCompetition: false } as const;
  await server.db
    .insertInto('challenges')
    .values({ id: 'spring', type: 'distance', target: 15, ...window, ...prize })
    .execute();

  async function outcomeOf(batches: DriveUpload[][]) {
    const { id, client } = await givenUser(server);
    const ids = new Map(batches.flat().map((drive) => [drive, randomUUID()]));
    for (const batch of batches)
      await Promise.all(batch.map((drive) => client.drives.upload({ ...drive, id: ids.get(drive)! })));
    const { totals, badges } = await client.portfolio.get();
    const { db } = server;
    return {
      totals,
      badges: badges.map((badge) => badge.id).sort(),
      user: await db
        .selectFrom('users')
        .select(['points', 'streakDays', 'lastDriveDate'])
        .where('id', '=', id)
        .execute(),
      progress: await db
        .selectFrom('challengeProgress')
        .select(['value', 'completedAt'])
        .where('userId', '=', id)
        .execute(),
      ledger: await db
        .selectFrom('pointAwards')
        .select(['points', 'earnedAt'])
        .where('userId', '=', id)
        .orderBy('earnedAt')
        .orderBy('points')
        .execute(),
    };
  }

  const planned = fc.record({
    hour: fc.constantFrom(0, 1, 2, 24, 25, 26, 47, 48, 49, 72, 73),
    km: fc.constantFrom(3, 8, 12.3),
    timeZone: fc.constantFrom('Europe/Madrid', 'Europe/London', 'Pacific/Auckland'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(planned, { selector: ({ hour }) => hour, minLength: 3, maxLength: 6 }),
      fc.integer({ min: 1, max: 12 }),
      async (plans, atOnce) => {
        const drives = plans.map(({ hour, km, timeZone }) => ({
          ...aDrive(firstMs + hour * HOUR_MS, { km }),
          timeZone,
        }));
        const inOrder = drives.toSorted((a, b) => a.fixes[0].atMs - b.fixes[0].atMs).map((drive) => [drive]);
        const twice = [...drives, ...drives];
        const batches = twice.flatMap((_, i) => (i % atOnce === 0 ? [twice.slice(i, i + atOnce)] : []));
        expect(await outcomeOf(batches)).toEqual(await outcomeOf(inOrder));
      },
    ),
    { seed: 1, numRuns: 6 },
  );
});

test('a route counts once, from 80% of it on, and a route that has gone does not lose the drive', async () => {
  const { client } = await givenUser(server);
  const routeId = await givenListedRoute(server.db);
  const routesAfter = async (upload: DriveUpload) => {
    await client.drives.upload(upload);
    return (await client.portfolio.get()).totals.routes;
  };
  expect(await routesAfter({ ...aDrive(daysAgoMs(4), { km: 7.5 }), routeId })).toBe(0);
  expect(await routesAfter({ ...aDrive(daysAgoMs(3), { km: 8.5 }), routeId })).toBe(1);
  expect(await routesAfter({ ...aDrive(daysAgoMs(2), { km: 10 }), routeId })).toBe(1);
  expect(await client.drives.upload({ ...aDrive(daysAgoMs(1)), routeId: randomUUID() })).toMatchObject({
    routeId: null,
  });
});

test('suggestions learn from a route that was driven', async () => {
  const { client } = await givenUser(server);
  const coast = { roadTypes: ['coastal' as const], difficulty: 'challenging' as const };
  const routeId = await givenListedRoute(server.db, { ...coast, name: 'The Cliff Road' });
  const alike = await givenListedRoute(server.db, { ...coast, at: { lat: 43, lng: 2 } });
  await client.drives.upload({ ...aDrive(daysAgoMs(1), { km: 10 }), routeId });
  const { items } = await client.suggestions({});
  expect(items[0]).toMatchObject({ routeId: alike, reason: 'Like The Cliff Road, which you drove' });
});

test('another driver sees nothing of a drive', async () => {
  const [owner, other] = [await givenUser(server, { displayName: 'Owner' }), await givenUser(server)];
  const upload = aDrive(daysAgoMs(1));
  const { id } = await owner.client.drives.upload(upload);
  await expect(other.client.drives.get({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await expect(other.client.drives.directions({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await expect(other.client.drives.upload(upload)).rejects.toMatchObject({ code: 'CONFLICT' });
  expect(await other.client.portfolio.driver({ id: owner.id })).toEqual({
    id: owner.id,
    displayName: 'Owner',
    standing: null,
    routes: [],
  });
});
