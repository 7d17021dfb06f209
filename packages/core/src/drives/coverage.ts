import type { LatLng } from '../geo/latLng';
import { type MeasuredLine, pointAt } from '../geo/line';
import { M_PER_DEG_LAT, mPerDegLng } from '../geo/measure';

/** A route counts as driven from this share of its length on. */
const DRIVEN_SHARE = 0.8;
const CELL_M = 40;
/** Bounds the work on a track with very long gaps. */
const MAX_SAMPLES = 100_000;

export function samplesAlong(line: MeasuredLine, everyM: number): LatLng[] {
  const steps = Math.min(MAX_SAMPLES, Math.max(1, Math.ceil(line.lengthM / everyM)));
  return Array.from({ length: steps + 1 }, (_, i) => pointAt(line, (line.lengthM * i) / steps));
}

/** Whether a track runs along enough of a route, in either direction and in any order. */
export function hasDriven(route: MeasuredLine, track: MeasuredLine): boolean {
  // A short track can pass near all of a tangle of hairpins without driving it.
  if (track.lengthM < 0.9 * DRIVEN_SHARE * route.lengthM) return false;
  const eastScale = mPerDegLng(route.points[0].lat);
  const cellOf = ({ lat, lng }: LatLng, east = 0, north = 0) =>
    (Math.floor((lng * eastScale) / CELL_M) + east) * 2 ** 21 + Math.floor((lat * M_PER_DEG_LAT) / CELL_M) + north;
  const visited = new Set(samplesAlong(track, CELL_M / 2).map((point) => cellOf(point)));
  const around = [-1, 0, 1];
  const samples = samplesAlong(route, CELL_M);
  const driven = samples.filter((point) =>
    around.some((east) => around.some((north) => visited.has(cellOf(point, east, north)))),
  );
  return driven.length >= DRIVEN_SHARE * samples.length;
}
