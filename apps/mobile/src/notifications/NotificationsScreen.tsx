import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { GuestInvitation } from '../account/GuestInvitation';
import { api, queries } from '../api/client';
import { byCursor } from '../api/paging';
import { alerts } from '../device/alerts';
import { useFormat } from '../i18n/i18n';
import { openPath } from '../shell/openPath';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { FailureNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ListSkeleton } from '../ui/Skeleton';
import { toast } from '../ui/toast';
import { describeNotification } from './describe';
import { askToNotify } from './reminders';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: isAllowed = true, refetch } = useQuery({
    queryKey: ['alertsAllowed'],
    queryFn: alerts.isAllowed,
    staleTime: 0,
  });

  async function allow() {
    if (!(await askToNotify())) toast(t('notifications.refused'));
    await refetch();
  }

  return (
    <Screen title={t('notifications.title')}>
      {profile ? <NotificationList /> : <GuestInvitation />}
      {profile && !isAllowed && <Button icon={Bell} label={t('notifications.allow')} onPress={allow} />}
    </Screen>
  );
}

function NotificationList() {
  const { t } = useTranslation();
  const format = useFormat();
  const queryClient = useQueryClient();
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery(
    queries.notifications.list.infiniteOptions({
      input: (cursor: string | undefined) => ({ cursor }),
      ...byCursor,
      gcTime: 0,
    }),
  );
  const notifications = data?.pages.flatMap(({ items }) => items);
  const position = notifications?.find(({ isRead }) => !isRead)?.position;

  // Only the bell's query is refreshed, so what was new stays marked while the driver reads.
  useEffect(() => {
    if (position === undefined) return;
    const refreshBell = () =>
      queryClient.invalidateQueries({ queryKey: queries.notifications.list.key({ type: 'query' }) });
    api.notifications.markRead({ position }).then(refreshBell, () => {});
  }, [position, queryClient]);

  if (!notifications) return error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton />;
  if (notifications.length === 0)
    return <Notice icon={Bell} title={t('notifications.empty.title')} text={t('notifications.empty.text')} />;
  return (
    <>
      <View>
        {notifications.map((notification) => {
          const { icon, text, path } = describeNotification(notification);
          const at = new Date(notification.createdAt);
          const when = [!notification.isRead && t('notifications.new'), format.date(at), format.time(at)];
          return (
            <ListRow
              key={notification.id}
              opens
              icon={icon}
              iconColor={notification.isRead ? 'inkSoft' : 'accent'}
              title={text}
              subtitle={when.filter(Boolean).join(' · ')}
              onPress={() => openPath(path)}
            />
          );
        })}
      </View>
      {hasNextPage && <Button label={t('common.showMore')} busy={isFetchingNextPage} onPress={fetchNextPage} />}
    </>
  );
}
