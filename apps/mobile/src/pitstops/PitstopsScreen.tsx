import type { Bounds } from '@scenic/core/geo/latLng';
import type { Venue } from '@scenic/core/places/place';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { boundsAround } from '../map/geometry';
import type { MapMarker } from '../map/mapProps';
import { MapView } from '../map/MapView';
import { useIsWide } from '../theme/theme';
import { space } from '../theme/tokens';
import { MapSheetLayout } from '../ui/MapSheetLayout';
import { BackButton } from '../ui/Screen';
import { Text } from '../ui/Text';
import { spreadOut } from './spreadOut';
import { useVenues, type VenueFilters } from './useVenues';
import { VenueChips } from './VenueChips';
import { VenueList } from './VenueList';
import { VenueSheet } from './VenueSheet';
import { venueIcon } from './venueText';

/** The map frames only the top of the list, and so stays put as more of it loads. */
const FRAMED = { best: 50, nearest: 6 };
const ONE_VENUE_SPAN_M = 2500;

export function PitstopsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [filters, setFilters] = useState<VenueFilters>({});
  const [opened, setOpened] = useState<Venue>();
  /** Picked from the list. It stays marked after its sheet closes, to show where it is. */
  const [shown, setShown] = useState<Venue>();
  const [panned, setPanned] = useState<{ from?: string; to: Bounds }>();
  const query = useVenues(filters);
  const venues = query.data ?? [];
  const { near } = filters;

  function changeFilters(changes: VenueFilters) {
    setFilters((before) => ({ ...before, ...changes }));
    setShown(undefined);
  }

  const framed = shown ? [shown] : near ? [near, ...venues.slice(0, FRAMED.nearest)] : venues.slice(0, FRAMED.best);
  const fit = boundsAround(framed, ONE_VENUE_SPAN_M);
  const view = panned && panned.from === fit?.join() ? panned.to : fit;
  const onMap = view ? spreadOut(shown ? [shown, ...venues] : venues, view) : [];
  const markers = onMap.map((venue): MapMarker => ({
    id: venue.id,
    at: venue,
    label: venue.name,
    kind: 'place',
    icon: venueIcon(venue.kind),
    selected: venue.id === (opened ?? shown)?.id,
    onPress: () => setOpened(venue),
  }));

  return (
    <>
      <MapSheetLayout
        map={(insets) => (
          <MapView
            showBestRoads
            insets={insets}
            fit={fit}
            onUserView={(to) => setPanned({ from: fit?.join(), to })}
            markers={markers}
            driver={near && { ...near, headingDeg: null }}
            onPress={() => setShown(undefined)}
          />
        )}
        controls={<BackButton kind="floating" />}
        header={
          <>
            <Text role="heading" variant={isWide ? 'display' : 'title'} style={styles.title}>
              {t('pitstops.title')}
            </Text>
            <VenueChips filters={filters} onChange={changeFilters} />
          </>
        }
      >
        <VenueList
          query={query}
          near={near}
          onOpen={(venue) => {
            setOpened(venue);
            setShown(venue);
          }}
          onClearFilters={
            filters.country || filters.kind ? () => changeFilters({ country: undefined, kind: undefined }) : undefined
          }
        />
      </MapSheetLayout>
      {opened && <VenueSheet venue={opened} near={near} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
