import { Refusal } from '@scenic/core/api/errors';
import type { Notice, Waypoint } from '@scenic/core/routing/directions';
import type { RoutingOptions } from '@scenic/core/routing/options';
import { Trip } from '../rules/trip';
import type { Path } from '../search/path';
import type { Pathfinder } from '../search/pathfinder';
import type { RoadPoint } from '../search/segmentIndex';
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

/** The fastest route through the waypoints, or a refusal that names the one at fault. */
export function planFastest(finder: Pathfinder, waypoints: readonly Waypoint[], options: RoutingOptions): Plan {
  const points = snapWaypoints(finder, waypoints, options);
  const trip = Trip.from(finder.graph, options, points[0].segment);
  const path = finder.findPath({ trip, profile: 'fastest', points });
  if ('unreachable' in path) {
    const [from, to] = [path.unreachable - 1, path.unreachable].map((index) => waypointLabel(waypoints, index));
    throw new Refusal('NO_ROUTE', `No open road leads from ${from} to ${to}.`, { waypoint: path.unreachable });
  }
  return { trip, waypoints, points, path, notices: [] };
}
