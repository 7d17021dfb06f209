import { randomUUID } from 'node:crypto';
import type { LatLng } from '@scenic/core/geo/latLng';
import { offsetByM } from '@scenic/core/geo/measure';
import type { Directions } from '@scenic/core/routing/directions';
import { directionsAlong } from '@scenic/core/testing/directionsAlong';
import type { Db } from '../db/schema';
import { lineColumns, type NewRoute } from '../routes/lineColumns';

/** A curated route of 10 km that needs no map. */
export async function givenListedRoute(
  db: Db,
  { at = { lat: 42.5, lng: 1.5 }, bends = 0, ...row }: Partial<NewRoute> & { at?: LatLng; bends?: number } = {},
) {
  const directions: Directions = directionsAlong([at, offsetByM(at, 0, 10_000)]);
  directions.facts.bends = bends;
  const { id = randomUUID() } = row;
  await db
    .insertInto('routes')
    .values({
      ...{ id, name: `Route ${id}`, source: 'curated', visibility: 'public', listed: true },
      ...{ countries: ['AD'], difficulty: 'moderate', roadTypes: [] },
      ...lineColumns(directions),
      ...row,
    })
    .execute();
  return id;
}
