import { turnDeg } from '@scenic/core/geo/measure';
import type { Waypoint } from '@scenic/core/routing/directions';
import { Access, roadAccess } from '../graph/access';
import { EdgeFlag, RoadClass, SegmentFlag } from '../graph/attributes';
import type { RoadGraph } from '../graph/roadGraph';
import type { Trip } from '../rules/trip';
import { pathDurationS } from '../search/path';
import type { Pathfinder } from '../search/pathfinder';
import type { RoadPoint } from '../search/segmentIndex';
import { ON_THE_ROAD_M } from '../search/snap';

/** A finger that drags the line misses by about this much, and means the through road, not the drive beside it. */
const FINGER_M = 150;
const CARRIAGEWAYS_APART_M = 60;
const OPPOSITE_DEG = 140;

function isThroughRoad({ graph, vehicle }: Trip, segment: number): boolean {
  const access = Math.min(roadAccess(graph, 2 * segment, vehicle), roadAccess(graph, 2 * segment + 1, vehicle));
  const isByway = graph.segmentFlags[segment] & (SegmentFlag.unpaved | SegmentFlag.island | SegmentFlag.link);
  return graph.segmentClass[segment] <= RoadClass.unclassified && access === Access.open && !isByway;
}

/** The direction of traffic on a one-way road. */
function flowDeg({ edgeFlags }: RoadGraph, { segment, bearingDeg }: RoadPoint): number | undefined {
  if (edgeFlags[2 * segment + 1] & EdgeFlag.wrongWay) return bearingDeg;
  return edgeFlags[2 * segment] & EdgeFlag.wrongWay ? (bearingDeg + 180) % 360 : undefined;
}

function otherCarriageway({ graph, index }: Pathfinder, trip: Trip, point: RoadPoint): RoadPoint | undefined {
  const deg = flowDeg(graph, point);
  if (deg === undefined) return undefined;
  const isAlike = (segment: number) =>
    graph.segmentClass[segment] === graph.segmentClass[point.segment] && isThroughRoad(trip, segment);
  return index
    .near(point, CARRIAGEWAYS_APART_M, isAlike)
    .find((other) => Math.abs(turnDeg(deg, flowDeg(graph, other) ?? deg)) > OPPOSITE_DEG);
}

/** Moves each dragged point to the through road that it means, on the side that runs the route's way. */
export function settleShapingPoints(
  finder: Pathfinder,
  trip: Trip,
  waypoints: readonly Waypoint[],
  snapped: readonly RoadPoint[],
): RoadPoint[] {
  const points = [...snapped];
  for (let i = 1; i < points.length - 1; i++) {
    if (!waypoints[i].shaping || points[i].offM < ON_THE_ROAD_M) continue;
    const [through] = finder.index.near(waypoints[i], points[i].offM + FINGER_M, (near) => isThroughRoad(trip, near));
    if (!through) continue;
    const durationVia = (via: RoadPoint) => {
      const path = finder.findPath({ trip, profile: 'fastest', points: [points[i - 1], via, points[i + 1]] });
      return 'legs' in path ? pathDurationS(finder.graph, path) : Infinity;
    };
    const opposite = otherCarriageway(finder, trip, through);
    points[i] = opposite && durationVia(opposite) < durationVia(through) ? opposite : through;
  }
  return points;
}
