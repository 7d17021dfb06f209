import type { Waypoint } from '@scenic/core/routing/directions';
import { type Course, type CourseWaypoint, isRoad, type Piece, piecesOfLeg } from '../describe/course';
import { U_TURN_COST } from '../rules/turnTime';
import type { Leg } from '../search/path';
import type { Arrival, Departure, Query } from '../search/query';
import type { RoadPoint } from '../search/segmentIndex';
import { bothWays } from '../search/snap';
import { turned } from './anchors';
import { findInSlices, type Searcher, type Sliced } from './searcher';

export interface Via {
  readonly waypoint: Waypoint;
  readonly point: RoadPoint;
}

export interface WayQuery extends Pick<Query, 'trip' | 'extraCost'> {
  readonly from: readonly Departure[];
  readonly via: readonly Via[];
  readonly to: readonly Arrival[];
}

export interface Way {
  /** One more than there are vias. */
  readonly legs: readonly Leg[];
  readonly via: readonly Via[];
  /** Indexes into the query's `from` and `to`. */
  readonly departure: number;
  readonly arrival: number;
}

/** The cheapest way from any departure, through each via in turn, to any arrival. */
export function* findWay(searcher: Searcher, { from, via, to, ...rules }: WayQuery): Sliced<Way | undefined> {
  const { graph } = searcher;
  let ways: Way[] = from.map((_, departure) => ({ legs: [], via, departure, arrival: 0 }));
  for (let i = 0; ; i++) {
    const isLast = i === via.length;
    const goal = isLast ? { to } : { to: bothWays(graph, via[i].point), slack: U_TURN_COST };
    const found = yield* findInSlices(searcher, { ...rules, profile: 'fastest', from, ...goal });
    const before = ways;
    ways = found.map(({ departure, arrival, leg }) => ({
      ...before[departure],
      legs: [...before[departure].legs, leg],
      arrival,
    }));
    if (isLast || ways.length === 0) return ways.at(0);
    const { edge, atM, cost, elapsedS } = found[0];
    from = [...found, turned(graph, { edge, atM, cost, elapsedS })];
    ways.push(ways[0]);
  }
}

/** Puts a way in place of a course's pieces from `leaves` to just before `meets`. Waypoints among those go. */
export function splice(course: Course, { legs, via }: Way, leaves: number, meets: number): Course {
  const { graph } = course.trip;
  const last = course.waypoints.length - 1;
  const isBefore = ({ piecesBefore }: CourseWaypoint, i: number) => i < last && piecesBefore <= leaves;
  const waypoints = course.waypoints.filter(isBefore);
  let pieces: Piece[] = course.pieces.slice(0, leaves);
  legs.forEach((leg, i) => {
    const isLengthless = (piece: Piece, at: number) =>
      isRoad(piece) && piece.endM === piece.startM && pieces.length + at > 0;
    pieces = pieces.concat(piecesOfLeg(graph, leg).filter((piece, at) => !isLengthless(piece, at)));
    if (i < via.length) waypoints.push({ waypoint: via[i].waypoint, piecesBefore: pieces.length });
  });
  const after = course.waypoints
    .filter((placed, i) => !isBefore(placed, i) && placed.piecesBefore >= meets)
    .map(({ waypoint, piecesBefore }) => ({ waypoint, piecesBefore: piecesBefore - meets + pieces.length }));
  return { ...course, pieces: pieces.concat(course.pieces.slice(meets)), waypoints: [...waypoints, ...after] };
}
