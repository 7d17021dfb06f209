import { iso1A2Code } from '@rapideditor/country-coder';
import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import { MAP_PERKS, type MapPerk } from '@scenic/core/places/place';
import type { Tags } from '../osm/types';
import type { CarPark } from './carParks';
import { type Disc, indexDiscs } from './discs';
import type { PlaceRow, VenueRow } from './rows';

/** From the door to the edge of the car park, or to a charger. */
const SHORT_WALK_M = 100;
const MIN_ROAD_SCORE = 0.3;

/** 0 to 1: how good the best road within a few minutes of a position is. */
export type RoadScoreNear = (position: LatLng) => number;

export interface VenueCandidate {
  readonly place: PlaceRow;
  readonly perks: readonly MapPerk[];
}

const isYes = (value: string | undefined) => value !== undefined && !/^(no|limited|unknown)$/.test(value);

/** Only what the map states: a missing tag is never a perk. */
export function statedPerks(tags: Tags): MapPerk[] {
  const stated: Partial<Record<MapPerk, boolean>> = {
    motorcycleFriendly: isYes(tags['motorcycle:theme']) || isYes(tags.motorcycle_friendly),
    food: isYes(tags.food),
    outdoorSeating: isYes(tags.outdoor_seating) || isYes(tags.beer_garden) || tags.amenity === 'biergarten',
    realAle: isYes(tags.real_ale),
    rooms: isYes(tags.accommodation) || /^(hotel|guest_house)$/.test(tags.tourism ?? ''),
    wifi: /wlan|wifi|yes/.test(tags.internet_access ?? '') || isYes(tags.wifi),
    toilets: isYes(tags.toilets),
    wheelchair: isYes(tags.wheelchair),
    dogs: isYes(tags.dog),
  };
  return MAP_PERKS.filter((perk) => stated[perk]);
}

/** The pubs and cafes that have parking and lie near a good road. */
export function* proposeVenues(
  candidates: readonly VenueCandidate[],
  around: { carParks: readonly CarPark[]; chargers: readonly Disc[]; roadScoreNear: RoadScoreNear },
): Generator<VenueRow> {
  const [carParksAround, chargersAround] = [indexDiscs(around.carParks), indexDiscs(around.chargers)];
  for (const { place, perks } of candidates) {
    const walkM = (disc: Disc) => distanceM(place, disc) - disc.radiusM;
    const [carPark] = carParksAround(place, SHORT_WALK_M).sort((a, b) => walkM(a) - walkM(b));
    if (!carPark || walkM(carPark) > SHORT_WALK_M) continue;
    const roadScore = around.roadScoreNear(place);
    if (roadScore < MIN_ROAD_SCORE) continue;
    const found = new Set(perks);
    if (carPark.isFree) found.add('freeParking');
    if (chargersAround(place, SHORT_WALK_M).some((charger) => walkM(charger) <= SHORT_WALK_M)) found.add('charger');
    const { placeId: id, name, lat, lng, town, phone, website, openingHours } = place;
    yield {
      ...{ id, name, lat, lng, town, phone, website, openingHours, roadScore },
      kind: place.kind === 'pub' ? 'pub' : 'pitstop',
      country: iso1A2Code([lng, lat]) ?? undefined,
      parkingCapacity: carPark.capacity,
      perks: MAP_PERKS.filter((perk) => found.has(perk)),
    };
  }
}
