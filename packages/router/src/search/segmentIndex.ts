import type { LatLng } from '@scenic/core/geo/latLng';
import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import Flatbush from 'flatbush';
import { E7, type RoadGraph } from '../graph/roadGraph';

/** The place on a segment that is nearest to some position. */
export interface RoadPoint extends LatLng {
  readonly segment: number;
  /** From the segment's first point. */
  readonly alongM: number;
  readonly offM: number;
  /** Of the road here, in the order of its points. */
  readonly bearingDeg: number;
}

/** Finds the roads near a position. */
export class SegmentIndex {
  private readonly boxes: Flatbush;

  constructor(private readonly graph: RoadGraph) {
    this.boxes = Flatbush.from(graph.segmentBoxIndex.buffer, graph.segmentBoxIndex.byteOffset);
  }

  /** The segments whose boxes come within `radiusM`, in no order. */
  segmentsAround({ lat, lng }: LatLng, radiusM: number): number[] {
    const [north, east] = [radiusM / M_PER_DEG_LAT, radiusM / mPerDegLng(lat)];
    return this.boxes.search((lng - east) * E7, (lat - north) * E7, (lng + east) * E7, (lat + north) * E7);
  }

  /** One point for each wanted segment within `radiusM`, nearest first. */
  near(position: LatLng, radiusM: number, isWanted?: (segment: number) => boolean): RoadPoint[] {
    const points: RoadPoint[] = [];
    for (const segment of this.segmentsAround(position, radiusM)) {
      if (isWanted && !isWanted(segment)) continue;
      const point = projectOntoRoad(this.graph, segment, position);
      if (point.offM <= radiusM) points.push(point);
    }
    return points.sort((a, b) => a.offM - b.offM);
  }
}

export function projectOntoRoad(graph: RoadGraph, segment: number, { lat, lng }: LatLng): RoadPoint {
  const { pointLatE7, pointLngE7, pointAlongM, segmentFirstPoint } = graph;
  const eastScale = mPerDegLng(lat) / E7;
  const northScale = M_PER_DEG_LAT / E7;
  let nearest = segmentFirstPoint[segment];
  let nearestFraction = 0;
  let nearestSquare = Infinity;
  for (let point = nearest, last = segmentFirstPoint[segment + 1] - 1; point < last; point++) {
    const x = (pointLngE7[point] - lng * E7) * eastScale;
    const y = (pointLatE7[point] - lat * E7) * northScale;
    const dx = (pointLngE7[point + 1] - pointLngE7[point]) * eastScale;
    const dy = (pointLatE7[point + 1] - pointLatE7[point]) * northScale;
    const fraction = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    const square = (x + dx * fraction) ** 2 + (y + dy * fraction) ** 2;
    if (square < nearestSquare) {
      nearest = point;
      nearestFraction = fraction;
      nearestSquare = square;
    }
  }
  const northE7 = pointLatE7[nearest + 1] - pointLatE7[nearest];
  const eastE7 = pointLngE7[nearest + 1] - pointLngE7[nearest];
  return {
    lat: (pointLatE7[nearest] + northE7 * nearestFraction) / E7,
    lng: (pointLngE7[nearest] + eastE7 * nearestFraction) / E7,
    segment,
    alongM: pointAlongM[nearest] + (pointAlongM[nearest + 1] - pointAlongM[nearest]) * nearestFraction,
    offM: Math.sqrt(nearestSquare),
    bearingDeg: ((Math.atan2(eastE7 * eastScale, northE7 * northScale) * 180) / Math.PI + 360) % 360,
  };
}
