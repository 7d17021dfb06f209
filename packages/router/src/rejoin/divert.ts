import type { Course } from '../describe/course';
import type { Query } from '../search/query';
import { leavingAnchors, meetingAnchors } from './anchors';
import type { Searcher, Sliced } from './searcher';
import { findWay, splice, type Via } from './way';

/** High, or a detour round a closure on a round trip would go straight home. */
const SKIP_SHARE = 0.6;
/** A detour leaves and meets the line within this many junctions of its cause. */
const MAX_WINDOW_PIECES = 400;

export interface Diversion extends Pick<Query, 'extraCost'> {
  /** The pieces from `first` to just before `end` are left out. There may be none. */
  readonly first: number;
  readonly end: number;
  readonly via?: Via;
  /** Other pieces that must stay. Stops always do, unless they lie among those left out. */
  readonly kept?: readonly number[];
}

export interface Diverted {
  readonly course: Course;
  /** The first piece after the new way. */
  readonly resumesAt: number;
}

/** How many pieces come before each stop between the start and the end. */
export const stopBoundaries = ({ waypoints }: Course): number[] =>
  waypoints.slice(1, -1).flatMap(({ waypoint, piecesBefore }) => (waypoint.shaping ? [] : piecesBefore));

/** Leaves the line before a place and meets it again after, giving up as little of it as makes sense. */
export function* divert(
  searcher: Searcher,
  course: Course,
  { first, end, via, kept = [], extraCost }: Diversion,
): Sliced<Diverted | undefined> {
  const { pieces, trip } = course;
  const stops = stopBoundaries(course);
  const earliest = Math.max(
    0,
    first - MAX_WINDOW_PIECES,
    ...stops.filter((stop) => stop <= first && stop < pieces.length),
  );
  const latest = Math.min(
    pieces.length,
    end + MAX_WINDOW_PIECES,
    ...stops.filter((stop) => stop >= end && stop > earliest),
  );
  const keptBefore = Math.max(-1, ...kept.filter((piece) => piece < first));
  const keptAfter = Math.min(Infinity, ...kept.filter((piece) => piece >= end));

  const from = leavingAnchors(course, { near: first, far: earliest, skipShare: SKIP_SHARE }).filter(
    ({ piecesBefore }) => piecesBefore > keptBefore,
  );
  const to = meetingAnchors(trip, pieces, { near: end, far: latest, skipShare: SKIP_SHARE }).filter(
    ({ piecesBefore }) => piecesBefore <= keptAfter,
  );
  const way = yield* findWay(searcher, { trip, from, via: via ? [via] : [], to, extraCost });
  if (!way) return undefined;
  const meets = to[way.arrival].piecesBefore;
  const diverted = splice(course, way, from[way.departure].piecesBefore, meets);
  return { course: diverted, resumesAt: diverted.pieces.length - (pieces.length - meets) };
}
