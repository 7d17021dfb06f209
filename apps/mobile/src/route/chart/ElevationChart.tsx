import type { Directions } from '@scenic/core/routing/directions';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../i18n/i18n';
import { makeStyles, useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import type { Cursor } from '../cursor';
import { Plot } from './Plot';
import { type Profile, profileOf, readingAt } from './profile';

const PLOT_HEIGHT = 96;
const DOT = 12;

interface ElevationChartProps {
  directions: Directions;
  cursor: Cursor;
}

export function ElevationChart({ directions, cursor }: ElevationChartProps): ReactNode {
  const { t } = useTranslation();
  const profile = useMemo(() => profileOf(directions), [directions]);
  useEffect(() => () => cursor.setState({ atM: null }), [cursor, directions]);
  if (!profile) return <Banner icon={MountainSnow} color="inkSoft" text={t('route.elevation.unavailable')} />;
  return <Chart profile={profile} directions={directions} cursor={cursor} />;
}

function Chart({ profile, directions, cursor }: ElevationChartProps & { profile: Profile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const atM = useStore(cursor, (state) => state.atM);
  const reading = atM === null ? null : { atM, ...readingAt(directions.elevation, atM) };

  const { lengthM, lowestM, highestM, floorM, ceilingM } = profile;
  const leftOf = (alongM: number): DimensionValue => `${(100 * alongM) / lengthM}%`;
  const topOf = (heightM: number) => (PLOT_HEIGHT * (ceilingM - heightM)) / (ceilingM - floorM);
  const pointAtX = (x: number) => cursor.setState({ atM: lengthM * Math.min(1, Math.max(0, x / width)) });
  const followTouch = ({ nativeEvent }: GestureResponderEvent) => pointAtX(nativeEvent.locationX);

  const range = t('route.elevation.range', { lowest: format.height(lowestM), highest: format.height(highestM) });
  const readout = reading && [
    format.distance(reading.atM),
    reading.heightM === null ? t('common.unknown') : format.height(reading.heightM),
    ...(reading.slope === null ? [] : [t('route.elevation.slope', { percent: format.percent(reading.slope) })]),
  ];

  return (
    <View style={styles.chart}>
      <View style={styles.captions}>
        <Text variant="legend">{t('route.elevation.title')}</Text>
        <Text variant="small" color={readout ? 'ink' : 'inkSoft'} face={readout ? 'semibold' : 'regular'}>
          {readout?.join(' · ') ?? range}
        </Text>
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={[styles.gridLine, { top: topOf(highestM) }]} />
        <View style={[styles.gridLine, { top: topOf(lowestM) }]} />
        <Plot profile={profile} lineColor={colors.accent} fillColor={colors.accent} />
        {reading && (
          <View style={[styles.needle, { left: leftOf(reading.atM) }]}>
            {reading.heightM !== null && <View style={[styles.dot, { top: topOf(reading.heightM) - DOT / 2 }]} />}
          </View>
        )}
        <View
          accessible
          role="img"
          aria-label={`${t('route.elevation.title')}: ${range}`}
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={followTouch}
          onResponderMove={followTouch}
          onPointerMove={({ nativeEvent }) => pointAtX(nativeEvent.offsetX)}
        />
      </View>
      <View aria-hidden style={styles.captions}>
        {[0, 0.5, 1].map((share) => (
          <Text key={share} variant="small" color="inkSoft">
            {share === 0 ? format.number(0) : format.distance(share * directions.lengthKm * 1000)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { gap: space.xs, userSelect: 'none' },
  captions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  plot: { height: PLOT_HEIGHT, borderBottomWidth: 1, borderColor: colors.outline },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.rule },
  needle: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.ink },
  dot: {
    position: 'absolute',
    left: (1 - DOT) / 2,
    width: DOT,
    height: DOT,
    borderWidth: 2,
    borderColor: colors.sheet,
    borderRadius: DOT / 2,
    backgroundColor: colors.ink,
  },
}));
