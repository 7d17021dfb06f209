import type { RoadGraph } from '../graph/roadGraph';
import { profileCosts, type ProfileCosts, type ProfileName } from '../search/profiles';
import type { Bound } from '../search/query';

export interface NodeCost {
  readonly node: number;
  readonly cost: number;
}

/**
 * The exact cost between any node and a few chosen ones, on a map with no turn rules, closures or avoidances.
 * A node's cost follows from those of its ancestors in the hierarchy, so it is worked out only when asked for.
 */
export class HierarchyBound implements Bound {
  private readonly nodeCost: Float32Array;
  /** `epoch` marks a node's cost as that of the climb from the chosen nodes, and `epoch + 1` as final. */
  private readonly nodeMark: Uint32Array;
  private epoch = 0;
  private readonly pending: number[] = [];
  private queryCost: Float32Array = new Float32Array(0);

  constructor(private readonly graph: RoadGraph) {
    this.nodeCost = new Float32Array(graph.nodeCount);
    this.nodeMark = new Uint32Array(graph.nodeCount);
  }

  /** From now on `costAt` is the cost from a node to the cheapest of the targets. */
  toward(profile: ProfileName | ProfileCosts, targets: readonly NodeCost[]): this {
    const { arcUpCost, arcDownCost } = this.costsOf(profile);
    return this.climb(targets, arcDownCost, arcUpCost);
  }

  /** From now on `costAt` is the cost to a node from the cheapest of the sources. */
  awayFrom(profile: ProfileName | ProfileCosts, sources: readonly NodeCost[]): this {
    const { arcUpCost, arcDownCost } = this.costsOf(profile);
    return this.climb(sources, arcUpCost, arcDownCost);
  }

  costAt(node: number): number {
    return this.nodeMark[node] === this.epoch + 1 ? this.nodeCost[node] : this.descendTo(node);
  }

  private costsOf(profile: ProfileName | ProfileCosts): ProfileCosts {
    return typeof profile === 'string' ? profileCosts(this.graph, profile) : profile;
  }

  private descendTo(node: number): number {
    const { nodeCost, nodeMark, pending, queryCost, epoch } = this;
    const { nodeFirstArc, arcToNode } = this.graph;
    let count = 0;
    for (let at = node; nodeMark[at] !== epoch + 1; at = arcToNode[nodeFirstArc[at]]) {
      pending[count++] = at;
      if (nodeFirstArc[at] === nodeFirstArc[at + 1]) break;
    }
    while (count > 0) {
      const at = pending[--count];
      let best = nodeMark[at] === epoch ? nodeCost[at] : Infinity;
      for (let arc = nodeFirstArc[at], end = nodeFirstArc[at + 1]; arc < end; arc++) {
        const cost = queryCost[arc] + nodeCost[arcToNode[arc]];
        if (cost < best) best = cost;
      }
      nodeCost[at] = best;
      nodeMark[at] = epoch + 1;
    }
    return nodeCost[node];
  }

  private climb(seeds: readonly NodeCost[], climbCost: Float32Array, queryCost: Float32Array): this {
    const { nodeCost, nodeMark } = this;
    const { nodeFirstArc, arcToNode } = this.graph;
    if (this.epoch > 2 ** 30) {
      nodeMark.fill(0);
      this.epoch = 0;
    }
    const epoch = (this.epoch += 2);
    this.queryCost = queryCost;

    const ancestors: number[] = [];
    for (const { node, cost } of seeds) {
      for (let at = node; nodeMark[at] !== epoch; at = arcToNode[nodeFirstArc[at]]) {
        nodeMark[at] = epoch;
        nodeCost[at] = Infinity;
        ancestors.push(at);
        if (nodeFirstArc[at] === nodeFirstArc[at + 1]) break;
      }
      nodeCost[node] = Math.min(nodeCost[node], cost);
    }
    for (const at of Uint32Array.from(ancestors).sort()) {
      const here = nodeCost[at];
      if (here === Infinity) continue;
      for (let arc = nodeFirstArc[at], end = nodeFirstArc[at + 1]; arc < end; arc++) {
        const cost = here + climbCost[arc];
        if (cost < nodeCost[arcToNode[arc]]) nodeCost[arcToNode[arc]] = cost;
      }
    }
    return this;
  }
}
