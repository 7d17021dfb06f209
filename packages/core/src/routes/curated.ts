import * as v from 'valibot';
import { typedLine, typedText } from '../api/text';
import { CountryCodeSchema, RegionCodeSchema } from '../geo/country';
import { LatLngSchema } from '../geo/latLng';
import { type Language, LANGUAGES } from '../profile/settings';
import { DIFFICULTIES, RoadTypesSchema } from '../routing/options';
import { MAX_SHAPING_POINTS } from '../routing/requests';
import { RouteNameSchema, SeasonSchema } from './route';

const inEveryLanguage = <Text extends v.GenericSchema>(text: Text) =>
  v.strictObject(Object.fromEntries(LANGUAGES.map((language) => [language, text])) as Record<Language, Text>);

const Label = typedLine({ min: 1, max: 120 });

/** A curated route as it is authored. It gets its line when a map that holds it is imported. */
export const CuratedRouteSchema = v.strictObject({
  name: RouteNameSchema,
  /** Where a language has a name of its own for it. */
  names: v.optional(v.partial(inEveryLanguage(RouteNameSchema)), {}),
  /** Lower comes first. */
  rank: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(9999)),
  countries: v.pipe(v.array(CountryCodeSchema), v.minLength(1), v.maxLength(10)),
  region: RegionCodeSchema,
  /** The Geofabrik region to download for it. */
  mapRegion: v.pipe(v.string(), v.regex(/^[a-z0-9/-]{2,80}$/, 'Expected a Geofabrik id such as nord-ovest')),
  /** The start, the points that pin the line, and the end. */
  anchors: v.pipe(
    v.array(v.strictObject({ ...LatLngSchema.entries, name: v.optional(Label) })),
    v.minLength(2),
    v.maxLength(2 + MAX_SHAPING_POINTS),
  ),
  /** The names or numbers of the roads that it follows. */
  roads: v.pipe(v.array(Label), v.minLength(1), v.maxLength(60)),
  lengthKm: v.pipe(v.number(), v.minValue(1), v.maxValue(2000)),
  difficulty: v.picklist(DIFFICULTIES),
  roadTypes: v.pipe(RoadTypesSchema, v.minLength(1)),
  season: v.nullable(SeasonSchema),
  description: inEveryLanguage(typedText({ min: 20, max: 600 })),
});
export type CuratedRoute = v.InferOutput<typeof CuratedRouteSchema>;
