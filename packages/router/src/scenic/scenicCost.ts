import { RoadClass, SegmentFlag } from '../graph/attributes';
import type { RoadGraph } from '../graph/roadGraph';
import { FULL_SHARE } from '../graph/scenery';

const FACTOR = { dull: 2.6, motorway: 5, backStreet: 4.5 };
/** From this score up a road costs just its time. */
const BEST_SCORE = 0.6 * FULL_SHARE;

/** The `scenic` cost profile: a penalty on the time spent on dull roads, the same for every driver. */
export function scenicCostFactor({ segmentClass, segmentFlags, segmentScore }: RoadGraph, edge: number): number {
  const segment = edge >> 1;
  if (segmentFlags[segment] & SegmentFlag.motorway) return FACTOR.motorway;
  if (segmentClass[segment] >= RoadClass.residential) return FACTOR.backStreet;
  return 1 + (FACTOR.dull - 1) * Math.max(0, 1 - segmentScore[segment] / BEST_SCORE);
}
