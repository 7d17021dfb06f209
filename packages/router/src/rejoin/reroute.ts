import { Refusal } from '@scenic/core/api/errors';
import { distanceM, turnDeg } from '@scenic/core/geo/measure';
import type { Reroute, RerouteRequest } from '@scenic/core/routing/requests';
import { type Course, isRoad } from '../describe/course';
import { describeInSlices } from '../describe/describe';
import { isBackward, reverseOf, segmentOf } from '../graph/edges';
import { Trip } from '../rules/trip';
import type { Departure, Query } from '../search/query';
import type { RoadPoint } from '../search/segmentIndex';
import { bothWays, departuresFrom } from '../search/snap';
import { type Ahead, lineAhead } from './ahead';
import { type Anchor, meetingAnchors, pieceLengthM, turned } from './anchors';
import { stopBoundaries } from './divert';
import { mend } from './mend';
import type { Searcher, Sliced } from './searcher';
import { orThroughRoad, snapOrRefuse } from './snapping';
import { insertStop, passPieces } from './stops';
import { openStoredLine } from './storedLine';
import { findWay, splice } from './way';

/**
 * The price of giving up line, as a share of its driving time. `rejoin` turns back rather than lose a quarter of an
 * hour of it; the others only prefer the earlier of two places that are as easy to reach.
 */
const SKIP_SHARE = { rejoin: 0.3, keepGoing: 0.05, nearest: 0.01 };
/** A pass this close ahead of the driver's last place on the line may have been crossed since. */
const PASS_AHEAD_M = 500;

interface Driver {
  readonly point: RoadPoint;
  /** The way that the driver faces comes first. */
  readonly departures: Departure[];
}

interface Rejoined {
  readonly course: Course;
  readonly skippedM: number;
}

/** How many pieces begin within a distance of the start. */
function piecesWithin({ pieces }: Course, distanceM: number): number {
  let count = 0;
  for (let sumM = 0; count < pieces.length && sumM < distanceM;) sumM += pieceLengthM(pieces[count++]);
  return count;
}

/** Keeps the search off a road that the driver found blocked, also where they still stand on it. */
function aroundBarrier({ departures }: Driver, { course, barrier, near }: Ahead): Pick<Query, 'from' | 'extraCost'> {
  if (!barrier) return { from: departures };
  // A stop or the end on the same road, beyond the barrier, is reached from the other side.
  const leadsToStop = [...stopBoundaries(course), course.pieces.length].some(
    (stop) => stop >= near && course.pieces.slice(near, stop).every(({ edge }) => edge === barrier.edge),
  );
  const shut = leadsToStop ? [barrier.edge] : [barrier.edge, reverseOf(barrier.edge)];
  return {
    from: departures.filter(({ edge, atM }) => edge !== barrier.edge || atM > barrier.endM),
    extraCost: (edge) => (shut.includes(edge) ? Infinity : 0),
  };
}

function* meet(
  searcher: Searcher,
  { course }: Ahead,
  to: readonly Anchor[],
  rules: Pick<Query, 'from' | 'extraCost'>,
): Sliced<Rejoined | undefined> {
  const way = yield* findWay(searcher, { ...rules, trip: course.trip, via: [], to });
  if (!way) return undefined;
  const meets = to[way.arrival].piecesBefore;
  const driven = new Set(way.legs[0].edges.slice(1, -1));
  const skippedM = course.pieces
    .slice(0, meets)
    .reduce((sumM, piece) => sumM + (driven.has(piece.edge) ? 0 : pieceLengthM(piece)), 0);
  return { course: splice(course, way, 0, meets), skippedM };
}

/** Without turning round, and without driving what lies between the place where the driver left and `near`. */
function onwardOnly(driver: Driver, ahead: Ahead, near: number): Pick<Query, 'from' | 'extraCost'> {
  const { from, extraCost } = aroundBarrier(driver, ahead);
  const { pieces } = ahead.course;
  const behind = new Set(pieces.slice(0, near).map(({ edge }) => edge)).add(reverseOf(driver.departures[0].edge));
  for (const { edge } of pieces.slice(near, near + 1)) behind.delete(edge);
  return {
    from: from.filter(({ cost }) => !cost),
    extraCost: (edge, before) =>
      edge === reverseOf(before) || behind.has(edge) ? Infinity : (extraCost?.(edge, before) ?? 0),
  };
}

function* rejoinLine(
  searcher: Searcher,
  driver: Driver,
  ahead: Ahead,
  request: RerouteRequest,
): Sliced<Rejoined | undefined> {
  const { course, barrier, near } = ahead;
  const { trip, pieces } = course;
  const rules = aroundBarrier(driver, ahead);
  if (request.goal === 'toStart') {
    const to = meetingAnchors(trip, pieces, { near: 0, far: 1, skipShare: 0 }).filter(
      ({ piecesBefore }) => piecesBefore === 0,
    );
    return yield* meet(
      searcher,
      ahead,
      to.flatMap((start) => [start, turned(trip.graph, start)]),
      rules,
    );
  }
  if (request.goal === 'nearest') {
    return yield* meet(
      searcher,
      ahead,
      meetingAnchors(trip, pieces, { near, far: pieces.length, skipShare: SKIP_SHARE.nearest }),
      rules,
    );
  }

  const far = Math.min(pieces.length, ...stopBoundaries(course).filter((stop) => stop >= near));
  if (request.keepGoing) {
    const further = Math.min(far, Math.max(near, piecesWithin(course, distanceM(request.position, ahead.leftAt) / 2)));
    const to = meetingAnchors(trip, pieces, { near: further, far, skipShare: SKIP_SHARE.keepGoing });
    const onward = yield* meet(searcher, ahead, to, onwardOnly(driver, ahead, further));
    if (onward) return onward;
  }
  const to = meetingAnchors(trip, pieces, { near, far, skipShare: SKIP_SHARE.rejoin });
  const crossed = Math.max(near, piecesWithin(course, PASS_AHEAD_M) - 1);
  const pass = barrier ? undefined : passPieces(course).find((piece) => piece >= crossed);
  const overPass =
    pass !== undefined &&
    (yield* meet(
      searcher,
      ahead,
      to.filter(({ piecesBefore }) => piecesBefore <= pass),
      rules,
    ));
  return overPass || (yield* meet(searcher, ahead, to, rules));
}

/** Keeps only the stops. What is skipped is the line that the new way does not share. */
function* goFastest(searcher: Searcher, driver: Driver, ahead: Ahead): Sliced<Rejoined | undefined> {
  const { course } = ahead;
  const { trip, pieces, waypoints } = course;
  const stops = waypoints.slice(1, -1).filter(({ waypoint }) => !waypoint.shaping);
  const via = stops.map(({ waypoint }) => ({ waypoint, point: snapOrRefuse(searcher, waypoint, trip) }));
  const to = bothWays(trip.graph, snapOrRefuse(searcher, waypoints[waypoints.length - 1].waypoint, trip));
  const way = yield* findWay(searcher, { ...aroundBarrier(driver, ahead), trip, via, to });
  if (!way) return undefined;
  const driven = new Set(way.legs.flatMap(({ edges }) => edges));
  const skippedM = pieces.reduce((sumM, piece) => sumM + (driven.has(piece.edge) ? 0 : pieceLengthM(piece)), 0);
  return {
    course: splice({ ...course, waypoints: [waypoints[0], waypoints[waypoints.length - 1]] }, way, 0, pieces.length),
    skippedM,
  };
}

function startsWithUTurn(
  { pieces: [first] }: Course,
  { point }: Driver,
  headingDeg: number | null | undefined,
): boolean {
  if (headingDeg == null || !isRoad(first) || segmentOf(first.edge) !== point.segment) return false;
  return Math.abs(turnDeg(headingDeg, point.bearingDeg + (isBackward(first.edge) ? 180 : 0))) > 120;
}

/** A way from the driver back onto the planned line, and the rest of that line. */
export function* reroute(searcher: Searcher, request: RerouteRequest): Sliced<Reroute> {
  const { graph } = searcher;
  const { position, headingDeg, addStop } = request;
  const nearest = snapOrRefuse(searcher, position, request);
  const trip = Trip.from(graph, request, nearest.segment);
  const stored = yield* openStoredLine(searcher, request);

  for (const point of orThroughRoad(searcher, trip, position, nearest)) {
    const driver = { point, departures: departuresFrom(graph, point, headingDeg) };
    yield;
    const ahead = yield* lineAhead(searcher, trip, point, stored, request);
    yield;
    const rejoined = yield* request.goal === 'fastest'
      ? goFastest(searcher, driver, ahead)
      : rejoinLine(searcher, driver, ahead, request);
    if (!rejoined) continue;
    const spliced = addStop ? yield* insertStop(searcher, rejoined.course, addStop) : rejoined.course;
    yield;
    const course = yield* mend(searcher, spliced, 'turns');
    yield;
    const directions = yield* describeInSlices({
      ...course,
      startsWithUTurn: startsWithUTurn(course, driver, headingDeg),
    });
    return { ...directions, skippedM: Math.round(rejoined.skippedM) };
  }
  const sought = request.blockedAtM === undefined ? 'back to the route' : 'round the blocked road';
  throw new Refusal('NO_ROUTE', `No open road leads from this position ${sought}.`);
}
