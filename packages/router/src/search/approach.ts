import { edgeFromNode, edgeLengthM } from '../graph/edges';
import type { NodeCost } from '../hierarchy/hierarchyBound';
import type { Trip } from '../rules/trip';
import { MinHeap } from './minHeap';
import type { Arrival } from './query';

const MAX_NODES = 3000;
/** A way round something else may bring the driver this much later, when a road has opened. */
const DELAY_S = 1800;

const leastCost = (trip: Trip, edge: number, profileCost: number, elapsedS: number): number =>
  Math.min(trip.costOf(edge, profileCost, elapsedS), trip.costOf(edge, profileCost, elapsedS + DELAY_S));

/** The arrivals as nodes, each with the cost from the start of its edge, for a trip that gets there at `arrivalS`. */
export function targetsOf(to: readonly Arrival[], trip: Trip, edgeCost: Float32Array, arrivalS: number): NodeCost[] {
  return to.map(({ edge, atM, cost = 0 }) => ({
    node: edgeFromNode(trip.graph, edge),
    cost: cost + leastCost(trip, edge, (edgeCost[edge] * atM) / edgeLengthM(trip.graph, edge), arrivalS),
  }));
}

export interface Approach {
  /** The cost to the nearest target from the nodes around them. */
  readonly inside: ReadonlyMap<number, number>;
  /** Every way in from further off passes one of these. With none, the targets are cut off. */
  readonly rim: readonly NodeCost[];
}

/** Searches a short way back from the targets under the trip's own rules, for a trip that arrives at `arrivalS`. */
export function approachTo(to: readonly Arrival[], trip: Trip, edgeCost: Float32Array, arrivalS: number): Approach {
  const { nodeFirstArm, armEdge, edgeToNode, edgeDurationS } = trip.graph;
  const inside = new Map<number, number>();
  const rim = new Map<number, NodeCost & { elapsedS: number }>();
  const heap = new MinHeap();
  const offer = (node: number, cost: number, elapsedS: number) => {
    if (inside.has(node) || cost >= (rim.get(node)?.cost ?? Infinity)) return;
    rim.set(node, { node, cost, elapsedS });
    heap.push(node, cost);
  };
  for (const { node, cost } of targetsOf(to, trip, edgeCost, arrivalS)) offer(node, cost, arrivalS);

  while (heap.size > 0 && inside.size < MAX_NODES) {
    const nearest = rim.get(heap.pop());
    if (!nearest) continue;
    const { node, cost } = nearest;
    rim.delete(node);
    inside.set(node, cost);
    for (let arm = nodeFirstArm[node]; arm < nodeFirstArm[node + 1]; arm++) {
      const edge = armEdge[arm] ^ 1;
      const elapsedS = Math.max(0, nearest.elapsedS - edgeDurationS[edge]);
      offer(edgeToNode[edge ^ 1], cost + leastCost(trip, edge, edgeCost[edge], elapsedS), elapsedS);
    }
  }
  return { inside, rim: [...rim.values()] };
}
