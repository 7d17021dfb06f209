import { Refusal } from '@scenic/core/api/errors';
import {
  Access,
  BARRIER_SHIFT,
  EdgeFlag,
  edgeHas,
  NodeFlag,
  roadAccess,
  type RoadGraph,
  type Schedule,
  SegmentFlag,
} from '@scenic/router';
import type { RoadCollector } from './collector';
import { drivingS } from './durations';
import { Numbering } from './growing';
import { LABELS } from './tags/labels';
import type { RoadKind } from './tags/roadKind';
import type { Topology } from './topology';

const MAX_SCHEDULES = 2 ** 16;
const FERRY_WAIT_S = 900;

/** The different schedules of a map. Number 0 is the one that never changes anything. */
export class Schedules {
  private readonly numbering = new Numbering<Schedule>();
  readonly values = this.numbering.values;

  constructor() {
    this.numbering.numberOf('{}', () => ({}));
  }

  numberOf(schedule: Schedule): number {
    if (!schedule.road && !schedule.barrier) return 0;
    const number = this.numbering.numberOf(JSON.stringify(schedule), () => schedule);
    if (number < MAX_SCHEDULES) return number;
    throw new Refusal('BAD_FILE', `The maps hold more than ${MAX_SCHEDULES} different timed closures.`);
  }
}

/** Copies what the tags said onto segments, edges and nodes, and works out the driving times. */
export function fillAttributes(graph: RoadGraph, roads: RoadCollector, topology: Topology, schedules: Schedules): void {
  const nodeKindAt = (vertex: number) => roads.nodeKinds.values[roads.osmNodeKind[roads.vertexOsmNode.values[vertex]]];
  const labels = roads.lineLabels.values;
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    const line = topology.segmentLine[segment];
    const { roadClass, flags, directions } = roads.roadKinds.values[roads.lineKind.values[line]] as RoadKind;
    const firstLabel = line * LABELS.count;
    graph.segmentClass[segment] = roadClass;
    graph.segmentFlags[segment] = flags;
    graph.segmentName[segment] = labels[firstLabel + LABELS.name];
    graph.segmentRef[segment] = labels[firstLabel + LABELS.ref];

    const ends = [topology.segmentFirstVertex[segment], topology.segmentLastVertex[segment]];
    let delayS = 0;
    for (let vertex = ends[0]; vertex <= ends[1]; vertex++) {
      const kind = nodeKindAt(vertex);
      const isEnd = vertex === ends[0] || vertex === ends[1];
      if (!isEnd) delayS += kind.delayS;
      if (kind.flags & NodeFlag.trafficLights) graph.segmentFlags[segment] |= SegmentFlag.trafficLights;
    }

    let movingS = 0;
    directions.forEach(({ atBest, timetable, isWrongWay, limitKmh, cruiseKmh }, side) => {
      const edge = 2 * segment + side;
      const start = nodeKindAt(ends[side]);
      graph.nodeFlags[graph.edgeToNode[edge ^ 1]] |= start.flags;
      graph.edgeAccess[edge] = atBest | ((start.barrier?.atBest ?? 0) << BARRIER_SHIFT);
      graph.edgeSchedule[edge] = schedules.numberOf({ road: timetable, barrier: start.barrier?.timetable });
      graph.edgeFlags[edge] = isWrongWay ? EdgeFlag.wrongWay : 0;
      graph.edgeSpeedLimitKmh[edge] = limitKmh;
      graph.edgeDestinations[edge] = labels[firstLabel + LABELS.destinations + side];
      graph.edgeDestinationRef[edge] = labels[firstLabel + LABELS.destinationRef + side];
      if (side === 0 || cruiseKmh !== directions[0].cruiseKmh) movingS = drivingS(graph, segment, cruiseKmh);
      graph.edgeDurationS[edge] = movingS + delayS + start.delayS;
    });
  }
  markPublicNodes(graph);
  addFerryWaits(graph);
}

/** A road that is at times for residents only does not count, so that entering it is paid for once, where it begins. */
function markPublicNodes(graph: RoadGraph): void {
  const isAtTimesLocal = graph.schedules.map(({ road }) =>
    road?.car.some(({ access }) => access === Access.destinationOnly || access === Access.private),
  );
  graph.edgeToNode.forEach((node, edge) => {
    const isOpen = roadAccess(graph, edge, 'car') === Access.open && !isAtTimesLocal[graph.edgeSchedule[edge]];
    if (isOpen && !edgeHas(graph, edge, SegmentFlag.unpaved)) graph.nodeFlags[node] |= NodeFlag.public;
  });
}

function addFerryWaits(graph: RoadGraph): void {
  const isFerry = (edge: number) => edgeHas(graph, edge, SegmentFlag.ferry);
  graph.edgeToNode.forEach((_, edge) => {
    if (!isFerry(edge)) return;
    const quay = graph.edgeToNode[edge ^ 1];
    const arms = graph.armEdge.subarray(graph.nodeFirstArm[quay], graph.nodeFirstArm[quay + 1]);
    if (!arms.every(isFerry)) graph.edgeDurationS[edge] += FERRY_WAIT_S;
  });
}
