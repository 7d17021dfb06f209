import { randomUUID } from 'node:crypto';
import type { Fix } from '@scenic/core/geo/fix';
import type { LatLng } from '@scenic/core/geo/latLng';
import { offsetByM } from '@scenic/core/geo/measure';
import { describe, expect, onTestFinished, test } from 'vitest';
import { givenClub } from '../clubs/testing/givenClub';
import { aDrive, daysAgoMs } from '../drives/testing/aDrive';
import { setFlag } from '../flags/flags';
import { givenServer } from '../testing/startTestServer';
import { givenUser, type TestUser } from '../testing/users';
import { startOfWeek } from './calendar';
import { countStandings } from './leaderboard/leaderboard';

const server = givenServer();

describe('challenges', () => {
  test('a fresh install has running challenges of each type, and a competition', async () => {
    const list = async () => (await server.client.challenges.list()).items;
    await expect.poll(list, { timeout: 20_000 }).toHaveLength(4);
    expect(new Set((await list()).map(({ type }) => type))).toEqual(new Set(['distance', 'routeCount', 'country']));
    expect((await list()).filter(({ isCompetition }) => isCompetition)).toHaveLength(1);
  });

  test('only drives in its window count, and its points and badge come once', async () => {
    const window = { startsAt: new Date('2020-05-01'), endsAt: new Date('2020-06-01') };
    const prize = { points: 40, badgeId: 'abroad', isCompetition: false } as const;
    await server.db
      .insertInto('challenges')
      .values({ id: 'may', type: 'country', target: 2, ...window, ...prize })
      .execute();
    const { client } = await givenUser(server);
    const earned = async (date: string, lat: number, lng: number) =>
      (await client.drives.upload(aDrive(Date.parse(date), { from: { lat, lng } }))).earned;
    await earned('2020-04-30', 52, 5.5);
    await earned('2020-05-01', 48.8, 2.3);
    expect((await earned('2020-05-05', 45.7, 4.8)).points).toBe(10);
    expect(await earned('2020-05-10', 40.4, -3.7)).toMatchObject({ points: 50, challenges: [{ id: 'may' }] });
    expect((await earned('2020-05-20', 50, 10)).points).toBe(10);
    expect((await client.portfolio.get()).badges.map(({ id }) => id)).toContain('abroad');
  });

  test('a club’s competition is its owner’s to set, its members’ to see, and gives no points', async () => {
    const { clubId, owner, member } = await givenClub(server);
    const outsider = await givenUser(server);
    const id = randomUUID();
    const fields = {
      id,
      clubId,
      title: 'Spring run',
      type: 'distance',
      target: 5,
      days: 7,
      isCompetition: true,
    } as const;
    await expect(member.client.challenges.create(fields)).rejects.toMatchObject({ code: 'FORBIDDEN' });
    await owner.client.challenges.create(fields);
    await owner.client.challenges.create(fields);
    await owner.client.drives.upload(aDrive(Date.now(), { km: 6 }));
    const { earned } = await member.client.drives.upload(aDrive(Date.now(), { km: 9 }));
    expect(earned).toMatchObject({ points: 10, badges: ['clubSpirit', 'firstDrive'] });
    const { items } = await member.client.challenges.ranking({ id });
    expect(items.map(({ rank, score }) => [rank, score])).toEqual([
      [1, 5],
      [1, 5],
    ]);

    expect((await outsider.client.challenges.list()).items.map((challenge) => challenge.id)).not.toContain(id);
    await expect(outsider.client.challenges.ranking({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await expect(member.client.challenges.delete({ id })).rejects.toMatchObject({ code: 'FORBIDDEN' });
    await owner.client.challenges.delete({ id });
    await expect(member.client.challenges.ranking({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('leaderboards', () => {
  test('a week starts on Monday at 00:00 UTC', () => {
    const starts = ['2027-01-03T23:59Z', '2027-01-04T00:00Z'].map((at) => startOfWeek(new Date(at)));
    expect(starts).toEqual([new Date('2026-12-28'), new Date('2027-01-04')]);
  });

  test('rank by home and period, share a tie, and lose at once a driver who leaves', async () => {
    async function givenDriver(displayName: string, region: string, startsMs: number[]) {
      const user = await givenUser(server, { displayName, region });
      for (const startMs of startsMs) await user.client.drives.upload(aDrive(startMs));
      return user;
    }
    const ana = await givenDriver('Ana', 'PT-11', [Date.now()]);
    await givenDriver('Bea', 'PT-13', [Date.now()]);
    const rui = await givenDriver('Rui', 'PT-11', [daysAgoMs(20), daysAgoMs(30)]);
    await givenDriver('Jan', 'NL-UT', [Date.now()]);
    const now = new Date();
    await countStandings(server.db, now);

    const board = async (scope: 'country' | 'region', period: 'week' | 'allTime') =>
      (await ana.client.leaderboard({ scope, period })).items.map(
        ({ rank, driver, score }) => `${rank} ${driver.displayName} ${score}`,
      );
    expect(await board('country', 'allTime')).toEqual(['1 Rui 20', '2 Ana 10', '2 Bea 10']);
    expect(await board('country', 'week')).toEqual(['1 Ana 10', '1 Bea 10']);
    expect(await board('region', 'allTime')).toEqual(['1 Rui 20', '2 Ana 10']);
    expect(await ana.client.leaderboard({ period: 'allTime' })).toMatchObject({
      own: { rank: 2 },
      updatedAt: expect.any(String),
    });

    await rui.client.profile.update({ onLeaderboards: false });
    expect(await board('region', 'allTime')).toEqual(['1 Ana 10']);
    expect((await ana.client.portfolio.driver({ id: rui.id })).standing).toBeNull();
  });
});

describe('treasure hunts', () => {
  const START = { lat: 42.5, lng: 1.5, name: 'Town' };
  const PLACES = [1, 2, 3].map((i) => offsetByM(START, 700 * i, 900 * i));
  const fixAt = (place: LatLng, minute: number, accuracyM = 10): Fix => ({
    ...place,
    accuracyM,
    atMs: daysAgoMs(2) + minute * 60_000,
  });

  async function givenHunt(user: TestUser, endsAt = new Date(daysAgoMs(-5))) {
    const id = randomUUID();
    const checkpoints = PLACES.map((place, i) => ({
      ...{ ...place, radiusM: 100, name: `Secret ${i + 1}` },
      clue: { type: 'text', text: `Clue ${i + 1}`, texts: { de: `Hinweis ${i + 1}` } },
    }));
    await server.db
      .insertInto('hunts')
      .values({
        id,
        start: JSON.stringify(START),
        checkpoints: JSON.stringify(checkpoints),
        startsAt: new Date(daysAgoMs(9)),
        endsAt,
        points: 50,
      })
      .execute();
    return (...fixes: Fix[]) => user.client.hunts.report({ id, fixes });
  }

  test('checkpoints count in order, under 30 m of accuracy, and pay once', async () => {
    const user = await givenUser(server, { language: 'de' });
    const report = await givenHunt(user);
    expect((await report(fixAt(PLACES[1], 0))).reachedIndex).toBe(0);
    expect((await report(fixAt(PLACES[0], 5, 30), fixAt(offsetByM(PLACES[0], 101, 0), 6))).reachedIndex).toBe(0);
    expect(await report(fixAt(PLACES[0], 10))).toMatchObject({ reachedIndex: 1, nextClue: { text: 'Hinweis 2' } });
    expect((await report(fixAt(PLACES[1], 0))).reachedIndex).toBe(1);
    const rest = [fixAt(PLACES[2], 20), fixAt(PLACES[1], 15)];
    await Promise.all([report(...rest), report(...rest)]);
    expect(await report()).toMatchObject({ reachedIndex: 3, nextClue: null, finishedAt: expect.any(String) });
    expect((await user.client.profile.get()).points).toBe(50);
  });

  test('N16: one fix that lands on a checkpoint from 5,000 km away does not count', async () => {
    const report = await givenHunt(await givenUser(server));
    const far = { lat: 0, lng: 20 };
    await report(fixAt(far, 0));
    expect((await report(fixAt(PLACES[0], 1), fixAt(far, 2))).reachedIndex).toBe(0);
  });

  test('what was reached offline counts after the hunt’s end, and what came later does not', async () => {
    const report = await givenHunt(await givenUser(server), new Date(fixAt(START, 12).atMs));
    expect((await report(...PLACES.map((place, i) => fixAt(place, 10 * i)))).reachedIndex).toBe(2);
  });

  test('no reply ever holds an unreached checkpoint', async () => {
    const user = await givenUser(server);
    const report = await givenHunt(user);
    for (let reached = 0; reached < PLACES.length; reached++) {
      const replies = JSON.stringify([
        await report(),
        await user.client.hunts.list(),
        await server.client.hunts.list(),
      ]);
      PLACES.forEach(({ lat, lng }, i) => {
        const secrets = [String(lat).slice(0, 7), String(lng).slice(0, 6), `Secret ${i + 1}`];
        expect(secrets.map((secret) => replies.includes(secret))).toEqual(secrets.map(() => i < reached));
        expect(replies.includes(`Clue ${i + 1}`)).toBe(i <= reached);
      });
      await report(fixAt(PLACES[reached], 10 * reached));
    }
  });

  test('with the flag off there are no hunts', async () => {
    const report = await givenHunt(await givenUser(server));
    await setFlag(server.db, 'treasureHunts', false);
    onTestFinished(() => setFlag(server.db, 'treasureHunts', true));
    expect((await server.client.hunts.list()).items).toEqual([]);
    await expect(report()).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });
});
