import type { Ladder, ProfileCosts, RoadGraph, Trip } from '@scenic/router';
import type { Hierarchy } from './contract';

/** For each arc of the hierarchy, the cost along it and against it. */
interface ArcCosts {
  readonly up: Float32Array;
  readonly down: Float32Array;
}

/** An arc goes only when another way beats it by more than rounding could explain. */
const CLEARLY_CHEAPER = 0.9999;

/** Gives each arc the least that any of the trips pays for a road between its ends. */
function priceRoads(
  { edgeToNode }: RoadGraph,
  { nodeFirstArc, arcToNode }: Hierarchy,
  trips: readonly Trip[],
  edgeCost: Float32Array,
): ArcCosts {
  const [up, down] = [0, 1].map(() => new Float32Array(arcToNode.length).fill(Infinity));
  for (let edge = 0; edge < edgeToNode.length; edge++) {
    const from = edgeToNode[edge ^ 1];
    const to = edgeToNode[edge];
    if (from === to) continue;
    let arc = nodeFirstArc[Math.min(from, to)];
    while (arcToNode[arc] !== Math.max(from, to)) arc++;
    const arcCost = from < to ? up : down;
    for (const trip of trips) arcCost[arc] = Math.min(arcCost[arc], trip.costOf(edge, edgeCost[edge], 0));
  }
  return { up, down };
}

/** From the bottom up, lets the arc between each two higher neighbours of a node go through that node. */
function priceShortcuts({ nodeCount, nodeFirstArc, arcToNode }: Hierarchy, { up, down }: ArcCosts): void {
  for (let node = 0; node < nodeCount; node++) {
    for (let lower = nodeFirstArc[node], end = nodeFirstArc[node + 1]; lower < end; lower++) {
      let across = nodeFirstArc[arcToNode[lower]];
      for (let higher = lower + 1; higher < end; higher++) {
        while (arcToNode[across] !== arcToNode[higher]) across++;
        up[across] = Math.min(up[across], down[lower] + up[higher]);
        down[across] = Math.min(down[across], down[higher] + up[lower]);
      }
    }
  }
}

/** From the top down, lets each arc go round by way of higher nodes too, which gives the true cost between its ends. */
function trueCosts({ nodeCount, nodeFirstArc, arcToNode }: Hierarchy, costs: ArcCosts): ArcCosts {
  const [up, down] = [costs.up.slice(), costs.down.slice()];
  for (let node = nodeCount - 1; node >= 0; node--) {
    for (let lower = nodeFirstArc[node], end = nodeFirstArc[node + 1]; lower < end; lower++) {
      let across = nodeFirstArc[arcToNode[lower]];
      for (let higher = lower + 1; higher < end; higher++) {
        while (arcToNode[across] !== arcToNode[higher]) across++;
        up[higher] = Math.min(up[higher], up[lower] + up[across]);
        up[lower] = Math.min(up[lower], up[higher] + down[across]);
        down[higher] = Math.min(down[higher], down[across] + down[lower]);
        down[lower] = Math.min(down[lower], up[across] + down[higher]);
      }
    }
  }
  return { up, down };
}

/** Keeps the arcs that a cheapest way can use. A search then looks at fewer than half as many. */
function ladderOf(
  { nodeCount, nodeFirstArc, arcToNode }: Hierarchy,
  cost: Float32Array,
  trueCost: Float32Array,
): Ladder {
  const nodeFirstRung = new Uint32Array(nodeCount + 1);
  const rungToNode = new Uint32Array(arcToNode.length);
  const rungCost = new Float32Array(arcToNode.length);
  let count = 0;
  for (let node = 0; node < nodeCount; node++) {
    for (let arc = nodeFirstArc[node]; arc < nodeFirstArc[node + 1]; arc++) {
      if (cost[arc] === Infinity || trueCost[arc] < cost[arc] * CLEARLY_CHEAPER) continue;
      rungToNode[count] = arcToNode[arc];
      rungCost[count++] = cost[arc];
    }
    nodeFirstRung[node + 1] = count;
  }
  return { nodeFirstRung, rungToNode: rungToNode.slice(0, count), rungCost: rungCost.slice(0, count) };
}

/** Fits the hierarchy to some edge costs, as a bound for each of the trips. They must have no date. */
export function customise(
  graph: RoadGraph,
  hierarchy: Hierarchy,
  trips: readonly Trip[],
  edgeCost: Float32Array,
): ProfileCosts {
  const costs = priceRoads(graph, hierarchy, trips, edgeCost);
  priceShortcuts(hierarchy, costs);
  const { up, down } = trueCosts(hierarchy, costs);
  return { edgeCost, up: ladderOf(hierarchy, costs.up, up), down: ladderOf(hierarchy, costs.down, down) };
}
