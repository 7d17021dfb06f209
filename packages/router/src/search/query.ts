import type { Trip } from '../rules/trip';
import type { EdgePoint, Leg } from './path';
import type { ProfileName } from './profiles';

export interface Departure extends EdgePoint {
  /** Already spent, on earlier legs or on turning round. */
  readonly cost?: number;
  readonly elapsedS?: number;
  /** Carries a restriction via ways over from the leg before. */
  readonly state?: number;
}

export interface Arrival extends EdgePoint {
  /** Still to be spent after arriving here. */
  readonly cost?: number;
}

/** Never more than what it costs from a node to the cheapest arrival; Infinity prunes the node. */
export interface Bound {
  costAt(node: number): number;
}

/** Turns A* into Dijkstra's search. */
export const NO_BOUND: Bound = { costAt: () => 0 };

export interface Query {
  readonly trip: Trip;
  readonly profile: ProfileName;
  readonly from: readonly Departure[];
  readonly to: readonly Arrival[];
  /** Added for driving the whole edge after `fromEdge`; never negative, and Infinity forbids it. */
  readonly extraCost?: (edge: number, fromEdge: number) => number;
  /** Also find the other arrivals that cost at most this much more than the best. */
  readonly slack?: number;
  /** Give up above this cost. */
  readonly maxCost?: number;
}

/** The best way to one arrival. As a `Departure`, it drives on from there. */
export interface Found extends Required<Departure> {
  readonly leg: Leg;
  /** Indexes into the query's `from` and `to`. `cost` includes both their costs. */
  readonly departure: number;
  readonly arrival: number;
}
