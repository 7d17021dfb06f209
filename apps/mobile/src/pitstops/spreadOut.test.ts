import { expect, test } from 'vitest';
import { spreadOut } from './spreadOut';

test('neighbours share the marker of the better one until the map is zoomed in', () => {
  const [best, nextDoor, farOff] = [0.5, 0.502, 0.9].map((lng) => ({ lat: 0.5, lng }));
  expect(spreadOut([best, nextDoor, farOff], [0, 0, 1, 1])).toEqual([best, farOff]);
  expect(spreadOut([best, nextDoor, farOff], [0.495, 0.495, 0.505, 0.505])).toEqual([best, nextDoor, farOff]);
});
