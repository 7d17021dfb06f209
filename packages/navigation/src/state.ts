import type { LatLng } from '@scenic/core/geo/latLng';
import type { RefuelCategory } from '@scenic/core/places/place';
import type { Units } from '@scenic/core/profile/settings';
import type { RoutedWaypoint, Span } from '@scenic/core/routing/directions';
import type { RerouteFailure } from './failure';
import { type GuidedDirections, prepareRoute, type Route } from './route/route';
import type { Guess } from './track/match';
import { type Motion, type Move, STANDSTILL } from './track/motion';

export interface NavSettings {
  readonly units: Units;
  readonly refuel: RefuelCategory;
  readonly warnsOfHairpins: boolean;
  readonly warnsOfViewpoints: boolean;
}

export interface Deviation {
  /** `nearStart` and `far`: the line was never reached. `gap`: an imported track jumps. */
  readonly kind: 'offRoute' | 'wrongWay' | 'nearStart' | 'far' | 'gap';
  readonly sinceMs: number;
  readonly drivenM: number;
  /** False while the driver is merely on another part of the same line. */
  readonly hasLeftLine: boolean;
  readonly isTold: boolean;
  /** Where to head for, as the crow flies. */
  readonly target: LatLng;
}

/** A question that one tap answers. Guidance goes on without an answer. */
export type Offer =
  | { readonly type: 'farFromRoute' | 'wayRound' }
  | { readonly type: 'joinedPartway'; readonly untilM: number }
  | { readonly type: 'skipAhead'; readonly toM: number }
  | { readonly type: 'missedStop'; readonly stop: RoutedWaypoint; readonly isBehind: boolean; readonly untilM: number };

export interface Rerouting {
  readonly requestCount: number;
  /** A wish is the driver's own request. It stands even if they are on the route. */
  readonly pending: { readonly id: number; readonly isWish: boolean } | null;
  readonly lastAsked: (LatLng & { readonly atMs: number }) | null;
  /** Why the last request changed nothing. */
  readonly outcome: RerouteFailure | 'sameRoad' | null;
}

/** While the driver is led back to the planned line, it is that line, and not the way back, that is rejoined. */
export interface WayBack {
  readonly planned: Route;
  readonly leftAtM: number;
  readonly endsAtM: number;
  readonly timesIgnored: number;
}

export const Stage = { none: 0, follow: 1, far: 2, near: 3, now: 4 } as const;

export interface Voice {
  readonly manoeuvre: number;
  readonly stage: (typeof Stage)[keyof typeof Stage];
  /** The last manoeuvre that was named, perhaps after a "then". */
  readonly mentioned: number;
  /** The latest warnings, each by its type and place. */
  readonly warned: readonly string[];
  readonly spokeAtMs: number;
}

export const NOTHING_SAID: Voice = {
  manoeuvre: -1,
  stage: Stage.none,
  mentioned: -1,
  warned: [],
  spokeAtMs: -Infinity,
};

/** What belongs to one line, and starts afresh with the next. */
export interface Progress {
  readonly route: Route;
  readonly alongM: number;
  /** The likeliest first. Empty until the driver has reached the line. */
  readonly guesses: readonly Guess[];
  readonly joinedAtM: number;
  /** Progress at the last fix that was close to the line. */
  readonly sureAtM: number;
  readonly strayFixes: number;
  /** A silence that ended in stray fixes. The next fix may still be as far on as it allows. */
  readonly silence: Move | null;
  readonly backwardM: number;
  /** Set while there are no fixes and the position is reckoned. */
  readonly estimatedM: number | null;
  readonly deviation: Deviation | null;
  readonly blockedAtM: number | null;
  readonly offer: Offer | null;
  readonly doneStopsAtM: readonly number[];
  readonly skippedStopAtM: number | null;
  readonly refuelGaps: readonly Span[];
  readonly voice: Voice;
}

export interface NavState extends Progress {
  readonly settings: NavSettings;
  readonly nowMs: number;
  readonly motion: Motion;
  readonly rerouting: Rerouting;
  readonly wayBack: WayBack | null;
  readonly drivenM: number;
  readonly hasArrived: boolean;
}

export const freshProgress = (route: Route, { refuel }: NavSettings): Progress => ({
  route,
  alongM: 0,
  guesses: [],
  joinedAtM: 0,
  sureAtM: 0,
  strayFixes: 0,
  silence: null,
  backwardM: 0,
  estimatedM: null,
  deviation: null,
  blockedAtM: null,
  offer: null,
  doneStopsAtM: [],
  skippedStopAtM: null,
  refuelGaps: (refuel === 'fuel' && route.directions.notices?.filter((notice) => notice.type === 'fuelGap')) || [],
  voice: NOTHING_SAID,
});

export const startNavigation = (directions: GuidedDirections, settings: NavSettings): NavState => ({
  ...freshProgress(prepareRoute(directions), settings),
  settings,
  nowMs: 0,
  motion: STANDSTILL,
  rerouting: { requestCount: 0, pending: null, lastAsked: null, outcome: null },
  wayBack: null,
  drivenM: 0,
  hasArrived: false,
});
