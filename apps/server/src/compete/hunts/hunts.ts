import { Refusal } from '@scenic/core/api/errors';
import { advanceHunt, type Clue, type Hunt } from '@scenic/core/compete/hunts';
import type { Fix } from '@scenic/core/geo/fix';
import type { Language } from '@scenic/core/profile/settings';
import { sql } from 'kysely';
import { asUser } from '../../accounts/asUser';
import { readProfile } from '../../accounts/profiles';
import type { Db } from '../../db/schema';
import { CLOCK_SLACK_MS } from '../../drives/clock';
import { readFlags } from '../../flags/flags';
import { awardBadges, awardPoints } from '../../portfolio/awards';
import type { Services } from '../../services';
import { shownSince } from '../calendar';
import type { Checkpoint } from '../tables';

const huntsWithProgress = (db: Db, userId: string | undefined) =>
  db
    .selectFrom('hunts')
    .leftJoin('huntProgress', (join) =>
      join.onRef('huntId', '=', 'hunts.id').on('userId', '=', sql<string>`${userId ?? null}`),
    )
    .selectAll('hunts')
    .select(['reachedIndex', 'lastFix', 'finishedAt'])
    .where('startsAt', '<=', new Date());

type HuntRow = Awaited<ReturnType<ReturnType<typeof huntsWithProgress>['execute']>>[number];

const clueIn = ({ clue }: Checkpoint, language: Language): Clue =>
  clue.type === 'text' ? { type: 'text', text: clue.texts?.[language] ?? clue.text } : clue;

/** The one way in which a hunt leaves the server. Of the checkpoints ahead it takes the next clue, and nothing else. */
function toHunt(row: HuntRow, language: Language): Hunt {
  const { id, title, start, points, checkpoints } = row;
  const reachedIndex = row.reachedIndex ?? 0;
  const next = checkpoints.at(reachedIndex);
  return {
    ...{ id, title, start, points, reachedIndex },
    endsAt: row.endsAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
    checkpointCount: checkpoints.length,
    reached: checkpoints.slice(0, reachedIndex).map((checkpoint) => {
      const { lat, lng, name } = checkpoint;
      return { lat, lng, name, clue: clueIn(checkpoint, language) };
    }),
    nextClue: next ? clueIn(next, language) : null,
  };
}

export async function listHunts({ db, settings }: Services, viewerId: string | undefined): Promise<Hunt[]> {
  if (!(await readFlags(db, settings)).treasureHunts) return [];
  const language = viewerId ? (await readProfile(db, viewerId)).language : 'en';
  const rows = await huntsWithProgress(db, viewerId)
    .where('endsAt', '>', shownSince())
    .where((where) => where.or([where('endsAt', '>', new Date()), where('reachedIndex', '>', 0)]))
    .orderBy('endsAt')
    .orderBy('hunts.id')
    .execute();
  return rows.map((row) => toHunt(row, language));
}

/** What counts is when a fix was taken, so those kept on a phone without signal count after the hunt's end too. */
export async function reportFixes(
  { db, settings, notifier }: Services,
  userId: string,
  id: string,
  fixes: Fix[],
): Promise<Hunt> {
  if (!(await readFlags(db, settings)).treasureHunts) throw new Refusal('FORBIDDEN', 'Treasure hunts are switched off');
  return asUser(db, userId, async (transaction) => {
    const hunt = await huntsWithProgress(transaction, userId)
      .where('hunts.id', '=', id)
      .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'There is no such hunt'));
    const untilMs = Math.min(hunt.endsAt.getTime(), Date.now() + CLOCK_SLACK_MS);
    const { reachedIndex, lastFix, finishedAtMs } = advanceHunt(
      hunt.checkpoints,
      { reachedIndex: hunt.reachedIndex ?? 0, lastFix: hunt.lastFix, finishedAtMs: hunt.finishedAt?.getTime() ?? null },
      fixes.filter(({ atMs }) => atMs >= hunt.startsAt.getTime() && atMs <= untilMs),
    );
    const finishedAt = finishedAtMs === null ? null : new Date(finishedAtMs);
    const progress = { reachedIndex, finishedAt, lastFix: lastFix && JSON.stringify(lastFix) };
    await transaction
      .insertInto('huntProgress')
      .values({ huntId: id, userId, ...progress })
      .onConflict((conflict) => conflict.columns(['huntId', 'userId']).doUpdateSet(progress))
      .execute();
    if (finishedAt) {
      const awarding = { db: transaction, notifier, userId, driveId: null };
      await awardPoints(awarding, { reason: 'hunt', sourceId: id, points: hunt.points, earnedAt: finishedAt });
      await awardBadges(awarding, ['treasureFinder']);
    }
    return toHunt({ ...hunt, reachedIndex, finishedAt }, (await readProfile(transaction, userId)).language);
  });
}

export async function forgetOldPositions(db: Db): Promise<void> {
  await db
    .updateTable('huntProgress')
    .set({ lastFix: null })
    .where('lastFix', 'is not', null)
    .where('huntId', 'in', db.selectFrom('hunts').select('id').where('endsAt', '<', shownSince()))
    .execute();
}
