import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOneSlipAway, respellingsOf } from './typos';

test('the respellings that are looked up are exactly those that the ranking accepts', () => {
  const word = fc.stringMatching(/^[abc]{1,5}$/);
  fc.assert(
    fc.property(word, word, (typed, meant) => {
      expect(respellingsOf(typed).includes(meant)).toBe(isOneSlipAway(typed, meant));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
