import { grown } from './minHeap';

export const NO_LABEL = -1;
const FIRST_CAPACITY = 1024;

/**
 * The best way found so far to the end of each edge that a search has reached. Rows are dense and checked against
 * their state, so that starting afresh clears nothing and a large map costs four bytes a state.
 */
export class Labels {
  count = 0;
  state = new Uint32Array(FIRST_CAPACITY);
  edge = new Uint32Array(FIRST_CAPACITY);
  /** The label before, or for a first edge `-1 - index` of its departure. */
  parent = new Int32Array(FIRST_CAPACITY);
  cost = new Float64Array(FIRST_CAPACITY);
  elapsedS = new Float64Array(FIRST_CAPACITY);
  settled = new Uint8Array(FIRST_CAPACITY);
  private readonly stateLabel: Uint32Array;

  constructor(stateCount: number) {
    this.stateLabel = new Uint32Array(stateCount);
  }

  find(state: number): number {
    const label = this.stateLabel[state];
    return label < this.count && this.state[label] === state ? label : NO_LABEL;
  }

  add(state: number, edge: number): number {
    if (this.count === this.state.length) this.grow();
    const label = this.count++;
    this.stateLabel[state] = label;
    this.state[label] = state;
    this.edge[label] = edge;
    this.settled[label] = 0;
    return label;
  }

  private grow(): void {
    this.state = grown(this.state);
    this.edge = grown(this.edge);
    this.parent = grown(this.parent);
    this.cost = grown(this.cost);
    this.elapsedS = grown(this.elapsedS);
    this.settled = grown(this.settled);
  }
}
