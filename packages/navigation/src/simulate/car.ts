import type { Fix } from '@scenic/core/geo/fix';
import type { LatLng } from '@scenic/core/geo/latLng';
import { bearingAt, pointAt } from '@scenic/core/geo/line';
import { RAD_PER_DEG, turnDeg } from '@scenic/core/geo/measure';
import { kmhToMps } from '@scenic/core/units';
import { plannedSpeedMps, type Route } from '../route/route';
import { spanAt } from '../route/search';

const MPS2 = { speedingUp: 1.5, braking: 2, cornering: 2.5 };
const CRAWL_MPS = 3;
/** The planned speed is an average over bends and junctions, so the straights are quicker. */
const STRAIGHT_FACTOR = 1.25;
const LOOK_EVERY_M = 10;
const PACE_OVER_M = 1000;

export interface Car {
  readonly alongM: number;
  readonly speedMps: number;
}

export const PARKED_AT_START: Car = { alongM: 0, speedMps: 0 };

function cornerSpeedMps({ line }: Route, atM: number): number {
  if (atM >= line.lengthM - LOOK_EVERY_M) return CRAWL_MPS;
  const [before, after] = [-LOOK_EVERY_M, LOOK_EVERY_M].map((byM) => bearingAt(line, Math.max(0, atM + byM)));
  const radiusM = (2 * LOOK_EVERY_M) / (Math.abs(turnDeg(before, after)) * RAD_PER_DEG);
  return Math.sqrt(MPS2.cornering * radiusM);
}

/** One second of a careful driver, who keeps to the limit and brakes in time for each corner. */
export function driveOneSecond(route: Route, { alongM, speedMps }: Car): Car {
  const { line, directions } = route;
  const paceMps = plannedSpeedMps(route, { fromM: alongM - PACE_OVER_M / 2, toM: alongM + PACE_OVER_M / 2 });
  const limitMps = kmhToMps(spanAt(directions.speedLimits ?? [], alongM)?.kmh ?? Infinity);
  const cruiseMps = Math.max(speedMps - MPS2.braking, Math.min(paceMps * STRAIGHT_FACTOR, limitMps));
  let nextMps = Math.min(speedMps + MPS2.speedingUp, cruiseMps);
  for (let aheadM = 0; aheadM <= nextMps + nextMps ** 2 / (2 * MPS2.braking); aheadM += LOOK_EVERY_M) {
    const brakingM = Math.max(0, aheadM - speedMps);
    nextMps = Math.min(nextMps, Math.sqrt(cornerSpeedMps(route, alongM + aheadM) ** 2 + 2 * MPS2.braking * brakingM));
  }
  nextMps = Math.max(CRAWL_MPS, nextMps);
  const nextM = Math.min(line.lengthM, alongM + (speedMps + nextMps) / 2);
  return { alongM: nextM, speedMps: nextM < line.lengthM ? nextMps : 0 };
}

export const perfectFix = ({ lat, lng }: LatLng, atMs: number, speedMps: number, headingDeg: number): Fix => ({
  lat,
  lng,
  atMs,
  accuracyM: 5,
  speedMps,
  headingDeg,
});

export const fixOfCar = ({ line }: Route, { alongM, speedMps }: Car, atMs: number): Fix =>
  perfectFix(pointAt(line, alongM), atMs, speedMps, bearingAt(line, alongM));
