import type { LatLng } from '@scenic/core/geo/latLng';
import { type LineProjection, type MeasuredLine, projectOntoSegment } from '@scenic/core/geo/line';
import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import Flatbush from 'flatbush';

/** The places at which a line comes within a distance of a point, in order along it. */
export type FindNear = (point: LatLng, radiusM: number, maxPlaces?: number) => LineProjection[];

/** Only a line that runs over one spot thousands of times has more segments near a point. */
const MAX_SEGMENTS = 2000;

export function indexLine(line: MeasuredLine): FindNear {
  const { points } = line;
  const boxes = new Flatbush(points.length - 1);
  for (let i = 1; i < points.length; i++) {
    const [a, b] = [points[i - 1], points[i]];
    boxes.add(Math.min(a.lng, b.lng), Math.min(a.lat, b.lat), Math.max(a.lng, b.lng), Math.max(a.lat, b.lat));
  }
  boxes.finish();
  return (point, radiusM, maxPlaces = MAX_SEGMENTS) =>
    boxes
      .neighbors(point.lng, point.lat, maxPlaces, radiusM / Math.min(M_PER_DEG_LAT, mPerDegLng(point.lat)))
      .sort((a, b) => a - b)
      .map((segment) => projectOntoSegment(line, segment, point))
      .filter(({ offM }) => offM <= radiusM);
}
