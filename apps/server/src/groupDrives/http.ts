import { DONE } from '@scenic/core/api/done';
import { userApi } from '../accounts/access';
import { api } from '../http/context';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import { answerDrive, setRole } from './attending';
import { toCalendarFile } from './calendar';
import { listDrives, listUpcoming, readDrive, readLine } from './queries';
import { cancelDrive, changeDrive, finishDrive, previewDrive, scheduleDrive, startDrive } from './scheduling';

const PREVIEWS: RateLimit = { points: 120, perS: 600 };
/** Each one notifies a whole club. */
const ANNOUNCEMENTS: RateLimit = { points: 40, perS: 3600 };

const drives = userApi.groupDrives;

async function changedIn({ realtime }: Services, clubId: string): Promise<typeof DONE> {
  await realtime.clubChanged(clubId);
  return DONE;
}

export const groupDrivesHandlers = api.groupDrives.router({
  upcoming: drives.upcoming.handler(async ({ context: { db, userId } }) => ({ items: await listUpcoming(db, userId) })),
  list: drives.list.handler(async ({ input, context: { db, userId } }) => ({
    items: await listDrives(db, userId, input.clubId),
  })),
  get: drives.get.handler(({ input, context: { db, userId } }) => readDrive(db, userId, input.id)),
  line: drives.line.handler(({ input, context: { db, userId } }) => readLine(db, userId, input.id)),
  calendar: drives.calendar.handler(async ({ input: { id }, context: { db, userId } }) => ({
    ics: toCalendarFile(await readDrive(db, userId, id), await readLine(db, userId, id)),
  })),
  preview: drives.preview.handler(async ({ input, context }) => {
    await context.limits.spend(PREVIEWS, context.userId);
    return previewDrive(context, context.userId, input);
  }),
  schedule: drives.schedule.handler(async ({ input, context }) => {
    await context.limits.spend(ANNOUNCEMENTS, context.userId);
    await scheduleDrive(context, context.userId, input);
    return changedIn(context, input.clubId);
  }),
  change: drives.change.handler(async ({ input, context }) => {
    await context.limits.spend(ANNOUNCEMENTS, context.userId);
    return changedIn(context, await changeDrive(context, context.userId, input));
  }),
  cancel: drives.cancel.handler(async ({ input, context }) =>
    changedIn(context, await cancelDrive(context, context.userId, input.id)),
  ),
  start: drives.start.handler(async ({ input, context }) =>
    changedIn(context, await startDrive(context.db, context.userId, input.id)),
  ),
  finish: drives.finish.handler(async ({ input, context }) =>
    changedIn(context, await finishDrive(context.db, context.userId, input.id)),
  ),
  rsvp: drives.rsvp.handler(async ({ input, context }) =>
    changedIn(context, await answerDrive(context.db, context.userId, input)),
  ),
  setRole: drives.setRole.handler(async ({ input, context }) =>
    changedIn(context, await setRole(context.db, context.userId, input)),
  ),
});
