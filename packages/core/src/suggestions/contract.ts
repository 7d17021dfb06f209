import * as v from 'valibot';
import { pageOf } from '../api/paging';
import { queryNumber } from '../api/query';
import { withSession } from '../api/session';
import { CountryCodeSchema } from '../geo/country';
import { LatitudeSchema, LongitudeSchema } from '../geo/latLng';
import { RouteIdSchema, RouteSummarySchema } from '../routes/route';

export const MAX_SUGGESTIONS = 5;

export const SuggestionSchema = v.object({ routeId: RouteIdSchema, reason: v.string(), route: RouteSummarySchema });
export type Suggestion = v.InferOutput<typeof SuggestionSchema>;

/** The driver's position, or the country that they picked instead. With neither, the profile's country counts. */
export const SuggestionQuerySchema = v.object({
  lat: v.optional(queryNumber(LatitudeSchema)),
  lng: v.optional(queryNumber(LongitudeSchema)),
  country: v.optional(v.pipe(v.string(), v.toUpperCase(), CountryCodeSchema)),
});
export type SuggestionQuery = v.InferOutput<typeof SuggestionQuerySchema>;

export const suggestionsContract = withSession
  .route({ method: 'GET', path: '/suggestions', summary: 'Up to five routes for this driver, each with its reason' })
  .input(SuggestionQuerySchema)
  .output(pageOf(SuggestionSchema));
