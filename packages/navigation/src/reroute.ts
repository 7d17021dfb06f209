import { nearestOnLine } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import type { RerouteRequest } from '@scenic/core/routing/requests';
import type { Draft } from './draft';
import type { NavEvent } from './events';
import type { RerouteFailure } from './failure';
import { type GuidedDirections, prepareRoute, roadBetweenM, type Route, sharedEndM } from './route/route';
import { OFF_ROUTE } from './rules';
import { freshProgress, type NavState, type WayBack } from './state';
import { certainlyAt } from './track/match';

const ASK_AGAIN = { afterM: 100, lookingToTurnM: 300, afterMs: 15_000 };
const IGNORED_BEFORE_GOING_ON = 2;
/** A shaping point this close ahead of where the driver left was missed, and is not worth going back for. */
const SHAPING_MISSED_WITHIN_M = 1000;
/** The driver moves on while the answer is on its way. */
const MOVED_ON_M = 400;
const SAME_ROAD = { withinM: 10, stretchM: 400 };
const SKIP_WORTH_SAYING_M = { usually: 1000, afterGoingOn: 100 };
const MISSED_STOP_WITHIN_M = 300;

type Wish = Pick<RerouteRequest, 'goal' | 'addStop' | 'blockedAtM'>;

function requestFor(state: NavState, wish: Wish | undefined): RerouteRequest | undefined {
  const { motion, deviation, wayBack, blockedAtM, skippedStopAtM } = state;
  if (!motion.fix) return undefined;
  const isFromStart = wish?.goal === 'toStart' || deviation?.kind === 'nearStart';
  const route = wayBack?.planned ?? state.route;
  const alongM = isFromStart ? 0 : (wayBack?.leftAtM ?? state.estimatedM ?? state.alongM);
  const shapingFromM = alongM + (deviation?.kind === 'offRoute' ? SHAPING_MISSED_WITHIN_M : 0);
  const isDone = (atM: number) => !wayBack && !isFromStart && state.doneStopsAtM.includes(atM);
  const waypoints = route.waypoints
    .slice(1, -1)
    .filter(({ shaping, atM }) => (shaping ? atM > shapingFromM : atM > alongM && !isDone(atM)));

  return {
    polyline: route.directions.polyline,
    waypoints: [...waypoints, route.end],
    gaps: route.directions.gaps,
    alongM,
    position: { lat: motion.fix.lat, lng: motion.fix.lng },
    headingDeg: motion.courseDeg,
    ...(isFromStart && { goal: 'toStart' }),
    ...(wayBack && wayBack.timesIgnored + 1 >= IGNORED_BEFORE_GOING_ON && !wish && { keepGoing: true }),
    ...(blockedAtM !== null && !wayBack && { blockedAtM }),
    ...(skippedStopAtM !== null && skippedStopAtM > alongM && !wayBack && { skippedStopAtM }),
    ...wish,
  };
}

/** With a wish it is the driver who asks, and the answer becomes the new plan. */
export function askForRoute({ state, effects }: Draft, wish?: Wish): void {
  const request = requestFor(state, wish);
  if (!request) return void effects.push({ type: 'wishFailed', failure: 'noRoute' });
  const id = state.rerouting.requestCount + 1;
  const lastAsked = { ...request.position, atMs: state.nowMs };
  state.rerouting = { ...state.rerouting, requestCount: id, pending: { id, isWish: wish !== undefined }, lastAsked };
  effects.push({ type: 'reroute', requestId: id, request });
}

/** Asks for a way back where one is due. */
export function rerouteIfLost(draft: Draft): void {
  const { deviation, offer, rerouting, motion, nowMs, blockedAtM, wayBack, alongM } = draft.state;
  const { pending, lastAsked, outcome } = rerouting;
  const isDriversCall = deviation?.kind === 'far' || (deviation?.kind === 'wrongWay' && blockedAtM !== null);
  if (!deviation || isDriversCall || offer?.type === 'farFromRoute' || pending || !motion.fix) return;
  if (lastAsked) {
    // A driver who has not set off on the way back may be looking for a place to turn.
    const mayYetTurn = wayBack !== null && alongM < OFF_ROUTE.beyondM;
    const hasMoved = distanceM(lastAsked, motion.fix) >= (mayYetTurn ? ASK_AGAIN.lookingToTurnM : ASK_AGAIN.afterM);
    const hasWaited = nowMs - lastAsked.atMs >= ASK_AGAIN.afterMs;
    const mayMend = outcome === 'offline' || outcome === 'timeout' || outcome === 'unavailable';
    const isRefused = outcome === 'noRoute' || outcome === 'outsideMap';
    if (!(mayMend ? hasWaited : hasMoved && (hasWaited || !isRefused))) return;
  }
  askForRoute(draft);
}

export function failReroute({ state, effects }: Draft, requestId: number, failure: RerouteFailure): void {
  const { pending } = state.rerouting;
  if (pending?.id !== requestId) return;
  state.rerouting = { ...state.rerouting, pending: null, outcome: state.deviation ? failure : null };
  if (pending.isWish) effects.push({ type: 'wishFailed', failure });
}

/** The nearest road to the stray fixes is the one that the driver was already on. */
function isSameRoad({ route, alongM, rerouting, deviation }: NavState, { line }: Route): boolean {
  const start = line.points[0];
  if (deviation?.kind !== 'offRoute' || !rerouting.lastAsked) return false;
  const stretchM = SAME_ROAD.stretchM + deviation.drivenM;
  return (
    distanceM(start, rerouting.lastAsked) > OFF_ROUTE.backWithinM &&
    nearestOnLine(route.line, start, alongM - SAME_ROAD.stretchM, alongM + stretchM).offM < SAME_ROAD.withinM
  );
}

function wayBackAlong(route: Route, state: NavState): WayBack | null {
  const { wayBack, deviation, blockedAtM, skippedStopAtM } = state;
  if (deviation?.kind !== 'offRoute' || blockedAtM !== null || skippedStopAtM !== null) return null;
  const planned = wayBack?.planned ?? state.route;
  // Stops that are done but lie ahead would come back with the planned line.
  if (!wayBack && state.doneStopsAtM.some((atM) => atM > state.alongM)) return null;
  return {
    planned,
    leftAtM: wayBack?.leftAtM ?? state.alongM,
    endsAtM: route.line.lengthM - sharedEndM(route.line, planned.line),
    timesIgnored: wayBack ? wayBack.timesIgnored + 1 : 0,
  };
}

function adopt(draft: Draft, directions: GuidedDirections, skippedM: number, isWish: boolean): void {
  const { state } = draft;
  const route = prepareRoute(directions);
  if (!isWish && isSameRoad(state, route)) {
    state.rerouting = { ...state.rerouting, outcome: 'sameRoad' };
    return;
  }
  const wayBack = isWish ? null : wayBackAlong(route, state);
  const isNews = state.guesses.length > 0 && state.deviation?.kind !== 'gap';
  const { fix } = state.motion;
  const passes = fix ? route.index.near(fix, OFF_ROUTE.backWithinM) : [];
  const alongM = passes.find((pass) => pass.alongM < MOVED_ON_M)?.alongM ?? 0;
  Object.assign(state, freshProgress(route, state.settings), { wayBack, alongM, sureAtM: alongM });
  state.guesses = certainlyAt(alongM);

  const stop = route.stops.at(0);
  if (stop && wayBack && stop.atM < wayBack.endsAtM + MISSED_STOP_WITHIN_M) {
    state.offer = { type: 'missedStop', stop, isBehind: false, untilM: stop.atM };
  }
  const hasGoneOn = (wayBack?.timesIgnored ?? 0) >= IGNORED_BEFORE_GOING_ON;
  const worthSayingM = hasGoneOn ? SKIP_WORTH_SAYING_M.afterGoingOn : SKIP_WORTH_SAYING_M.usually;
  if (isNews) draft.sentences.push({ type: 'rerouted', skippedM: skippedM >= worthSayingM ? skippedM : undefined });
  draft.effects.push({ type: 'rerouted', remainingM: roadBetweenM(route, alongM, route.line.lengthM) });
}

export function acceptReroute(draft: Draft, answer: Extract<NavEvent, { type: 'rerouted' }>): void {
  const { state } = draft;
  const { pending } = state.rerouting;
  if (pending?.id !== answer.requestId) return;
  state.rerouting = { ...state.rerouting, pending: null, outcome: null };
  adopt(draft, answer.directions, answer.skippedM, pending.isWish);
}
