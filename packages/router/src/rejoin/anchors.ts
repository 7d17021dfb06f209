import { measureLine } from '@scenic/core/geo/line';
import { type Course, isRoad, type Piece } from '../describe/course';
import { edgeLengthM, reverseOf } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import type { Trip } from '../rules/trip';
import { U_TURN_COST } from '../rules/turnTime';
import type { EdgePoint } from '../search/path';
import type { Departure } from '../search/query';
import { entriesOf } from './entries';

/** A place at which a new way may leave the line or meet it, with the price of the line given up for that. */
export interface Anchor extends EdgePoint {
  readonly cost: number;
  readonly piecesBefore: number;
}

const PLAIN_S_PER_M = 0.07;

export const pieceLengthM = (piece: Piece): number =>
  isRoad(piece) ? piece.endM - piece.startM : measureLine(piece.points).lengthM;

const pieceS = (graph: RoadGraph, piece: Piece): number =>
  pieceLengthM(piece) *
  (isRoad(piece) ? graph.edgeDurationS[piece.edge] / edgeLengthM(graph, piece.edge) : PLAIN_S_PER_M);

/** The same place, facing the other way. */
export const turned = <Place extends EdgePoint & { cost?: number }>(
  graph: RoadGraph,
  place: Place,
  cost = U_TURN_COST,
): Place => ({
  ...place,
  edge: reverseOf(place.edge),
  atM: Math.max(0, edgeLengthM(graph, place.edge) - place.atM),
  cost: (place.cost ?? 0) + cost,
});

export interface Window {
  /** As counts of pieces: the line is of use from `near`, and must not be given up beyond `far`. */
  readonly near: number;
  readonly far: number;
  /** The price of giving up a piece, as a share of its driving time. Below 1, no way doubles back on the line. */
  readonly skipShare: number;
}

/** The end of each piece from `near` back to `far`, and `far` itself in both directions. */
export function leavingAnchors(course: Course, { near, far, skipShare }: Window): (Anchor & Departure)[] {
  const { pieces, trip } = course;
  const { graph } = trip;
  const entries = entriesOf(course);
  const anchors: (Anchor & Departure)[] = [];
  let cost = 0;
  for (let i = near - 1; i >= far; i--) {
    const piece = pieces[i];
    const { state, elapsedS } = entries[i];
    const passS = pieceS(graph, piece);
    if (isRoad(piece))
      anchors.push({ edge: piece.edge, atM: piece.endM, cost, piecesBefore: i + 1, state, elapsedS: elapsedS + passS });
    cost += skipShare * passS;
  }
  const first = pieces.at(far);
  if (!first || !isRoad(first)) return anchors;
  const start = { edge: first.edge, atM: first.startM, cost, piecesBefore: far, elapsedS: entries[far].elapsedS };
  return [...anchors, { ...start, state: entries[far].state }, turned(graph, start)];
}

/** The start of each piece from `near` on to `far`, and `far` itself in both directions. */
export function meetingAnchors(trip: Trip, pieces: readonly Piece[], { near, far, skipShare }: Window): Anchor[] {
  const { graph } = trip;
  const anchors: Anchor[] = [];
  let cost = 0;
  for (let i = near; i < far; i++) {
    const piece = pieces[i];
    if (isRoad(piece)) anchors.push({ edge: piece.edge, atM: piece.startM, cost, piecesBefore: i });
    cost += skipShare * pieceS(graph, piece);
  }
  const last = pieces[far - 1] as Piece | undefined;
  if (last && isRoad(last)) {
    const end = { edge: last.edge, atM: last.endM, cost, piecesBefore: far };
    anchors.push(end, turned(graph, end, far === pieces.length ? 0 : U_TURN_COST));
  }
  return withoutEntryCosts(trip, anchors);
}

/** The search charges for entering gravel, which is no reason to pass over gravel that the line was drawn on. */
function withoutEntryCosts(trip: Trip, anchors: readonly Anchor[]): Anchor[] {
  const entryCosts = anchors
    .map(({ edge }) => (trip.isPlain(edge) ? 0 : trip.entryCost(edge, 0)))
    .map((cost) => (cost === Infinity ? 0 : cost));
  const highest = entryCosts.reduce((a, b) => Math.max(a, b), 0);
  return anchors.map((anchor, i) => ({ ...anchor, cost: anchor.cost + highest - entryCosts[i] }));
}
