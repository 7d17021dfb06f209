import type { MeasuredLine } from '@scenic/core/geo/line';
import { bearingDeg, distanceM, turnDeg } from '@scenic/core/geo/measure';
import { Access } from '../graph/access';
import { SegmentFlag } from '../graph/attributes';
import { edgeHas } from '../graph/edges';
import type { Searcher } from '../rejoin/searcher';
import type { Trip } from '../rules/trip';
import type { Arrival } from '../search/query';
import { bothWays } from '../search/snap';

/** Two points further apart than this were placed by a planner, and the way between them is ours to find. */
export const SPARSE_STEP_M = 300;
/** A receiver logs a point at least this often. */
export const RECORDED_STEP_M = 60;
/** How far from a road a recorded point may lie, and a point that was placed by hand on a zoomed-out map. */
const RADIUS_M = { recorded: 50, placed: 500 };
const MAX_ROADS = 8;
const AGAINST_DEG = 120;
const ON_AN_ISLAND_M = 10;

/** The points of a stretch worth matching: its ends, and others far enough apart to outweigh GPS noise. */
export function thinOut({ points, pointAtM }: MeasuredLine, first: number, last: number, spacingM: number): number[] {
  const kept = [first];
  for (let point = first + 1; point < last; point++) {
    const endsDenseRun = pointAtM[point + 1] - pointAtM[point] > SPARSE_STEP_M;
    const isApart = distanceM(points[kept[kept.length - 1]], points[point]) >= spacingM;
    if (endsDenseRun || (isApart && pointAtM[last] - pointAtM[point] >= spacingM / 2)) kept.push(point);
  }
  return [...kept, last];
}

/** Where on the roads the driver may have been at a kept point. Cost, in metres of driving, grows with distance. */
export function candidatesAt(
  { graph, index }: Searcher,
  trip: Trip,
  line: MeasuredLine,
  kept: readonly number[],
  at: number,
): Arrival[] {
  const here = kept[at];
  const neighbours = [here - 1, here + 1].filter((point) => point >= 0 && point < line.points.length);
  const stepM = Math.min(...neighbours.map((point) => Math.abs(line.pointAtM[point] - line.pointAtM[here])));
  const isPlaced = stepM > SPARSE_STEP_M;
  const radiusM = isPlaced ? Math.min(RADIUS_M.placed, stepM / 4) : RADIUS_M.recorded;
  const headingsDeg = [at - 1, at]
    .filter((from) => from >= 0 && from + 1 < kept.length)
    .map((from) => bearingDeg(line.points[kept[from]], line.points[kept[from + 1]]));
  const hasHeading = neighbours.every(
    (point) => Math.abs(line.pointAtM[point] - line.pointAtM[here]) <= RECORDED_STEP_M,
  );

  const isOpen = (edge: number) => trip.roadAccess(edge, 0) !== Access.closed;
  return index
    .near(line.points[here], radiusM, (segment) => isOpen(2 * segment) || isOpen(2 * segment + 1))
    .filter(({ segment, offM }) => offM < ON_AN_ISLAND_M || !edgeHas(graph, 2 * segment, SegmentFlag.island))
    .slice(0, MAX_ROADS)
    .flatMap((road) =>
      bothWays(graph, road)
        .filter(({ edge }, backward) => {
          const fits = (headingDeg: number) =>
            Math.abs(turnDeg(headingDeg, road.bearingDeg + 180 * backward)) < AGAINST_DEG;
          return isOpen(edge) && (!hasHeading || headingsDeg.some(fits));
        })
        .map((place) => ({ ...place, cost: isPlaced ? road.offM : road.offM + road.offM ** 2 / 20 })),
    );
}
