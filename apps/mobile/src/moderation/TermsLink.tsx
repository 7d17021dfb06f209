import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Stands wherever a driver signs in. */
export function TermsLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable role="link" feedback="dim" style={styles.link} onPress={() => navigation.navigate('Terms')}>
      <Text variant="small" color="water" centered>
        {t('moderation.terms.accept')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: size.target, justifyContent: 'center' } });
