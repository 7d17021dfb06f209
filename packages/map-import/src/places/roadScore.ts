import { RoadClass, type RoadGraph, SegmentIndex } from '@scenic/router';
import type { RoadScoreNear } from './venues';

export function roadScoresOf(graph: RoadGraph): RoadScoreNear {
  const index = new SegmentIndex(graph);
  return (position) =>
    index.near(position, 1500, (s) => graph.segmentClass[s] <= RoadClass.tertiary).length > 0 ? 0.5 : 0;
}
