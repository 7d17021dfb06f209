import { mpsToKmh } from '@scenic/core/units';
import { speedLimitKmh, speedMps } from '@scenic/navigation';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/i18n';
import { makeStyles } from '../../theme/theme';
import { floatingShadow, PALETTES, radius, space } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { useNav } from '../session/context';

/** GPS speed wavers by about this much, in either unit. */
const TOLERANCE = 3;
const SIGN_SIZE = 60;

export const Speedometer = memo(function Speedometer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { speed, limit } = useNav((nav) => {
    const [mps, kmh] = [speedMps(nav), speedLimitKmh(nav)];
    return {
      speed: mps === null ? undefined : format.speedValue(mpsToKmh(mps)),
      limit: kmh === undefined ? undefined : format.speedValue(kmh),
    };
  });
  const isOver = speed !== undefined && limit !== undefined && speed > limit + TOLERANCE;
  const unit = format.speedUnit;
  const speedLabel = `${t(isOver ? 'drive.speedOver' : 'drive.speed')}: ${speed === undefined ? t('common.unknown') : `${speed} ${unit}`}`;

  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={speedLabel} style={[styles.dial, isOver && styles.over]}>
        <Text variant="display" color={isOver ? 'onAccent' : 'ink'}>
          {speed ?? '–'}
        </Text>
        <Text variant="small" face="semibold" color={isOver ? 'onAccent' : 'inkSoft'} style={styles.unit}>
          {unit}
        </Text>
      </View>
      {limit !== undefined && (
        <View accessible role="img" aria-label={`${t('drive.speedLimit')}: ${limit} ${unit}`} style={styles.sign}>
          <Text variant="title" allowFontScaling={false} style={styles.limit}>
            {limit}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dial: {
    minWidth: 72,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
    ...floatingShadow,
  },
  over: { backgroundColor: colors.accent },
  unit: { marginTop: -space.xs },
  // A road sign keeps its colours at night.
  sign: {
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 6,
    borderRadius: SIGN_SIZE / 2,
    borderColor: PALETTES.light.accent,
    backgroundColor: PALETTES.light.sheet,
    ...floatingShadow,
  },
  limit: { color: PALETTES.light.ink },
}));
