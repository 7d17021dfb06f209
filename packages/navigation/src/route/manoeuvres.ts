import type { Step } from '@scenic/core/routing/directions';

/** A step with what its neighbours say about it. */
export interface Manoeuvre extends Step {
  /** The `arrive` that ends the route. */
  isEnd?: boolean;
  /** Where a roundabout is left; otherwise `atM`. */
  doneAtM: number;
}

export function manoeuvresOf(steps: readonly Step[]): Manoeuvre[] {
  return steps.map((step, i) => {
    const [before, after] = [steps[i - 1] as Step | undefined, steps.at(i + 1)];
    const isRing = step.type === 'roundabout' && after?.type === 'exit roundabout';
    const manoeuvre: Manoeuvre = { ...step, doneAtM: isRing ? after.atM : step.atM };
    if (step.type === 'arrive' && !after) manoeuvre.isEnd = true;
    if (step.type === 'exit roundabout' && before?.type === 'roundabout') {
      const { exit, modifier, turnDeg, drivingSide } = before;
      Object.assign(manoeuvre, { exit, modifier, turnDeg, drivingSide });
    }
    return manoeuvre;
  });
}

export const roadNumberOf = ({ ref }: Step): string | undefined => ref?.split(';')[0].trim() || undefined;
