import { createHash } from 'node:crypto';
import type { Hunt } from '@scenic/core/compete/hunts';
import { isInBounds } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import type { MapBuild } from '../../maps/builds';
import type { Services } from '../../services';
import { DAY_MS } from '../calendar';
import { layHunt } from './layHunt';

const HUNT = { days: 60, points: 50, apartM: 10_000 };
const MAX_RUNNING = 6;
const MAX_TOWNS = 30;

/** The largest settlements. A map that names none starts amid its stopping places. */
async function possibleStarts(db: Db, buildId: number): Promise<Hunt['start'][]> {
  const places = db.selectFrom('places').where('buildId', '=', buildId);
  const towns = await places
    .select(['name', 'lat', 'lng'])
    .where('kind', 'in', ['city', 'town', 'village'])
    .orderBy('importance', 'desc')
    .orderBy('placeId')
    .limit(MAX_TOWNS)
    .execute();
  if (towns.length > 0) return towns;
  const median = (column: string) => sql<number>`percentile_cont(0.5) within group (order by ${sql.ref(column)})`;
  return places
    .select([sql<null>`null`.as('name'), median('lat').as('lat'), median('lng').as('lng')])
    .where('kind', '=', 'parking')
    .having(sql`count(*)`, '>', 0)
    .execute();
}

/** Ends the generated hunts whose map has gone, and lays new ones where none runs. */
export async function keepHuntsRunning(services: Services, build: MapBuild, now: Date): Promise<void> {
  const { db } = services;
  const running: Hunt['start'][] = [];
  const generated = db.selectFrom('hunts').select(['id', 'start']).where('isGenerated', '=', true);
  for (const { id, start } of await generated.where('endsAt', '>', now).execute()) {
    if (isInBounds(start, build.bounds)) running.push(start);
    else await db.updateTable('hunts').set({ endsAt: now }).where('id', '=', id).execute();
  }
  for (const start of await possibleStarts(db, build.id)) {
    if (running.length >= MAX_RUNNING) break;
    if (running.some((other) => distanceM(other, start) < HUNT.apartM)) continue;
    const checkpoints = await layHunt(services, build.id, start);
    if (!checkpoints) continue;
    running.push(start);
    // Two servers that lay the same hunt give it the same id.
    const id = createHash('sha1')
      .update(`${build.key} ${start.lat} ${now.toISOString().slice(0, 10)}`)
      .digest('hex');
    await db
      .insertInto('hunts')
      .values({
        ...{ id, start: JSON.stringify(start), checkpoints: JSON.stringify(checkpoints), isGenerated: true },
        ...{ startsAt: now, endsAt: new Date(now.getTime() + HUNT.days * DAY_MS), points: HUNT.points },
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
