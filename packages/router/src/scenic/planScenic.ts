import { DEFAULT_EXTRA_TIME_PCT, type DirectionsRequest } from '@scenic/core/routing/requests';
import type { Plan } from '../directions/fastest';
import { Tier } from '../graph/scenery';
import type { Leg } from '../search/path';
import { outlineOf } from './outline';
import type { Outing, Roamer } from './roamer';
import { cutLeg, evenShares, joinStretches, spendOf } from './stretches';
import { Taste } from './taste';

/** An extra second has to buy this much joy, so that a dull region gets no detour for the sake of one. */
const PRICE_PER_S = 0.1;
const LAYERS = 18;
/** The roads within reach of a stretch grow with the square of its time, so longer legs are improved in pieces. */
const LONGEST_STRETCH_S = 80 * 60;
/** Durations are stated in whole seconds, and the budget must hold between the stated ones too. */
const ROUNDING_S = 2;

/** The most enjoyable route through the same waypoints that takes at most `extraTimePct` longer than the fastest. */
export function planScenic(roamer: Roamer, fastest: Plan, request: DirectionsRequest): Plan {
  const { graph } = roamer;
  const { trip } = fastest;
  const secondsOf = (...legs: Leg[]) => spendOf(graph, legs, 'seconds');
  const allowance = 1 + (request.extraTimePct ?? DEFAULT_EXTRA_TIME_PCT) / 100;
  const budgetS = secondsOf(...fastest.path.legs) * allowance - ROUNDING_S;
  const taste = new Taste(graph, request, 'journey');
  const outing: Outing = {
    trip,
    taste,
    gauge: 'seconds',
    leastTier: Tier.lane,
    price: PRICE_PER_S,
    layers: LAYERS,
    isRoundTrip: false,
  };
  const rate = (joy: number, spendS: number) => joy - PRICE_PER_S * spendS;

  const stretchCounts = fastest.path.legs.map((leg) => Math.ceil((secondsOf(leg) * allowance) / LONGEST_STRETCH_S));
  const outlines = stretchCounts.reduce(
    (legs, count, i) => (count > 1 ? legs.with(i, outlineOf(roamer, outing, legs, i, allowance)) : legs),
    fastest.path.legs,
  );
  const cut = outlines.map((leg, i) => cutLeg(graph, leg, 'seconds', evenShares(stretchCounts[i])));
  const stretches = cut.flat();

  // Short stretches have the fewest choices, so they go first and leave what they cannot use to the longer ones.
  const order = stretches
    .map((leg, index) => ({ index, asItIsS: secondsOf(leg) }))
    .sort((a, b) => a.asItIsS - b.asItIsS);
  let waitingS = secondsOf(...stretches);
  let spareS = budgetS - waitingS;
  for (const { index, asItIsS } of order) {
    if (spareS <= 0) break;
    const limit = Math.min(asItIsS + (spareS * asItIsS) / waitingS, 2 * LONGEST_STRETCH_S);
    stretches[index] = roamer.improve(outing, stretches, index, { limit, rate });
    spareS -= secondsOf(stretches[index]) - asItIsS;
    waitingS -= asItIsS;
  }
  return { ...fastest, path: { legs: cut.map(({ length }) => joinStretches(stretches.splice(0, length))) } };
}
