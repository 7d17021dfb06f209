import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('common.tabs.profile')}>
      {null}
    </Screen>
  );
}
