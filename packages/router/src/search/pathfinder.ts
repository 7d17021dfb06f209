import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import { nodeLatLng } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { HierarchyBound } from '../hierarchy/hierarchyBound';
import { U_TURN_COST } from '../rules/turnTime';
import { approachTo, targetsOf } from './approach';
import type { Leg, Path } from './path';
import { profileCosts } from './profiles';
import type { Bound, Found, Query } from './query';
import { Search } from './search';
import { type RoadPoint, SegmentIndex } from './segmentIndex';
import { arrivalsAt, departuresFrom, snap, type SnapOptions, turnedRound } from './snap';

/**
 * The bound leaves out turn times. They add up over a long trip, and the search then strays into every town on the
 * way. Overstating the bound by about their share keeps it on course, for a route that is typically 0.01% dearer.
 */
const LEAN = { onLongTrips: 1.05, asLastResort: 1.7 };
/** As the crow flies. */
const LONG_TRIP_M = 60_000;
const LAST_RESORT_STEPS = 500_000;

export interface PathQuery extends Pick<Query, 'trip' | 'profile' | 'extraCost'> {
  readonly points: readonly RoadPoint[];
  readonly headingDeg?: number | null;
  /** Which points are to be driven through, rather than visited and left the same way. */
  readonly isShaping?: readonly boolean[];
}

/** The index of the first point that cannot be reached from the one before. */
export interface Unreachable {
  readonly unreachable: number;
}

/** Driving back the way one came costs this many times its time on top, so that a way through wins if there is one. */
const RETRACING_FACTOR = 5;

function againstRetracing(graph: RoadGraph, { edges }: Leg, extraCost: Query['extraCost']): Query['extraCost'] {
  const driven = new Set(edges);
  return (edge, fromEdge) =>
    (extraCost?.(edge, fromEdge) ?? 0) + (driven.has(edge ^ 1) ? RETRACING_FACTOR * graph.edgeDurationS[edge] : 0);
}

/** A graph with the working memory to search it. Each thread needs its own, and runs one search at a time. */
export class Pathfinder {
  readonly index: SegmentIndex;
  readonly search: Search;
  private readonly hierarchy: HierarchyBound;

  /** `patience` is the number of steps after which a search counts as dragging on. */
  constructor(
    readonly graph: RoadGraph,
    private readonly patience = 30_000,
  ) {
    this.index = new SegmentIndex(graph);
    this.search = new Search(graph);
    this.hierarchy = new HierarchyBound(graph);
  }

  snap(position: LatLng, options: SnapOptions): RoadPoint | null {
    return snap(this.graph, this.index, position, options);
  }

  /** The hierarchy's bound toward the query's arrivals. It holds until the next call. */
  boundFor({ trip, profile, to }: Query): Bound {
    const costs = profileCosts(this.graph, profile, trip.avoid);
    return this.hierarchy.toward(costs, targetsOf(to, trip.onBestDay(), costs.edgeCost, 0));
  }

  /**
   * Runs a query to its end. The cheapest arrival comes first; none means that there is no way.
   * A search that drags on has a bound that misses something, and starts again with a dearer, tighter one.
   */
  find(query: Query): Found[] {
    const lean = this.isLong(query) ? LEAN.onLongTrips : 1;
    if (this.run(query, this.boundFor(query), lean, this.patience)) return this.search.results();
    const bound = this.approachBound(query);
    if (!this.run(query, bound, lean, LAST_RESORT_STEPS)) this.run(query, bound, LEAN.asLastResort, Infinity);
    return this.search.results();
  }

  /** The cheapest way through all the points. It turns round at one only where driving on would cost more. */
  findPath({ points, headingDeg, isShaping, ...asked }: PathQuery): Path | Unreachable {
    const { graph } = this;
    let from = departuresFrom(graph, points[0], headingDeg);
    let legsBefore: Leg[][] = from.map(() => []);
    let rules = asked;
    for (let i = 1; ; i++) {
      const isLast = i === points.length - 1;
      const found = this.find({ ...rules, from, to: arrivalsAt(graph, points[i]), slack: isLast ? 0 : U_TURN_COST });
      if (found.length === 0) return { unreachable: i };
      const legs = found.map(({ departure, leg }) => [...legsBefore[departure], leg]);
      if (isLast) return { legs: legs[0] };

      const [best] = found;
      from = [...found, { ...turnedRound(graph, best), cost: best.cost + U_TURN_COST, elapsedS: best.elapsedS }];
      legsBefore = [...legs, legs[0]];
      rules = isShaping?.[i] ? { ...asked, extraCost: againstRetracing(graph, best.leg, asked.extraCost) } : asked;
    }
  }

  private run(query: Query, bound: Bound, lean: number, maxSteps: number): boolean {
    // An overstated bound would give up on ways that are within `maxCost`.
    const isExact = lean === 1 || query.maxCost !== undefined;
    this.search.begin(query, isExact ? bound : { costAt: (node) => lean * bound.costAt(node) });
    return this.search.advance(maxSteps);
  }

  private isLong({ from, to }: Query): boolean {
    if (from.length === 0 || to.length === 0) return false;
    const [start, end] = [from[0], to[0]].map(({ edge }) => nodeLatLng(this.graph, this.graph.edgeToNode[edge]));
    return distanceM(start, end) > LONG_TRIP_M;
  }

  /** A bound that also knows what closes the last kilometres to this trip, so that a dead end is known at once. */
  private approachBound(query: Query): Bound {
    const { trip, profile, to } = query;
    const costs = profileCosts(this.graph, profile, trip.avoid);
    const onBestDay = trip.hasMetClosure ? this.find({ ...query, trip: trip.onBestDay() }).at(0) : undefined;
    const { inside, rim } = approachTo(
      to,
      onBestDay ? trip : trip.onBestDay(),
      costs.edgeCost,
      onBestDay?.elapsedS ?? 0,
    );
    const outside = this.hierarchy.toward(costs, rim);
    return { costAt: (node) => inside.get(node) ?? outside.costAt(node) };
  }
}
