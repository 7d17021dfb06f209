import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { CursorSchema, pageOf } from '../api/paging';
import { queryList, queryNumber } from '../api/query';
import { CountryCodeSchema } from '../geo/country';
import { LatitudeSchema, LongitudeSchema } from '../geo/latLng';
import { LanguageSchema } from '../profile/settings';
import { DIFFICULTIES, ROAD_TYPES } from '../routing/options';
import { RouteDetailSchema, RouteIdSchema, RouteSummarySchema } from './route';

/** Filters are OR within a group and AND across groups. */
export const RouteQuerySchema = v.pipe(
  v.object({
    country: v.optional(queryList(v.pipe(v.string(), v.toUpperCase(), CountryCodeSchema))),
    difficulty: v.optional(queryList(v.picklist(DIFFICULTIES))),
    roadType: v.optional(queryList(v.picklist(ROAD_TYPES))),
    q: v.optional(v.pipe(v.string(), v.trim(), v.maxLength(80))),
    /** With a position, the nearest come first. */
    lat: v.optional(queryNumber(LatitudeSchema)),
    lng: v.optional(queryNumber(LongitudeSchema)),
    /** West, south, east, north: only the routes that reach into this view. */
    bounds: v.optional(v.pipe(queryList(v.pipe(v.string(), v.toNumber(), v.finite())), v.length(4))),
    language: v.optional(LanguageSchema),
    cursor: CursorSchema,
  }),
  v.check(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng, or neither'),
);
export type RouteQuery = v.InferOutput<typeof RouteQuerySchema>;

export const routesContract = {
  list: oc
    .route({ method: 'GET', path: '/routes', summary: 'Curated and found routes, navigable ones first' })
    .input(RouteQuerySchema)
    .output(pageOf(RouteSummarySchema)),
  countries: oc
    .route({ method: 'GET', path: '/route-countries', summary: 'The countries that have routes' })
    .output(v.object({ countries: v.array(CountryCodeSchema) })),
  get: oc
    .route({ method: 'GET', path: '/routes/{id}', summary: 'One route with its line' })
    .input(v.object({ id: RouteIdSchema, language: v.optional(LanguageSchema) }))
    .output(RouteDetailSchema),
};
