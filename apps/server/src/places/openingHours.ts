import tzLookup from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import type { LatLng } from '@scenic/core/geo/latLng';
import type { OpeningWeek } from '@scenic/core/places/place';
import { toLocalMs } from '@scenic/router';
import OpeningHours, { type nominatim_object as Location } from 'opening_hours';
import { getTimes } from 'suncalc';

const MAX_CACHED_RULES = 5000;
const MINUTES_PER_DAY = 24 * 60;
const SUN_EVENT = /\((dawn|sunrise|sunset|dusk) ?([+-]) ?(\d\d):(\d\d)\)|\b(dawn|sunrise|sunset|dusk)\b/g;

/** Parsing takes far longer than asking, and most places share their hours with others. */
const rulesByText = new Map<string, OpeningHours | null>();

const clockTime = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
const minutesOf = (date: Date) => date.getHours() * 60 + date.getMinutes();

/** The library reads dates on this process's clocks, so it is given the date at which those show the place's time. */
function onPlaceClocks(utcMs: number, { lat, lng }: LatLng): Date {
  return new Date(new Date(toLocalMs(utcMs, tzLookup(lat, lng))).toISOString().slice(0, -1));
}

/** For the same reason, the library's own sunset would be hours off. Undefined in polar days and nights. */
function withSunTimes(hours: string, place: LatLng, nowMs: number): string | undefined {
  let isKnown = true;
  const fixed = hours.replace(SUN_EVENT, (_, shifted, sign = '+', byHours = 0, byMinutes = 0, plain) => {
    const instant = getTimes(new Date(nowMs), place.lat, place.lng)[shifted ?? plain];
    if (!(instant instanceof Date)) return String((isKnown = false));
    const shiftMs = Number(`${sign}1`) * (byHours * 60 + Number(byMinutes)) * 60_000;
    return clockTime(minutesOf(onPlaceClocks(instant.getTime() + shiftMs, place)));
  });
  return isKnown ? fixed : undefined;
}

function parse(hours: string, country: string, now: Date): OpeningHours | null {
  try {
    const rules = new OpeningHours(hours, { address: { country_code: country, state: '' } } as Location);
    rules.getState(now);
    return rules;
  } catch {
    return null;
  }
}

const knowsHolidaysByCountry = new Map<string, boolean>();

/** Asked once for each country, since the library prints a complaint each time that it lacks them. */
function knowsHolidays(country: string, now: Date): boolean {
  if (!knowsHolidaysByCountry.has(country)) knowsHolidaysByCountry.set(country, parse('PH off', country, now) !== null);
  return knowsHolidaysByCountry.get(country)!;
}

/** Takes public holidays out of lists of days, then drops the rules that are about them alone. */
const withoutHolidays = (hours: string) =>
  hours
    .replace(/(?<=Mo|Tu|We|Th|Fr|Sa|Su|\]) ?[,&] ?PH\b|\bPH, ?(?=[A-Z])/gi, '')
    .replace(/(^|[;,])[^;,]*\bPH\b[^;]*/gi, '')
    .replace(/^; */, '');

function rulesOf(stated: string, place: LatLng, nowMs: number): OpeningHours | null {
  const hours = withSunTimes(stated, place, nowMs);
  // School holidays differ from one region to the next.
  if (!hours || /\bSH\b/.test(hours)) return null;
  const country = /\bPH\b/i.test(hours) ? (iso1A2Code([place.lng, place.lat])?.toLowerCase() ?? '') : '';
  const key = `${country} ${hours}`;
  if (!rulesByText.has(key)) {
    if (rulesByText.size >= MAX_CACHED_RULES) rulesByText.clear();
    const now = new Date(nowMs);
    // Where the holidays are unknown, ordinary days are still worth knowing.
    rulesByText.set(key, parse(country && knowsHolidays(country, now) ? hours : withoutHolidays(hours), country, now));
  }
  return rulesByText.get(key) ?? null;
}

/** The library throws when its holiday tables run out, and on some rules only for certain dates. */
function ask<Answer>(
  hours: string | null,
  place: LatLng,
  nowMs: number,
  question: (rules: OpeningHours, now: Date) => Answer,
): Answer | null {
  const rules = hours ? rulesOf(hours, place, nowMs) : null;
  try {
    return rules && question(rules, onPlaceClocks(nowMs, place));
  } catch {
    return null;
  }
}

/** Null where the hours are missing, unreadable, or vague about this moment ("by appointment"). */
export function isOpenAt(hours: string | null, place: LatLng, nowMs: number): boolean | null {
  return ask(hours, place, nowMs, (rules, now) => (rules.getUnknown(now) ? null : rules.getState(now)));
}

export function openingWeek(hours: string, place: LatLng, nowMs: number): OpeningWeek | null {
  return ask(hours, place, nowMs, (rules, now) => {
    const dayStart = (day: number) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + day);
    return Array.from({ length: 7 }, (_, day) => {
      const [start, end] = [dayStart(day), dayStart(day + 1)];
      return {
        date: new Date(Date.UTC(start.getFullYear(), start.getMonth(), start.getDate())).toISOString().slice(0, 10),
        periods: rules.getOpenIntervals(start, end).map(([from, to, isVague]) => ({
          from: clockTime(minutesOf(from)),
          to: clockTime(to >= end ? MINUTES_PER_DAY : minutesOf(to)),
          isCertain: !isVague,
        })),
      };
    });
  });
}

export const withOpenNow = <Place extends LatLng & { openingHours: string | null }>(
  place: Place,
): Place & { openNow: boolean | null } => ({ ...place, openNow: isOpenAt(place.openingHours, place, Date.now()) });
