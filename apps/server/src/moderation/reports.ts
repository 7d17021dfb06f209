import { Refusal } from '@scenic/core/api/errors';
import type { ReportReason, ReportTarget } from '@scenic/core/moderation/contract';
import type { Selectable } from 'kysely';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import type { ModerationTables } from './tables';
import { REPORTABLE } from './targets';

export type Report = Selectable<ModerationTables['reports']>;

/** Reporting the same thing again only changes the reason. */
export function report(db: Db, reporterId: string, input: ReportTarget & { reason: ReportReason }): Promise<void> {
  return asUser(db, reporterId, async (transaction) => {
    const found = await REPORTABLE[input.targetType].find(transaction, reporterId, input.targetId);
    if (!found?.authorId) throw new Refusal('NOT_FOUND', 'There is no such thing to report');
    await transaction
      .insertInto('reports')
      .values({ ...input, reporterId, authorId: found.authorId, excerpt: found.text })
      .onConflict((conflict) =>
        conflict.columns(['targetId', 'targetType', 'reporterId']).doUpdateSet({ reason: input.reason }),
      )
      .execute();
  });
}

/** Oldest first. */
export function listReports(db: Db): Promise<(Report & { authorName: string })[]> {
  return db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.authorId')
    .selectAll('reports')
    .select('displayName as authorName')
    .orderBy('reports.id')
    .execute();
}

export function readReport(db: Db, id: number): Promise<Report> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', `There is no open report ${id}`));
}

/** Closes every report of the same thing. */
export async function dismissReports(db: Db, { targetType, targetId }: ReportTarget): Promise<void> {
  await db
    .deleteFrom('reports')
    .where((where) => where.and({ targetType, targetId }))
    .execute();
}

export async function removeReported(db: Db, target: ReportTarget): Promise<void> {
  await REPORTABLE[target.targetType].remove(db, target.targetId);
  await dismissReports(db, target);
}
