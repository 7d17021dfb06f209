import type { LatLng } from '@scenic/core/geo/latLng';
import { haversineM, M_PER_DEG_LAT, RAD_PER_DEG } from '@scenic/core/geo/measure';
import type { FilePoint } from '@scenic/core/gpx/routeFile';
import { isBackward, segmentOf } from '../graph/edges';
import { NO_HEIGHT, type RoadGraph } from '../graph/roadGraph';
import { Apex } from '../graph/scenery';
import { isRoad, type Piece, type RoadPiece } from './course';

export const E6 = 1e6;
const M_PER_E6 = M_PER_DEG_LAT / E6;
/** Within a fiftieth of a degree, flat arithmetic is within a millimetre of the great circle. */
const FLAT_WITHIN_E6 = 20_000;

/** The line of a course, rounded as its polyline is, and measured as a client will measure that polyline. */
export interface Trace {
  readonly latE6: Int32Array;
  readonly lngE6: Int32Array;
  readonly pointAtM: Float64Array;
  /** The ground; NaN where unknown. */
  readonly pointHeightM: Float32Array;
  /** Where each piece starts, and in a last row where the line ends. */
  readonly piecePoint: Uint32Array;
  readonly lengthM: number;
  readonly bendCount: number;
  readonly hairpinPoints: readonly number[];
}

/** `Math.round(e7 / 10)` for whole numbers, without the division. */
export const toE6 = (e7: number): number => Math.floor(e7 * 0.1 + 0.55) | 0;

export const pieceAtM = (trace: Trace, piece: number): number => trace.pointAtM[trace.piecePoint[piece]];

export const tracePoint = ({ latE6, lngE6 }: Trace, point: number): LatLng => ({
  lat: latE6[point] / E6,
  lng: lngE6[point] / E6,
});

class Pen {
  count = 0;
  bendCount = 0;
  readonly hairpinPoints: number[] = [];
  readonly latE6: Int32Array;
  readonly lngE6: Int32Array;
  readonly heightM: Float32Array;

  constructor(
    private readonly graph: RoadGraph,
    capacity: number,
  ) {
    const buffer = new ArrayBuffer(12 * capacity);
    this.latE6 = new Int32Array(buffer, 0, capacity);
    this.lngE6 = new Int32Array(buffer, 4 * capacity, capacity);
    this.heightM = new Float32Array(buffer, 8 * capacity, capacity);
  }

  add(latE6: number, lngE6: number, heightM: number): void {
    const at = this.count;
    if (at > 0 && this.latE6[at - 1] === latE6 && this.lngE6[at - 1] === lngE6) return;
    this.latE6[at] = latE6;
    this.lngE6[at] = lngE6;
    this.heightM[at] = heightM;
    this.count++;
  }

  addPlain(points: readonly FilePoint[]): void {
    for (const { lat, lng, heightM = NaN } of points) this.add(Math.round(lat * E6), Math.round(lng * E6), heightM);
  }

  addRoad({ edge, startM, endM, start, end }: RoadPiece, withStart: boolean): void {
    const { segmentFirstPoint, segmentLengthM, pointAlongM } = this.graph;
    const segment = segmentOf(edge);
    const lengthM = segmentLengthM[segment];
    const step = isBackward(edge) ? -1 : 1;
    const originM = isBackward(edge) ? lengthM : 0;
    const first = isBackward(edge) ? segmentFirstPoint[segment + 1] - 1 : segmentFirstPoint[segment];
    const last = isBackward(edge) ? segmentFirstPoint[segment] : segmentFirstPoint[segment + 1] - 1;

    if (!withStart && startM === 0 && endM >= lengthM) {
      this.noteApex(first);
      return this.addPoints(first + step, last + step, step);
    }

    let from = first + step;
    while (from !== last && step * (pointAlongM[from] - originM) <= startM) from += step;
    let to = from;
    while (to !== last && step * (pointAlongM[to] - originM) <= endM) to += step;
    if (withStart) this.addBetween(from - step, from, originM + step * startM, start);
    else if (startM === 0) this.noteApex(first);
    this.addPoints(from, endM < lengthM || startM === endM ? to : to + step, step);
    if (endM < lengthM) this.addBetween(to - step, to, originM + step * endM, end);
  }

  /** The graph's points from `from` to just before `to`. Most of a route's time goes here. */
  private addPoints(from: number, to: number, step: number): void {
    const { pointLatE7, pointLngE7, pointHeightM, pointApex } = this.graph;
    const { latE6, lngE6, heightM } = this;
    let at = this.count - 1;
    for (let point = from; point !== to; point += step) {
      const lat = toE6(pointLatE7[point]);
      const lng = toE6(pointLngE7[point]);
      if (lat !== latE6[at] || lng !== lngE6[at]) at++;
      latE6[at] = lat;
      lngE6[at] = lng;
      heightM[at] = pointHeightM[point] === NO_HEIGHT ? NaN : pointHeightM[point];
      if (pointApex[point] !== Apex.none) this.noteApex(point, at);
    }
    this.count = at + 1;
  }

  private noteApex(point: number, at = this.count - 1): void {
    const apex = this.graph.pointApex[point];
    if (apex === Apex.none) return;
    this.bendCount++;
    if (apex === Apex.hairpin) this.hairpinPoints.push(at);
  }

  private groundAt(point: number): number {
    const heightM = this.graph.pointHeightM[point];
    return heightM === NO_HEIGHT ? NaN : heightM;
  }

  private addBetween(a: number, b: number, alongM: number, stored: LatLng | undefined): void {
    const { pointAlongM, pointLatE7, pointLngE7 } = this.graph;
    const share = Math.min(1, Math.max(0, (alongM - pointAlongM[a]) / (pointAlongM[b] - pointAlongM[a]) || 0));
    const mix = (from: number, to: number) => from + (to - from) * share;
    const heightM = mix(this.groundAt(a), this.groundAt(b));
    if (stored) this.addPlain([{ ...stored, heightM }]);
    else this.add(toE6(mix(pointLatE7[a], pointLatE7[b])), toE6(mix(pointLngE7[a], pointLngE7[b])), heightM);
  }
}

/** Agrees with `measureLine`, without its three sines for each point. */
function measure(latE6: Int32Array, lngE6: Int32Array): Float64Array {
  const pointAtM = new Float64Array(latE6.length);
  const radPerE6 = RAD_PER_DEG / E6;
  let anchorE6 = Infinity;
  let cos = 0;
  let sin = 0;
  for (let i = 1; i < latE6.length; i++) {
    const north = latE6[i] - latE6[i - 1];
    const east = lngE6[i] - lngE6[i - 1];
    if (Math.abs(north) + Math.abs(east) > FLAT_WITHIN_E6) {
      pointAtM[i] = pointAtM[i - 1] + haversineM(latE6[i - 1] / E6, lngE6[i - 1] / E6, latE6[i] / E6, lngE6[i] / E6);
      continue;
    }
    const middleE6 = latE6[i] - north / 2;
    if (Math.abs(middleE6 - anchorE6) > FLAT_WITHIN_E6) {
      anchorE6 = middleE6;
      cos = Math.cos(anchorE6 * radPerE6);
      sin = Math.sin(anchorE6 * radPerE6);
    }
    const across = east * (cos - sin * (middleE6 - anchorE6) * radPerE6);
    pointAtM[i] = pointAtM[i - 1] + M_PER_E6 * Math.sqrt(north * north + across * across);
  }
  return pointAtM;
}

export function tracePieces(graph: RoadGraph, pieces: readonly Piece[]): Trace {
  let capacity = 2;
  for (const piece of pieces) {
    const segment = segmentOf(piece.edge);
    capacity += isRoad(piece)
      ? graph.segmentFirstPoint[segment + 1] - graph.segmentFirstPoint[segment]
      : piece.points.length;
  }
  const pen = new Pen(graph, capacity);
  const piecePoint = new Uint32Array(pieces.length + 1);
  for (let i = 0; i < pieces.length; i++) {
    const piece = pieces[i];
    if (isRoad(piece)) pen.addRoad(piece, i === 0 || !isRoad(pieces[i - 1]));
    else pen.addPlain(piece.points);
    piecePoint[i + 1] = pen.count - 1;
  }
  // A route that goes nowhere is still a line of two points.
  if (pen.count === 1) for (const column of [pen.latE6, pen.lngE6, pen.heightM]) column[1] = column[0];
  const count = Math.max(2, pen.count);
  const latE6 = pen.latE6.subarray(0, count);
  const lngE6 = pen.lngE6.subarray(0, count);
  const pointAtM = measure(latE6, lngE6);
  return {
    latE6,
    lngE6,
    pointAtM,
    pointHeightM: pen.heightM.subarray(0, count),
    piecePoint,
    lengthM: pointAtM[count - 1],
    bendCount: pen.bendCount,
    hairpinPoints: pen.hairpinPoints,
  };
}
