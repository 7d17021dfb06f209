import type { LatLng } from '@scenic/core/geo/latLng';
import type { MeasuredLine } from '@scenic/core/geo/line';
import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import type { RoadPiece } from '../describe/course';
import { E6, toE6 } from '../describe/trace';
import { isEverDrivable } from '../graph/access';
import { edgeLengthM, isBackward, segmentOf } from '../graph/edges';
import { E7, type RoadGraph } from '../graph/roadGraph';
import type { Searcher, Sliced } from '../rejoin/searcher';
import type { EdgePoint } from '../search/path';
import { bothWays } from '../search/snap';
import { type Laid, pointAtM, snapToPoint } from './laidLine';

/** Rounding to six decimals moves a point by less than this. */
const ON_THE_ROAD_M = 0.2;

/** Pieces that a line follows node for node, up to its point `last`. */
export interface ExactRun {
  readonly laid: Laid<RoadPiece>[];
  readonly last: number;
}

const unitsApart = (graph: RoadGraph, point: number, { lat, lng }: LatLng): number =>
  Math.abs(toE6(graph.pointLatE7[point]) - Math.round(lat * E6)) +
  Math.abs(toE6(graph.pointLngE7[point]) - Math.round(lng * E6));

/** How far a place lies from the start of an edge, if it is on the straight between two of the edge's points. */
function placeBetween(graph: RoadGraph, edge: number, a: number, b: number, { lat, lng }: LatLng): number | undefined {
  const { pointLatE7, pointLngE7 } = graph;
  const [eastScale, northScale] = [mPerDegLng(lat) / E7, M_PER_DEG_LAT / E7];
  const [x, y] = [(lng * E7 - pointLngE7[a]) * eastScale, (lat * E7 - pointLatE7[a]) * northScale];
  const [dx, dy] = [(pointLngE7[b] - pointLngE7[a]) * eastScale, (pointLatE7[b] - pointLatE7[a]) * northScale];
  const share = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
  if (Math.hypot(x - share * dx, y - share * dy) > ON_THE_ROAD_M) return undefined;
  return pointAtM(graph, edge, a) * (1 - share) + pointAtM(graph, edge, b) * share;
}

/** Follows the line from its point `first` along one edge. A point between nodes, such as a stop, ends a piece. */
function followEdge(graph: RoadGraph, line: MeasuredLine, first: number, { edge, atM }: EdgePoint): ExactRun {
  const { points } = line;
  const step = isBackward(edge) ? -1 : 1;
  const ends = [graph.segmentFirstPoint[segmentOf(edge)], graph.segmentFirstPoint[segmentOf(edge) + 1] - 1];
  const beyond = ends[isBackward(edge) ? 0 : 1] + step;
  let next = ends[isBackward(edge) ? 1 : 0] + step;
  while (next !== beyond && pointAtM(graph, edge, next) <= atM) next += step;

  const laid: Laid<RoadPiece>[] = [];
  let [startM, from, reachedM, last] = [atM, first, atM, first];
  function endPiece() {
    const endM = next === beyond ? edgeLengthM(graph, edge) : reachedM;
    const piece = { edge, startM, endM, start: points[from], end: points[last] };
    laid.push({ piece, fromM: line.pointAtM[from], toM: line.pointAtM[last] });
    [startM, from] = [reachedM, last];
  }
  while (next !== beyond && last < points.length - 1) {
    const isNextNode = unitsApart(graph, next, points[last + 1]) === 0;
    // A node that rounds to the point just reached is not in the line a second time.
    if (isNextNode || unitsApart(graph, next, points[last]) <= 2) {
      if (isNextNode) last++;
      reachedM = pointAtM(graph, edge, next);
      next += step;
      continue;
    }
    const placeM = placeBetween(graph, edge, next - step, next, points[last + 1]);
    if (placeM === undefined || placeM < reachedM - ON_THE_ROAD_M) break;
    reachedM = Math.max(reachedM, placeM);
    last++;
    endPiece();
  }
  if (last > from || (next === beyond && laid.length > 0)) endPiece();
  return { laid, last };
}

function followFurthest(graph: RoadGraph, line: MeasuredLine, first: number, starts: readonly EdgePoint[]): ExactRun {
  let best: ExactRun = { laid: [], last: first };
  for (const start of starts) {
    const run = followEdge(graph, line, first, start);
    // Of two ways drawn on the same nodes, the line means the one that can be driven.
    const winsTie = run.last === best.last && run.last > first && !isEverDrivable(graph, best.laid[0].piece.edge);
    if (run.last > best.last || winsTie) best = run;
  }
  return best;
}

const POINTS_PER_SLICE = 100;

/** Follows a line for as long as it keeps each node of our roads, as every line of our own does. */
export function* followExactly(
  { graph, index }: Searcher,
  line: MeasuredLine,
  first: number,
  mayFollow: (edge: number) => boolean,
): Sliced<ExactRun> {
  const startsAt = (point: number): EdgePoint[] =>
    index
      .near(line.points[point], ON_THE_ROAD_M)
      .flatMap((road) => bothWays(graph, road))
      .map(({ edge, atM }) => ({ edge, atM: snapToPoint(graph, edge, atM, ON_THE_ROAD_M / 2) }));
  function startsAfter({ edge, endM }: RoadPiece): EdgePoint[] {
    if (endM < edgeLengthM(graph, edge)) return [{ edge: edge ^ 1, atM: edgeLengthM(graph, edge) - endM }];
    const node = graph.edgeToNode[edge];
    const arms = graph.armEdge.subarray(graph.nodeFirstArm[node], graph.nodeFirstArm[node + 1]);
    return Array.from(arms, (arm) => ({ edge: arm, atM: 0 }));
  }

  const laid: Laid<RoadPiece>[] = [];
  let last = first;
  while (last < line.points.length - 1) {
    const starts = laid.length === 0 ? startsAt(first) : startsAfter(laid[laid.length - 1].piece);
    const run = followFurthest(
      graph,
      line,
      last,
      starts.filter(({ edge }) => mayFollow(edge)),
    );
    if (run.last === last) break;
    for (const part of run.laid) laid.push(part);
    if (Math.floor(run.last / POINTS_PER_SLICE) > Math.floor(last / POINTS_PER_SLICE)) yield;
    last = run.last;
  }
  return { laid, last };
}
