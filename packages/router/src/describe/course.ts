import type { LatLng } from '@scenic/core/geo/latLng';
import type { FilePoint } from '@scenic/core/gpx/routeFile';
import type { Notice, Waypoint } from '@scenic/core/routing/directions';
import type { Plan } from '../directions/fastest';
import { edgeLengthM } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import type { Trip } from '../rules/trip';
import { turnTimeS } from '../rules/turnTime';
import type { Leg } from '../search/path';

export const NO_EDGE = -1;

/** One edge, or the part of it between two distances from its start. */
export interface RoadPiece {
  readonly edge: number;
  readonly startM: number;
  readonly endM: number;
  /** Where a stored line has these two places, so that rounding does not move them. */
  readonly start?: LatLng;
  readonly end?: LatLng;
}

/** A part of an imported line that lies on none of our roads, or the jump between two of its segments. */
export interface PlainPiece {
  readonly edge: typeof NO_EDGE;
  readonly points: readonly FilePoint[];
  readonly isGap: boolean;
}

export type Piece = RoadPiece | PlainPiece;

export const isRoad = (piece: Piece): piece is RoadPiece => piece.edge !== NO_EDGE;

export interface CourseWaypoint {
  readonly waypoint: Waypoint;
  readonly piecesBefore: number;
}

/** Any route before it is put into words: planned, laid onto the roads from a file, or spliced from both. */
export interface Course {
  readonly trip: Trip;
  readonly pieces: readonly Piece[];
  /** From the start to the end. */
  readonly waypoints: readonly CourseWaypoint[];
  readonly notices: readonly Notice[];
  /** The driver faces the other way. */
  readonly startsWithUTurn?: boolean;
}

export const piecesOfLeg = (graph: RoadGraph, { edges, startM, endM }: Leg): RoadPiece[] =>
  edges.map((edge, i) => ({
    edge,
    startM: i === 0 ? startM : 0,
    endM: i === edges.length - 1 ? endM : edgeLengthM(graph, edge),
  }));

export function courseOfPlan({ trip, path, waypoints, notices }: Plan): Course {
  let pieces: Piece[] = [];
  const placed = [{ waypoint: waypoints[0], piecesBefore: 0 }];
  path.legs.forEach((leg, i) => {
    pieces = pieces.concat(piecesOfLeg(trip.graph, leg));
    placed.push({ waypoint: waypoints[i + 1], piecesBefore: pieces.length });
  });
  return { trip, pieces, waypoints: placed, notices };
}

/** Whether the line passes through a junction between two pieces, rather than along one edge. */
export const meetAtNode = (graph: RoadGraph, from: RoadPiece, to: RoadPiece): boolean =>
  to.startM === 0 && from.endM === edgeLengthM(graph, from.edge);

/** The time spent on a piece, with the turn into it. */
export function roadPieceS(graph: RoadGraph, before: Piece | undefined, piece: RoadPiece): number {
  const turnS =
    before && isRoad(before) && meetAtNode(graph, before, piece) ? turnTimeS(graph, before.edge, piece.edge) : 0;
  return turnS + (graph.edgeDurationS[piece.edge] * (piece.endM - piece.startM)) / edgeLengthM(graph, piece.edge);
}
