import { edgeFromNode, edgeLengthM } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { Tier } from '../graph/scenery';
import { BANNED, type Trip } from '../rules/trip';
import { turnTimeS } from '../rules/turnTime';
import { grown, MinHeap } from '../search/minHeap';
import type { EdgePoint } from '../search/path';
import { isOpenRoad } from './legality';
import { directionMark, Mark, markedJoy, type Marks, ON_STRETCH, REPEATED_PER_M } from './marks';
import { NodeNumbers } from './nodeNumbers';
import type { Taste } from './taste';

/** What a route has only so much of. */
export type Gauge = 'seconds' | 'metres';

export interface Area {
  readonly trip: Trip;
  readonly taste: Taste;
  readonly gauge: Gauge;
  readonly from: readonly EdgePoint[];
  readonly to: readonly EdgePoint[];
  /** The most that a way from `from` to `to` may spend. */
  readonly limit: number;
  /** No more than what it takes to get from `from` to a node. */
  readonly leastTo: (node: number) => number;
  readonly leastTier: Tier;
  /** Arriving on this edge would drive the route's beginning again, backwards. */
  readonly retracingEdge: number;
  /** About when the trip is here, for roads that are open only at times. */
  readonly elapsedS: number;
}

export const NONE = -1;
const NO_WAY = -1;
const CHOICE = -2;
const FIRST_CAPACITY = 1024;

/**
 * The roads that a stretch of route could use within its limit, found by searching back from its end. A link is a
 * road in one direction from one choice to the next, however many side streets it passes; a move joins two links.
 */
export class Network {
  linkCount = 0;
  /** The first links are the parts of edges up to `Area.to`. */
  arrivalCount = 0;
  /** The links that are the parts of edges on from `Area.from`. */
  readonly departures: number[] = [];
  /** The links that lead to the end, from the nearest to the furthest. */
  readonly byNearness: number[] = [];

  firstEdge = new Uint32Array(FIRST_CAPACITY);
  lastEdge = new Uint32Array(FIRST_CAPACITY);
  spend = new Float32Array(FIRST_CAPACITY);
  joy = new Float32Array(FIRST_CAPACITY);
  /** The least that is still to be spent after the link. */
  toGo = new Float64Array(FIRST_CAPACITY);
  /** The junction at which it ends. Junctions are numbered by their nearness to the end. */
  junction = new Int32Array(FIRST_CAPACITY);
  firstMove = new Int32Array(FIRST_CAPACITY);
  private isSettled = new Uint8Array(FIRST_CAPACITY);

  nextMove = new Int32Array(FIRST_CAPACITY);
  moveLink = new Uint32Array(FIRST_CAPACITY);
  /** Of the turn and the link that it leads into. */
  moveSpend = new Float32Array(FIRST_CAPACITY);
  moveJoy = new Float32Array(FIRST_CAPACITY);
  private moveCount = 0;

  private readonly junctions: NodeNumbers;
  /** The links into a junction are numbered in a row. */
  private readonly junctionFirstLink: number[] = [];
  private readonly heap = new MinHeap();
  private area!: Area;

  constructor(
    private readonly graph: RoadGraph,
    private readonly marks: Marks,
  ) {
    this.junctions = new NodeNumbers(graph.nodeCount);
  }

  cover(area: Area): void {
    const { heap } = this;
    this.area = area;
    this.linkCount = this.moveCount = this.junctions.count = this.departures.length = this.byNearness.length = 0;
    this.arrivalCount = area.to.length;
    heap.clear();
    for (const { edge, atM } of area.to) {
      const link = this.addPart(edge, atM, NONE);
      if (edge === area.retracingEdge) this.joy[link] += REPEATED_PER_M * atM;
      this.toGo[link] = 0;
      heap.push(link, 0);
    }
    while (heap.size > 0) {
      const link = heap.pop();
      if (this.isSettled[link]) continue;
      this.isSettled[link] = 1;
      this.byNearness.push(link);
      if (!this.departures.includes(link)) this.joinLinksBefore(link);
    }
  }

  /** Adds the link's edges to a list. */
  unpack(link: number, edges: number[]): void {
    let edge = this.firstEdge[link];
    for (; edge !== this.lastEdge[link]; edge = this.onlyWayOn(edge)) edges.push(edge);
    edges.push(edge);
  }

  private joinLinksBefore(link: number): void {
    const { graph, junctions, junctionFirstLink } = this;
    const { trip, taste, gauge, limit, elapsedS } = this.area;
    const edge = this.firstEdge[link];
    const node = edgeFromNode(graph, edge);
    let junction = junctions.find(node);
    if (junction === NONE) junction = this.addJunction(node, this.toGo[link] + this.spend[link]);

    for (let before = junctionFirstLink[junction]; before < junctionFirstLink[junction + 1]; before++) {
      const from = this.lastEdge[before];
      if (from === (edge ^ 1) || trip.nextState(from, edge, elapsedS) === BANNED) continue;
      const spend = this.spend[link] + (gauge === 'seconds' ? turnTimeS(graph, from, edge) : 0);
      const toGo = this.toGo[link] + spend;
      if (toGo > limit) continue;
      this.addMove(before, link, spend, this.joy[link] + taste.ofTurn(from, edge));
      if (toGo >= this.toGo[before]) continue;
      this.toGo[before] = toGo;
      this.heap.push(before, toGo);
    }
  }

  private addJunction(node: number, toGo: number): number {
    const { graph, area } = this;
    const junction = this.junctions.add(node);
    this.junctionFirstLink[junction] = this.linkCount;
    if (toGo + area.leastTo(node) <= area.limit) {
      for (let arm = graph.nodeFirstArm[node]; arm < graph.nodeFirstArm[node + 1]; arm++) {
        const edge = graph.armEdge[arm] ^ 1;
        if (this.admits(edge >> 1)) this.addLinkEndingWith(edge, junction);
      }
    }
    for (const { edge, atM } of area.from) {
      if (graph.edgeToNode[edge] !== node) continue;
      this.departures.push(this.addPart(edge, edgeLengthM(graph, edge) - atM, junction));
    }
    this.junctionFirstLink[junction + 1] = this.linkCount;
    return junction;
  }

  private addLinkEndingWith(lastEdge: number, junction: number): void {
    const { graph } = this;
    const { trip, taste, gauge, elapsedS } = this.area;
    let spend = 0;
    let joy = 0;
    for (let edge = lastEdge; ;) {
      if (!isOpenRoad(trip, edge, elapsedS) && !(this.marks.bits[edge >> 1] & directionMark(edge))) return;
      spend += gauge === 'seconds' ? graph.edgeDurationS[edge] : graph.segmentLengthM[edge >> 1];
      joy += markedJoy(graph, taste, this.marks, edge >> 1);
      const back = this.onlyWayOn(edge ^ 1);
      if (back === CHOICE) return void this.addLink(edge, lastEdge, spend, joy, junction);
      if (back === NO_WAY || trip.nextState(back ^ 1, edge, elapsedS) === BANNED) return;
      if (gauge === 'seconds') spend += turnTimeS(graph, back ^ 1, edge);
      joy += taste.ofTurn(back ^ 1, edge);
      edge = back ^ 1;
    }
  }

  /** The edge that must follow this one, or else `CHOICE` or `NO_WAY`. A route does not cross or touch itself. */
  private onlyWayOn(edge: number): number {
    const { nodeFirstArm, armEdge, edgeToNode } = this.graph;
    const node = edgeToNode[edge];
    let way = NO_WAY;
    let marksHere = 0;
    for (let arm = nodeFirstArm[node], end = nodeFirstArm[node + 1]; arm < end; arm++) {
      const next = armEdge[arm];
      marksHere |= this.marks.bits[next >> 1];
      if (next !== (edge ^ 1) && this.admits(next >> 1)) way = way === NO_WAY ? next : CHOICE;
    }
    if (marksHere & Mark.anchor) return CHOICE;
    return marksHere & Mark.elsewhere && !(marksHere & ON_STRETCH) ? NO_WAY : way;
  }

  private admits(segment: number): boolean {
    const mark = this.marks.bits[segment];
    const tier = this.graph.segmentTier[segment];
    if (mark === 0) return tier >= this.area.leastTier;
    if (mark & (Mark.anchor | Mark.barred)) return false;
    if (mark & ON_STRETCH) return true;
    return !(mark & Mark.elsewhere) && tier >= (mark & Mark.nearEnd ? Tier.backStreet : this.area.leastTier);
  }

  private addPart(edge: number, lengthM: number, junction: number): number {
    const share = lengthM / edgeLengthM(this.graph, edge);
    const spend = this.area.gauge === 'seconds' ? share * this.graph.edgeDurationS[edge] : lengthM;
    return this.addLink(edge, edge, spend, share * this.area.taste.ofSegment(edge >> 1), junction);
  }

  private addLink(firstEdge: number, lastEdge: number, spend: number, joy: number, junction: number): number {
    if (this.linkCount === this.firstEdge.length) {
      this.firstEdge = grown(this.firstEdge);
      this.lastEdge = grown(this.lastEdge);
      this.spend = grown(this.spend);
      this.joy = grown(this.joy);
      this.toGo = grown(this.toGo);
      this.junction = grown(this.junction);
      this.firstMove = grown(this.firstMove);
      this.isSettled = grown(this.isSettled);
    }
    const link = this.linkCount++;
    this.firstEdge[link] = firstEdge;
    this.lastEdge[link] = lastEdge;
    this.spend[link] = spend;
    this.joy[link] = joy;
    this.toGo[link] = Infinity;
    this.junction[link] = junction;
    this.firstMove[link] = NONE;
    this.isSettled[link] = 0;
    return link;
  }

  private addMove(from: number, to: number, spend: number, joy: number): void {
    if (this.moveCount === this.nextMove.length) {
      this.nextMove = grown(this.nextMove);
      this.moveLink = grown(this.moveLink);
      this.moveSpend = grown(this.moveSpend);
      this.moveJoy = grown(this.moveJoy);
    }
    const move = this.moveCount++;
    this.nextMove[move] = this.firstMove[from];
    this.firstMove[from] = move;
    this.moveLink[move] = to;
    this.moveSpend[move] = spend;
    this.moveJoy[move] = joy;
  }
}
