import * as v from 'valibot';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const TimeZoneSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(64),
  v.check(isTimeZone, 'Expected a time zone such as Europe/Madrid'),
);
