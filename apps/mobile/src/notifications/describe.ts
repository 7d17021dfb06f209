import type { Notification } from '@scenic/core/notifications/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Medal from 'lucide-react-native/icons/medal';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { i18n } from '../i18n/i18n';
import type { Glyph } from '../ui/Icon';

export interface Description {
  icon: Glyph;
  text: string;
  /** The screen that it is about, as in a link. */
  path: string;
  /** The phone has scheduled this one itself, so it goes in the list without a second alert. */
  isScheduled?: boolean;
}

export function describeNotification({ event, actor }: Notification): Description {
  const { t } = i18n;
  const name = actor?.displayName ?? '';
  switch (event.type) {
    case 'postComment':
      return { icon: MessageCircle, text: t('notifications.postComment', { name }), path: `posts/${event.postId}` };
    case 'groupDrive':
      return {
        icon: CalendarDays,
        text: t(`groupDrives.news.${event.news}`, { name, title: event.title }),
        path: `group-drives/${event.driveId}`,
        isScheduled: event.news === 'soon',
      };
    case 'badgeEarned':
      return {
        icon: Medal,
        text: t('portfolio.badgeEarned', { name: t(`portfolio.badge.${event.badgeId}`) }),
        path: 'badges',
      };
    case 'routeComment':
      return { icon: MessageCircle, text: t('notifications.routeComment', { name }), path: `routes/${event.routeId}` };
  }
}
