import { Refusal } from '@scenic/core/api/errors';
import type { Waypoint } from '@scenic/core/routing/directions';
import type { RoutingOptions } from '@scenic/core/routing/options';
import type { Pathfinder } from '../search/pathfinder';
import type { RoadPoint } from '../search/segmentIndex';
import { MAX_SNAP_M } from '../search/snap';

/** "the start", "stop 2 (Ordino)": for messages. Clients get the index in the refusal's data. */
export function waypointLabel(waypoints: readonly Waypoint[], index: number): string {
  const { name, lat, lng, shaping } = waypoints[index];
  const ordinal = waypoints.slice(1, index + 1).filter((other) => !other.shaping === !shaping).length;
  const between = `${shaping ? 'shaping point' : 'stop'} ${ordinal}`;
  const role = index === 0 ? 'the start' : index === waypoints.length - 1 ? 'the end' : between;
  return `${role} (${name ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`})`;
}

/** Puts each waypoint on a road, or refuses with `OUTSIDE_MAP`. */
export function snapWaypoints(
  finder: Pathfinder,
  waypoints: readonly Waypoint[],
  { vehicle }: RoutingOptions,
): RoadPoint[] {
  return waypoints.map((waypoint, index) => {
    const point = finder.snap(waypoint, { vehicle });
    if (point) return point;
    const message = `The installed maps have no road within ${MAX_SNAP_M / 1000} km of ${waypointLabel(waypoints, index)}.`;
    throw new Refusal('OUTSIDE_MAP', message, { waypoint: index });
  });
}
