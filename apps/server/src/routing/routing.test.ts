import { decodePolyline } from '@scenic/core/geo/polyline';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { describe, expect, test, vi } from 'vitest';
import { givenServer } from '../testing/startTestServer';

const ordino = { lat: 42.5556, lng: 1.5329 };
const canillo = { lat: 42.5668, lng: 1.5978 };
const summer = { departAt: '2027-07-14T10:00' };
const trip = { ...summer, waypoints: [ordino, canillo] };

// The test client checks each reply against the contract, which the server leaves out on these calls.
describe.runIf(hasShared())('routing over HTTP', () => {
  const server = givenServer({ maps: [sharedPath('maps/andorra')] });

  test('the fastest and the scenic route, the second within its budget', async () => {
    const fastest = await server.client.routing.directions({ ...trip, style: 'fastest' });
    const scenic = await server.client.routing.directions({ ...trip, style: 'scenic', extraTimePct: 100 });
    expect(scenic.facts.bends).toBeGreaterThan(fastest.facts.bends);
    expect(scenic.durationS).toBeLessThanOrEqual(2 * fastest.durationS);
  });

  test('round trips', async () => {
    const { loops } = await server.client.routing.loops({ ...summer, start: ordino, lengthKm: 40 });
    const line = decodePolyline(loops[0].polyline);
    expect(line.at(-1)).toEqual(line[0]);
  });

  test('a planned line can be checked, reversed and rejoined', async () => {
    const { polyline, lengthKm } = await server.client.routing.directions({ ...trip, style: 'fastest' });
    const planned = { ...summer, polyline };
    expect(await server.client.routing.check(planned)).toEqual({ closures: [], detour: null });
    expect((await server.client.routing.reverse(planned)).lengthKm).toBeCloseTo(lengthKm, -1);
    const rejoined = await server.client.routing.reroute({
      ...planned,
      alongM: 500,
      position: { lat: 42.5649, lng: 1.5274 },
    });
    expect(decodePolyline(rejoined.polyline).at(-1)).toEqual(decodePolyline(polyline).at(-1));
  });

  test("a refusal keeps its code and its data on the way out of the router's thread", async () => {
    const asked = server.client.routing.directions({
      style: 'fastest',
      waypoints: [ordino, { lat: 48.85, lng: 2.35 }],
    });
    await expect(asked).rejects.toMatchObject({ code: 'OUTSIDE_MAP', data: { waypoint: 1 } });
  });

  test('a search past the time limit is refused, and the next one is served', async () => {
    const { routing } = server.services;
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const slow = routing.run('guest', 'loops', { start: ordino, lengthKm: 80 });
    vi.advanceTimersByTime(10_000);
    vi.useRealTimers();
    await expect(slow).rejects.toMatchObject({ code: 'ROUTING_UNAVAILABLE' });
    expect((await routing.run('guest', 'directions', { ...trip, style: 'fastest' })).lengthKm).toBeGreaterThan(10);
  });
});
