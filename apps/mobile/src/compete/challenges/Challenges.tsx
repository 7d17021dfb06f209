import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queries } from '../../api/client';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ChallengeRow } from './ChallengeRow';

export function Challenges(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(queries.challenges.list.queryOptions());
  return (
    <Loaded query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <Notice icon={Flag} title={t('compete.challenge.none')} text={t('compete.comeBack')} />
        ) : (
          <>
            <View>
              {items.map((challenge) => (
                <ChallengeRow
                  key={challenge.id}
                  challenge={challenge}
                  onPress={() => navigation.navigate('Challenge', { id: challenge.id })}
                />
              ))}
            </View>
            <Text variant="small" face="italic" color="inkSoft">
              {t('compete.challenge.hint')}
            </Text>
          </>
        )
      }
    </Loaded>
  );
}
