import type { LatLng } from '@scenic/core/geo/latLng';
import { SegmentFlag } from '../graph/attributes';
import { textAt } from '../graph/texts';
import type { Pathfinder } from '../search/pathfinder';

const NEAR_ROAD_M = 150;

/** The name, or else the number, of the nearest road above ground that has one. */
export function roadNameAt({ graph, index }: Pathfinder, position: LatLng): string | null {
  const labelOf = (segment: number) => graph.segmentName[segment] || graph.segmentRef[segment];
  const isWanted = (segment: number) => labelOf(segment) > 0 && !(graph.segmentFlags[segment] & SegmentFlag.tunnel);
  const [road] = index.near(position, NEAR_ROAD_M, isWanted);
  return road ? textAt(graph, labelOf(road.segment))!.split(';')[0] : null;
}
