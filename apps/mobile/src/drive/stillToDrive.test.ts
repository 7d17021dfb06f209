import { pointAt } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { expect, test } from 'vitest';
import { onDetour, stillToDrive } from './stillToDrive';
import { LINE, PLAN } from './testing/plan';
import type { DriveRequest } from './useStartDrive';

const stopAt = (atM: number, name: string) => ({ ...pointAt(LINE, atM), atM, name });
const waypoints = [
  stopAt(0, 'start'),
  stopAt(1000, 'visited'),
  stopAt(8000, 'skipped'),
  stopAt(9000, 'wanted'),
  stopAt(LINE.lengthM, 'end'),
];
const snapshot = { alongM: 5000, lastFix: null, doneStopsAtM: [1000, 8000], drivenM: 5100, topSpeedMps: 20 };
const resumed: DriveRequest = {
  plan: { ...PLAN, directions: { ...PLAN.directions, waypoints } },
  mode: 'drive',
  resumes: { id: 'drive', accountId: null, name: PLAN.name, timeZone: 'UTC', snapshot },
};

test('a resumed drive is checked from where it paused, with the stops that are still wanted', () => {
  const rest = stillToDrive(resumed);
  expect(distanceM(decodePolyline(rest.polyline)[0], pointAt(LINE, 5000))).toBeLessThan(1);
  expect(rest.waypoints.slice(1)).toMatchObject([{ name: 'wanted', atM: 4000 }, { name: 'end' }]);
});

test('on its detour it stays the same drive, at the start of the new line', () => {
  expect(onDetour(resumed, stillToDrive(resumed)).resumes).toMatchObject({
    id: 'drive',
    snapshot: { alongM: 0, doneStopsAtM: [], drivenM: 5100 },
  });
});
