import type { Author } from '@scenic/core/profile/profile';
import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api, queries } from '../api/client';
import { useChange } from '../api/useChange';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { FailureNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ListSkeleton } from '../ui/Skeleton';
import { EVERYTHING } from './ReportMenu';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery(queries.moderation.blocked.queryOptions());
  return (
    <Screen title={t('moderation.blocked.title')}>
      {!data && (error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton />)}
      {data?.items.length === 0 && (
        <Notice icon={Ban} title={t('moderation.blocked.none')} text={t('moderation.blocked.how')} />
      )}
      <View>
        {data?.items.map((driver) => (
          <BlockedRow key={driver.id} driver={driver} />
        ))}
      </View>
    </Screen>
  );
}

function BlockedRow({ driver }: { driver: Author }) {
  const { t } = useTranslation();
  const unblock = useChange({ send: () => api.moderation.unblock({ userId: driver.id }), outdates: EVERYTHING });
  return (
    <ListRow
      title={driver.displayName}
      trailing={
        <Button
          kind="link"
          label={t('moderation.blocked.undo')}
          busy={unblock.isPending}
          onPress={() => unblock.mutate()}
        />
      }
    />
  );
}
