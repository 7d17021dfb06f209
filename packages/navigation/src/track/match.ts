import type { Fix } from '@scenic/core/geo/fix';
import { bearingAt, type LineProjection } from '@scenic/core/geo/line';
import { distanceM, turnDeg } from '@scenic/core/geo/measure';
import type { Span } from '@scenic/core/routing/directions';
import { approachesWithin } from '../route/lineIndex';
import type { Route } from '../route/route';
import { spanAt } from '../route/search';
import { MOVING_MPS, OFF_ROUTE } from '../rules';
import type { Move } from './motion';

/**
 * One reading of where the driver is. A few are kept alive, as in a Viterbi search, so that the next fixes can
 * settle what one cannot: which hairpin leg, and which way along a road that is driven twice.
 * Costs are negative log-likelihoods, relative to the best guess.
 */
export interface Guess {
  readonly alongM: number;
  readonly cost: number;
  /** How many fixes in a row it has written off as outliers. */
  readonly ignoredFixes: number;
  readonly isBackward: boolean;
}

const BEAM = { guesses: 4, worstCost: 12 };
const COST = {
  outlier: 7,
  outrunSpeed: 7.5,
  backward: 1.5,
  turningRound: 4,
  afterSilence: 2,
  lateOnLine: 1,
  againstHeading: 1.2,
};
const WINDOW = { behindM: 100, aheadM: 200, topMps: 60, unseenDetourM: 3000 };
/** After this long without a fix, speed says little about the distance driven. */
export const SILENCE_S = 15;
const LEAST_NOISE_M = 10;
const DIRECTION_FROM_M = 2;
/** GPS error drifts, so fixes closer in time than this repeat each other's evidence. */
const DRIFT_S = 3;
const START = { nearM: 60, withinM: 300, perCostM: 15, loopEndsApartM: 500, loopTailM: 1000, tailM: 100 };

export const certainlyAt = (alongM: number): Guess[] => [{ alongM, cost: 0, ignoredFixes: 0, isBackward: false }];

/** Gaussian close in, and flat further out, since a road can be mapped well to the side of where it runs. */
function offsetCost({ offM }: LineProjection, { accuracyM }: Fix): number {
  const sigmas = offM / Math.max(LEAST_NOISE_M, accuracyM);
  return sigmas < 3 ? (sigmas * sigmas) / 2 : 4.5 + (sigmas - 3) / 2;
}

function advanceCost(advanceM: number, { seconds, straightM, travelM, trustsSpeed }: Move): number {
  if (seconds > SILENCE_S) {
    const outsideM = Math.max(0, straightM - advanceM, advanceM - Math.max(straightM, travelM));
    const preferLess = Math.abs(advanceM) / (Math.abs(advanceM) + 5000) / 2;
    return Math.min(COST.afterSilence, outsideM / (50 + straightM / 2)) + preferLess;
  }
  const toleranceM = 5 + travelM * (seconds > 3 ? 0.3 : 0.1);
  return Math.min(
    Math.abs(advanceM - travelM) / toleranceM,
    Math.abs(advanceM + travelM) / toleranceM + COST.backward * Math.min(1, travelM / 8),
    Math.abs(advanceM - straightM) / toleranceM + (trustsSpeed ? COST.outrunSpeed : 0),
  );
}

/** The likeliest way to have come to a place from any of the guesses. */
function bestWayTo(alongM: number, before: readonly Guess[], move: Move): Guess {
  return before
    .map((from) => {
      const advanceM = alongM - from.alongM;
      const hasDirection = Math.abs(advanceM) > DIRECTION_FROM_M && move.travelM > DIRECTION_FROM_M;
      const isBackward = hasDirection ? advanceM < 0 : from.isBackward;
      const turnCost = isBackward && !from.isBackward ? COST.turningRound : 0;
      return { alongM, isBackward, ignoredFixes: 0, cost: from.cost + advanceCost(advanceM, move) + turnCost };
    })
    .reduce((best, way) => (way.cost < best.cost ? way : best));
}

/** The stretches that the driver can have reached from any of the guesses. */
function stretchesAround(guesses: readonly Guess[], { seconds, straightM, travelM }: Move): Span[] {
  const unseenM = seconds > SILENCE_S ? WINDOW.unseenDetourM : 0;
  const reachM = Math.max(straightM, Math.min(seconds * WINDOW.topMps, 3 * straightM + 1.5 * travelM + unseenM));
  const stretches: Span[] = [];
  for (const { alongM } of [...guesses].sort((a, b) => a.alongM - b.alongM)) {
    const fromM = alongM - WINDOW.behindM - Math.min(reachM, 2 * straightM);
    const toM = alongM + WINDOW.aheadM + reachM;
    const last = stretches.at(-1);
    if (last && fromM <= last.toM) last.toM = toM;
    else stretches.push({ fromM, toM });
  }
  return stretches;
}

function likeliest(guesses: Guess[]): Guess[] {
  guesses.sort((a, b) => a.cost - b.cost || a.alongM - b.alongM);
  return guesses
    .slice(0, BEAM.guesses)
    .map((guess) => ({ ...guess, cost: guess.cost - guesses[0].cost }))
    .filter(({ cost }) => cost <= BEAM.worstCost);
}

export const isOnRoad = (route: Route, { alongM }: LineProjection): boolean => {
  const gap = spanAt(route.gaps, alongM);
  return !gap || alongM - gap.fromM < OFF_ROUTE.backWithinM || gap.toM - alongM < OFF_ROUTE.backWithinM;
};

/** `offM` is the distance to the stretch around the driver's progress, and never to the line as a whole. */
export function matchMove(route: Route, before: readonly Guess[], move: Move): { guesses: Guess[]; offM: number } {
  const approaches = stretchesAround(before, move).flatMap((span) => approachesWithin(route.line, move.fix, span));
  const weight = Math.min(1, Math.max(1, move.seconds) / DRIFT_S);
  const guesses = approaches
    .filter(({ offM }) => offM <= OFF_ROUTE.beyondM)
    .map((approach): Guess => {
      const way = bestWayTo(approach.alongM, before, move);
      return { ...way, cost: way.cost + weight * offsetCost(approach, move.fix) };
    });

  const isSilence = move.seconds > SILENCE_S;
  if (!isSilence || guesses.length === 0) {
    const ignoredFixes = before[0].ignoredFixes + 1;
    const coastedM = isSilence ? 0 : Math.min(move.travelM, move.straightM);
    const alongM = Math.min(route.line.lengthM, before[0].alongM + coastedM);
    guesses.push({ ...before[0], alongM, ignoredFixes, cost: COST.outlier * ignoredFixes });
  }
  return { guesses: likeliest(guesses), offM: Math.min(...approaches.map(({ offM }) => offM)) };
}

/** Where a driver who has only just appeared may be. Nobody starts a drive in order to arrive at once. */
export function firstGuesses(route: Route, fix: Fix): Guess[] {
  const { points, lengthM } = route.line;
  const isLoop = distanceM(points[0], points[points.length - 1]) < START.loopEndsApartM;
  const tailM = Math.min(isLoop ? START.loopTailM : START.tailM, lengthM / 4);
  const isAtStart = distanceM(fix, points[0]) < START.nearM;
  const latestM = Math.min(isAtStart ? START.withinM : Infinity, lengthM - tailM);
  const headingDeg = (fix.speedMps ?? 0) > MOVING_MPS ? fix.headingDeg : null;
  const isAgainstHeading = (atM: number) =>
    headingDeg != null && Math.abs(turnDeg(headingDeg, bearingAt(route.line, atM))) > 120;

  return likeliest(
    route.index
      .near(fix, OFF_ROUTE.beyondM)
      .filter((approach) => approach.alongM <= latestM && isOnRoad(route, approach))
      .map((approach) => ({
        alongM: approach.alongM,
        ignoredFixes: 0,
        isBackward: false,
        cost:
          offsetCost(approach, fix) +
          (COST.lateOnLine * approach.alongM) / (isAtStart ? START.perCostM : lengthM) +
          (isAgainstHeading(approach.alongM) ? COST.againstHeading : 0),
      })),
  );
}
