import { boundsOf } from '@scenic/core/geo/latLng';
import type { Directions } from '@scenic/core/routing/directions';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import type { MapLine } from '../map/mapProps';
import { MapView } from '../map/MapView';
import { lineOf, routeLines } from '../map/routeShapes';
import { makeStyles } from '../theme/theme';
import { radius } from '../theme/tokens';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The part that others get, over the whole line in grey. */
export function TrimPreview({ whole, shared }: { whole: Directions; shared: Directions }): ReactNode {
  const styles = useStyles();
  const { points } = lineOf(whole);
  const lines = useMemo(
    (): MapLine[] => [{ id: 'whole', kind: 'driven', points }, ...routeLines(shared)],
    [points, shared],
  );
  return (
    <View style={styles.plate}>
      <MapView insets={NO_INSETS} fit={boundsOf(points)} lines={lines} showBestRoads={false} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: { height: 220, overflow: 'hidden', borderWidth: 1, borderColor: colors.outline, borderRadius: radius.plate },
}));
