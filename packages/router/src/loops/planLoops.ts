import { Refusal } from '@scenic/core/api/errors';
import { RAD_PER_DEG } from '@scenic/core/geo/measure';
import { seededRandom } from '@scenic/core/random';
import type { LoopsRequest } from '@scenic/core/routing/requests';
import type { Plan } from '../directions/fastest';
import { snapWaypoints } from '../directions/waypoints';
import { Tier } from '../graph/scenery';
import { Trip } from '../rules/trip';
import type { Outing, Roamer } from '../scenic/roamer';
import { repeatedShare, sharedShare, spendOf } from '../scenic/stretches';
import { Taste } from '../scenic/taste';
import type { Leg } from '../search/path';
import type { RoadPoint } from '../search/segmentIndex';
import { driveRing, fitLoop } from './driveRing';
import { MOST_STEM_SHARE, type Ring, ringsOf, sharesOn } from './rings';
import type { WayTree } from './wayTree';

const LOOPS_OFFERED = 3;
/** Rings tried: many where roads are few, since those are quick to try and often fail. */
const TRIES = { fewest: 4, most: 10, branches: 140_000 };
/** The two halves of a ring are equally costly but not equally long. */
const TREE_REACH = 0.62;
/** How far a loop may be from the length or time asked for: to count as right, and to be offered at all. */
const MISS = { right: 0.09, most: 0.3 };
const MOST_SHARED = 0.64;
/** Below zero, so that the search keeps longer ways even where they add nothing else. */
const PRICE = { metres: -0.1, seconds: -1.5 };
const LAYERS = 9;
/** A ring is best a little short, which leaves room for detours; but not where there turn out to be none. */
const RING_SIZE = { roomy: 0.76, snug: 0.92, most: 0.97 };
const RING_WEIGHT = { joy: 1, size: 4, stem: 5, roundness: 0.5, shared: 1.6, heading: 1.5, chance: 0.25 };
const ROUND_ENOUGH = 0.3;

interface Loop {
  readonly leg: Leg;
  readonly isRight: boolean;
  readonly rating: number;
}

/** 0 straight along the heading, 2 against it. */
const offHeading = (ring: Ring, headingDeg: number | undefined): number =>
  headingDeg === undefined ? 0 : 1 - Math.cos((ring.bearingDeg - headingDeg) * RAD_PER_DEG);

function findLoops(roamer: Roamer, tree: WayTree, outing: Outing, start: RoadPoint, request: LoopsRequest): Loop[] {
  const { graph } = roamer;
  const wanted = request.lengthKm === undefined ? request.durationMin! * 60 : request.lengthKm * 1000;
  tree.grow(outing, start, TREE_REACH * wanted);
  const rings = ringsOf(tree, outing, wanted);
  const random = seededRandom(request.seed ?? 0);
  const joyScale = Math.max(0.1, ...rings.map(({ joyPerM }) => joyPerM));
  const promise = rings.map(
    (ring) =>
      (RING_WEIGHT.joy * ring.joyPerM) / joyScale +
      RING_WEIGHT.roundness * Math.min(1, ring.roundness / ROUND_ENOUGH) +
      RING_WEIGHT.chance * random() -
      RING_WEIGHT.stem * ring.stemShare -
      RING_WEIGHT.heading * offHeading(ring, request.headingDeg),
  );

  let loops: Loop[] = [];
  let leastSize = RING_SIZE.roomy;
  const tried = new Set<number>();
  const mostTries = Math.min(TRIES.most, rings.length, Math.max(TRIES.fewest, TRIES.branches / tree.branches.count));
  for (let tries = 0; tries < mostTries; tries++) {
    const ratings = sharesOn(tree, rings, tried).map((shared, i) => {
      const misfit = Math.max(0, leastSize - rings[i].size, rings[i].size - RING_SIZE.most);
      return promise[i] - RING_WEIGHT.size * misfit - RING_WEIGHT.shared * shared;
    });
    const best = ratings.indexOf(Math.max(...ratings));
    promise[best] = -Infinity;
    const sketch = driveRing(roamer, outing, start, rings[best]);
    if (!sketch) continue;
    const leg = fitLoop(roamer, { ...outing, offered: loops.map((loop) => loop.leg) }, sketch, wanted);
    for (const edge of [...sketch.edges, ...leg.edges]) tried.add(edge >> 1);

    const size = spendOf(graph, [leg], outing.gauge) / wanted;
    const [miss, repeated] = [Math.abs(size - 1), repeatedShare(graph, leg)];
    if (size < 1 - MISS.right) leastSize = RING_SIZE.snug;
    if (miss > MISS.most || repeated > MOST_STEM_SHARE) continue;
    const rating =
      outing.taste.ofLeg(leg) / spendOf(graph, [leg], 'metres') / joyScale -
      RING_WEIGHT.size * miss -
      RING_WEIGHT.stem * repeated -
      RING_WEIGHT.heading * offHeading(rings[best], request.headingDeg);
    loops = [...loops, { leg, isRight: miss <= MISS.right, rating }]
      .sort((a, b) => Number(b.isRight) - Number(a.isRight) || b.rating - a.rating)
      .reduce<Loop[]>(
        (kept, loop) =>
          kept.some((other) => sharedShare(graph, loop.leg, other.leg) > MOST_SHARED) ? kept : [...kept, loop],
        [],
      );
    if (loops[LOOPS_OFFERED - 1]?.isRight) break;
  }
  return loops.slice(0, LOOPS_OFFERED);
}

/** Up to three different round trips, best first, or the refusal `NO_LOOP`. */
export function planLoops(roamer: Roamer, tree: WayTree, request: LoopsRequest): Plan[] {
  const { graph, finder } = roamer;
  const [start] = snapWaypoints(finder, [request.start], request);
  const trip = Trip.from(graph, request, start.segment);
  const gauge = request.lengthKm === undefined ? 'seconds' : 'metres';
  const taste = new Taste(graph, request, 'roundTrip');
  for (const leastTier of [Tier.lane, Tier.backStreet]) {
    const outing: Outing = { trip, taste, gauge, leastTier, price: PRICE[gauge], layers: LAYERS, isRoundTrip: true };
    const plans = findLoops(roamer, tree, outing, start, request).map(({ leg }) => ({
      trip,
      waypoints: [request.start, request.start],
      points: [start, start],
      path: { legs: [leg] },
      notices: [],
    }));
    if (plans.length > 0) return plans;
  }
  const size = gauge === 'metres' ? `${request.lengthKm} km` : `${request.durationMin} minutes`;
  throw new Refusal(
    'NO_LOOP',
    `The open roads from here make no round trip of about ${size}. Try another length or start.`,
  );
}
