import type { RouteSummary } from '@scenic/core/routes/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { useTies } from '../library/useTies';
import { space } from '../theme/tokens';
import { Shield } from '../ui/Shield';
import { Text } from '../ui/Text';
import { DifficultyMark } from './DifficultyMark';
import { RatingMark } from './RatingMark';

/** Shields and names of the countries, and a remark after them. */
export function CountryLine({ countries, remark }: { countries: string[]; remark?: string }): ReactNode {
  const format = useFormat();
  const words = [countries.map(format.country).join(', '), remark].filter(Boolean).join(' · ');
  return (
    <View style={styles.countries}>
      {countries.slice(0, 3).map((code) => (
        <View key={code} aria-hidden>
          <Shield text={code} />
        </View>
      ))}
      <Text variant="small" face="italic" color="inkSoft" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

export function RouteMarks({ route }: { route: RouteSummary }): ReactNode {
  return (
    <View style={styles.marks}>
      <DifficultyMark difficulty={route.difficulty} />
      {(route.source !== 'user' || route.ratingCount > 0) && (
        <RatingMark ratingAvg={route.ratingAvg} ratingCount={route.ratingCount} />
      )}
    </View>
  );
}

export function RouteHeading({ route, isReversed }: { route: RouteSummary; isReversed: boolean }): ReactNode {
  const { t } = useTranslation();
  const author = useTies(route.id)?.author;
  const remarks = [
    author && t('library.by', { name: author.displayName }),
    route.source === 'found' && t('route.found'),
    isReversed && t('route.reversed'),
  ];
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" numberOfLines={3}>
        {route.name}
      </Text>
      <View style={styles.marks}>
        <CountryLine countries={route.countries} remark={remarks.filter(Boolean).join(' · ')} />
        <RouteMarks route={route} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingHorizontal: space.lg, paddingBottom: space.md },
  countries: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
});
