import { VEHICLES } from '@scenic/core/routing/options';
import { COST_PROFILES, type Ladder, PROFILE_NAMES, type RoadGraph, STORED_BOUNDS, Trip } from '@scenic/router';
import type { Hierarchy } from './hierarchy/contract';
import { customise } from './hierarchy/customise';

/** Lays the ladders end to end, as `profileCosts` expects them. */
function ladderColumns(ladders: readonly Ladder[], nodeCount: number) {
  const rungCount = ladders.reduce((sum, { rungCost }) => sum + rungCost.length, 0);
  const ladderFirstRung = new Uint32Array(ladders.length * nodeCount + 1);
  const [rungToNode, rungCost] = [new Uint32Array(rungCount), new Float32Array(rungCount)];
  ladders.forEach((ladder, run) => {
    const start = ladderFirstRung[run * nodeCount];
    ladder.nodeFirstRung.forEach((rung, node) => (ladderFirstRung[run * nodeCount + node] = start + rung));
    rungToNode.set(ladder.rungToNode, start);
    rungCost.set(ladder.rungCost, start);
  });
  return { ladderFirstRung, rungToNode, rungCost };
}

/** Adds the costs of every profile: on the edges, and on the hierarchy as a bound for any vehicle on any day. */
export function addCostProfiles(graph: RoadGraph, hierarchy: Hierarchy): void {
  const edgeCount = graph.edgeToNode.length;
  const profileEdgeCost = new Float32Array(PROFILE_NAMES.length * edgeCount);
  const edgeCosts = PROFILE_NAMES.map((profile, index) => {
    const edgeCost = profileEdgeCost.subarray(index * edgeCount, (index + 1) * edgeCount);
    const factorOf = COST_PROFILES[profile];
    for (let edge = 0; edge < edgeCount; edge++) edgeCost[edge] = graph.edgeDurationS[edge] * factorOf(graph, edge);
    return edgeCost;
  });
  const ladders = STORED_BOUNDS.flatMap(({ profile, avoid }) => {
    const trips = VEHICLES.map((vehicle) => new Trip(graph, { vehicle, avoid }, null));
    const { up, down } = customise(graph, hierarchy, trips, edgeCosts[PROFILE_NAMES.indexOf(profile)]);
    return [up, down];
  });
  Object.assign(graph, { profileEdgeCost, ...ladderColumns(ladders, graph.nodeCount) } satisfies Partial<RoadGraph>);
}
