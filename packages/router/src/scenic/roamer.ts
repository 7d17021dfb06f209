import { haversineM } from '@scenic/core/geo/measure';
import { edgeLengthM, latLngOnEdge } from '../graph/edges';
import { E7, type RoadGraph } from '../graph/roadGraph';
import { Tier } from '../graph/scenery';
import { HierarchyBound } from '../hierarchy/hierarchyBound';
import type { Trip } from '../rules/trip';
import { drivenM, type EdgePoint, type Leg } from '../search/path';
import type { Pathfinder } from '../search/pathfinder';
import { doublingBack } from './doublingBack';
import { firstFault } from './legality';
import { directionMark, Mark, markedJoy, Marks, ON_STRETCH, REPEATED_PER_M } from './marks';
import { type Area, type Gauge, Network, NONE } from './network';
import { spendOf } from './stretches';
import { Sweep, type SweepOptions } from './sweep';
import type { Taste } from './taste';

/** What stays the same while one route is improved. */
export interface Outing extends SweepOptions {
  readonly trip: Trip;
  readonly taste: Taste;
  readonly gauge: Gauge;
  readonly leastTier: Tier;

  /** A round trip keeps the direction in which it sets off, and had best come home from the other side. */
  readonly isRoundTrip: boolean;
  /** Earlier answers to the same request, whose roads please less. */
  readonly offered?: readonly Leg[];
}

export interface Wish {
  readonly limit: number;
  /** The highest wins, be it the stretch as it is. */
  readonly rate: (joy: number, spend: number) => number;
}

/** Where through roads offer so little choice, a back street may be the only way to a good road. */
const FEW_LINKS = 1200;
const BACK_STREETS_WITHIN_M = 350;
/** The sweep knows closures only roughly, and no bans via ways or twin carriageways: it is barred a road and run again. */
const MOST_TRIES = 3;
/** Doubling back is put up with only where it leads to a much better road. */
const DOUBLING_BACK_JOY = -400;

/** Improves routes, a stretch at a time. It keeps its working memory, so each thread needs its own. */
export class Roamer {
  readonly graph: RoadGraph;
  readonly hierarchy: HierarchyBound;
  private readonly marks: Marks;
  private readonly network: Network;
  private readonly sweep: Sweep;

  constructor(readonly finder: Pathfinder) {
    this.graph = finder.graph;
    this.hierarchy = new HierarchyBound(this.graph);
    this.marks = new Marks(this.graph.segmentCount);
    this.network = new Network(this.graph, this.marks);
    this.sweep = new Sweep(this.network);
  }

  /** The best replacement for one of a route's stretches. It is legal, within the limit, and repeats no other road. */
  improve(outing: Outing, stretches: readonly Leg[], index: number, { limit, rate }: Wish): Leg {
    const { graph, marks } = this;
    const stretch = stretches[index];
    if (stretch.edges.length < 2) return stretch;
    this.mark(outing, stretches, index);
    const area = this.areaOf(outing, stretches, index, limit);

    const isChosen = (edge: number) => !(marks.bits[edge >> 1] & ON_STRETCH);
    let best = stretch;
    let bestRating = rate(this.joyOf(area, stretch), spendOf(graph, [stretch], outing.gauge));

    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const found = this.bestIn(area, outing, rate);
      if (!found || found.rating <= bestRating) break;
      const { edges } = found.leg;
      const fault = firstFault(outing.trip, stretches.with(index, found.leg));
      const culprit = fault
        ? edges.slice(0, fault.leg === index ? fault.index + 1 : undefined).findLast(isChosen)
        : doublingBack(graph, edges, isChosen);
      const rating = found.rating + (culprit === undefined ? 0 : DOUBLING_BACK_JOY);
      const isSound = !fault && spendOf(graph, [found.leg], outing.gauge) <= limit;
      if (isSound && rating > bestRating) [best, bestRating] = [found.leg, rating];
      if (culprit === undefined) break;
      marks.set(culprit >> 1, Mark.barred);
    }
    return best;
  }

  private bestIn(area: Area, options: SweepOptions, rate: Wish['rate']): { leg: Leg; rating: number } | undefined {
    const { network, sweep } = this;
    network.cover(area);
    if (network.linkCount < FEW_LINKS) network.cover({ ...area, leastTier: Tier.backStreet });
    const outcomes = sweep.run(area.limit, options);
    if (outcomes.length === 0) return undefined;
    const best = outcomes.reduce((a, b) => (rate(b.joy, b.spend) > rate(a.joy, a.spend) ? b : a));
    const edges = sweep.edgesOf(best);
    const atM = (points: readonly EdgePoint[], end?: number) => points.find(({ edge }) => edge === end)!.atM;
    const leg = { edges, startM: atM(area.from, edges[0]), endM: atM(area.to, edges.at(-1)) };
    return { leg, rating: rate(best.joy, best.spend) };
  }

  /** As the network counts it. */
  private joyOf({ taste, retracingEdge }: Area, stretch: Leg): number {
    let joy = taste.ofLeg(stretch);
    if (stretch.edges.at(-1) === retracingEdge) joy += REPEATED_PER_M * stretch.endM;
    for (const edge of stretch.edges.slice(1, -1)) {
      joy += markedJoy(this.graph, taste, this.marks, edge >> 1) - taste.ofSegment(edge >> 1);
    }
    return joy;
  }

  private mark({ offered = [] }: Outing, stretches: readonly Leg[], index: number): void {
    const { graph, marks } = this;
    marks.clear();
    for (const { edges } of offered) for (const edge of edges) marks.set(edge >> 1, Mark.offered);
    stretches.forEach(({ edges }, i) => {
      for (const edge of edges) marks.set(edge >> 1, i === index ? directionMark(edge) : Mark.elsewhere);
    });
    const stretch = stretches[index];
    const last = stretch.edges.length - 1;
    for (const [i, atM] of [
      [0, stretch.startM],
      [last, stretch.endM],
    ]) {
      const edge = stretch.edges[i];
      marks.set(edge >> 1, Mark.anchor);
      const isCut = atM === edgeLengthM(graph, edge) && drivenM(graph, stretch, i) === (i === 0 ? 0 : atM);
      if (isCut) continue;
      const around = this.finder.index.segmentsAround(latLngOnEdge(graph, edge, atM), BACK_STREETS_WITHIN_M);
      for (const segment of around) marks.set(segment, Mark.nearEnd);
    }
  }

  private areaOf(outing: Outing, stretches: readonly Leg[], index: number, limit: number): Area {
    const { graph } = this;
    const { trip, taste, gauge, leastTier, isRoundTrip } = outing;
    const stretch = stretches[index];
    const startS = spendOf(graph, stretches.slice(0, index), 'seconds');
    const lengthS = spendOf(graph, [stretch], 'seconds');
    const ways = (edge: number, atM: number, isFree: boolean, burden: (edge: number) => number): EdgePoint[] => {
      const turned = { edge: edge ^ 1, atM: Math.max(0, edgeLengthM(graph, edge) - atM) };
      return isFree && burden(edge ^ 1) <= burden(edge) ? [{ edge, atM }, turned] : [{ edge, atM }];
    };
    const from = ways(stretch.edges[0], stretch.startM, index === 0 && !isRoundTrip, (edge) =>
      trip.runningFactor(edge, 0),
    );
    const to = ways(stretch.edges.at(-1)!, stretch.endM, index === stretches.length - 1, (edge) =>
      trip.entryCost(edge, startS + lengthS),
    );
    const leastTo = this.leastFrom(from, gauge);
    const retracingEdge = isRoundTrip ? stretches[0].edges[0] ^ 1 : NONE;
    return { trip, taste, gauge, leastTier, from, to, limit, leastTo, retracingEdge, elapsedS: startS + lengthS / 2 };
  }

  private leastFrom(from: readonly EdgePoint[], gauge: Gauge): (node: number) => number {
    const { edgeToNode, nodeLatE7, nodeLngE7 } = this.graph;
    if (gauge === 'metres') {
      const { lat, lng } = latLngOnEdge(this.graph, from[0].edge, from[0].atM);
      return (node) => haversineM(lat, lng, nodeLatE7[node] / E7, nodeLngE7[node] / E7);
    }
    const sources = from.map(({ edge }) => ({ node: edgeToNode[edge], cost: 0 }));
    const bound = this.hierarchy.awayFrom('fastest', sources);
    return (node) => bound.costAt(node);
  }
}
