import type { PlaceKind, PoiCategory } from '@scenic/core/places/place';
import { POI_CATEGORIES } from '@scenic/core/places/place';
import type { Tags } from '../osm/types';

const byValue = (valuesByKind: Partial<Record<PlaceKind, string>>): ReadonlyMap<string | undefined, PlaceKind> =>
  new Map(
    Object.entries(valuesByKind).flatMap(([kind, values]) =>
      values.split(' ').map((value) => [value, kind as PlaceKind] as const),
    ),
  );

/** The first tag that matches decides, so a cafe on a summit is a cafe. */
const KINDS_BY_TAG = Object.entries({
  amenity: byValue({
    fuel: 'fuel',
    charger: 'charging_station',
    cafe: 'cafe',
    restaurant: 'restaurant',
    parking: 'parking',
    pub: 'pub biergarten',
    station: 'ferry_terminal',
    sight: 'monastery hospital',
  }),
  tourism: byValue({
    viewpoint: 'viewpoint',
    lodging: 'hotel motel guest_house hostel alpine_hut camp_site caravan_site',
    sight: 'attraction museum theme_park zoo',
  }),
  place: byValue({
    city: 'city',
    town: 'town',
    village: 'village',
    district: 'borough suburb quarter neighbourhood',
    hamlet: 'hamlet',
    locality: 'locality isolated_dwelling farm island islet square',
  }),
  mountain_pass: byValue({ pass: 'yes' }),
  natural: byValue({ pass: 'saddle', peak: 'peak volcano', sight: 'beach cape' }),
  historic: byValue({ sight: 'castle monument' }),
  water: byValue({ sight: 'lake reservoir' }),
  railway: byValue({ station: 'station' }),
  aeroway: byValue({ station: 'aerodrome' }),
});

const NOT_PUBLIC = /^(private|no|permit|residents|employees)$/;

export const isPoi = (kind: PlaceKind): kind is PoiCategory => (POI_CATEGORIES as readonly string[]).includes(kind);

export const isClosedToPublic = (tags: Tags): boolean =>
  NOT_PUBLIC.test(tags.access ?? '') || tags.disused === 'yes' || tags.abandoned === 'yes';

function servesDrivers(kind: PlaceKind, tags: Tags): boolean {
  if (kind === 'charger') return (tags.motorcar ?? (tags.bicycle && tags.bicycle !== 'no' ? 'no' : 'yes')) !== 'no';
  return kind !== 'parking' || !/^(garage_boxes|carports|sheds)$/.test(tags.parking ?? '');
}

/** Points of interest count without a name; everything else is only ever found by it. */
export function kindOf(tags: Tags): PlaceKind | undefined {
  for (const [key, kinds] of KINDS_BY_TAG) {
    const kind = kinds.get(tags[key]);
    if (!kind) continue;
    if (isPoi(kind) || kind === 'pub') {
      if (!isClosedToPublic(tags) && servesDrivers(kind, tags) && (tags.name || kind !== 'pub')) return kind;
    } else if (tags.name) return kind;
  }
  return undefined;
}

const BASE_IMPORTANCE: Partial<Record<PlaceKind, number>> = {
  city: 85,
  town: 70,
  village: 55,
  pass: 50,
  district: 42,
  hamlet: 38,
  peak: 30,
  sight: 30,
  viewpoint: 28,
  station: 26,
  street: 25,
  parking: 12,
  charger: 12,
  locality: 16,
};

export function importanceOf(kind: PlaceKind, tags: Tags = {}): number {
  const population = Number(tags.population) || 0;
  const renown =
    (tags.wikidata || tags.wikipedia ? 4 : 0) + Math.min(11, Math.max(0, 3 * Math.log10(population) - 8) || 0);
  return Math.round((BASE_IMPORTANCE[kind] ?? 20) + renown);
}
