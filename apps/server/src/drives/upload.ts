import { Refusal } from '@scenic/core/api/errors';
import { isCompleted } from '@scenic/core/drives/completion';
import type { Drive, DriveUpload } from '@scenic/core/drives/contract';
import { judgeTrack, type Track } from '@scenic/core/drives/track';
import { measureLine } from '@scenic/core/geo/line';
import { milestonesReached } from '@scenic/core/portfolio/badges';
import type { Pass } from '@scenic/core/portfolio/contract';
import { asUser } from '../accounts/asUser';
import { countTowardChallenges } from '../compete/challenges/progress';
import type { Db } from '../db/schema';
import { awardBadges, type Awarding, awardPoints, recountStreak } from '../portfolio/awards';
import { passesCrossed, passesOnMap } from '../portfolio/passes';
import { readTotals } from '../portfolio/portfolio';
import type { Services } from '../services';
import { CLOCK_SLACK_MS } from './clock';
import { readDrive, toDrive } from './queries';
import { ascentOfTrack, surveyDrive, type SurveyedDrive } from './survey';

const POINTS_PER_DRIVE = 10;

function checkTimes({ startMs, endMs }: Track): void {
  if (endMs > Date.now() + CLOCK_SLACK_MS) {
    throw new Refusal('DRIVE_IN_FUTURE', 'The drive ends in the future. Check the device’s clock.');
  }
  if (startMs < 0) throw new Refusal('BAD_REQUEST', 'fixes: atMs counts milliseconds since 1970', { field: 'fixes' });
}

async function isKept(db: Db, userId: string, id: string): Promise<boolean> {
  const kept = await db.selectFrom('drives').select('userId').where('id', '=', id).executeTakeFirst();
  if (kept && kept.userId !== userId) throw new Refusal('CONFLICT', 'That id is taken');
  return kept !== undefined;
}

async function refuseRepeats(db: Db, { userId, fingerprint, startedAt, endedAt }: SurveyedDrive): Promise<void> {
  const own = db.selectFrom('drives').select('startedAt').where('userId', '=', userId).limit(1);
  if (await own.where('fingerprint', '=', fingerprint).executeTakeFirst()) {
    throw new Refusal('DRIVE_REPLAYED', 'The drive is a replay: these very positions were uploaded before');
  }
  const other = await own.where('startedAt', '<', endedAt).where('endedAt', '>', startedAt).executeTakeFirst();
  if (other) {
    throw new Refusal('DRIVE_OVERLAPS', `The drive overlaps one that started at ${other.startedAt.toISOString()}`);
  }
}

async function keep(awarding: Awarding, drive: SurveyedDrive, passes: Pass[]): Promise<void> {
  const { db, userId } = awarding;
  await refuseRepeats(db, drive);
  await db.insertInto('drives').values(drive).execute();
  if (passes.length > 0) {
    await db
      .insertInto('drivePasses')
      .values(passes.map((pass) => ({ ...pass, driveId: drive.id })))
      .execute();
  }
  await awardPoints(awarding, {
    reason: 'drive',
    sourceId: drive.id,
    points: POINTS_PER_DRIVE,
    earnedAt: drive.startedAt,
  });
  await recountStreak(awarding);
  await countTowardChallenges(awarding, drive.startedAt);
  await awardBadges(awarding, milestonesReached(await readTotals(db, userId)));
}

/** The drive and all that it earns commit together. An abandoned one is measured, and not kept. */
export async function uploadDrive(services: Services, userId: string, upload: DriveUpload): Promise<Drive> {
  const { db, notifier } = services;
  if (await isKept(db, userId, upload.id)) return readDrive(db, userId, upload.id);
  const track = judgeTrack(upload.fixes);
  checkTimes(track);
  const drive = await surveyDrive(db, userId, upload, track);
  if (!isCompleted({ hasArrived: upload.hasArrived ?? drive.drivenRouteKey !== null, drivenM: track.distanceM })) {
    return { ...toDrive(drive), status: 'abandoned', passes: [], earned: { points: 0, badges: [], challenges: [] } };
  }
  const passes = passesCrossed(await passesOnMap(services), measureLine(track.points));
  const ascentM = await ascentOfTrack(services, userId, track.points);
  await asUser(db, userId, async (transaction) => {
    if (await isKept(transaction, userId, upload.id)) return;
    await keep({ db: transaction, notifier, userId, driveId: drive.id }, { ...drive, ascentM }, passes);
  });
  return readDrive(db, userId, upload.id);
}
