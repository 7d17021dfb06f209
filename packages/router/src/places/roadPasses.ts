import { isOnRoute } from '../describe/landmarks';
import { type Landmark, LANDMARK_KINDS, landmarkAt } from '../graph/landmarks';
import type { RoadGraph } from '../graph/roadGraph';

export type RoadPass = Pick<Landmark, 'lat' | 'lng' | 'heightM'> & { name: string };

/** The named passes that a road crosses above ground, once for each segment beside them. */
export function roadPasses(graph: RoadGraph): RoadPass[] {
  const { segmentFirstLandmark, landmarkKind } = graph;
  const passes: RoadPass[] = [];
  for (let segment = 0; segment < segmentFirstLandmark.length - 1; segment++) {
    for (let row = segmentFirstLandmark[segment]; row < segmentFirstLandmark[segment + 1]; row++) {
      if (LANDMARK_KINDS[landmarkKind[row]] !== 'pass' || !isOnRoute(graph, segment, row)) continue;
      const { name, lat, lng, heightM } = landmarkAt(graph, row);
      if (name) passes.push({ name, lat, lng, heightM });
    }
  }
  return passes;
}
