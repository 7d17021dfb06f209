import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useProfile } from '../account/accountStore';
import { whenSignedIn } from '../account/welcomeFlow';
import { useIsOnline } from '../api/connection';
import { i18n } from '../i18n/i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { toast } from '../ui/toast';
import { queueDrive, type WaitingDrive } from './driveQueue';

function sendAsMine(drive: WaitingDrive): void {
  const accountId = drive.accountId ?? useAccount.getState().profile?.id ?? null;
  queueDrive({ ...drive, accountId, refusal: undefined }).catch(() => toast(i18n.t('common.keepFailed')));
}

/** Why the server does not have this drive yet, and what the driver can do about it. */
export function WaitingNote({ drive }: { drive: WaitingDrive }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const send = () => whenSignedIn(() => sendAsMine(drive));
  if (drive.refusal) {
    return (
      <Banner
        icon={TriangleAlert}
        color="accent"
        title={t('drives.waiting.refused')}
        text={t(`drives.refusal.${drive.refusal}`)}
      >
        {drive.refusal === 'DRIVE_IN_FUTURE' && <Button label={t('common.retry')} onPress={send} />}
      </Banner>
    );
  }
  if (!profile || !drive.accountId) {
    return (
      <Banner icon={UserRound} color="inkSoft" text={t('drives.waiting.guestText')}>
        <Button label={t('drives.waiting.claim')} onPress={send} />
      </Banner>
    );
  }
  return (
    <Banner
      icon={CloudUpload}
      color={isOnline ? 'inkSoft' : 'caution'}
      text={t(isOnline ? 'drives.waiting.sending' : 'drives.waiting.offline')}
    />
  );
}
