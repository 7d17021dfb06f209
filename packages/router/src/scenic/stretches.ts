import { edgeLengthM } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { drivenM, drivenS, type Leg } from '../search/path';
import type { Gauge } from './network';

const DRIVEN = { seconds: drivenS, metres: drivenM };

export function spendOf(graph: RoadGraph, legs: readonly Leg[], gauge: Gauge): number {
  let sum = 0;
  for (const leg of legs) for (let i = 0; i < leg.edges.length; i++) sum += DRIVEN[gauge](graph, leg, i);
  return sum;
}

/** Cuts a leg where given shares of it have been spent. Each stretch begins at the end of the edge that ends the last. */
export function cutLeg(graph: RoadGraph, leg: Leg, gauge: Gauge, shares: readonly number[]): Leg[] {
  const total = spendOf(graph, [leg], gauge);
  const stretches: Leg[] = [];
  let [first, startM, spent] = [0, leg.startM, 0];
  for (let i = 0; i < leg.edges.length - 1 && stretches.length < shares.length; i++) {
    spent += DRIVEN[gauge](graph, leg, i);
    if (i === first || spent < total * shares[stretches.length]) continue;
    const endM = edgeLengthM(graph, leg.edges[i]);
    stretches.push({ edges: leg.edges.slice(first, i + 1), startM, endM });
    [first, startM] = [i, endM];
  }
  return [...stretches, { edges: leg.edges.slice(first), startM, endM: leg.endM }];
}

/** Where to cut for so many equal stretches. */
export const evenShares = (count: number): number[] => Array.from({ length: count - 1 }, (_, i) => (i + 1) / count);

export const joinStretches = (stretches: readonly Leg[]): Leg => ({
  edges: stretches.flatMap(({ edges }, i) => (i === 0 ? edges : edges.slice(1))),
  startM: stretches[0].startM,
  endM: stretches[stretches.length - 1].endM,
});

/** The share of a leg that is on road which it has already driven, either way. */
export function repeatedShare(graph: RoadGraph, leg: Leg): number {
  const driven = new Set<number>();
  let repeatedM = 0;
  leg.edges.forEach((edge, i) => {
    const comesHome = i > 0 && i === leg.edges.length - 1 && edge === leg.edges[0];
    if (driven.has(edge >> 1) && !comesHome) repeatedM += drivenM(graph, leg, i);
    driven.add(edge >> 1);
  });
  return repeatedM / spendOf(graph, [leg], 'metres');
}

/** The share of a leg's roads that another leg drives too. */
export function sharedShare(graph: RoadGraph, leg: Leg, other: Leg): number {
  const segmentsOf = ({ edges }: Leg) => new Set(edges.map((edge) => edge >> 1));
  const others = segmentsOf(other);
  let [sharedM, wholeM] = [0, 0];
  for (const segment of segmentsOf(leg)) {
    wholeM += graph.segmentLengthM[segment];
    if (others.has(segment)) sharedM += graph.segmentLengthM[segment];
  }
  return sharedM / wholeM;
}
