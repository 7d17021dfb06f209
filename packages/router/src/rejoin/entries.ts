import { type Course, isRoad, meetAtNode, roadPieceS } from '../describe/course';
import { BANNED } from '../rules/trip';

/** How a course enters each of its pieces. */
export interface Entry {
  readonly elapsedS: number;
  readonly crossesNode: boolean;
  readonly isBanned: boolean;
  /** As in `Trip.nextState`: it carries a restriction via ways on to the next turn. */
  readonly state: number;
}

export function entriesOf({ trip, pieces }: Course): Entry[] {
  const { graph } = trip;
  let [state, elapsedS] = [BANNED, 0];
  return pieces.map((piece, i) => {
    const before = i > 0 ? pieces[i - 1] : undefined;
    const crossesNode = before !== undefined && isRoad(before) && isRoad(piece) && meetAtNode(graph, before, piece);
    const next = crossesNode
      ? trip.nextState(state, piece.edge, elapsedS)
      : before?.edge === piece.edge
        ? state
        : piece.edge;
    const isBanned = crossesNode && next === BANNED;
    state = isBanned ? piece.edge : next;
    const entry = { elapsedS, crossesNode, isBanned, state };
    if (isRoad(piece)) elapsedS += roadPieceS(graph, before, piece);
    return entry;
  });
}
