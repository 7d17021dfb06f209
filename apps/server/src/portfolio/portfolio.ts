import { Refusal } from '@scenic/core/api/errors';
import type { Totals } from '@scenic/core/portfolio/badges';
import type { Driver, Portfolio } from '@scenic/core/portfolio/contract';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { isNotBlocked } from '../moderation/blocks';
import { SUMMARY_COLUMNS, toSummary } from '../routes/queries';
import { readStreak } from './awards';

const MAX_ROADS = 2000;
const MAX_SHARED_ROUTES = 50;

export async function readTotals(db: Db, userId: string): Promise<Totals> {
  const { rows } = await sql<Omit<Totals, 'longestStreakDays'>>`
    with own as not materialized (select * from drives where user_id = ${userId})
    select count(*) as drives, coalesce(sum(distance_km::numeric), 0) as distance_km,
      coalesce(sum(ascent_m), 0) as ascent_m, count(distinct driven_route_key) as routes,
      (select count(distinct country) from own, unnest(countries) as country) as countries,
      (select count(distinct key) from own join drive_passes on drive_id = own.id) as passes
    from own`.execute(db);
  return { ...rows[0], longestStreakDays: (await readStreak(db, userId)).longestDays };
}

export async function readPortfolio(db: Db, userId: string): Promise<Portfolio> {
  const badges = await db
    .selectFrom('userBadges')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('earnedAt')
    .execute();
  return {
    totals: await readTotals(db, userId),
    badges: badges.map(({ badgeId, earnedAt }) => ({ id: badgeId, earnedAt: earnedAt.toISOString() })),
  };
}

export async function readRoads(db: Db, userId: string): Promise<string[]> {
  const drives = await db
    .selectFrom('drives')
    .select('overviewPolyline')
    .where('userId', '=', userId)
    .orderBy('startedAt', 'desc')
    .limit(MAX_ROADS)
    .execute();
  return drives.map(({ overviewPolyline }) => overviewPolyline);
}

export async function readDriver(db: Db, viewerId: string | undefined, id: string): Promise<Driver> {
  const { displayName, onLeaderboards, country, allTimePoints } = await db
    .selectFrom('users')
    .leftJoin('standings', 'standings.userId', 'users.id')
    .select(['displayName', 'onLeaderboards', 'country', 'allTimePoints'])
    .where('id', '=', id)
    .where(isNotBlocked(viewerId, 'users.id'))
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'There is no such driver'));
  const routes = await db
    .selectFrom('routes')
    .select(SUMMARY_COLUMNS)
    .where('id', 'in', db.selectFrom('savedRoutes').select('publicId').where('savedRoutes.ownerId', '=', id))
    .orderBy('createdAt', 'desc')
    .limit(MAX_SHARED_ROUTES)
    .execute();
  // The hourly count, as on the boards: live points would tell when they drive.
  const standing = viewerId && onLeaderboards && country && allTimePoints ? { points: allTimePoints, country } : null;
  return { id, displayName, standing, routes: routes.map((route) => toSummary(route)) };
}
