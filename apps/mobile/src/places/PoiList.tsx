import type { PoiAlong, RefuelGap } from '@scenic/core/places/place';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { Text } from '../ui/Text';
import { joinFacts, KIND_ICONS, poiName } from './kinds';
import type { NamedPoint } from './namedPoint';
import { PlaceRow } from './PlaceRow';
import { PlaceSheet } from './PlaceSheet';
import { gapAfter, isOnRoute, visitKey } from './poisAlong';

export type StopAlong = NamedPoint & { alongM: number };

interface PoiListProps {
  pois: readonly PoiAlong[];
  gaps: readonly RefuelGap[];
  /** Where the driver is. With it the list is glove-sized and counts from there; without, from the start. */
  drivingAtM?: number;
  onAddStop?: (stop: StopAlong) => void;
}

/** Places in driving order. A tap opens the place's sheet. */
export function PoiList({ pois, gaps, drivingAtM, onAddStop }: PoiListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened, setOpened] = useState<PoiAlong>();
  const isDriving = drivingAtM !== undefined;
  const distanceTo = ({ alongM }: PoiAlong) => format.distance(Math.max(0, alongM - (drivingAtM ?? 0)));
  const detourOf = (poi: PoiAlong) =>
    isOnRoute(poi)
      ? t('places.onRoute')
      : t(poi.isDetourByRoad ? 'places.detour' : 'places.roughDetour', { distance: format.distance(poi.detourM) });

  function addStop(poi: PoiAlong) {
    setOpened(undefined);
    onAddStop?.({ lat: poi.lat, lng: poi.lng, name: poiName(poi, t), alongM: poi.alongM });
  }

  return (
    <View>
      {pois.map((poi) => {
        const gap = gapAfter(poi, gaps);
        return (
          <PlaceRow
            key={visitKey(poi)}
            large={isDriving}
            icon={KIND_ICONS[poi.category]}
            name={poiName(poi, t)}
            facts={joinFacts(detourOf(poi), !isDriving && poi.town)}
            distance={distanceTo(poi)}
            openNow={poi.openNow}
            onPress={() => setOpened(poi)}
          >
            {gap && (
              <Text variant="small" face="semibold" color="caution">
                {t(`places.gap.${poi.category === 'charger' ? 'charger' : 'fuel'}.last`, {
                  length: format.distance(gap.toM - gap.fromM),
                })}
              </Text>
            )}
          </PlaceRow>
        );
      })}
      {opened && (
        <PlaceSheet
          large={isDriving}
          place={{ ...opened, name: poiName(opened, t) }}
          icon={KIND_ICONS[opened.category]}
          kind={t(`places.kind.${opened.category}`)}
          expectsHours={opened.category !== 'viewpoint' && opened.category !== 'parking'}
          figures={[
            { label: t(isDriving ? 'places.figure.ahead' : 'places.figure.fromStart'), value: distanceTo(opened) },
            {
              label: t('places.figure.detour'),
              value: isOnRoute(opened)
                ? t('places.figure.noDetour')
                : `${opened.isDetourByRoad ? '' : '≥ '}${format.distance(opened.detourM)}`,
            },
          ]}
          onAddStop={onAddStop && (() => addStop(opened))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
