import type { PoiCategory } from '@scenic/core/places/place';
import type { Directions } from '@scenic/core/routing/directions';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { FailureNotice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { KIND_ICONS } from './kinds';
import { PoiList, type StopAlong } from './PoiList';
import { categoriesFor } from './poisAlong';
import { usePoisAlong } from './usePoisAlong';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

interface PlacesAlongRouteProps {
  directions: Pick<Directions, 'polyline'>;
  onAddStop?: (stop: StopAlong) => void;
}

/** The places along a whole route, one kind at a time. */
export function PlacesAlongRoute({ directions, onAddStop }: PlacesAlongRouteProps): ReactNode {
  const { t } = useTranslation();
  const { refuel, query, pois } = usePoisAlong(directions.polyline);
  const [view, setView] = useState<{ category?: PoiCategory; rows: number }>({ rows: FIRST_ROWS });
  const groups = categoriesFor(refuel)
    .map((category) => ({ category, places: pois?.results.filter((poi) => poi.category === category) ?? [] }))
    .filter(({ places }) => places.length > 0);
  const shown = groups.find(({ category }) => category === view.category) ?? groups.at(0);

  return (
    <Section title={t('places.along.title')}>
      {!pois ? (
        query.error ? (
          <FailureNotice error={query.error} onRetry={query.refetch} />
        ) : (
          <ListSkeleton />
        )
      ) : !shown ? (
        <Text color="inkSoft">{t('places.along.none')}</Text>
      ) : (
        <>
          <View style={styles.chips}>
            {groups.map(({ category }) => (
              <Chip
                key={category}
                icon={KIND_ICONS[category]}
                label={t(`places.category.${category}`)}
                selected={category === shown.category}
                onPress={() => setView({ category, rows: FIRST_ROWS })}
              />
            ))}
          </View>
          <PoiList pois={shown.places.slice(0, view.rows)} gaps={pois.gaps} onAddStop={onAddStop} />
          {shown.places.length > view.rows && (
            <Button
              kind="link"
              label={t('common.showMore')}
              onPress={() => setView({ ...view, rows: view.rows + MORE_ROWS })}
            />
          )}
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
