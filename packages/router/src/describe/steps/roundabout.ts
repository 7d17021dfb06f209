import { SegmentFlag } from '../../graph/attributes';
import { edgeHas, edgeZone, reverseOf, turnBetweenDeg } from '../../graph/edges';
import type { Trip } from '../../rules/trip';
import { lowliness, mayEnter } from './junction';

/** Drivers do not count driveways, parking aisles or tracks as exits. */
const isExit = (trip: Trip, from: number, edge: number): boolean =>
  !edgeHas(trip.graph, edge, SegmentFlag.roundabout) && mayEnter(trip, from, edge) && lowliness(trip, edge) < 2;

/** Whether a driver who stays on the ring at the end of this edge passes an exit. */
export function passesExit(trip: Trip, ringEdge: number): boolean {
  const { nodeFirstArm, armEdge, edgeToNode } = trip.graph;
  const node = edgeToNode[ringEdge];
  for (let arm = nodeFirstArm[node]; arm < nodeFirstArm[node + 1]; arm++) {
    if (isExit(trip, ringEdge, armEdge[arm])) return true;
  }
  return false;
}

/** A mini roundabout is one node, so its exits are counted by their bearings, from the kerb side round. */
export function miniRoundaboutExit(trip: Trip, from: number, to: number): number {
  const { graph } = trip;
  const node = graph.edgeToNode[from];
  const kerbward = edgeZone(graph, from).drivingSide === 'right' ? -1 : 1;
  const sweepDeg = (edge: number) => (edge === reverseOf(from) ? 180 : kerbward * turnBetweenDeg(graph, from, edge));
  let exit = 1;
  for (let arm = graph.nodeFirstArm[node]; arm < graph.nodeFirstArm[node + 1]; arm++) {
    const edge = graph.armEdge[arm];
    if (sweepDeg(edge) < sweepDeg(to) && isExit(trip, from, edge)) exit++;
  }
  return exit;
}
