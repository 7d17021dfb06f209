import type { LatLng } from '@scenic/core/geo/latLng';
import { bearingDeg, distanceM, turnDeg } from '@scenic/core/geo/measure';
import { type Trace, tracePoint } from './trace';

/** Any nearer to the middle of the road, a place is on it. */
const BESIDE_M = 4;

/** On which side a place lies, seen along the line from one of its points. */
export function sideOfLine(trace: Trace, point: number, place: LatLng): 'left' | 'right' | undefined {
  const first = Math.max(0, Math.min(point, trace.latE6.length - 2));
  const from = tracePoint(trace, first);
  const offDeg = turnDeg(bearingDeg(from, tracePoint(trace, first + 1)), bearingDeg(from, place));
  const rightM = distanceM(from, place) * Math.sin((offDeg * Math.PI) / 180);
  return Math.abs(rightM) < BESIDE_M ? undefined : rightM > 0 ? 'right' : 'left';
}

/** The turn from the line `armM` before one point to the line `armM` after another; positive to the right. */
export function turnAcrossDeg(trace: Trace, entry: number, exit: number, armM: number): number {
  const { pointAtM } = trace;
  const last = pointAtM.length - 1;
  let [before, after] = [entry, exit];
  while (before > 0 && pointAtM[entry] - pointAtM[before] < armM) before--;
  while (after < last && pointAtM[after] - pointAtM[exit] < armM) after++;
  const headingDeg = (point: number) => bearingDeg(tracePoint(trace, point), tracePoint(trace, point + 1));
  return turnDeg(headingDeg(Math.min(before, last - 1)), headingDeg(Math.max(0, after - 1)));
}
