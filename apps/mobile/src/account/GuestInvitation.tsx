import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';
import { whenSignedIn } from './welcomeFlow';

export function GuestInvitation(): ReactNode {
  const { t } = useTranslation();
  const action = { kind: 'primary', label: t('account.signIn'), onPress: () => whenSignedIn(() => {}) } as const;
  return <Notice icon={UserRound} title={t('account.guest.title')} text={t('account.guest.text')} action={action} />;
}
