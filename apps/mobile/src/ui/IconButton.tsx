import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { type ColorName, floatingPlate, radius, size } from '../theme/tokens';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** `floating` lies over the map. */
  kind?: 'plain' | 'outlined' | 'floating';
  color?: ColorName;
  /** Glove-sized, for use while driving. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'plain',
  color,
  large,
  busy,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[kind], large && styles.large, style]}
    >
      {busy ? <ActivityIndicator color={colors.ink} /> : <Icon icon={icon} color={color} size={large ? 28 : 22} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  plain: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.plate,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  floating: floatingPlate(colors),
  large: { minWidth: size.driveTarget, minHeight: size.driveTarget },
}));
