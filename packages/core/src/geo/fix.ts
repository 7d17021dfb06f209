import * as v from 'valibot';
import { LatLngSchema } from './latLng';
import { distanceM } from './measure';

/** One GPS reading. */
export const FixSchema = v.object({
  ...LatLngSchema.entries,
  atMs: v.pipe(v.number(), v.finite()),
  accuracyM: v.pipe(v.number(), v.minValue(0)),
  speedMps: v.nullish(v.number()),
  headingDeg: v.nullish(v.number()),
});
export type Fix = v.InferOutput<typeof FixSchema>;

/** No road vehicle is faster, and a receiver's error is seldom larger. */
export const REACH = { mps: 100, slackM: 100 } as const;

/** Whether a vehicle could have gone from one to the other in the time between them. */
export const isReachable = (a: Fix, b: Fix): boolean =>
  distanceM(a, b) <= (REACH.mps * Math.abs(b.atMs - a.atMs)) / 1000 + REACH.slackM;
