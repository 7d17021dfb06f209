import * as v from 'valibot';
import { LatLngSchema } from './latLng';

/** One GPS reading. */
export const FixSchema = v.object({
  ...LatLngSchema.entries,
  atMs: v.pipe(v.number(), v.finite()),
  accuracyM: v.pipe(v.number(), v.minValue(0)),
  speedMps: v.nullish(v.number()),
  headingDeg: v.nullish(v.number()),
});
export type Fix = v.InferOutput<typeof FixSchema>;
