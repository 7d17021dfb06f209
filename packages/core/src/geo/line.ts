import type { LatLng } from './latLng';
import { bearingDeg, distanceM, interpolate, M_PER_DEG_LAT, mPerDegLng } from './measure';

/** A line with the distance from its start to each of its points. */
export interface MeasuredLine {
  readonly points: readonly LatLng[];
  readonly pointAtM: Float64Array;
  readonly lengthM: number;
}

export interface LineProjection {
  readonly alongM: number;
  readonly offM: number;
}

export function measureLine(points: readonly LatLng[]): MeasuredLine {
  const pointAtM = new Float64Array(points.length);
  for (let i = 1; i < points.length; i++) pointAtM[i] = pointAtM[i - 1] + distanceM(points[i - 1], points[i]);
  return { points, pointAtM, lengthM: pointAtM[points.length - 1] ?? 0 };
}

/** The index of the point that starts the segment holding `atM`. */
export function segmentAt({ pointAtM }: MeasuredLine, atM: number): number {
  let low = 0;
  let high = pointAtM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (pointAtM[middle] <= atM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function pointAt(line: MeasuredLine, atM: number): LatLng {
  const i = segmentAt(line, atM);
  const segmentM = line.pointAtM[i + 1] - line.pointAtM[i];
  if (!(segmentM > 0)) return line.points[i];
  const fraction = Math.min(1, Math.max(0, (atM - line.pointAtM[i]) / segmentM));
  return interpolate(line.points[i], line.points[i + 1], fraction);
}

/** Taken over `spanM`, so that one short segment does not swing it. */
export function bearingAt(line: MeasuredLine, atM: number, spanM = 20): number {
  return bearingDeg(pointAt(line, atM - spanM / 2), pointAt(line, atM + spanM / 2));
}

export function sliceLine(line: MeasuredLine, fromM: number, toM: number): LatLng[] {
  const inner = line.points.slice(segmentAt(line, fromM) + 1, segmentAt(line, toM) + 1);
  return [pointAt(line, fromM), ...inner, pointAt(line, toM)];
}

export function projectOntoSegment(line: MeasuredLine, segment: number, point: LatLng): LineProjection {
  const a = line.points[segment];
  const b = line.points[segment + 1] ?? a;
  const eastScale = mPerDegLng(point.lat);
  const ax = (a.lng - point.lng) * eastScale;
  const ay = (a.lat - point.lat) * M_PER_DEG_LAT;
  const dx = (b.lng - a.lng) * eastScale;
  const dy = (b.lat - a.lat) * M_PER_DEG_LAT;
  const fraction = Math.min(1, Math.max(0, -(ax * dx + ay * dy) / (dx * dx + dy * dy) || 0));
  const startM = line.pointAtM[segment];
  const x = ax + dx * fraction;
  const y = ay + dy * fraction;
  return {
    alongM: startM + ((line.pointAtM[segment + 1] ?? startM) - startM) * fraction,
    offM: Math.sqrt(x * x + y * y),
  };
}

/** The nearest place on the segments that reach between `fromM` and `toM`; the earliest wins a tie. */
export function nearestOnLine(line: MeasuredLine, point: LatLng, fromM = 0, toM = line.lengthM): LineProjection {
  let best: LineProjection = { alongM: fromM, offM: Infinity };
  for (let i = segmentAt(line, fromM), last = segmentAt(line, toM); i <= last; i++) {
    const projection = projectOntoSegment(line, i, point);
    if (projection.offM < best.offM) best = projection;
  }
  return best;
}
