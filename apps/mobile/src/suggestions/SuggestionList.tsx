import type { SuggestionQuery } from '@scenic/core/suggestions/contract';
import Map from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RouteCard, THUMBNAIL_SIZE } from '../discover/RouteCard';
import { space } from '../theme/tokens';
import { FailureNotice, Notice } from '../ui/Notice';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useSuggestions } from './useSuggestions';

export function SuggestionList({ where }: { where: SuggestionQuery }): ReactNode {
  const { t } = useTranslation();
  const { data: suggestions, error, refetch } = useSuggestions(where);
  if (!suggestions)
    return error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton pictureSize={THUMBNAIL_SIZE} />;
  if (suggestions.length === 0)
    return <Notice icon={Map} title={t('suggestions.none.title')} text={t('suggestions.none.text')} />;
  return (
    <View role="list" style={styles.list}>
      {suggestions.map(({ route, reason }) => (
        <View key={route.id} role="listitem">
          <Text face="italic" color="scenic" style={styles.reason}>
            {reason}
          </Text>
          <RouteCard route={route} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, marginHorizontal: -space.lg },
  reason: { paddingHorizontal: space.lg },
});
