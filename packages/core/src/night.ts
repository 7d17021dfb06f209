import type { LatLng } from './geo/latLng';
import { RAD_PER_DEG } from './geo/measure';

/** The sun's upper edge meets the horizon, refraction included, when its centre is this low. */
const SUNSET_ALTITUDE_DEG = -0.833;
const STEP_MS = 10 * 60_000;
const DAY_MS = 24 * 60 * 60_000;
const J2000_MS = Date.UTC(2000, 0, 1, 12);

const sin = (degrees: number) => Math.sin(degrees * RAD_PER_DEG);
const cos = (degrees: number) => Math.cos(degrees * RAD_PER_DEG);

/** The usual low-precision solar position, good to about a hundredth of a degree. */
function sinOfSunAltitude({ lat, lng }: LatLng, atMs: number): number {
  const days = (atMs - J2000_MS) / DAY_MS;
  const anomalyDeg = 357.528 + 0.9856003 * days;
  const longitudeDeg = 280.46 + 0.9856474 * days + 1.915 * sin(anomalyDeg) + 0.02 * sin(2 * anomalyDeg);
  const tiltDeg = 23.439 - 0.0000004 * days;
  const siderealDeg = 280.4606 + 360.98564737 * days + lng;
  const towardMeridian = cos(siderealDeg) * cos(longitudeDeg) + sin(siderealDeg) * cos(tiltDeg) * sin(longitudeDeg);
  return sin(lat) * sin(tiltDeg) * sin(longitudeDeg) + cos(lat) * towardMeridian;
}

/** From sunset to sunrise. It asks where the sun is, so polar days and nights need no rule of their own. */
export const isNight = (position: LatLng, atMs: number): boolean =>
  sinOfSunAltitude(position, atMs) < sin(SUNSET_ALTITUDE_DEG);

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
