import type { RouteSummary } from '@scenic/core/routes/route';
import { useInfiniteQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queries } from '../api/client';
import { byCursor } from '../api/paging';
import { NO_FILTERS } from '../discover/filters';
import { useRoutes } from '../discover/useRoutes';
import { useFormat } from '../i18n/i18n';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { FailureNotice, Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PICTURE_SIZE = 64;

interface RoutePickerProps {
  onPick: (route: RouteSummary) => void;
  onClose: () => void;
}

/** The driver's saved routes, then those of Discover that can be driven. */
export function RoutePicker({ onPick, onClose }: RoutePickerProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const listed = useRoutes({ ...NO_FILTERS, name });
  const saved = useInfiniteQuery(
    queries.library.list.infiniteOptions({ input: (cursor: string | undefined) => ({ cursor }), ...byCursor }),
  );
  const isMatch = (route: RouteSummary) => route.name.toLowerCase().includes(name.trim().toLowerCase());
  const savedRoutes = saved.data?.pages.flatMap(({ items }) => items).filter(isMatch) ?? [];
  const listedRoutes = listed.data?.filter(({ navigable }) => navigable) ?? [];
  const sections = [
    { title: t('library.picker.saved'), routes: savedRoutes, query: saved, hasMore: saved.hasNextPage },
    {
      title: t('common.tabs.discover'),
      routes: listedRoutes,
      query: listed,
      // Those that cannot be driven come last.
      hasMore: listed.hasNextPage && listedRoutes.length === listed.data?.length,
    },
  ].filter(({ routes, hasMore }) => routes.length > 0 || hasMore);

  function emptyState() {
    if (listed.error) return <FailureNotice error={listed.error} onRetry={listed.refetch} />;
    if (!listed.data) return <ListSkeleton pictureSize={PICTURE_SIZE} />;
    return <Notice icon={SearchX} title={t('library.picker.none')} text={t('library.picker.hint')} />;
  }

  return (
    <Sheet
      tall
      title={t('library.picker.title')}
      onClose={onClose}
      header={<SearchField label={t('common.search')} value={name} onChangeText={setName} />}
    >
      {sections.length === 0 && emptyState()}
      {sections.map(({ title, routes, query, hasMore }) => (
        <Section key={title} title={title} gap={space.sm}>
          {routes.map((route) => (
            <RouteOption key={route.id} route={route} onPress={() => onPick(route)} />
          ))}
          {hasMore && (
            <Button label={t('common.showMore')} busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
          )}
        </Section>
      ))}
    </Sheet>
  );
}

function RouteOption({ route, onPress }: { route: RouteSummary; onPress: () => void }): ReactNode {
  const format = useFormat();
  const { name, lengthKm, durationMin } = route;
  return (
    <Touchable role="button" onPress={onPress} style={styles.option}>
      <RouteThumbnail route={route} size={PICTURE_SIZE} />
      <View style={styles.words}>
        <Text face="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="inkSoft">
          {format.distance(lengthKm * 1000)}
          {durationMin !== null && ` · ${format.duration(durationMin * 60)}`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
