import type { LatLng } from '@scenic/core/geo/latLng';
import type { ImportedRoute } from '@scenic/core/gpx/schema';
import type { Directions } from '@scenic/core/routing/directions';
import type {
  DirectionsRequest,
  LineCheck,
  LoopsRequest,
  PlannedLine,
  Reroute,
  RerouteRequest,
} from '@scenic/core/routing/requests';
import { cutCorridor } from './corridor/cutCorridor';
import { describePlan } from './describe/describe';
import { planFastest } from './directions/fastest';
import { type FoundDrive, foundDrives } from './found/foundDrives';
import type { RoadGraph } from './graph/roadGraph';
import { type Detour, type DetoursRequest, findDetours } from './places/detours';
import { roadNameAt } from './places/roadName';
import { type RoadPass, roadPasses } from './places/roadPasses';
import { type ImportRequest, importRoute } from './match/importRoute';
import { reroute } from './rejoin/reroute';
import { runToEnd } from './rejoin/searcher';
import { checkLine, reverseRoute } from './rejoin/storedLine';
import { planLoops } from './loops/planLoops';
import { WayTree } from './loops/wayTree';
import { planScenic } from './scenic/planScenic';
import { Roamer } from './scenic/roamer';
import { Pathfinder } from './search/pathfinder';

/** Every call is synchronous, takes and gives plain data, and throws a `Refusal` when it cannot be done. */
export interface Router {
  directions(request: DirectionsRequest): Directions;
  loops(request: LoopsRequest): { loops: Directions[] };
  foundDrives(): FoundDrive[];
  reroute(request: RerouteRequest): Reroute;
  check(request: PlannedLine): LineCheck;
  reverse(request: PlannedLine): Directions;
  importRoute(request: ImportRequest): ImportedRoute;
  detours(request: DetoursRequest): Detour[][];
  roadNameAt(position: LatLng): string | null;
  roadPasses(): RoadPass[];
  corridor(polyline: string): Uint8Array<ArrayBuffer>;
}

/** Threads may share a graph, but each needs a router of its own. */
export function createRouter(graph: RoadGraph): Router {
  const finder = new Pathfinder(graph);
  const roamer = new Roamer(finder);
  const tree = new WayTree(graph);
  return {
    detours: (request) => findDetours(finder, request),
    reroute: (request) => runToEnd(reroute(finder, request)),
    check: (request) => runToEnd(checkLine(finder, request)),
    reverse: (request) => runToEnd(reverseRoute(finder, request)),
    importRoute: (request) => runToEnd(importRoute(finder, request)),
    roadNameAt: (position) => roadNameAt(finder, position),
    roadPasses: () => roadPasses(graph),
    corridor: (polyline) => cutCorridor(finder, polyline),
    directions: (request) => {
      const fastest = planFastest(finder, request.waypoints, request);
      return describePlan(request.style === 'scenic' ? planScenic(roamer, fastest, request) : fastest);
    },
    foundDrives: () => foundDrives(finder),
    loops: (request) => ({ loops: planLoops(roamer, tree, request).map(describePlan) }),
  };
}
