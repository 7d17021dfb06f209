import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { CursorSchema, pageOf } from '../api/paging';
import { queryList, queryNumber } from '../api/query';
import { CountryCodeSchema } from '../geo/country';
import { LatitudeSchema, LongitudeSchema } from '../geo/latLng';
import { PolylineSchema } from '../geo/polyline';
import { LanguageSchema } from '../profile/settings';
import { VEHICLES } from '../routing/options';
import {
  FoundPlaceSchema,
  NearbyPoiSchema,
  OpeningWeekSchema,
  POI_CATEGORIES,
  PoiAlongSchema,
  RefuelGapSchema,
  VenueSchema,
} from './place';

export const MAX_SEARCH_CHARS = 200;
/** OpenStreetMap's limit on any value. */
const MAX_HOURS_CHARS = 255;

const position = { lat: queryNumber(LatitudeSchema), lng: queryNumber(LongitudeSchema) };
const near = { lat: v.optional(position.lat), lng: v.optional(position.lng) };
const CategorySchema = v.picklist(POI_CATEGORIES);
const Metres = v.pipe(v.number(), v.finite(), v.minValue(0));
const count = (max: number) => queryNumber(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(max)));

export const NearbyQuerySchema = v.object({
  ...position,
  radius: v.optional(queryNumber(v.pipe(Metres, v.maxValue(200_000, 'The radius is at most 200000 metres'))), 5000),
  /** None means all. */
  categories: v.optional(queryList(v.pipe(v.string(), v.toLowerCase(), CategorySchema)), []),
  limit: v.optional(count(2000), 500),
});
export type NearbyQuery = v.InferOutput<typeof NearbyQuerySchema>;

export const AlongRequestSchema = v.object({
  polyline: PolylineSchema,
  /** The stretch to list. Gaps are looked for from `fromM` to the end of the line. */
  fromM: v.optional(Metres, 0),
  toM: v.optional(Metres),
  refuel: v.optional(v.picklist(['fuel', 'charger']), 'fuel'),
  vehicle: v.optional(v.picklist(VEHICLES), 'car'),
});
export type AlongRequest = v.InferOutput<typeof AlongRequestSchema>;

export const GeocodeQuerySchema = v.object({
  q: v.pipe(v.string(), v.maxLength(MAX_SEARCH_CHARS)),
  /** With a position, near results rank first. */
  ...near,
  language: v.optional(LanguageSchema),
  limit: v.optional(count(25), 10),
});

export const VenueQuerySchema = v.object({
  country: v.optional(queryList(v.pipe(v.string(), v.toUpperCase(), CountryCodeSchema)), []),
  kind: v.optional(VenueSchema.entries.kind),
  /** With a position the nearest come first; otherwise the curated, then those on the best roads. */
  ...near,
  cursor: CursorSchema,
});
export type VenueQuery = v.InferOutput<typeof VenueQuerySchema>;

export const placesContract = {
  nearby: oc
    .route({ method: 'GET', path: '/poi', summary: 'Points of interest around a position, nearest first' })
    .input(NearbyQuerySchema)
    .output(v.object({ results: v.array(NearbyPoiSchema) })),
  along: oc
    .route({ method: 'POST', path: '/poi/along', summary: 'Points of interest along a line, with their detours' })
    .input(AlongRequestSchema)
    .output(v.object({ results: v.array(PoiAlongSchema), gaps: v.array(RefuelGapSchema) })),
  openingWeek: oc
    .route({ method: 'GET', path: '/opening-hours', summary: 'The coming week of a place; null if it is unreadable' })
    .input(v.object({ ...position, hours: v.pipe(v.string(), v.maxLength(MAX_HOURS_CHARS)) }))
    .output(v.object({ openNow: v.nullable(v.boolean()), week: v.nullable(OpeningWeekSchema) })),
  geocode: oc
    .route({ method: 'GET', path: '/geocode', summary: 'Places, passes, streets, addresses and coordinates by text' })
    .input(GeocodeQuerySchema)
    .output(v.object({ results: v.array(FoundPlaceSchema) })),
  nameAt: oc
    .route({ method: 'GET', path: '/geocode/reverse', summary: 'What to call a point on the map' })
    .input(v.object({ ...position, language: v.optional(LanguageSchema) }))
    .output(v.object({ name: v.nullable(v.string()), town: v.nullable(v.string()) })),
};

export const venuesContract = {
  list: oc
    .route({ method: 'GET', path: '/venues', summary: 'The guide to pitstops and pubs' })
    .input(VenueQuerySchema)
    .output(pageOf(VenueSchema)),
  countries: oc
    .route({ method: 'GET', path: '/venue-countries', summary: 'The countries that have venues' })
    .output(v.object({ countries: v.array(CountryCodeSchema) })),
};
