import type { RoadGraph } from '../graph/roadGraph';
import { MinHeap } from '../search/minHeap';
import { type Ladder, profileCosts, type ProfileCosts, type ProfileName } from '../search/profiles';
import type { Bound } from '../search/query';

export interface NodeCost {
  readonly node: number;
  readonly cost: number;
}

/**
 * The exact cost between any node and a few chosen ones, on a map with no turn rules, closures or avoidances.
 * A node's cost follows from those of the nodes above it in the hierarchy, so it is worked out only when asked for.
 */
export class HierarchyBound implements Bound {
  private readonly nodeCost: Float32Array;
  /** `epoch` marks a node's cost as that of the climb from the chosen nodes, and `epoch + 1` as final. */
  private readonly nodeMark: Uint32Array;
  private readonly lowestFirst = new MinHeap();
  private epoch = 0;
  private ladder!: Ladder;

  constructor(private readonly graph: RoadGraph) {
    this.nodeCost = new Float32Array(graph.nodeCount);
    this.nodeMark = new Uint32Array(graph.nodeCount);
  }

  /** From now on `costAt` is the cost from a node to the cheapest of the targets. */
  toward(profile: ProfileName | ProfileCosts, targets: readonly NodeCost[]): this {
    const { up, down } = this.costsOf(profile);
    this.ladder = up;
    return this.climb(targets, down);
  }

  /** From now on `costAt` is the cost to a node from the cheapest of the sources. */
  awayFrom(profile: ProfileName | ProfileCosts, sources: readonly NodeCost[]): this {
    const { up, down } = this.costsOf(profile);
    this.ladder = down;
    return this.climb(sources, up);
  }

  costAt(node: number): number {
    if (this.nodeMark[node] !== this.epoch + 1) this.settle(node);
    return this.nodeCost[node];
  }

  private costsOf(profile: ProfileName | ProfileCosts): ProfileCosts {
    return typeof profile === 'string' ? profileCosts(this.graph, profile) : profile;
  }

  /** Recurses no deeper than the hierarchy is high: some hundreds of nodes for a country. */
  private settle(node: number): void {
    const { nodeCost, nodeMark, epoch } = this;
    const { nodeFirstRung, rungToNode, rungCost } = this.ladder;
    let best = nodeMark[node] === epoch ? nodeCost[node] : Infinity;
    for (let rung = nodeFirstRung[node], end = nodeFirstRung[node + 1]; rung < end; rung++) {
      const higher = rungToNode[rung];
      if (nodeMark[higher] !== epoch + 1) this.settle(higher);
      best = Math.min(best, rungCost[rung] + nodeCost[higher]);
    }
    nodeCost[node] = best;
    nodeMark[node] = epoch + 1;
  }

  private climb(seeds: readonly NodeCost[], { nodeFirstRung, rungToNode, rungCost }: Ladder): this {
    const { nodeCost, nodeMark } = this;
    if (this.epoch > 2 ** 29) {
      nodeMark.fill(0);
      this.epoch = 0;
    }
    const epoch = (this.epoch += 2);
    const offer = (node: number, cost: number) => {
      if (nodeMark[node] !== epoch) this.lowestFirst.push(node, node);
      else if (nodeCost[node] <= cost) return;
      nodeMark[node] = epoch;
      nodeCost[node] = cost;
    };
    for (const { node, cost } of seeds) offer(node, cost);
    while (this.lowestFirst.size > 0) {
      const node = this.lowestFirst.pop();
      for (let rung = nodeFirstRung[node]; rung < nodeFirstRung[node + 1]; rung++) {
        offer(rungToNode[rung], nodeCost[node] + rungCost[rung]);
      }
    }
    return this;
  }
}
