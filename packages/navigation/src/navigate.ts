import type { Fix } from '@scenic/core/geo/fix';
import type { Draft } from './draft';
import type { Choice, NavEffect, NavEvent } from './events';
import { acceptReroute, askForRoute, failReroute, rerouteIfLost } from './reroute';
import { roadBetweenM } from './route/route';
import { STALE_AFTER_MS } from './rules';
import type { NavState } from './state';
import { finishStop } from './stops';
import { estimatePosition } from './track/estimate';
import { followMove, settleStart } from './track/follow';
import { observe } from './track/motion';
import { rejoinAt } from './track/rejoin';
import { announce, repeat } from './voice/announce';

/** A whole batch is followed and recorded, but only its last moments are spoken of or rerouted from. */
function takeFixes(draft: Draft, fixes: readonly Fix[], nowMs: number): void {
  const { state } = draft;
  let isFresh = false;
  for (const fix of [...fixes].sort((a, b) => a.atMs - b.atMs)) {
    const { motion, move } = observe(state.motion, fix);
    state.motion = motion;
    if (!move) continue;
    state.nowMs = fix.atMs;
    followMove(draft, move);
    const { route, alongM } = state;
    draft.effects.push({ type: 'progress', fix, alongM, remainingM: roadBetweenM(route, alongM, route.line.lengthM) });
    isFresh = nowMs - fix.atMs <= STALE_AFTER_MS;
    if (!isFresh) draft.sentences = [];
  }
  if (!isFresh) return;
  rerouteIfLost(draft);
  announce(draft);
}

function choose(draft: Draft, choice: Choice): void {
  const { state } = draft;
  const { offer } = state;
  // That question stays until there is a route, since nothing else leads on from it.
  if (offer?.type !== 'farFromRoute') state.offer = null;
  if (choice === 'dismiss') return;
  if (choice === 'wayRound') askForRoute(draft, {});
  else if (choice !== 'skipAhead') askForRoute(draft, { goal: choice });
  else if (offer?.type === 'skipAhead') rejoinAt(draft, offer.toM);
}

function handle(draft: Draft, event: NavEvent): void {
  const { state } = draft;
  switch (event.type) {
    case 'fixes':
      return takeFixes(draft, event.fixes, event.nowMs);
    case 'tick':
      state.nowMs = Math.max(state.nowMs, event.nowMs);
      settleStart(draft);
      estimatePosition(draft);
      rerouteIfLost(draft);
      if (state.estimatedM !== null || state.deviation) announce(draft);
      return;
    case 'rerouted':
      acceptReroute(draft, event);
      if (draft.effects.length > 0) announce(draft);
      return;
    case 'rerouteFailed':
      return failReroute(draft, event.requestId, event.failure);
    case 'choose':
      return choose(draft, event.choice);
    case 'addStop':
      state.offer = null;
      return askForRoute(draft, { addStop: event.stop });
    case 'skipStop':
      finishStop(draft, event.atM);
      state.skippedStopAtM = event.atM;
      return askForRoute(draft, {});
    case 'repeat':
      return repeat(draft);
    case 'configure':
      state.settings = event.settings;
      return;
    case 'refuelGaps':
      state.refuelGaps = event.gaps;
      return;
  }
}

/** The engine: no clock and no I/O. Time arrives inside events, and effects leave as data. */
export function navigate(state: NavState, event: NavEvent): { state: NavState; effects: NavEffect[] } {
  const draft: Draft = { state: { ...state }, effects: [], sentences: [], isUrgent: false };
  handle(draft, event);
  const { sentences, isUrgent, effects } = draft;
  if (sentences.length > 0) {
    effects.push({ type: 'speak', sentences, isUrgent });
    draft.state.voice = { ...draft.state.voice, spokeAtMs: draft.state.nowMs };
  }
  return { state: draft.state, effects };
}
