import { type Bounds, boundsOf, type LatLng } from '@scenic/core/geo/latLng';
import { RAD_PER_DEG } from '@scenic/core/geo/measure';

/** The route fills this share of the plate. */
const FILL = 0.78;
const MIN_SIDE_DEG = 0.01;

/** Web Mercator's north axis, in the same measure as degrees of longitude. */
const northOf = (lat: number) => Math.asinh(Math.tan(lat * RAD_PER_DEG)) / RAD_PER_DEG;
const latOf = (north: number) => Math.atan(Math.sinh(north * RAD_PER_DEG)) / RAD_PER_DEG;

export interface Plate {
  bounds: Bounds;
  /** Where a point falls, from the top left corner. */
  place: (point: LatLng) => { x: number; y: number };
}

/** A square piece of the map around the points, `size` across. */
export function plateAround(points: readonly LatLng[], size: number): Plate {
  const [west, south, east, north] = boundsOf(points);
  const side = Math.max(MIN_SIDE_DEG, east - west, northOf(north) - northOf(south)) / FILL;
  const left = (west + east - side) / 2;
  const top = (northOf(south) + northOf(north) + side) / 2;
  return {
    bounds: [left, latOf(top - side), left + side, latOf(top)],
    place: ({ lat, lng }) => ({ x: ((lng - left) / side) * size, y: ((top - northOf(lat)) / side) * size }),
  };
}
