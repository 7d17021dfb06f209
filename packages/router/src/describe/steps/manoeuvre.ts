import type { Step } from '@scenic/core/routing/directions';

export type Modifier = NonNullable<Step['modifier']>;
export type Manoeuvre = Pick<Step, 'type' | 'modifier'>;

export const STRAIGHT_DEG = 18;
const SLIGHT_DEG = 50;
const SHARP_DEG = 135;

export const bearing = (toTheRight: boolean): Modifier => (toTheRight ? 'slight right' : 'slight left');

/** A change of direction, positive to the right, in words. */
export function modifierOf(turnDeg: number): Modifier {
  const sizeDeg = Math.abs(turnDeg);
  if (sizeDeg < STRAIGHT_DEG) return 'straight';
  if (sizeDeg < SLIGHT_DEG) return bearing(turnDeg > 0);
  if (sizeDeg < SHARP_DEG) return turnDeg > 0 ? 'right' : 'left';
  return turnDeg > 0 ? 'sharp right' : 'sharp left';
}
