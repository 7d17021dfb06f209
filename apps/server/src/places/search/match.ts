import { readingsOf } from '@scenic/core/places/words';
import { isNumber } from './phrase';
import { isOneSlipAway } from './typos';

/** What a place can be called by: the words of one name, of its town, and of whatever else is around. */
export interface Wording {
  readonly name: readonly string[];
  readonly town: readonly string[];
  readonly whereabouts: readonly string[];
}

/** How far typed words are from a wording, in points. A village and a street of one name are about ten apart. */
const COST = {
  typo: 18,
  partOfName: 20,
  restOfName: 25,
  unfinishedTown: 8,
  otherTown: 8,
  ownTown: 2,
  respaced: 2,
  reordered: 4,
};

/** Below this, every word was found as typed and made up a whole name. */
export const CLEAN_MATCH_COST = COST.typo;
/** Above this, a match rests on a word or two such as `la`, and is noise beside a clean one. */
export const WEAK_MATCH_COST = COST.partOfName + 0.9 * COST.restOfName;

const isSame = (typed: string, word: string) =>
  typed === word || readingsOf(typed).includes(word) || readingsOf(word).includes(typed);

const isSlip = (typed: string, word: string) =>
  !isNumber(typed) &&
  (isOneSlipAway(typed, word) ||
    readingsOf(typed).some((long) => isOneSlipAway(long, word)) ||
    // A slip inside the short form: `hauptsrt`.
    (/str(asse|aat)$/.test(word) && isOneSlipAway(typed, word.replace(/(asse|aat)$/, ''))));

function whereaboutsCost(typed: string, isLast: boolean, { town, whereabouts }: Wording, allowTypo: boolean): number {
  const costIn = (words: readonly string[]) => {
    if (words.some((word) => isSame(typed, word))) return 0;
    if (isLast && !isNumber(typed) && words.some((word) => word.startsWith(typed))) return COST.unfinishedTown;
    return allowTypo && words.some((word) => isSlip(typed, word)) ? COST.typo : Infinity;
  };
  return Math.min(COST.ownTown + costIn(town), (isNumber(typed) ? 0 : COST.otherTown) + costIn(whereabouts));
}

/** Some run of the typed words spells the whole name, wherever the spaces are; the others say where it is. */
function wholeNameCost(
  typed: readonly string[],
  name: string,
  elsewhere: readonly number[],
  allowTypo: boolean,
): number {
  let best = Infinity;
  for (let start = 0, beforeCost = 0; start < typed.length && beforeCost < best; beforeCost += elsewhere[start++]) {
    for (let end = start + 1; end <= typed.length; end++) {
      const run = typed.slice(start, end).join('');
      const cost = isSame(run, name) ? 0 : allowTypo && isSlip(run, name) ? COST.typo : Infinity;
      best = Math.min(
        best,
        elsewhere.slice(end).reduce((sum, each) => sum + each, beforeCost + cost + COST.respaced),
      );
    }
  }
  return best;
}

/** Each typed word is one of the name's, in any order, or says where it is. */
function wordByWordCost(
  typed: readonly string[],
  name: readonly string[],
  elsewhere: readonly number[],
  allowTypo: boolean,
): number {
  const unused = new Set(name.keys());
  const find = (test: (word: string) => boolean) => [...unused].find((i) => test(name[i]));
  let [cost, matchedLetters, previous] = [0, 0, -1];
  for (const [position, word] of typed.entries()) {
    let found = find((other) => isSame(word, other));
    let letters = found === undefined ? 0 : name[found].length;
    if (found === undefined && elsewhere[position] > COST.otherTown) {
      if (position === typed.length - 1) [found, letters] = [find((other) => other.startsWith(word)), word.length];
      if (found === undefined && allowTypo && (found = find((other) => isSlip(word, other))) !== undefined) {
        [cost, letters] = [cost + COST.typo, name[found].length];
      }
    }
    if (found === undefined) {
      cost += elsewhere[position];
      continue;
    }
    if (found < previous) cost += COST.reordered;
    unused.delete(found);
    [matchedLetters, previous] = [matchedLetters + letters, found];
  }
  if (matchedLetters === 0) return Infinity;
  const missingShare = 1 - matchedLetters / name.join('').length;
  return missingShare > 0 ? cost + COST.partOfName + COST.restOfName * missingShare : cost;
}

/** Infinity where the words do not fit. */
export function matchCost(typed: readonly string[], wording: Wording, allowTypo: boolean): number {
  const elsewhere = typed.map((word, i) => whereaboutsCost(word, i === typed.length - 1, wording, allowTypo));
  const cost = Math.min(
    wordByWordCost(typed, wording.name, elsewhere, allowTypo),
    wholeNameCost(typed, wording.name.join(''), elsewhere, allowTypo),
  );
  return cost < 2 * COST.typo + COST.partOfName + COST.restOfName / 3 ? cost : Infinity;
}
