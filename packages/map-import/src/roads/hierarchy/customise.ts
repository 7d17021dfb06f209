import { VEHICLES } from '@scenic/core/routing/options';
import {
  COST_PROFILES,
  type GraphColumns,
  PROFILE_NAMES,
  type ProfileCosts,
  profileCosts,
  type RoadGraph,
  Trip,
} from '@scenic/router';

/** Gives each arc the least that any vehicle, on its best day, pays for a road between its ends. */
function priceRoads(graph: RoadGraph, { edgeCost, arcUpCost, arcDownCost }: ProfileCosts): void {
  const { edgeToNode, nodeFirstArc, arcToNode } = graph;
  const trips = VEHICLES.map((vehicle) => new Trip(graph, { vehicle }, null));
  for (let edge = 0; edge < edgeToNode.length; edge++) {
    const [from, to] = [edgeToNode[edge ^ 1], edgeToNode[edge]];
    if (from === to) continue;
    let cost = Infinity;
    for (const trip of trips) {
      cost = Math.min(cost, trip.entryCost(edge, 0) + edgeCost[edge] * trip.runningFactor(edge, 0));
    }
    const arc = arcToNode.indexOf(Math.max(from, to), nodeFirstArc[Math.min(from, to)]);
    const arcCost = from < to ? arcUpCost : arcDownCost;
    arcCost[arc] = Math.min(arcCost[arc], cost);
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

/** Adds the costs of every profile, on the edges and on the hierarchy. */
export function customise(graph: RoadGraph): void {
  const arcRows = PROFILE_NAMES.length * graph.arcToNode.length;
  Object.assign(graph, {
    profileEdgeCost: new Float32Array(PROFILE_NAMES.length * graph.edgeToNode.length),
    profileArcUpCost: new Float32Array(arcRows).fill(Infinity),
    profileArcDownCost: new Float32Array(arcRows).fill(Infinity),
  } satisfies Partial<GraphColumns>);
  for (const profile of PROFILE_NAMES) {
    const costs = profileCosts(graph, profile);
    const factorOf = COST_PROFILES[profile];
    graph.edgeDurationS.forEach((durationS, edge) => (costs.edgeCost[edge] = durationS * factorOf(graph, edge)));
    priceRoads(graph, costs);
    priceShortcuts(graph, costs);
  }
}
