import type { Page } from '@scenic/core/api/paging';
import { wordsOf } from '@scenic/core/places/words';
import type { RouteQuery } from '@scenic/core/routes/contract';
import { RouteIdSchema, type RouteSummary } from '@scenic/core/routes/route';
import { type RawBuilder, sql } from 'kysely';
import * as v from 'valibot';
import type { Db } from '../db/schema';
import { readCursor, toPage } from '../http/cursor';
import { distanceMFrom, SUMMARY_COLUMNS, toSummary } from './queries';

const PAGE_SIZE = 30;

const SortKeySchema = v.tuple([v.boolean(), v.pipe(v.number(), v.integer()), RouteIdSchema]);

function reachesInto([west, south, east, north]: number[]): RawBuilder<boolean> {
  if (west > east) {
    return sql`(${reachesInto([Math.min(west, 180), south, 180, north])} or ${reachesInto([-180, south, Math.max(east, -180), north])})`;
  }
  // Not `st_intersects`: GEOS throws on a view without an area.
  return sql`st_dwithin(footprint, st_makeenvelope(${west}, ${south}, ${east}, ${north}, 4326), 0)`;
}

/** Navigable routes come first; among them the nearest if a position is given, and otherwise curator rank. */
export async function discoverRoutes(db: Db, query: RouteQuery): Promise<Page<RouteSummary>> {
  const { country, difficulty, roadType, lat, lng, bounds } = query;
  const isNearMe = lat !== undefined && lng !== undefined;
  const order = isNearMe ? sql<number>`${distanceMFrom({ lat, lng })}::integer` : sql.ref<number>('rank');
  const after = readCursor(SortKeySchema, query.cursor);

  let routes = db.selectFrom('routes').where(sql.ref<boolean>('listed'));
  if (country?.length) routes = routes.where('countries', '&&', sql.val(country));
  if (difficulty?.length) routes = routes.where('difficulty', 'in', difficulty);
  if (roadType?.length) routes = routes.where('roadTypes', '&&', sql.val(roadType));
  if (bounds) routes = routes.where(reachesInto(bounds));
  for (const word of wordsOf(query.q ?? '')) {
    routes = routes.where(sql<number>`strpos(search_text, ${word})`, '>', 0);
  }
  if (after) routes = routes.where(sql<boolean>`(not navigable, ${order}, id) > (${sql.join(after)})`);

  const rows = await routes
    .select([...SUMMARY_COLUMNS, order.as('place')])
    .orderBy(sql`not navigable`)
    .orderBy('place')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    ({ navigable, place, id }) => [!navigable, place, id],
    ({ place, ...row }) => toSummary({ ...row, distanceM: isNearMe ? place : undefined }, query.language),
  );
}

export async function countriesWithRoutes(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('routes')
    .select(sql<string>`unnest(countries)`.as('country'))
    .distinct()
    .where(sql.ref<boolean>('listed'))
    .orderBy('country')
    .execute();
  return rows.map(({ country }) => country);
}
