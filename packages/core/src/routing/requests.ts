import * as v from 'valibot';
import { HeadingDegSchema, LatLngSchema } from '../geo/latLng';
import { PolylineSchema } from '../geo/polyline';
import { DirectionsSchema, NoticeSchema, RoutedWaypointSchema, SpanSchema, WaypointSchema } from './directions';
import { RoutingOptionsSchema } from './options';

export const MAX_STOPS = 8;
export const MAX_SHAPING_POINTS = 40;
export const MAX_GAPS = 1000;
export const DEFAULT_EXTRA_TIME_PCT = 30;
export const MAX_EXTRA_TIME_PCT = 200;
export const LOOP_LENGTH_KM = { min: 5, max: 600 } as const;
export const LOOP_DURATION_MIN = { min: 10, max: 600 } as const;

const between = ({ min, max }: { min: number; max: number }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const DirectionsRequestSchema = v.object({
  ...RoutingOptionsSchema.entries,
  waypoints: v.pipe(
    v.array(WaypointSchema),
    v.minLength(2, 'A route needs a start and an end'),
    v.maxLength(2 + MAX_STOPS + MAX_SHAPING_POINTS, `A route takes at most ${MAX_SHAPING_POINTS} shaping points`),
    v.check(
      (waypoints) => waypoints.slice(1, -1).filter(({ shaping }) => !shaping).length <= MAX_STOPS,
      `A route takes at most ${MAX_STOPS} stops between its start and end`,
    ),
  ),
  style: v.picklist(['fastest', 'scenic']),
  extraTimePct: v.optional(between({ min: 0, max: MAX_EXTRA_TIME_PCT })),
});
export type DirectionsRequest = v.InferOutput<typeof DirectionsRequestSchema>;

export const LoopsRequestSchema = v.pipe(
  v.object({
    ...RoutingOptionsSchema.entries,
    start: WaypointSchema,
    lengthKm: v.optional(between(LOOP_LENGTH_KM)),
    durationMin: v.optional(between(LOOP_DURATION_MIN)),
    headingDeg: v.optional(HeadingDegSchema),
    seed: v.optional(v.pipe(v.number(), v.safeInteger())),
  }),
  v.check(
    ({ lengthKm, durationMin }) => (lengthKm === undefined) !== (durationMin === undefined),
    'Give either lengthKm or durationMin',
  ),
);
export type LoopsRequest = v.InferOutput<typeof LoopsRequestSchema>;

/** A frozen line, as far as the router needs it. */
const plannedLine = {
  ...RoutingOptionsSchema.entries,
  polyline: PolylineSchema,
  waypoints: v.optional(v.pipe(v.array(RoutedWaypointSchema), v.maxLength(200))),
  /** As in the line's directions, so that a jump in an imported track stays one. */
  gaps: v.optional(v.pipe(v.array(SpanSchema), v.maxLength(MAX_GAPS))),
};

const Metres = v.pipe(v.number(), v.finite(), v.minValue(0));

/** `waypoints` holds those still to be visited: leave a stop out to skip it. */
export const RerouteRequestSchema = v.object({
  ...plannedLine,
  alongM: Metres,
  position: LatLngSchema,
  headingDeg: v.nullish(HeadingDegSchema),
  /** `rejoin` (the default) keeps the line ahead. `toStart` keeps all of it. `fastest` keeps only the stops. */
  goal: v.optional(v.picklist(['rejoin', 'toStart', 'nearest', 'fastest'])),
  /** The driver has ignored the way back, so rejoin further on without turning round. */
  keepGoing: v.optional(v.boolean()),
  /** Where the driver found the planned road blocked. */
  blockedAtM: v.optional(Metres),
  addStop: v.optional(WaypointSchema),
  /** Where a skipped stop lay, so that a spur that served only that stop goes too. */
  skippedStopAtM: v.optional(Metres),
});
export type RerouteRequest = v.InferOutput<typeof RerouteRequestSchema>;

/** From the driver's position to the end. `skippedM` is how much of the planned line ahead is left out. */
export const RerouteSchema = v.object({ ...DirectionsSchema.entries, skippedM: Metres });
export type Reroute = v.InferOutput<typeof RerouteSchema>;

export const PlannedLineSchema = v.object(plannedLine);
export type PlannedLine = v.InferOutput<typeof PlannedLineSchema>;

/** What closes a frozen line on the day, and the same line with a way round, if there is one. */
export const LineCheckSchema = v.object({ closures: v.array(NoticeSchema), detour: v.nullable(DirectionsSchema) });
export type LineCheck = v.InferOutput<typeof LineCheckSchema>;
