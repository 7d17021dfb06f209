import type { Fix } from '../../geo/fix';
import type { LatLng } from '../../geo/latLng';
import { measureLine } from '../../geo/line';
import { samplesAlong } from '../coverage';

const SPEED_MPS = 20;

/** Clean fixes along a line, at 72 km/h. */
export function fixesAlong(points: readonly LatLng[], startMs: number, everyM = 100): Fix[] {
  return samplesAlong(measureLine(points), everyM).map(({ lat, lng }, i) => ({
    lat,
    lng,
    atMs: startMs + (i * everyM * 1000) / SPEED_MPS,
    accuracyM: 5,
  }));
}
