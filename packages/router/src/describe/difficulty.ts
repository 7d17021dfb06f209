import { ELEVATION_STEP_M } from '@scenic/core/routing/directions';
import type { Difficulty } from '@scenic/core/routing/options';

export interface Demands {
  readonly hairpins: number;
  readonly bendsPerKm: number;
  /** The gradient of the steepest two kilometres, up or down. */
  readonly steepestPct: number;
  readonly unpavedKm: number;
}

/** One measure that reaches a level's mark puts the route at that level. */
const RUBRIC: readonly [Difficulty, Demands][] = [
  ['challenging', { hairpins: 10, bendsPerKm: 7, steepestPct: 11, unpavedKm: 3 }],
  ['moderate', { hairpins: 2, bendsPerKm: 3, steepestPct: 6.5, unpavedKm: 0.5 }],
];

const STEEP_OVER_M = 2000;

export function steepestPct(elevation: readonly (number | null)[]): number {
  const samples = STEEP_OVER_M / ELEVATION_STEP_M;
  let steepestM = 0;
  for (let i = 1; i < elevation.length; i++) {
    const from = elevation[Math.max(0, i - samples)];
    const to = elevation[i];
    if (from !== null && to !== null) steepestM = Math.max(steepestM, Math.abs(to - from));
  }
  return (100 * steepestM) / STEEP_OVER_M;
}

export function difficultyOf(demands: Demands): Difficulty {
  const measures = Object.keys(demands) as (keyof Demands)[];
  return RUBRIC.find(([, marks]) => measures.some((measure) => demands[measure] >= marks[measure]))?.[0] ?? 'easy';
}
