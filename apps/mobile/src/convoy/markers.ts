import type { RegroupPoint } from '@scenic/core/convoy/contract';
import type { PlacedCar } from '@scenic/core/convoy/convoy';
import type { TFunction } from 'i18next';
import Octagon from 'lucide-react-native/icons/octagon-pause';
import type { MapMarker } from '../map/mapProps';

/** "Ana Roig" is AR, and "Ana" is An. */
function initialsOf(name: string): string {
  const [[first, second = ''], ...others] = name.split(' ').map((word) => [...word]);
  return first + (others.at(-1)?.[0] ?? second);
}

export function convoyMarkers(cars: readonly PlacedCar[], regroup: RegroupPoint | null, t: TFunction): MapMarker[] {
  const markers = cars.map(({ id, lat, lng, displayName, isStale }): MapMarker => ({
    id,
    at: { lat, lng },
    kind: isStale ? 'staleCar' : 'car',
    text: initialsOf(displayName),
    label: displayName,
  }));
  if (!regroup) return markers;
  const label = t('convoy.regroup.point');
  return [{ id: 'regroup', at: regroup, kind: 'place', icon: Octagon, selected: true, label }, ...markers];
}
