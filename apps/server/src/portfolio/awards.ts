import { hasLapsed, localDate, STREAK_DRIVE_KM, type Streak, streakOf } from '@scenic/core/drives/streak';
import type { BadgeId } from '@scenic/core/portfolio/badges';
import type { Db } from '../db/schema';
import type { Notifier } from '../notifications/notifier';
import type { PortfolioTables } from './tables';

/** What awards are made with. `db` is a transaction that holds the user's lock. */
export interface Awarding {
  db: Db;
  notifier: Notifier;
  userId: string;
  /** The upload that brings them, if any. */
  driveId: string | null;
}

type PointAward = Omit<PortfolioTables['pointAwards'], 'userId' | 'driveId'>;

/** Once for each source. A repeat only moves its date, since a late upload can show that it was earned sooner. */
export async function awardPoints({ db, userId, driveId }: Awarding, award: PointAward): Promise<void> {
  if (award.points === 0) return;
  await db
    .insertInto('pointAwards')
    .values({ ...award, userId, driveId })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'reason', 'sourceId']).doUpdateSet({ earnedAt: award.earnedAt }),
    )
    .execute();
  const points = db
    .selectFrom('pointAwards')
    .select(({ fn }) => fn.sum<number>('pointAwards.points').as('points'))
    .where('userId', '=', userId);
  await db.updateTable('users').set({ points }).where('id', '=', userId).execute();
}

export async function awardBadges({ db, notifier, userId, driveId }: Awarding, badgeIds: BadgeId[]): Promise<void> {
  if (badgeIds.length === 0) return;
  const earned = await db
    .insertInto('userBadges')
    .values(badgeIds.map((badgeId) => ({ userId, badgeId, driveId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('badgeId')
    .execute();
  for (const { badgeId } of earned)
    await notifier.notify(db, { to: [userId], event: { type: 'badgeEarned', badgeId } });
}

export async function readStreak(db: Db, userId: string): Promise<Streak & { timeZone: string }> {
  const drives = await db
    .selectFrom('drives')
    .select(['localDate', 'timeZone'])
    .where('userId', '=', userId)
    .where('distanceKm', '>=', STREAK_DRIVE_KM)
    .orderBy('startedAt')
    .execute();
  return { ...streakOf(drives.map((drive) => drive.localDate)), timeZone: drives.at(-1)?.timeZone ?? 'UTC' };
}

/** From the whole history, so that the order of uploads does not matter. */
export async function recountStreak({ db, userId }: Awarding): Promise<void> {
  const { days, lastDate, timeZone } = await readStreak(db, userId);
  await db
    .updateTable('users')
    .set({ streakDays: days, lastDriveDate: lastDate, streakTimeZone: timeZone })
    .where('id', '=', userId)
    .execute();
}

/** The stored streak as it stands today, where the driver last drove. */
export function streakToday(user: {
  streakDays: number;
  lastDriveDate: string | null;
  streakTimeZone: string;
}): number {
  const { streakDays, lastDriveDate, streakTimeZone } = user;
  return lastDriveDate && !hasLapsed(lastDriveDate, localDate(Date.now(), streakTimeZone)) ? streakDays : 0;
}
