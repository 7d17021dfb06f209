import type { PoiCategory } from '@scenic/core/places/place';
import type { Directions } from '@scenic/core/routing/directions';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../api/connection';
import { failureOf } from '../api/failure';
import { useFormat } from '../i18n/i18n';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { FailureNotice, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { KIND_ICONS, poiName } from './kinds';
import { PoiList, type StopAlong } from './PoiList';
import { categoriesFor, gapWarning, nextOfEach } from './poisAlong';
import { usePoisAlong } from './usePoisAlong';

const LOOK_AHEAD_M = 80_000;
/** The list is asked for again each time that the driver has gone this far. */
const REFRESH_EVERY_M = 5000;
const MAX_ROWS = 20;

type Filter = PoiCategory | 'all';
const iconOf = (filter: Filter) => (filter === 'all' ? List : KIND_ICONS[filter]);

interface PlacesAheadProps {
  directions: Pick<Directions, 'polyline' | 'lengthKm'>;
  /** The driver's progress along the line. */
  alongM: number;
  onAddStop: (stop: StopAlong) => void;
  onClose: () => void;
}

/** The drive's list of places: glove-sized, with nothing to type. Open for as long as it is rendered. */
export function PlacesAhead({ directions, alongM, onAddStop, onClose }: PlacesAheadProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [filter, setFilter] = useState<Filter>('all');
  const fromM = Math.floor(alongM / REFRESH_EVERY_M) * REFRESH_EVERY_M;
  const { refuel, query, pois } = usePoisAlong(directions.polyline, { fromM, toM: fromM + LOOK_AHEAD_M });
  const isOffline = !useIsOnline() || (query.error !== null && failureOf(query.error) === 'offline');

  const ahead = pois?.results.filter((poi) => poi.alongM >= alongM) ?? [];
  const shown = filter === 'all' ? nextOfEach(ahead) : ahead.filter(({ category }) => category === filter);
  const warning = pois && gapWarning(ahead, pois.gaps, alongM);
  const searchedM = Math.max(0, Math.min(fromM + LOOK_AHEAD_M, directions.lengthKm * 1000) - alongM);

  return (
    <Sheet
      tall
      large
      title={filter === 'all' ? t('places.ahead.title') : t(`places.category.${filter}`)}
      onClose={onClose}
      header={<FilterBar filters={['all', ...categoriesFor(refuel)]} value={filter} onChange={setFilter} />}
    >
      {isOffline && pois && !pois.isDownloaded && <Banner icon={CloudOff} text={t('places.ahead.offline')} />}
      {warning && (
        <Banner
          icon={KIND_ICONS[refuel]}
          title={warning.last && t(`places.gap.${refuel}.last`, { length: format.distance(warning.lengthM) })}
          text={
            warning.last
              ? t('places.gap.where', {
                  name: poiName(warning.last, t),
                  distance: format.distance(warning.last.alongM - alongM),
                })
              : t(`places.gap.${refuel}.none`, { length: format.distance(warning.lengthM) })
          }
        />
      )}
      {pois ? (
        <>
          <PoiList pois={shown.slice(0, MAX_ROWS)} gaps={pois.gaps} drivingAtM={alongM} onAddStop={onAddStop} />
          {shown.length === 0 && (
            <Notice icon={iconOf(filter)} title={t('places.ahead.none', { distance: format.distance(searchedM) })} />
          )}
        </>
      ) : isOffline ? (
        <Notice
          icon={CloudOff}
          title={t('places.ahead.offline')}
          action={{ large: true, label: t('common.retry'), onPress: query.refetch }}
        />
      ) : query.error ? (
        <FailureNotice error={query.error} onRetry={query.refetch} />
      ) : (
        <ListSkeleton rows={5} />
      )}
    </Sheet>
  );
}

function FilterBar({
  filters,
  value,
  onChange,
}: {
  filters: Filter[];
  value: Filter;
  onChange: (filter: Filter) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('places.ahead.title')} style={styles.bar}>
      {filters.map((filter, i) => (
        <Touchable
          key={filter}
          role="radio"
          aria-checked={filter === value}
          aria-label={t(`places.category.${filter}`)}
          feedback={filter === value ? 'dim' : 'wash'}
          onPress={() => onChange(filter)}
          style={[styles.filter, i > 0 && styles.divided, filter === value && styles.selected]}
        >
          <Icon icon={iconOf(filter)} color={filter === value ? 'paper' : 'ink'} size={28} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.plate,
    overflow: 'hidden',
  },
  filter: { flex: 1, minHeight: size.driveTarget + space.xs, alignItems: 'center', justifyContent: 'center' },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  selected: { backgroundColor: colors.ink },
}));
