import { Refusal } from '@scenic/core/api/errors';
import type { ConvoyRole, Rsvp } from '@scenic/core/groupDrives/contract';
import type { Db } from '../db/schema';
import { inDrive, requireManager, requireStatus } from './queries';

export function answerDrive(db: Db, userId: string, { id, answer, sharesLocation }: Rsvp): Promise<string> {
  return inDrive(db, userId, id, (transaction, drive) => {
    requireStatus(drive, 'planned', 'live');
    const consents = answer === 'yes' && (sharesLocation ?? drive.sharesLocation);
    const rsvp = {
      answer,
      role: answer === 'yes' ? drive.myRole : null,
      sharesLocation: consents,
      ...(!consents && { position: null, positionAt: null }),
    };
    return transaction
      .insertInto('rsvps')
      .values({ driveId: id, clubId: drive.clubId, userId, ...rsvp })
      .onConflict((conflict) => conflict.columns(['driveId', 'userId']).doUpdateSet(rsvp))
      .execute();
  });
}

export function setRole(
  db: Db,
  managerId: string,
  { id, userId, role }: { id: string; userId: string; role: ConvoyRole | null },
): Promise<string> {
  return inDrive(db, managerId, id, async (transaction, drive) => {
    requireManager(drive);
    requireStatus(drive, 'planned', 'live');
    const going = transaction.updateTable('rsvps').where('driveId', '=', id).where('answer', '=', 'yes');
    if (role) await going.set({ role: null }).where('role', '=', role).execute();
    await going
      .set({ role })
      .where('userId', '=', userId)
      .returning('userId')
      .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'That driver is not coming'));
  });
}
