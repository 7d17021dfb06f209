import type { Draft } from '../draft';
import { firstIndex, spanAt } from '../route/search';
import type { NavState } from '../state';
import { smoothedSpeedMps } from '../track/motion';
import { nextManoeuvre, shownAlongM } from '../view';
import type { Sentence } from './sentence';

/** A warning never crowds a turn, or the prompt before it. */
const QUIET = { afterPromptMs: 4000, beforeTurnS: 10 };
/** On a ladder of hairpins the driver needs no telling. It is the first after a fast stretch that surprises. */
const HAIRPIN = { fromMps: 15, seconds: 8, leastS: 3, clearBeforeM: 400 };
const VIEWPOINT = { seconds: 20, leastM: 250, lateM: 80, apartM: 500 };
const PASS = { seconds: 5, leastM: 80 };
const LAST_FUEL = { aheadM: 2000, lateM: 150 };
const UNMATCHED = { aheadM: 50, leastM: 200 };

interface Warning {
  readonly sentence: Sentence;
  readonly atM: number;
}

/** Warnings overtake each other, as a viewpoint is told from further off than a hairpin before it. */
const REMEMBERED = 8;
const keyOf = (type: Sentence['type'], atM: number) => `${type} ${atM}`;
const isTold = ({ voice }: NavState, type: Sentence['type'], atM: number) => voice.warned.includes(keyOf(type, atM));

function highlightAhead(state: NavState, alongM: number, mps: number): Warning | undefined {
  const { highlights } = state.route;
  const { warnsOfHairpins, warnsOfViewpoints } = state.settings;
  const reachM = Math.max(VIEWPOINT.leastM, mps * VIEWPOINT.seconds);
  const first = firstIndex(highlights, ({ atM }) => atM > alongM);
  for (let i = first; highlights[i]?.atM - alongM <= reachM; i++) {
    const { type, atM, name, side } = highlights[i];
    const inM = atM - alongM;
    if (isTold(state, type, atM)) continue;
    if (type === 'pass' && warnsOfViewpoints && inM <= Math.max(PASS.leastM, mps * PASS.seconds)) {
      return { sentence: { type, name }, atM };
    }
    if (type === 'viewpoint' && warnsOfViewpoints && inM > VIEWPOINT.lateM) {
      const isCrowded = highlights
        .slice(Math.max(0, i - 3), i)
        .some((other) => other.type === type && atM - other.atM < VIEWPOINT.apartM);
      if (!isCrowded) return { sentence: { type, name, side, inM }, atM };
    }
    if (type === 'hairpin' && warnsOfHairpins && mps >= HAIRPIN.fromMps && inM > mps * HAIRPIN.leastS) {
      const from = firstIndex(highlights, (other) => other.atM > atM - HAIRPIN.clearBeforeM);
      if (highlights.slice(from, i).some((other) => other.type === type)) continue;
      // Safety first: a viewpoint beyond the hairpin waits for it.
      return inM <= mps * HAIRPIN.seconds ? { sentence: { type, side }, atM } : undefined;
    }
  }
  return undefined;
}

function unmatchedAhead(state: NavState, alongM: number): Warning | undefined {
  const span = spanAt(state.route.directions.unmatched ?? [], alongM, UNMATCHED.aheadM);
  if (!span || isTold(state, 'unmatched', span.fromM) || span.toM - alongM < UNMATCHED.leastM) return undefined;
  return { sentence: { type: 'unmatched' }, atM: span.fromM };
}

function lastFuelAhead(state: NavState, alongM: number): Warning | undefined {
  const gap = state.refuelGaps.find(({ fromM }) => fromM > alongM + LAST_FUEL.lateM);
  if (!gap || gap.fromM - alongM > LAST_FUEL.aheadM || isTold(state, 'lastFuel', gap.fromM)) return undefined;
  const { refuel } = state.settings;
  return { sentence: { type: 'lastFuel', refuel, inM: gap.fromM - alongM, gapM: gap.toM - gap.fromM }, atM: gap.fromM };
}

export function warn({ state, sentences }: Draft): void {
  const { voice } = state;
  const alongM = shownAlongM(state);
  const mps = smoothedSpeedMps(state.motion) ?? 0;
  const isTurnClose = nextManoeuvre(state).atM - alongM < mps * QUIET.beforeTurnS;
  if (isTurnClose || state.nowMs - voice.spokeAtMs < QUIET.afterPromptMs) return;

  const warning = unmatchedAhead(state, alongM) ?? highlightAhead(state, alongM, mps) ?? lastFuelAhead(state, alongM);
  if (!warning) return;
  sentences.push(warning.sentence);
  state.voice = { ...voice, warned: [...voice.warned, keyOf(warning.sentence.type, warning.atM)].slice(-REMEMBERED) };
}
