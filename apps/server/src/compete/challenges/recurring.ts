import type { Db } from '../../db/schema';
import { monthsWindow } from '../calendar';

/** They have no title, so each driver reads them in their own language and units. */
const RECURRING = [
  { name: 'distance', months: 1, type: 'distance', target: 250, points: 50, badgeId: 'openRoad', isCompetition: false },
  { name: 'routes', months: 1, type: 'routeCount', target: 3, points: 60, badgeId: 'newRoads', isCompetition: false },
  { name: 'season', months: 3, type: 'routeCount', target: 12, points: 150, badgeId: 'newRoads', isCompetition: true },
  { name: 'abroad', months: 12, type: 'country', target: 3, points: 100, badgeId: 'abroad', isCompetition: false },
] as const;

/** The next window is set too, so that a drive just after midnight on the first finds its challenge. */
export async function setRecurringChallenges(db: Db, now: Date): Promise<void> {
  const rows = RECURRING.flatMap(({ name, months, ...challenge }) =>
    [0, 1].map((ahead) => {
      const window = monthsWindow(now, months, ahead);
      return { ...challenge, ...window, id: `${name}-${window.startsAt.toISOString().slice(0, 7)}` };
    }),
  );
  await db
    .insertInto('challenges')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
