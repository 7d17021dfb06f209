import { type Bounds, boundsOf, type LatLng } from '@scenic/core/geo/latLng';
import { measureLine, type MeasuredLine, nearestOnLine } from '@scenic/core/geo/line';
import { EARTH_RADIUS_M, offsetByM, RAD_PER_DEG } from '@scenic/core/geo/measure';
import type { MapLine } from './mapProps';

const WORLD_PX_AT_ZOOM_0 = 512;
const FINGER_PX = 16;

/** The view when nothing says where to look. */
export const EUROPE: Bounds = [-10, 36, 20, 58];

/** A route without a map is shown with enough land around it to tell where it is. */
export const LANDMARK_SPAN_M = 600_000;

export const toLngLat = ({ lat, lng }: LatLng): [number, number] => [lng, lat];
export const fromLngLat = ([lng, lat]: readonly number[]): LatLng => ({ lat, lng: ((lng + 540) % 360) - 180 });

/** Around the points, and at least `minSpanM` across, so that one point does not fill the screen with its street. */
export function boundsAround(points: readonly LatLng[], minSpanM = 1200): Bounds | undefined {
  if (points.length === 0) return undefined;
  const [west, south, east, north] = boundsOf(points);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const corners = [-0.5, 0.5].map((side) => offsetByM(centre, side * minSpanM, side * minSpanM));
  return boundsOf([{ lat: south, lng: west }, { lat: north, lng: east }, ...corners]);
}

const measured = new WeakMap<readonly LatLng[], MeasuredLine>();

function measuredOnce(points: readonly LatLng[]): MeasuredLine {
  const line = measured.get(points) ?? measureLine(points);
  measured.set(points, line);
  return line;
}

/** The line under a finger. Where several share a road, it is the route, which is drawn on top. */
export function lineAt(lines: readonly MapLine[], at: LatLng, zoom: number): MapLine | undefined {
  const mPerPx = (2 * Math.PI * EARTH_RADIUS_M * Math.cos(at.lat * RAD_PER_DEG)) / (WORLD_PX_AT_ZOOM_0 * 2 ** zoom);
  return lines
    .map((line) => ({
      line,
      offPx: nearestOnLine(measuredOnce(line.points), at).offM / mPerPx - Number(line.kind === 'route'),
    }))
    .filter(({ offPx }) => offPx <= FINGER_PX)
    .sort((a, b) => a.offPx - b.offPx)[0]?.line;
}
