import type { MeasuredLine } from '@scenic/core/geo/line';
import type { RoadPiece } from '../describe/course';
import { Access } from '../graph/access';
import { RoadClass } from '../graph/attributes';
import { edgeLengthM, reverseOf, segmentOf } from '../graph/edges';
import { findInSlices, type Searcher, type Sliced } from '../rejoin/searcher';
import { Trip } from '../rules/trip';
import { type EdgePoint, type Leg, pathLengthM } from '../search/path';
import { profileCosts } from '../search/profiles';
import { type Arrival, type Departure, NO_BOUND } from '../search/query';
import { type Laid, layLeg } from './laidLine';
import { candidatesAt, SPARSE_STEP_M } from './observations';

/** For up to this far, points that fit no road are taken for noise, or for a cut that we drive round. */
const MAX_SKIP_M = 400;
/** Explanations that cost this much more than the best are dropped. */
const BEAM_M = 300;
const TURN_ROUND_M = 150;
const LESSER_ROAD_FACTOR = 1.3;

/** Costs metres. Gravel and private roads cost little extra, since the track shows that they were meant. */
class AsRecorded extends Trip {
  private readonly edgeCost = profileCosts(this.graph, 'fastest').edgeCost;

  override isPlain(): boolean {
    return false;
  }

  override entryCost(edge: number): number {
    return this.barrierAccess(edge, 0) === Access.closed ? Infinity : 0;
  }

  override runningFactor(edge: number): number {
    if (this.roadAccess(edge, 0) === Access.closed) return Infinity;
    const factor = this.graph.segmentClass[segmentOf(edge)] >= RoadClass.service ? LESSER_ROAD_FACTOR : 1;
    return (factor * edgeLengthM(this.graph, edge)) / this.edgeCost[edge];
  }
}

/** One explanation of the line up to a point. */
interface Hypothesis extends Departure {
  readonly cost: number;
  readonly point: number;
  readonly cameBy?: { readonly leg: Leg; readonly before: Hypothesis };
}

/** An unbroken drive that explains the line from its point `first` to `last`. */
export interface Chain {
  readonly laid: Laid<RoadPiece>[];
  readonly first: number;
  readonly last: number;
}

export interface Stretch {
  readonly line: MeasuredLine;
  /** Indexes of the line's points. */
  readonly kept: readonly number[];
  /** Where the drive must begin and end, if it continues one that is known. */
  readonly from?: EdgePoint;
  readonly to?: EdgePoint;
}

/** One step of Viterbi's algorithm is one search, from all the hypotheses to all the candidates. */
function* extend(
  searcher: Searcher,
  trip: Trip,
  line: MeasuredLine,
  layer: readonly Hypothesis[],
  point: number,
  to: readonly Arrival[],
): Sliced<Hypothesis[]> {
  if (to.length === 0) return [];
  const { graph } = searcher;
  const lineM = line.pointAtM[point] - line.pointAtM[layer[0].point];
  const isOneStep = point === layer[0].point + 1;
  const isSparse = isOneStep && lineM > SPARSE_STEP_M;
  const longestM = isOneStep ? 5 * lineM + 300 : 1.5 * lineM + 250;

  const turnedRound = layer.map(({ edge, atM, cost }) => ({
    edge: reverseOf(edge),
    atM: edgeLengthM(graph, edge) - atM,
    cost: cost + TURN_ROUND_M,
  }));
  const query = { profile: 'fastest', from: [...layer, ...turnedRound], to, slack: BEAM_M } as const;
  const maxCost = longestM + BEAM_M + Math.min(...to.map(({ cost = 0 }) => cost));
  const found = yield* isSparse
    ? findInSlices(searcher, { ...query, trip })
    : findInSlices(
        searcher,
        { ...query, trip: new AsRecorded(graph, { vehicle: trip.vehicle }, null), maxCost },
        NO_BOUND,
      );

  const plausible = found.filter(({ leg }) => pathLengthM(graph, { legs: [leg] }) <= longestM);
  return plausible.map(({ edge, atM, state, cost, leg, departure }) => ({
    edge,
    atM,
    state,
    point,
    cost: cost - plausible[0].cost,
    cameBy: { leg, before: layer[departure % layer.length] },
  }));
}

/** Joins the legs behind a hypothesis, so that the observations leave no points of their own in the line. */
function chainBehind({ graph }: Searcher, line: MeasuredLine, end: Hypothesis): Chain {
  const reversed: Laid<RoadPiece>[] = [];
  let at = end;
  for (; at.cameBy; at = at.cameBy.before) {
    const leg = layLeg(graph, at.cameBy.leg, line.pointAtM[at.cameBy.before.point], line.pointAtM[at.point]);
    for (const laid of leg.reverse()) {
      const after = reversed.at(-1);
      if (after?.piece.edge === laid.piece.edge && after.piece.startM === laid.piece.endM) {
        reversed[reversed.length - 1] = {
          piece: { ...laid.piece, endM: after.piece.endM },
          fromM: laid.fromM,
          toM: after.toM,
        };
      } else reversed.push(laid);
    }
  }
  return { laid: reversed.reverse(), first: at.point, last: end.point };
}

/** Matches a stretch by a hidden Markov model. What lies between the chains fits no road. */
export function* matchChains(searcher: Searcher, trip: Trip, { line, kept, from, to }: Stretch): Sliced<Chain[]> {
  const candidates = (at: number): Arrival[] => {
    const pinned = at === 0 ? from : at === kept.length - 1 ? to : undefined;
    return pinned ? [pinned] : candidatesAt(searcher, trip, line, kept, at);
  };
  const chains: Chain[] = [];
  for (let reached = 0; reached < kept.length - 1; reached++) {
    let layer: Hypothesis[] = candidates(reached).map((place) => ({ cost: 0, ...place, point: kept[reached] }));
    if (layer.length === 0) continue;
    for (let next = reached + 1; next < kept.length; next++) {
      if (next > reached + 1 && line.pointAtM[kept[next]] - line.pointAtM[kept[reached]] > MAX_SKIP_M) break;
      const extended = yield* extend(searcher, trip, line, layer, kept[next], candidates(next));
      if (extended.length > 0) [layer, reached] = [extended, next];
    }
    if (layer[0].cameBy) chains.push(chainBehind(searcher, line, layer[0]));
  }
  return chains;
}
