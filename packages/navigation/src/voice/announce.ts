import type { Draft } from '../draft';
import { type NavState, Stage, type Voice } from '../state';
import { smoothedSpeedMps } from '../track/motion';
import { closeFollowerIndex, isOnUnmappedRoad, nextManoeuvreIndex, pointerToLine, shownAlongM } from '../view';
import { metresOf, roundForSpeech } from './distances';
import type { Sentence } from './sentence';
import { warn } from './warnings';

/** Prompts are timed by speed, within bounds that keep them sensible in a queue and on a motorway. */
const NOW = { seconds: 6, leastM: 45 };
const NEAR = { seconds: 22, leastM: 150, mostM: 800 };
const FAR = { seconds: 60, fromMps: 19, leastM: 1000, mostM: 2000, lateShare: 0.8, quietBeforeMs: 45_000 };
const EXIT_NOW = { seconds: 3, leastM: 20 };
const FOLLOW = { leastM: 2000, afterTurnM: 40 };
const SLOWEST_MPS = 5;
/** The distance should be true when the figure is heard, and not when the sentence starts. */
const SPEAKING_S = 1.5;
/** A prompt needs this long before the next one, or before the turn itself. */
const ROOM_S = { betweenPrompts: 4, beforeTurn: 2.5 };
const TOO_LATE_M = 5;
const OPENING_M = 50;
/** A third manoeuvre is named too if it comes this soon after the second. */
const THIRD_WITHIN_M = 60;
/** A few stray fixes must pass unheard, and a car park beside the road is no news. */
const TELL_OFF_ROUTE = { afterMs: 8000, besideRoadM: 100 };

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

function withFollowers(state: NavState, index: number): number[] {
  const { manoeuvres } = state.route;
  const second = closeFollowerIndex(state, index);
  if (second === undefined) return [index];
  const third = closeFollowerIndex(state, second);
  const isThirdClose = third !== undefined && manoeuvres[third].atM - manoeuvres[second].doneAtM < THIRD_WITHIN_M;
  return isThirdClose ? [index, second, third] : [index, second];
}

function timingOf({ motion, settings }: NavState) {
  const mps = Math.max(SLOWEST_MPS, smoothedSpeedMps(motion) ?? 0, motion.speedsMps.at(-1) ?? 0);
  const leadM = mps * SPEAKING_S;
  const roundM = (metres: number) => metresOf(roundForSpeech(metres, settings.units)) + leadM;
  return {
    mps,
    leadM,
    nowM: Math.max(NOW.leastM, mps * NOW.seconds),
    nearM: roundM(clamp(mps * NEAR.seconds, NEAR.leastM, NEAR.mostM)),
    farM: mps >= FAR.fromMps ? roundM(clamp(mps * FAR.seconds, FAR.leastM, FAR.mostM)) : 0,
  };
}

/** The stage whose moment has come for the next manoeuvre, given what was said already. */
function dueStage(state: NavState, index: number, said: Voice['stage']): Voice['stage'] {
  const { manoeuvres } = state.route;
  const { type, atM } = manoeuvres[index];
  const toGoM = atM - shownAlongM(state);
  const { mps, nowM, nearM, farM } = timingOf(state);
  const isOpening = state.voice.manoeuvre < 0;
  const isMentioned = state.voice.mentioned >= index;

  // A route may begin on its first turn, or by turning round.
  if (toGoM < TOO_LATE_M) return isOpening && atM < OPENING_M && type !== 'arrive' ? Stage.now : Stage.none;
  if (type === 'exit roundabout')
    return toGoM <= Math.max(EXIT_NOW.leastM, mps * EXIT_NOW.seconds) ? Stage.now : Stage.none;
  if (toGoM <= nowM + mps * ROOM_S.betweenPrompts) {
    // An arrival has its last word when it happens.
    if (type === 'arrive') return isMentioned ? Stage.none : Stage.near;
    if (!isMentioned) return Stage.now;
    const addsNothing = toGoM < mps * ROOM_S.beforeTurn && withFollowers(state, index).length === 1;
    return toGoM <= nowM && !addsNothing ? Stage.now : Stage.none;
  }
  if (toGoM <= nearM) return Stage.near;
  const hasBeenQuiet = state.nowMs - state.voice.spokeAtMs > FAR.quietBeforeMs;
  if (toGoM <= farM && toGoM > farM * FAR.lateShare && hasBeenQuiet) return Stage.far;
  if (isOpening) return Stage.follow;
  const sinceTurnM = state.sureAtM - (manoeuvres[index - 1]?.doneAtM ?? 0);
  const isLongRun = toGoM > Math.max(FOLLOW.leastM, farM * 1.3);
  return said === Stage.none && isLongRun && sinceTurnM > FOLLOW.afterTurnM ? Stage.follow : Stage.none;
}

function sentenceFor(state: NavState, indexes: number[], stage: Voice['stage']): Sentence {
  const { manoeuvres } = state.route;
  const toGoM = manoeuvres[indexes[0]].atM - shownAlongM(state);
  const { leadM, nowM } = timingOf(state);
  if (stage === Stage.follow) {
    const road = manoeuvres[indexes[0] - 1];
    return { type: 'follow', road: road?.type === 'arrive' ? undefined : road, forM: toGoM };
  }
  const isNow = toGoM <= nowM && manoeuvres[indexes[0]].type !== 'arrive';
  return { type: 'manoeuvre', manoeuvres: indexes.map((i) => manoeuvres[i]), inM: isNow ? undefined : toGoM - leadM };
}

function announceManoeuvre(draft: Draft): void {
  const { state } = draft;
  const index = nextManoeuvreIndex(state);
  const { voice, route } = state;
  if (index < voice.manoeuvre) {
    // Noise can put the driver just before a turn again. Only a real step back earns a second prompt.
    const backM = route.manoeuvres[voice.manoeuvre - 1].atM - shownAlongM(state);
    if (backM > NOW.leastM) state.voice = { ...voice, manoeuvre: index, stage: Stage.none, mentioned: index - 1 };
    return;
  }
  const said = index === voice.manoeuvre ? voice.stage : Stage.none;
  const stage = dueStage(state, index, said);
  if (stage <= said) return;

  const indexes = stage >= Stage.near ? withFollowers(state, index) : [index];
  const mentioned = stage >= Stage.near ? indexes[indexes.length - 1] : voice.mentioned;
  const isFollowingLine = stage === Stage.follow && isOnUnmappedRoad(state);
  if (!isFollowingLine) draft.sentences.push(sentenceFor(state, indexes, stage));
  draft.isUrgent = stage === Stage.now;
  state.voice = { ...voice, manoeuvre: index, stage, mentioned: Math.max(mentioned, voice.mentioned) };
}

function announceDeviation({ state, sentences }: Draft): void {
  const { deviation, rerouting, nowMs } = state;
  if (!deviation || deviation.isTold || deviation.kind === 'far' || deviation.kind === 'nearStart') return;
  if (deviation.kind === 'offRoute') {
    const isBeside = (pointerToLine(state)?.distanceM ?? 0) < TELL_OFF_ROUTE.besideRoadM;
    const isUnhelped = rerouting.outcome !== null && !(rerouting.outcome === 'sameRoad' && isBeside);
    if (!isUnhelped || nowMs - deviation.sinceMs < TELL_OFF_ROUTE.afterMs) return;
  }
  sentences.push({ type: deviation.kind });
  state.deviation = { ...deviation, isTold: true };
}

/** Says what is due, once. Nothing about turns is said unless the driver is on the line. */
export function announce(draft: Draft): void {
  const { state } = draft;
  if (state.hasArrived) return;
  if (state.deviation) return announceDeviation(draft);
  if (state.guesses.length === 0 || state.strayFixes > 0) return;
  announceManoeuvre(draft);
  if (draft.sentences.length === 0) warn(draft);
}

export function repeat(draft: Draft): void {
  const { state } = draft;
  const { deviation } = state;
  draft.isUrgent = true;
  if (!deviation) draft.sentences.push(sentenceFor(state, withFollowers(state, nextManoeuvreIndex(state)), Stage.near));
  else
    draft.sentences.push({
      type: deviation.kind === 'gap' || deviation.kind === 'wrongWay' ? deviation.kind : 'offRoute',
    });
}
