import type { RouteDetail } from '@scenic/core/routes/route';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api, queries } from '../api/client';
import { failureOf } from '../api/failure';
import { useChange } from '../api/useChange';
import { Banner } from '../ui/Banner';
import { SwitchRow } from '../ui/ListRow';
import { FailureNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { NameSheet } from './NameSheet';
import { shareRoute } from './shareRoute';
import { TrimPreview } from './TrimPreview';
import { LIBRARY } from './useTies';

/** Shows the trimmed copy that others would get, and publishes it. */
export function PublishSheet({ route, onClose }: { route: RouteDetail; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [keepStart, setKeepStart] = useState(false);
  const [keepEnd, setKeepEnd] = useState(false);
  const input = { id: route.id, keepStart, keepEnd };
  const {
    data: preview,
    error,
    refetch,
  } = useQuery(queries.library.previewShared.queryOptions({ input, placeholderData: keepPreviousData }));
  const publish = useChange({
    send: (name: string) => api.library.publish({ ...input, name }),
    outdates: LIBRARY,
    showsFailure: true,
    onDone({ publicId }, name) {
      onClose();
      toast(t('library.publish.done'), { label: t('route.share'), onPress: () => void shareRoute(publicId, name) });
    },
  });

  const title = t('library.publish.title');
  const ends = (
    <View>
      <SwitchRow title={t('library.publish.keepStart')} value={keepStart} onChange={setKeepStart} />
      <SwitchRow title={t('library.publish.keepEnd')} value={keepEnd} onChange={setKeepEnd} />
    </View>
  );
  if (preview) {
    return (
      <NameSheet
        title={title}
        hint={t('library.publish.nameHint')}
        initial={preview.name}
        action={title}
        change={publish}
        onClose={onClose}
      >
        {route.directions && <TrimPreview whole={route.directions} shared={preview.directions} />}
        <Text variant="small" color="inkSoft">
          {t('library.publish.text')}
        </Text>
        {ends}
      </NameSheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {!error ? (
        <ListSkeleton />
      ) : failureOf(error) === 'TOO_SHORT' ? (
        <>
          <Banner icon={Scissors} text={t('library.publish.tooShort')} />
          {ends}
        </>
      ) : (
        <FailureNotice error={error} onRetry={refetch} />
      )}
    </Sheet>
  );
}
