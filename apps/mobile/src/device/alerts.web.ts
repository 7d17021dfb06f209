import type { Alert, Alerts } from './alertTypes';

/** The longest wait that a timer can hold. */
const MAX_WAIT_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let handlers: Parameters<Alerts['start']>[0] | undefined;

const isAllowed = (): boolean => 'Notification' in window && Notification.permission === 'granted';

function show({ id, title, body, path }: Alert): void {
  if (!isAllowed() || handlers?.isQuiet()) return;
  try {
    new Notification(title, { body, tag: id }).onclick = () => {
      focus();
      handlers?.onOpen(path);
    };
  } catch {
    // Chrome on Android shows only a service worker's notifications. The list in the app still has it.
  }
}

/** A page cannot wake itself, so what is scheduled shows only while it is open. */
export const alerts: Alerts = {
  ask: async () => 'Notification' in window && (await Notification.requestPermission()) === 'granted',
  isAllowed: async () => isAllowed(),
  async raise(alert) {
    clearTimeout(timers.get(alert.id));
    const waitMs = (alert.at?.getTime() ?? 0) - Date.now();
    if (waitMs < MAX_WAIT_MS)
      timers.set(
        alert.id,
        setTimeout(() => show(alert), Math.max(0, waitMs)),
      );
  },
  cancel: async (id) => clearTimeout(timers.get(id)),
  cancelAll: async () => timers.forEach((timer) => clearTimeout(timer)),
  start: (given) => void (handlers = given),
};
