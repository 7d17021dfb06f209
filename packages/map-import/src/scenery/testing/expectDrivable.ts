import { BANNED, type Trip } from '@scenic/router';
import { expect } from 'vitest';

/** The edges join up, are open to the trip, and make no banned turn. */
export function expectDrivable(trip: Trip, edges: readonly number[]): void {
  const { edgeToNode } = trip.graph;
  let state = edges[0];
  const faults = edges.slice(1).filter((edge, before) => {
    state = trip.nextState(state, edge, 0);
    return (
      edgeToNode[edge ^ 1] !== edgeToNode[edges[before]] || trip.entryCost(edge, 0) === Infinity || state === BANNED
    );
  });
  expect(faults).toEqual([]);
}
