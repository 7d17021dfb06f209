import { onlineManager } from '@tanstack/react-query';

export const reconnected = (): Promise<void> =>
  new Promise((resolve) => {
    const stopWaiting = onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      stopWaiting();
      resolve();
    });
  });

/** For code that a page loads late: `lazy` would keep a failure until the page is reloaded. */
export const untilLoaded = <Module>(load: () => Promise<Module>): Promise<Module> =>
  load().catch(() => reconnected().then(() => untilLoaded(load)));
