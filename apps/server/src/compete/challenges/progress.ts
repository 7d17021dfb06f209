import { progressOf } from '@scenic/core/compete/challenges';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { clubIdsOf } from '../../clubs/membership';
import type { Database, Db } from '../../db/schema';
import { awardBadges, type Awarding, awardPoints } from '../../portfolio/awards';

/** Everyone takes part in those for all and in their clubs', without joining. */
export const isOpenTo =
  (db: Db, userId: string | undefined) =>
  (where: ExpressionBuilder<Database, 'challenges'>): Expression<SqlBool> => {
    const isForAll = where('challenges.clubId', 'is', null);
    return userId ? isForAll.or('challenges.clubId', 'in', clubIdsOf(db, userId)) : isForAll;
  };

/** Counts again, from all the driver's drives, each challenge that was running when a drive started. */
export async function countTowardChallenges(awarding: Awarding, startedAt: Date): Promise<void> {
  const { db, userId } = awarding;
  const challenges = await db
    .selectFrom('challenges')
    .selectAll()
    .where(isOpenTo(db, userId))
    .where('startsAt', '<=', startedAt)
    .where('endsAt', '>', startedAt)
    .forKeyShare()
    .execute();
  for (const challenge of challenges) {
    const drives = await db
      .selectFrom('drives')
      .select(['startedAt', 'distanceKm', 'drivenRouteKey', 'countries'])
      .where('userId', '=', userId)
      .where('startedAt', '>=', challenge.startsAt)
      .where('startedAt', '<', challenge.endsAt)
      .orderBy('startedAt')
      .execute();
    const progress = progressOf(challenge, drives);
    await db
      .insertInto('challengeProgress')
      .values({ challengeId: challenge.id, userId, ...progress })
      .onConflict((conflict) => conflict.columns(['challengeId', 'userId']).doUpdateSet(progress))
      .execute();
    if (!progress.completedAt) continue;
    const { id: sourceId, points, badgeId } = challenge;
    await awardPoints(awarding, { reason: 'challenge', sourceId, points, earnedAt: progress.completedAt });
    await awardBadges(awarding, [badgeId]);
  }
}
