import { Growing } from '../growing';
import { type Adjacency, adjacencyOf } from './adjacency';
import { type Piece, type Positions, SeparatorFinder } from './separator';

const PEELING_ROUNDS = 8;
const SMALLEST_PIECE = 4;
const NONE = -1;

/**
 * Takes out dead ends and plain through nodes, which are most of a road map, joining their neighbours. No two
 * neighbours go in the same round, so that a long chain becomes a shallow tree.
 */
function peel(whole: Adjacency, onPeeled: (node: number) => void): { core: Adjacency; isPeeled: Uint8Array } {
  const nodeCount = whole.first.length - 1;
  const isPeeled = new Uint8Array(nodeCount);
  let core = whole;
  for (let round = 0; round < PEELING_ROUNDS; round++) {
    const { first, neighbours } = core;
    const mustStay = new Uint8Array(nodeCount);
    const ends = new Growing(Uint32Array);
    for (let node = 0; node < nodeCount; node++) {
      const degree = first[node + 1] - first[node];
      if (isPeeled[node] || mustStay[node] || degree > 2) continue;
      isPeeled[node] = 1;
      onPeeled(node);
      for (let link = first[node]; link < first[node + 1]; link++) {
        mustStay[neighbours[link]] = 1;
        if (degree === 2) ends.push(neighbours[link]);
      }
    }
    for (let node = 0; node < nodeCount; node++) {
      for (let link = first[node]; link < first[node + 1] && !isPeeled[node]; link++) {
        if (neighbours[link] < node || isPeeled[neighbours[link]]) continue;
        ends.push(node);
        ends.push(neighbours[link]);
      }
    }
    core = adjacencyOf(nodeCount, ends.view());
  }
  return { core, isPeeled };
}

/** The connected pieces that remain without the marked nodes, each numbered breadth first. */
function* piecesOf({ nodes, first, neighbours }: Piece, isRemoved: Uint8Array): Generator<Piece> {
  const numberOf = new Int32Array(nodes.length).fill(NONE);
  const queue = new Uint32Array(nodes.length);
  for (let start = 0; start < nodes.length; start++) {
    if (isRemoved[start] || numberOf[start] !== NONE) continue;
    let [count, linkCount] = [1, 0];
    queue[0] = start;
    numberOf[start] = 0;
    for (let head = 0; head < count; head++) {
      for (let link = first[queue[head]]; link < first[queue[head] + 1]; link++) {
        const neighbour = neighbours[link];
        if (isRemoved[neighbour]) continue;
        linkCount++;
        if (numberOf[neighbour] !== NONE) continue;
        numberOf[neighbour] = count;
        queue[count++] = neighbour;
      }
    }
    const piece = {
      nodes: new Uint32Array(count),
      first: new Uint32Array(count + 1),
      neighbours: new Uint32Array(linkCount),
    };
    for (let node = 0, filled = 0; node < count; node++) {
      piece.nodes[node] = nodes[queue[node]];
      for (let link = first[queue[node]]; link < first[queue[node] + 1]; link++) {
        if (!isRemoved[neighbours[link]]) piece.neighbours[filled++] = numberOf[neighbours[link]];
      }
      piece.first[node + 1] = filled;
    }
    yield piece;
  }
}

/** The same hierarchy, renumbered so that each node comes straight after all those below it. */
function postorderRanks({ first, neighbours }: Adjacency, order: Uint32Array): Uint32Array {
  const count = order.length;
  const parent = new Int32Array(count).fill(count);
  const towardRoot = new Int32Array(count).fill(NONE);
  const isDone = new Uint8Array(count);
  const size = new Uint32Array(count).fill(1);
  for (const node of order) {
    for (let link = first[node]; link < first[node + 1]; link++) {
      for (let at = neighbours[link]; isDone[at];) {
        const next = towardRoot[at];
        towardRoot[at] = node;
        if (next === NONE) {
          parent[at] = node;
          size[node] += size[at];
          break;
        }
        at = next;
      }
    }
    isDone[node] = 1;
  }
  const rank = new Uint32Array(count);
  const nextFree = new Uint32Array(count + 1);
  for (const node of order.toReversed()) {
    nextFree[node] = nextFree[parent[node]];
    nextFree[parent[node]] += size[node];
    rank[node] = nextFree[node] + size[node] - 1;
  }
  return rank;
}

/** Ranks nodes by nested dissection: the few that part the map come last, then those that part each half, and so on. */
export function dissectionRanks(
  graph: Adjacency,
  positions: Positions,
  onProgress: (share: number) => void,
): Uint32Array {
  const nodeCount = graph.first.length - 1;
  const order = new Uint32Array(nodeCount);
  let [low, high] = [0, nodeCount];
  const { core, isPeeled } = peel(graph, (node) => (order[low++] = node));
  const coreCount = high - low;

  const finder = new SeparatorFinder(coreCount, positions);
  const pending = [...piecesOf({ ...core, nodes: order.map((_, node) => node) }, isPeeled)];
  for (let piece = pending.pop(), done = 0; piece; piece = pending.pop()) {
    const { nodes } = piece;
    if (nodes.length <= SMALLEST_PIECE) {
      for (const node of nodes) order[--high] = node;
      continue;
    }
    const isCut = new Uint8Array(nodes.length);
    for (const node of finder.separate(piece)) {
      isCut[node] = 1;
      order[--high] = nodes[node];
    }
    for (const smaller of piecesOf(piece, isCut)) pending.push(smaller);
    if (++done % 4096 === 0) onProgress(1 - (high - low) / coreCount);
  }
  return postorderRanks(graph, order);
}
