import type { RoadGraph } from '../graph/roadGraph';
import type { Taste } from './taste';

export const Mark = {
  /** On the stretch that is being improved, along the segment's points or against them. */
  along: 1 << 0,
  against: 1 << 1,
  /** The stretch begins or ends on it. */
  anchor: 1 << 2,
  /** Another part of the route drives it. */
  elsewhere: 1 << 3,
  /** So near an end of the route that back streets may be used. */
  nearEnd: 1 << 4,
  /** A round trip that has already been offered drives it. */
  offered: 1 << 5,
  /** Found to be closed or banned by the time that the route gets there. */
  barred: 1 << 6,
} as const;

export const ON_STRETCH = Mark.along | Mark.against;
export const directionMark = (edge: number): number => (edge & 1 ? Mark.against : Mark.along);

/** `Mark`s on segments. Clearing them takes as long as setting them did, however large the map. */
export class Marks {
  readonly bits: Uint8Array;
  private readonly marked: number[] = [];

  constructor(segmentCount: number) {
    this.bits = new Uint8Array(segmentCount);
  }

  set(segment: number, mark: number): void {
    if (this.bits[segment] === 0) this.marked.push(segment);
    this.bits[segment] |= mark;
  }

  clear(): void {
    for (const segment of this.marked) this.bits[segment] = 0;
    this.marked.length = 0;
  }
}

/** Of a road's joy, what is left the second time in one reply; and what a metre costs the second time in one route. */
const OFFERED_SHARE = 0.25;
export const REPEATED_PER_M = -0.6;

export function markedJoy(graph: RoadGraph, taste: Taste, marks: Marks, segment: number): number {
  const mark = marks.bits[segment];
  if (mark & Mark.elsewhere) return REPEATED_PER_M * graph.segmentLengthM[segment];
  const joy = taste.ofSegment(segment);
  return mark & Mark.offered ? Math.min(joy, joy * OFFERED_SHARE) : joy;
}
