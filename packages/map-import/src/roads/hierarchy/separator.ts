import type { Adjacency } from './adjacency';

/** A connected piece of the map, with its own numbering. `nodes` gives each node's number in the whole. */
export interface Piece extends Adjacency {
  readonly nodes: Uint32Array;
}

export interface Positions {
  readonly latE7: Int32Array;
  readonly lngE7: Int32Array;
}

/** North, east and the diagonals, for longitudes as wide as in middle latitudes. */
const AXES = [
  [1, 0],
  [0, 1],
  [1, 0.7],
  [1, -0.7],
];
const END_SHARE = 0.25;
const SAMPLE_SIZE = 200;

const NONE = -1;
const SOURCE = -2;
const Role = { middle: 0, source: 1, sink: 2 } as const;

/**
 * Inertial flow: along an axis, the first quarter of the nodes is the source and the last the sink, and a maximum
 * flow with one unit through each node reveals the fewest nodes that part them: bridges, passes, lone main roads.
 * Each node has an in-side and an out-side. The arrays are kept between pieces.
 */
export class SeparatorFinder {
  private readonly along: Float64Array;
  private readonly role: Uint8Array;
  private readonly flowFrom: Int32Array;
  private readonly inParent: Int32Array;
  private readonly outParent: Int32Array;
  private readonly root: Uint32Array;
  private readonly rootIsSpent: Uint8Array;
  private readonly queue: Uint32Array;

  constructor(
    capacity: number,
    private readonly positions: Positions,
  ) {
    this.along = new Float64Array(capacity);
    this.role = new Uint8Array(capacity);
    this.flowFrom = new Int32Array(capacity);
    this.inParent = new Int32Array(capacity);
    this.outParent = new Int32Array(capacity);
    this.root = new Uint32Array(capacity);
    this.rootIsSpent = new Uint8Array(capacity);
    this.queue = new Uint32Array(capacity);
  }

  /** The nodes to take out: the fewest for the size of the smaller side. */
  separate(piece: Piece): number[] {
    const count = piece.nodes.length;
    let best: number[] = [];
    let bestRatio = Infinity;
    for (const [north, east] of AXES) {
      this.chooseEnds(piece, north, east);
      this.flowFrom.fill(NONE, 0, count);
      const hopeless = (bestRatio * count) / 2;
      let flow = 0;
      for (let added = 1; added > 0 && flow < hopeless; flow += added) added = this.augment(piece);
      if (flow >= hopeless) continue;

      const cut: number[] = [];
      let sourceSide = 0;
      for (let node = 0; node < count; node++) {
        if (this.outParent[node] !== NONE) sourceSide++;
        else if (this.inParent[node] !== NONE) cut.push(node);
      }
      const ratio = cut.length / (1 + Math.min(sourceSide, count - sourceSide - cut.length));
      if (ratio < bestRatio) [best, bestRatio] = [cut, ratio];
    }
    return best;
  }

  private chooseEnds({ nodes }: Piece, north: number, east: number): void {
    const { along, role, positions } = this;
    const count = nodes.length;
    // The fraction tells apart nodes in one spot, so that there are always both sources and sinks.
    for (let node = 0; node < count; node++) {
      along[node] =
        Math.round(north * positions.latE7[nodes[node]] + east * positions.lngE7[nodes[node]]) + node / count;
    }
    const sample = new Float64Array(Math.min(count, SAMPLE_SIZE));
    for (let i = 0; i < sample.length; i++) sample[i] = along[Math.floor((i * count) / sample.length)];
    sample.sort();
    const end = Math.floor(sample.length * END_SHARE);
    const [low, high] = [sample[end], sample[sample.length - 1 - end]];
    for (let node = 0; node < count; node++) {
      role[node] = along[node] <= low ? Role.source : along[node] >= high ? Role.sink : Role.middle;
    }
  }

  /** One breadth-first pass grows a tree from each source, and sends a unit along each tree that meets a sink. */
  private augment({ nodes, first, neighbours }: Piece): number {
    const { role, flowFrom, inParent, outParent, root, rootIsSpent, queue } = this;
    const count = nodes.length;
    inParent.fill(NONE, 0, count);
    outParent.fill(NONE, 0, count);
    rootIsSpent.fill(0, 0, count);
    let tail = 0;
    const enter = (node: number, parent: number, tree: number) => {
      inParent[node] = parent;
      const next = flowFrom[node] === NONE ? node : flowFrom[node];
      if (next === SOURCE || outParent[next] !== NONE) return;
      outParent[next] = node;
      root[next] = tree;
      queue[tail++] = next;
    };
    for (let node = 0; node < count; node++) if (role[node] === Role.source) enter(node, SOURCE, node);

    let added = 0;
    for (let head = 0; head < tail; head++) {
      const node = queue[head];
      const tree = root[node];
      if (rootIsSpent[tree]) continue;
      if (role[node] === Role.sink) {
        for (let at = node; at !== SOURCE; at = inParent[outParent[at]]) {
          const entered = outParent[at];
          flowFrom[entered] = inParent[entered] === entered ? NONE : inParent[entered];
        }
        rootIsSpent[tree] = 1;
        added++;
        continue;
      }
      if (inParent[node] === NONE && flowFrom[node] !== NONE) enter(node, node, tree);
      for (let link = first[node]; link < first[node + 1]; link++) {
        if (inParent[neighbours[link]] === NONE) enter(neighbours[link], node, tree);
      }
    }
    return added;
  }
}
