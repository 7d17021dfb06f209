import { decode, encode } from '@googlemaps/polyline-codec';
import * as v from 'valibot';
import type { LatLng } from './latLng';

const PRECISION = 6;

/** About 400,000 points: a line across Europe with every bend kept. */
export const MAX_POLYLINE_CHARS = 2_000_000;

export const encodePolyline = (points: readonly LatLng[]): string => encode(points as LatLng[], PRECISION);

export const decodePolyline = (polyline: string): LatLng[] =>
  decode(polyline, PRECISION).map(([lat, lng]) => ({ lat, lng }));

function holdsLine(polyline: string): boolean {
  if (polyline.length > MAX_POLYLINE_CHARS || /[^?-~]/.test(polyline) || !/[?-^]$/.test(polyline)) return false;
  const numberCount = polyline.replace(/[_-~]/g, '').length;
  if (numberCount < 4 || numberCount % 2 === 1) return false;
  return decode(polyline, PRECISION).every(([lat, lng]) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
}

export const PolylineSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_POLYLINE_CHARS),
  v.check(holdsLine, 'Expected a polyline of precision 6 with two or more points'),
);
