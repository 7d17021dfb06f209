import { VEHICLES } from '@scenic/core/routing/options';
import { Access, MinHeap, roadAccess, RoadClass, type RoadGraph, SegmentFlag, Tier } from '@scenic/router';

const NOT_FOR_TOURING = SegmentFlag.unpaved | SegmentFlag.driveway | SegmentFlag.island | SegmentFlag.ferry;
/** A through road that is mapped as a residential street for up to this long is still a through road. */
const LONGEST_GAP_M = 1200;

function tierByClass(graph: RoadGraph, segment: number): Tier {
  const isOpen = (edge: number) => VEHICLES.some((vehicle) => roadAccess(graph, edge, vehicle) === Access.open);
  if (graph.segmentFlags[segment] & NOT_FOR_TOURING || !(isOpen(2 * segment) || isOpen(2 * segment + 1)))
    return Tier.none;
  const roadClass = graph.segmentClass[segment];
  if (roadClass <= RoadClass.tertiary) return Tier.main;
  if (roadClass === RoadClass.unclassified) return Tier.lane;
  return roadClass === RoadClass.residential ? Tier.backStreet : Tier.none;
}

/** The one arm of a node that is of the tier or above, or -1 if it has more or none. */
function onlyArm({ nodeFirstArm, armEdge, segmentTier }: RoadGraph, node: number, tier: Tier): number {
  let only = -1;
  for (let arm = nodeFirstArm[node]; arm < nodeFirstArm[node + 1]; arm++) {
    if (segmentTier[armEdge[arm] >> 1] < tier) continue;
    if (only >= 0) return -1;
    only = armEdge[arm];
  }
  return only;
}

/** Moves the roads that lead nowhere within a tier to the tier below. */
function demoteDeadEnds(graph: RoadGraph, tier: Tier): void {
  for (let node = 0; node < graph.nodeCount; node++) {
    for (let edge = onlyArm(graph, node, tier); edge >= 0; edge = onlyArm(graph, graph.edgeToNode[edge], tier)) {
      graph.segmentTier[edge >> 1] = tier - 1;
    }
  }
}

/** Where a through road ends among back streets, promotes the shortest way on to the next through road. */
function bridgeGap(graph: RoadGraph, deadEnd: number, heap: MinHeap): void {
  const { nodeFirstArm, armEdge, edgeToNode, segmentTier, segmentLengthM } = graph;
  const reachedBy = new Map<number, number>();
  const leave = (node: number, soFarM: number): boolean => {
    for (let arm = nodeFirstArm[node]; arm < nodeFirstArm[node + 1]; arm++) {
      const edge = armEdge[arm];
      if (segmentTier[edge >> 1] >= Tier.lane && node !== deadEnd) return false;
      if (segmentTier[edge >> 1] === Tier.backStreet) heap.push(edge, soFarM + segmentLengthM[edge >> 1]);
    }
    return true;
  };
  heap.clear();
  leave(deadEnd, 0);
  while (heap.minKey <= LONGEST_GAP_M) {
    const soFarM = heap.minKey;
    const edge = heap.pop();
    let node = edgeToNode[edge];
    if (node === deadEnd || reachedBy.has(node)) continue;
    reachedBy.set(node, edge);
    if (leave(node, soFarM)) continue;
    for (let back; (back = reachedBy.get(node)) !== undefined; node = edgeToNode[back ^ 1]) {
      segmentTier[back >> 1] = Tier.lane;
    }
    return;
  }
}

/** Sorts the roads into the nested networks that scenic searches roam, none of which has a dead end. */
export function fillTiers(graph: RoadGraph): void {
  for (let segment = 0; segment < graph.segmentCount; segment++)
    graph.segmentTier[segment] = tierByClass(graph, segment);
  demoteDeadEnds(graph, Tier.backStreet);
  const heap = new MinHeap();
  for (let node = 0; node < graph.nodeCount; node++) {
    if (onlyArm(graph, node, Tier.lane) >= 0) bridgeGap(graph, node, heap);
  }
  demoteDeadEnds(graph, Tier.main);
  demoteDeadEnds(graph, Tier.lane);
}
