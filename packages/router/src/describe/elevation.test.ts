import { seededRandom } from '@scenic/core/random';
import { ascentOf } from '@scenic/core/routing/ascent';
import type { Span } from '@scenic/core/routing/directions';
import { expect, test } from 'vitest';
import { cleanElevation } from './elevation';

function profileOf(lengthM: number, groundAt: (atM: number) => number, offGround: Span[] = []) {
  const pointAtM = Float64Array.from({ length: lengthM / 100 + 1 }, (_, i) => i * 100);
  return cleanElevation({ pointAtM, pointHeightM: Float32Array.from(pointAtM, groundAt), offGround, gaps: [] });
}

const ridge = (atM: number) => 2000 + Math.max(0, 400 - Math.abs(atM - 2500) / 3.75);

test('R11: a tunnel runs straight under a ridge, and a viaduct straight over a gorge', () => {
  const structure = [{ fromM: 1000, toM: 4000 }];
  expect(ascentOf(profileOf(5000, ridge))).toBeGreaterThan(340);
  expect(ascentOf(profileOf(5000, ridge, structure))).toBe(0);
  expect(ascentOf(profileOf(5000, (atM) => 4000 - ridge(atM), structure))).toBe(0);
});

test('R11: a line that starts or ends inside a tunnel does not climb the hill above', () => {
  expect(new Set(profileOf(2500, ridge, [{ fromM: 1000, toM: 2500 }]))).toEqual(new Set([2000]));
  expect(new Set(profileOf(2500, (atM) => ridge(atM + 2500), [{ fromM: 0, toM: 1500 }]))).toEqual(new Set([2000]));
  expect(new Set(profileOf(1500, (atM) => ridge(atM + 1000), [{ fromM: 0, toM: 1500 }]))).toEqual(new Set([2000]));
});

test.each([1, 2, 3, 4, 5])('R12: terrain noise adds little to a steady climb (seed %i)', (seed) => {
  const random = seededRandom(seed);
  const ascentM = ascentOf(profileOf(22_000, (atM) => 1000 + (580 * atM) / 22_000 + 30 * random() - 15));
  expect(Math.abs(ascentM! - 580)).toBeLessThan(40);
});

test('a level road stays nearly level under noise, and rolling hills keep their climbs', () => {
  const random = seededRandom(1);
  expect(ascentOf(profileOf(20_000, () => 100 + 10 * random() - 5))).toBeLessThan(10);
  expect(ascentOf(profileOf(20_000, (atM) => 100 - 25 * Math.cos((atM / 4000) * 2 * Math.PI)))).toBeGreaterThan(230);
});

test('R13: a void is filled, and a region without terrain is unknown', () => {
  expect(profileOf(200, (atM) => [900, NaN, 910][atM / 100])).toEqual([900, 905, 910]);
  expect(profileOf(200, () => NaN)).toEqual([null, null, null]);
  expect(ascentOf([null, null, null])).toBeNull();
});

test('a long stretch without terrain stays unknown, and the jump across it is no climb', () => {
  const elevation = profileOf(9000, (atM) => (atM < 2000 ? 100 : atM > 7000 ? 900 : NaN));
  expect([elevation[10], elevation[45], elevation[80]]).toEqual([100, null, 900]);
  expect(ascentOf(elevation)).toBe(0);
});
