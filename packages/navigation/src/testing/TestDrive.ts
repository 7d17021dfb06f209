import type { Fix } from '@scenic/core/geo/fix';
import { bearingAt, measureLine, pointAt } from '@scenic/core/geo/line';
import type { Language } from '@scenic/core/profile/settings';
import type { NavEffect, NavEvent } from '../events';
import type { RerouteFailure } from '../failure';
import { navigate } from '../navigate';
import type { GuidedDirections } from '../route/route';
import { type NavSettings, type NavState, startNavigation } from '../state';
import { remainingM, shownAlongM } from '../view';
import { wordPrompt } from '../voice/words';
import { at, corners, type Spot } from './lines';

export const SETTINGS: NavSettings = { units: 'km', refuel: 'fuel', warnsOfHairpins: true, warnsOfViewpoints: true };

type EffectOf<Type> = NavEffect & { type: Type };

/** Plays the host's part, one second at a time, and keeps all that the engine gives out. */
export class TestDrive {
  state: NavState;
  effects: NavEffect[] = [];
  said: { text: string; atMs: number; alongM: number }[] = [];
  nowMs = Date.UTC(2027, 6, 1, 9);
  language: Language = 'en';
  /** Every request then fails at once. */
  failure: RerouteFailure | undefined;

  constructor(directions: GuidedDirections, settings: Partial<NavSettings> = {}) {
    this.state = startNavigation(directions, { ...SETTINGS, ...settings });
  }

  get texts(): string[] {
    return this.said.map(({ text }) => text);
  }

  get remainingKm(): number {
    return remainingM(this.state) / 1000;
  }

  all<Type extends NavEffect['type']>(type: Type): EffectOf<Type>[] {
    return this.effects.filter((effect): effect is EffectOf<Type> => effect.type === type);
  }

  forget(): this {
    this.effects = [];
    this.said = [];
    return this;
  }

  offline(): this {
    this.failure = 'offline';
    return this;
  }

  send(event: NavEvent): this {
    const { state, effects } = navigate(this.state, event);
    this.state = state;
    this.effects.push(...effects);
    for (const effect of effects) {
      if (effect.type === 'speak') {
        const text = wordPrompt(effect.sentences, this.language, state.settings.units);
        this.said.push({ text, atMs: this.nowMs, alongM: shownAlongM(state) });
      } else if (effect.type === 'reroute' && this.failure) {
        this.send({ type: 'rerouteFailed', requestId: effect.requestId, failure: this.failure });
      }
    }
    return this;
  }

  /** Answers the latest request. */
  answer(directions: GuidedDirections, skippedM = 0): this {
    return this.send({ type: 'rerouted', requestId: this.state.rerouting.requestCount, directions, skippedM });
  }

  private take(fix: Fix): void {
    this.nowMs = fix.atMs;
    this.send({ type: 'fixes', fixes: [fix], nowMs: fix.atMs });
  }

  fix(spot: Spot, extras: Partial<Fix> = {}): this {
    this.take({ ...at(spot), atMs: this.nowMs + 1000, accuracyM: 5, speedMps: 20, ...extras });
    return this;
  }

  /** A fix each second along the corners, leaving out the first corner. */
  fixesAlong(path: string, speedMps = 20): Fix[] {
    const line = measureLine(corners(path).map(at));
    return Array.from({ length: Math.ceil(line.lengthM / speedMps - 0.01) }, (_, i) => ({
      ...pointAt(line, (i + 1) * speedMps),
      atMs: this.nowMs + (i + 1) * 1000,
      accuracyM: 5,
      speedMps,
      headingDeg: bearingAt(line, Math.min(line.lengthM, (i + 1) * speedMps)),
    }));
  }

  drive(path: string, speedMps = 20, alter: (fix: Fix) => Partial<Fix> = () => ({})): this {
    for (const fix of this.fixesAlong(path, speedMps)) this.take({ ...fix, ...alter(fix) });
    return this;
  }

  /** Seconds without a fix. */
  wait(seconds: number): this {
    for (let i = 0; i < seconds; i++) this.send({ type: 'tick', nowMs: (this.nowMs += 1000) });
    return this;
  }
}
