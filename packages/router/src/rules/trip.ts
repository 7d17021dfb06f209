import type { Avoidable, RoutingOptions, Vehicle } from '@scenic/core/routing/options';
import { Access, BARRIER_SHIFT, isEverDrivable, unpackAccess, VEHICLE_SHIFT } from '../graph/access';
import { EdgeFlag, SegmentFlag } from '../graph/attributes';
import { edgeFromNode, edgeZone } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { departureMs, toLocalMs } from './localTime';
import { AVOIDED, entryCost, runningFactor } from './reluctance';
import { ruleAt, type Schedule } from './schedule';

const AVOIDABLE_FLAG: Record<Avoidable, number> = {
  motorways: SegmentFlag.motorway,
  tolls: SegmentFlag.toll,
  ferries: SegmentFlag.ferry,
};

/** What `nextState` answers for a banned turn. */
export const BANNED = -1;

/** The rules of the road for one vehicle, leaving at one time. `elapsedS` is always the time since then. */
export class Trip {
  readonly vehicle: Vehicle;
  readonly avoid: readonly Avoidable[];
  /** Whether the date or hour has yet counted against any edge or turn that was asked about. */
  hasMetClosure = false;
  private readonly shift: number;
  private readonly accessMask: number;
  private readonly avoidedFlags: number;

  /** With `departMs` null, every road is as open as it ever gets. */
  constructor(
    readonly graph: RoadGraph,
    { vehicle = 'car', avoid = [] }: RoutingOptions,
    readonly departMs: number | null,
  ) {
    this.vehicle = vehicle;
    this.avoid = avoid;
    this.shift = VEHICLE_SHIFT[vehicle];
    this.accessMask = (Access.closed | (Access.closed << BARRIER_SHIFT)) << this.shift;
    this.avoidedFlags = avoid.reduce((flags, what) => flags | AVOIDABLE_FLAG[what], 0);
  }

  /** The trip that the options ask for, starting on the given segment, whose clocks `departAt` may refer to. */
  static from(graph: RoadGraph, options: RoutingOptions, startSegment: number): Trip {
    return new Trip(graph, options, departureMs(options.departAt, edgeZone(graph, 2 * startSegment).timeZone));
  }

  /** The same trip with every closure lifted. */
  onBestDay(): Trip {
    return new Trip(this.graph, { vehicle: this.vehicle, avoid: [...this.avoid] }, null);
  }

  /** True of most edges: always open, paved and not avoided, so that it costs just what its profile says. */
  isPlain(edge: number): boolean {
    const { edgeAccess, edgeSchedule, segmentFlags } = this.graph;
    const flags = segmentFlags[edge >> 1] & (this.avoidedFlags | SegmentFlag.unpaved);
    return ((edgeAccess[edge] & this.accessMask) | edgeSchedule[edge] | flags) === 0;
  }

  roadAccess(edge: number, elapsedS: number): Access {
    const { edgeAccess, edgeSchedule } = this.graph;
    return this.scheduled(edgeAccess[edge], edgeSchedule[edge], 'road', edge, elapsedS);
  }

  /** Of the barrier at the start of the edge, if there is one. */
  barrierAccess(edge: number, elapsedS: number): Access {
    const { edgeAccess, edgeSchedule } = this.graph;
    return this.scheduled(edgeAccess[edge] >> BARRIER_SHIFT, edgeSchedule[edge], 'barrier', edge, elapsedS);
  }

  /** Multiplies the profile's cost of driving along the edge; Infinity where it is closed. */
  runningFactor(edge: number, elapsedS: number): number {
    const factor = runningFactor(this.graph, edge, this.roadAccess(edge, elapsedS));
    return this.avoids(edge) ? factor * AVOIDED.factor : factor;
  }

  /** Paid on turning into the edge, and not by a trip that starts on it; Infinity where it is closed or barred. */
  entryCost(edge: number, elapsedS: number): number {
    const cost = entryCost(this.graph, edge, this.roadAccess(edge, elapsedS), this.barrierAccess(edge, elapsedS));
    return this.avoids(edge) && this.isReachedByOtherRoads(edge) ? cost + AVOIDED.entryCost : cost;
  }

  /** Of turning into the edge and driving as much of it as costs `profileCost`, leaving the turn itself aside. */
  costOf(edge: number, profileCost: number, elapsedS: number): number {
    if (this.isPlain(edge)) return profileCost;
    const entry = this.entryCost(edge, elapsedS);
    return entry === Infinity ? entry : entry + profileCost * this.runningFactor(edge, elapsedS);
  }

  avoids(edge: number): boolean {
    return (this.graph.segmentFlags[edge >> 1] & this.avoidedFlags) !== 0;
  }

  /**
   * The state after turning into `edge`, or `BANNED`. A state is the edge just driven, unless the last few edges are
   * the beginning of a restriction via ways: those have numbers of their own, above the edges'.
   */
  nextState(state: number, edge: number, elapsedS: number): number {
    const { edgeFlags, moveFromState, moveEdge, moveToState, moveAccess, moveSchedule } = this.graph;
    if (state < edgeFlags.length && !(edgeFlags[state] & EdgeFlag.startsRestriction)) return edge;
    let next = edge;
    for (let move = firstAtLeast(moveFromState, state); moveFromState[move] === state; move++) {
      if (moveEdge[move] !== edge) continue;
      if (this.scheduled(moveAccess[move], moveSchedule[move], 'road', edge, elapsedS) === Access.closed) return BANNED;
      next = moveToState[move];
    }
    return next;
  }

  /** The wall clock beside the edge, written as if it were UTC; null on a trip without a date. */
  localMs(edge: number, elapsedS: number): number | null {
    if (this.departMs === null) return null;
    return toLocalMs(this.departMs + elapsedS * 1000, edgeZone(this.graph, edge).timeZone);
  }

  /** Whether a road that is not avoided leads to the start of the edge. */
  private isReachedByOtherRoads(edge: number): boolean {
    const { graph } = this;
    const node = edgeFromNode(graph, edge);
    for (let arm = graph.nodeFirstArm[node]; arm < graph.nodeFirstArm[node + 1]; arm++) {
      if (!this.avoids(graph.armEdge[arm]) && isEverDrivable(graph, graph.armEdge[arm] ^ 1)) return true;
    }
    return false;
  }

  private scheduled(packed: number, schedule: number, part: keyof Schedule, edge: number, elapsedS: number): Access {
    const atBest = unpackAccess(packed, this.shift);
    const timetable = schedule === 0 ? undefined : this.graph.schedules[schedule][part];
    const localMs = timetable && this.localMs(edge, elapsedS);
    if (!timetable || !localMs) return atBest;
    const { access } = ruleAt(timetable[this.vehicle], localMs);
    if (access > atBest) this.hasMetClosure = true;
    return access;
  }
}

function firstAtLeast(sorted: Uint32Array, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
