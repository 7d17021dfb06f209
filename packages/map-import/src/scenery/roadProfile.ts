import { M_PER_DEG_LAT, mPerDegLng } from '@scenic/core/geo/measure';
import { E7, LANDMARK_KINDS, type LandmarkKind, NO_HEIGHT, type RoadGraph, SegmentFlag } from '@scenic/router';
import { type Bend, bendsAmong, type Corner, cornersOf, type PlaneLine } from './curvature';
import { pointsAlong } from './wholeRoads';

/** Measures along one whole road. Every list of numbers has an entry for each of its segments, in order. */
export class RoadProfile {
  readonly segments: readonly number[];
  private readonly middleM: number[] = [];
  private readonly points: readonly number[];
  private readonly line: PlaneLine;
  private readonly corners: readonly Corner[];

  constructor(
    private readonly graph: RoadGraph,
    edges: readonly number[],
  ) {
    this.segments = edges.map((edge) => edge >> 1);
    let alongM = 0;
    for (const segment of this.segments) {
      this.middleM.push(alongM + graph.segmentLengthM[segment] / 2);
      alongM += graph.segmentLengthM[segment];
    }
    this.points = pointsAlong(graph, edges);
    const eastScale = mPerDegLng(graph.pointLatE7[this.points[0]] / E7) / E7;
    this.line = {
      eastM: this.points.map((point) => graph.pointLngE7[point] * eastScale),
      northM: this.points.map((point) => (graph.pointLatE7[point] * M_PER_DEG_LAT) / E7),
    };
    this.corners = cornersOf(this.line);
  }

  /** Corner to corner of the box around it: how far the road gets, however much it winds. */
  spanM(): number {
    const { eastM, northM } = this.line;
    const range = (values: readonly number[]) =>
      values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
    return Math.hypot(range(eastM), range(northM));
  }

  /** Each at a point of the graph. */
  bends(): Bend[] {
    return bendsAmong(this.corners).map((bend) => ({ ...bend, point: this.points[bend.point] }));
  }

  /** A bend on a junction is shared by the segments that meet there. */
  bendM(): number[] {
    const { segmentFirstPoint } = this.graph;
    const atPoint = new Float32Array(this.points.length);
    for (const { point, bendM } of this.corners) atPoint[point] = bendM;
    let at = 0;
    return this.segments.map((segment) => {
      let sumM = 0;
      for (let steps = segmentFirstPoint[segment + 1] - segmentFirstPoint[segment] - 1; steps > 0; steps--, at++) {
        sumM += (atPoint[at] + atPoint[at + 1]) / 2;
      }
      return sumM;
    });
  }

  /** The mean, by length, over the segments within reach of each. */
  evenedOut(values: readonly number[], reachM: number): number[] {
    return this.windows(reachM, (first, last) => {
      let [sum, sumM] = [0, 0];
      for (let i = first; i <= last; i++) {
        sum += values[i] * this.graph.segmentLengthM[this.segments[i]];
        sumM += this.graph.segmentLengthM[this.segments[i]];
      }
      return sum / sumM;
    });
  }

  /** From the lowest to the highest end of the segments within reach of each. */
  climbM(reachM: number): number[] {
    const { pointHeightM, segmentFirstPoint, segmentFlags } = this.graph;
    return this.windows(reachM, (first, last) => {
      let [lowM, highM] = [Infinity, -Infinity];
      for (let i = first; i <= last; i++) {
        const segment = this.segments[i];
        if (segmentFlags[segment] & (SegmentFlag.tunnel | SegmentFlag.bridge)) continue;
        for (const point of [segmentFirstPoint[segment], segmentFirstPoint[segment + 1] - 1]) {
          if (pointHeightM[point] === NO_HEIGHT) continue;
          lowM = Math.min(lowM, pointHeightM[point]);
          highM = Math.max(highM, pointHeightM[point]);
        }
      }
      return Math.max(0, highM - lowM);
    });
  }

  /** 1 on a segment that passes such a landmark, falling to 0 at `reachM` from it. */
  nearness(kind: LandmarkKind, reachM: number): number[] {
    const { segmentFirstLandmark, landmarkKind } = this.graph;
    const wanted = LANDMARK_KINDS.indexOf(kind);
    const near: number[] = this.segments.map((segment) => {
      for (let row = segmentFirstLandmark[segment]; row < segmentFirstLandmark[segment + 1]; row++) {
        if (landmarkKind[row] === wanted) return 1;
      }
      return 0;
    });
    const fade = (from: number, to: number) =>
      (near[to] = Math.max(near[to], near[from] - Math.abs(this.middleM[to] - this.middleM[from]) / reachM));
    for (let i = 1; i < near.length; i++) fade(i - 1, i);
    for (let i = near.length - 1; i > 0; i--) fade(i, i - 1);
    return near;
  }

  private windows(reachM: number, measure: (first: number, last: number) => number): number[] {
    const { middleM } = this;
    let [first, last] = [0, 0];
    return middleM.map((atM) => {
      while (middleM[first] < atM - reachM) first++;
      while (middleM[last + 1] <= atM + reachM) last++;
      return measure(first, last);
    });
  }
}
