import type { LatLng } from './latLng';

export const EARTH_RADIUS_M = 6_371_000;
export const RAD_PER_DEG = Math.PI / 180;
export const M_PER_DEG_LAT = EARTH_RADIUS_M * RAD_PER_DEG;

export const mPerDegLng = (lat: number): number => M_PER_DEG_LAT * Math.cos(lat * RAD_PER_DEG);

/** Great-circle distance on bare numbers, for loops that must not allocate. */
export function haversineM(latA: number, lngA: number, latB: number, lngB: number): number {
  const sinLat = Math.sin(((latB - latA) * RAD_PER_DEG) / 2);
  const sinLng = Math.sin(((lngB - lngA) * RAD_PER_DEG) / 2);
  const h = sinLat * sinLat + Math.cos(latA * RAD_PER_DEG) * Math.cos(latB * RAD_PER_DEG) * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

export const distanceM = (a: LatLng, b: LatLng): number => haversineM(a.lat, a.lng, b.lat, b.lng);

/** Clockwise from north, 0 to 360. Flat-earth, which is exact enough at the scale of roads. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * Math.cos(((from.lat + to.lat) / 2) * RAD_PER_DEG);
  return (Math.atan2(east, to.lat - from.lat) / RAD_PER_DEG + 360) % 360;
}

/** The change from one bearing to another: -180 to 180, positive to the right. */
export const turnDeg = (beforeDeg: number, afterDeg: number): number => ((afterDeg - beforeDeg + 540) % 360) - 180;

export function offsetByM(point: LatLng, eastM: number, northM: number): LatLng {
  return { lat: point.lat + northM / M_PER_DEG_LAT, lng: point.lng + eastM / mPerDegLng(point.lat) };
}

export function moveToward(point: LatLng, headingDeg: number, byM: number): LatLng {
  return offsetByM(point, byM * Math.sin(headingDeg * RAD_PER_DEG), byM * Math.cos(headingDeg * RAD_PER_DEG));
}

export function interpolate(a: LatLng, b: LatLng, fraction: number): LatLng {
  return { lat: a.lat + (b.lat - a.lat) * fraction, lng: a.lng + (b.lng - a.lng) * fraction };
}
