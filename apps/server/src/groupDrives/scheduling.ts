import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@scenic/core/api/errors';
import type { DriveChange, Meeting, NewDrive } from '@scenic/core/groupDrives/contract';
import { sql } from 'kysely';
import { asMember, requireMember } from '../clubs/membership';
import type { Db } from '../db/schema';
import type { Services } from '../services';
import { freezeRoute, type SettledMeeting, settleMeeting } from './meeting';
import { announce, scheduleReminder } from './notices';
import { inDrive, IS_AHEAD, readLine, readStanding, requireManager, requireStatus } from './queries';

type DriveServices = Pick<Services, 'db' | 'routing' | 'jobs' | 'notifier'>;

const HOUR_MS = 3_600_000;
const LIVE_FOR_MS = 12 * HOUR_MS;
/** "Now", typed a moment ago, is not yet the past. */
const MEETS_WITHIN_MS = { min: -HOUR_MS / 4, max: 2 * 366 * 24 * HOUR_MS };
const MAX_DRIVES_AHEAD = 100;

const liveFrom = (liveAt: Date) => ({ liveAt, endsAt: new Date(liveAt.getTime() + LIVE_FOR_MS) });

function meetingColumns({ meetAt, timeZone, routeId, meetingPlace, directions, closures }: SettledMeeting) {
  const inMs = meetAt.getTime() - Date.now();
  if (!(inMs >= MEETS_WITHIN_MS.min && inMs <= MEETS_WITHIN_MS.max)) {
    throw new Refusal('BAD_REQUEST', 'meetAt: Expected a time within the next two years', { field: 'meetAt' });
  }
  return {
    ...liveFrom(meetAt),
    meetAt,
    timeZone,
    routeId,
    meetingPlace: JSON.stringify(meetingPlace),
    directions: JSON.stringify(directions),
    closures: JSON.stringify(closures),
  };
}

export async function previewDrive(
  services: DriveServices,
  userId: string,
  meeting: Meeting & Pick<NewDrive, 'clubId' | 'routeId'>,
): Promise<SettledMeeting> {
  await requireMember(services.db, userId, meeting.clubId);
  const route = await freezeRoute(services.db, userId, meeting.routeId, meeting);
  return settleMeeting(services, userId, route, meeting.meetAt);
}

export async function scheduleDrive(services: DriveServices, organiserId: string, drive: NewDrive): Promise<void> {
  const { id, clubId, title, note } = drive;
  const meeting = meetingColumns(await previewDrive(services, organiserId, drive));
  await asMember(services.db, organiserId, clubId, async (transaction) => {
    const drives = transaction.selectFrom('groupDrives').select('organiserId');
    const earlier = await drives.where('id', '=', id).executeTakeFirst();
    if (earlier?.organiserId === organiserId) return;
    if (earlier) throw new Refusal('CONFLICT', 'That id is taken');
    if ((await drives.where('clubId', '=', clubId).where(IS_AHEAD).execute()).length >= MAX_DRIVES_AHEAD) {
      throw new Refusal('LIMIT_REACHED', `A club can have at most ${MAX_DRIVES_AHEAD} drives planned`);
    }
    await transaction
      .insertInto('groupDrives')
      .values({ id, clubId, organiserId, title, note, ...meeting })
      .execute();
    await transaction
      .insertInto('rsvps')
      .values({ driveId: id, clubId, userId: organiserId, answer: 'yes', role: 'lead' })
      .execute();
    await announce(services, transaction, organiserId, drive, 'scheduled');
    await scheduleReminder(services, transaction, id, meeting.meetAt);
  });
}

export async function changeDrive(services: DriveServices, userId: string, change: DriveChange): Promise<string> {
  const { db } = services;
  const { id, title, note, routeId } = change;
  const before = await readStanding(db, userId, id);
  requireManager(before);
  const { meetingPlace = before.meetingPlace } = change;
  const route = routeId
    ? await freezeRoute(db, userId, routeId, change)
    : { directions: await readLine(db, userId, id), routeId: before.routeId, meetingPlace, isPrivateRoute: false };
  const meeting = await settleMeeting(services, userId, route, change.meetAt);

  return inDrive(db, userId, id, async (transaction, drive) => {
    requireManager(drive);
    requireStatus(drive, 'planned');
    const isSame = isDeepStrictEqual(
      [drive.title, drive.note, drive.meetAt, drive.meetingPlace],
      [title, note, meeting.meetAt, meeting.meetingPlace],
    );
    if (isSame && !routeId) return;
    await transaction
      .updateTable('groupDrives')
      .set({ title, note, ...meetingColumns(meeting), revision: sql`revision + 1` })
      .where('id', '=', id)
      .execute();
    await announce(services, transaction, userId, { ...drive, title }, 'changed');
    await scheduleReminder(services, transaction, id, meeting.meetAt);
  });
}

export function cancelDrive(services: DriveServices, userId: string, id: string): Promise<string> {
  return inDrive(services.db, userId, id, async (transaction, drive) => {
    requireManager(drive);
    if (drive.status === 'cancelled') return;
    requireStatus(drive, 'planned', 'live');
    await transaction
      .updateTable('groupDrives')
      .set({ isCancelled: true, revision: sql`revision + 1` })
      .where('id', '=', id)
      .execute();
    await announce(services, transaction, userId, drive, 'cancelled');
  });
}

export function startDrive(db: Db, userId: string, id: string): Promise<string> {
  return inDrive(db, userId, id, async (transaction, drive) => {
    requireManager(drive);
    if (drive.status === 'live') return;
    requireStatus(drive, 'planned');
    await transaction
      .updateTable('groupDrives')
      .set({ liveAt: sql`now()`, endsAt: sql`now() + make_interval(secs => ${LIVE_FOR_MS / 1000})` })
      .where('id', '=', id)
      .execute();
  });
}

export function finishDrive(db: Db, userId: string, id: string): Promise<string> {
  return inDrive(db, userId, id, async (transaction, drive) => {
    requireManager(drive);
    if (drive.status === 'finished') return;
    requireStatus(drive, 'live');
    await transaction
      .updateTable('groupDrives')
      .set({ endsAt: sql`now()` })
      .where('id', '=', id)
      .execute();
  });
}
