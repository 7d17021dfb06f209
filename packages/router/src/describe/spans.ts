import type { Directions, Span } from '@scenic/core/routing/directions';
import { kmhToMps } from '@scenic/core/units';
import { SegmentFlag } from '../graph/attributes';
import { segmentOf } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { isRoad, type Piece, roadPieceS } from './course';
import { pieceAtM, type Trace } from './trace';

/** Assumed where we do not know the road. */
const PLAIN_LINE_KMH = 50;
const TIME_MARK_EVERY_M = 1000;

export interface Spans extends Pick<Directions, 'timeMarks' | 'speedLimits' | 'tunnels'> {
  readonly offGround: Span[];
  readonly unmatched: Span[];
  readonly gaps: Span[];
}

function extend(spans: Span[], fromM: number, toM: number): void {
  const last = spans.length > 0 ? spans[spans.length - 1] : undefined;
  if (last?.toM === fromM) last.toM = toM;
  else spans.push({ fromM, toM });
}

/** What holds along stretches of the line, in whole metres. */
export function spansOf(graph: RoadGraph, pieces: readonly Piece[], trace: Trace): Spans {
  const spans: Spans = {
    timeMarks: [{ atM: 0, atS: 0 }],
    speedLimits: [],
    tunnels: [],
    offGround: [],
    unmatched: [],
    gaps: [],
  };
  const { timeMarks, speedLimits } = spans;
  let elapsedS = 0;
  let markedM = 0;
  let toM = 0;
  for (let i = 0; i < pieces.length; i++) {
    const piece = pieces[i];
    const fromM = toM;
    toM = Math.round(pieceAtM(trace, i + 1));
    // Pace is even within a piece, so a long one needs marks only at its ends.
    if (fromM > markedM && toM - markedM > TIME_MARK_EVERY_M) {
      timeMarks.push({ atM: fromM, atS: Math.round(elapsedS) });
      markedM = fromM;
    }
    if (!isRoad(piece)) {
      if (!piece.isGap) elapsedS += (toM - fromM) / kmhToMps(PLAIN_LINE_KMH);
      if (toM > fromM) extend(piece.isGap ? spans.gaps : spans.unmatched, fromM, toM);
      continue;
    }
    elapsedS += roadPieceS(graph, i > 0 ? pieces[i - 1] : undefined, piece);
    if (toM === fromM) continue;

    const flags = graph.segmentFlags[segmentOf(piece.edge)];
    if (flags & SegmentFlag.tunnel) extend(spans.tunnels, fromM, toM);
    if (flags & (SegmentFlag.tunnel | SegmentFlag.bridge | SegmentFlag.ferry)) extend(spans.offGround, fromM, toM);
    const kmh = graph.edgeSpeedLimitKmh[piece.edge];
    if (kmh === 0) continue;
    const last = speedLimits.length > 0 ? speedLimits[speedLimits.length - 1] : undefined;
    if (last?.toM === fromM && last.kmh === kmh) last.toM = toM;
    else speedLimits.push({ fromM, toM, kmh });
  }
  if (timeMarks.length > 1 && markedM === toM) timeMarks.pop();
  timeMarks.push({ atM: toM, atS: Math.round(elapsedS) });
  return spans;
}
