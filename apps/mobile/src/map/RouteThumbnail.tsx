import { decodePolyline } from '@scenic/core/geo/polyline';
import type { RouteSummary } from '@scenic/core/routes/route';
import { Image } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { serverUrl } from '../api/serverUrl';
import { makeStyles, useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { boundsAround, EUROPE, LANDMARK_SPAN_M } from './geometry';
import { plateAround } from './plate';

const PIXELS_PER_POINT = 2;

interface RouteThumbnailProps {
  route: Pick<RouteSummary, 'overviewPolyline' | 'markers'>;
  size: number;
  /** Makes it wider than high. */
  width?: number;
}

/** The route's real shape over its terrain. Without a line, a dot shows where in the world it is. */
export function RouteThumbnail({
  route: { overviewPolyline, markers },
  size,
  width = size,
}: RouteThumbnailProps): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { bounds, path, dots } = useMemo(() => {
    const line = overviewPolyline === null ? [] : decodePolyline(overviewPolyline);
    const plate = plateAround(
      boundsAround(line.length > 0 ? line : markers, line.length > 0 ? undefined : LANDMARK_SPAN_M) ?? EUROPE,
      size,
      width,
    );
    return {
      bounds: plate.bounds.map((degrees) => degrees.toFixed(4)).join(),
      path: line
        .map(plate.place)
        .map(({ x, y }, i) => `${i === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
        .join(''),
      dots: (line.length > 0 ? [line[0], line[line.length - 1]] : markers.slice(0, 1)).map(plate.place),
    };
  }, [overviewPolyline, markers, size, width]);

  const pixels = `width=${width * PIXELS_PER_POINT}&height=${size * PIXELS_PER_POINT}`;
  const stroke = { d: path, fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={[styles.plate, { width, height: size }]}>
      <Image
        priority="low"
        source={`${serverUrl}/map/picture.webp?bounds=${bounds}&${pixels}&scheme=${scheme}`}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Svg width={width} height={size}>
          {path !== '' && <Path {...stroke} stroke={colors.sheet} strokeWidth={4.5} />}
          {path !== '' && <Path {...stroke} stroke={colors.accent} strokeWidth={2.25} />}
          {dots.map(({ x, y }, i) => (
            <Circle
              key={i}
              cx={x}
              cy={y}
              r={path ? 3 : 4.5}
              fill={colors.sheet}
              stroke={path ? colors.ink : colors.accent}
              strokeWidth={path ? 1.75 : 3}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.frame} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: { overflow: 'hidden', borderRadius: radius.plate, backgroundColor: colors.wash },
  frame: { ...StyleSheet.absoluteFill, borderWidth: 1, borderColor: colors.outline, borderRadius: radius.plate },
}));
