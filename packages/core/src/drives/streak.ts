/** A shorter drive earns its points, and leaves the streak as it is. */
export const STREAK_DRIVE_KM = 5;

const DAY_MS = 86_400_000;

export interface Streak {
  /** The days in a row that end on `lastDate`. */
  days: number;
  longestDays: number;
  lastDate: string | null;
}

/** The date on the wall at that instant, as `2027-03-28`. */
export function localDate(atMs: number, timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  const { year, month, day } = Object.fromEntries(parts.formatToParts(atMs).map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}

/** Dates are counted, never hours, so a day of 23 or 25 hours is a day like any other. */
const daysBetween = (earlier: string, later: string): number => (Date.parse(later) - Date.parse(earlier)) / DAY_MS;

/** From the local dates of all drives that count, in any order. */
export function streakOf(dates: readonly string[]): Streak {
  let streak: Streak = { days: 0, longestDays: 0, lastDate: null };
  for (const date of [...new Set(dates)].sort()) {
    const days = streak.lastDate && daysBetween(streak.lastDate, date) === 1 ? streak.days + 1 : 1;
    streak = { days, longestDays: Math.max(days, streak.longestDays), lastDate: date };
  }
  return streak;
}

/** A streak stands until the end of the day after its last drive. */
export const hasLapsed = (lastDate: string, today: string): boolean => daysBetween(lastDate, today) > 1;
