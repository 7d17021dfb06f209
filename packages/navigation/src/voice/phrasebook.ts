import type { RefuelCategory } from '@scenic/core/places/place';
import type { Step } from '@scenic/core/routing/directions';
import type { Side } from './sentence';

type Sided = Record<Side, string>;

/**
 * One language's words. Clauses start in lower case and have no full stop. `{road}` marks where "onto the B12" or
 * "towards Ordino" goes, and vanishes where the road has no name. Other `{slots}` are always filled.
 */
export interface Phrasebook {
  turn: Record<NonNullable<Step['modifier']>, string>;
  endOfRoad: Sided;
  keep: Sided;
  onRamp: Sided & { straight: string };
  offRamp: Sided & { straight: string };
  merge: string;
  /** With `{nth}`, one of `ordinals`, or with the exit's `{number}` beyond those. */
  roundabout: { nth: string; numbered: string; enter: string; exit: string };
  ordinals: string[];
  ferry: { board: string; leave: string };
  depart: string;
  road: { onto: string; staying: string; on: string; towards: string };
  /** Ahead, in a written list, and once there. `named` has `{name}`. */
  arrive: Record<'ahead' | 'listed' | 'reached', { end: string; stop: string; named: string }>;
  side: Sided;
  /** `{distance}` and `{clause}`; and `{clause}` and `{next}`. */
  inDistance: string;
  then: string;
  follow: { road: string; named: string };
  /** Units take `{n}`. `odd` holds the distances that have words of their own, keyed like `0.25 mile`. */
  distance: { metre: string; kilometre: string; yard: string; mile: string; odd: Record<string, string> };
  /** For a language whose "in 300 metres" takes another case than "for 300 metres". */
  distanceAfterIn?: Partial<Phrasebook['distance']>;
  rerouted: { plain: string; skipping: string };
  missedStop: { plain: string; named: string };
  hairpin: Sided & { plain: string };
  viewpoint: { plain: string; named: string };
  pass: { plain: string; named: string };
  /** With `{distance}` to it, and the `{gap}` after it. */
  lastFuel: Record<RefuelCategory, string>;
  notice: Record<'offRoute' | 'backOnRoute' | 'wrongWay' | 'gap' | 'unmatched', string>;
}
