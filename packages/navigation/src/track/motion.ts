import { type Fix, isReachable, REACH } from '@scenic/core/geo/fix';
import type { LatLng } from '@scenic/core/geo/latLng';
import { bearingDeg, distanceM } from '@scenic/core/geo/measure';
import { OFF_ROUTE, STALE_AFTER_MS } from '../rules';

const AGREEING_FIXES = 3;
/** Repeats in a batch are minutes old. A fix much older than that means that a clock was set. */
const CLOCK_CHANGE_MS = 3_600_000;
const SPEED_SAMPLES = 3;
/** Over a shorter way, noise would decide the direction. */
const COURSE_BASE_M = 12;
const SPEED_MISMATCH_M = 25;

/** What the fixes alone say, whatever the route. */
export interface Motion {
  readonly fix: Fix | null;
  readonly speedsMps: readonly number[];
  readonly topSpeedMps: number;
  /** From movement. A phone's own heading can be its compass, and a magnetic mount reverses that. */
  readonly courseDeg: number | null;
  readonly courseFrom: LatLng | null;
  /** Fixes out of reach of the last one, which agree with each other. */
  readonly doubted: readonly Fix[];
  /** The last move was much longer than its speed allows. */
  readonly didOutrunSpeed: boolean;
}

export const STANDSTILL: Motion = {
  fix: null,
  speedsMps: [],
  topSpeedMps: 0,
  courseDeg: null,
  courseFrom: null,
  doubted: [],
  didOutrunSpeed: false,
};

/** From one accepted fix to the next. */
export interface Move {
  readonly fix: Fix;
  readonly seconds: number;
  readonly straightM: number;
  /** By the reported speeds where there are any. */
  readonly travelM: number;
  readonly trustsSpeed: boolean;
  /** The fixes before it were wrong, or the vehicle was carried here. */
  readonly isLeap: boolean;
}

const reportedSpeed = ({ speedMps }: Fix) =>
  speedMps != null && speedMps >= 0 && speedMps <= REACH.mps ? speedMps : null;

const canReach = (from: Fix, to: Fix) => to.atMs > from.atMs && isReachable(from, to);

function advance(motion: Motion, fix: Fix, isLeap: boolean): { motion: Motion; move: Move } {
  const last = motion.fix ?? fix;
  const seconds = (fix.atMs - last.atMs) / 1000;
  const straightM = distanceM(last, fix);
  const isFresh = seconds * 1000 <= STALE_AFTER_MS;
  const reportedMps = reportedSpeed(fix);
  const speedMps = reportedMps ?? (seconds > 0 ? Math.min(REACH.mps, straightM / seconds) : null);
  const speedsMps = [...(isFresh ? motion.speedsMps : []), ...(speedMps === null ? [] : [speedMps])];
  const travelM =
    reportedMps === null ? straightM : ((reportedMps + (reportedSpeed(last) ?? reportedMps)) / 2) * seconds;
  const from = motion.courseFrom ?? last;
  const hasMoved = distanceM(from, fix) >= COURSE_BASE_M;
  const samples = speedsMps.slice(-SPEED_SAMPLES);
  return {
    move: { fix, seconds, straightM, travelM, trustsSpeed: !motion.didOutrunSpeed, isLeap },
    motion: {
      fix,
      speedsMps: samples,
      // A speed counts once it has been held for all the samples, which no single stray fix can feign.
      topSpeedMps: Math.max(motion.topSpeedMps, samples.length === SPEED_SAMPLES ? Math.min(...samples) : 0),
      courseDeg: hasMoved ? bearingDeg(from, fix) : motion.courseDeg,
      courseFrom: hasMoved ? fix : from,
      doubted: [],
      didOutrunSpeed: straightM > travelM + SPEED_MISMATCH_M,
    },
  };
}

/** Gives no move for a fix that is too vague, a repeat, or out of any vehicle's reach. */
export function observe(motion: Motion, fix: Fix): { motion: Motion; move?: Move } {
  const last = motion.fix;
  if (!(fix.accuracyM <= OFF_ROUTE.worstAccuracyM)) return { motion };
  if (!last || canReach(last, fix)) return advance(motion, fix, false);
  if (fix.atMs <= last.atMs && fix.atMs > last.atMs - CLOCK_CHANGE_MS) return { motion };

  const before = motion.doubted.at(-1);
  if (before?.atMs === fix.atMs) return { motion };
  if (!before || !canReach(before, fix)) return { motion: { ...motion, doubted: [fix] } };
  if (motion.doubted.length + 1 < AGREEING_FIXES) return { motion: { ...motion, doubted: [...motion.doubted, fix] } };
  return advance({ ...STANDSTILL, fix: before, topSpeedMps: motion.topSpeedMps }, fix, true);
}

export const smoothedSpeedMps = ({ speedsMps }: Motion): number | null =>
  speedsMps.length > 0 ? speedsMps.reduce((sum, mps) => sum + mps) / speedsMps.length : null;
