import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../map/mapProps';
import { useConvoy } from './convoyStore';
import { convoyMarkers } from './markers';

/** The other cars and the regroup point, for the navigation map. */
export function useConvoyMarkers(): MapMarker[] {
  const { t } = useTranslation();
  const { convoy } = useConvoy();
  return useMemo(() => {
    if (!convoy) return [];
    const others = convoy.cars.filter((car) => car !== convoy.me);
    return convoyMarkers(others, convoy.regroup, t);
  }, [convoy, t]);
}
