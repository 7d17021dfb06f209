import { wordsOf } from '@scenic/core/places/words';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { size } from '../theme/tokens';
import { Field } from './Field';
import { Icon } from './Icon';
import { fieldFrame } from './Input';
import { ListRow } from './ListRow';
import type { Option } from './option';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_FROM = 20;

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of many choices, picked from a sheet. */
export function Select<Value extends string>({ label, options, value, onChange }: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? value;
  return (
    <Field label={label}>
      <Touchable aria-label={`${label}: ${chosen}`} onPress={() => setOpen(true)} style={styles.select}>
        <Text style={styles.chosen}>{chosen}</Text>
        <Icon icon={ChevronDown} color="inkSoft" size={18} />
      </Touchable>
      {isOpen && (
        <ChoiceSheet label={label} options={options} value={value} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </Field>
  );
}

export function ChoiceSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isLong = options.length > SEARCH_FROM;
  const folded = (text: string) => wordsOf(text).join(' ');
  const matching = options.filter((option) => folded(option.label).includes(folded(typed)));
  const search = isLong && <SearchField label={t('common.search')} value={typed} onChangeText={setTyped} />;
  return (
    <Sheet title={label} tall={isLong} header={search} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {matching.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            icon={option.icon}
            checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  select: {
    minHeight: size.target + 2,
    ...fieldFrame(colors),
  },
  chosen: { flex: 1 },
}));
