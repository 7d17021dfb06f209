import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import type { FoundPlace } from '@scenic/core/places/place';
import { houseKeyOf, spellingsOf } from '@scenic/core/places/words';
import type { Language } from '@scenic/core/profile/settings';
import type { Candidate } from './candidates';
import { matchCost } from './match';
import type { Phrase } from './phrase';

export interface Ranked {
  readonly place: FoundPlace;
  /** How well the words fit, and that together with importance and distance. Less is better. */
  readonly matchCost: number;
  readonly cost: number;
}

export interface Ranking {
  readonly phrases: readonly Phrase[];
  readonly allowTypo: boolean;
  readonly near?: LatLng;
  readonly language?: Language;
}

const POINTS = { perImportance: 0.35, perDoubledDistance: 5, otherName: 3, house: 8, missingHouse: 10 };
const DISTANCE_UNIT_M = 2000;
/** A street and its car park, or a summit and its viewpoint, are one answer. */
const SAME_PLACE_M = 250;

export const localName = ({ name, otherNames }: Pick<Candidate, 'name' | 'otherNames'>, language?: Language): string =>
  (language && otherNames?.[language]) || name;

/** The house that the phrase names, or else the place itself. */
function placeFor(candidate: Candidate, { house }: Phrase, language?: Language) {
  const { placeId, kind, town, lat, lng } = candidate;
  const place: FoundPlace = { placeId, name: localName(candidate, language), kind, town, lat, lng };
  if (!house) return { place, cost: 0 };
  if (kind !== 'street') return { place, cost: 2 * POINTS.missingHouse };
  const digits = parseInt(house.key);
  const found = candidate.houses?.find(([number]) => parseInt(number) === digits && houseKeyOf(number) === house.key);
  if (!found) return { place, cost: POINTS.missingHouse };
  const name = house.comesFirst ? `${found[0]} ${place.name}` : `${place.name} ${found[0]}`;
  const address: FoundPlace = {
    placeId: `${placeId}-${house.key}`,
    name,
    kind: 'address',
    town,
    lat: found[1],
    lng: found[2],
  };
  return { place: address, cost: -POINTS.house };
}

function bestReading(candidate: Candidate, { phrases, allowTypo, near, language }: Ranking): Ranked | undefined {
  const names = [candidate.name, ...(Object.values(candidate.otherNames ?? {}) as string[])].map(spellingsOf);
  const town = spellingsOf(candidate.town ?? '').flat();
  const whereabouts = candidate.whereabouts.split(' ');
  let best: Ranked | undefined;
  for (const phrase of phrases) {
    const costs = names.flatMap((spellings, i) =>
      spellings.map(
        (name) => matchCost(phrase.words, { name, town, whereabouts }, allowTypo) + (i > 0 ? POINTS.otherName : 0),
      ),
    );
    const wordsCost = Math.min(...costs);
    if (wordsCost === Infinity) continue;
    const { place, cost: houseCost } = placeFor(candidate, phrase, language);
    // People drive far to a city, and seldom to a side street.
    const farness = near
      ? Math.log2(1 + distanceM(near, place) / DISTANCE_UNIT_M) * (1 - candidate.importance / 130)
      : 0;
    const cost =
      wordsCost + houseCost + POINTS.perDoubledDistance * farness - POINTS.perImportance * candidate.importance;
    if (!best || cost < best.cost) best = { place, cost, matchCost: wordsCost + Math.max(0, 2 * houseCost) };
  }
  return best;
}

export function rank(candidates: readonly Candidate[], ranking: Ranking): Ranked[] {
  const ranked = candidates
    .flatMap((candidate) => bestReading(candidate, ranking) ?? [])
    .sort((a, b) => a.cost - b.cost || a.place.placeId.localeCompare(b.place.placeId));
  return ranked.filter(
    ({ place }, i) =>
      !ranked.some(
        (other, j) => j < i && other.place.name === place.name && distanceM(other.place, place) < SAME_PLACE_M,
      ),
  );
}
