import * as v from 'valibot';
import { CountryCodeSchema } from '../geo/country';
import { LatLngSchema } from '../geo/latLng';
import type { FuelType } from '../profile/settings';
import type { Vehicle } from '../routing/options';

export const POI_CATEGORIES = ['fuel', 'charger', 'cafe', 'restaurant', 'viewpoint', 'parking'] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

export const SETTLEMENT_KINDS = ['city', 'town', 'village', 'district', 'hamlet'] as const;
export type SettlementKind = (typeof SETTLEMENT_KINDS)[number];

export const PLACE_KINDS = [
  ...POI_CATEGORIES,
  ...SETTLEMENT_KINDS,
  'pub',
  'lodging',
  'sight',
  'station',
  'pass',
  'peak',
  'locality',
  'street',
  'address',
  'coordinates',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A stretch this long without fuel is worth a warning: about half of a small tank, or a car's reserve. */
export const FUEL_GAP_M: Record<Vehicle, number> = { car: 100_000, motorcycle: 80_000 };

export type RefuelCategory = 'fuel' | 'charger';
export const refuelCategoryOf = (fuelType: FuelType): RefuelCategory => (fuelType === 'electric' ? 'charger' : 'fuel');

/** The app opens these, so nothing else may pass: no `javascript:`, no `intent:`, no dialler codes. */
const WebsiteSchema = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/));
const PhoneSchema = v.pipe(v.string(), v.regex(/^\+?[\d ]+$/));

const visitable = {
  ...LatLngSchema.entries,
  town: v.nullable(v.string()),
  phone: v.nullable(PhoneSchema),
  website: v.nullable(WebsiteSchema),
  /** In OpenStreetMap's `opening_hours` syntax. */
  openingHours: v.nullable(v.string()),
  /** On the place's own clocks; null where the hours are missing, vague or unreadable. */
  openNow: v.nullable(v.boolean()),
};

export const PoiSchema = v.object({
  /** Stays the same from one import to the next. */
  placeId: v.string(),
  /** Empty where the map has neither a name nor a brand. */
  name: v.string(),
  category: v.picklist(POI_CATEGORIES),
  ...visitable,
});
export type Poi = v.InferOutput<typeof PoiSchema>;

export const NearbyPoiSchema = v.object({ ...PoiSchema.entries, distanceM: v.number() });
export type NearbyPoi = v.InferOutput<typeof NearbyPoiSchema>;

/** A line that passes a place twice lists it twice. */
export const PoiAlongSchema = v.object({
  ...PoiSchema.entries,
  /** Where the driver leaves the line for it. */
  alongM: v.number(),
  /** The extra distance, there and back. */
  detourM: v.number(),
  /** False beside a line that is not on our roads: the detour is then as the crow flies. */
  isDetourByRoad: v.boolean(),
});
export type PoiAlong = v.InferOutput<typeof PoiAlongSchema>;

/** A long stretch without fuel, or chargers. `lastPlaceId` is at its start; null if the search began inside it. */
export const RefuelGapSchema = v.object({ fromM: v.number(), toM: v.number(), lastPlaceId: v.nullable(v.string()) });
export type RefuelGap = v.InferOutput<typeof RefuelGapSchema>;

export const FoundPlaceSchema = v.object({
  placeId: v.string(),
  name: v.string(),
  kind: v.picklist(PLACE_KINDS),
  town: v.nullable(v.string()),
  ...LatLngSchema.entries,
});
export type FoundPlace = v.InferOutput<typeof FoundPlaceSchema>;

const ClockTime = v.pipe(v.string(), v.regex(/^\d\d:\d\d$/));

/** Today and the six days after it, on the place's own clocks. A day without periods is closed. */
export const OpeningWeekSchema = v.array(
  v.object({
    date: v.pipe(v.string(), v.isoDate()),
    periods: v.array(v.object({ from: ClockTime, to: ClockTime, isCertain: v.boolean() })),
  }),
);
export type OpeningWeek = v.InferOutput<typeof OpeningWeekSchema>;

/** The perks that a map can state, which the app translates. A curator may add any other text. */
export const MAP_PERKS = [
  'motorcycleFriendly',
  'freeParking',
  'charger',
  'food',
  'outdoorSeating',
  'realAle',
  'rooms',
  'wifi',
  'toilets',
  'wheelchair',
  'dogs',
] as const;
export type MapPerk = (typeof MAP_PERKS)[number];

export const VENUE_KINDS = ['pub', 'pitstop'] as const;

export const VenueSchema = v.object({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(VENUE_KINDS),
  /** `map`: proposed by an import, with only what the map states. */
  source: v.picklist(['curated', 'map']),
  country: v.nullable(CountryCodeSchema),
  parkingCapacity: v.nullable(v.number()),
  perks: v.array(v.string()),
  ...visitable,
});
export type Venue = v.InferOutput<typeof VenueSchema>;
