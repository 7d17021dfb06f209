import { useInfiniteQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queries } from '../api/client';
import { failureOf } from '../api/failure';
import { byCursor } from '../api/paging';
import { measuresOf } from '../discover/RouteCard';
import { useFormat } from '../i18n/i18n';
import { TrimPreview } from '../library/TrimPreview';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { FailureNotice, Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import type { Attachment } from './openComposer';
import type { RoutePreview } from './useRoutePreview';

interface RouteFieldProps {
  attachment: Attachment;
  preview: RoutePreview;
  onChange: (attachment: Attachment) => void;
  /** Follows the preview of a trimmed copy. */
  nameField: ReactNode;
}

export function RouteField({ attachment, preview, onChange, nameField }: RouteFieldProps): ReactNode {
  const { isWanted, route, trim, error, retry } = preview;
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const isTooShort = failureOf(error) === 'TOO_SHORT';
  return (
    <Section title={t('route.title')} gap={space.md}>
      {isWanted ? (
        <ListRow
          icon={Route}
          title={route?.name ?? t('route.title')}
          subtitle={route && measuresOf(route, format)}
          trailing={<IconButton icon={X} label={t('feed.compose.removeRoute')} onPress={() => onChange({})} />}
        />
      ) : (
        <Button icon={Route} label={t('feed.compose.addRoute')} onPress={() => setChoosing(true)} />
      )}
      {isWanted && !route && !error && <ListSkeleton />}
      {!route && !!error && !isTooShort && <FailureNotice error={error} onRetry={retry} />}
      {isTooShort && <Banner icon={Scissors} text={t('library.publish.tooShort')} />}
      {trim && (
        <>
          <TrimPreview {...trim} />
          <Text variant="small" color="inkSoft">
            {t('feed.compose.trimmed')}
          </Text>
          {nameField}
        </>
      )}
      {(trim || isTooShort) && (
        <View>
          {(['keepStart', 'keepEnd'] as const).map((end) => (
            <SwitchRow
              key={end}
              title={t(`library.publish.${end}`)}
              value={attachment[end] ?? false}
              onChange={(isKept) => onChange({ ...attachment, [end]: isKept })}
            />
          ))}
        </View>
      )}
      {isChoosing && (
        <Sheet title={t('library.title')} onClose={() => setChoosing(false)}>
          <SavedRouteRows
            onChoose={(routeId) => {
              setChoosing(false);
              onChange({ routeId });
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}

function SavedRouteRows({ onChoose }: { onChoose: (routeId: string) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery(
    queries.library.list.infiniteOptions({ input: (cursor: string | undefined) => ({ cursor }), ...byCursor }),
  );
  if (!data) return error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton />;
  const routes = data.pages.flatMap(({ items }) => items);
  if (routes.length === 0) {
    return <Notice icon={Bookmark} title={t('library.empty.title')} text={t('feed.compose.noRoutes')} />;
  }
  return (
    <View>
      {routes.map((route) => (
        <ListRow
          key={route.id}
          title={route.name}
          subtitle={measuresOf(route, format)}
          onPress={() => onChoose(route.id)}
        />
      ))}
      {hasNextPage && <Button label={t('common.showMore')} busy={isFetchingNextPage} onPress={fetchNextPage} />}
    </View>
  );
}
