import type { LatLng } from '@scenic/core/geo/latLng';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boundsAround } from '../map/geometry';
import type { MapLine, MapMarker } from '../map/mapProps';
import { MapView } from '../map/MapView';
import { radius } from '../theme/tokens';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const trackLines = (points: readonly LatLng[]): MapLine[] =>
  points.length > 1 ? [{ id: 'track', kind: 'route', points }] : [];

/** What was driven, on a map of its own. With no points, it shows the place of `around`. */
export function TrackPlate({
  points,
  around = [],
}: {
  points: readonly LatLng[];
  around?: readonly LatLng[];
}): ReactNode {
  const { t } = useTranslation();
  const lines = useMemo(() => trackLines(points), [points]);
  const last = points.at(-1);
  const markers: MapMarker[] = last
    ? [{ id: 'end', at: last, kind: 'end', icon: Flag, label: t('drive.stops.end') }]
    : [];
  return (
    <View style={styles.plate}>
      <MapView insets={NO_INSETS} fit={boundsAround(last ? points : around)} lines={lines} markers={markers} />
    </View>
  );
}

const styles = StyleSheet.create({ plate: { height: 260, overflow: 'hidden', borderRadius: radius.plate } });
