import type { Notification } from '@scenic/core/notifications/contract';
import { QueryObserver, useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { useAccount, useProfile } from '../account/accountStore';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';
import { alerts } from '../device/alerts';
import { navigationRef } from '../shell/navigationRef';
import { openPath } from '../shell/openPath';
import { createKeptStore } from '../storage/keptStore';
import { describeNotification } from './describe';

const POLL_MS = 30_000;
/** After a long absence, the list tells the rest. */
const MOST_AT_ONCE = 3;

const useAlerted = createKeptStore({
  name: 'alerted',
  version: 1,
  schema: v.object({ upToPosition: v.number() }),
  initial: { upToPosition: 0 },
});

const newest = (isSignedIn: boolean) => queries.notifications.list.queryOptions({ input: {}, enabled: isSignedIn });

const isDriving = (): boolean => navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Navigation';

/** During a drive nothing social interrupts: it waits for the first poll afterwards. */
function raiseNew(notifications: Notification[]): void {
  const fresh = notifications.filter(
    ({ isRead, position }) => !isRead && position > useAlerted.getState().upToPosition,
  );
  if (fresh.length === 0 || isDriving()) return;
  useAlerted.setState({ upToPosition: fresh[0].position });
  for (const notification of fresh.slice(0, MOST_AT_ONCE)) {
    const { text, path, isScheduled } = describeNotification(notification);
    if (!isScheduled) alerts.raise({ id: notification.id, title: text, path }).catch(() => {});
  }
}

export function pollNotifications(): void {
  const options = () => ({
    ...newest(useAccount.getState().profile !== null),
    refetchInterval: POLL_MS,
    refetchIntervalInBackground: true,
  });
  const observer = new QueryObserver(queryClient, options());
  observer.subscribe(({ data }) => data && raiseNew(data.items));
  alerts.start({ isQuiet: isDriving, onOpen: openPath });
  useAccount.subscribe(({ profile }, before) => {
    if (profile?.id === before.profile?.id) return;
    observer.setOptions(options());
    useAlerted.setState({ upToPosition: 0 });
    if (!profile) alerts.cancelAll().catch(() => {});
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery(newest(useProfile() !== null));
  return data?.items.filter(({ isRead }) => !isRead).length ?? 0;
}
