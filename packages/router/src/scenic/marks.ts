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

/** Numbers a few of the graph's nodes from 0 up. Starting afresh clears nothing. */
export class NodeNumbers {
  count = 0;
  readonly nodes: number[] = [];
  private readonly nodeNumber: Uint32Array;

  constructor(nodeCount: number) {
    this.nodeNumber = new Uint32Array(nodeCount);
  }

  /** -1 if the node has none. */
  find(node: number): number {
    const number = this.nodeNumber[node];
    return number < this.count && this.nodes[number] === node ? number : -1;
  }

  add(node: number): number {
    this.nodes[this.count] = node;
    return (this.nodeNumber[node] = this.count++);
  }
}
