import type { Fix } from '../../geo/fix';
import type { LatLng } from '../../geo/latLng';
import { measureLine } from '../../geo/line';
import { samplesAlong } from '../coverage';

const SPEED_MPS = 20;

/** Clean fixes along a line, at 72 km/h. */
export function fixesAlong(points: readonly LatLng[], startMs: number, everyM = 100): Fix[] {
  const line = measureLine(points);
  return samplesAlong(line, everyM).map(({ lat, lng }, i, { length }) => ({
    lat,
    lng,
    atMs: startMs + Math.round((1000 * line.lengthM * i) / (length - 1) / SPEED_MPS),
    accuracyM: 5,
  }));
}
