import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Field } from './Field';
import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label?: string;
  hint?: string;
  options: readonly Option<Value>[];
  /** Null while nothing is chosen. */
  value: Value | null;
  onChange: (value: Value) => void;
}

const inkOf = (isSelected: boolean) => (isSelected ? 'paper' : 'ink');

/** One of two to four choices. */
export function Segmented<Value extends string>({
  label,
  hint,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          const color = inkOf(isSelected);
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              feedback={isSelected ? 'dim' : 'wash'}
              onPress={() => onChange(option.value)}
              style={[styles.segment, index > 0 && styles.divided, isSelected && styles.selected]}
            >
              {option.icon && <Icon icon={option.icon} color={color} size={18} />}
              <Text variant="small" face="semibold" color={color} centered style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.plate,
    overflow: 'hidden',
  },
  segment: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.xs,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  selected: { backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
