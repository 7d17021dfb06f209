import type { Vehicle } from '@scenic/core/routing/options';
import { packAccess, type TimedAccess, type Timetable } from '@scenic/router';
import { bestAccess } from './access';

/** Access for both vehicles: the most that is ever allowed, and the times if it changes. */
export interface Permission {
  readonly atBest: number;
  readonly timetable?: Timetable;
}

const holdsAlways = ({ during, except }: TimedAccess): boolean => !during && !except;

export function permissionOf(rulesOf: (vehicle: Vehicle) => readonly TimedAccess[]): Permission {
  const [car, motorcycle] = [rulesOf('car'), rulesOf('motorcycle')].map((rules) =>
    rules.slice(rules.findLastIndex(holdsAlways)),
  );
  const timetable = { car, motorcycle };
  const changes = [car, motorcycle].some((rules) => rules.some(({ access }) => access !== rules[0].access));
  return { atBest: packAccess((vehicle) => bestAccess(timetable[vehicle])), ...(changes && { timetable }) };
}
