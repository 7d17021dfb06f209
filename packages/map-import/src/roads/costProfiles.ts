import { VEHICLES } from '@scenic/core/routing/options';
import { COST_PROFILES, customise, PROFILE_NAMES, profileCosts, type RoadGraph, Trip } from '@scenic/router';

/** Adds the costs of every profile: on the edges, and on the hierarchy as a bound for any vehicle on any day. */
export function addCostProfiles(graph: RoadGraph): void {
  const arcRows = PROFILE_NAMES.length * graph.arcToNode.length;
  Object.assign(graph, {
    profileEdgeCost: new Float32Array(PROFILE_NAMES.length * graph.edgeToNode.length),
    profileArcUpCost: new Float32Array(arcRows),
    profileArcDownCost: new Float32Array(arcRows),
  } satisfies Partial<RoadGraph>);
  const trips = VEHICLES.map((vehicle) => new Trip(graph, { vehicle }, null));
  for (const profile of PROFILE_NAMES) {
    const costs = profileCosts(graph, profile);
    const factorOf = COST_PROFILES[profile];
    graph.edgeDurationS.forEach((durationS, edge) => (costs.edgeCost[edge] = durationS * factorOf(graph, edge)));
    customise(graph, trips, costs);
  }
}
