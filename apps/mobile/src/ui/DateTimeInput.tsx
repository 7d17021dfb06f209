import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Button } from './Button';
import type { DateTimeInputProps } from './dateTimeProps';

/** The phone's own picker for a moment from today on. Android has one dialog for the day and one for the time. */
export function DateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactNode {
  const { i18n } = useTranslation();
  const format = useFormat();
  const { scheme, colors } = useTheme();
  const picker = { value, minimumDate: new Date(), onValueChange: (_event: unknown, picked: Date) => onChange(picked) };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        accessibilityLabel={label}
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.accent}
      />
    );
  }
  return (
    <View aria-label={label} style={styles.pair}>
      <Button
        icon={CalendarDays}
        label={format.date(value)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'date' })}
      />
      <Button
        icon={Clock}
        label={format.time(value)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'time' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
