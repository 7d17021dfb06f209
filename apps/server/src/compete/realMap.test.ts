import { randomUUID } from 'node:crypto';
import { fixesAlong } from '@scenic/core/drives/testing/fixesAlong';
import type { LatLng } from '@scenic/core/geo/latLng';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { describe, expect, test } from 'vitest';
import { daysAgoMs } from '../drives/testing/aDrive';
import { givenServer } from '../testing/startTestServer';
import { givenUser } from '../testing/users';

describe.runIf(hasShared())('on a real map', () => {
  const server = givenServer({ maps: [sharedPath('maps/andorra')] });
  const route = (points: LatLng[]) =>
    server.client.routing.directions({ waypoints: points.map(({ lat, lng }) => ({ lat, lng })), style: 'fastest' });

  test('a fresh install lays a hunt that can be finished by road', async () => {
    await expect.poll(async () => (await server.client.hunts.list()).items, { timeout: 30_000 }).not.toEqual([]);
    const { id, start, checkpoints } = await server.db.selectFrom('hunts').selectAll().executeTakeFirstOrThrow();
    const { polyline } = await route([start, ...checkpoints]);
    const { client } = await givenUser(server);
    await server.db
      .updateTable('hunts')
      .set({ startsAt: new Date(daysAgoMs(2)) })
      .execute();
    const hunt = await client.hunts.report({ id, fixes: fixesAlong(decodePolyline(polyline), daysAgoMs(1), 50) });
    expect(hunt).toMatchObject({ reachedIndex: checkpoints.length, finishedAt: expect.any(String) });
  });

  test('a drive over a pass ticks it off, and has the road’s ascent', async () => {
    const { client } = await givenUser(server);
    const pass = (await client.portfolio.passes()).passes.find(({ name }) => name === "Coll d'Ordino")!;
    expect(pass).toMatchObject({ country: 'AD', crossedAt: null });
    const directions = await route([{ lat: 42.5562, lng: 1.5332 }, pass, { lat: 42.5669, lng: 1.5998 }]);
    const fixes = fixesAlong(decodePolyline(directions.polyline), daysAgoMs(1), 15);
    const drive = await client.drives.upload({ id: randomUUID(), timeZone: 'Europe/Andorra', fixes });

    expect(drive.passes.map(({ key }) => key)).toContain(pass.key);
    expect(drive.earned.badges).toContain('firstPass');
    expect(drive.ascentM! / directions.ascentM!).toBeCloseTo(1, 1);
    expect(drive.distanceKm / directions.lengthKm).toBeGreaterThan(0.97);
    const { passes } = await client.portfolio.passes();
    expect(passes.filter(({ crossedAt }) => crossedAt)).toHaveLength(drive.passes.length);
  });
});
