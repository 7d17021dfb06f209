import { Refusal } from '@scenic/core/api/errors';
import { type MeasuredLine, measureLine } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { MAX_IMPORT_KM } from '@scenic/core/gpx/schema';
import type { Directions, RoutedWaypoint } from '@scenic/core/routing/directions';
import type { LineCheck, PlannedLine } from '@scenic/core/routing/requests';
import { describeCourse } from '../describe/describe';
import { segmentOf } from '../graph/edges';
import { courseOfLine, isLaidRoad, type LaidLine, reverseLine, SAME_PLACE_M } from '../match/laidLine';
import { layStoredLine } from '../match/lay';
import { Trip } from '../rules/trip';
import { mend, noticesOfObstacles, obstaclesOn } from './mend';
import type { Searcher, Sliced } from './searcher';

/** A short route may well be this much shorter the other way round a block. */
const SAME_TRIP_M = 5000;

/** Ways round that leave less than a third of a route's length make another trip of it. */
const isSameTrip = ({ lengthKm, gaps = [] }: Directions, { lengthM }: MeasuredLine): boolean => {
  const keptM = gaps.reduce((sumM, { fromM, toM }) => sumM + toM - fromM, lengthKm * 1000);
  return keptM >= Math.min(lengthM / 3, lengthM - SAME_TRIP_M);
};

export interface StoredLine {
  readonly line: MeasuredLine;
  readonly laid: LaidLine;
  readonly start: RoutedWaypoint;
  readonly between: readonly RoutedWaypoint[];
  readonly end: RoutedWaypoint;
}

/** Lays a frozen line onto today's roads. Its waypoints need not include its ends. */
export function* openStoredLine(searcher: Searcher, request: PlannedLine): Sliced<StoredLine> {
  const points = decodePolyline(request.polyline);
  yield;
  const line = measureLine(points);
  yield;
  const { lengthM } = line;
  if (lengthM > MAX_IMPORT_KM * 1000) throw new Refusal('BAD_REQUEST', `The line is longer than ${MAX_IMPORT_KM} km.`);
  const laid = yield* layStoredLine(searcher, new Trip(searcher.graph, request, null), line, request.gaps);
  const between = [...(request.waypoints ?? [])].sort((a, b) => a.atM - b.atM);
  const end = (between.at(-1)?.atM ?? -Infinity) >= lengthM - 2 * SAME_PLACE_M ? between.pop() : undefined;
  const start = between.at(0)?.atM === 0 ? between.shift() : undefined;
  return {
    line,
    laid,
    between,
    start: start ?? { ...points[0], atM: 0 },
    end: { ...(end ?? points[points.length - 1]), atM: lengthM },
  };
}

function tripAlong({ graph }: Searcher, request: PlannedLine, laid: LaidLine): Trip {
  const first = laid.find(isLaidRoad);
  return first ? Trip.from(graph, request, segmentOf(first.piece.edge)) : new Trip(graph, request, null);
}

/** What closes a frozen line for this vehicle on this day, and the same line with ways round. */
export function* checkLine(searcher: Searcher, request: PlannedLine): Sliced<LineCheck> {
  const { line, laid, start, between, end } = yield* openStoredLine(searcher, request);
  const course = courseOfLine(tripAlong(searcher, request, laid), laid, [start, ...between, end]);
  const obstacles = obstaclesOn(course);
  const closures = noticesOfObstacles(obstacles, 'closureOnRoute');
  if (closures.length === 0) return { closures, detour: null };
  const mended = yield* mend(searcher, course, 'closures');
  if (obstaclesOn(mended).length > 0) return { closures, detour: null };
  const detour = describeCourse({ ...mended, notices: noticesOfObstacles(obstacles, 'closureAvoided') });
  return { closures, detour: isSameTrip(detour, line) ? detour : null };
}

/** The same roads the other way, going round what is one-way. Closures of the day are told, and left to the check. */
export function* reverseRoute(searcher: Searcher, request: PlannedLine): Sliced<Directions> {
  const { line, laid, start, between, end } = yield* openStoredLine(searcher, request);
  const waypoints = [start, ...between, end]
    .reverse()
    .map((waypoint) => ({ ...waypoint, atM: line.lengthM - waypoint.atM }));
  const back = reverseLine(searcher.graph, laid);
  const trip = tripAlong(searcher, request, back);
  const course = yield* mend(searcher, courseOfLine(trip.onBestDay(), back, waypoints), 'oneWays');
  const left = obstaclesOn(course);
  const directions = describeCourse({
    ...course,
    notices: noticesOfObstacles(obstaclesOn({ ...course, trip }), 'closureOnRoute'),
  });
  if (left.length === 0 && isSameTrip(directions, line)) return directions;
  const cause =
    left.length > 0
      ? `no road leads round ${left[0].cause.road ?? 'a one-way road'}`
      : 'too much of it depends on one-way roads';
  throw new Refusal('NO_ROUTE', `The route cannot be driven the other way: ${cause}.`);
}
