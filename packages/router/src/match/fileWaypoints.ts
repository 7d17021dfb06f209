import { type LineProjection, type MeasuredLine, pointAt } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import type { RoutedWaypoint, Waypoint } from '@scenic/core/routing/directions';
import type { FindNear } from './lineIndex';

/** A waypoint further than this from the line is a sight on the map, not a stop. */
const STOP_WITHIN_M = 500;
const MAX_IMPORTED_STOPS = 50;
/** A mark is preferred to a place on the line that is up to this much nearer. With many, they mean nothing. */
const MARK_HANDICAP_M = 60;
const MAX_MARKS = 100;
/** Two passes of the line are as good as each other within this. */
const AS_NEAR_M = 1;
const SAME_PASS_M = 100;
/** Waypoints this close along the line are one. */
const SAME_STOP_M = 25;

const leastOffM = (places: readonly LineProjection[]): number =>
  places.reduce((leastM, { offM }) => Math.min(leastM, offM), Infinity);

/** The nearest place on each pass that the line makes at about its nearest. */
function passesBy(near: readonly LineProjection[]): LineProjection[] {
  const nearestM = leastOffM(near);
  const passes: LineProjection[] = [];
  let lastM = -Infinity;
  for (const place of near.filter(({ offM }) => offM <= nearestM + AS_NEAR_M)) {
    if (place.alongM - lastM > nearestM + SAME_PASS_M) passes.push(place);
    else if (place.offM < passes[passes.length - 1].offM) passes[passes.length - 1] = place;
    lastM = place.alongM;
  }
  return passes;
}

/**
 * The start, the stops and the end. Where the line passes a waypoint twice, the order of the file decides. `marksM`
 * are the line's points between the nodes of a road, which is where a planner stopped for a waypoint.
 */
export function placeWaypoints(
  line: MeasuredLine,
  findNear: FindNear,
  waypoints: readonly Waypoint[],
  marksM: readonly number[],
): RoutedWaypoint[] {
  const { points, lengthM } = line;
  const marks =
    marksM.length > MAX_MARKS
      ? []
      : [0, ...marksM, lengthM].map((alongM) => ({ alongM, point: pointAt(line, alongM) }));
  const placed: RoutedWaypoint[] = [];
  let reachedM = -Infinity;
  for (const waypoint of waypoints) {
    const near = findNear(waypoint, STOP_WITHIN_M);
    const nearestM = leastOffM(near);
    const marked = marks
      .map(({ alongM, point }) => ({ alongM, offM: distanceM(point, waypoint) }))
      .filter(({ offM }) => near.length > 0 && offM <= nearestM + MARK_HANDICAP_M);
    const passes = passesBy(marked.length > 0 ? marked : near);
    const pass = passes.find(({ alongM }) => alongM > reachedM + SAME_STOP_M) ?? passes.at(0);
    if (!pass) continue;
    reachedM = pass.alongM;
    if (placed.every(({ atM }) => Math.abs(atM - reachedM) > SAME_STOP_M)) placed.push({ ...waypoint, atM: reachedM });
  }
  placed.sort((a, b) => a.atM - b.atM);
  const start = placed[0]?.atM <= SAME_STOP_M ? placed.shift() : undefined;
  const end = placed[placed.length - 1]?.atM >= lengthM - SAME_STOP_M ? placed.pop() : undefined;
  return [
    { ...(start ?? points[0]), atM: 0 },
    ...placed.slice(0, MAX_IMPORTED_STOPS),
    { ...(end ?? points[points.length - 1]), atM: lengthM },
  ];
}
