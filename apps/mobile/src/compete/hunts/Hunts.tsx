import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/i18n';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { endOf } from '../challenges/wording';
import { ContestRow } from '../ContestRow';
import { useHunting } from './hunting';
import { useHunts } from './useHunts';
import { huntTitle } from './wording';

export function Hunts(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const playingId = useHunting(({ playing }) => playing?.huntId);
  return (
    <Loaded query={useHunts()}>
      {(hunts) =>
        hunts.length === 0 ? (
          <Notice icon={Compass} title={t('compete.hunt.none')} text={t('compete.comeBack')} />
        ) : (
          <>
            <View>
              {hunts.map((hunt) => (
                <ContestRow
                  key={hunt.id}
                  badgeId="treasureFinder"
                  legend={hunt.id === playingId ? t('compete.hunt.playing') : endOf(hunt, t, format)}
                  title={huntTitle(hunt, t)}
                  points={hunt.points}
                  share={hunt.reachedIndex / hunt.checkpointCount}
                  progress={t('compete.hunt.progress', { value: hunt.reachedIndex, target: hunt.checkpointCount })}
                  onPress={() => navigation.navigate('Hunt', { id: hunt.id })}
                />
              ))}
            </View>
            <Text variant="small" face="italic" color="inkSoft">
              {t('compete.hunt.hint')}
            </Text>
          </>
        )
      }
    </Loaded>
  );
}
