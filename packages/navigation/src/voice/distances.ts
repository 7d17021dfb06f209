import type { Units } from '@scenic/core/profile/settings';
import { M_PER_MILE, M_PER_YARD } from '@scenic/core/units';

export interface SpokenDistance {
  readonly value: number;
  readonly unit: 'metre' | 'kilometre' | 'yard' | 'mile';
}

const METRES = { metre: 1, kilometre: 1000, yard: M_PER_YARD, mile: M_PER_MILE };

const rungs = (unit: SpokenDistance['unit'], ...values: number[]) => values.map((value) => ({ value, unit }));

/** The figures that people say. Beyond the last, they say whole kilometres or miles. */
const LADDERS: Record<Units, SpokenDistance[]> = {
  km: [...rungs('metre', 30, 50, 80, 100, 150, 200, 250, 300, 400, 500, 600, 800), ...rungs('kilometre', 1, 1.5, 2)],
  mi: [...rungs('yard', 30, 50, 80, 100, 150, 200, 250, 300), ...rungs('mile', 0.25, 0.5, 0.75, 1, 1.5, 2)],
};

export const metresOf = ({ value, unit }: SpokenDistance): number => value * METRES[unit];

export function roundForSpeech(metres: number, units: Units): SpokenDistance {
  const ladder = LADDERS[units];
  const top = ladder[ladder.length - 1];
  if (metres > metresOf(top)) {
    const value = metres / METRES[top.unit];
    const step = value > 50 ? 5 : 1;
    return { value: Math.round(value / step) * step, unit: top.unit };
  }
  const errorM = (rung: SpokenDistance) => Math.abs(metresOf(rung) - metres);
  return ladder.reduce((best, rung) => (errorM(rung) < errorM(best) ? rung : best));
}
