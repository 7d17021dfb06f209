import * as v from 'valibot';
import { typedLine } from '../api/text';
import { CountryCodeSchema, RegionCodeSchema } from '../geo/country';
import { LatLngSchema } from '../geo/latLng';
import { DirectionsSchema } from '../routing/directions';
import { DIFFICULTIES, RoadTypesSchema } from '../routing/options';

export const RouteIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,80}$/, 'Expected a route id'));

export const ROUTE_NAME_LENGTH = { min: 3, max: 80 } as const;
export const RouteNameSchema = typedLine(ROUTE_NAME_LENGTH);

const Month = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(12));

/** The months, 1 to 12, in which a road is usually open. */
export const SeasonSchema = v.object({ fromMonth: Month, toMonth: Month });
export type Season = v.InferOutput<typeof SeasonSchema>;

export const isInSeason = ({ fromMonth, toMonth }: Season, month: number): boolean =>
  (month - fromMonth + 12) % 12 <= (toMonth - fromMonth + 12) % 12;

export const RouteSummarySchema = v.object({
  id: RouteIdSchema,
  name: v.string(),
  source: v.picklist(['curated', 'found', 'user']),
  countries: v.array(CountryCodeSchema),
  region: v.nullable(RegionCodeSchema),
  difficulty: v.picklist(DIFFICULTIES),
  roadTypes: RoadTypesSchema,
  /** False while a curated route's map is not installed. Its length is then the curator's estimate. */
  navigable: v.boolean(),
  lengthKm: v.number(),
  durationMin: v.nullable(v.number()),
  ascentM: v.nullable(v.number()),
  ratingAvg: v.nullable(v.number()),
  ratingCount: v.number(),
  /** The line, thinned for overview maps. Null if there is none: then only the markers are drawn. */
  overviewPolyline: v.nullable(v.string()),
  markers: v.array(LatLngSchema),
  /** From the position that the list was asked for. */
  distanceKm: v.optional(v.number()),
});
export type RouteSummary = v.InferOutput<typeof RouteSummarySchema>;

export const RouteDetailSchema = v.object({
  ...RouteSummarySchema.entries,
  description: v.nullable(v.string()),
  /** Null is all year. */
  season: v.nullable(SeasonSchema),
  /** The region to download for a route that is not navigable. */
  mapRegion: v.nullable(v.string()),
  directions: v.nullable(DirectionsSchema),
});
export type RouteDetail = v.InferOutput<typeof RouteDetailSchema>;
