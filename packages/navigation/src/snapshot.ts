import { FixSchema } from '@scenic/core/geo/fix';
import * as v from 'valibot';
import type { GuidedDirections } from './route/route';
import { type NavSettings, type NavState, startNavigation } from './state';
import { certainlyAt } from './track/match';
import { STANDSTILL } from './track/motion';

/** With the directions being followed, all that is needed to go on after a restart. Small enough to save often. */
export const SnapshotSchema = v.object({
  /** Null until the driver has reached the line. */
  alongM: v.nullable(v.number()),
  lastFix: v.nullable(FixSchema),
  doneStopsAtM: v.array(v.number()),
  drivenM: v.number(),
  topSpeedMps: v.number(),
});
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;

export const snapshotOf = ({ guesses, alongM, motion, doneStopsAtM, drivenM }: NavState): Snapshot => ({
  alongM: guesses.length > 0 ? alongM : null,
  lastFix: motion.fix,
  doneStopsAtM: [...doneStopsAtM],
  drivenM,
  topSpeedMps: motion.topSpeedMps,
});

export function resumeNavigation(directions: GuidedDirections, settings: NavSettings, snapshot: Snapshot): NavState {
  const { alongM, lastFix, doneStopsAtM, drivenM, topSpeedMps } = snapshot;
  return {
    ...startNavigation(directions, settings),
    ...(alongM !== null && { alongM, sureAtM: alongM, joinedAtM: alongM, guesses: certainlyAt(alongM) }),
    motion: { ...STANDSTILL, fix: lastFix, topSpeedMps },
    nowMs: lastFix?.atMs ?? 0,
    doneStopsAtM,
    drivenM,
  };
}
