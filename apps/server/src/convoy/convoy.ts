import { Refusal } from '@scenic/core/api/errors';
import type { Car, CarPosition, Convoy, RegroupPoint } from '@scenic/core/convoy/contract';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { inDrive, readStanding, requireStatus, type Standing, STATUS } from '../groupDrives/queries';
import type { Job } from '../jobs/job';
import { isNotBlocked } from '../moderation/blocks';

const canRegroup = ({ myRole, canManage }: Standing): boolean => myRole === 'lead' || canManage;

function requireAttendee({ myAnswer }: Standing): void {
  if (myAnswer !== 'yes') throw new Refusal('NOT_FOUND', 'The convoy is only for those who attend');
}

async function carsAround(db: Db, viewerId: string, driveId: string): Promise<Car[]> {
  const rows = await db
    .selectFrom('rsvps')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'displayName', 'role', 'position'])
    .select(sql<number>`greatest(0, extract(epoch from now() - position_at))`.as('ageS'))
    .where((where) => where.and({ driveId, shareLiveLocation: true }))
    .where('userId', '!=', viewerId)
    .where(isNotBlocked(viewerId, 'rsvps.userId'))
    .execute();
  return rows.flatMap(({ position, ...car }) => (position ? { ...car, ...position } : []));
}

/** Every rule of who sees whom is asked anew for each reply. */
export async function readConvoy(db: Db, viewerId: string, id: string): Promise<Convoy> {
  const drive = await readStanding(db, viewerId, id);
  requireAttendee(drive);
  const isLive = drive.status === 'live';
  const viewer = await db.selectFrom('users').select('shareLiveLocation').where('id', '=', viewerId).executeTakeFirst();
  return {
    isLive,
    cars: isLive ? await carsAround(db, viewerId, id) : [],
    regroup: isLive ? drive.regroup : null,
    myRole: drive.myRole,
    canRegroup: canRegroup(drive),
    isSharing: isLive && drive.sharesLocation && viewer?.shareLiveLocation === true,
  };
}

export async function reportPosition(
  db: Db,
  userId: string,
  id: string,
  position: CarPosition | null,
): Promise<Convoy> {
  const convoy = await readConvoy(db, userId, id);
  const isKept = convoy.isSharing && position !== null;
  await db
    .updateTable('rsvps')
    .set(isKept ? { position: JSON.stringify(position), positionAt: sql`now()` } : { position: null, positionAt: null })
    .where((where) => where.and({ driveId: id, userId, sharesLocation: true }))
    .execute();
  return convoy;
}

export async function setRegroupPoint(db: Db, userId: string, id: string, point: RegroupPoint | null): Promise<void> {
  await inDrive(db, userId, id, (transaction, drive) => {
    requireAttendee(drive);
    if (!canRegroup(drive)) throw new Refusal('FORBIDDEN', 'Only the lead can set the regroup point');
    requireStatus(drive, 'live');
    return transaction
      .updateTable('groupDrives')
      .set({ regroup: point && JSON.stringify(point) })
      .where('id', '=', id)
      .execute();
  });
}

/** Nobody is shown these any more; this sees that they are not stored either. */
export const forgetPositions: Job = {
  name: 'forget-positions',
  schedule: '*/10 * * * *',
  async run({ db }) {
    await db
      .updateTable('rsvps')
      .from(['groupDrives', 'users'])
      .set({ position: null, positionAt: null })
      .whereRef('groupDrives.id', '=', 'driveId')
      .whereRef('users.id', '=', 'userId')
      .where('positionAt', 'is not', null)
      .where((where) => where(STATUS, '!=', 'live').or('shareLiveLocation', '=', false))
      .execute();
  },
};
