import type { Directions } from '@scenic/core/routing/directions';
import type { DirectionsRequest } from '@scenic/core/routing/requests';
import { describePlan } from './describe/describe';
import { planFastest } from './directions/fastest';
import type { RoadGraph } from './graph/roadGraph';
import { Pathfinder } from './search/pathfinder';

/** Every call is synchronous, takes and gives plain data, and throws a `Refusal` when it cannot be done. */
export interface Router {
  directions(request: DirectionsRequest): Directions;
}

/** Threads may share a graph, but each needs a router of its own. */
export function createRouter(graph: RoadGraph): Router {
  const finder = new Pathfinder(graph);
  return {
    directions: (request) => describePlan(planFastest(finder, request.waypoints, request)),
  };
}
