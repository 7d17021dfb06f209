import type { LatLng } from '@scenic/core/geo/latLng';
import { readingsOf, spellingsOf } from '@scenic/core/places/words';
import type { PlaceRow } from '@scenic/map-import';

/** Beside the plain words of its names, a place is indexed by these. Words hold none of the marks. */
export const TERM = {
  /** A whole name without its spaces, so that it does not matter where someone puts them. */
  whole: (letters: string): string => `=${letters}`,
  whereabouts: (word: string): string => `@${word}`,
  build: (buildId: number): string => `#build${buildId}`,
  cell: (row: number, column: number): string => `#${row}/${column}`,
  major: '#major',
} as const;

const MAJOR_IMPORTANCE = 50;
/** About 25 km. */
const CELL_DEG = 0.25;

const cellOf = ({ lat, lng }: LatLng) => [Math.floor(lat / CELL_DEG), Math.floor(lng / CELL_DEG)] as const;

export function cellTermsAround(position: LatLng): string[] {
  const [row, column] = cellOf(position);
  return [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => TERM.cell(row + north, column + east)));
}

/** People call a pass by their own word for one: `Ordino pass`. */
const PASS_WORDS = ['pass', 'col', 'passo', 'puerto', 'pas'];

/** The words that someone may type after the name, separated by spaces. */
export const whereaboutsOf = (place: PlaceRow): string =>
  [...new Set([...place.whereabouts.flatMap(spellingsOf).flat(), ...(place.kind === 'pass' ? PASS_WORDS : [])])].join(
    ' ',
  );

/** `words` go into the dictionary of the build; `terms` are those and the marks. */
export function termsOf(place: PlaceRow, whereabouts: string, buildId: number): { words: string[]; terms: string[] } {
  if (!place.name) return { words: [], terms: [] };
  const spellings = [place.name, ...(Object.values(place.otherNames ?? {}) as string[])].flatMap(spellingsOf);
  const nameWords = [
    ...spellings.flat().flatMap(readingsOf),
    ...spellings.flatMap((words) => readingsOf(words.join(''))).map(TERM.whole),
  ];
  const townWords = whereabouts ? whereabouts.split(' ') : [];
  const marks = [TERM.build(buildId), TERM.cell(...cellOf(place))];
  if (place.importance >= MAJOR_IMPORTANCE) marks.push(TERM.major);
  return {
    words: [...nameWords, ...townWords],
    terms: [...new Set([...nameWords, ...townWords.map(TERM.whereabouts), ...marks])],
  };
}
