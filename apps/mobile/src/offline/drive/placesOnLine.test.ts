import { measureLine } from '@scenic/core/geo/line';
import type { PoiAlong } from '@scenic/core/places/place';
import { expect, test } from 'vitest';
import { placesOnLine } from './placesOnLine';

const [a, b, c, d] = [0, 1, 2, 3].map((i) => ({ lat: 42 + i / 100, lng: 1 }));
const aside = { lat: 42.01, lng: 1.01 };
const planned = measureLine([a, b, c, d]);
const cafe = { placeId: 'cafe', alongM: planned.pointAtM[1] + 5, detourM: 40, openNow: true } as PoiAlong;
const visitsM = (...points: (typeof a)[]) =>
  placesOnLine([cafe], planned, measureLine(points)).map(({ alongM }) => alongM);

test('a place is listed wherever another line passes its turning', () => {
  expect(visitsM(d, c, b, a)).toEqual([2224]);
  expect(visitsM(a, b, c, b, a)).toEqual([1112, 3336]);
  expect(visitsM(a, aside, c, d)).toEqual([]);
});

test('a place keeps its detour, but is not said to be open', () => {
  expect(placesOnLine([cafe], planned, planned)).toMatchObject([{ detourM: 40, openNow: null }]);
});
