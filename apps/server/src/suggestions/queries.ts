import type { Profile } from '@scenic/core/profile/profile';
import type { SuggestionQuery } from '@scenic/core/suggestions/contract';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { distanceMFrom, SUMMARY_COLUMNS, toSummary } from '../routes/queries';
import type { Candidate, KnownRoute } from './suggester';

const MAX_CANDIDATES = 50;
const MAX_KNOWN = 200;

/** The picked country's routes; or else navigable ones, the nearest or those of the driver's country first. */
export async function selectCandidates(
  db: Db,
  profile: Profile,
  { lat, lng, country }: SuggestionQuery,
): Promise<Candidate[]> {
  const distance = lat !== undefined && lng !== undefined ? distanceMFrom({ lat, lng }) : undefined;
  const isIn = (code: string | null) => sql<boolean>`(${code} = any(countries)) is true`;
  const shortlist = db
    .selectFrom('routes')
    .select('id')
    .where(sql.ref<boolean>('listed'))
    .where(country ? isIn(country) : sql.ref<boolean>('navigable'))
    .orderBy('navigable', 'desc')
    .orderBy(distance ?? sql`not ${isIn(profile.country)}`)
    .orderBy(sql`road_types && ${profile.roadPrefs}`, 'desc')
    .orderBy('rank')
    .limit(MAX_CANDIDATES);
  const rows = await db
    .selectFrom('routes')
    .select([...SUMMARY_COLUMNS, 'season', sql<number | null>`(directions -> 'facts' ->> 'bends')::float8`.as('bends')])
    .$if(distance !== undefined, (query) => query.select(distance!.as('distanceM')))
    .where('id', 'in', shortlist)
    .orderBy('rank')
    .execute();
  return rows.map(({ season, bends, ...row }) => ({ ...toSummary(row, profile.language), season, bends }));
}

export async function selectKnownRoutes(db: Db, { id: userId, language }: Profile): Promise<KnownRoute[]> {
  const about = ['routes.name', 'names', 'roadTypes', 'difficulty'] as const;
  const rated = await db
    .selectFrom('ratings')
    .innerJoin('routes', 'routes.id', 'ratings.routeId')
    .select(['routes.id', 'stars', ...about])
    .where('userId', '=', userId)
    .limit(MAX_KNOWN)
    .execute();
  const saved = await db
    .selectFrom('savedRoutes')
    .innerJoin('routes', 'routes.id', 'savedRoutes.routeId')
    .select([sql<string>`coalesce(origin_id, route_id)`.as('id'), sql<null>`null`.as('stars'), ...about])
    .where('savedRoutes.ownerId', '=', userId)
    .orderBy('position', 'desc')
    .limit(MAX_KNOWN)
    .execute();
  const driven = await db
    .selectFrom('drives')
    .innerJoin('routes', 'routes.id', 'drives.drivenRouteKey')
    .select(['routes.id', sql<null>`null`.as('stars'), sql<boolean>`true`.as('wasDriven'), ...about])
    .where('userId', '=', userId)
    .orderBy('startedAt', 'desc')
    .limit(MAX_KNOWN)
    .execute();
  // A rating says more than a drive, and a drive more than a save. The last of each id stays.
  const known = [...new Map([...saved, ...driven, ...rated].map((route) => [route.id, route])).values()];
  return known.map(({ names, name, ...route }) => ({ ...route, name: names[language] ?? name }));
}
