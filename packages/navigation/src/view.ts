import type { LatLng } from '@scenic/core/geo/latLng';
import { bearingAt, pointAt } from '@scenic/core/geo/line';
import { bearingDeg, distanceM, turnDeg } from '@scenic/core/geo/measure';
import type { Highlight } from '@scenic/core/routing/directions';
import type { Manoeuvre } from './route/manoeuvres';
import { roadBetweenM, secondsAt } from './route/route';
import { firstIndex, spanAt } from './route/search';
import { MOVING_MPS, PASSED_AFTER_M, STALE_AFTER_MS } from './rules';
import type { NavState } from './state';
import { smoothedSpeedMps } from './track/motion';

/** Two manoeuvres this close are told together. */
const CLOSE = { leastM: 100, seconds: 9 };

export const shownAlongM = ({ estimatedM, alongM }: NavState): number => estimatedM ?? alongM;

export const remainingM = (state: NavState, toM = state.route.line.lengthM): number =>
  roadBetweenM(state.route, shownAlongM(state), toM);

export const remainingS = (state: NavState, toM = state.route.line.lengthM): number =>
  Math.max(0, secondsAt(state.route, toM) - secondsAt(state.route, shownAlongM(state)));

export const hasSignal = ({ motion, nowMs }: NavState): boolean =>
  motion.fix !== null && nowMs - motion.fix.atMs <= STALE_AFTER_MS;

/** The mean of the last three samples; null once they are stale. */
export const speedMps = (state: NavState): number | null => (hasSignal(state) ? smoothedSpeedMps(state.motion) : null);

export const isMoving = (state: NavState): boolean => (speedMps(state) ?? 0) > MOVING_MPS || state.estimatedM !== null;

export const isOnLine = ({ guesses, deviation }: NavState): boolean =>
  guesses.length > 0 && (!deviation || deviation.kind === 'wrongWay');

/** Only what the map states, and only for the road that the driver is on. */
export const speedLimitKmh = (state: NavState): number | undefined =>
  isOnLine(state) ? spanAt(state.route.directions.speedLimits ?? [], shownAlongM(state))?.kmh : undefined;

export const isOnUnmappedRoad = (state: NavState): boolean =>
  spanAt(state.route.directions.unmatched ?? [], shownAlongM(state)) !== undefined;

function isDue({ doneStopsAtM }: NavState, { type, isEnd, atM }: Manoeuvre): boolean {
  return type !== 'depart' && (type !== 'arrive' || isEnd === true || !doneStopsAtM.includes(atM));
}

export function nextManoeuvreIndex(state: NavState): number {
  const { manoeuvres } = state.route;
  const passedM = shownAlongM(state) - PASSED_AFTER_M;
  let next = firstIndex(manoeuvres, ({ atM }) => atM > passedM);
  while (next < manoeuvres.length && !isDue(state, manoeuvres[next])) next++;
  return Math.min(next, manoeuvres.length - 1);
}

export const nextManoeuvre = (state: NavState): Manoeuvre => state.route.manoeuvres[nextManoeuvreIndex(state)];

/** The index of the manoeuvre that follows too closely to wait for its own turn. */
export function closeFollowerIndex(state: NavState, index: number): number | undefined {
  const { manoeuvres } = state.route;
  const withinM = Math.max(CLOSE.leastM, CLOSE.seconds * (smoothedSpeedMps(state.motion) ?? 0));
  for (let i = index + 1; manoeuvres[i]?.atM - manoeuvres[index].doneAtM <= withinM; i++) {
    if (manoeuvres[i].type !== 'exit roundabout' && isDue(state, manoeuvres[i])) return i;
  }
  return undefined;
}

export function thenManoeuvre(state: NavState): Manoeuvre | undefined {
  const index = closeFollowerIndex(state, nextManoeuvreIndex(state));
  return index === undefined ? undefined : state.route.manoeuvres[index];
}

/** The step that led onto the present road. */
export function lastManoeuvre(state: NavState): Manoeuvre | undefined {
  const { manoeuvres } = state.route;
  let last = nextManoeuvreIndex(state) - 1;
  while (manoeuvres[last]?.type === 'arrive') last--;
  return manoeuvres[last];
}

export const nextPass = (state: NavState): Highlight | undefined =>
  state.route.passes.at(firstIndex(state.route.passes, ({ atM }) => atM > shownAlongM(state)));

/** Where to draw the driver: on the line while they follow it, and at the fix otherwise. */
export function placeOf(state: NavState): LatLng & { headingDeg: number } {
  const { route, motion, deviation } = state;
  if (motion.fix && !isOnLine(state))
    return { lat: motion.fix.lat, lng: motion.fix.lng, headingDeg: motion.courseDeg ?? 0 };
  const atM = shownAlongM(state);
  const headingDeg = bearingAt(route.line, atM, 30);
  return { ...pointAt(route.line, atM), headingDeg: deviation ? (headingDeg + 180) % 360 : headingDeg };
}

/** The line as the crow flies. `turnDeg` is relative to the driver's course, positive to the right. */
export function pointerToLine({ deviation, motion }: NavState): { distanceM: number; turnDeg: number } | undefined {
  if (!deviation || deviation.kind === 'wrongWay' || !motion.fix) return undefined;
  return {
    distanceM: distanceM(motion.fix, deviation.target),
    turnDeg: turnDeg(motion.courseDeg ?? 0, bearingDeg(motion.fix, deviation.target)),
  };
}
