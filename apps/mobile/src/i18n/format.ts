import type { Language, Units } from '@scenic/core/profile/settings';
import { KM_PER_MILE, M_PER_FOOT, M_PER_MILE, M_PER_YARD } from '@scenic/core/units';
import { countryName } from './countryNames';

export interface FormatOptions {
  language: Language;
  locale: string;
  units: Units;
  currency: string;
}

/** Everything goes in metric, and comes out in the driver's language and units. */
export interface Format {
  number(value: number, maxDecimals?: number): string;
  /** For a field that is typed in: no separator between thousands. */
  editable(value: number, maxDecimals: number): string;
  distance(metres: number): string;
  /** A height or an ascent. */
  height(metres: number): string;
  /** The bare figure, for a dial or a sign; `speedUnit` names it. */
  speedValue(kmh: number): number;
  speedUnit: string;
  speed(kmh: number): string;
  duration(seconds: number): string;
  percent(share: number): string;
  money(amount: number, decimals?: number): string;
  date(when: Date | number): string;
  dayAndMonth(when: Date | number): string;
  weekdayAndDay(when: Date | number): string;
  shortMonth(when: Date | number): string;
  time(when: Date | number): string;
  /** 1 is January. */
  month(month: number): string;
  country(code: string): string;
}

const HOUR_SYMBOL: Partial<Record<Language, string>> = { nl: 'u' };
const YARDS_UP_TO_M = M_PER_MILE / 5;

const withUnit = (figure: string | number, unit: string) => `${figure}\u00A0${unit}`;
const toNearest = (value: number, step: number) => Math.round(value / step) * step;

/** Unit symbols are written out here, since Hermes' `style: 'unit'` converts to other units on iOS. */
export function createFormat({ language, locale, units, currency }: FormatOptions): Format {
  const isMetric = units === 'km';
  const speedUnit = isMetric ? `km/${HOUR_SYMBOL[language] ?? 'h'}` : 'mph';
  const numberFormats: Intl.NumberFormat[] = [];

  const number = (value: number, maxDecimals = 0) =>
    (numberFormats[maxDecimals] ??= new Intl.NumberFormat(locale, { maximumFractionDigits: maxDecimals })).format(
      value,
    );
  const dateFormat = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (when: Date | number) => (format ??= new Intl.DateTimeFormat(locale, options)).format(when);
  };
  const monthName = dateFormat({ month: 'long' });
  const speedValue = (kmh: number) => Math.round(isMetric ? kmh : kmh / KM_PER_MILE);

  function distance(metres: number) {
    if (isMetric && metres < 995) return withUnit(number(toNearest(metres, 10)), 'm');
    if (!isMetric && metres < YARDS_UP_TO_M) return withUnit(number(toNearest(metres / M_PER_YARD, 10)), 'yd');
    const long = metres / (isMetric ? 1000 : M_PER_MILE);
    return withUnit(number(long, long < 10 ? 1 : 0), units);
  }

  function duration(seconds: number) {
    const allMinutes = Math.max(seconds > 0 ? 1 : 0, Math.round(seconds / 60));
    const minutes = withUnit(allMinutes % 60, 'min');
    if (allMinutes < 60) return minutes;
    const hours = withUnit(Math.floor(allMinutes / 60), HOUR_SYMBOL[language] ?? 'h');
    return allMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  return {
    number,
    distance,
    duration,
    speedValue,
    speedUnit,
    editable: (value, maximumFractionDigits) =>
      new Intl.NumberFormat(locale, { maximumFractionDigits, useGrouping: false }).format(value),
    speed: (kmh) => withUnit(speedValue(kmh), speedUnit),
    height: (metres) => (isMetric ? withUnit(number(metres), 'm') : withUnit(number(metres / M_PER_FOOT), 'ft')),
    percent: (share) => new Intl.NumberFormat(locale, { style: 'percent' }).format(share),
    money: (amount, decimals = 0) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }).format(amount),
    date: dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    dayAndMonth: dateFormat({ day: 'numeric', month: 'long' }),
    weekdayAndDay: dateFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    shortMonth: dateFormat({ month: 'short' }),
    time: dateFormat({ hour: 'numeric', minute: '2-digit' }),
    month: (month) => monthName(new Date(2001, month - 1, 15)),
    country: (code) => countryName(code, language),
  };
}
