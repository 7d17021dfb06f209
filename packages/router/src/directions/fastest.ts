import { Refusal } from '@scenic/core/api/errors';
import type { Notice, Waypoint } from '@scenic/core/routing/directions';
import type { RoutingOptions } from '@scenic/core/routing/options';
import { RoadClass, SegmentFlag } from '../graph/attributes';
import { type Closure, closuresOn } from '../rules/closures';
import { Trip } from '../rules/trip';
import type { Path } from '../search/path';
import type { Pathfinder } from '../search/pathfinder';
import type { RoadPoint } from '../search/segmentIndex';
import { settleShapingPoints } from './shaping';
import { snapWaypoints, waypointLabel } from './waypoints';

/** A route before it is put into words. */
export interface Plan {
  readonly trip: Trip;
  readonly waypoints: readonly Waypoint[];
  /** Where each waypoint meets the road. */
  readonly points: readonly RoadPoint[];
  readonly path: Path;
  /** The closures that it goes round. What it contains is told from the path. */
  readonly notices: readonly Notice[];
}

/** How much further from a waypoint the road may be when the nearest one leads nowhere. */
const WALK_M = 400;

/** Moves each point that lies on an island or a closed road to an open road close by, if there is one. */
function ontoOpenRoads(finder: Pathfinder, trip: Trip, waypoints: readonly Waypoint[], points: readonly RoadPoint[]) {
  const isWanted = (segment: number) =>
    !(finder.graph.segmentFlags[segment] & SegmentFlag.island) &&
    Math.min(trip.runningFactor(2 * segment, 0), trip.runningFactor(2 * segment + 1, 0)) < Infinity;
  return points.map((point, i) => {
    const open = isWanted(point.segment) ? null : finder.snap(waypoints[i], { vehicle: trip.vehicle, isWanted });
    // A cut-off track is out in the hills, and the nearest road is the answer. A cut-off street is on a real island.
    const { segmentClass, segmentFlags } = finder.graph;
    const isStrayTrack =
      segmentFlags[point.segment] & SegmentFlag.island && segmentClass[point.segment] >= RoadClass.service;
    return open && (isStrayTrack || open.offM < point.offM + WALK_M) ? open : point;
  });
}

/** The closures on the route that would be the fastest without them. Most trips meet none, and need no search. */
function closuresInTheWay(finder: Pathfinder, trip: Trip, points: readonly RoadPoint[]): Closure[] {
  if (!trip.hasMetClosure) return [];
  const path = finder.findPath({ trip: trip.onBestDay(), profile: 'fastest', points });
  return 'legs' in path ? closuresOn(trip, path) : [];
}

function noRoute(waypoints: readonly Waypoint[], waypoint: number, closure: Closure | undefined): Refusal {
  const [from, to] = [waypoint - 1, waypoint].map((index) => waypointLabel(waypoints, index));
  const until = closure?.until ? `until ${closure.until.replace('T', ' ').replace(' 00:00', '')}` : 'at that time';
  const why = closure ? `: ${closure.road ?? 'the road'} is usually closed ${until}` : '';
  return new Refusal('NO_ROUTE', `No open road leads from ${from} to ${to}${why}.`, { waypoint, closure });
}

/** The fastest route through the waypoints, or a refusal that names the one at fault. */
export function planFastest(finder: Pathfinder, waypoints: readonly Waypoint[], options: RoutingOptions): Plan {
  const snapped = snapWaypoints(finder, waypoints, options);
  const trip = Trip.from(finder.graph, options, snapped[0].segment);
  const nearest = settleShapingPoints(finder, trip, waypoints, snapped);
  const isShaping = waypoints.map(({ shaping = false }) => shaping);
  let points = nearest;
  let path = finder.findPath({ trip, profile: 'fastest', points, isShaping });
  if ('unreachable' in path) {
    points = ontoOpenRoads(finder, trip, waypoints, nearest);
    if (points.some((point, i) => point !== nearest[i]))
      path = finder.findPath({ trip, profile: 'fastest', points, isShaping });
  }
  if ('unreachable' in path) {
    const failedLeg = points.slice(path.unreachable - 1, path.unreachable + 1);
    throw noRoute(waypoints, path.unreachable, closuresInTheWay(finder, trip, failedLeg).at(0));
  }

  const inTheWay = closuresInTheWay(finder, trip, nearest);
  // A road that is only open to residents at this hour may still lead to a stop.
  const entered = inTheWay.length > 0 ? closuresOn(trip, path) : [];
  const notices = inTheWay
    .filter(({ road }) => !entered.some((closure) => closure.road === road))
    .map((closure): Notice => ({ type: 'closureAvoided', ...closure }));
  return { trip, waypoints, points, path, notices };
}
