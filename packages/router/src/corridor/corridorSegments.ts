import { type MeasuredLine, pointAt } from '@scenic/core/geo/line';
import { RoadClass } from '../graph/attributes';
import { segmentOf } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { projectOntoRoad, type SegmentIndex } from '../search/segmentIndex';

/** How far from the line a road is kept. A driver who strays far does so on roads that lead somewhere. */
const REACH_M = { anyRoad: 500, street: 1000, throughRoad: 3000 };
const PROBE_EVERY_M = 400;

function reachOf(roadClass: number): number {
  if (roadClass <= RoadClass.unclassified || roadClass === RoadClass.ferry) return REACH_M.throughRoad;
  return roadClass <= RoadClass.livingStreet ? REACH_M.street : REACH_M.anyRoad;
}

/** Completes each junction, so that turns cost the same and roundabout exits are counted as on the whole map. */
function addSideRoads({ edgeToNode, nodeFirstArm, armEdge }: RoadGraph, kept: Set<number>): void {
  for (const segment of [...kept]) {
    for (const node of edgeToNode.subarray(2 * segment, 2 * segment + 2)) {
      for (let arm = nodeFirstArm[node]; arm < nodeFirstArm[node + 1]; arm++) kept.add(segmentOf(armEdge[arm]));
    }
  }
}

/** The segments around a line, in rising order. */
export function corridorSegments(graph: RoadGraph, index: SegmentIndex, line: MeasuredLine): number[] {
  const kept = new Set<number>();
  for (let atM = 0; atM < line.lengthM + PROBE_EVERY_M; atM += PROBE_EVERY_M) {
    const probe = pointAt(line, atM);
    for (const segment of index.segmentsAround(probe, REACH_M.throughRoad)) {
      if (kept.has(segment)) continue;
      if (projectOntoRoad(graph, segment, probe).offM <= reachOf(graph.segmentClass[segment])) kept.add(segment);
    }
  }
  addSideRoads(graph, kept);
  return [...kept].sort((a, b) => a - b);
}
