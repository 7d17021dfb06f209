import { DirectionsRequestSchema, MAX_STOPS } from '@scenic/core/routing/requests';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  EMPTY_PLAN,
  listedPoints,
  type Plan,
  reordered,
  reversed,
  withoutPoint,
  withPoint,
  withShapingPoint,
  withStop,
} from './plan';

const at = (lng: number, name = String(lng)) => ({ lat: 46, lng, name });
const bend = (lng: number) => ({ lat: 46, lng, shaping: true });
const trip = (...via: Plan['via']): Plan => ({ ...EMPTY_PLAN, start: at(0), via, end: at(9) });
const order = (plan: Plan, changes: Partial<Plan>) => {
  const { start, via, end } = { ...plan, ...changes };
  return [start, ...via, end].map((point) => point?.lng ?? null);
};

test('a new stop goes between the two that it lies between', () => {
  const plan = trip(at(2), at(6));
  expect(order(plan, withStop(plan, at(4)))).toEqual([0, 2, 4, 6, 9]);
});

test('a ninth stop is refused, and shaping points do not count toward the eight', () => {
  const full = trip(...Array.from({ length: MAX_STOPS }, (_, i) => at(i + 0.5)));
  expect(withStop(full, at(4))).toEqual({});
  const shaped = trip(...Array.from({ length: MAX_STOPS }, (_, i) => bend(i + 0.5)));
  expect(withStop(shaped, at(4)).via).toHaveLength(MAX_STOPS + 1);
});

test('dragging the line bends the leg that was grabbed, wherever it is dropped', () => {
  const plan = trip(at(5));
  const routed = [0, 5000, 9000].map((atM) => ({ ...at(atM / 1000), atM }));
  expect(order(plan, withShapingPoint(plan, routed, 7000, at(1)))).toEqual([0, 5, 1, 9]);
  expect(order(plan, withShapingPoint(plan, routed, 100, at(8)))).toEqual([0, 8, 5, 9]);
});

test('a moved shaping point stays silent, and stops are numbered without it', () => {
  const plan = trip(bend(2), at(5));
  expect(withPoint(plan, 0, at(3)).via?.[0].shaping).toBe(true);
  expect(listedPoints(plan).map(({ mark, slot }) => [mark, slot])).toEqual([
    ['A', 'start'],
    ['1', 1],
    ['B', 'end'],
  ]);
});

test('removing an end promotes the stop next to it, with the bends before it gone', () => {
  const plan = trip(bend(1), at(3), at(6), bend(8));
  expect(order(plan, withoutPoint(plan, 'start'))).toEqual([3, 6, 8, 9]);
  expect(order(plan, withoutPoint(plan, 'end'))).toEqual([0, 1, 3, 6]);
  expect(order(trip(), withoutPoint(trip(), 'end'))).toEqual([0, null]);
});

test('any row can be moved to any place, the ends included', () => {
  const plan = trip(at(3), bend(4), at(6));
  expect(order(plan, reordered(plan, 2, 1))).toEqual([0, 6, 3, 9]);
  expect(order(plan, reordered(plan, 0, 99))).toEqual([3, 6, 9, 0]);
});

test('whatever the driver does, the server accepts the plan', () => {
  const lng = fc.integer({ min: 0, max: 9 });
  const edit = fc.oneof(
    lng.map((x) => (plan: Plan) => withStop(plan, at(x))),
    lng.map((x) => (plan: Plan) => withShapingPoint(plan, [], 0, at(x))),
    lng.map((row) => (plan: Plan) => reordered(plan, 0, row)),
    fc.constant(reversed),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 200, size: 'max' }), (edits) => {
      const { start, via, end } = edits.reduce((plan, change) => ({ ...plan, ...change(plan) }), trip());
      expect(v.is(DirectionsRequestSchema, { style: 'fastest', waypoints: [start, ...via, end] })).toBe(true);
    }),
    { seed: 1 },
  );
});
