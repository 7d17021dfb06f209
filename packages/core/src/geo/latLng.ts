import * as v from 'valibot';

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export const LatLngSchema = v.object({ lat: LatitudeSchema, lng: LongitudeSchema });
export type LatLng = v.InferOutput<typeof LatLngSchema>;

export const HeadingDegSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(360));

/** West, south, east, north: the order that GeoJSON and MapLibre use. */
export const BoundsSchema = v.tuple([LongitudeSchema, LatitudeSchema, LongitudeSchema, LatitudeSchema]);
export type Bounds = v.InferOutput<typeof BoundsSchema>;

export function boundsOf(points: Iterable<LatLng>): Bounds {
  const bounds: Bounds = [180, 90, -180, -90];
  for (const { lat, lng } of points) {
    bounds[0] = Math.min(bounds[0], lng);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lng);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function isInBounds({ lat, lng }: LatLng, [west, south, east, north]: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
