import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { floatingPlate, radius, size, space } from '../theme/tokens';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLOR = { primary: 'onAccent', secondary: 'ink', floating: 'ink', link: 'water' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary`. `floating` lies over the map. */
  kind?: keyof typeof LABEL_COLOR;
  icon?: Glyph;
  /** Glove-sized, for use while driving. */
  large?: boolean;
  /** Takes the room that is left in a `ButtonRow`. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  large,
  fill,
  busy,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLOR[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      feedback={kind === 'primary' ? 'dim' : 'wash'}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], large && styles.large, fill && styles.fill, style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={large ? 24 : 19} />
      )}
      <Text variant={large ? 'heading' : 'body'} face="semibold" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: size.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.plate,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  floating: { minHeight: size.target, ...floatingPlate(colors) },
  link: { minHeight: size.target, paddingHorizontal: space.sm },
  large: { minHeight: size.driveTarget },
  label: { flexShrink: 1 },
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: space.sm },
}));
