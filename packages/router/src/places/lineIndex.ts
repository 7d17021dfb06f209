import type { LatLng } from '@scenic/core/geo/latLng';
import { type LineProjection, type MeasuredLine, projectOntoSegment } from '@scenic/core/geo/line';
import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import Flatbush from 'flatbush';

/** A routed line keeps its roads' nodes, rounded to 11 cm. */
const ON_LINE_M = 0.3;
/** Touches closer than this along the line are one pass. */
const SAME_PASS_M = 30;
const MAX_SEGMENTS_AT_A_POINT = 32;

/** Answers where a line comes by a position, which a loop or a spur does more than once. */
export class LineIndex {
  private readonly boxes: Flatbush;

  constructor(private readonly line: MeasuredLine) {
    const { points } = line;
    this.boxes = new Flatbush(points.length - 1);
    for (let i = 1; i < points.length; i++) {
      const [a, b] = [points[i - 1], points[i]];
      this.boxes.add(Math.min(a.lng, b.lng), Math.min(a.lat, b.lat), Math.max(a.lng, b.lng), Math.max(a.lat, b.lat));
    }
    this.boxes.finish();
  }

  private around(position: LatLng, radiusM: number): LineProjection[] {
    const radiusDeg = radiusM / Math.min(M_PER_DEG_LAT, mPerDegLng(position.lat));
    return this.boxes
      .neighbors(position.lng, position.lat, MAX_SEGMENTS_AT_A_POINT, radiusDeg)
      .map((segment) => projectOntoSegment(this.line, segment, position));
  }

  nearest(position: LatLng): LineProjection {
    return this.around(position, Infinity).reduce((best, other) => (other.offM < best.offM ? other : best));
  }

  /** How far along the line is each time that it runs through the position. */
  passesM(position: LatLng): number[] {
    return this.around(position, ON_LINE_M)
      .filter(({ offM }) => offM <= ON_LINE_M)
      .map(({ alongM }) => alongM)
      .sort((a, b) => a - b)
      .filter((alongM, i, all) => i === 0 || alongM - all[i - 1] > SAME_PASS_M);
  }
}
