import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/accountStore';
import { useFormat } from '../i18n/i18n';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { useWaitingDrives, type WaitingDrive } from './driveQueue';

/** Another account's drives stay on the device, unseen, until its driver signs in again. */
export function useOwnWaitingDrives(): WaitingDrive[] {
  const ownId = useProfile()?.id;
  return useWaitingDrives().drives.filter(({ accountId }) => accountId === null || accountId === ownId);
}

export function WaitingDrives(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const drives = useOwnWaitingDrives();
  if (drives.length === 0) return null;
  return (
    <Section title={t('drives.waiting.title')}>
      {drives.map(({ id, name, refusal, accountId, endedAtMs, drivenM }) => (
        <ListRow
          key={id}
          opens
          icon={refusal ? TriangleAlert : CloudUpload}
          iconColor={refusal ? 'accent' : 'caution'}
          title={name || t('drives.free')}
          subtitle={`${format.date(endedAtMs)} · ${t(`drives.waiting.${refusal ? 'refused' : accountId ? 'queued' : 'guest'}`)}`}
          value={format.distance(drivenM)}
          onPress={() => navigation.navigate('Drive', { driveId: id })}
        />
      ))}
    </Section>
  );
}
