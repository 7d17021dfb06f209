import type { Fix } from '@scenic/core/geo/fix';
import { gps } from './gps';
import type { TrackingNotice } from './gpsTypes';

type Listener = (fixes: Fix[]) => void;

const listeners = new Map<Listener, TrackingNotice>();
let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time: stopping before a start has finished would leave the task running. */
function matchListeners(): Promise<void> {
  const change = lastChange.then(() => {
    const notice = [...listeners.values()].at(-1);
    if (!notice) return gps.stopTracking();
    return gps.startTracking((fixes) => listeners.forEach((_, listener) => listener(fixes)), notice);
  });
  lastChange = change.catch(() => undefined);
  return change;
}

/** The device has one location task. Guidance, a recording and a hunt share it, and it runs while any of them listens. */
export function startListening(listener: Listener, notice: TrackingNotice): Promise<void> {
  listeners.set(listener, notice);
  return matchListeners();
}

export async function stopListening(listener: Listener): Promise<void> {
  listeners.delete(listener);
  // A phone refuses to start the task again from the background, and it is running already.
  if (listeners.size === 0) await matchListeners();
}
