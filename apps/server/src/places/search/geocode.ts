import type { LatLng } from '@scenic/core/geo/latLng';
import type { FoundPlace } from '@scenic/core/places/place';
import type { Language } from '@scenic/core/profile/settings';
import type { Db } from '../../db/schema';
import { selectCandidates } from './candidates';
import { parseCoordinates } from './coordinates';
import { CLEAN_MATCH_COST, WEAK_MATCH_COST } from './match';
import { phrasesOf, typedWordsOf, withoutCountry } from './phrase';
import { rank, type Ranked } from './rank';

export interface Search {
  readonly q: string;
  readonly near?: LatLng;
  readonly language?: Language;
}

const MIN_LETTERS = 2;
/** Nearly every shorter text is one slip away from some name. */
const MIN_LETTERS_FOR_TYPO = 4;

const isClean = (results: readonly Ranked[]) => results.some(({ matchCost }) => matchCost < CLEAN_MATCH_COST);

async function search(
  db: Db,
  buildId: number,
  words: readonly string[],
  { near, language }: Search,
): Promise<Ranked[]> {
  const phrases = phrasesOf(words);
  const asTyped = await selectCandidates(db, buildId, { words, near, allowTypo: false });
  const results = rank(asTyped, { phrases, near, language, allowTypo: false });
  if (isClean(results) || words.join('').length < MIN_LETTERS_FOR_TYPO) return results;
  const respelled = await selectCandidates(db, buildId, { words, near, allowTypo: true });
  const candidates = new Map([...asTyped, ...respelled].map((candidate) => [candidate.placeId, candidate]));
  return rank([...candidates.values()], { phrases, near, language, allowTypo: true });
}

/** The places that a text may mean, the likeliest first. Coordinates need no map. */
export async function geocode(db: Db, buildId: number | undefined, query: Search): Promise<FoundPlace[]> {
  const position = parseCoordinates(query.q, query.language);
  if (position) {
    const name = `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;
    return [{ placeId: `at${name.replace(' ', '')}`, name, kind: 'coordinates', town: null, ...position }];
  }
  const words = typedWordsOf(query.q);
  if (buildId === undefined || words.join('').length < MIN_LETTERS) return [];

  let results = await search(db, buildId, words, query);
  const shorter = isClean(results) ? words : withoutCountry(words);
  if (shorter !== words) {
    const others = await search(db, buildId, shorter, query);
    if (results.length === 0 || isClean(others)) results = others;
  }
  const worstCost = isClean(results) ? WEAK_MATCH_COST : Infinity;
  return results.filter(({ matchCost }) => matchCost <= worstCost).map(({ place }) => place);
}
