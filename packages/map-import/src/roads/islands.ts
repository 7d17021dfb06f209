import { type RoadGraph, SegmentFlag, Trip } from '@scenic/router';

/** A network of this many junctions is worth routing on by itself. */
const MAINLAND_NODES = 300;
const NONE = -1;

/** Kosaraju's two passes: each node gets the number of a node that stands for its strongly connected group. */
function connectedGroups(graph: RoadGraph, isPassable: Uint8Array): Int32Array {
  const { nodeCount, nodeFirstArm, armEdge, edgeToNode } = graph;
  const [stack, finished] = [new Uint32Array(nodeCount), new Uint32Array(nodeCount)];
  const nextArm = nodeFirstArm.slice();
  const isSeen = new Uint8Array(nodeCount);
  for (let start = 0, finishedCount = 0; start < nodeCount; start++) {
    if (isSeen[start]) continue;
    isSeen[(stack[0] = start)] = 1;
    for (let depth = 1; depth > 0;) {
      const node = stack[depth - 1];
      if (nextArm[node] === nodeFirstArm[node + 1]) {
        finished[finishedCount++] = stack[--depth];
        continue;
      }
      const edge = armEdge[nextArm[node]++];
      if (isPassable[edge] && !isSeen[edgeToNode[edge]]) isSeen[(stack[depth++] = edgeToNode[edge])] = 1;
    }
  }

  const group = new Int32Array(nodeCount).fill(NONE);
  for (const start of finished.reverse()) {
    if (group[start] !== NONE) continue;
    group[(stack[0] = start)] = start;
    for (let depth = 1; depth > 0;) {
      const node = stack[--depth];
      for (let arm = nodeFirstArm[node]; arm < nodeFirstArm[node + 1]; arm++) {
        const other = edgeToNode[armEdge[arm]];
        if (isPassable[armEdge[arm] ^ 1] && group[other] === NONE) group[(stack[depth++] = other)] = start;
      }
    }
  }
  return group;
}

/** Marks the roads that mapping slips, bollards or the extract's edge have cut off from cars, in one direction or both. */
export function markIslands(graph: RoadGraph): void {
  const trip = new Trip(graph, { vehicle: 'car' }, null);
  const isPassable = graph.edgeAccess.map((_, edge) => Number(trip.entryCost(edge, 0) < Infinity));
  const group = connectedGroups(graph, isPassable);
  const size = new Uint32Array(graph.nodeCount);
  for (const number of group) size[number]++;
  const largest = size.reduce((a, b) => Math.max(a, b));
  const isOnMainland = (node: number) => size[group[node]] >= Math.min(MAINLAND_NODES, largest / 4);

  const canBeVisited = (edge: number) => {
    const [from, to] = [graph.edgeToNode[edge ^ 1], graph.edgeToNode[edge]];
    const canTurnBack = trip.runningFactor(edge ^ 1, 0) < Infinity;
    return isPassable[edge] && isOnMainland(from) && (group[from] === group[to] || canTurnBack);
  };
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (!canBeVisited(2 * segment) && !canBeVisited(2 * segment + 1)) graph.segmentFlags[segment] |= SegmentFlag.island;
  }
}
