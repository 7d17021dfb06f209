import type { LatLng } from '@scenic/core/geo/latLng';
import { turnDeg } from '@scenic/core/geo/measure';
import type { Vehicle } from '@scenic/core/routing/options';
import { Access, roadAccess } from '../graph/access';
import { NodeFlag, SegmentFlag } from '../graph/attributes';
import { edgeFromNode, edgeHas, edgeLengthM } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { U_TURN_COST } from '../rules/turnTime';
import type { EdgePoint } from './path';
import type { Departure } from './query';
import type { RoadPoint, SegmentIndex } from './segmentIndex';

/** Further than this from any road is outside the map. */
export const MAX_SNAP_M = 5000;
const RADII_M = [25, 120, 600, MAX_SNAP_M];

/** How much nearer a road must be to win over an ordinary one. */
const HANDICAP_M = { tunnel: 60, ferry: 60, lesser: 12, island: 30, acrossHeading: 30 };
/** A position this close was taken from the road itself, be it a tunnel or a track. */
export const ON_THE_ROAD_M = 1.5;
const ON_THE_JUNCTION_M = 0.3;
const ALONG_HEADING_DEG = 50;

export interface SnapOptions {
  readonly vehicle?: Vehicle;
  /** Of a moving driver: prefers a road that can be driven that way. */
  readonly headingDeg?: number | null;
  readonly isWanted?: (segment: number) => boolean;
}

function handicapM(graph: RoadGraph, point: RoadPoint, vehicle: Vehicle, headingDeg: SnapOptions['headingDeg']) {
  const flags = graph.segmentFlags[point.segment];
  const forward = roadAccess(graph, 2 * point.segment, vehicle);
  const backward = roadAccess(graph, 2 * point.segment + 1, vehicle);
  let sumM = flags & SegmentFlag.island ? HANDICAP_M.island : 0;
  if (headingDeg != null) {
    const offDeg = Math.abs(turnDeg(headingDeg, point.bearingDeg));
    const fits =
      (forward !== Access.closed && offDeg < ALONG_HEADING_DEG) ||
      (backward !== Access.closed && offDeg > 180 - ALONG_HEADING_DEG);
    if (!fits) sumM += HANDICAP_M.acrossHeading;
  } else if (flags & SegmentFlag.tunnel) {
    sumM += point.offM < ON_THE_ROAD_M ? ON_THE_ROAD_M : HANDICAP_M.tunnel;
  }
  if (flags & SegmentFlag.ferry) sumM += HANDICAP_M.ferry;
  if (flags & (SegmentFlag.unpaved | SegmentFlag.driveway) || Math.min(forward, backward) !== Access.open) {
    sumM += HANDICAP_M.lesser;
  }
  return sumM;
}

/** The road that a position most likely means, among those that the vehicle may ever use. */
export function snap(graph: RoadGraph, index: SegmentIndex, position: LatLng, options: SnapOptions): RoadPoint | null {
  const { vehicle = 'car', headingDeg, isWanted } = options;
  const isUsable = (segment: number) =>
    Math.min(roadAccess(graph, 2 * segment, vehicle), roadAccess(graph, 2 * segment + 1, vehicle)) !== Access.closed &&
    (isWanted?.(segment) ?? true);

  let best: RoadPoint | null = null;
  let bestM = Infinity;
  for (const radiusM of RADII_M) {
    for (const point of index.near(position, Math.min(radiusM, bestM), isUsable)) {
      const scoreM = point.offM + handicapM(graph, point, vehicle, headingDeg);
      if (scoreM < bestM) [best, bestM] = [point, scoreM];
    }
    if (bestM <= radiusM) break;
  }
  return best;
}

export const turnedRound = (graph: RoadGraph, { edge, atM }: EdgePoint): EdgePoint => ({
  edge: edge ^ 1,
  atM: Math.max(0, edgeLengthM(graph, edge) - atM),
});

/** The point in both directions of travel: along its segment, then against it. */
export function bothWays(graph: RoadGraph, { segment, alongM }: RoadPoint): [EdgePoint, EdgePoint] {
  const along = { edge: 2 * segment, atM: alongM };
  return [along, turnedRound(graph, along)];
}

/** A point on a junction lies on all of its roads: these are the other public ones, leaving it. */
function otherArms(graph: RoadGraph, point: RoadPoint): EdgePoint[] {
  const leaving = bothWays(graph, point).find(({ atM }) => atM < ON_THE_JUNCTION_M);
  if (!leaving) return [];
  const node = edgeFromNode(graph, leaving.edge);
  if (graph.nodeFlags[node] & NodeFlag.barrier) return [];
  const isPublic = (edge: number) => graph.edgeAccess[edge] === 0 && !edgeHas(graph, edge, SegmentFlag.unpaved);
  return Array.from(graph.armEdge.subarray(graph.nodeFirstArm[node], graph.nodeFirstArm[node + 1]))
    .filter((edge) => edge >> 1 !== point.segment && (isPublic(edge) || isPublic(edge ^ 1)))
    .map((edge) => ({ edge, atM: 0 }));
}

/** Every way to arrive at the point. */
export const arrivalsAt = (graph: RoadGraph, point: RoadPoint): EdgePoint[] => [
  ...bothWays(graph, point),
  ...otherArms(graph, point).map((arm) => turnedRound(graph, arm)),
];

/** Every way to set off. Against the driver's heading, if there is one, costs a U-turn. */
export function departuresFrom(graph: RoadGraph, point: RoadPoint, headingDeg?: number | null): Departure[] {
  const [along, against] = bothWays(graph, point);
  if (headingDeg == null) return [along, against, ...otherArms(graph, point)];
  const [ahead, behind] = Math.abs(turnDeg(headingDeg, point.bearingDeg)) <= 90 ? [along, against] : [against, along];
  return [ahead, { ...behind, cost: U_TURN_COST }];
}
