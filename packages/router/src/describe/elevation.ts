import { ELEVATION_STEP_M, type Span } from '@scenic/core/routing/directions';

/** A hole in the terrain data up to this long is bridged; a longer one stays unknown. */
const MAX_VOID_M = 2000;
/** Terrain cells are about 90 m wide, so this close to a portal or abutment they show the hill or the gorge. */
const PORTAL_M = 60;
/** A bell curve with a standard deviation of two samples, from its centre outward. */
const SMOOTHING = [0.2042, 0.1802, 0.1238, 0.0663, 0.0276];
/** A smaller hump or dip is within the error of the terrain data. */
const MIN_SWING_M = 8;

export interface RawProfile {
  readonly pointAtM: Float64Array;
  /** The height of the ground at each point; NaN where unknown. */
  readonly pointHeightM: Float32Array;
  /** Tunnels, bridges and ferries, in order: where the road is not on the ground. */
  readonly offGround: readonly Span[];
  /** Jumps in an imported track, which are not climbed. */
  readonly gaps: readonly Span[];
}

/** Samples the ground, running straight across structures and short voids, and level out to the line's ends. */
function sampleGround({ pointAtM, pointHeightM, offGround }: RawProfile): Float64Array {
  const lengthM = pointAtM[pointAtM.length - 1];
  const heights = new Float64Array(Math.floor(lengthM / ELEVATION_STEP_M) + 1).fill(NaN);
  let sample = 0;
  let span = 0;
  let knownAtM = 0;
  let knownHeightM = NaN;
  let voidM = 0;
  for (let i = 0; i < pointAtM.length; i++) {
    const atM = pointAtM[i];
    const heightM = pointHeightM[i];
    while (span < offGround.length && offGround[span].toM + PORTAL_M <= atM && offGround[span].toM < lengthM) span++;
    if (span < offGround.length && (atM > offGround[span].fromM - PORTAL_M || offGround[span].fromM === 0)) continue;
    if (Number.isNaN(heightM)) {
      voidM += i > 0 ? atM - pointAtM[i - 1] : 0;
      continue;
    }
    for (; sample * ELEVATION_STEP_M <= atM; sample++) {
      const fromHeightM = Number.isNaN(knownHeightM) ? heightM : knownHeightM;
      const slope = (heightM - fromHeightM) / (atM - knownAtM) || 0;
      if (voidM <= MAX_VOID_M) heights[sample] = fromHeightM + slope * (sample * ELEVATION_STEP_M - knownAtM);
    }
    knownAtM = atM;
    knownHeightM = heightM;
    voidM = 0;
  }
  return voidM <= MAX_VOID_M ? heights.fill(knownHeightM, sample) : heights;
}

/** Mirrors the run through its end points, so that they and any steady slope stay as they are. */
function smooth(run: Float64Array): void {
  const raw = run.slice();
  const last = raw.length - 1;
  for (let i = 1; i < last; i++) {
    let sum = SMOOTHING[0] * raw[i];
    for (let k = 1; k < SMOOTHING.length; k++) {
      const before = i >= k ? raw[i - k] : 2 * raw[0] - raw[Math.min(last, k - i)];
      const after = i + k <= last ? raw[i + k] : 2 * raw[last] - raw[Math.max(0, 2 * last - i - k)];
      sum += SMOOTHING[k] * (before + after);
    }
    run[i] = sum;
  }
}

function makeMonotonic(run: Float64Array, from: number, to: number): void {
  const rises = run[to] > run[from];
  for (let i = from + 1; i < to; i++) {
    run[i] = rises ? Math.min(run[to], Math.max(run[i - 1], run[i])) : Math.max(run[to], Math.min(run[i - 1], run[i]));
  }
}

/** Keeps the summits and valleys that stand out, and lets the road only rise or only fall between them. */
function flattenRipples(run: Float64Array): void {
  let [turn, highest, lowest, trend] = [0, 0, 0, 0];
  for (let i = 1; i < run.length; i++) {
    if (run[i] > run[highest]) highest = i;
    if (run[i] < run[lowest]) lowest = i;
    const falls = trend >= 0 && run[highest] - run[i] >= MIN_SWING_M;
    const rises = trend <= 0 && run[i] - run[lowest] >= MIN_SWING_M;
    if (!falls && !rises) continue;
    const nextTurn = falls ? highest : lowest;
    makeMonotonic(run, turn, nextTurn);
    [turn, highest, lowest, trend] = [nextTurn, i, i, falls ? -1 : 1];
  }
  makeMonotonic(run, turn, run.length - 1);
}

/** Smoothing bends the slopes on both sides into a long structure, which is straight. */
function straighten(heights: Float64Array, { fromM, toM }: Span): void {
  const from = Math.floor(fromM / ELEVATION_STEP_M);
  const to = Math.min(heights.length - 1, Math.ceil(toM / ELEVATION_STEP_M));
  const rise = (heights[to] - heights[from]) / (to - from);
  if (!Number.isNaN(rise)) for (let i = from + 1; i < to; i++) heights[i] = heights[from] + rise * (i - from);
}

function forEachKnownRun(heights: Float64Array, change: (run: Float64Array) => void): void {
  for (let from = 0, to = 0; to <= heights.length; to++) {
    if (to < heights.length && !Number.isNaN(heights[to])) continue;
    if (to - from > 2) change(heights.subarray(from, to));
    from = to + 1;
  }
}

/** The road's height every 100 m, in whole metres; null where unknown. */
export function cleanElevation(profile: RawProfile): (number | null)[] {
  const heights = sampleGround(profile);
  if (profile.offGround.length > 0 && heights.every(Number.isNaN)) {
    // A line that is all tunnel has only its ends to go by, and the lower is nearer the road.
    heights.fill(Math.min(profile.pointHeightM[0], profile.pointHeightM[profile.pointHeightM.length - 1]));
  }
  for (const { fromM, toM } of profile.gaps) {
    heights.fill(NaN, Math.ceil(fromM / ELEVATION_STEP_M), Math.ceil(toM / ELEVATION_STEP_M));
  }
  forEachKnownRun(heights, smooth);
  for (const span of profile.offGround) straighten(heights, span);
  forEachKnownRun(heights, flattenRipples);
  const elevation: (number | null)[] = [];
  for (let i = 0; i < heights.length; i++) elevation.push(Number.isNaN(heights[i]) ? null : Math.round(heights[i]) | 0);
  return elevation;
}
