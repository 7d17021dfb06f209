import type { RoadGraph } from '../graph/roadGraph';
import { BANNED } from '../rules/trip';
import { turnTimeS, uTurnCost } from '../rules/turnTime';
import { Labels, NO_LABEL } from './labels';
import { MinHeap } from './minHeap';
import { profileCosts } from './profiles';
import { type Bound, type Found, NO_BOUND, type Query } from './query';

/** The best way so far to an arrival. `parent` is as in `Labels`. */
interface Reached {
  parent: number;
  state: number;
  cost: number;
  elapsedS: number;
}

/**
 * Edge-based A*: it owns turn restrictions, turn times, closures and penalties. It runs in slices, and reuses its
 * memory from one query to the next. With no arrivals it grows a tree, which `labels` then holds.
 */
export class Search {
  readonly labels: Labels;
  private readonly heap = new MinHeap();
  private readonly edgeHasArrival: Uint8Array;
  private readonly arrivalsOnEdge = new Map<number, number[]>();
  private readonly reached = new Map<number, Reached>();
  private query!: Query;
  private edgeCost!: Float32Array;
  private bound: Bound = NO_BOUND;
  private costLimit = Infinity;

  constructor(private readonly graph: RoadGraph) {
    this.labels = new Labels(graph.stateCount);
    this.edgeHasArrival = new Uint8Array(graph.edgeToNode.length);
  }

  begin(query: Query, bound: Bound): void {
    this.query = query;
    this.bound = bound;
    this.edgeCost = profileCosts(this.graph, query.profile).edgeCost;
    this.costLimit = query.maxCost ?? Infinity;
    this.labels.count = 0;
    this.heap.clear();
    this.reached.clear();
    for (const edge of this.arrivalsOnEdge.keys()) this.edgeHasArrival[edge] = 0;
    this.arrivalsOnEdge.clear();
    query.to.forEach(({ edge }, arrival) => {
      this.edgeHasArrival[edge] = 1;
      this.arrivalsOnEdge.set(edge, [...(this.arrivalsOnEdge.get(edge) ?? []), arrival]);
    });

    query.from.forEach(({ edge, atM, cost = 0, elapsedS = 0, state = edge }, departure) => {
      const wholeCost = this.edgeCost[edge] * query.trip.runningFactor(edge, elapsedS);
      if (wholeCost === Infinity) return;
      if (this.edgeHasArrival[edge]) this.arriveAlong(edge, atM, state, -1 - departure, cost, wholeCost, elapsedS);
      const share = 1 - atM / this.graph.segmentLengthM[edge >> 1];
      const endS = elapsedS + share * this.graph.edgeDurationS[edge];
      this.improve(state, edge, -1 - departure, cost + share * wholeCost, endS);
    });
  }

  /** Looks at up to `maxSteps` more edges, and says whether the search is over. */
  advance(maxSteps = Infinity): boolean {
    const { heap, labels } = this;
    for (let step = 0; step < maxSteps; step++) {
      if (heap.size === 0 || heap.minKey > this.costLimit) return true;
      const label = heap.pop();
      if (labels.settled[label]) continue;
      labels.settled[label] = 1;
      this.expand(label);
    }
    return false;
  }

  /** The arrivals within the slack, cheapest first. */
  results(): Found[] {
    const found: Found[] = [];
    for (const [arrival, { parent, state, cost, elapsedS }] of this.reached) {
      if (cost > this.costLimit) continue;
      const { edge, atM } = this.query.to[arrival];
      const { edges, departure } = this.wayTo(parent);
      edges.push(edge);
      const leg = { edges, startM: this.query.from[departure].atM, endM: atM };
      found.push({ edge, atM, cost, elapsedS, state, leg, departure, arrival });
    }
    return found.sort((a, b) => a.cost - b.cost);
  }

  /** The edges from a departure to the end of a label's edge. */
  wayTo(label: number): { edges: number[]; departure: number } {
    const edges: number[] = [];
    for (; label >= 0; label = this.labels.parent[label]) edges.push(this.labels.edge[label]);
    return { edges: edges.reverse(), departure: -1 - label };
  }

  private expand(label: number): void {
    const { graph, labels, edgeCost } = this;
    const { trip, extraCost } = this.query;
    const from = labels.edge[label];
    const fromState = labels.state[label];
    const fromCost = labels.cost[label];
    const fromS = labels.elapsedS[label];
    const node = graph.edgeToNode[from];

    for (let arm = graph.nodeFirstArm[node], end = graph.nodeFirstArm[node + 1]; arm < end; arm++) {
      const edge = graph.armEdge[arm];
      let cost = edge === (from ^ 1) ? fromCost + uTurnCost(graph, from) : fromCost;
      let wholeCost = edgeCost[edge];
      if (!trip.isPlain(edge)) {
        cost += trip.entryCost(edge, fromS);
        wholeCost *= trip.runningFactor(edge, fromS);
      }
      if (extraCost && cost < Infinity) wholeCost += extraCost(edge, from);
      if (cost + wholeCost === Infinity || cost > this.costLimit) continue;
      const state = trip.nextState(fromState, edge, fromS);
      if (state === BANNED) continue;

      const turnS = turnTimeS(graph, from, edge);
      if (this.edgeHasArrival[edge]) this.arriveAlong(edge, 0, state, label, cost + turnS, wholeCost, fromS + turnS);
      this.improve(state, edge, label, cost + turnS + wholeCost, fromS + turnS + graph.edgeDurationS[edge]);
    }
  }

  private improve(state: number, edge: number, parent: number, cost: number, elapsedS: number): void {
    const { labels } = this;
    let label = labels.find(state);
    if (label !== NO_LABEL && (labels.settled[label] || labels.cost[label] <= cost)) return;
    const key = cost + this.bound.costAt(this.graph.edgeToNode[edge]);
    if (key === Infinity || key > this.costLimit) return;
    if (label === NO_LABEL) label = labels.add(state, edge);
    labels.parent[label] = parent;
    labels.cost[label] = cost;
    labels.elapsedS[label] = elapsedS;
    this.heap.push(label, key);
  }

  /** Notes the arrivals that lie on an edge from `fromM` on, where the cost and time are as given. */
  private arriveAlong(
    edge: number,
    fromM: number,
    state: number,
    parent: number,
    fromCost: number,
    wholeCost: number,
    fromS: number,
  ): void {
    for (const arrival of this.arrivalsOnEdge.get(edge) ?? []) {
      const { atM, cost: laterCost = 0 } = this.query.to[arrival];
      const share = (atM - fromM) / this.graph.segmentLengthM[edge >> 1];
      const cost = fromCost + share * wholeCost + laterCost;
      if (share < 0 || cost >= (this.reached.get(arrival)?.cost ?? Infinity)) continue;
      this.reached.set(arrival, { parent, state, cost, elapsedS: fromS + share * this.graph.edgeDurationS[edge] });
      this.costLimit = Math.min(this.costLimit, cost + (this.query.slack ?? 0));
    }
  }
}
