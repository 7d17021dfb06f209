import { NodeFlag, SegmentFlag } from '../graph/attributes';
import { armCount, edgeZone, turnBetweenDeg } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';

const STRAIGHT_DEG = 35;
const SHARP_DEG = 130;
const TURN_S = { withTraffic: 3.5, acrossTraffic: 6, sharpExtra: 8, round: 20 };

/** Turning round in the road is a last resort, so it costs far more than it takes. */
export const U_TURN_COST = 240;

/** The time lost between two edges. Following a road round a bend loses none: its speed has paid for that. */
export function turnTimeS(graph: RoadGraph, from: number, to: number): number {
  if (to === (from ^ 1)) return TURN_S.round;
  const turnDeg = turnBetweenDeg(graph, from, to);
  const sizeDeg = Math.abs(turnDeg);
  if (sizeDeg < STRAIGHT_DEG || armCount(graph, graph.edgeToNode[from]) < 3) return 0;
  if (graph.segmentFlags[from >> 1] & SegmentFlag.roundabout) return 0;
  const crossesTraffic = turnDeg < 0 === (edgeZone(graph, to).drivingSide === 'right');
  const rightAngleS = crossesTraffic ? TURN_S.acrossTraffic : TURN_S.withTraffic;
  return rightAngleS * Math.min(1, sizeDeg / 90) + (sizeDeg > SHARP_DEG ? TURN_S.sharpExtra : 0);
}

/** What turning back at the end of an edge costs on top of its time; Infinity in the middle of a road. */
export function uTurnCost(graph: RoadGraph, from: number): number {
  const node = graph.edgeToNode[from];
  if (graph.nodeFlags[node] & NodeFlag.miniRoundabout) return 0;
  return armCount(graph, node) === 2 || graph.segmentFlags[from >> 1] & SegmentFlag.motorway ? Infinity : U_TURN_COST;
}
