import type { LatLng } from './latLng';
import { RAD_PER_DEG } from './measure';

const MAX_LAT = 85.0511;

/** Web Mercator: the world is the square from 0 to 1, with y growing southward. */
export function toMercator({ lat, lng }: LatLng): [x: number, y: number] {
  const latRad = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RAD_PER_DEG;
  return [lng / 360 + 0.5, 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)];
}

export function fromMercator(x: number, y: number): LatLng {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RAD_PER_DEG, lng: (x - 0.5) * 360 };
}
