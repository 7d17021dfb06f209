import { distanceM, turnDeg } from '@scenic/core/geo/measure';
import { SegmentFlag } from '../graph/attributes';
import { edgeFromNode, edgeHas, edgeLengthM, isOneWay, nodeLatLng, startBearingDeg } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';

const CARRIAGEWAYS = { apartM: 40, parallelDeg: 35 };
const SPUR_M = { shortest: 220, longest: 3000 };
const CIRCUIT_M = 400;

/**
 * An edge on which a way goes up one carriageway only to come back down the other. No road is driven twice, yet to a
 * driver it is a spur.
 */
export function doublingBack(
  graph: RoadGraph,
  edges: readonly number[],
  isChosen: (edge: number) => boolean,
): number | undefined {
  const carriageways: { edge: number; atM: number }[] = [];
  let [atM, twoWayM] = [0, 0];
  for (const edge of edges) {
    atM += edgeLengthM(graph, edge);
    if (!isOneWay(graph, edge >> 1)) {
      // A real circuit between the two carriageways is worth the drive.
      if ((twoWayM += edgeLengthM(graph, edge)) > CIRCUIT_M) carriageways.length = twoWayM = 0;
      continue;
    }
    if (edgeHas(graph, edge, SegmentFlag.roundabout) || !isChosen(edge)) continue;
    if (carriageways.length === 0) twoWayM = 0;
    const end = nodeLatLng(graph, graph.edgeToNode[edge]);
    for (let i = carriageways.length - 1; i >= 0 && atM - carriageways[i].atM < SPUR_M.longest; i--) {
      const out = carriageways[i].edge;
      if (atM - carriageways[i].atM < SPUR_M.shortest) continue;
      const isParallel =
        Math.abs(turnDeg(startBearingDeg(graph, out), startBearingDeg(graph, edge ^ 1))) < CARRIAGEWAYS.parallelDeg;
      if (isParallel && distanceM(nodeLatLng(graph, edgeFromNode(graph, out)), end) < CARRIAGEWAYS.apartM) return out;
    }
    carriageways.push({ edge, atM: atM - edgeLengthM(graph, edge) });
  }
  return undefined;
}
