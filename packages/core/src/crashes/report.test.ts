import * as v from 'valibot';
import { expect, test } from 'vitest';
import { CrashReportSchema, scrubError } from './report';

const message = 'No route from 42.5563,1.5331 for ana@example.com\n    at home.js:1:1';

test.each([
  ['V8', `TypeError: ${message}\n    at draw (https://club.example/app/_expo/index-ab12.js?token=SECRET:10:20)`],
  ['Hermes', `TypeError: ${message}\n    at draw (address at /Users/ana/app/index-ab12.js:10:20)`],
  ['Safari', 'draw@https://club.example/app/_expo/index-ab12.js:10:20\nforEach@[native code]'],
])('a report from %s keeps the place in the code and nothing about the driver', (_engine, stack) => {
  const scrubbed = scrubError(Object.assign(new TypeError(message), { stack }));
  expect(scrubbed).toEqual({ type: 'TypeError', frames: ['draw index-ab12.js:10:20'] });
  expect(v.is(CrashReportSchema, { ...scrubbed, platform: 'web', version: '0.1.0' })).toBe(true);
});
