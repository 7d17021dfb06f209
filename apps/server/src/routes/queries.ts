import { Refusal } from '@scenic/core/api/errors';
import type { LatLng } from '@scenic/core/geo/latLng';
import type { Language } from '@scenic/core/profile/settings';
import type { RouteDetail, RouteSummary } from '@scenic/core/routes/route';
import { type Expression, expressionBuilder, type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';
import type { Database, Db } from '../db/schema';
import { isInAudience } from '../feed/audience';
import { isNotBlocked } from '../moderation/blocks';
import type { RouteTables } from './tables';

const SUMMARY_FIELDS = [
  'id',
  'name',
  'names',
  'source',
  'countries',
  'region',
  'difficulty',
  'roadTypes',
  'navigable',
  'lengthKm',
  'durationMin',
  'ascentM',
  'ratingAvg',
  'ratingCount',
  'overviewPolyline',
  'markers',
] as const;

type SummaryField = (typeof SUMMARY_FIELDS)[number];

/** What `toSummary` needs selected. */
export const SUMMARY_COLUMNS = SUMMARY_FIELDS.map((field) => `routes.${field}` as const);

export type SummaryRow = Selectable<Pick<RouteTables['routes'], SummaryField>> & { distanceM?: number };

export function toSummary({ name, names, distanceM, ...row }: SummaryRow, language: Language = 'en'): RouteSummary {
  const distanceKm = distanceM === undefined ? undefined : Math.round(distanceM / 100) / 10;
  return { ...row, name: names[language] ?? name, distanceKm };
}

/** To the nearest place on the route. */
export function distanceMFrom({ lat, lng }: LatLng): RawBuilder<number> {
  const here = sql`st_setsrid(st_makepoint(${lng}, ${lat}), 4326)`;
  return sql<number>`st_distance(st_closestpoint(routes.footprint, ${here})::geography, ${here}::geography, false)`;
}

/** Who may open a route: everyone if it is public, and otherwise its owner and the audience of the post it was made for. */
export function isVisibleTo(viewerId: string | undefined): Expression<SqlBool> {
  const where = expressionBuilder<Database, 'routes'>();
  const isPublic = where('routes.visibility', '=', 'public');
  if (!viewerId) return isPublic;
  return where.or([
    isPublic.and(isNotBlocked(viewerId, 'routes.ownerId')),
    where('routes.ownerId', '=', viewerId),
    sql<SqlBool>`exists (select from posts where posts.id = routes.post_id and ${isInAudience(viewerId)})`,
  ]);
}

export const noSuchRoute = (): Refusal => new Refusal('NOT_FOUND', 'There is no such route');

export async function readRoute(
  db: Db,
  id: string,
  viewerId: string | undefined,
  language: Language = 'en',
): Promise<RouteDetail> {
  const row = await db
    .selectFrom('routes')
    .select([...SUMMARY_COLUMNS, 'descriptions', 'season', 'mapRegion', 'directions'])
    .where('id', '=', id)
    .where(isVisibleTo(viewerId))
    .executeTakeFirst();
  if (!row) throw noSuchRoute();
  const { descriptions, season, mapRegion, directions, ...summary } = row;
  const description = descriptions[language] ?? descriptions.en ?? null;
  return { ...toSummary(summary, language), description, season, mapRegion, directions };
}

/** For all that hangs on a route. In a transaction, the route then stays until it ends. */
export async function requireVisibleRoute(
  db: Db,
  id: string,
  viewerId: string | undefined,
): Promise<{ ownerId: string | null }> {
  return db
    .selectFrom('routes')
    .select('ownerId')
    .where('id', '=', id)
    .where(isVisibleTo(viewerId))
    .$if(db.isTransaction, (query) => query.forKeyShare())
    .executeTakeFirstOrThrow(noSuchRoute);
}
