import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connection';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { FailureNotice, Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SheetScroll } from '../ui/SheetScroll';
import { ListSkeleton } from '../ui/Skeleton';
import { RouteCard, THUMBNAIL_SIZE } from './RouteCard';
import { sectionsOf } from './sections';
import { StarterNote } from './StarterNote';
import type { RoutesQuery } from './useRoutes';

interface DiscoverResultsProps {
  query: RoutesQuery;
  /** Undefined while no filter is set. */
  onClearFilters?: () => void;
  onHover: (id: string | null) => void;
}

export function DiscoverResults(props: DiscoverResultsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, onClearFilters } = props;
  if (query.data?.length) return <RouteList {...props} />;
  return (
    <SheetScroll>
      {query.error ? (
        <FailureNotice error={query.error} onRetry={query.refetch} />
      ) : !query.data || query.isPlaceholderData ? (
        <ListSkeleton pictureSize={THUMBNAIL_SIZE} />
      ) : onClearFilters ? (
        <Notice
          icon={SearchX}
          title={t('discover.noMatches')}
          action={{ label: t('discover.clearFilters'), onPress: onClearFilters }}
        />
      ) : (
        <Notice
          icon={MapIcon}
          title={t('discover.empty.title')}
          text={t('discover.empty.text')}
          action={{
            label: t('common.tabs.planner'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Planner' }),
          }}
        />
      )}
    </SheetScroll>
  );
}

function RouteList({ query, onHover }: DiscoverResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: routes, hasNextPage, isFetching, isFetchNextPageError, isPlaceholderData, fetchNextPage } = query;
  const sections = useMemo(() => sectionsOf(routes ?? []), [routes]);
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RouteCard route={item} onHover={onHover} />}
      renderSectionHeader={({ section: { key } }) => (
        <View style={styles.heading}>
          <Section
            title={t(`discover.section.${key}`)}
            hint={key === 'curated' ? undefined : t(`discover.sectionHint.${key}`)}
          />
        </View>
      )}
      renderSectionFooter={({ section }) => (
        <View style={styles.aside}>{section === sections[0] && <StarterNote />}</View>
      )}
      ListHeaderComponent={
        isOnline ? null : (
          <View style={styles.aside}>
            <Banner icon={CloudOff} text={t('discover.offline')} />
          </View>
        )
      }
      ListFooterComponent={
        <View style={styles.aside}>
          {isFetchNextPageError ? (
            <FailureNotice error={query.error} onRetry={fetchNextPage} />
          ) : (
            hasNextPage && <ListSkeleton rows={1} pictureSize={THUMBNAIL_SIZE} />
          )}
        </View>
      }
      onEndReached={() => hasNextPage && !isFetching && !isFetchNextPageError && void fetchNextPage()}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      aria-busy={isPlaceholderData}
      style={isPlaceholderData && styles.outdated}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm },
  aside: { paddingHorizontal: space.lg, paddingVertical: 6 },
  outdated: { opacity: 0.5 },
});
