import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, useIsWide } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Field } from './Field';
import { type Glyph, Icon } from './Icon';
import { type Option, toggled } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Glyph;
  /** It opens a choice, instead of being one. */
  opens?: boolean;
  /** It does something, instead of being a choice. */
  acts?: boolean;
}

export function Chip({ label, onPress, selected = false, icon, opens, acts }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'paper' : 'ink';
  const glyph = icon ?? (selected && !opens ? Check : undefined);
  const isChoice = !opens && !acts;
  return (
    <Touchable
      role={isChoice ? 'checkbox' : 'button'}
      aria-checked={isChoice ? selected : undefined}
      aria-label={label}
      feedback="dim"
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon icon={glyph} color={color} size={16} />}
        <Text variant="small" face="semibold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {opens && <Icon icon={ChevronDown} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from edge to edge. On a wide screen it wraps, since a mouse cannot swipe. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useIsWide()) return <View style={[styles.group, styles.margins]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> {
  label?: string;
  hint?: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Any number of choices, wrapping over lines. */
export function ChipGroup<Value extends string>({
  label,
  hint,
  options,
  values,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint}>
      <View role="group" aria-label={label} style={styles.group}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={value}
            {...option}
            selected={values.includes(value)}
            onPress={() => onChange(toggled(values, value))}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: size.target, maxWidth: '100%', flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.plate,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg },
  margins: { paddingHorizontal: space.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
