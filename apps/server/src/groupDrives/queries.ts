import { Refusal } from '@scenic/core/api/errors';
import type { GroupDrive, GroupDriveSummary } from '@scenic/core/groupDrives/contract';
import type { Directions } from '@scenic/core/routing/directions';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { asMember, clubIdsOf, requireMember } from '../clubs/membership';
import type { Db } from '../db/schema';

const PAST_DRIVES_LISTED = 20;

export const STATUS = sql<GroupDrive['status']>`case
  when is_cancelled then 'cancelled' when ends_at <= now() then 'finished' when live_at <= now() then 'live'
  else 'planned' end`;
export const IS_AHEAD = sql<boolean>`(not is_cancelled and ends_at > now())`;

const noSuchDrive = (): Refusal => new Refusal('NOT_FOUND', 'There is no such group drive');

const drivesSeenBy = (db: Db, viewerId: string) =>
  db.selectFrom('groupDrives').where('groupDrives.clubId', 'in', clubIdsOf(db, viewerId));

const summariesFor = (db: Db, viewerId: string) =>
  drivesSeenBy(db, viewerId)
    .leftJoin('rsvps as mine', (on) => on.onRef('mine.driveId', '=', 'groupDrives.id').on('mine.userId', '=', viewerId))
    .select(['groupDrives.id', 'groupDrives.clubId', 'title', 'meetAt', 'timeZone', 'meetingPlace'])
    .select([
      STATUS.as('status'),
      'mine.answer as myAnswer',
      sql<number>`(select count(*) from rsvps where drive_id = group_drives.id and answer = 'yes')`.as('goingCount'),
    ]);

const withTimes = <Row extends { meetAt: Date; timeZone: string }>({ meetAt, ...row }: Row) => ({
  ...row,
  meetAt: meetAt.toISOString(),
  meetAtLocal: DateTime.fromJSDate(meetAt, { zone: row.timeZone }).toISO()!.slice(0, 16),
});

export async function listUpcoming(db: Db, viewerId: string): Promise<GroupDriveSummary[]> {
  return (await summariesFor(db, viewerId).where(IS_AHEAD).orderBy('meetAt').execute()).map(withTimes);
}

export async function listDrives(db: Db, viewerId: string, clubId: string): Promise<GroupDriveSummary[]> {
  await requireMember(db, viewerId, clubId);
  const ofClub = summariesFor(db, viewerId).where('groupDrives.clubId', '=', clubId);
  const ahead = await ofClub.where(IS_AHEAD).orderBy('meetAt').execute();
  const past = await ofClub.where(IS_AHEAD, '=', false).orderBy('meetAt', 'desc').limit(PAST_DRIVES_LISTED).execute();
  return [...ahead, ...past].map(withTimes);
}

/** The drive as one member of its club stands to it. */
export async function readStanding(db: Db, viewerId: string, id: string) {
  const { ownerId, sharesLocation, ...drive } = await summariesFor(db, viewerId)
    .innerJoin('clubs', 'clubs.id', 'groupDrives.clubId')
    .select(['note', 'routeId', 'revision', 'closures', 'regroup', 'organiserId', 'ownerId'])
    .select(['mine.sharesLocation', 'mine.role as myRole'])
    .where('groupDrives.id', '=', id)
    .executeTakeFirstOrThrow(noSuchDrive);
  const canManage = viewerId === ownerId || viewerId === drive.organiserId;
  return { ...drive, canManage, sharesLocation: sharesLocation ?? false };
}
export type Standing = Awaited<ReturnType<typeof readStanding>>;

export async function readDrive(db: Db, viewerId: string, id: string): Promise<GroupDrive> {
  const { organiserId, ...drive } = await readStanding(db, viewerId, id);
  const organiser = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', '=', organiserId)
    .executeTakeFirst();
  const attendees = await db
    .selectFrom('rsvps')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'displayName', 'answer', 'role'])
    .where('driveId', '=', id)
    .orderBy('role')
    .orderBy(sql`lower(display_name)`)
    .execute();
  return { ...withTimes(drive), organiser: organiser ?? null, attendees };
}

export async function readLine(db: Db, viewerId: string, id: string): Promise<Directions> {
  const drive = drivesSeenBy(db, viewerId).select('directions').where('id', '=', id);
  return (await drive.executeTakeFirstOrThrow(noSuchDrive)).directions;
}

/** Changes a drive under its club's lock, and gives the club's id. */
export async function inDrive(
  db: Db,
  userId: string,
  id: string,
  work: (transaction: Db, drive: Standing) => Promise<unknown>,
): Promise<string> {
  const { clubId } = await readStanding(db, userId, id);
  await asMember(db, userId, clubId, async (transaction) =>
    work(transaction, await readStanding(transaction, userId, id)),
  );
  return clubId;
}

export function requireStatus({ status }: Standing, ...allowed: GroupDrive['status'][]): void {
  if (!allowed.includes(status)) throw new Refusal('CONFLICT', `That cannot be done to a drive that is ${status}`);
}

export function requireManager({ canManage }: Standing): void {
  if (!canManage) throw new Refusal('FORBIDDEN', 'Only the drive’s organiser and the club’s owner can do that');
}
