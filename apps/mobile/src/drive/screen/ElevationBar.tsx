import { ELEVATION_STEP_M } from '@scenic/core/routing/directions';
import { shownAlongM } from '@scenic/navigation';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '../../i18n/i18n';
import { type Profile, profileOf, readingAt } from '../../route/chart/profile';
import { makeStyles, useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { useDrive } from '../session/context';

const HEIGHT = 38;
const DOT = 12;

const shareOfHeight = ({ floorM, ceilingM }: Profile, heightM: number) => (heightM - floorM) / (ceilingM - floorM);

const Outline = memo(function Outline({ profile }: { profile: Profile }) {
  const { colors } = useTheme();
  const known = profile.points.flatMap(({ atM, heightM }) =>
    heightM === null ? [] : { x: (100 * atM) / profile.lengthM, y: 100 * (1 - shareOfHeight(profile, heightM)) },
  );
  const ridge = `M${known.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <Svg width="100%" height={HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
      <Path d={`${ridge}V100H${known[0].x}Z`} fill={colors.accent} opacity={0.16} />
      <Path d={ridge} fill="none" stroke={colors.accent} strokeWidth={2} vectorEffect="non-scaling-stroke" />
    </Svg>
  );
});

/** The route's profile, with the driver's place on it. Without heights it is a plain bar of progress. */
export const ElevationBar = memo(function ElevationBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { elevation, lengthM, atM } = useDrive(({ directions, nav }) => ({
    elevation: directions.elevation,
    lengthM: nav.route.line.lengthM,
    atM: Math.round(shownAlongM(nav) / ELEVATION_STEP_M) * ELEVATION_STEP_M,
  }));
  const profile = useMemo(() => profileOf({ elevation }), [elevation]);
  const { heightM, slope } = readingAt(elevation, atM);
  const driven = `${Math.min(100, (100 * atM) / lengthM)}%` as const;
  const dotBottom = profile && heightM !== null ? HEIGHT * shareOfHeight(profile, heightM) : 2;
  const height = heightM == null ? undefined : format.height(heightM);

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('drive.height')}: ${height ?? t('common.unknown')}`}
      style={styles.row}
    >
      <View style={styles.plot}>
        {profile ? <Outline profile={profile} /> : <View style={styles.level} />}
        <View style={[styles.driven, { width: driven }]} />
        <View style={[styles.dot, { left: driven, bottom: dotBottom - DOT / 2 }]} />
      </View>
      {profile && (
        <View style={styles.reading}>
          <Text face="bold">{height ?? '–'}</Text>
          {slope !== null && (
            <Text variant="small" color="inkSoft" style={styles.slope}>
              {`${slope >= 0.005 ? '+' : ''}${format.percent(Math.round(slope * 100) / 100 || 0)}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  plot: { flex: 1 },
  level: { height: 4, marginTop: space.xs, borderRadius: 2, backgroundColor: colors.accent },
  driven: { ...StyleSheet.absoluteFill, backgroundColor: colors.sheet, opacity: 0.62 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderWidth: 2,
    borderRadius: DOT / 2,
    borderColor: colors.sheet,
    backgroundColor: colors.water,
  },
  reading: { minWidth: 60, alignItems: 'flex-end' },
  slope: { marginTop: -space.xs },
}));
