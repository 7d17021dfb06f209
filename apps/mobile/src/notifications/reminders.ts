import { alerts } from '../device/alerts';
import { i18n } from '../i18n/i18n';

/** Call it from the tap that makes an alert worth having, such as an RSVP. */
export const askToNotify = (): Promise<boolean> => alerts.ask(i18n.t('notifications.title')).catch(() => false);

/** Kept by the phone, since polling cannot wake a closed app. The same id again moves it. */
export async function scheduleReminder(
  id: string,
  at: Date,
  title: string,
  body: string,
  path = 'notifications',
): Promise<void> {
  if (at.getTime() <= Date.now()) return cancelReminder(id);
  // The list in the app gets the server's reminder even if this one fails.
  await alerts.raise({ id, at, title, body, path }).catch(() => {});
}

export const cancelReminder = (id: string): Promise<void> => alerts.cancel(id).catch(() => {});
