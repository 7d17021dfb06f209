import { Refusal } from '@scenic/core/api/errors';
import type { Waypoint } from '@scenic/core/routing/directions';
import { RoadClass, SegmentFlag } from '../graph/attributes';
import { edgeHas } from '../graph/edges';
import type { Trip } from '../rules/trip';
import type { RoadPoint } from '../search/segmentIndex';
import { MAX_SNAP_M, snap, type SnapOptions } from '../search/snap';
import type { Searcher } from './searcher';

const THROUGH_ROAD_WITHIN_M = 1000;

export function snapOrRefuse(
  { graph, index }: Searcher,
  place: Waypoint,
  { vehicle, headingDeg }: SnapOptions,
): RoadPoint {
  const point = snap(graph, index, place, { vehicle, headingDeg });
  if (point) return point;
  throw new Refusal(
    'OUTSIDE_MAP',
    `The installed maps have no road within ${MAX_SNAP_M / 1000} km of ${place.name ?? 'this position'}.`,
  );
}

/** The nearest road and then, for when that one is shut or leads nowhere, the nearest open public road. */
export function* orThroughRoad(
  { graph, index }: Searcher,
  trip: Trip,
  place: Waypoint,
  nearest: RoadPoint,
): Generator<RoadPoint> {
  yield nearest;
  const isWanted = (segment: number) =>
    graph.segmentClass[segment] <= RoadClass.residential &&
    !edgeHas(graph, 2 * segment, SegmentFlag.island) &&
    (trip.isPlain(2 * segment) || trip.isPlain(2 * segment + 1));
  const through = isWanted(nearest.segment) ? null : snap(graph, index, place, { vehicle: trip.vehicle, isWanted });
  if (through && through.offM <= nearest.offM + THROUGH_ROAD_WITHIN_M) yield through;
}
