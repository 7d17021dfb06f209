import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { makeStyles, useTheme } from '../theme/theme';
import { floatingShadow, size } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Driver, MapMarker } from './mapProps';

export const PUCK_SIZE = 48;

export function MarkerFace({
  marker: { kind, label, text, icon, selected, onPress, onDrop },
}: {
  marker: MapMarker;
}): ReactNode {
  const styles = useStyles();
  const color = selected ? 'onAccent' : kind === 'end' || kind === 'car' ? 'paper' : 'ink';
  return (
    <View
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      collapsable={false}
      style={[styles.frame, (onPress ?? onDrop) && styles.target]}
    >
      <View style={[styles.disc, styles[kind], selected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        {text !== undefined && (
          <Text variant="small" face="bold" color={color} allowFontScaling={false}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

/** An estimated position is hollow. */
export function Puck({
  driver: { headingDeg, isEstimated },
  mapBearingDeg,
}: {
  driver: Driver;
  mapBearingDeg: number;
}): ReactNode {
  const { water, sheet } = useTheme().colors;
  const paint = { fill: isEstimated ? sheet : water, stroke: isEstimated ? water : sheet, strokeWidth: 3 };
  return (
    <View
      aria-hidden
      collapsable={false}
      style={{ transform: [{ rotate: `${(headingDeg ?? 0) - mapBearingDeg}deg` }] }}
    >
      <Svg width={PUCK_SIZE} height={PUCK_SIZE} viewBox="-24 -24 48 48">
        <Circle r={headingDeg === null ? 16 : 24} fill={water} opacity={0.2} />
        {headingDeg === null ? (
          <Circle r={8} {...paint} />
        ) : (
          <Path d="M0-17 13 14 0 7-13 14Z" strokeLinejoin="round" {...paint} />
        )}
      </Svg>
    </View>
  );
}

const disc = (diameter: number) => ({ width: diameter, height: diameter, borderRadius: diameter / 2 });

const useStyles = makeStyles((colors) => ({
  frame: { padding: 4, alignItems: 'center', justifyContent: 'center' },
  target: { width: size.target, height: size.target },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.sheet,
    ...floatingShadow,
  },
  end: { ...disc(26), backgroundColor: colors.ink },
  stop: { ...disc(24), borderColor: colors.ink, backgroundColor: colors.sheet },
  place: { ...disc(30), borderWidth: 1, borderColor: colors.ink, backgroundColor: colors.sheet },
  dot: { ...disc(14), borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.sheet },
  pin: { ...disc(18), borderWidth: 3, backgroundColor: colors.ink },
  car: { ...disc(34), backgroundColor: colors.water },
  staleCar: { ...disc(34), borderStyle: 'dashed', borderColor: colors.water, backgroundColor: colors.sheet },
  selected: { borderColor: colors.sheet, backgroundColor: colors.accent },
}));
