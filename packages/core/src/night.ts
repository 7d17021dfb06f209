import { getPosition } from 'suncalc';
import type { LatLng } from './geo/latLng';

/** The sun sets with its centre 0.833° below the horizon, and suncalc adds 0.484° of refraction there. */
const SUNSET_ALTITUDE_DEG = -0.833 + 0.484;
const STEP_MS = 10 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

/** From sunset to sunrise. It asks where the sun is, so polar days and nights need no rule of their own. */
export const isNight = ({ lat, lng }: LatLng, atMs: number): boolean =>
  getPosition(new Date(atMs), lat, lng).altitude < SUNSET_ALTITUDE_DEG;

/** The next sunset or sunrise, to the second; null if there is none within a day. */
export function nextNightChangeMs(position: LatLng, atMs: number): number | null {
  const isNightNow = isNight(position, atMs);
  let afterMs = atMs + STEP_MS;
  for (; isNight(position, afterMs) === isNightNow; afterMs += STEP_MS) {
    if (afterMs > atMs + DAY_MS) return null;
  }
  for (let spanMs = STEP_MS / 2; spanMs > 500; spanMs /= 2) {
    if (isNight(position, afterMs - spanMs) !== isNightNow) afterMs -= spanMs;
  }
  return Math.round(afterMs);
}
