import * as v from 'valibot';
import { InstantSchema } from '../api/text';
import { inTimeOrder } from '../drives/track';
import { type Fix, isReachable } from '../geo/fix';
import { type LatLng, LatLngSchema } from '../geo/latLng';
import { distanceM } from '../geo/measure';

/** A fix must be better than this to count. */
export const HUNT_ACCURACY_M = 30;
export const MAX_HUNT_FIXES = 5000;

export const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export const STOPPING_PLACES = ['viewpoint', 'cafe', 'pub', 'restaurant', 'fuel', 'parking'] as const;

/** Facts about a stopping place, which the device words in its own language and units. */
export const PlaceClueSchema = v.object({
  type: v.literal('place'),
  kind: v.picklist(STOPPING_PLACES),
  /** Roughly, from the checkpoint before or from the start. */
  distanceM: v.number(),
  direction: v.picklist(COMPASS),
  town: v.nullable(v.string()),
  road: v.nullable(v.string()),
  /** Its name as in a crossword: `R·· L···`. */
  letters: v.nullable(v.string()),
});
export type PlaceClue = v.InferOutput<typeof PlaceClueSchema>;

export const ClueSchema = v.variant('type', [v.object({ type: v.literal('text'), text: v.string() }), PlaceClueSchema]);
export type Clue = v.InferOutput<typeof ClueSchema>;

/** All that a driver may know of a hunt. It has no place for an unreached checkpoint. */
export const HuntSchema = v.object({
  id: v.string(),
  /** Null where the app words it from the start's name. */
  title: v.nullable(v.string()),
  start: v.object({ ...LatLngSchema.entries, name: v.nullable(v.string()) }),
  endsAt: InstantSchema,
  points: v.number(),
  checkpointCount: v.number(),
  /** A count: 0 until the first is found. */
  reachedIndex: v.number(),
  reached: v.array(v.object({ ...LatLngSchema.entries, name: v.nullable(v.string()), clue: ClueSchema })),
  nextClue: v.nullable(ClueSchema),
  finishedAt: v.nullable(InstantSchema),
});
export type Hunt = v.InferOutput<typeof HuntSchema>;

export interface HuntState {
  reachedIndex: number;
  lastFix: Fix | null;
  finishedAtMs: number | null;
}

/** Checkpoints count only in order. Fixes that were judged before are passed over, so a retry changes nothing. */
export function advanceHunt(
  checkpoints: readonly (LatLng & { radiusM: number })[],
  state: HuntState,
  fixes: readonly Fix[],
): HuntState {
  let { reachedIndex, lastFix, finishedAtMs } = state;
  for (const fix of inTimeOrder(fixes)) {
    if (finishedAtMs !== null) break;
    if (fix.accuracyM >= HUNT_ACCURACY_M || (lastFix && fix.atMs <= lastFix.atMs)) continue;
    const next = checkpoints[reachedIndex];
    // After a jump, a position counts only once another fix agrees with it.
    if (distanceM(fix, next) <= next.radiusM && (!lastFix || isReachable(lastFix, fix))) reachedIndex++;
    if (reachedIndex === checkpoints.length) finishedAtMs = fix.atMs;
    lastFix = fix;
  }
  return { reachedIndex, lastFix: finishedAtMs === null ? lastFix : null, finishedAtMs };
}
