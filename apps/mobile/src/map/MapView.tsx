import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { queries } from '../api/client';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Text } from '../ui/Text';
import type { PlacedView } from './canvasProps';
import { EUROPE } from './geometry';
import { MapCanvas } from './MapCanvas';
import type { MapLine, MapViewProps } from './mapProps';
import { MarkerFace, Puck, PUCK_SIZE } from './MarkerFace';
import { overlayLayers, useOverlayData } from './overlays';
import { useBaseStyle } from './useBaseStyle';
import { fitPadding, type MapSize, useCamera } from './useCamera';

const NO_LINES: MapLine[] = [];
const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

/** The server's map, filling its parent, with lines and markers over it. */
export function MapView(props: MapViewProps): ReactNode {
  const { insets, follow, driver, lines = NO_LINES, markers = [], showBestRoads = false } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const [mapSize, setMapSize] = useState<MapSize>({ width: 0, height: 0 });
  const { height } = mapSize;
  const [bearingDeg, setBearingDeg] = useState(0);
  const baseStyle = useBaseStyle(showBestRoads);
  const layers = useMemo(() => overlayLayers(colors), [colors]);
  const data = useOverlayData(lines, props);
  const camera = useCamera(props, mapSize);
  const installed = useQuery(queries.maps.installed.queryOptions());
  const [hasDrawn, setHasDrawn] = useState(false);
  if (!hasDrawn && baseStyle && height > 0 && (camera.target || installed.isFetched)) setHasDrawn(true);

  const views = markers.map((marker): PlacedView => ({
    ...marker,
    look: [scheme, marker.kind, marker.text, marker.selected].join(),
    view: <MarkerFace marker={marker} />,
  }));
  if (driver && !follow) {
    const look = [
      scheme,
      driver.isEstimated,
      driver.headingDeg && Math.round((driver.headingDeg - bearingDeg) / 10),
    ].join();
    views.push({ id: 'driver', at: driver, look, view: <Puck driver={driver} mapBearingDeg={bearingDeg} /> });
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMapSize(layout)}>
      {hasDrawn && baseStyle && (
        <ErrorBoundary
          fallback={
            <Text color="inkSoft" centered style={styles.failure}>
              {t('map.unavailable')}
            </Text>
          }
        >
          <MapCanvas
            {...{ baseStyle, layers, data, lines, views, insets }}
            camera={camera.target}
            firstCamera={
              camera.target ?? { bounds: installed.data?.bounds ?? EUROPE, padding: fitPadding(insets, height) }
            }
            onPress={props.onPress}
            onDragLine={props.onDragLine}
            onUserView={props.onUserView}
            onBearing={setBearingDeg}
            onUserPan={() => {
              camera.release();
              props.onUserPan?.();
            }}
          />
        </ErrorBoundary>
      )}
      {driver && follow && (
        // The map glides under a puck that stands still, which no frame rate can make judder.
        <View style={[styles.focus, camera.target?.padding]}>
          <View style={styles.puck}>
            <Puck driver={driver} mapBearingDeg={follow.headingDeg} />
          </View>
        </View>
      )}
      <Text
        role="link"
        variant="small"
        color="inkSoft"
        allowFontScaling={false}
        onPress={() => void Linking.openURL(OSM_COPYRIGHT)}
        style={[styles.credit, { right: insets.right + space.sm, bottom: insets.bottom + space.xs }]}
      >
        {t('map.credit')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.wash },
  failure: { padding: space.xxl, paddingTop: 3 * space.xxl },
  focus: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  puck: { width: PUCK_SIZE, height: PUCK_SIZE },
  credit: {
    position: 'absolute',
    paddingHorizontal: space.xs,
    borderRadius: 2,
    fontSize: 11,
    lineHeight: 15,
    backgroundColor: `${colors.sheet}D9`,
  },
}));
