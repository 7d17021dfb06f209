const MS_PER_MIN = 60_000;

/** `2027-07-14T10:00`: what the device's clock shows at that moment, with no zone. `new Date` reads it back. */
export const wallClockOf = (when: Date): string =>
  new Date(when.getTime() - when.getTimezoneOffset() * MS_PER_MIN).toISOString().slice(0, 16);
