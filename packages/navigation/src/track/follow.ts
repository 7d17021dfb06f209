import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import type { Draft } from '../draft';
import { spanAt } from '../route/search';
import { ARRIVAL_WITHIN_M, OFF_ROUTE } from '../rules';
import { NOTHING_SAID } from '../state';
import { passStops, passStopsOnRejoining, visitStopOffLine } from '../stops';
import { certainlyAt, firstGuesses, matchMove, SILENCE_S } from './match';
import type { Move } from './motion';
import { deviate, endDeviation, lookForLine } from './rejoin';

/** From closer than this, the driver is simply led to the start. */
const NEAR_START_M = 500;
const JUST_JOINED_M = 30;
const UNCONTRADICTED_MS = 2500;
/** More than noise or a three-point turn, and the same forward again to be forgiven. */
const WRONG_WAY = { afterM: 80, forgivenAfterM: 30, rivalCost: 6 };

function approachLine(draft: Draft, { fix }: Move): void {
  const { state } = draft;

  const guesses = firstGuesses(state.route, fix);
  if (guesses.length > 0) {
    const { alongM } = guesses[0];
    const wasOnTheWay = state.deviation !== null;
    endDeviation(draft);
    Object.assign(state, { guesses, alongM, sureAtM: alongM, joinedAtM: alongM, strayFixes: 0 });
    state.doneStopsAtM = state.route.stops.map(({ atM }) => atM).filter((atM) => atM < alongM);
    const isPartway = alongM > NEAR_START_M && !wasOnTheWay;
    state.offer = isPartway ? { type: 'joinedPartway', untilM: alongM + NEAR_START_M } : null;
    return;
  }
  if (!state.deviation && ++state.strayFixes >= OFF_ROUTE.fixesInARow) startAway(draft, fix);
}

function startAway(draft: Draft, position: LatLng): void {
  const isFar = distanceM(position, draft.state.route.line.points[0]) > NEAR_START_M;
  deviate(draft, isFar ? 'far' : 'nearStart');
  if (isFar) draft.state.offer = { type: 'farFromRoute' };
}

/** A browser that stands still sends one fix and no more, so silence confirms it as well as further fixes would. */
export function settleStart(draft: Draft): void {
  const { guesses, deviation, motion, nowMs } = draft.state;
  if (guesses.length > 0 || deviation || !motion.fix || motion.doubted.length > 0) return;
  if (nowMs - motion.fix.atMs >= UNCONTRADICTED_MS) startAway(draft, motion.fix);
}

function watchDirection(draft: Draft, advanceM: number, move: Move): void {
  const { state } = draft;
  const drivenM = Math.min(Math.abs(advanceM), move.travelM + 10);
  const backwardM = Math.max(0, state.backwardM - Math.sign(advanceM) * drivenM);
  if (state.deviation) {
    state.backwardM = Math.min(backwardM, WRONG_WAY.forgivenAfterM);
    if (backwardM === 0) endDeviation(draft);
    return;
  }
  state.backwardM = backwardM;
  // Just past a hairpin, drift can look like driving back down the leg before.
  const isInDoubt = state.guesses.some(({ isBackward, cost }) => !isBackward && cost < WRONG_WAY.rivalCost);
  if (backwardM < WRONG_WAY.afterM || isInDoubt) return;
  deviate(draft, 'wrongWay');
  const turnedAtM = state.alongM + backwardM;
  // A driver who set off the wrong way has met no barrier, and only needs turning round.
  if (turnedAtM - state.joinedAtM < WRONG_WAY.afterM) return;
  state.blockedAtM = turnedAtM;
  state.offer = { type: 'wayRound' };
}

function leaveLine(draft: Draft, move: Move): void {
  const { state } = draft;
  // The very first fix may have been the stray one.
  if (state.drivenM < JUST_JOINED_M && firstGuesses(state.route, move.fix).length > 0) {
    state.voice = NOTHING_SAID;
    return approachLine(draft, move);
  }
  const drivenM = Math.abs(state.alongM - state.sureAtM) + (move.isLeap ? Infinity : move.straightM);
  state.guesses = certainlyAt(state.sureAtM);
  state.alongM = state.sureAtM;
  state.offer = null;
  const deviation = deviate(draft, 'offRoute');
  const hasLeftLine = move.isLeap || state.silence !== null;
  state.silence = null;
  lookForLine(draft, { ...deviation, hasLeftLine, drivenM: Math.min(drivenM, state.route.line.lengthM) }, move);
}

function afterSilence(silence: Move | null, move: Move): Move {
  if (!silence) return move;
  const { seconds, straightM, travelM } = silence;
  return {
    ...move,
    seconds: seconds + move.seconds,
    straightM: straightM + move.straightM,
    travelM: travelM + move.travelM,
  };
}

function stayOnLine(draft: Draft, lastMove: Move): void {
  const { state } = draft;
  const move = afterSilence(state.silence, lastMove);
  const { guesses, offM } = matchMove(state.route, state.guesses, move);
  const isStray = offM > OFF_ROUTE.beyondM;
  state.silence = isStray && move.seconds > SILENCE_S ? move : null;
  if (isStray && (state.hasArrived || visitStopOffLine(draft, lastMove))) {
    state.strayFixes = Math.min(state.strayFixes + 1, OFF_ROUTE.fixesInARow - 1);
    return;
  }
  const advanceM = guesses[0].alongM - state.alongM;
  state.guesses = guesses;
  state.alongM = guesses[0].alongM;
  state.strayFixes = isStray ? state.strayFixes + 1 : 0;
  // Counted along the line, where noise forward and noise backward cancel out.
  const isChangeOfGuess = Math.abs(advanceM) > 3 * Math.max(move.straightM, move.travelM) + 100;
  state.drivenM += isChangeOfGuess ? move.straightM : state.deviation ? Math.abs(advanceM) : advanceM;
  if (state.hasArrived) return;
  if (state.strayFixes >= OFF_ROUTE.fixesInARow) return leaveLine(draft, move);
  if (isStray || guesses[0].ignoredFixes > 0) return;

  if (offM <= OFF_ROUTE.backWithinM) state.sureAtM = state.alongM;
  watchDirection(draft, advanceM, move);
  if (isChangeOfGuess) passStopsOnRejoining(draft);
  passStops(draft, move);
  if (state.wayBack && state.alongM > state.wayBack.endsAtM) state.wayBack = null;
  if (state.offer && 'untilM' in state.offer && state.alongM > state.offer.untilM) state.offer = null;

  const gap = spanAt(state.route.gaps, state.alongM, ARRIVAL_WITHIN_M);
  if (gap && !state.deviation && gap.toM - state.alongM > OFF_ROUTE.beyondM) {
    state.guesses = certainlyAt(gap.toM);
    state.alongM = state.sureAtM = gap.toM;
    deviate(draft, 'gap');
  }
}

/** Moves the driver's progress on by one accepted fix. */
export function followMove(draft: Draft, move: Move): void {
  const { state } = draft;
  const { deviation } = state;
  state.estimatedM = null;
  if (state.guesses.length > 0 && (!deviation || deviation.kind === 'wrongWay')) {
    // A leap was confirmed by fixes that were themselves dropped.
    if (move.isLeap) state.strayFixes = OFF_ROUTE.fixesInARow - 1;
    return stayOnLine(draft, move);
  }
  state.drivenM += Math.min(move.straightM, move.travelM);
  if (state.guesses.length === 0) approachLine(draft, move);
  else if (deviation) lookForLine(draft, deviation, move);
}
