import type { LatLng } from '@scenic/core/geo/latLng';
import { edgeFromNode, edgeLengthM } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { HierarchyBound } from '../hierarchy/hierarchyBound';
import { U_TURN_COST } from '../rules/turnTime';
import type { Leg, Path } from './path';
import { profileCosts } from './profiles';
import type { Bound, Departure, Found, Query } from './query';
import { Search } from './search';
import { type RoadPoint, SegmentIndex } from './segmentIndex';
import { bothWays, departuresFrom, snap, type SnapOptions } from './snap';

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

  constructor(readonly graph: RoadGraph) {
    this.index = new SegmentIndex(graph);
    this.search = new Search(graph);
    this.hierarchy = new HierarchyBound(graph);
  }

  snap(position: LatLng, options: SnapOptions): RoadPoint | null {
    return snap(this.graph, this.index, position, options);
  }

  /** The hierarchy's bound toward the query's arrivals. It holds until the next call. */
  boundFor({ trip, profile, to }: Query): Bound {
    const { graph } = this;
    const { edgeCost } = profileCosts(graph, profile);
    const atBest = trip.onBestDay();
    const targets = to.map(({ edge, atM, cost = 0 }) => {
      const entryCost = atBest.entryCost(edge, 0);
      const alongCost = (edgeCost[edge] * atBest.runningFactor(edge, 0) * atM) / edgeLengthM(graph, edge);
      return {
        node: edgeFromNode(graph, edge),
        cost: entryCost === Infinity ? Infinity : entryCost + alongCost + cost,
      };
    });
    return this.hierarchy.toward(profile, targets);
  }

  /** Runs a query to its end. The cheapest arrival comes first; none means that there is no way. */
  find(query: Query): Found[] {
    this.search.begin(query, this.boundFor(query));
    this.search.advance();
    return this.search.results();
  }

  /** The cheapest way through all the points. It turns round at one only where driving on would cost more. */
  findPath({ points, headingDeg, ...rules }: PathQuery): Path | Unreachable {
    let from = departuresFrom(this.graph, points[0], headingDeg);
    let legsBefore: Leg[][] = from.map(() => []);
    for (let i = 1; ; i++) {
      const isLast = i === points.length - 1;
      const ways = bothWays(this.graph, points[i]);
      const found = this.find({ ...rules, from, to: ways, slack: isLast ? 0 : U_TURN_COST });
      if (found.length === 0) return { unreachable: i };
      const legs = found.map(({ departure, leg }) => [...legsBefore[departure], leg]);
      if (isLast) return { legs: legs[0] };

      const [{ arrival, cost, elapsedS }] = found;
      const turnedRound: Departure = { ...ways[1 - arrival], cost: cost + U_TURN_COST, elapsedS };
      from = [...found, turnedRound];
      legsBefore = [...legs, legs[0]];
    }
  }
}
