import { type GroupDriveSummary, REMINDER_BEFORE_MS } from '@scenic/core/groupDrives/contract';
import { QueryObserver } from '@tanstack/react-query';
import * as v from 'valibot';
import { useAccount } from '../account/accountStore';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';
import { i18n } from '../i18n/i18n';
import { cancelReminder, scheduleReminder } from '../notifications/reminders';
import { createKeptStore } from '../storage/keptStore';

/** Kept, since a drive may be cancelled while the app is closed. */
const useReminded = createKeptStore<{ driveIds: string[] }>({
  name: 'remindedDrives',
  version: 1,
  schema: v.object({ driveIds: v.array(v.string()) }),
  initial: { driveIds: [] },
});

function remindOf(upcoming: GroupDriveSummary[]): void {
  const drives = upcoming.filter(({ status, myAnswer }) => status === 'planned' && myAnswer && myAnswer !== 'no');
  const driveIds = drives.map(({ id }) => id);
  for (const id of useReminded.getState().driveIds) if (!driveIds.includes(id)) void cancelReminder(id);
  useReminded.setState({ driveIds });
  for (const { id, title, meetAt, meetingPlace } of drives) {
    const at = new Date(Date.parse(meetAt) - REMINDER_BEFORE_MS);
    void scheduleReminder(id, at, i18n.t('groupDrives.news.soon', { title }), meetingPlace.name, `group-drives/${id}`);
  }
}

/** The phone's reminders follow the server's list, so they move or go with an answer, a change or a membership. */
export function keepRemindersInStep(): void {
  const options = () => queries.groupDrives.upcoming.queryOptions({ enabled: useAccount.getState().profile !== null });
  const observer = new QueryObserver(queryClient, options());
  observer.subscribe(({ data, isFetching }) => data && !isFetching && remindOf(data.items));
  useAccount.subscribe(() => observer.setOptions(options()));
}
