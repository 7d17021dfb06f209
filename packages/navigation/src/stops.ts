import { pointAt } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import type { RoutedWaypoint } from '@scenic/core/routing/directions';
import type { Draft } from './draft';
import { ARRIVAL_WITHIN_M, MOVING_MPS, OFF_ROUTE } from './rules';
import type { NavState } from './state';
import type { Move } from './track/motion';

/** Round a stop, the driver may leave the line to find a parking place. */
const GROUNDS = { marginM: 100, widestM: 500, alongWithinM: 600, reachedWithinM: 60 };
const MISSED = { afterM: 300, offeredForM: 2000 };
/** Beyond this, "you have reached" would be old news. */
const JUST_REACHED_M = 100;
/** A line may curl round to its end, so that a car parked there seems to have some way to go. */
const PARKED_SHORT_M = 100;

const isStill = ({ travelM, seconds }: Move) => travelM < MOVING_MPS * seconds;

export const stopsAhead = ({ route, doneStopsAtM }: NavState): RoutedWaypoint[] =>
  route.stops.filter(({ atM }) => !doneStopsAtM.includes(atM));

export function finishStop({ state }: Draft, atM: number): void {
  state.doneStopsAtM = [...state.doneStopsAtM, atM];
  // The planned line still holds this stop, so from here on the present line is the plan.
  state.wayBack = null;
  if (state.offer?.type === 'missedStop') state.offer = null;
}

function sayReached({ state, sentences }: Draft, atM: number): void {
  const arrival = state.route.manoeuvres.find((step) => step.type === 'arrive' && Math.abs(step.atM - atM) < 2);
  if (arrival) sentences.push({ type: 'reached', arrival });
}

export function arrive(draft: Draft): void {
  const { state } = draft;
  Object.assign(state, { hasArrived: true, deviation: null, offer: null, estimatedM: null });
  state.rerouting = { ...state.rerouting, pending: null };
  draft.effects.push({ type: 'arrived' });
  draft.sentences = [{ type: 'reached', arrival: state.route.manoeuvres[state.route.manoeuvres.length - 1] }];
}

/** After a fix on the line. */
export function passStops(draft: Draft, move: Move): void {
  const { alongM, route } = draft.state;
  const leftM = route.line.lengthM - alongM;
  const isParkedAtEnd =
    leftM < PARKED_SHORT_M &&
    isStill(move) &&
    distanceM(move.fix, pointAt(route.line, route.line.lengthM)) < ARRIVAL_WITHIN_M;
  if (leftM <= ARRIVAL_WITHIN_M || isParkedAtEnd) return arrive(draft);
  for (const { atM } of stopsAhead(draft.state)) {
    if (alongM < atM - ARRIVAL_WITHIN_M) break;
    finishStop(draft, atM);
    if (alongM < atM + JUST_REACHED_M) sayReached(draft, atM);
  }
}

/** The driver came back to the line further on, and may have cut off a stop. */
export function passStopsOnRejoining(draft: Draft): void {
  const { state } = draft;
  const stop = stopsAhead(state).findLast(({ atM }) => atM < state.alongM - MISSED.afterM);
  if (!stop) return;
  for (const { atM } of stopsAhead(state)) if (atM <= stop.atM) finishStop(draft, atM);
  state.offer = { type: 'missedStop', stop, isBehind: true, untilM: state.alongM + MISSED.offeredForM };
  draft.sentences.push({ type: 'missedStop', name: stop.name });
}

/** Whether a fix off the line is explained by a visit to a stop or to the end, which it then completes. */
export function visitStopOffLine(draft: Draft, move: Move): boolean {
  const { fix, travelM } = move;
  const { route, alongM, doneStopsAtM, strayFixes } = draft.state;
  const visited = [...route.stops, route.end].find((stop) => {
    if (Math.abs(stop.atM - alongM) > GROUNDS.alongWithinM) return false;
    const radiusM = distanceM(stop, pointAt(route.line, stop.atM)) + GROUNDS.marginM;
    return distanceM(fix, stop) < Math.min(radiusM, GROUNDS.widestM);
  });
  if (!visited) return false;

  const hasRunPast = alongM + travelM >= visited.atM;
  // One stray fix may land on the spot while the driver is still far up the road.
  if (!hasRunPast && strayFixes + 1 < OFF_ROUTE.fixesInARow) return false;
  const isThere = hasRunPast || isStill(move) || distanceM(fix, visited) < GROUNDS.reachedWithinM;
  if (!isThere || doneStopsAtM.includes(visited.atM)) return true;
  if (visited === route.end) {
    arrive(draft);
  } else {
    finishStop(draft, visited.atM);
    sayReached(draft, visited.atM);
  }
  return true;
}
