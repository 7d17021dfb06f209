import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { whenSignedIn } from '../account/welcomeFlow';
import { MyClubs } from '../clubs/MyClubs';
import { useUnreadMessages } from '../clubs/useUnreadMessages';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { space } from '../theme/tokens';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Feed } from './Feed';

const PARTS = ['feed', 'clubs'] as const;

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const [part, setPart] = useState<(typeof PARTS)[number]>('feed');
  const unread = useUnreadMessages();
  if (!profile) {
    const signIn = { kind: 'primary', label: t('account.signIn'), onPress: () => whenSignedIn(() => {}) } as const;
    return (
      <Screen isTab title={t('feed.community')}>
        <Notice icon={Users} title={t('feed.guest.title')} text={t('feed.guest.text')} action={signIn} />
      </Screen>
    );
  }
  const options = PARTS.map((value) => ({
    value,
    label: t(`feed.part.${value}`) + (value === 'clubs' && unread > 0 ? ` (${unread})` : ''),
  }));
  return (
    <Screen isTab scrolls={false} title={t('feed.community')} actions={<NotificationsButton />}>
      <View style={styles.switch}>
        <Segmented options={options} value={part} onChange={setPart} />
      </View>
      {part === 'feed' ? <Feed /> : <MyClubs />}
    </Screen>
  );
}

const styles = StyleSheet.create({ switch: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
