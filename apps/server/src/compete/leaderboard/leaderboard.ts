import type { Leaderboard, LeaderboardQuery } from '@scenic/core/compete/contract';
import { sql } from 'kysely';
import { readProfile } from '../../accounts/profiles';
import type { Db } from '../../db/schema';
import type { Job } from '../../jobs/job';
import { startOfWeek } from '../calendar';
import { rankScores } from '../ranking';

/** Readers see the old count until the new one is whole. Updating the one row first makes two counts take turns. */
export async function countStandings(db: Db, now: Date): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable('standingsCount').set({ countedAt: now }).execute();
    await transaction.deleteFrom('standings').execute();
    await sql`
      insert into standings (user_id, week_points, all_time_points)
      select user_id, coalesce(sum(points) filter (where earned_at >= ${startOfWeek(now)}), 0), sum(points)
      from point_awards group by user_id`.execute(transaction);
  });
}

export const recomputeLeaderboards: Job = {
  name: 'recompute-leaderboards',
  schedule: '0 * * * *',
  runsAtStart: true,
  run: ({ db }) => countStandings(db, new Date()),
};

/** Points are those of the last count. Who is on which board is read now, so leaving takes effect at once. */
export async function readLeaderboard(
  db: Db,
  viewerId: string,
  { scope, period }: LeaderboardQuery,
): Promise<Leaderboard> {
  const home = (await readProfile(db, viewerId))[scope];
  const { countedAt } = await db.selectFrom('standingsCount').select('countedAt').executeTakeFirstOrThrow();
  const scores = db
    .selectFrom('standings')
    .innerJoin('users', 'users.id', 'standings.userId')
    .select(['id', 'displayName', period === 'week' ? 'weekPoints as score' : 'allTimePoints as score'])
    .where(scope, '=', home)
    .where('onLeaderboards', '=', true);
  return { ...(await rankScores(db, viewerId, scores)), updatedAt: countedAt?.toISOString() ?? null };
}
