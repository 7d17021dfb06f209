import type { LineProjection, MeasuredLine } from '@scenic/core/geo/line';
import type { RoutedWaypoint, Waypoint } from '@scenic/core/routing/directions';
import type { FindNear } from './lineIndex';

/** A waypoint further than this from the line is a sight on the map, not a stop. */
const STOP_WITHIN_M = 500;
const MAX_IMPORTED_STOPS = 50;
/** Two passes of the line are as good as each other within this. */
const AS_NEAR_M = 1;
const SAME_PASS_M = 100;
/** Waypoints this close along the line are one. */
const SAME_STOP_M = 25;

/** The nearest place on each pass that the line makes at about its nearest. */
function passesBy(near: readonly LineProjection[]): LineProjection[] {
  const nearestM = near.reduce((leastM, { offM }) => Math.min(leastM, offM), Infinity);
  const passes: LineProjection[] = [];
  let lastM = -Infinity;
  for (const place of near.filter(({ offM }) => offM <= nearestM + AS_NEAR_M)) {
    if (place.alongM - lastM > nearestM + SAME_PASS_M) passes.push(place);
    else if (place.offM < passes[passes.length - 1].offM) passes[passes.length - 1] = place;
    lastM = place.alongM;
  }
  return passes;
}

/** The start, the stops and the end. Where the line passes a waypoint twice, the order of the file decides. */
export function placeWaypoints(
  line: MeasuredLine,
  findNear: FindNear,
  waypoints: readonly Waypoint[],
): RoutedWaypoint[] {
  const { points, lengthM } = line;
  const placed: RoutedWaypoint[] = [];
  let reachedM = -Infinity;
  for (const waypoint of waypoints) {
    const passes = passesBy(findNear(waypoint, STOP_WITHIN_M));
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
