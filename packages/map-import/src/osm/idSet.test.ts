import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IdSet } from './idSet';

test('ids of any size and order are numbered densely, in ascending order', () => {
  const id = fc.oneof(
    fc.integer({ min: -70_000, max: 70_000 }),
    fc.integer({ min: 2 ** 33, max: 2 ** 33 + 99 }),
    fc.maxSafeInteger(),
  );
  fc.assert(
    fc.property(fc.array(id, { size: 'large' }), id, (ids, other) => {
      const set = new IdSet();
      const sorted = [...new Set(ids)].sort((a, b) => a - b);
      expect(ids.filter((each) => set.add(each))).toHaveLength(sorted.length);
      expect(set.assignIndexes()).toBe(sorted.length);
      expect([...sorted, other].map((each) => set.indexOf(each))).toEqual([...sorted.keys(), sorted.indexOf(other)]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
