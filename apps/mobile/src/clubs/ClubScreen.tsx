import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { queries } from '../api/client';
import { Chat } from '../chat/Chat';
import { Feed } from '../feed/Feed';
import { ClubDrives } from '../groupDrives/ClubDrives';
import type { StackParams } from '../shell/screens';
import { size, space } from '../theme/tokens';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Members } from './Members';
import { isRefused, Unreachable } from './Unreachable';

const TABS = ['feed', 'drives', 'chat', 'members'] as const;

export function ClubScreen({ route: { params }, navigation }: NativeStackScreenProps<StackParams, 'Club'>): ReactNode {
  const { t } = useTranslation();
  const { clubId } = params;
  const tab = TABS.find((known) => known === params.tab) ?? 'feed';
  const enabled = useProfile() !== null;
  const { data: club, error, refetch } = useQuery(queries.clubs.get.queryOptions({ input: { clubId }, enabled }));
  useEffect(() => navigation.setOptions({ title: club?.name }), [navigation, club?.name]);
  if (!club || isRefused(error)) return <Unreachable title={t('clubs.club')} error={error} onRetry={refetch} />;

  const options = TABS.map((value) => {
    const unread = value === 'chat' && tab !== 'chat' && club.unreadCount > 0 ? ` (${club.unreadCount})` : '';
    return { value, label: t(`clubs.tabs.${value}`) + unread };
  });
  return (
    <Screen title={club.name} scrolls={false}>
      <View style={styles.tabs}>
        <Segmented options={options} value={tab} onChange={(next) => navigation.setParams({ tab: next })} />
      </View>
      {tab === 'feed' && <Feed clubId={clubId} />}
      {tab === 'drives' && <ClubDrives clubId={clubId} />}
      {tab === 'chat' && <Chat club={club} />}
      {tab === 'members' && <Members club={club} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
