import type { Avoidable } from '@scenic/core/routing/options';
import { RoadClass, SegmentFlag } from '../graph/attributes';
import type { RoadGraph } from '../graph/roadGraph';
import { scenicCostFactor } from '../scenic/scenicCost';

/** How many times its driving time an edge costs. It is asked once, at import, and the answer is stored. */
export type CostFactor = (graph: RoadGraph, edge: number) => number;

/** Back streets and car parks are for getting somewhere in them, not for cutting corners. */
const throughTrafficFactor: CostFactor = ({ segmentClass, segmentFlags }, edge) => {
  if (segmentFlags[edge >> 1] & SegmentFlag.driveway) return 3;
  const roadClass = segmentClass[edge >> 1];
  if (roadClass === RoadClass.ferry || roadClass < RoadClass.residential) return 1;
  return roadClass === RoadClass.residential ? 1.1 : 1.6;
};

/** Each profile has its own customised hierarchy in the graph file, at about 50 bytes a junction. */
export const COST_PROFILES = {
  fastest: throughTrafficFactor,
  scenic: scenicCostFactor,
} satisfies Record<string, CostFactor>;

export type ProfileName = keyof typeof COST_PROFILES;
export const PROFILE_NAMES = Object.keys(COST_PROFILES) as ProfileName[];

/**
 * The bounds that the graph stores. One that counts on motorways would leave a long trip that avoids them to search
 * half the map, so the usual wishes have their own. A trip takes the first that fits it.
 */
export const STORED_BOUNDS: readonly { profile: ProfileName; avoid: Avoidable[] }[] = [
  { profile: 'fastest', avoid: ['motorways'] },
  { profile: 'fastest', avoid: ['tolls'] },
  ...PROFILE_NAMES.map((profile) => ({ profile, avoid: [] })),
];

/** The arcs of the hierarchy that matter for one cost in one direction, each listed at its lower node. */
export interface Ladder {
  readonly nodeFirstRung: Uint32Array;
  readonly rungToNode: Uint32Array;
  readonly rungCost: Float32Array;
}

export interface ProfileCosts {
  /** Of driving the whole of a plain edge. */
  readonly edgeCost: Float32Array;
  /** Lower bounds: from each node to higher ones, and from higher ones to it. */
  readonly up: Ladder;
  readonly down: Ladder;
}

export function profileCosts(graph: RoadGraph, profile: ProfileName, avoided: readonly Avoidable[] = []): ProfileCosts {
  const bound = STORED_BOUNDS.findIndex(
    (stored) => stored.profile === profile && stored.avoid.every((what) => avoided.includes(what)),
  );
  const index = PROFILE_NAMES.indexOf(profile);
  const { nodeCount, edgeToNode, profileEdgeCost, ladderFirstRung, rungToNode, rungCost } = graph;
  const ladder = (run: number): Ladder => ({
    nodeFirstRung: ladderFirstRung.subarray(run * nodeCount, (run + 1) * nodeCount + 1),
    rungToNode,
    rungCost,
  });
  return {
    edgeCost: profileEdgeCost.subarray(index * edgeToNode.length, (index + 1) * edgeToNode.length),
    up: ladder(2 * bound),
    down: ladder(2 * bound + 1),
  };
}
