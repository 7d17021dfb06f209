import type { Fix } from '@scenic/core/geo/fix';
import { distanceM } from '@scenic/core/geo/measure';

const BREAK = { fromMs: 5 * 60_000, belowMps: 2 };

/** The time from the first fix to the last, without the breaks in which the phone was off and went nowhere. */
export function drivingTimeS(track: readonly Fix[]): number {
  let totalMs = 0;
  for (let i = 1; i < track.length; i++) {
    const gapMs = Math.max(0, track[i].atMs - track[i - 1].atMs);
    const isBreak = gapMs > BREAK.fromMs && distanceM(track[i - 1], track[i]) < (BREAK.belowMps * gapMs) / 1000;
    if (!isBreak) totalMs += gapMs;
  }
  return totalMs / 1000;
}
