import { DONE } from '@scenic/core/api/done';
import { userApi } from '../accounts/access';
import { api } from '../http/context';
import { deleteClub, leaveClub, removeMember, transferClub, updateClub } from './clubs';
import { createClub, joinClub, readInvitation, regenerateCode } from './joining';
import { listClubs, listMembers, readClub } from './queries';

const { clubs } = userApi;

export const clubsHandlers = api.clubs.router({
  list: clubs.list.handler(async ({ context: { db, userId } }) => ({ items: await listClubs(db, userId) })),
  create: clubs.create.handler(({ input, context: { db, userId } }) => createClub(db, userId, input)),
  invitation: clubs.invitation.handler(({ input, context: { db, keys, userId, guest } }) =>
    readInvitation({ db, keys }, { ...input, userId, guest }),
  ),
  join: clubs.join.handler(async ({ input, context: { db, keys, userId, guest, realtime } }) => {
    const club = await joinClub({ db, keys }, { ...input, userId, guest });
    await realtime.clubChanged(club.id);
    return club;
  }),
  get: clubs.get.handler(({ input, context: { db, userId } }) => readClub(db, userId, input.clubId)),
  update: clubs.update.handler(async ({ input: { clubId, ...fields }, context: { db, userId, realtime } }) => {
    await updateClub(db, userId, clubId, fields);
    await realtime.clubChanged(clubId);
    return DONE;
  }),
  delete: clubs.delete.handler(async ({ input, context: { db, userId } }) => {
    await deleteClub(db, userId, input.clubId);
    return DONE;
  }),
  regenerateCode: clubs.regenerateCode.handler(async ({ input, context: { db, userId } }) => ({
    inviteCode: await regenerateCode(db, userId, input.clubId),
  })),
  members: clubs.members.handler(async ({ input, context: { db, userId } }) => ({
    items: await listMembers(db, userId, input.clubId),
  })),
  removeMember: clubs.removeMember.handler(async ({ input, context: { db, userId, realtime } }) => {
    await removeMember(db, userId, input.clubId, input.userId);
    await realtime.clubChanged(input.clubId, input.userId);
    return DONE;
  }),
  transfer: clubs.transfer.handler(async ({ input, context: { db, userId, realtime } }) => {
    await transferClub(db, userId, input.clubId, input.userId);
    await realtime.clubChanged(input.clubId);
    return DONE;
  }),
  leave: clubs.leave.handler(async ({ input, context: { db, userId, realtime } }) => {
    await leaveClub(db, userId, input.clubId);
    await realtime.clubChanged(input.clubId, userId);
    return DONE;
  }),
});
