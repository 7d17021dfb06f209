import { houseKeyOf, wordsOf } from '@scenic/core/places/words';
import { LANGUAGES } from '@scenic/core/profile/settings';
import { iso31661 } from 'iso-3166';

const MAX_WORDS = 14;
const HOUSE_SUFFIX = /^(\p{L}|bis|ter)$/u;
const NUMBER_SIGN = /^(n|no|nr|num)$/;

export const isNumber = (word: string): boolean => /^\d/.test(word);

/** The words of a search, with `Landstrasse12` taken apart. */
export const typedWordsOf = (text: string): string[] =>
  wordsOf(text.replace(/(\p{L}{4})(\d)/gu, '$1 $2')).slice(0, MAX_WORDS);

/** One way to understand the words: a name and perhaps a town, with or without a house number. */
export interface Phrase {
  readonly words: readonly string[];
  readonly house?: { readonly key: string; readonly comesFirst: boolean };
}

/** A number may be a house's, or belong to the name (`Rua 25 de Abril`), or be a postcode. */
export function phrasesOf(words: readonly string[]): Phrase[] {
  const phrases: Phrase[] = [{ words }];
  words.forEach((word, i) => {
    if (!isNumber(word)) return;
    const next = words[i + 1] ?? '';
    for (const end of HOUSE_SUFFIX.test(next) || isNumber(next) ? [i + 1, i + 2] : [i + 1]) {
      const start = i > 1 && NUMBER_SIGN.test(words[i - 1]) ? i - 1 : i;
      const house = { key: houseKeyOf(words.slice(i, end).join(' ')), comesFirst: i === 0 };
      if (end - start < words.length) phrases.push({ words: [...words.slice(0, start), ...words.slice(end)], house });
    }
  });
  return phrases;
}

/** Whether a place can be meant without having this word: it may be part of a house number. */
export function isOptional(words: readonly string[], i: number): boolean {
  if (words.every(isNumber)) return false;
  return (
    isNumber(words[i]) ||
    (HOUSE_SUFFIX.test(words[i]) && isNumber(words[i - 1] ?? '')) ||
    (NUMBER_SIGN.test(words[i]) && isNumber(words[i + 1] ?? ''))
  );
}

let countryNames: Set<string> | undefined;

/** Pasted addresses end in a country, which places are not indexed by. */
export function withoutCountry(words: readonly string[]): readonly string[] {
  countryNames ??= new Set([
    ...['uk', 'england', 'scotland', 'wales', 'usa'],
    ...LANGUAGES.flatMap((language) => {
      const names = new Intl.DisplayNames(language, { type: 'region' });
      return iso31661.map(({ alpha2 }) => wordsOf(names.of(alpha2) ?? '').join(''));
    }),
  ]);
  const start = words.findIndex((_, i) => i > 0 && countryNames!.has(words.slice(i).join('')));
  return start < 0 ? words : words.slice(0, start);
}
