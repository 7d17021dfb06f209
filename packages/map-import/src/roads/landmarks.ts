import {
  E7,
  LANDMARK_KINDS,
  type LandmarkKind,
  NO_HEIGHT,
  RoadClass,
  type RoadGraph,
  SegmentFlag,
  SegmentIndex,
} from '@scenic/router';
import type { FoundLandmark } from './collector';
import { groupBy, Growing } from './growing';

/** How near a road must come to count as passing it, and the least road that does. */
const REACH: Record<LandmarkKind, readonly [radiusM: number, leastClass: RoadClass]> = {
  pass: [50, RoadClass.track],
  viewpoint: [200, RoadClass.service],
  fuel: [200, RoadClass.residential],
  city: [1000, RoadClass.tertiary],
  town: [800, RoadClass.unclassified],
  village: [500, RoadClass.unclassified],
  hamlet: [250, RoadClass.unclassified],
};

/** Lists each landmark with the segments that pass it. A tunnel passes nothing. */
export function fillLandmarks(graph: RoadGraph, landmarks: readonly FoundLandmark[]): void {
  const index = new SegmentIndex(graph);
  const [landmark, segment, alongM, offM] = Array.from({ length: 4 }, () => new Growing(Uint32Array));
  landmarks.forEach(({ kind, latE7, lngE7 }, number) => {
    const [radiusM, leastClass] = REACH[kind];
    const counts = (near: number) =>
      graph.segmentClass[near] <= leastClass && !(graph.segmentFlags[near] & SegmentFlag.tunnel);
    for (const point of index.near({ lat: latE7 / E7, lng: lngE7 / E7 }, radiusM, counts)) {
      landmark.push(number);
      segment.push(point.segment);
      alongM.push(point.alongM);
      offM.push(Math.round(point.offM));
    }
  });

  const { first, items: rows } = groupBy(segment.length, graph.segmentCount, (row) => segment.values[row]);
  const found = (row: number) => landmarks[landmark.values[row]];
  Object.assign(graph, {
    segmentFirstLandmark: first,
    landmarkKind: Uint8Array.from(rows, (row) => LANDMARK_KINDS.indexOf(found(row).kind)),
    landmarkName: Uint32Array.from(rows, (row) => found(row).name),
    landmarkLatE7: Int32Array.from(rows, (row) => found(row).latE7),
    landmarkLngE7: Int32Array.from(rows, (row) => found(row).lngE7),
    landmarkHeightM: Int16Array.from(rows, (row) => found(row).heightM ?? NO_HEIGHT),
    landmarkAlongM: Float32Array.from(rows, (row) => alongM.values[row]),
    landmarkOffM: Uint16Array.from(rows, (row) => offM.values[row]),
  } satisfies Partial<RoadGraph>);
}
