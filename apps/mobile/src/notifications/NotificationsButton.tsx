import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellDot from 'lucide-react-native/icons/bell-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { useUnreadCount } from './polling';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={count > 0 ? BellDot : Bell}
      color={count > 0 ? 'accent' : 'ink'}
      label={count > 0 ? t('notifications.unread', { count }) : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
