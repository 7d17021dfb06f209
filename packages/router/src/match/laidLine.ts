import { measureLine, sliceLine } from '@scenic/core/geo/line';
import type { RoutedWaypoint } from '@scenic/core/routing/directions';
import { type Course, type CourseWaypoint, isRoad, type Piece, piecesOfLeg, type RoadPiece } from '../describe/course';
import { edgeLengthM, isBackward, reverseOf, segmentOf } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import type { Trip } from '../rules/trip';
import type { Leg } from '../search/path';

/** Distances along a stored line are whole metres, so a cut this close to a point means that point. */
export const SAME_PLACE_M = 1;

/** A piece, and the stretch of a stored line that it stands for. */
export interface Laid<Kind extends Piece = Piece> {
  readonly piece: Kind;
  readonly fromM: number;
  readonly toM: number;
}

/** A stored line laid onto today's roads, in order and without holes. */
export type LaidLine = readonly Laid[];

export const isLaidRoad = (laid: Laid): laid is Laid<RoadPiece> => isRoad(laid.piece);

/** How far the point of an edge that is nearest to `atM` lies from its start, if that is the same place. */
export function snapToPoint(graph: RoadGraph, edge: number, atM: number, withinM: number): number {
  const segment = segmentOf(edge);
  let [bestM, bestApartM] = [atM, withinM];
  for (let point = graph.segmentFirstPoint[segment]; point < graph.segmentFirstPoint[segment + 1]; point++) {
    const pointM = pointAtM(graph, edge, point);
    if (Math.abs(pointM - atM) <= bestApartM) [bestM, bestApartM] = [pointM, Math.abs(pointM - atM)];
  }
  return bestM;
}

/** How far one of an edge's points lies from its start. */
export const pointAtM = (graph: RoadGraph, edge: number, point: number): number =>
  isBackward(edge) ? edgeLengthM(graph, edge) - graph.pointAlongM[point] : graph.pointAlongM[point];

function cutPiece(graph: RoadGraph, piece: Piece, share: number): [Piece, Piece] {
  if (isRoad(piece)) {
    const { edge, startM, endM, start, end } = piece;
    const nearM = snapToPoint(graph, edge, startM + share * (endM - startM), SAME_PLACE_M / 2);
    const cutM = Math.min(endM, Math.max(startM, nearM));
    return [
      { edge, startM, endM: cutM, start },
      { edge, startM: cutM, endM, end },
    ];
  }
  const line = measureLine(piece.points);
  const cutM = share * line.lengthM;
  return [
    { ...piece, points: sliceLine(line, 0, cutM) },
    { ...piece, points: sliceLine(line, cutM, line.lengthM) },
  ];
}

/** The same line, with a piece ending at each of these distances. */
export function cutAt(graph: RoadGraph, line: LaidLine, cutsM: readonly number[]): Laid[] {
  const sortedM = [...cutsM].sort((a, b) => a - b);
  const result: Laid[] = [];
  let next = 0;
  for (const laid of line) {
    const { toM } = laid;
    let { piece, fromM } = laid;
    for (; next < sortedM.length && sortedM[next] < toM - SAME_PLACE_M; next++) {
      const cutM = sortedM[next];
      if (cutM <= fromM + SAME_PLACE_M) continue;
      const [before, after] = cutPiece(graph, piece, (cutM - fromM) / (toM - fromM));
      result.push({ piece: before, fromM, toM: cutM });
      [piece, fromM] = [after, cutM];
    }
    result.push({ piece, fromM, toM });
  }
  return result;
}

/** How many pieces come before a place at which the line has been cut. */
export function piecesBefore(line: LaidLine, atM: number): number {
  const index = line.findIndex(({ toM }) => toM > atM + SAME_PLACE_M);
  return index < 0 ? line.length : index;
}

/** Lets a way of our own stand for a stretch of the stored line, evenly. */
export function layLeg(graph: RoadGraph, leg: Leg, fromM: number, toM: number): Laid<RoadPiece>[] {
  const pieces = piecesOfLeg(graph, leg);
  const lengthM = pieces.reduce((sumM, { startM, endM }) => sumM + endM - startM, 0);
  let drivenM = 0;
  const lineM = () => (drivenM >= lengthM ? toM : fromM + ((toM - fromM) * drivenM) / lengthM);
  return pieces.map((piece, i) => {
    const pieceFromM = i === 0 ? fromM : lineM();
    drivenM += piece.endM - piece.startM;
    return { piece, fromM: pieceFromM, toM: lineM() };
  });
}

export function reverseLine(graph: RoadGraph, line: LaidLine): Laid[] {
  const lengthM = line[line.length - 1].toM;
  function reversePiece(piece: Piece): Piece {
    if (!isRoad(piece)) return { ...piece, points: [...piece.points].reverse() };
    const edgeM = edgeLengthM(graph, piece.edge);
    return {
      edge: reverseOf(piece.edge),
      startM: edgeM - piece.endM,
      endM: edgeM - piece.startM,
      start: piece.end,
      end: piece.start,
    };
  }
  return line
    .map(({ piece, fromM, toM }) => ({ piece: reversePiece(piece), fromM: lengthM - toM, toM: lengthM - fromM }))
    .reverse();
}

/** `waypoints` are in order, from the start to the end, and placed by their distance along the stored line. */
export function courseOfLine(trip: Trip, line: LaidLine, waypoints: readonly RoutedWaypoint[]): Course {
  const cut = cutAt(
    trip.graph,
    line,
    waypoints.slice(1, -1).map(({ atM }) => atM),
  );
  const placed = waypoints.map(({ atM, ...waypoint }, i): CourseWaypoint => ({
    waypoint,
    piecesBefore: i === 0 ? 0 : i === waypoints.length - 1 ? cut.length : piecesBefore(cut, atM),
  }));
  return { trip, pieces: cut.map(({ piece }) => piece), waypoints: placed, notices: [] };
}
