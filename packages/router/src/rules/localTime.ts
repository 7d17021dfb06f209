const MS_PER_QUARTER_HOUR = 900_000;

interface ZoneClock {
  readonly format: Intl.DateTimeFormat;
  quarter: number;
  offsetMs: number;
}

/** Making and asking a formatter costs more than a whole search, and offsets change only on the quarter hour. */
const clocks = new Map<string, ZoneClock>();

function clockOf(timeZone: string): ZoneClock {
  let clock = clocks.get(timeZone);
  if (!clock) {
    const numeric = 'numeric';
    const fields = { year: numeric, month: numeric, day: numeric, hour: numeric, minute: numeric } as const;
    const format = new Intl.DateTimeFormat('en-US', { timeZone, hourCycle: 'h23', ...fields });
    clocks.set(timeZone, (clock = { format, quarter: NaN, offsetMs: 0 }));
  }
  return clock;
}

/** What a wall clock in the zone reads at an instant, written as if it were UTC. */
export function toLocalMs(utcMs: number, timeZone: string): number {
  const clock = clockOf(timeZone);
  const quarter = Math.floor(utcMs / MS_PER_QUARTER_HOUR);
  if (quarter !== clock.quarter) {
    const startMs = quarter * MS_PER_QUARTER_HOUR;
    const [month, day, year, hour, minute] = clock.format.format(startMs).split(/\D+/).map(Number);
    clock.quarter = quarter;
    clock.offsetMs = Date.UTC(year, month - 1, day, hour, minute) - startMs;
  }
  return utcMs + clock.offsetMs;
}

const MIDDAY = 'T12:00';

/** A time without an offset is read on the zone's clocks, and a bare date means its midday. */
export function departureMs(departAt: string | undefined, timeZone: string): number {
  if (departAt === undefined) return Date.now();
  if (/T.*[Z+-]/.test(departAt)) return Date.parse(departAt.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
  const localMs = Date.parse(`${departAt}${departAt.includes('T') ? '' : MIDDAY}Z`);
  const guessMs = 2 * localMs - toLocalMs(localMs, timeZone);
  return localMs - (toLocalMs(guessMs, timeZone) - guessMs);
}
