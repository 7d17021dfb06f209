import { Growing } from '../growing';
import type { Adjacency } from './adjacency';

/** Arcs lead from each node to higher ones, in ascending order. */
export interface Hierarchy {
  readonly nodeCount: number;
  readonly nodeFirstArc: Uint32Array;
  readonly arcToNode: Uint32Array;
}

const NONE = -1;

/** Contracts the nodes in the order of their numbers. Each hands its higher neighbours on to the lowest of them. */
export function contract({ first, neighbours }: Adjacency): Hierarchy {
  const nodeCount = first.length - 1;
  const nodeFirstArc = new Uint32Array(nodeCount + 1);
  const arcs = new Growing(Uint32Array);
  const firstChild = new Int32Array(nodeCount).fill(NONE);
  const nextSibling = new Int32Array(nodeCount);
  const lastAddedTo = new Int32Array(nodeCount).fill(NONE);
  const add = (node: number, higher: number) => {
    if (higher <= node || lastAddedTo[higher] === node) return;
    lastAddedTo[higher] = node;
    arcs.push(higher);
  };

  for (let node = 0; node < nodeCount; node++) {
    for (let link = first[node]; link < first[node + 1]; link++) add(node, neighbours[link]);
    for (let child = firstChild[node]; child !== NONE; child = nextSibling[child]) {
      for (let arc = nodeFirstArc[child]; arc < nodeFirstArc[child + 1]; arc++) add(node, arcs.values[arc]);
    }
    nodeFirstArc[node + 1] = arcs.length;
    if (arcs.length === nodeFirstArc[node]) continue;
    const [parent] = arcs.values.subarray(nodeFirstArc[node], arcs.length).sort();
    nextSibling[node] = firstChild[parent];
    firstChild[parent] = node;
  }
  return { nodeCount, nodeFirstArc, arcToNode: arcs.values.slice(0, arcs.length) };
}
