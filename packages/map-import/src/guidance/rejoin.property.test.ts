import { Refusal } from '@scenic/core/api/errors';
import { packRouteFile } from '@scenic/core/gpx/pack';
import { readRouteFile } from '@scenic/core/gpx/read';
import { toGpx } from '@scenic/core/gpx/write';
import type { Directions } from '@scenic/core/routing/directions';
import { createRouter } from '@scenic/router';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memorySource } from '../osm/memorySource';
import { importRoads } from '../testing/importRoads';
import { randomTown } from '../testing/randomTown';

const departAt = '2027-07-14T10:00';

function unlessNoRoute<Result>(find: () => Result): Result | undefined {
  try {
    return find();
  } catch (error) {
    if (error instanceof Refusal && error.code === 'NO_ROUTE') return undefined;
    throw error;
  }
}

test.each([1, 2, 3])('in random town %i, lines are found again exactly, and every change to one is legal', (seed) => {
  const town = randomTown(seed, 10);
  const router = createRouter(importRoads([memorySource(town)]));
  const place = fc.constantFrom(...town.nodes).map(({ lat, lng }) => ({ lat: lat + 0.0004, lng: lng + 0.0003 }));
  const closuresOn = (route: Directions | undefined) => (route ? router.check({ ...route, departAt }).closures : []);

  fc.assert(
    fc.property(fc.uniqueArray(place, { minLength: 5, maxLength: 5, selector: ({ lat }) => lat }), (places) => {
      const [position, addStop, ...waypoints] = places;
      const route = unlessNoRoute(() => router.directions({ style: 'fastest', waypoints, departAt }));
      fc.pre(route !== undefined && route.lengthKm > 0.5);
      const { polyline } = route!;
      const planned = { polyline, waypoints: route!.waypoints, departAt };

      expect(router.check(planned).closures).toEqual([]);
      expect(router.importRoute({ file: packRouteFile(readRouteFile(toGpx(route!, ''))) }).polyline).toBe(polyline);
      expect(closuresOn(unlessNoRoute(() => router.reverse(planned)))).toEqual([]);
      const rejoined = unlessNoRoute(() => router.reroute({ ...planned, alongM: 0, position, addStop }));
      expect(closuresOn(rejoined)).toEqual([]);
      expect(rejoined?.waypoints.length ?? 4).toBe(4);
    }),
    { seed, numRuns: 40 },
  );
});
