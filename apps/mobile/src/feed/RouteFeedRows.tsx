import type { RouteDetail } from '@scenic/core/routes/route';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { useTies } from '../library/useTies';
import { ReportMenu } from '../moderation/ReportMenu';
import { ListRow } from '../ui/ListRow';
import { attachmentOf, openComposer } from './openComposer';

/** On Route Detail: sharing the route, and reporting one that another driver made. */
export function RouteFeedRows({ route }: { route: RouteDetail }): ReactNode {
  const { t } = useTranslation();
  const author = useTies(route.id)?.author;
  const userId = useProfile()?.id;
  return (
    <View>
      <ListRow opens icon={Send} title={t('feed.share')} onPress={() => openComposer(attachmentOf(route))} />
      {author && author.id !== userId && (
        <ListRow
          title={t('library.by', { name: author.displayName })}
          trailing={<ReportMenu targetType="route" targetId={route.id} author={author} />}
        />
      )}
    </View>
  );
}
