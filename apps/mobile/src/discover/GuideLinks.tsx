import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFlags } from '../flags/flagsStore';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';

/** The other ways to find a drive. */
export function GuideLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPitstops = useFlags(({ pitstopGuide }) => pitstopGuide);
  return (
    <View style={styles.links}>
      <Button
        kind="floating"
        icon={Sparkles}
        label={t('suggestions.title')}
        onPress={() => navigation.navigate('Suggestions')}
      />
      {hasPitstops && (
        <Button
          kind="floating"
          icon={Coffee}
          label={t('common.tabs.pitstops')}
          onPress={() => navigation.navigate('Pitstops')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' } });
