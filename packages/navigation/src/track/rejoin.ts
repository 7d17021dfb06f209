import { bearingAt, pointAt } from '@scenic/core/geo/line';
import { turnDeg } from '@scenic/core/geo/measure';
import type { Draft } from '../draft';
import { OFF_ROUTE } from '../rules';
import { type Deviation, NOTHING_SAID } from '../state';
import { passStopsOnRejoining } from '../stops';
import { certainlyAt, isOnRoad } from './match';
import type { Move } from './motion';

/** How far along the line a driver may come back to it, beyond the distance that they drove. */
const SLACK = { nearbyM: 200, onSameLineM: 500, shortcutM: 5000 };
/** Further on, the driver must be following the line, and not merely crossing it. */
const COURSE_DEG = { following: 45, notAgainst: 120 };

export function deviate({ state, effects }: Draft, kind: Deviation['kind']): Deviation {
  if (!state.deviation && kind !== 'gap') effects.push({ type: 'offRoute' });
  const isTold = state.deviation?.isTold ?? false;
  const target = pointAt(state.route.line, state.alongM);
  return (state.deviation = { kind, sinceMs: state.nowMs, drivenM: 0, hasLeftLine: kind === 'gap', isTold, target });
}

export function endDeviation(draft: Draft): void {
  const { state } = draft;
  const { deviation, rerouting } = state;
  if (!deviation) return;
  if (deviation.kind !== 'gap') draft.effects.push({ type: 'backOnRoute' });
  if (deviation.isTold) {
    draft.sentences = [{ type: 'backOnRoute' }];
    state.voice = { ...NOTHING_SAID, warned: state.voice.warned };
  }
  // An answer that is still on its way would lead from a place that the driver has left.
  const pending = rerouting.pending?.isWish ? rerouting.pending : null;
  state.rerouting = { ...rerouting, pending, lastAsked: null, outcome: null };
  state.deviation = null;
  state.offer = null;
  state.blockedAtM = null;
  state.strayFixes = 0;
  state.backwardM = 0;
}

export function rejoinAt(draft: Draft, alongM: number): void {
  const { state } = draft;
  endDeviation(draft);
  state.guesses = certainlyAt(alongM);
  state.alongM = state.sureAtM = alongM;
  passStopsOnRejoining(draft);
}

/** One fix of a driver who has left the line. */
export function lookForLine(draft: Draft, deviation: Deviation, move: Move): void {
  const { state } = draft;
  const { route, alongM, motion } = state;
  const drivenM = deviation.drivenM + move.straightM;
  const nearby = route.index.near(move.fix, OFF_ROUTE.beyondM);
  const hasLeftLine = deviation.hasLeftLine || nearby.length === 0;
  // The later branch at a crossing is no shortcut that anyone chose: it would drop a whole lobe unasked.
  const aheadM = drivenM + (hasLeftLine ? Math.max(SLACK.shortcutM, 2 * drivenM) : SLACK.onSameLineM);
  const behindM = drivenM + SLACK.nearbyM;

  const passes = nearby
    .filter((pass) => pass.offM <= OFF_ROUTE.backWithinM && isOnRoad(route, pass))
    .map(({ alongM: atM }) => ({
      atM,
      skipM: atM - alongM,
      courseOffDeg: motion.courseDeg === null ? 90 : Math.abs(turnDeg(motion.courseDeg, bearingAt(route.line, atM))),
    }));
  const followed = passes.filter(({ courseOffDeg }) => courseOffDeg < COURSE_DEG.following);
  const back =
    followed.find(({ skipM }) => skipM > -behindM && skipM < aheadM) ??
    passes.find(
      ({ skipM, courseOffDeg }) =>
        Math.abs(skipM) < SLACK.nearbyM || (skipM > 0 && skipM < behindM && courseOffDeg < COURSE_DEG.notAgainst),
    );
  if (back) return rejoinAt(draft, back.atM);

  const later = followed.find(({ skipM }) => skipM > 0);
  if (later) state.offer = { type: 'skipAhead', toM: later.atM };
  else if (state.offer?.type === 'skipAhead' && nearby.length === 0) state.offer = null;

  const reach = { fromM: alongM, toM: alongM + aheadM };
  const targetM = deviation.kind === 'gap' ? alongM : route.index.nearest(move.fix, reach).alongM;
  state.deviation = { ...deviation, drivenM, hasLeftLine, target: pointAt(route.line, targetM) };
}
