import { type DayRange, MINUTES_PER_DAY, type Period } from '@scenic/router';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const EVERY_DAY = 0b1111111;

/** The map does not date these, so they stand for what is usual on a European mountain road. */
const USUAL: Record<string, string> = {
  winter: 'nov 15-apr 30',
  spring: 'mar-may',
  summer: 'may 1-nov 14',
  autumn: 'sep-nov',
  sunrise: '07:00',
  dawn: '06:30',
  sunset: '19:00',
  dusk: '19:30',
  '24/7': '00:00-24:00',
};
const USUAL_WORDS = new RegExp(Object.keys(USUAL).join('|'), 'g');

const MONTH = `(${MONTHS.join('|')})[a-z]*`;
const YEAR = String.raw`(?:(\d{4}) ?)?`;
const DAY = String.raw`(\d\d?)(?!:?\d)`;
const DATES = new RegExp(`^${YEAR}${MONTH}(?: ?${DAY})?(?:-(?:${YEAR}${MONTH}(?: ?${DAY})?|${DAY}))?`);
const WEEKDAY = `(${WEEKDAYS.join('|')})[a-z]*`;
const DAYS = new RegExp(`^${WEEKDAY}(?:-${WEEKDAY})?`);
const HOURS = /^(\d\d?)(?:[:.](\d\d))?h?-(\d\d?)(?:[:.](\d\d))?h?/;
const HOLIDAYS = /^[ps]h\b/;
const OFF = /^(off|closed)$/;

function dayRange([, year, month, day, endYear, endMonth, endDay, sameMonthDay]: string[]): DayRange {
  const dateOf = (name: string, dayOfMonth: number) => (MONTHS.indexOf(name) + 1) * 100 + dayOfMonth;
  const from = dateOf(month, Number(day ?? 1));
  const to = endMonth ? dateOf(endMonth, Number(endDay ?? 31)) : dateOf(month, Number(sameMonthDay ?? day ?? 31));
  if (!year && !endYear) return [from, to];
  const yearsApart = to < from ? 1 : 0;
  const firstYear = year ? Number(year) : Number(endYear) - yearsApart;
  return [firstYear * 10_000 + from, (endYear ? Number(endYear) : firstYear + yearsApart) * 10_000 + to];
}

function weekdayBits([, first, last = first]: string[]): number {
  const [from, to] = [WEEKDAYS.indexOf(first), WEEKDAYS.indexOf(last)];
  const fromOn = EVERY_DAY & ~((1 << from) - 1);
  const untilTo = (2 << to) - 1;
  return from <= to ? fromOn & untilTo : fromOn | untilTo;
}

function minuteRange([, hour, minute = '0', endHour, endMinute = '0']: string[]): [number, number] {
  const [from, to] = [Number(hour) * 60 + Number(minute), Number(endHour) * 60 + Number(endMinute)];
  return [from, to <= from ? to + MINUTES_PER_DAY : to];
}

interface Draft {
  dates?: DayRange[];
  weekdays?: number;
  minutes?: [number, number][];
}

/** One rule such as `Apr-Oct Sa,Su 08:00-20:00`. After a comma, days that follow hours begin another period. */
function parseRule(rule: string): { periods: Period[]; isOff: boolean } | null {
  const periods: Draft[] = [{}];
  const current = () => periods[periods.length - 1];
  const forDays = () => (current().minutes ? periods[periods.push({}) - 1] : current());
  let rest = rule.trim();
  while (rest && !OFF.test(rest)) {
    let match: RegExpExecArray | null;
    if ((match = DATES.exec(rest))) (forDays().dates ??= []).push(dayRange(match));
    else if ((match = DAYS.exec(rest))) forDays().weekdays = (forDays().weekdays ?? 0) | weekdayBits(match);
    // Holidays differ from one district to the next, and we have no calendar of them.
    else if ((match = HOLIDAYS.exec(rest))) forDays().weekdays ??= 0;
    else if ((match = HOURS.exec(rest))) (current().minutes ??= []).push(minuteRange(match));
    else return null;
    rest = rest.slice(match[0].length).replace(/^[\s,:]+/, '');
  }
  return { periods: periods.filter((period) => Object.keys(period).length > 0), isOff: OFF.test(rest) };
}

export interface Times {
  readonly during?: Period[];
  readonly except?: Period[];
}

/** Reads the times of a conditional tag. Null if it depends on anything else: a weight, snow, a permit. */
export function parseTimes(condition: string): Times | null {
  const text = condition
    .toLowerCase()
    .replace(/"[^"]*"|[()]/g, ' ')
    .replace(/\band\b/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–] ?/g, '-')
    .replace(
      /(\d{4})-(0[1-9]|1[0-2])-(\d\d)/g,
      (_, year: string, month: string, day: string) => `${year} ${MONTHS[Number(month) - 1]} ${day}`,
    )
    .replace(USUAL_WORDS, (word) => USUAL[word]);
  const rules = text.split(';').map(parseRule);
  if (rules.includes(null)) return null;
  const [during, except] = [false, true].map((isOff) =>
    rules.flatMap((rule) => (rule?.isOff === isOff ? rule.periods : [])),
  );
  if (during.length + except.length === 0) return null;
  return { ...(during.length > 0 && { during }), ...(except.length > 0 && { except }) };
}
