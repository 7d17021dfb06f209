import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { radius, size, space } from '../theme/tokens';
import { type Glyph, Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CountButtonProps {
  icon: Glyph;
  label: string;
  count: number;
  /** Makes it a switch. */
  isOn?: boolean;
  onPress: () => void;
}

export function CountButton({ icon, label, count, isOn, onPress }: CountButtonProps): ReactNode {
  const format = useFormat();
  const color = isOn ? 'accent' : 'inkSoft';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      aria-label={`${label} (${count})`}
      style={styles.button}
      onPress={onPress}
    >
      <Icon icon={icon} color={color} size={22} filled={isOn} />
      <Text variant="small" face="semibold" color={color}>
        {count > 0 ? format.number(count) : label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.plate,
  },
});
