import { Refusal } from '../api/errors';
import { type Fix, isReachable } from '../geo/fix';
import { distanceM } from '../geo/measure';
import { withoutJitter } from './jitter';

/** Worse than this is a position from a mast, not from satellites. */
const WORST_ACCURACY_M = 60;
/** A receiver may be lost for a few fixes, or correct itself by some way after a tunnel. More is not a receiver's doing. */
const GLITCH = { fixesInARow: 5, shareOfFixes: 0.1, correctionM: 1000 };
/** Long enough that the noise of single fixes does not show as speed. */
const SPEED_SPAN_MS = 10_000;

/** Longer than any road tunnel. Such a step between two fixes was a ferry, a flight or a pause, and not a drive. */
const MAX_UNSEEN_M = 30_000;

/** What a list of timed fixes says about a drive. */
export interface Track {
  /** The line that was driven, with each stop as one point. */
  points: Fix[];
  distanceM: number;
  topSpeedMps: number;
  startMs: number;
  endMs: number;
}

function teleport(from: Fix, to: Fix): Refusal {
  const [km, s] = [distanceM(from, to) / 1000, Math.abs(to.atMs - from.atMs) / 1000];
  return new Refusal('DRIVE_TELEPORTS', `The drive teleports: it jumps ${km.toFixed(1)} km in ${Math.round(s)} s`);
}

/** A locked phone delivers fixes late, and some of them twice. */
export function inTimeOrder(fixes: readonly Fix[]): Fix[] {
  const distinct = new Map(fixes.map((fix) => [`${fix.atMs} ${fix.lat} ${fix.lng}`, fix]));
  return [...distinct.values()].sort((a, b) => a.atMs - b.atMs);
}

function reachableRuns(fixes: Fix[]): Fix[][] {
  const runs: Fix[][] = [];
  fixes.forEach((fix, i) => {
    if (i === 0 || !isReachable(fixes[i - 1], fix)) runs.push([]);
    runs[runs.length - 1].push(fix);
  });
  return runs;
}

/** The fixes that carry on from `start`, in either direction of time. */
function carryOn(start: Fix, runs: Fix[][]): Fix[] {
  let last = start;
  return runs.flatMap((run) => {
    if (!isReachable(last, run[0])) {
      if (run.length <= GLITCH.fixesInARow) return [];
      if (distanceM(last, run[0]) > GLITCH.correctionM) throw teleport(last, run[0]);
    }
    last = run[run.length - 1];
    return run;
  });
}

/** Works outward from the longest run, since the very first fix may be the stray one. */
function withoutStrays(fixes: Fix[]): Fix[] {
  const runs = reachableRuns(fixes);
  const at = runs.reduce((longest, run, i) => (run.length > runs[longest].length ? i : longest), 0);
  const main = runs[at];
  const earlier = runs.slice(0, at).map((run) => [...run].reverse());
  const kept = [
    ...carryOn(main[0], earlier.reverse()).reverse(),
    ...main,
    ...carryOn(main[main.length - 1], runs.slice(at + 1)),
  ];
  // One stray fix makes two breaks.
  const glitches = Math.max(fixes.length - kept.length, (runs.length - 1) / 2);
  const allowed = kept.length < 3 ? 0 : Math.max(1, GLITCH.shareOfFixes * fixes.length);
  if (glitches > allowed) throw teleport(runs[0][runs[0].length - 1], runs[1][0]);
  return kept;
}

/** The speed held over two spans in a row, so that a correction of the position does not count. */
function topSpeedMps(points: Fix[]): number {
  let [top, before, from] = [0, Infinity, points[0]];
  for (const point of points) {
    if (point.atMs - from.atMs < SPEED_SPAN_MS) continue;
    const speed = (1000 * distanceM(from, point)) / (point.atMs - from.atMs);
    if (before < Infinity) top = Math.max(top, Math.min(before, speed));
    [before, from] = [speed, point];
  }
  return top;
}

/** Small hops can each be within a receiver's error, and add up to a flight. */
function refuseFlight(points: Fix[]): void {
  let from = points[0];
  for (const point of points) {
    if (point.atMs - from.atMs < 3 * SPEED_SPAN_MS && point !== points[points.length - 1]) continue;
    if (!isReachable(from, point) && distanceM(from, point) > 2 * GLITCH.correctionM) throw teleport(from, point);
    from = point;
  }
}

export function drivenDistanceM(points: readonly Fix[]): number {
  const stepsM = points.slice(1).map((point, i) => distanceM(points[i], point));
  return stepsM.reduce((sum, stepM) => sum + (stepM <= MAX_UNSEEN_M ? stepM : 0), 0);
}

/** Drops what a receiver gets wrong, and refuses what no vehicle could have driven. Needs at least one fix. */
export function judgeTrack(fixes: readonly Fix[]): Track {
  const ordered = inTimeOrder(fixes);
  const accurate = ordered.filter(({ accuracyM }) => accuracyM <= WORST_ACCURACY_M);
  const kept = withoutStrays(accurate.length > 0 ? accurate : ordered.slice(0, 1));
  refuseFlight(kept);
  const points = withoutJitter(kept);
  return {
    points,
    distanceM: drivenDistanceM(points),
    topSpeedMps: topSpeedMps(points),
    startMs: kept[0].atMs,
    endMs: kept[kept.length - 1].atMs,
  };
}
