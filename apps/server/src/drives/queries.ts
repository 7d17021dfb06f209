import { Refusal } from '@scenic/core/api/errors';
import type { Page } from '@scenic/core/api/paging';
import { InstantSchema } from '@scenic/core/api/text';
import type { Drive, DriveItem, Earnings } from '@scenic/core/drives/contract';
import * as v from 'valibot';
import type { Db } from '../db/schema';
import { readCursor, toPage } from '../http/cursor';
import { PASS_COLUMNS } from '../portfolio/passes';
import type { SurveyedDrive } from './survey';

const PAGE_SIZE = 20;
const KeySchema = v.pipe(
  InstantSchema,
  v.transform((text) => new Date(text)),
  v.date(),
);

export function toDrive(drive: SurveyedDrive): Omit<Drive, 'status' | 'passes' | 'earned'> {
  const { id, name, routeId, distanceKm, ascentM, maxSpeedKmh, countries, trackPolyline, overviewPolyline } = drive;
  const times = { startedAt: drive.startedAt.toISOString(), endedAt: drive.endedAt.toISOString() };
  return { id, name, routeId, distanceKm, ascentM, maxSpeedKmh, countries, trackPolyline, overviewPolyline, ...times };
}

async function readEarnings(db: Db, userId: string, driveId: string): Promise<Earnings> {
  const brought = { userId, driveId };
  const awards = await db
    .selectFrom('pointAwards')
    .select(['reason', 'sourceId', 'points'])
    .where((where) => where.and(brought))
    .execute();
  const badges = await db
    .selectFrom('userBadges')
    .select('badgeId')
    .where((where) => where.and(brought))
    .orderBy('badgeId')
    .execute();
  const challengeIds = awards.filter(({ reason }) => reason === 'challenge').map(({ sourceId }) => sourceId);
  const challenges = await db
    .selectFrom('challenges')
    .select(['id', 'title', 'type', 'target', 'points'])
    .where((where) => where('id', '=', where.fn.any(where.val(challengeIds))))
    .execute();
  const points = awards.reduce((sum, award) => sum + award.points, 0);
  return { points, badges: badges.map(({ badgeId }) => badgeId), challenges };
}

export async function readDrive(db: Db, userId: string, id: string): Promise<Drive> {
  const drive = await db
    .selectFrom('drives')
    .selectAll()
    .where((where) => where.and({ id, userId }))
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'There is no such drive'));
  const passes = await db
    .selectFrom('drivePasses')
    .select(PASS_COLUMNS)
    .where('driveId', '=', id)
    .orderBy('key')
    .execute();
  return { ...toDrive(drive), status: 'completed', passes, earned: await readEarnings(db, userId, id) };
}

/** One driver's drives never overlap, so their starts are a key. */
export async function listDrives(db: Db, userId: string, cursor?: string): Promise<Page<DriveItem>> {
  const before = readCursor(KeySchema, cursor);
  const rows = await db
    .selectFrom('drives')
    .select(['id', 'name', 'startedAt', 'distanceKm', 'ascentM', 'overviewPolyline'])
    .where('userId', '=', userId)
    .$if(before !== undefined, (query) => query.where('startedAt', '<', before!))
    .orderBy('startedAt', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    ({ startedAt }) => startedAt,
    (row) => ({ ...row, startedAt: row.startedAt.toISOString() }),
  );
}
