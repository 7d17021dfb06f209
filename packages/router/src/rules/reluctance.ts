import { Access } from '../graph/access';
import { NodeFlag, SegmentFlag } from '../graph/attributes';
import type { RoadGraph } from '../graph/roadGraph';

/**
 * Gravel, private and destination-only roads serve only to reach a stop. Leaving the public road for one costs more
 * than any sensible way round, which a trip to a stop on it pays whichever way it comes.
 */
const ENTRY_COST = { unpaved: 5400, byAccess: [0, 5400, 21_600, Infinity] };
const RUNNING_FACTOR = { unpaved: 4, byAccess: [1, 3, 6, Infinity] };

/** What the driver asked to avoid is used only where the way round is out of all proportion. */
export const AVOIDED = { factor: 12, entryCost: 5000 };

export function runningFactor(graph: RoadGraph, edge: number, road: Access): number {
  const surface = graph.segmentFlags[edge >> 1] & SegmentFlag.unpaved ? RUNNING_FACTOR.unpaved : 1;
  return surface * RUNNING_FACTOR.byAccess[road];
}

export function entryCost(graph: RoadGraph, edge: number, road: Access, barrier: Access): number {
  if (road === Access.closed) return Infinity;
  const barrierCost = ENTRY_COST.byAccess[barrier];
  if (!(graph.nodeFlags[graph.edgeToNode[edge ^ 1]] & NodeFlag.public)) return barrierCost;
  const surfaceCost = graph.segmentFlags[edge >> 1] & SegmentFlag.unpaved ? ENTRY_COST.unpaved : 0;
  return Math.max(barrierCost, ENTRY_COST.byAccess[road]) + surfaceCost;
}
