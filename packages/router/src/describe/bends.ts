import { RAD_PER_DEG } from '@scenic/core/geo/measure';
import type { Highlight, Step } from '@scenic/core/routing/directions';
import { SegmentFlag } from '../graph/attributes';
import { edgeHas } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { isRoad, type Piece } from './course';
import { E6, pieceAtM, type Trace } from './trace';

/** Points closer than this say more about how the road was traced than about its shape. */
const MIN_CHORD_M = 12;
const MAX_CHORD_M = 60;
/** Gentler than a circle of this radius is straight. */
const STRAIGHT_RADIUS_M = 200;
const BEND_DEG = 30;
const HAIRPIN = { turnDeg: 140, withinM: 110 };

export interface Bends {
  readonly count: number;
  readonly hairpins: Highlight[];
}

/** Collects the corners of one bend after another. A bend turns one way without a straight in it. */
class BendCounter implements Bends {
  count = 0;
  readonly hairpins: Highlight[] = [];
  private side = 0;
  private size = 0;
  private readonly cornerAtM: number[] = [];
  /** The turn so far, up to and including each corner. */
  private readonly cornerSumDeg: number[] = [];

  add(atM: number, turnDeg: number): void {
    if (Math.sign(turnDeg) !== this.side) this.close();
    this.side = Math.sign(turnDeg);
    this.cornerAtM[this.size] = atM;
    this.cornerSumDeg[this.size] = Math.abs(turnDeg) + (this.size > 0 ? this.cornerSumDeg[this.size - 1] : 0);
    this.size++;
  }

  close(): void {
    const sumDeg = this.size > 0 ? this.cornerSumDeg[this.size - 1] : 0;
    if (sumDeg >= BEND_DEG) this.count++;
    if (sumDeg >= HAIRPIN.turnDeg) this.findHairpin();
    this.size = 0;
  }

  private findHairpin(): void {
    const { cornerAtM, cornerSumDeg } = this;
    for (let first = 0, last = 0; last < this.size; last++) {
      while (cornerAtM[last] - cornerAtM[first] > HAIRPIN.withinM) first++;
      if (cornerSumDeg[last] - (cornerSumDeg[first - 1] ?? 0) < HAIRPIN.turnDeg) continue;
      const atM = Math.round((cornerAtM[first] + cornerAtM[last]) / 2);
      this.hairpins.push({ type: 'hairpin', atM, side: this.side > 0 ? 'right' : 'left' });
      return;
    }
  }
}

const NOT_OPEN_ROAD = SegmentFlag.link | SegmentFlag.roundabout | SegmentFlag.driveway | SegmentFlag.ferry;

/** The first and the last point of each stretch of open road that needs no instruction. */
function openRoadRuns(graph: RoadGraph, pieces: readonly Piece[], trace: Trace, steps: readonly Step[]): number[] {
  const runs: number[] = [];
  for (let i = 0, step = 0; i < pieces.length; i++) {
    if (!isRoad(pieces[i]) || edgeHas(graph, pieces[i].edge, NOT_OPEN_ROAD)) continue;
    const atM = Math.round(pieceAtM(trace, i));
    while (step < steps.length - 1 && (steps[step].atM < atM || steps[step].type === 'arrive')) step++;
    if (runs[runs.length - 1] === trace.piecePoint[i] && steps[step].atM !== atM) runs.pop();
    else runs.push(trace.piecePoint[i]);
    runs.push(trace.piecePoint[i + 1]);
  }
  return runs;
}

/** The bends of the road itself: turning at a junction, or going round a roundabout, is none. */
export function bendsOf(graph: RoadGraph, pieces: readonly Piece[], trace: Trace, steps: readonly Step[]): Bends {
  const { latE6, lngE6, pointAtM } = trace;
  const runs = openRoadRuns(graph, pieces, trace, steps);
  const counter = new BendCounter();
  for (let run = 0; run < runs.length; run += 2) {
    const eastScale = Math.cos((latE6[runs[run]] / E6) * RAD_PER_DEG);
    let corner = runs[run];
    let beforeX = 0;
    let beforeY = 0;
    let beforeM = 0;
    for (let point = corner + 1; point <= runs[run + 1]; point++) {
      const chordM = pointAtM[point] - pointAtM[corner];
      if (chordM < MIN_CHORD_M) continue;
      const x = (lngE6[point] - lngE6[corner]) * eastScale;
      const y = latE6[point] - latE6[corner];
      if (beforeM > 0) {
        const cross = beforeY * x - beforeX * y;
        const dot = beforeX * x + beforeY * y;
        // A corner between two long straights is still a bend, so each counts only up to a length.
        const straightRad = (Math.min(beforeM, MAX_CHORD_M) + Math.min(chordM, MAX_CHORD_M)) / 2 / STRAIGHT_RADIUS_M;
        if (Math.abs(cross) < straightRad * dot) counter.close();
        else counter.add(pointAtM[corner], Math.atan2(cross, dot) / RAD_PER_DEG);
      }
      corner = point;
      beforeX = x;
      beforeY = y;
      beforeM = chordM;
    }
    counter.close();
  }
  return counter;
}
