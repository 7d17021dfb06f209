import type { Vehicle } from '@scenic/core/routing/options';
import type { Access } from '../graph/access';

/** Both ends count. A range whose end is below its start wraps round the year. */
export type DayRange = readonly [from: number, to: number];

/** A recurring time. Each part that is given must hold. */
export interface Period {
  /** Days of the year as `MMDD`, or single days as `YYYYMMDD`. */
  readonly dates?: readonly DayRange[];
  /** One bit a day, from Monday up. */
  readonly weekdays?: number;
  /** From midnight, the end left out. An end past 1440 runs into the next day. */
  readonly minutes?: readonly (readonly [from: number, to: number])[];
}

export interface TimedAccess {
  readonly access: Access;
  /** Undefined: always. */
  readonly during?: readonly Period[];
  readonly except?: readonly Period[];
}

/** For each vehicle, the last rule that holds decides. */
export type Timetable = Record<Vehicle, readonly TimedAccess[]>;

/** Access that changes with the local time: of a road or turn, and of the barrier at the road's start. */
export interface Schedule {
  readonly road?: Timetable;
  readonly barrier?: Timetable;
}

export const MINUTES_PER_DAY = 1440;
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const FIRST_FULL_DATE = 10_000;

function coversDay({ dates, weekdays }: Period, day: number): boolean {
  const date = new Date(day * MS_PER_DAY);
  if (weekdays !== undefined && !(weekdays & (1 << ((date.getUTCDay() + 6) % 7)))) return false;
  const dayOfYear = (date.getUTCMonth() + 1) * 100 + date.getUTCDate();
  return (
    dates?.some(([from, to]) => {
      const today = from < FIRST_FULL_DATE ? dayOfYear : date.getUTCFullYear() * FIRST_FULL_DATE + dayOfYear;
      return from <= to ? today >= from && today <= to : today >= from || today <= to;
    }) ?? true
  );
}

function covers(period: Period, localMs: number): boolean {
  const day = Math.floor(localMs / MS_PER_DAY);
  if (!period.minutes) return coversDay(period, day);
  const minute = (localMs - day * MS_PER_DAY) / MS_PER_MINUTE;
  return period.minutes.some(
    ([from, to]) =>
      (minute >= from && minute < to && coversDay(period, day)) ||
      (minute + MINUTES_PER_DAY < to && coversDay(period, day - 1)),
  );
}

/** `localMs` is the wall clock's reading, written as if it were UTC. */
export function ruleAt(rules: readonly TimedAccess[], localMs: number): TimedAccess {
  const holds = (period: Period) => covers(period, localMs);
  for (let i = rules.length - 1; i > 0; i--) {
    if ((rules[i].during?.some(holds) ?? true) && !rules[i].except?.some(holds)) return rules[i];
  }
  return rules[0];
}

/** The next local time, within a year, at which `isWanted` holds. */
export function nextChangeMs(
  rules: readonly TimedAccess[],
  localMs: number,
  isWanted: (access: Access) => boolean,
): number | undefined {
  const periods = rules.flatMap(({ during = [], except = [] }) => [...during, ...except]);
  const edges = periods.flatMap(({ minutes = [] }) => minutes.flat().map((minute) => minute % MINUTES_PER_DAY));
  const minutes = [...new Set([0, ...edges])].sort((a, b) => a - b);
  const today = Math.floor(localMs / MS_PER_DAY);
  for (let day = today; day <= today + 366; day++) {
    for (const minute of minutes) {
      const atMs = day * MS_PER_DAY + minute * MS_PER_MINUTE;
      if (atMs > localMs && isWanted(ruleAt(rules, atMs).access)) return atMs;
    }
  }
  return undefined;
}
