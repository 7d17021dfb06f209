import { Refusal } from '@scenic/core/api/errors';
import type { LatLng } from '@scenic/core/geo/latLng';
import { pointAt } from '@scenic/core/geo/line';
import type { RerouteRequest } from '@scenic/core/routing/requests';
import { type Course, isRoad, type RoadPiece } from '../describe/course';
import { edgeLengthM, isBackward, segmentOf } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { courseOfLine, cutAt, isLaidRoad, type Laid, type LaidLine, piecesBefore } from '../match/laidLine';
import type { Trip } from '../rules/trip';
import type { RoadPoint } from '../search/segmentIndex';
import { snap } from '../search/snap';
import { divert } from './divert';
import type { Searcher, Sliced } from './searcher';
import { spurAround } from './stops';
import type { StoredLine } from './storedLine';

/** A driver stops short of a barrier, so it lies a little beyond the furthest place that they reached. */
const BARRIER_BEYOND_M = 25;
const JUST_AHEAD_M = 3;

/** What is left of a planned line. */
export interface Ahead {
  /** It starts where the driver left the line, but its first waypoint is where they are now. */
  readonly course: Course;
  readonly leftAt: LatLng;
  /** The first piece that is still of use. */
  readonly near: number;
  /** The piece that ends at a barrier which the driver met. */
  readonly barrier?: RoadPiece;
}

/** Where the line passes the driver on their own road, so that it can be met right there. */
function passingsM(graph: RoadGraph, laid: LaidLine, { segment, alongM }: RoadPoint): number[] {
  return laid.filter(isLaidRoad).flatMap(({ piece: { edge, startM, endM }, fromM, toM }) => {
    if (segmentOf(edge) !== segment) return [];
    const atM = (isBackward(edge) ? edgeLengthM(graph, edge) - alongM : alongM) + JUST_AHEAD_M;
    return atM > startM && atM < endM ? fromM + ((toM - fromM) * (atM - startM)) / (endM - startM) : [];
  });
}

/** A stop that the driver did not get to lies beyond the barrier, however close it is. */
function barrierAtM(blockedAtM: number, stops: readonly { atM: number }[], lengthM: number): number {
  const beforeStopsM = stops.flatMap(({ atM }) => (atM > blockedAtM ? Math.max(blockedAtM, atM - JUST_AHEAD_M) : []));
  return Math.min(blockedAtM + BARRIER_BEYOND_M, lengthM, ...beforeStopsM);
}

/** A line that goes on off our roads is met at the road nearest to where it does. */
function withRoadFirst({ graph, index }: Searcher, { vehicle }: Trip, rest: LaidLine): LaidLine {
  const [{ piece, fromM }] = rest;
  const road = isRoad(piece) ? null : snap(graph, index, piece.points[0], { vehicle });
  return road
    ? [{ piece: { edge: 2 * road.segment, startM: road.alongM, endM: road.alongM }, fromM, toM: fromM }, ...rest]
    : rest;
}

export function* lineAhead(
  searcher: Searcher,
  trip: Trip,
  driver: RoadPoint,
  stored: StoredLine,
  request: RerouteRequest,
): Sliced<Ahead> {
  const { graph } = searcher;
  const { line, laid, between, end } = stored;
  const { goal, position, blockedAtM, skippedStopAtM } = request;
  const stops = between.filter(({ shaping }) => !shaping);
  // A stop that is still wanted is gone back for.
  const fromM =
    goal === 'toStart' ? 0 : Math.min(request.alongM, line.lengthM, ...stops.map(({ atM }) => atM - JUST_AHEAD_M));
  const barrierM = blockedAtM === undefined ? undefined : barrierAtM(blockedAtM, stops, line.lengthM);
  const waypoints = between.filter(({ atM, shaping }) => !shaping || atM > fromM);

  const cutsM = [fromM, barrierM, skippedStopAtM, ...waypoints.map(({ atM }) => atM)].filter(
    (atM) => atM !== undefined,
  );
  const cut = cutAt(graph, laid, [...cutsM, ...passingsM(graph, laid, driver)]);
  const left: Laid[] = cut.slice(Math.min(cut.length - 1, piecesBefore(cut, fromM)));
  if (left.length === 0) throw new Refusal('NO_ROUTE', 'The planned line has no length.');
  const rest = withRoadFirst(searcher, trip, left);
  const course = courseOfLine(trip, rest, [{ ...position, atM: fromM }, ...waypoints, end]);
  const ahead = { course, leftAt: pointAt(line, fromM), near: 0 };
  if (goal === 'toStart') return ahead;

  if (barrierM !== undefined) {
    const near = Math.max(1, piecesBefore(rest, barrierM));
    const { piece } = rest[near - 1];
    return { ...ahead, near, barrier: isRoad(piece) ? piece : undefined };
  }
  const spur = skippedStopAtM === undefined ? undefined : spurAround(course, piecesBefore(rest, skippedStopAtM));
  if (!spur) return ahead;
  if (spur.first === 0) return { ...ahead, near: spur.end };
  return { ...ahead, course: (yield* divert(searcher, course, spur))?.course ?? course };
}
