import { groupBy } from '../growing';

/** An undirected graph without loops or doubled links. Node n's neighbours are `first[n]` up to `first[n + 1]`. */
export interface Adjacency {
  readonly first: Uint32Array;
  readonly neighbours: Uint32Array;
}

/** `ends` lists the two nodes of each link, one after the other. */
export function adjacencyOf(nodeCount: number, ends: Uint32Array): Adjacency {
  const { first, items } = groupBy(ends.length, nodeCount, (end) => ends[end ^ 1]);
  const lastSeenFrom = new Int32Array(nodeCount).fill(-1);
  let count = 0;
  for (let node = 0; node < nodeCount; node++) {
    const start = first[node];
    first[node] = count;
    lastSeenFrom[node] = node;
    for (let item = start; item < first[node + 1]; item++) {
      const neighbour = ends[items[item]];
      if (lastSeenFrom[neighbour] !== node) items[count++] = neighbour;
      lastSeenFrom[neighbour] = node;
    }
  }
  first[nodeCount] = count;
  return { first, neighbours: items.subarray(0, count) };
}
