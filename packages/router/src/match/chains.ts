import type { MeasuredLine } from '@scenic/core/geo/line';
import type { RoadPiece } from '../describe/course';
import { Access } from '../graph/access';
import { RoadClass } from '../graph/attributes';
import { edgeLengthM, segmentOf } from '../graph/edges';
import { turned } from '../rejoin/anchors';
import { findInSlices, type Searcher, type Sliced } from '../rejoin/searcher';
import { Trip } from '../rules/trip';
import { type EdgePoint, type Leg, pathLengthM } from '../search/path';
import { profileCosts } from '../search/profiles';
import { type Arrival, type Departure, NO_BOUND } from '../search/query';
import { type Laid, layLeg } from './laidLine';
import { candidatesAt, RECORDED_STEP_M, SPARSE_STEP_M } from './observations';

/** For up to this far, points that fit no road are taken for noise, or for a cut that we drive round. */
const MAX_SKIP_M = 400;
/** Explanations that cost this much more than the best are dropped. */
const BEAM_M = 400;
const MAX_HYPOTHESES = 16;
const STRAY_POINT_M = 100;
const TURN_ROUND_M = 400;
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

/** One step of Viterbi's algorithm is one search, from all the hypotheses to all the candidates. Cheapest first. */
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
  const lineM = (from: number) => line.pointAtM[point] - line.pointAtM[from];
  const stepM = lineM(point - 1);
  // A recording shows every bend, while between a planner's points the road may wind.
  const longestM = (from: Hypothesis) => (stepM > RECORDED_STEP_M ? 5 : 1.5) * lineM(from.point) + 300;

  const turnedRound = layer.map(({ edge, atM, cost }) => turned(graph, { edge, atM, cost }, TURN_ROUND_M));
  const query = { profile: 'fastest', from: [...layer, ...turnedRound], to, slack: BEAM_M } as const;
  const maxCost =
    Math.max(...layer.map((from) => from.cost + longestM(from))) +
    TURN_ROUND_M +
    Math.min(...to.map(({ cost = 0 }) => cost));
  const found = yield* stepM > SPARSE_STEP_M
    ? findInSlices(searcher, { ...query, trip })
    : findInSlices(
        searcher,
        { ...query, trip: new AsRecorded(graph, { vehicle: trip.vehicle }, null), maxCost },
        NO_BOUND,
      );

  return found.flatMap(({ edge, atM, state, cost, leg, departure }) => {
    const before = layer[departure % layer.length];
    return pathLengthM(graph, { legs: [leg] }) <= longestM(before)
      ? { edge, atM, state, point, cost, cameBy: { leg, before } }
      : [];
  });
}

/** The hypotheses worth taking past a point, among them those that take the point for a stray one. */
function survivors(
  { pointAtM }: MeasuredLine,
  point: number,
  extended: readonly Hypothesis[],
  before: readonly Hypothesis[],
): Hypothesis[] {
  const unexplainedM = (hypothesis: Hypothesis) => pointAtM[point] - pointAtM[hypothesis.point];
  const outlook = (hypothesis: Hypothesis) => hypothesis.cost + unexplainedM(hypothesis);
  // A planner's point is meant, so it is passed over only where no road fits it.
  const mayStray = extended.length === 0 || pointAtM[point] - pointAtM[point - 1] <= RECORDED_STEP_M;
  const skipping = before
    .filter((hypothesis) => mayStray && unexplainedM(hypothesis) <= MAX_SKIP_M)
    .map((hypothesis) => ({ ...hypothesis, cost: hypothesis.cost + STRAY_POINT_M }));
  const ranked = [...extended, ...skipping].sort((a, b) => outlook(a) - outlook(b));
  return ranked.filter((hypothesis) => outlook(hypothesis) <= outlook(ranked[0]) + BEAM_M).slice(0, MAX_HYPOTHESES);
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
    let best: Hypothesis | undefined;
    for (let next = reached + 1; next < kept.length && layer.length > 0; next++) {
      const extended = yield* extend(searcher, trip, line, layer, kept[next], candidates(next));
      if (extended.length > 0) [best, reached] = [extended[0], next];
      layer = survivors(line, kept[next], extended, layer);
    }
    if (best) chains.push(chainBehind(searcher, line, best));
  }
  return chains;
}
