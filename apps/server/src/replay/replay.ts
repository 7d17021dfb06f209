import type { Fix } from '@scenic/core/geo/fix';
import type { Language } from '@scenic/core/profile/settings';
import type { Reroute, RerouteRequest } from '@scenic/core/routing/requests';
import {
  type GuidedDirections,
  type NavEvent,
  navigate,
  type NavSettings,
  type RerouteFailure,
  startNavigation,
  wordPrompt,
} from '@scenic/navigation';

export type ReplayEvent = { atMs: number } & (
  | { type: 'progress'; alongM: number; remainingM: number }
  | { type: 'speak'; text: string }
  | { type: 'offRoute' | 'backOnRoute' | 'arrived' }
  | { type: 'rerouted'; remainingM: number }
);

export interface ReplayOptions {
  language: Language;
  settings: NavSettings;
  /** Without it, the drive is offline. */
  reroute?: (request: RerouteRequest) => Promise<Reroute | RerouteFailure>;
}

const TICK_MS = 1000;
/** Longer than the longest road tunnel takes. A night's pause need not be ticked through. */
const LONGEST_SILENCE_MS = 30 * 60_000;

const tenths = (metres: number) => Math.round(metres * 10) / 10;

/** Runs the engine as a phone would, with a tick in each silent second. A reroute is answered before the next fix. */
export async function* replay(
  directions: GuidedDirections,
  fixes: readonly Fix[],
  { language, settings, reroute }: ReplayOptions,
): AsyncGenerator<ReplayEvent> {
  let state = startNavigation(directions, settings);

  async function* send(event: NavEvent, atMs: number): AsyncGenerator<ReplayEvent> {
    const offerBefore = state.offer;
    const result = navigate(state, event);
    state = result.state;
    const answers: NavEvent[] = [];
    for (const effect of result.effects) {
      if (effect.type === 'progress') {
        yield { atMs, type: 'progress', alongM: tenths(effect.alongM), remainingM: tenths(effect.remainingM) };
      } else if (effect.type === 'speak') {
        yield { atMs, type: 'speak', text: wordPrompt(effect.sentences, language, settings.units) };
      } else if (effect.type === 'rerouted') {
        yield { atMs, type: 'rerouted', remainingM: tenths(effect.remainingM) };
      } else if (effect.type === 'reroute') {
        const { requestId, request } = effect;
        const answer = (await reroute?.(request)) ?? 'offline';
        answers.push(
          typeof answer === 'string'
            ? { type: 'rerouteFailed', requestId, failure: answer }
            : { type: 'rerouted', requestId, directions: answer, skippedM: answer.skippedM },
        );
      } else if (effect.type !== 'wishFailed') {
        yield { atMs, type: effect.type };
      }
    }
    // Nobody is there to tap, so the offers that need a route are taken.
    const offered = reroute && state.offer !== offerBefore ? state.offer?.type : undefined;
    if (offered === 'farFromRoute') answers.push({ type: 'choose', choice: 'nearest' });
    if (offered === 'wayRound') answers.push({ type: 'choose', choice: 'wayRound' });
    for (const answer of answers) yield* send(answer, atMs);
  }

  for (const fix of fixes) {
    const silentUntilMs = Math.min(fix.atMs - TICK_MS / 2, (state.motion.fix?.atMs ?? -Infinity) + LONGEST_SILENCE_MS);
    for (let nowMs = state.nowMs + TICK_MS; nowMs < silentUntilMs; nowMs += TICK_MS) {
      yield* send({ type: 'tick', nowMs }, nowMs);
    }
    yield* send({ type: 'fixes', fixes: [fix], nowMs: fix.atMs }, fix.atMs);
  }
}
