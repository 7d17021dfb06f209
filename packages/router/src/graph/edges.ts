import type { LatLng } from '@scenic/core/geo/latLng';
import { EdgeFlag } from './attributes';
import { E7, type RoadGraph, type Zone } from './roadGraph';

export const segmentOf = (edge: number): number => edge >> 1;
export const reverseOf = (edge: number): number => edge ^ 1;
/** Whether the edge runs against the order of its segment's points. */
export const isBackward = (edge: number): boolean => (edge & 1) === 1;

export const edgeFromNode = (graph: RoadGraph, edge: number): number => graph.edgeToNode[edge ^ 1];
export const edgeLengthM = (graph: RoadGraph, edge: number): number => graph.segmentLengthM[edge >> 1];
export const edgeZone = (graph: RoadGraph, edge: number): Zone => graph.zones[graph.segmentZone[edge >> 1]];
export const edgeHas = (graph: RoadGraph, edge: number, segmentFlags: number): boolean =>
  (graph.segmentFlags[edge >> 1] & segmentFlags) !== 0;

export const isOneWay = ({ edgeFlags }: RoadGraph, segment: number): boolean =>
  ((edgeFlags[2 * segment] | edgeFlags[2 * segment + 1]) & EdgeFlag.wrongWay) !== 0;

export const armCount = (graph: RoadGraph, node: number): number =>
  graph.nodeFirstArm[node + 1] - graph.nodeFirstArm[node];

export const DEG_PER_BEARING_UNIT = 360 / 256;
export const startBearingDeg = (graph: RoadGraph, edge: number): number =>
  graph.edgeBearing[edge] * DEG_PER_BEARING_UNIT;

/** From the end of one edge into the next: -180 to 180, positive to the right. */
export const turnBetweenDeg = ({ edgeBearing }: RoadGraph, from: number, to: number): number =>
  (((edgeBearing[to] - edgeBearing[from ^ 1]) & 255) - 128) * DEG_PER_BEARING_UNIT;

export const nodeLatLng = (graph: RoadGraph, node: number): LatLng => ({
  lat: graph.nodeLatE7[node] / E7,
  lng: graph.nodeLngE7[node] / E7,
});

/** The place `atM` from the start of an edge. */
export function latLngOnEdge(graph: RoadGraph, edge: number, atM: number): LatLng {
  const { pointAlongM, pointLatE7, pointLngE7, segmentFirstPoint } = graph;
  const alongM = isBackward(edge) ? edgeLengthM(graph, edge) - atM : atM;
  const last = segmentFirstPoint[segmentOf(edge) + 1] - 1;
  let point = segmentFirstPoint[segmentOf(edge)];
  while (point + 1 < last && pointAlongM[point + 1] < alongM) point++;
  const share = (alongM - pointAlongM[point]) / (pointAlongM[point + 1] - pointAlongM[point]) || 0;
  const fraction = Math.min(1, Math.max(0, share));
  return {
    lat: (pointLatE7[point] + (pointLatE7[point + 1] - pointLatE7[point]) * fraction) / E7,
    lng: (pointLngE7[point] + (pointLngE7[point + 1] - pointLngE7[point]) * fraction) / E7,
  };
}
