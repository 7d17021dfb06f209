import { type MeasuredLine, measureLine, segmentAt } from '@scenic/core/geo/line';
import type { FilePoint } from '@scenic/core/gpx/routeFile';
import type { Span } from '@scenic/core/routing/directions';
import { NO_EDGE } from '../describe/course';
import type { Searcher, Sliced } from '../rejoin/searcher';
import type { Trip } from '../rules/trip';
import { type Chain, matchChains } from './chains';
import { followExactly } from './exact';
import type { Laid, LaidLine } from './laidLine';
import { thinOut } from './observations';

/** Agreement for less than this is chance: a footpath that crosses a road, or shares two of its nodes. */
const MIN_CHAIN_M = 300;
const SPACING_M = 40;
/** A very long line is looked at less closely, so that the work stays bounded. */
const MAX_OBSERVATIONS = 8000;
const MAX_EXACT_PROBES = 50_000;

export interface LayOptions {
  /** The vehicle, on the roads' best day. */
  readonly trip: Trip;
  /** Which edges the line may be found to follow node for node. */
  readonly mayFollow: (edge: number) => boolean;
  /** The points at which the line goes on after a jump. */
  readonly afterGaps: readonly number[];
}

const lengthOf = ({ pointAtM }: MeasuredLine, { first, last }: Omit<Chain, 'laid'>) => pointAtM[last] - pointAtM[first];

const isConvincing = (line: MeasuredLine, chain: Chain): boolean =>
  chain.laid.length > 0 && lengthOf(line, chain) >= Math.min(MIN_CHAIN_M, line.lengthM * 0.8);

function* exactChains(
  searcher: Searcher,
  line: MeasuredLine,
  { mayFollow }: LayOptions,
  stride: number,
): Sliced<Chain[]> {
  const chains: Chain[] = [];
  for (let first = 0; first < line.points.length - 1;) {
    const chain = { first, ...(yield* followExactly(searcher, line, first, mayFollow)) };
    if (isConvincing(line, chain)) chains.push(chain);
    first = chain.last > first ? chain.last : first + stride;
  }
  return chains;
}

/** Exact chains, with the stretches between them matched as far as they can be. */
function* chainsOf(searcher: Searcher, line: MeasuredLine, whole: MeasuredLine, options: LayOptions): Sliced<Chain[]> {
  const exact = yield* exactChains(searcher, line, options, Math.ceil(whole.points.length / MAX_EXACT_PROBES));
  const spacingM = Math.max(SPACING_M, whole.lengthM / MAX_OBSERVATIONS);
  const chains: Chain[] = [];
  for (let i = 0; i <= exact.length; i++) {
    const [before, after] = [exact[i - 1], exact[i]] as (Chain | undefined)[];
    const [first, last] = [before?.last ?? 0, after?.first ?? line.points.length - 1];
    if (last > first) {
      const [end, start] = [before?.laid.at(-1)?.piece, after?.laid[0].piece];
      const from = end && { edge: end.edge, atM: end.endM };
      const to = start && { edge: start.edge, atM: start.startM };
      const kept = thinOut(line, first, last, spacingM);
      for (const chain of yield* matchChains(searcher, options.trip, { line, kept, from, to })) {
        if (isConvincing(line, chain) || (from && chain.first === first) || (to && chain.last === last))
          chains.push(chain);
      }
    }
    if (after) chains.push(after);
  }
  return chains;
}

/** Lays a line onto the roads. What fits none stays as it is. */
export function* layLine(searcher: Searcher, points: readonly FilePoint[], options: LayOptions): Sliced<LaidLine> {
  const whole = measureLine(points);
  const result: Laid[] = [];
  let reached = 0;
  function keepPlain(last: number, isGap = false) {
    if (last === reached) return;
    const piece = { edge: NO_EDGE, points: points.slice(reached, last + 1), isGap } as const;
    result.push({ piece, fromM: whole.pointAtM[reached], toM: whole.pointAtM[last] });
    reached = last;
  }

  for (const end of [...options.afterGaps, points.length]) {
    const offset = reached;
    const offsetM = whole.pointAtM[offset];
    for (const { laid, first, last } of yield* chainsOf(
      searcher,
      measureLine(points.slice(offset, end)),
      whole,
      options,
    )) {
      keepPlain(offset + first);
      for (const { piece, fromM, toM } of laid) result.push({ piece, fromM: offsetM + fromM, toM: offsetM + toM });
      reached = offset + last;
    }
    keepPlain(end - 1);
    if (end < points.length) keepPlain(end, true);
  }
  return result;
}

/** Finds a stored route's roads again by their coordinates, also those that have been closed since. */
export function* layStoredLine(
  searcher: Searcher,
  trip: Trip,
  line: MeasuredLine,
  gaps: readonly Span[] = [],
): Sliced<LaidLine> {
  const starts = gaps.map(({ fromM, toM }) => segmentAt(line, (fromM + toM) / 2) + 1);
  const afterGaps = [...new Set(starts)].sort((a, b) => a - b);
  return yield* layLine(searcher, line.points, { trip: trip.onBestDay(), mayFollow: () => true, afterGaps });
}
