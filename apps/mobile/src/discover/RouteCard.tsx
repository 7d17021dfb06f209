import { useNavigation } from '@react-navigation/native';
import type { RouteSummary } from '@scenic/core/routes/route';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Format } from '../i18n/format';
import { useFormat } from '../i18n/i18n';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { CountryLine, RouteMarks } from '../route/RouteHeading';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const THUMBNAIL_SIZE = 104;

export function measuresOf({ navigable, lengthKm, durationMin, ascentM }: RouteSummary, format: Format): string {
  const measures = [
    `${navigable ? '' : '≈\u00A0'}${format.distance(lengthKm * 1000)}`,
    durationMin !== null && format.duration(durationMin * 60),
    ascentM !== null && `↑\u00A0${format.height(ascentM)}`,
  ];
  return measures.filter(Boolean).join(' · ');
}

interface RouteCardProps {
  route: RouteSummary;
  /** Said after the country, such as whether a saved route is public. */
  mark?: string;
  onHover?: (id: string | null) => void;
}

export const RouteCard = memo(function RouteCard({ route, mark, onHover }: RouteCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, name, distanceKm } = route;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Route', { id })}
      onHoverIn={() => onHover?.(id)}
      onHoverOut={() => onHover?.(null)}
      style={styles.card}
    >
      <RouteThumbnail route={route} size={THUMBNAIL_SIZE} />
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <CountryLine
          countries={route.countries}
          remark={
            distanceKm === undefined ? mark : t('discover.away', { distance: format.distance(distanceKm * 1000) })
          }
        />
        <Text variant="small">{measuresOf(route, format)}</Text>
        <RouteMarks route={route} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: space.lg, paddingVertical: space.sm },
  words: { flex: 1, gap: 3 },
});
