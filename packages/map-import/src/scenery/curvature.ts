import { RAD_PER_DEG } from '@scenic/core/geo/measure';

/** A road's shape in metres on a local plane. */
export interface PlaneLine {
  readonly eastM: readonly number[];
  readonly northM: readonly number[];
}

/** A node nearer than this to the one before, or to the straight line past it, says how the road was traced. */
const WOBBLE = { apartM: 14, asideM: 1.2 };
/** A corner drawn with one node stands for a curve that reaches at most this far to each side. */
const CORNER_REACH_M = 60;
/** Wider than `noticed`, nobody steers. A bend of the `typical` radius counts for its own length. */
const RADIUS_M = { noticed: 260, typical: 160 };
const TIGHTEST_WEIGHT = 2;

function weightOf(radiusM: number): number {
  const { noticed, typical } = RADIUS_M;
  if (radiusM > typical) return Math.max(0, (noticed - radiusM) / (noticed - typical));
  return Math.min(TIGHTEST_WEIGHT, (typical / radiusM) ** 0.4);
}

function withoutWobble({ eastM, northM }: PlaneLine): number[] {
  const last = eastM.length - 1;
  const kept = [0];
  for (let i = 1, before = 0; i < last; i++) {
    const [x, y] = [eastM[i] - eastM[before], northM[i] - northM[before]];
    const [nextX, nextY] = [eastM[i + 1] - eastM[before], northM[i + 1] - northM[before]];
    const apartM = Math.sqrt(x * x + y * y);
    const asideM = Math.abs(x * nextY - y * nextX) / Math.sqrt(nextX * nextX + nextY * nextY);
    if (apartM >= CORNER_REACH_M || (apartM >= WOBBLE.apartM && !(asideM < WOBBLE.asideM))) kept.push((before = i));
  }
  return [...kept, last];
}

/** A point at which the line changes direction; `turnDeg` is positive to the left. */
export interface Corner {
  readonly point: number;
  readonly alongM: number;
  readonly turnDeg: number;
  /** The weighted metres in bends around it: 0 where the road is as good as straight. */
  readonly bendM: number;
}

export function cornersOf(line: PlaneLine): Corner[] {
  const { eastM, northM } = line;
  const kept = withoutWobble(line);
  const corners: Corner[] = [];
  for (let k = 1, alongM = 0; k < kept.length - 1; k++) {
    const [before, point, after] = [kept[k - 1], kept[k], kept[k + 1]];
    const [inX, inY] = [eastM[point] - eastM[before], northM[point] - northM[before]];
    const [outX, outY] = [eastM[after] - eastM[point], northM[after] - northM[point]];
    const [inM, outM] = [Math.sqrt(inX * inX + inY * inY), Math.sqrt(outX * outX + outY * outY)];
    const angle = Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
    const curveM = Math.min(CORNER_REACH_M, inM / 2) + Math.min(CORNER_REACH_M, outM / 2);
    const bendM = angle === 0 ? 0 : curveM * weightOf(curveM / Math.abs(angle));
    corners.push({ point, alongM: (alongM += inM), turnDeg: angle / RAD_PER_DEG, bendM });
  }
  return corners;
}

const BEND_DEG = 30;
const HAIRPIN = { turnDeg: 140, withinM: 110 };

export interface Bend {
  /** The point in its middle, or in the middle of its hairpin. */
  readonly point: number;
  readonly isHairpin: boolean;
}

function bendOf(corners: readonly Corner[]): Bend | undefined {
  const middle = (first: number, last: number) => corners[(first + last) >> 1].point;
  let [sumDeg, recentDeg, first] = [0, 0, 0];
  for (const [last, { turnDeg, alongM }] of corners.entries()) {
    sumDeg += Math.abs(turnDeg);
    recentDeg += Math.abs(turnDeg);
    while (alongM - corners[first].alongM > HAIRPIN.withinM) recentDeg -= Math.abs(corners[first++].turnDeg);
    if (recentDeg >= HAIRPIN.turnDeg) return { point: middle(first, last), isHairpin: true };
  }
  return sumDeg >= BEND_DEG ? { point: middle(0, corners.length - 1), isHairpin: false } : undefined;
}

/** A bend turns one way, with no straight in it. */
export function bendsAmong(corners: readonly Corner[]): Bend[] {
  const runs: Corner[][] = [];
  corners.forEach((corner, i) => {
    if (corner.bendM === 0) return;
    const before = corners[i - 1];
    const goesOn =
      before?.bendM > 0 && before.turnDeg * corner.turnDeg > 0 && corner.alongM - before.alongM <= 2 * CORNER_REACH_M;
    if (goesOn) runs[runs.length - 1].push(corner);
    else runs.push([corner]);
  });
  return runs.flatMap((run) => bendOf(run) ?? []);
}
