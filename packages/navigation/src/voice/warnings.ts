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
const LAST_FUEL = { aheadM: 2000, lateM: 150 };
const UNMATCHED = { aheadM: 50, leastM: 200 };

interface Warning {
  readonly sentence: Sentence;
  /** Nothing before this place is warned of again. */
  readonly coversToM: number;
}

function highlightAhead(state: NavState, alongM: number, mps: number): Warning | undefined {
  const { highlights } = state.route;
  const { warnsOfHairpins, warnsOfViewpoints } = state.settings;
  const reachM = Math.max(VIEWPOINT.leastM, mps * VIEWPOINT.seconds);
  const first = firstIndex(highlights, ({ atM }) => atM > Math.max(alongM, state.voice.warnedToM));
  for (let i = first; highlights[i]?.atM - alongM <= reachM; i++) {
    const { type, atM, name, side } = highlights[i];
    const inM = atM - alongM;
    if (type === 'viewpoint' && warnsOfViewpoints && inM > VIEWPOINT.lateM) {
      const isCrowded = highlights
        .slice(Math.max(0, i - 3), i)
        .some((other) => other.type === type && atM - other.atM < VIEWPOINT.apartM);
      if (!isCrowded) return { sentence: { type, name, side, inM }, coversToM: atM };
    }
    if (type === 'hairpin' && warnsOfHairpins && mps >= HAIRPIN.fromMps && inM > mps * HAIRPIN.leastS) {
      const from = firstIndex(highlights, (other) => other.atM > atM - HAIRPIN.clearBeforeM);
      if (highlights.slice(from, i).some((other) => other.type === type)) continue;
      // Safety first: a viewpoint beyond the hairpin waits for it.
      return inM <= mps * HAIRPIN.seconds ? { sentence: { type, side }, coversToM: atM } : undefined;
    }
  }
  return undefined;
}

function unmatchedAhead({ route, voice }: NavState, alongM: number): Warning | undefined {
  const span = spanAt(route.directions.unmatched ?? [], alongM, UNMATCHED.aheadM);
  if (!span || span.fromM <= voice.warnedToM || span.toM - alongM < UNMATCHED.leastM) return undefined;
  return { sentence: { type: 'unmatched' }, coversToM: span.fromM };
}

export function warn({ state, sentences }: Draft): void {
  const { voice, settings } = state;
  const alongM = shownAlongM(state);
  const mps = smoothedSpeedMps(state.motion) ?? 0;
  const isTurnClose = nextManoeuvre(state).atM - alongM < mps * QUIET.beforeTurnS;
  if (isTurnClose || state.nowMs - voice.spokeAtMs < QUIET.afterPromptMs) return;

  const warning = unmatchedAhead(state, alongM) ?? highlightAhead(state, alongM, mps);
  if (warning) {
    sentences.push(warning.sentence);
    state.voice = { ...voice, warnedToM: warning.coversToM };
    return;
  }
  const gap = state.refuelGaps.find(({ fromM }) => fromM > Math.max(alongM + LAST_FUEL.lateM, voice.fuelWarnedToM));
  if (gap && gap.fromM - alongM <= LAST_FUEL.aheadM) {
    sentences.push({ type: 'lastFuel', refuel: settings.refuel, inM: gap.fromM - alongM, gapM: gap.toM - gap.fromM });
    state.voice = { ...voice, fuelWarnedToM: gap.fromM };
  }
}
