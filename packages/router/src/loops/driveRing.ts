import { edgeLengthM } from '../graph/edges';
import type { Outing, Roamer } from '../scenic/roamer';
import { cutLeg, evenShares, joinStretches, spendOf } from '../scenic/stretches';
import type { Leg } from '../search/path';
import { profileCosts } from '../search/profiles';
import type { RoadPoint } from '../search/segmentIndex';
import { bothWays } from '../search/snap';
import type { Ring } from './rings';

/** On the way back, a road that was driven on the way out costs this many times more. */
const REPEAT_FACTOR = 4;

/** A legal loop over the ring's closing edge, with no U-turn and as little road driven twice as is reasonable. */
export function driveRing({ graph, finder }: Roamer, { trip }: Outing, start: RoadPoint, ring: Ring): Leg | undefined {
  const { edgeCost } = profileCosts(graph, 'scenic');
  const driven = new Set<number>();
  const extraCost = (edge: number, from: number) =>
    edge === (from ^ 1) ? Infinity : driven.has(edge >> 1) ? REPEAT_FACTOR * edgeCost[edge] : 0;
  const ways = bothWays(graph, start);
  const farSide = { edge: ring.edge, atM: edgeLengthM(graph, ring.edge) };
  const [out] = finder.find({ trip, profile: 'scenic', from: ways, to: [farSide], extraCost });
  if (!out) return undefined;

  for (const edge of out.leg.edges) driven.add(edge >> 1);
  driven.delete(start.segment);
  const home = ways.map((way, i) => {
    const share = i === out.departure ? 0 : way.atM / edgeLengthM(graph, way.edge);
    return { ...way, cost: share * REPEAT_FACTOR * edgeCost[way.edge] };
  });
  const [back] = finder.find({ trip, profile: 'scenic', from: [out], to: home, extraCost });
  return back && joinStretches([out.leg, back.leg]);
}

const LONGEST_STRETCH = { metres: 30_000, seconds: 2400 };
const FEWEST_STRETCHES = 2;
/** A miss that nobody minds, as a share of one stretch, and one that is worth another pass, as a share of the loop. */
const MISS = { unnoticed: 0.035, worthAnotherPass: 0.06 };
/** The joy that each metre or second too many or too few takes away. */
const MISS_PRICE = { metres: 1, seconds: 15 };

/** Swaps stretch after stretch for better roads, each taking its share of what the loop lacks in length or time. */
export function fitLoop(roamer: Roamer, outing: Outing, ring: Leg, wanted: number): Leg {
  const { graph } = roamer;
  const { gauge } = outing;
  const even = evenShares(Math.max(FEWEST_STRETCHES, Math.ceil(wanted / LONGEST_STRETCH[gauge])));
  const between = [0, ...even].map((share) => share + even[0] / 2);
  let loop = ring;
  for (const cuts of [even, between]) {
    const stretches = cutLeg(graph, loop, gauge, cuts);
    if (stretches.length < FEWEST_STRETCHES) break;
    stretches.forEach((stretch, index) => {
      const asItIs = spendOf(graph, [stretch], gauge);
      const lacking = wanted - spendOf(graph, stretches, gauge);
      const aim = asItIs + (lacking * asItIs) / (spendOf(graph, stretches.slice(index), gauge) || 1);
      const leeway = (MISS.unnoticed * wanted) / stretches.length;
      const rate = (joy: number, spend: number) =>
        joy - MISS_PRICE[gauge] * Math.max(0, Math.abs(spend - aim) - leeway);
      const limit = Math.min(Math.max(aim, 0.9 * asItIs) + 1.5 * leeway, 3 * LONGEST_STRETCH[gauge]);
      stretches[index] = roamer.improve(outing, stretches, index, { limit, rate });
    });
    loop = joinStretches(stretches);
    if (Math.abs(spendOf(graph, [loop], gauge) / wanted - 1) <= MISS.worthAnotherPass) break;
  }
  return loop;
}
