import { RoadClass, SegmentFlag } from '../graph/attributes';
import type { RoadGraph } from '../graph/roadGraph';

/** How many times its driving time an edge costs. It is asked once, at import, and the answer is stored. */
export type CostFactor = (graph: RoadGraph, edge: number) => number;

/** Back streets and car parks are for getting somewhere in them, not for cutting corners. */
export const throughTrafficFactor: CostFactor = ({ segmentClass, segmentFlags }, edge) => {
  if (segmentFlags[edge >> 1] & SegmentFlag.driveway) return 3;
  const roadClass = segmentClass[edge >> 1];
  if (roadClass === RoadClass.ferry || roadClass < RoadClass.residential) return 1;
  return roadClass === RoadClass.residential ? 1.1 : 1.6;
};

/** Each profile has its own customised hierarchy in the graph file, at about 40 bytes a junction. */
export const COST_PROFILES = {
  fastest: throughTrafficFactor,
} satisfies Record<string, CostFactor>;

export type ProfileName = keyof typeof COST_PROFILES;
export const PROFILE_NAMES = Object.keys(COST_PROFILES) as ProfileName[];

export interface ProfileCosts {
  /** Of driving the whole of a plain edge. */
  readonly edgeCost: Float32Array;
  /** Lower bounds for any trip, along each arc of the hierarchy and against it. */
  readonly arcUpCost: Float32Array;
  readonly arcDownCost: Float32Array;
}

export function profileCosts(graph: RoadGraph, profile: ProfileName): ProfileCosts {
  const index = PROFILE_NAMES.indexOf(profile);
  const runOf = (column: Float32Array, rows: number) => column.subarray(index * rows, (index + 1) * rows);
  return {
    edgeCost: runOf(graph.profileEdgeCost, graph.edgeToNode.length),
    arcUpCost: runOf(graph.profileArcUpCost, graph.arcToNode.length),
    arcDownCost: runOf(graph.profileArcDownCost, graph.arcToNode.length),
  };
}
