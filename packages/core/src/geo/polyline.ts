import * as v from 'valibot';
import type { LatLng } from './latLng';

const UNITS_PER_DEG = 1e6;

/** About 400,000 points: a line across Europe with every bend kept. */
export const MAX_POLYLINE_CHARS = 2_000_000;

/** A difference of up to 360 degrees, with its sign, takes 30 bits, and a character holds five. */
const MAX_CHARS_PER_POINT = 12;
const ascii = new TextDecoder();

function writeNumber(chars: Uint8Array, at: number, value: number): number {
  let rest = (value << 1) ^ (value >> 31);
  for (; rest >= 32; rest >>= 5) chars[at++] = (32 | (rest & 31)) + 63;
  chars[at] = rest + 63;
  return at + 1;
}

/** Encodes whole millionths of a degree, which is how the road graph holds its points. */
export function encodePolylineE6(latE6: ArrayLike<number>, lngE6: ArrayLike<number>): string {
  const chars = new Uint8Array(latE6.length * MAX_CHARS_PER_POINT);
  let length = 0;
  for (let i = 0, lat = 0, lng = 0; i < latE6.length; lat = latE6[i], lng = lngE6[i], i++) {
    length = writeNumber(chars, length, latE6[i] - lat);
    length = writeNumber(chars, length, lngE6[i] - lng);
  }
  return ascii.decode(chars.subarray(0, length));
}

export const encodePolyline = (points: readonly LatLng[]): string =>
  encodePolylineE6(
    points.map(({ lat }) => Math.round(lat * UNITS_PER_DEG)),
    points.map(({ lng }) => Math.round(lng * UNITS_PER_DEG)),
  );

export function decodePolyline(polyline: string): LatLng[] {
  const points: LatLng[] = [];
  let at = 0;
  function readNumber(): number {
    let value = 0;
    for (let shift = 0, char = 32; char >= 32; shift += 5) {
      char = polyline.charCodeAt(at++) - 63;
      value |= (char & 31) << shift;
    }
    return value & 1 ? ~(value >> 1) : value >> 1;
  }
  for (let lat = 0, lng = 0; at < polyline.length;) {
    lat += readNumber();
    lng += readNumber();
    points.push({ lat: lat / UNITS_PER_DEG, lng: lng / UNITS_PER_DEG });
  }
  return points;
}

function holdsLine(polyline: string): boolean {
  if (polyline.length > MAX_POLYLINE_CHARS || /[^?-~]/.test(polyline) || !/[?-^]$/.test(polyline)) return false;
  const numberCount = polyline.replace(/[_-~]/g, '').length;
  if (numberCount < 4 || numberCount % 2 === 1) return false;
  return decodePolyline(polyline).every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
}

export const PolylineSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_POLYLINE_CHARS),
  v.check(holdsLine, 'Expected a polyline of precision 6 with two or more points'),
);
