import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import type { Venue } from '@scenic/core/places/place';
import Coffee from 'lucide-react-native/icons/coffee';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { joinFacts } from '../places/kinds';
import { PlaceRow } from '../places/PlaceRow';
import { space } from '../theme/tokens';
import { FailureNotice, Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SheetScroll } from '../ui/SheetScroll';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import type { VenuesQuery } from './useVenues';
import { perkText, venueIcon } from './venueText';

const SOURCES = ['curated', 'map'] as const;

interface VenueListProps {
  query: VenuesQuery;
  near?: LatLng;
  onOpen: (venue: Venue) => void;
  /** Undefined while no filter is set. */
  onClearFilters?: () => void;
}

export function VenueList({ query, near, onOpen, onClearFilters }: VenueListProps): ReactNode {
  const { t } = useTranslation();
  const {
    data: venues,
    error,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    isPlaceholderData,
    fetchNextPage,
  } = query;
  const sections = useMemo(
    () =>
      SOURCES.map((key) => ({ key, data: venues?.filter(({ source }) => source === key) ?? [] })).filter(
        ({ data }) => data.length > 0,
      ),
    [venues],
  );

  if (sections.length === 0) {
    return (
      <SheetScroll>
        {error ? (
          <FailureNotice error={error} onRetry={query.refetch} />
        ) : !venues || isPlaceholderData ? (
          <ListSkeleton rows={4} />
        ) : onClearFilters ? (
          <Notice
            icon={SearchX}
            title={t('pitstops.noMatches')}
            action={{ label: t('pitstops.clearFilters'), onPress: onClearFilters }}
          />
        ) : (
          <Notice icon={Coffee} title={t('pitstops.empty.title')} text={t('pitstops.empty.text')} />
        )}
      </SheetScroll>
    );
  }
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <VenueRow venue={item} near={near} onPress={() => onOpen(item)} />}
      renderSectionHeader={({ section: { key } }) => (
        <View style={styles.heading}>
          <Section title={t(`pitstops.source.${key}`)} />
        </View>
      )}
      ListFooterComponent={
        isFetchNextPageError ? (
          <FailureNotice error={error} onRetry={fetchNextPage} />
        ) : hasNextPage ? (
          <ListSkeleton rows={1} />
        ) : null
      }
      onEndReached={() => hasNextPage && !isFetching && !isFetchNextPageError && void fetchNextPage()}
      stickySectionHeadersEnabled={false}
      aria-busy={isPlaceholderData}
      style={isPlaceholderData && styles.outdated}
      contentContainerStyle={styles.content}
    />
  );
}

function VenueRow({ venue, near, onPress }: { venue: Venue; near?: LatLng; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, kind, town, country, parkingCapacity: count, perks, openNow } = venue;
  const features = joinFacts(
    count !== null && t('pitstops.spaces', { count }),
    ...perks.map((perk) => perkText(perk, t)),
  );
  return (
    <PlaceRow
      icon={venueIcon(kind)}
      name={name}
      facts={joinFacts(t(`pitstops.kind.${kind}`), town, country && format.country(country))}
      distance={near && format.distance(distanceM(near, venue))}
      openNow={openNow}
      onPress={onPress}
    >
      {features !== '' && (
        <Text variant="small" numberOfLines={2}>
          {features}
        </Text>
      )}
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  heading: { paddingTop: space.sm },
  outdated: { opacity: 0.5 },
});
