import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alerts } from './alertTypes';

const CHANNEL = 'default';

const pathOf = ({ notification }: Notifications.NotificationResponse): string =>
  String(notification.request.content.data?.path ?? '');

export const alerts: Alerts = {
  async ask(channelName) {
    // Android 13 shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async raise({ id, title, body, path, at }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
        : { channelId: CHANNEL },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  start({ isQuiet, onOpen }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: !isQuiet(),
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    Notifications.addNotificationResponseReceivedListener((response) => onOpen(pathOf(response)));
    const openedWith = Notifications.getLastNotificationResponse();
    Notifications.clearLastNotificationResponse();
    if (openedWith) onOpen(pathOf(openedWith));
  },
};
