import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme';
import { type ColorName, size, space } from '../theme/tokens';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowText {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  iconColor?: ColorName;
}

interface ListRowProps extends RowText {
  value?: string;
  onPress?: () => void;
  /** It leads to another screen or a choice. */
  opens?: boolean;
  /** Makes the row one of a set of choices. */
  checked?: boolean;
  /** Glove-sized, for use while driving. */
  large?: boolean;
  trailing?: ReactNode;
}

/** A row between hairlines. It has no side margins of its own. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'inkSoft',
  value,
  onPress,
  opens,
  checked,
  large,
  trailing,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color={iconColor} size={large ? 26 : 20} />}
      <View style={styles.text}>
        <Text variant={large ? 'heading' : 'body'} face={checked ? 'semibold' : undefined}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="inkSoft">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="inkSoft" style={styles.value}>
          {value}
        </Text>
      )}
      {checked && <Icon icon={Check} />}
      {opens && <Icon icon={ChevronRight} color="inkSoft" size={18} />}
    </>
  );
  const contentStyle = [styles.content, large && styles.large];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={checked === undefined ? 'button' : 'radio'}
          aria-checked={checked}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...text
}: RowText & { large?: boolean; value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const { colors, scheme } = useTheme();
  const thumbColor = scheme === 'dark' ? colors.ink : colors.sheet;
  // react-native-web colours the thumb of a switch that is on by a prop of its own.
  const thumb = { thumbColor, activeThumbColor: thumbColor };
  return (
    <ListRow
      {...text}
      trailing={
        <Switch
          aria-label={text.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.scenic }}
          {...thumb}
        />
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  content: {
    flex: 1,
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  large: { minHeight: size.driveTarget + space.sm },
  text: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
