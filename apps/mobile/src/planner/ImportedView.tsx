import type { ImportedRoute } from '@scenic/core/gpx/schema';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { closeImportedFile } from './importedFile';

export function ImportedHeading({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant="legend" color="inkSoft">
          {t('planner.import.label')}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {name}
        </Text>
      </View>
      <IconButton icon={X} label={t('planner.import.close')} onPress={closeImportedFile} />
    </View>
  );
}

/** How well the file's line fits our roads. Parts that lie on none are among the route's own notices. */
export function MatchReport({ route: { navigable, differences, directions } }: { route: ImportedRoute }): ReactNode {
  const { t } = useTranslation();
  if (!navigable) return <Banner icon={MapPinOff} text={t('planner.import.offMap')} />;
  if (differences.length > 0)
    return (
      <Banner icon={GitCompareArrows} color="water" text={t('planner.import.differs', { count: differences.length })} />
    );
  if (directions.unmatched?.length || directions.gaps?.length) return null;
  return <Banner icon={CircleCheck} color="scenic" text={t('planner.import.matches')} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
