import { type GroupDrive, REMINDER_BEFORE_MS } from '@scenic/core/groupDrives/contract';
import type { Db } from '../db/schema';
import type { Job } from '../jobs/job';
import type { Services } from '../services';
import { STATUS } from './queries';

/** Tells the whole club, since a new date may suit those who said no. A cancellation spares them. */
export async function announce(
  { notifier }: Pick<Services, 'notifier'>,
  db: Db,
  actorId: string,
  { id: driveId, clubId, title }: Pick<GroupDrive, 'id' | 'clubId' | 'title'>,
  news: 'scheduled' | 'changed' | 'cancelled',
): Promise<void> {
  const declined = db.selectFrom('rsvps').select('userId').where('driveId', '=', driveId).where('answer', '=', 'no');
  const members = await db
    .selectFrom('clubMembers')
    .select('userId')
    .where('clubId', '=', clubId)
    .$if(news === 'cancelled', (query) => query.where('userId', 'not in', declined))
    .execute();
  // A change comes from the club and names nobody, so that no block keeps it from someone who would drive there.
  await notifier.notify(db, {
    to: members.map(({ userId }) => userId).filter((userId) => userId !== actorId),
    event: { type: 'groupDrive', driveId, title, news },
    actorId: news === 'scheduled' ? actorId : undefined,
  });
}

export const remindOfDrive: Job<{ driveId: string; meetAtMs: number }> = {
  name: 'remind-of-group-drive',
  async run({ db, notifier }, { driveId, meetAtMs }) {
    // For a drive that has moved, this finds nobody, and a later job does.
    const coming = await db
      .selectFrom('rsvps')
      .innerJoin('groupDrives', 'groupDrives.id', 'driveId')
      .select(['userId', 'title'])
      .where((where) => where.and({ driveId, meetAt: new Date(meetAtMs) }))
      .where('answer', '!=', 'no')
      .where(STATUS, '=', 'planned')
      .execute();
    if (coming.length === 0) return;
    await notifier.notify(db, {
      to: coming.map(({ userId }) => userId),
      event: { type: 'groupDrive', driveId, title: coming[0].title, news: 'soon' },
      onceKey: `${driveId} ${meetAtMs}`,
    });
  },
};

export async function scheduleReminder(
  { jobs }: Pick<Services, 'jobs'>,
  db: Db,
  driveId: string,
  meetAt: Date,
): Promise<void> {
  const meetAtMs = meetAt.getTime();
  await jobs.send(db, remindOfDrive, { driveId, meetAtMs }, new Date(meetAtMs - REMINDER_BEFORE_MS));
}
