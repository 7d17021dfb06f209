import type { LatLng } from '@scenic/core/geo/latLng';
import type { OpeningWeek } from '@scenic/core/places/place';
import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queries } from '../api/client';
import { space } from '../theme/tokens';
import { Section } from '../ui/Section';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface OpeningHoursProps {
  place: LatLng;
  hours: string;
  todayOnly?: boolean;
}

function periodsText({ periods }: OpeningWeek[number], t: TFunction): string {
  const lines = periods.map(({ from, to, isCertain }) => {
    const period = from === '00:00' && to === '24:00' ? t('places.hours.allDay') : `${from}–${to}`;
    return isCertain ? period : t('places.hours.uncertain', { period });
  });
  return lines.join(', ') || t('places.hours.closed');
}

/** The coming week. Offline, or where the server cannot read them, the hours are shown as the map words them. */
export function OpeningHours({ place: { lat, lng }, hours, todayOnly }: OpeningHoursProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { data, isPending } = useQuery(queries.places.openingWeek.queryOptions({ input: { lat, lng, hours } }));
  const weekday = new Intl.DateTimeFormat(i18n.language, { weekday: 'long', timeZone: 'UTC' });
  const days = (data?.week ?? []).map((day, i) => ({
    label: i === 0 ? t('places.hours.today') : weekday.format(new Date(day.date)),
    text: periodsText(day, t),
  }));
  const isAlwaysSame = days.length > 0 && days.every(({ text }) => text === days[0].text);
  const rows = isAlwaysSame ? [{ ...days[0], label: t('places.hours.everyDay') }] : days.slice(0, todayOnly ? 1 : 7);
  return (
    <Section title={t('places.hours.title')} gap={space.xs}>
      {isPending ? <ListSkeleton rows={1} /> : rows.length === 0 && <Text>{hours}</Text>}
      {rows.map(({ label, text }, i) => (
        <View key={label} style={styles.day}>
          <Text face={i === 0 ? 'semibold' : undefined}>{label[0].toUpperCase() + label.slice(1)}</Text>
          <Text face={i === 0 ? 'semibold' : undefined} style={styles.periods}>
            {text}
          </Text>
        </View>
      ))}
      {!todayOnly && (
        <Text variant="small" color="inkSoft">
          {t('places.hours.note')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: space.lg },
  periods: { flex: 1, textAlign: 'right' },
});
