import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { GuestInvitation } from '../account/GuestInvitation';
import { RecordButton } from '../drives/record/RecordButton';
import { useFlags } from '../flags/flagsStore';
import { space } from '../theme/tokens';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Challenges } from './challenges/Challenges';
import { Hunts } from './hunts/Hunts';
import { Leaderboard } from './leaderboard/Leaderboard';

const TABS = ['challenges', 'hunts', 'leaderboard'] as const;

export function CompeteScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const hasHunts = useFlags(({ treasureHunts }) => treasureHunts);
  const [chosen, setChosen] = useState<(typeof TABS)[number]>('challenges');
  const tabs = TABS.filter((name) => hasHunts || name !== 'hunts');
  const tab = tabs.includes(chosen) ? chosen : 'challenges';
  return (
    <Screen isTab title={t('compete.title')}>
      <View style={styles.body}>
        <Segmented
          options={tabs.map((value) => ({ value, label: t(`compete.tabs.${value}`) }))}
          value={tab}
          onChange={setChosen}
        />
        {tab === 'challenges' && (
          <>
            <Challenges />
            <RecordButton />
          </>
        )}
        {tab === 'hunts' && <Hunts />}
        {tab === 'leaderboard' && (profile ? <Leaderboard profile={profile} /> : <GuestInvitation />)}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md } });
