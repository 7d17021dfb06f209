import type { Notice } from '@scenic/core/routing/directions';
import { type Course, isRoad, type Piece } from '../describe/course';
import { Access } from '../graph/access';
import { edgeFromNode, edgeLengthM, latLngOnEdge, nodeLatLng, reverseOf, segmentOf } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { textAt } from '../graph/texts';
import { type Closure, closureAt } from '../rules/closures';
import { pieceLengthM } from './anchors';
import { divert, stopBoundaries } from './divert';
import { entriesOf } from './entries';
import type { Searcher, Sliced } from './searcher';

/** Obstacles closer than this are driven round as one. */
const APART_M = 300;
/** Round a shorter obstacle, the quickest way is close enough. */
const LONG_M = 1000;
const BESIDE_M = 150;
const ELSEWHERE_FACTOR = 4;

/** Pieces from `first` to just before `end` cannot be driven. For a banned turn there are none. */
export interface Obstacle {
  readonly first: number;
  end: number;
  readonly cause: Closure;
  /** False where only turns are banned. */
  isClosed: boolean;
}

const bannedTurn = (graph: RoadGraph, edge: number): Closure => ({
  road: textAt(graph, graph.segmentName[segmentOf(edge)] || graph.segmentRef[segmentOf(edge)]),
  location: nodeLatLng(graph, edgeFromNode(graph, edge)),
  reason: 'vehicle',
});

/** What stands in the way of driving a course as it is, in order. */
export function obstaclesOn(course: Course): Obstacle[] {
  const { trip, pieces } = course;
  const { graph } = trip;
  const stops = new Set(stopBoundaries(course));
  const obstacles: Obstacle[] = [];
  let clearM = Infinity;
  entriesOf(course).forEach(({ elapsedS, crossesNode, isBanned }, i) => {
    const piece = pieces[i];
    if (!isRoad(piece)) {
      clearM = Infinity;
      return;
    }
    const { edge } = piece;
    // A stop parts two obstacles, so that it is still visited, unless its own road is shut both ways.
    if (stops.has(i) && [edge, reverseOf(edge)].some((way) => trip.runningFactor(way, elapsedS) < Infinity))
      clearM = Infinity;

    const isPastBarrier = !crossesNode && trip.roadAccess(edge, elapsedS) === Access.open;
    const closure =
      trip.isPlain(edge) || isPastBarrier || piece.endM === piece.startM ? null : closureAt(trip, edge, elapsedS);
    if (closure || isBanned) {
      if (clearM >= APART_M)
        obstacles.push({ first: i, end: i, cause: closure ?? bannedTurn(graph, edge), isClosed: false });
      const obstacle = obstacles[obstacles.length - 1];
      obstacle.end = closure ? i + 1 : i;
      obstacle.isClosed ||= closure !== null;
      clearM = 0;
    }
    if (!closure) clearM += pieceLengthM(piece);
  });
  return obstacles;
}

/** One notice for each obstacle, and none for a named road that has been told already. */
export function noticesOfObstacles(
  obstacles: readonly Obstacle[],
  type: 'closureOnRoute' | 'closureAvoided',
): Notice[] {
  return obstacles
    .map(({ cause }) => cause)
    .filter(
      ({ road, until }, i, all) =>
        !road || all.findIndex((other) => other.road === road && other.until === until) === i,
    )
    .map((closure) => ({ type, ...closure }));
}

/** Makes roads dear that do not run beside these pieces, so that a way round takes the other carriageway. */
function besideCost({ graph, index }: Searcher, pieces: readonly Piece[]): (edge: number) => number {
  const besideM = new Map<number, number>();
  for (const { edge, startM, endM } of pieces.filter(isRoad)) {
    for (let atM = startM; atM < endM; atM += BESIDE_M) {
      for (const segment of index.segmentsAround(latLngOnEdge(graph, edge, atM), BESIDE_M)) {
        besideM.set(segment, (besideM.get(segment) ?? 0) + Math.min(BESIDE_M, endM - atM));
      }
    }
  }
  const isBeside = (edge: number) => (besideM.get(segmentOf(edge)) ?? 0) >= edgeLengthM(graph, edge);
  return (edge) => (isBeside(edge) ? 0 : ELSEWHERE_FACTOR * graph.edgeDurationS[edge]);
}

/**
 * `closures`: everything, the quickest way. `oneWays`: everything, keeping close to the line. `turns`: only banned
 * turns, since a restriction via ways can reach across the seam between a new way and the line.
 */
export type Mending = 'closures' | 'oneWays' | 'turns';

/** Drives round each obstacle that has a way round, and leaves the others. */
export function* mend(searcher: Searcher, course: Course, what: Mending): Sliced<Course> {
  for (let cursor = 0; ;) {
    const obstacle = obstaclesOn(course).find(({ end, isClosed }) => end > cursor && !(isClosed && what === 'turns'));
    if (!obstacle) return course;
    const { end } = obstacle;
    const first = Math.max(cursor, obstacle.first);
    const isLong = course.pieces.slice(first, end).reduce((sumM, piece) => sumM + pieceLengthM(piece), 0) > LONG_M;
    const extraCost = what === 'oneWays' && isLong ? besideCost(searcher, course.pieces.slice(first, end)) : undefined;
    const diverted = yield* divert(searcher, course, { first, end, extraCost });
    course = diverted?.course ?? course;
    cursor = diverted?.resumesAt ?? end;
  }
}
