import type { LatLng } from '@scenic/core/geo/latLng';
import type { RoadGraph } from '../graph/roadGraph';
import { HierarchyBound } from '../hierarchy/hierarchyBound';
import { TailoredCosts } from '../hierarchy/tailoredCosts';
import { U_TURN_COST } from '../rules/turnTime';
import { approachTo, targetsOf } from './approach';
import type { Leg, Path } from './path';
import type { Bound, Found, Query } from './query';
import { Search } from './search';
import { type RoadPoint, SegmentIndex } from './segmentIndex';
import { arrivalsAt, departuresFrom, snap, type SnapOptions, turnedRound } from './snap';

export interface PathQuery extends Pick<Query, 'trip' | 'profile' | 'extraCost'> {
  readonly points: readonly RoadPoint[];
  readonly headingDeg?: number | null;
}

/** The index of the first point that cannot be reached from the one before. */
export interface Unreachable {
  readonly unreachable: number;
}

/** A graph with the working memory to search it. Each thread needs its own, and runs one search at a time. */
export class Pathfinder {
  readonly index: SegmentIndex;
  readonly search: Search;
  private readonly hierarchy: HierarchyBound;
  private readonly tailored: TailoredCosts;

  /** `patience` is the number of steps after which a search counts as dragging on. */
  constructor(
    readonly graph: RoadGraph,
    private readonly patience = 50_000,
  ) {
    this.tailored = new TailoredCosts(graph);
    this.index = new SegmentIndex(graph);
    this.search = new Search(graph);
    this.hierarchy = new HierarchyBound(graph);
  }

  snap(position: LatLng, options: SnapOptions): RoadPoint | null {
    return snap(this.graph, this.index, position, options);
  }

  /** The hierarchy's bound toward the query's arrivals. It holds until the next call. */
  boundFor({ trip, profile, to }: Query): Bound {
    const costs = this.tailored.costsFor(profile, trip);
    return this.hierarchy.toward(costs, targetsOf(to, trip.onBestDay(), costs.edgeCost, 0));
  }

  /**
   * Runs a query to its end. The cheapest arrival comes first; none means that there is no way.
   * A search that drags on has a bound that misses something, and starts again with a dearer, tighter one.
   */
  find(query: Query): Found[] {
    const { search, tailored } = this;
    const { trip, profile } = query;
    search.begin(query, this.boundFor(query));
    if (search.advance(this.patience)) return search.results();
    if (tailored.canTailor(profile, trip)) {
      // Tailoring takes about as long as this many steps.
      if (search.advance(this.graph.nodeCount / 2)) return search.results();
      tailored.tailor(profile, trip);
      return this.find(query);
    }
    search.begin(query, this.approachBound(query));
    search.advance();
    return search.results();
  }

  /** The cheapest way through all the points. It turns round at one only where driving on would cost more. */
  findPath({ points, headingDeg, ...rules }: PathQuery): Path | Unreachable {
    const { graph } = this;
    let from = departuresFrom(graph, points[0], headingDeg);
    let legsBefore: Leg[][] = from.map(() => []);
    for (let i = 1; ; i++) {
      const isLast = i === points.length - 1;
      const found = this.find({ ...rules, from, to: arrivalsAt(graph, points[i]), slack: isLast ? 0 : U_TURN_COST });
      if (found.length === 0) return { unreachable: i };
      const legs = found.map(({ departure, leg }) => [...legsBefore[departure], leg]);
      if (isLast) return { legs: legs[0] };

      const [best] = found;
      from = [...found, { ...turnedRound(graph, best), cost: best.cost + U_TURN_COST, elapsedS: best.elapsedS }];
      legsBefore = [...legs, legs[0]];
    }
  }

  /** A bound that also knows what closes the last kilometres to this trip, so that a dead end is known at once. */
  private approachBound(query: Query): Bound {
    const { trip, profile, to } = query;
    const costs = this.tailored.costsFor(profile, trip);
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
