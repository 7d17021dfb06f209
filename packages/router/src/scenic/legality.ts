import { BANNED, type Trip } from '../rules/trip';
import { drivenS, type Leg } from '../search/path';

/** Whether the trip may use the edge just for pleasure: open to it then, public, paved and not avoided. */
export const isOpenRoad = (trip: Trip, edge: number, elapsedS: number): boolean =>
  trip.isPlain(edge) ||
  (trip.graph.edgeSchedule[edge] !== 0 &&
    trip.entryCost(edge, elapsedS) === 0 &&
    trip.runningFactor(edge, elapsedS) === 1);

export interface Fault {
  readonly leg: number;
  readonly index: number;
}

/** The first edge that is closed when the trip gets there, or that it enters by a banned turn. */
export function firstFault(trip: Trip, legs: readonly Leg[]): Fault | undefined {
  let [elapsedS, state] = [0, BANNED];
  for (const [number, leg] of legs.entries()) {
    if (leg.edges[0] !== legs[number - 1]?.edges.at(-1)) state = leg.edges[0];
    for (let index = 0; index < leg.edges.length; index++) {
      const edge = leg.edges[index];
      if (index > 0) {
        state = trip.nextState(state, edge, elapsedS);
        const isClosed = !trip.isPlain(edge) && trip.entryCost(edge, elapsedS) === Infinity;
        if (state === BANNED || isClosed) return { leg: number, index };
      }
      elapsedS += drivenS(trip.graph, leg, index);
    }
  }
  return undefined;
}
