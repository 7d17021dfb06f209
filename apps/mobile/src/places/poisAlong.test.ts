import type { PoiAlong } from '@scenic/core/places/place';
import { expect, test } from 'vitest';
import { gapWarning, nextOfEach } from './poisAlong';

const poi = (placeId: string, category: PoiAlong['category'], alongM: number, openNow: boolean | null = null) =>
  ({ placeId, category, alongM, openNow }) as PoiAlong;

test('the overview has the next two of each kind that may be open', () => {
  const restaurants = [false, true, null, true].map((openNow, i) => poi(`r${i}`, 'restaurant', i, openNow));
  expect(nextOfEach([...restaurants, poi('f', 'fuel', 9000)]).map(({ placeId }) => placeId)).toEqual(['r1', 'r2', 'f']);
});

test('a gap is announced by its last station, then counted down, then forgotten', () => {
  const last = poi('f', 'fuel', 90_000);
  const gaps = [{ fromM: 90_000, toM: 210_000, lastPlaceId: 'f' }];
  expect(gapWarning([], gaps, 0)).toBeUndefined();
  expect(gapWarning([last], gaps, 40_000)).toEqual({ lengthM: 120_000, last });
  expect(gapWarning([], gaps, 100_000)).toEqual({ lengthM: 110_000 });
  expect(gapWarning([], gaps, 210_001)).toBeUndefined();
});
