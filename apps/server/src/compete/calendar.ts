export const DAY_MS = 86_400_000;

export interface Window {
  startsAt: Date;
  endsAt: Date;
}

/** What ended after this is still listed for those who took part. */
export const shownSince = (): Date => new Date(Date.now() - 7 * DAY_MS);

/** Windows of whole UTC months, counted from January. `ahead` 0 is the one that holds `at`. */
export function monthsWindow(at: Date, months: number, ahead = 0): Window {
  const first = (Math.floor(at.getUTCMonth() / months) + ahead) * months;
  const startOf = (month: number) => new Date(Date.UTC(at.getUTCFullYear(), month));
  return { startsAt: startOf(first), endsAt: startOf(first + months) };
}

/** Monday, 00:00 UTC. */
export const startOfWeek = (at: Date): Date =>
  new Date(Date.UTC(at.getUTCFullYear(), at.getUTCMonth(), at.getUTCDate() - ((at.getUTCDay() + 6) % 7)));
