import type { Notice } from '@scenic/core/routing/directions';
import { type Course, isRoad, meetAtNode, type Piece, roadPieceS } from '../describe/course';
import { Access } from '../graph/access';
import { edgeFromNode, nodeLatLng, reverseOf, segmentOf } from '../graph/edges';
import { textAt } from '../graph/texts';
import { type Closure, closureAt } from '../rules/closures';
import { BANNED } from '../rules/trip';
import { pieceLengthM } from './anchors';
import { divert, stopBoundaries } from './divert';
import type { Searcher, Sliced } from './searcher';

/** Obstacles closer than this are driven round as one. */
const APART_M = 300;

/** Pieces from `first` to just before `end` cannot be driven. For a banned turn there are none. */
export interface Obstacle {
  readonly first: number;
  end: number;
  readonly elapsedS: number;
  readonly closures: Closure[];
}

/** What stands in the way of driving a course as it is, in order. */
export function obstaclesOn(course: Course): Obstacle[] {
  const { trip, pieces } = course;
  const { graph } = trip;
  const stops = new Set(stopBoundaries(course));
  const obstacles: Obstacle[] = [];
  let [state, elapsedS, clearM] = [BANNED, 0, Infinity];
  pieces.forEach((piece, i) => {
    const before = pieces[i - 1] as Piece | undefined;
    if (!isRoad(piece)) return void (clearM = Infinity);
    const { edge } = piece;
    // A stop parts two obstacles, so that it is still visited, unless its own road is shut both ways.
    if (stops.has(i) && [edge, reverseOf(edge)].some((way) => trip.runningFactor(way, elapsedS) < Infinity))
      clearM = Infinity;

    const crossesNode = before !== undefined && isRoad(before) && meetAtNode(graph, before, piece);
    const next = crossesNode ? trip.nextState(state, edge, elapsedS) : before?.edge === edge ? state : edge;
    const isPastBarrier = !crossesNode && trip.roadAccess(edge, elapsedS) === Access.open;
    const closure =
      trip.isPlain(edge) || isPastBarrier || piece.endM === piece.startM ? null : closureAt(trip, edge, elapsedS);
    if (closure || next === BANNED) {
      if (clearM >= APART_M) obstacles.push({ first: i, end: i, elapsedS, closures: [] });
      const obstacle = obstacles[obstacles.length - 1];
      obstacle.end = closure ? i + 1 : i;
      const road = textAt(graph, graph.segmentName[segmentOf(edge)] || graph.segmentRef[segmentOf(edge)]);
      obstacle.closures.push(
        closure ?? { road, location: nodeLatLng(graph, edgeFromNode(graph, edge)), reason: 'vehicle' },
      );
      clearM = 0;
    }
    if (!closure) clearM += pieceLengthM(piece);
    state = next === BANNED ? edge : next;
    elapsedS += roadPieceS(graph, before, piece);
  });
  return obstacles;
}

/** One notice for each obstacle, and none for a named road that has been told already. */
export function noticesOfObstacles(
  obstacles: readonly Obstacle[],
  type: 'closureOnRoute' | 'closureAvoided',
): Notice[] {
  return obstacles
    .map(({ closures }) => closures[0])
    .filter(
      ({ road, until }, i, all) =>
        !road || all.findIndex((other) => other.road === road && other.until === until) === i,
    )
    .map((closure) => ({ type, ...closure }));
}

/** Drives round each obstacle that has a way round, and leaves the others. */
export function* mend(searcher: Searcher, course: Course): Sliced<Course> {
  for (let cursor = 0; ;) {
    const obstacle = obstaclesOn(course).find(({ end }) => end > cursor);
    if (!obstacle) return course;
    const diverted = yield* divert(searcher, course, { ...obstacle, first: Math.max(cursor, obstacle.first) });
    course = diverted?.course ?? course;
    cursor = diverted?.resumesAt ?? obstacle.end;
  }
}
