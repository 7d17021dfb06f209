import { FULL_SHARE, type RoadGraph, SegmentIndex } from '@scenic/router';
import type { RoadScoreNear } from './venues';

/** Pubs stand in villages, and the good road begins where the village ends. */
const NEARBY_M = 1500;
/** One good bend is not a good road: the score is that of the best stretches that add up to this. */
const ENOUGH_ROAD_M = 1500;

export function roadScoresOf(graph: RoadGraph): RoadScoreNear {
  const index = new SegmentIndex(graph);
  const { segmentScore, segmentLengthM } = graph;
  return (position) => {
    const roads = index.near(position, NEARBY_M, (segment) => segmentScore[segment] > 0);
    let [leftM, sum] = [ENOUGH_ROAD_M, 0];
    for (const { segment } of roads.sort((a, b) => segmentScore[b.segment] - segmentScore[a.segment])) {
      const takenM = Math.min(leftM, segmentLengthM[segment]);
      sum += takenM * segmentScore[segment];
      leftM -= takenM;
    }
    return sum / ENOUGH_ROAD_M / FULL_SHARE;
  };
}
