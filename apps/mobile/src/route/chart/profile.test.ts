import { expect, test } from 'vitest';
import { profileOf, readingAt } from './profile';

test('a route without heights has no profile', () => {
  expect(profileOf({ elevation: [null, null, null] })).toBeNull();
});

test('a long profile is thinned, and keeps its ends, its summit figure and its voids', () => {
  const elevation = Array.from({ length: 5001 }, (_, i) => (i > 4000 && i < 4500 ? null : i === 777 ? 2408 : 900));
  const profile = profileOf({ elevation })!;
  expect(profile.points).toHaveLength(400);
  expect(profile.points.at(-1)).toEqual({ atM: 500_000, heightM: 900 });
  expect(profile.highestM).toBe(2408);
  expect(profile.points.some(({ heightM }) => heightM === null)).toBe(true);
});

test('a flat road stays low in its chart', () => {
  const { highestM, floorM, ceilingM } = profileOf({ elevation: [10, 12, 11] })!;
  expect((highestM - floorM) / (ceilingM - floorM)).toBeLessThan(0.2);
});

test('the cursor reads height and slope, also at the ends, and no slope beside a void', () => {
  expect(readingAt([100, 108, 116, 124, 132], 200)).toEqual({ heightM: 116, slope: 0.08 });
  expect(readingAt([100, 108, 116], 9999)).toEqual({ heightM: 116, slope: 0.08 });
  expect(readingAt([null, 108, 116], 100).slope).toBeNull();
});
