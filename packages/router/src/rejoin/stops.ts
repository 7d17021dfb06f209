import { Refusal } from '@scenic/core/api/errors';
import { distanceM } from '@scenic/core/geo/measure';
import type { Waypoint } from '@scenic/core/routing/directions';
import { type Course, isRoad, type Piece, type RoadPiece } from '../describe/course';
import { crossesPass } from '../describe/landmarks';
import { edgeLengthM, isBackward, latLngOnEdge, reverseOf, segmentOf } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { projectOntoRoad, type RoadPoint } from '../search/segmentIndex';
import { pieceLengthM } from './anchors';
import { divert, stopBoundaries } from './divert';
import type { Searcher, Sliced } from './searcher';
import { orThroughRoad, snapOrRefuse } from './snapping';

/** A later place on the line must be this much nearer to a new stop to be preferred. */
const CLEARLY_NEARER_M = 30;
/** The car park or block at the tip of a spur is at most this far round. */
const TURNING_LOOP_M = 1000;

/** The pieces that cross a mountain pass, which is what a route is driven for. */
export const passPieces = ({ trip, pieces }: Course): number[] =>
  pieces.flatMap((piece, i) => (isRoad(piece) && crossesPass(trip.graph, piece) ? i : []));

function nearestPlace(graph: RoadGraph, pieces: readonly Piece[], stop: RoadPoint): { index: number; atM: number } {
  let best = { index: 0, atM: 0, offM: Infinity };
  pieces.forEach((piece, index) => {
    if (!isRoad(piece)) return;
    const { alongM } = projectOntoRoad(graph, segmentOf(piece.edge), stop);
    const onEdgeM = isBackward(piece.edge) ? edgeLengthM(graph, piece.edge) - alongM : alongM;
    const atM = Math.min(piece.endM, Math.max(piece.startM, onEdgeM));
    const offM = distanceM(latLngOnEdge(graph, piece.edge, atM), stop);
    if (offM < best.offM - (index === best.index + 1 ? 0 : CLEARLY_NEARER_M)) best = { index, atM, offM };
  });
  return best;
}

/** The same course with one piece cut in two. */
function cutPieceAt(course: Course, index: number, piece: RoadPiece, atM: number): Course {
  const { pieces, waypoints } = course;
  const halves = [
    { ...piece, endM: atM, end: undefined },
    { ...piece, startM: atM, start: undefined },
  ];
  return {
    ...course,
    pieces: [...pieces.slice(0, index), ...halves, ...pieces.slice(index + 1)],
    waypoints: waypoints.map((placed) =>
      placed.piecesBefore > index ? { ...placed, piecesBefore: placed.piecesBefore + 1 } : placed,
    ),
  };
}

/** Follows the line to where it passes nearest to a new stop, calls there, and goes on along the line. */
export function* insertStop(searcher: Searcher, course: Course, waypoint: Waypoint): Sliced<Course> {
  const { trip, pieces } = course;
  for (const point of orThroughRoad(searcher, trip, waypoint, snapOrRefuse(searcher, waypoint, trip))) {
    const { index, atM } = nearestPlace(searcher.graph, pieces, point);
    const piece = pieces[index];
    if (!isRoad(piece)) break;
    const cut = cutPieceAt(course, index, piece, atM);
    const diverted = yield* divert(searcher, cut, {
      first: index + 1,
      end: index + 1,
      via: { waypoint, point },
      kept: passPieces(cut),
    });
    if (diverted) return diverted.course;
  }
  throw new Refusal('NO_ROUTE', `No open road leads to ${waypoint.name ?? 'the stop'} and back to the route.`);
}

/** The pieces that lead out to a place and back the same way, if there are any, up to the stops on either side. */
export function spurAround(course: Course, tip: number): { first: number; end: number } | undefined {
  const { pieces } = course;
  const stops = stopBoundaries(course);
  const earliest = Math.max(0, ...stops.filter((stop) => stop <= tip));
  const latest = Math.min(pieces.length, ...stops.filter((stop) => stop >= tip));
  const retraces = (out: number, back: number) =>
    out >= earliest && back < latest && isRoad(pieces[out]) && pieces[back].edge === reverseOf(pieces[out].edge);

  for (let back = tip, backM = 0; back < latest && backM <= TURNING_LOOP_M; backM += pieceLengthM(pieces[back++])) {
    for (let out = tip - 1, outM = 0; out >= earliest && outM <= TURNING_LOOP_M; outM += pieceLengthM(pieces[out--])) {
      if (!retraces(out, back)) continue;
      // An edge may be cut into more pieces one way than the other.
      for (;;) {
        if (retraces(out - 1, back + 1)) [out, back] = [out - 1, back + 1];
        else if (retraces(out - 1, back)) out--;
        else if (retraces(out, back + 1)) back++;
        else return { first: out, end: back + 1 };
      }
    }
  }
  return undefined;
}
