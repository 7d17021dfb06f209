import type { RouteSummary } from '@scenic/core/routes/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function RatingMark({ ratingAvg, ratingCount }: Pick<RouteSummary, 'ratingAvg' | 'ratingCount'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const rating = ratingAvg === null ? null : format.number(ratingAvg, 1);
  return (
    <View
      accessible
      role="img"
      aria-label={rating ? t('route.rating', { rating, count: ratingCount }) : t('route.unrated')}
      style={styles.mark}
    >
      <Icon icon={Star} size={14} color={rating ? 'caution' : 'inkSoft'} filled={rating !== null} />
      <Text variant="small" color={rating ? 'ink' : 'inkSoft'}>
        {rating ? `${rating} (${format.number(ratingCount)})` : t('route.unrated')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
