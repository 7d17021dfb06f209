import { edgeLengthM } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { turnTimeS } from '../rules/turnTime';

/** A place on the road together with a direction of travel, `atM` from the start of the edge. */
export interface EdgePoint {
  readonly edge: number;
  readonly atM: number;
}

/** The drive from one waypoint to the next. It joins its first edge at `startM` and leaves its last at `endM`. */
export interface Leg {
  readonly edges: readonly number[];
  readonly startM: number;
  readonly endM: number;
}

/** Each leg starts where the one before ended: on the same edge, or on its reverse after turning round. */
export interface Path {
  readonly legs: readonly Leg[];
}

/** How much of the leg's edge at `index` is driven. */
export function drivenM(graph: RoadGraph, { edges, startM, endM }: Leg, index: number): number {
  return (index === edges.length - 1 ? endM : edgeLengthM(graph, edges[index])) - (index === 0 ? startM : 0);
}

/** The time spent on the leg's edge at `index`, with the turn into it. */
export function drivenS(graph: RoadGraph, leg: Leg, index: number): number {
  const edge = leg.edges[index];
  const turnS = index === 0 ? 0 : turnTimeS(graph, leg.edges[index - 1], edge);
  return turnS + (graph.edgeDurationS[edge] * drivenM(graph, leg, index)) / edgeLengthM(graph, edge);
}

function total(graph: RoadGraph, { legs }: Path, measure: typeof drivenM): number {
  let sum = 0;
  for (const leg of legs) for (let i = 0; i < leg.edges.length; i++) sum += measure(graph, leg, i);
  return sum;
}

export const pathLengthM = (graph: RoadGraph, path: Path): number => total(graph, path, drivenM);
export const pathDurationS = (graph: RoadGraph, path: Path): number => total(graph, path, drivenS);
