import type { RoadGraph } from '../graph/roadGraph';
import type { Trip } from '../rules/trip';
import type { ProfileCosts } from '../search/profiles';

/** Gives each arc the least that any of the trips pays for a road between its ends. */
function priceRoads(graph: RoadGraph, trips: readonly Trip[], { edgeCost, arcUpCost, arcDownCost }: ProfileCosts) {
  const { edgeToNode, nodeFirstArc, arcToNode } = graph;
  arcUpCost.fill(Infinity);
  arcDownCost.fill(Infinity);
  for (let edge = 0; edge < edgeToNode.length; edge++) {
    const from = edgeToNode[edge ^ 1];
    const to = edgeToNode[edge];
    if (from === to) continue;
    let arc = nodeFirstArc[Math.min(from, to)];
    while (arcToNode[arc] !== Math.max(from, to)) arc++;
    const arcCost = from < to ? arcUpCost : arcDownCost;
    for (const trip of trips) arcCost[arc] = Math.min(arcCost[arc], trip.costOf(edge, edgeCost[edge], 0));
  }
}

/** From the bottom up, lets the arc between each two higher neighbours of a node go through that node. */
function priceShortcuts({ nodeCount, nodeFirstArc, arcToNode }: RoadGraph, costs: ProfileCosts): void {
  const { arcUpCost, arcDownCost } = costs;
  for (let node = 0; node < nodeCount; node++) {
    for (let lower = nodeFirstArc[node], end = nodeFirstArc[node + 1]; lower < end; lower++) {
      const down = arcDownCost[lower];
      const up = arcUpCost[lower];
      let across = nodeFirstArc[arcToNode[lower]];
      for (let higher = lower + 1; higher < end; higher++) {
        while (arcToNode[across] !== arcToNode[higher]) across++;
        const upward = down + arcUpCost[higher];
        const downward = arcDownCost[higher] + up;
        if (upward < arcUpCost[across]) arcUpCost[across] = upward;
        if (downward < arcDownCost[across]) arcDownCost[across] = downward;
      }
    }
  }
}

/** Fills the arc costs from the edge costs, as a bound for each of the trips. They must have no date. */
export function customise(graph: RoadGraph, trips: readonly Trip[], costs: ProfileCosts): ProfileCosts {
  priceRoads(graph, trips, costs);
  priceShortcuts(graph, costs);
  return costs;
}
