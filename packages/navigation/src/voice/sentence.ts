import type { RefuelCategory } from '@scenic/core/places/place';
import type { Manoeuvre } from '../route/manoeuvres';

export type Side = 'left' | 'right';

/** Something to say, before it has a language. Distances are exact; wording rounds them. */
export type Sentence =
  /** The first manoeuvre, "then" the others. Without `inM`, it is now. */
  | { type: 'manoeuvre'; manoeuvres: Manoeuvre[]; inM?: number }
  | { type: 'follow'; road?: Manoeuvre; forM: number }
  | { type: 'reached'; arrival: Manoeuvre }
  | { type: 'rerouted'; skippedM?: number }
  | { type: 'missedStop' | 'pass'; name?: string }
  | { type: 'hairpin'; side?: Side }
  | { type: 'viewpoint'; name?: string; side?: Side; inM: number }
  | { type: 'lastFuel'; refuel: RefuelCategory; inM: number; gapM: number }
  | { type: 'offRoute' | 'backOnRoute' | 'wrongWay' | 'gap' | 'unmatched' };
