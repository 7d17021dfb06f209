import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import { RoadClass } from '../graph/attributes';
import { E7, type RoadGraph } from '../graph/roadGraph';
import { Tier } from '../graph/scenery';
import { isOpenRoad } from '../scenic/legality';
import { NodeNumbers } from '../scenic/nodeNumbers';
import type { Outing } from '../scenic/roamer';
import { MinHeap } from '../search/minHeap';
import { profileCosts } from '../search/profiles';
import type { RoadPoint } from '../search/segmentIndex';
import { bothWays } from '../search/snap';

export const ROOT = -1;
/** The further from the start, the bigger a road must be. This keeps the tree of a long loop small. */
const WITHIN_M = { backStreets: 1000, lanes: 35_000, tertiary: 80_000 };

/** The pleasant ways out from a start to every junction in reach. A branch's parent has a lower number than it. */
export class WayTree {
  readonly branches: NodeNumbers;
  readonly parent: number[] = [];
  readonly edge: number[] = [];
  /** Sums from the start. `sweptM2` is the signed area swept as seen from there, so rings can be measured. */
  readonly spend: number[] = [];
  readonly joy: number[] = [];
  readonly sweptM2: number[] = [];
  readonly lengthM: number[] = [];
  readonly eastM: number[] = [];
  readonly northM: number[] = [];
  /** The edges that lead to a junction which the tree had reached another way: each closes a ring. */
  readonly closingEdges: number[] = [];
  private readonly hasLeftHome: boolean[] = [];
  private readonly heap = new MinHeap();

  constructor(private readonly graph: RoadGraph) {
    this.branches = new NodeNumbers(graph.nodeCount);
  }

  grow(outing: Outing, start: RoadPoint, reach: number): void {
    const { graph, heap, branches } = this;
    const { trip } = outing;
    const { edgeCost } = profileCosts(graph, 'scenic');
    branches.count = this.closingEdges.length = 0;
    heap.clear();
    for (const { edge, atM } of bothWays(graph, start)) {
      const share = 1 - atM / graph.segmentLengthM[start.segment];
      if (trip.runningFactor(edge, 0) < Infinity) heap.push(edge, share * edgeCost[edge]);
    }
    while (heap.size > 0) {
      const cost = heap.minKey;
      const edge = heap.pop();
      const node = graph.edgeToNode[edge];
      if (branches.find(node) >= 0) {
        if (edge >> 1 !== start.segment) this.closingEdges.push(edge);
        continue;
      }
      const branch = this.addBranch(outing, start, edge);
      if (this.spend[branch] > reach) continue;
      for (let arm = graph.nodeFirstArm[node]; arm < graph.nodeFirstArm[node + 1]; arm++) {
        const next = graph.armEdge[arm];
        if (next >> 1 === start.segment || next === (edge ^ 1) || !this.admits(outing, branch, next)) continue;
        if (branches.find(graph.edgeToNode[next]) >= 0) this.closingEdges.push(next);
        else heap.push(next, cost + edgeCost[next]);
      }
    }
  }

  /** The last branch that the ways to both share. */
  forkOf(a: number, b: number): number {
    while (a !== b) {
      if (a > b) a = this.parent[a];
      else b = this.parent[b];
    }
    return a;
  }

  private admits({ trip, leastTier }: Outing, branch: number, edge: number): boolean {
    if (!this.hasLeftHome[branch]) return trip.entryCost(edge, 0) < Infinity;
    const fromStartM = this.lengthM[branch];
    if (fromStartM > WITHIN_M.tertiary && this.graph.segmentClass[edge >> 1] > RoadClass.secondary) return false;
    const tier =
      fromStartM < WITHIN_M.backStreets ? Tier.backStreet : fromStartM < WITHIN_M.lanes ? leastTier : Tier.main;
    return this.graph.segmentTier[edge >> 1] >= tier && isOpenRoad(trip, edge, 0);
  }

  private addBranch({ trip, taste, gauge, leastTier }: Outing, start: RoadPoint, edge: number): number {
    const { graph } = this;
    const [segment, node] = [edge >> 1, graph.edgeToNode[edge]];
    const branch = this.branches.add(node);
    const eastM = (this.eastM[branch] = (graph.nodeLngE7[node] / E7 - start.lng) * mPerDegLng(start.lat));
    const northM = (this.northM[branch] = (graph.nodeLatE7[node] / E7 - start.lat) * M_PER_DEG_LAT);
    const spend = gauge === 'seconds' ? graph.edgeDurationS[edge] : graph.segmentLengthM[segment];
    const isThroughRoad = graph.segmentTier[segment] >= leastTier && trip.isPlain(edge);
    this.edge[branch] = edge;
    if (segment === start.segment) {
      const lengthM = (this.lengthM[branch] = edge & 1 ? start.alongM : graph.segmentLengthM[segment] - start.alongM);
      this.parent[branch] = ROOT;
      this.spend[branch] = (spend * lengthM) / graph.segmentLengthM[segment];
      this.joy[branch] = this.sweptM2[branch] = 0;
      this.hasLeftHome[branch] = isThroughRoad;
      return branch;
    }
    const parent = (this.parent[branch] = this.branches.find(graph.edgeToNode[edge ^ 1]));
    this.spend[branch] = this.spend[parent] + spend;
    this.lengthM[branch] = this.lengthM[parent] + graph.segmentLengthM[segment];
    this.joy[branch] = this.joy[parent] + taste.ofSegment(segment);
    this.sweptM2[branch] = this.sweptM2[parent] + (this.eastM[parent] * northM - this.northM[parent] * eastM) / 2;
    this.hasLeftHome[branch] = this.hasLeftHome[parent] || isThroughRoad;
    return branch;
  }
}
