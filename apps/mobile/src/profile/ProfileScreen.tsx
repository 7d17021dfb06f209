import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { GuestInvitation } from '../account/GuestInvitation';
import { RecordButton } from '../drives/record/RecordButton';
import { WaitingDrives } from '../drives/WaitingDrives';
import { MyRoutes } from '../library/MyRoutes';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { KeptRoutes } from '../offline/saved/KeptRoutes';
import { PortfolioSummary } from '../portfolio/PortfolioSummary';
import { useSettings } from '../settings/settingsStore';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { vehicleType, fuelType, drivingStyle } = useSettings();
  const summary = [
    t(`settings.vehicle.${vehicleType}`),
    t(`settings.fuel.${fuelType}`),
    t(`settings.style.${drivingStyle}`),
  ];
  return (
    <Screen isTab title={profile?.displayName ?? t('common.tabs.profile')} actions={profile && <NotificationsButton />}>
      {profile ? <PortfolioSummary profile={profile} /> : <GuestInvitation />}
      <RecordButton />
      <WaitingDrives />
      <View>
        <ListRow
          opens
          icon={Settings2}
          title={t('settings.title')}
          subtitle={summary.join(' · ')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          opens
          icon={CloudDownload}
          title={t('offline.list.title')}
          onPress={() => navigation.navigate('Downloads')}
        />
        <ListRow
          opens
          icon={BookOpen}
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </View>
      {profile && (
        <Section title={t('library.title')}>
          <MyRoutes />
        </Section>
      )}
      {!profile && <KeptRoutes />}
    </Screen>
  );
}
