import type { Bounds } from '@scenic/core/geo/latLng';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../theme/theme';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { MapSheetLayout } from '../ui/MapSheetLayout';
import { SearchField } from '../ui/SearchField';
import type { SheetStop } from '../ui/sheetStops';
import { Text } from '../ui/Text';
import { DiscoverMap } from './DiscoverMap';
import { DiscoverResults } from './DiscoverResults';
import { FilterChips } from './FilterChips';
import { narrowsDown, NO_FILTERS, type RouteFilters } from './filters';
import { GuideLinks } from './GuideLinks';
import { useRoutes } from './useRoutes';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [stop, setStop] = useState<SheetStop>('half');
  const [pannedTo, setPannedTo] = useState<Bounds | null>(null);
  const [hoveredId, setHoveredId] = useState<string | null>(null);
  const query = useRoutes(filters);

  function changeFilters(changes: Partial<RouteFilters>) {
    setFilters((before) => ({ ...before, ...changes }));
    setPannedTo(null);
  }

  return (
    <MapSheetLayout
      stop={stop}
      onStopChange={setStop}
      map={(insets) => (
        <DiscoverMap
          routes={query.data}
          filters={filters}
          highlightedId={hoveredId}
          insets={insets}
          onPanned={setPannedTo}
        />
      )}
      controls={
        <View style={styles.controls}>
          <GuideLinks />
          {pannedTo && (
            <Button
              kind="floating"
              icon={ScanSearch}
              label={t('discover.searchArea')}
              onPress={() => changeFilters({ area: pannedTo })}
              style={styles.searchArea}
            />
          )}
        </View>
      }
      header={
        <>
          <View style={styles.search}>
            {isWide && (
              <Text role="heading" variant="display">
                {t('discover.title')}
              </Text>
            )}
            <SearchField
              label={t('discover.search')}
              value={filters.name}
              onChangeText={(name) => changeFilters({ name })}
              onFocus={() => setStop('full')}
            />
          </View>
          <FilterChips filters={filters} onChange={changeFilters} />
        </>
      }
    >
      <DiscoverResults
        query={query}
        onHover={setHoveredId}
        onClearFilters={narrowsDown(filters) ? () => changeFilters({ ...NO_FILTERS, near: filters.near }) : undefined}
      />
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
  controls: { flex: 1, gap: space.sm, pointerEvents: 'box-none' },
  searchArea: { marginHorizontal: 'auto' },
});
