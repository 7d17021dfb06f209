import * as v from 'valibot';

export const VEHICLES = ['car', 'motorcycle'] as const;
export const DRIVING_STYLES = ['relaxed', 'spirited'] as const;
export const ROAD_TYPES = ['scenic', 'bRoad', 'countryLane', 'coastal', 'mountainPass'] as const;
export const DIFFICULTIES = ['easy', 'moderate', 'challenging'] as const;
export const AVOIDABLES = ['motorways', 'tolls', 'ferries'] as const;

export type Vehicle = (typeof VEHICLES)[number];
export type DrivingStyle = (typeof DRIVING_STYLES)[number];
export type RoadType = (typeof ROAD_TYPES)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type Avoidable = (typeof AVOIDABLES)[number];

export const RoadTypesSchema = v.pipe(v.array(v.picklist(ROAD_TYPES)), v.maxLength(20));

/** ISO 8601. Without an offset, it is the local time where the route starts. */
export const DepartAtSchema = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)?)?$/,
    'Expected an ISO 8601 time such as 2027-07-14T10:00:00Z',
  ),
  v.check((text) => {
    const day = text.slice(0, 10);
    // Date.parse rolls 30 February over into March.
    return !Number.isNaN(Date.parse(text)) && new Date(day).toISOString().startsWith(day);
  }, 'That date does not exist'),
);

export const RoutingOptionsSchema = v.object({
  vehicle: v.optional(v.picklist(VEHICLES)),
  drivingStyle: v.optional(v.picklist(DRIVING_STYLES)),
  roadPrefs: v.optional(RoadTypesSchema),
  avoid: v.optional(v.pipe(v.array(v.picklist(AVOIDABLES)), v.maxLength(20))),
  departAt: v.optional(DepartAtSchema),
});
export type RoutingOptions = v.InferOutput<typeof RoutingOptionsSchema>;
