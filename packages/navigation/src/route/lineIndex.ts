import type { LatLng } from '@scenic/core/geo/latLng';
import { type LineProjection, type MeasuredLine, projectOntoSegment, segmentAt } from '@scenic/core/geo/line';
import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import type { Span } from '@scenic/core/routing/directions';
import Flatbush from 'flatbush';

const SEGMENTS_PER_BOX = 8;

/** Each place where a run of segments comes closest to a point: one for every hairpin leg, not only the nearest. */
function approachesOf(line: MeasuredLine, point: LatLng, first: number, last: number): LineProjection[] {
  const approaches: LineProjection[] = [];
  let isClosing = true;
  for (let segment = first; segment <= last; segment++) {
    const [startM, endM] = [line.pointAtM[segment], line.pointAtM[segment + 1]];
    if (startM === endM && segment < last) continue;
    const projection = projectOntoSegment(line, segment, point);
    const isAtEnd = projection.alongM >= endM - 1e-6;
    if (isAtEnd ? segment === last : isClosing || projection.alongM > startM) approaches.push(projection);
    isClosing = isAtEnd;
  }
  return approaches;
}

export const approachesWithin = (line: MeasuredLine, point: LatLng, { fromM, toM }: Span): LineProjection[] =>
  approachesOf(line, point, segmentAt(line, fromM), segmentAt(line, toM));

/** Finds places on a line from anywhere, in a time that hardly depends on its length. */
export class LineIndex {
  private readonly boxes: Flatbush;
  /** Scales longitudes, so that the nearest box is the nearest on the ground. */
  private readonly eastScale: number;

  constructor(private readonly line: MeasuredLine) {
    const { points } = line;
    this.eastScale = mPerDegLng(points[0].lat) / M_PER_DEG_LAT;
    this.boxes = new Flatbush(Math.ceil((points.length - 1) / SEGMENTS_PER_BOX));
    for (let first = 0; first < points.length - 1; first += SEGMENTS_PER_BOX) {
      const boxed = points.slice(first, first + SEGMENTS_PER_BOX + 1);
      const xs = boxed.map(({ lng }) => lng * this.eastScale);
      const ys = boxed.map(({ lat }) => lat);
      this.boxes.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
    }
    this.boxes.finish();
  }

  /** Every pass of the line within `radiusM`, in driving order. */
  near(point: LatLng, radiusM: number): LineProjection[] {
    const x = point.lng * this.eastScale;
    const dx = (radiusM / mPerDegLng(point.lat)) * this.eastScale;
    const dy = radiusM / M_PER_DEG_LAT;
    const found = this.boxes.search(x - dx, point.lat - dy, x + dx, point.lat + dy).sort((a, b) => a - b);
    const approaches: LineProjection[] = [];
    for (let i = 0, first = 0; i < found.length; i++) {
      if (found[i + 1] === found[i] + 1) continue;
      approaches.push(...this.approaches(point, found[first], found[i]));
      first = i + 1;
    }
    return approaches.filter(({ offM }) => offM <= radiusM);
  }

  nearest(point: LatLng, { fromM, toM }: Span): LineProjection {
    const [first, last] = [fromM, toM].map((atM) => Math.floor(segmentAt(this.line, atM) / SEGMENTS_PER_BOX));
    return this.boxes
      .neighbors(point.lng * this.eastScale, point.lat, 3, Infinity, (box) => box >= first && box <= last)
      .flatMap((box) => this.approaches(point, box, box))
      .reduce((best, approach) => (approach.offM < best.offM ? approach : best));
  }

  private approaches(point: LatLng, firstBox: number, lastBox: number): LineProjection[] {
    const last = Math.min((lastBox + 1) * SEGMENTS_PER_BOX, this.line.points.length - 1) - 1;
    return approachesOf(this.line, point, firstBox * SEGMENTS_PER_BOX, last);
  }
}
