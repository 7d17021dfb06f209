import * as v from 'valibot';
import { CountryCodeSchema } from '../geo/country';
import { LatLngSchema } from '../geo/latLng';
import { PolylineSchema } from '../geo/polyline';
import { AVOIDABLES, DIFFICULTIES, RoadTypesSchema } from './options';

export const ELEVATION_STEP_M = 100;

const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const Share = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const Name = v.pipe(v.string(), v.maxLength(300));

/** A stretch of the line, in metres from its start. */
export const SpanSchema = v.object({ fromM: Amount, toM: Amount });
export type Span = v.InferOutput<typeof SpanSchema>;

/** OSRM's words. `continue` with a modifier is a turn that stays on the same road. */
export const STEP_TYPES = [
  'depart',
  'arrive',
  'turn',
  'continue',
  'end of road',
  'fork',
  'merge',
  'on ramp',
  'off ramp',
  'roundabout',
  'exit roundabout',
  'notification',
] as const;

export const STEP_MODIFIERS = [
  'uturn',
  'sharp right',
  'right',
  'slight right',
  'straight',
  'slight left',
  'left',
  'sharp left',
] as const;

/** One instruction. Each stop has an `arrive`; shaping points have none. */
export const StepSchema = v.object({
  type: v.picklist(STEP_TYPES),
  modifier: v.optional(v.picklist(STEP_MODIFIERS)),
  exit: v.optional(Amount),
  /** The name and number of the road taken, and where its signs point. */
  name: v.optional(Name),
  ref: v.optional(Name),
  destinations: v.optional(v.array(Name)),
  /** On a `notification`: what the way ahead changes to. */
  mode: v.optional(v.picklist(['ferry', 'driving'])),
  /** The change of direction, positive to the right; on a roundabout, from entry to exit. */
  turnDeg: v.optional(v.number()),
  /** Given on roundabouts and U-turns, whose icons depend on it. */
  drivingSide: v.optional(v.picklist(['left', 'right'])),
  location: LatLngSchema,
  atM: Amount,
});
export type Step = v.InferOutput<typeof StepSchema>;

export const WaypointSchema = v.object({
  ...LatLngSchema.entries,
  name: v.optional(Name),
  /** A shaping point bends the line, and is neither announced nor listed as a stop. */
  shaping: v.optional(v.boolean()),
});
export type Waypoint = v.InferOutput<typeof WaypointSchema>;

/** A waypoint as it was asked for, with the place where the line serves it. */
export const RoutedWaypointSchema = v.object({ ...WaypointSchema.entries, atM: Amount });
export type RoutedWaypoint = v.InferOutput<typeof RoutedWaypointSchema>;

export const HighlightSchema = v.object({
  type: v.picklist(['pass', 'viewpoint', 'hairpin']),
  atM: Amount,
  name: v.optional(Name),
  elevationM: v.optional(v.number()),
  side: v.optional(v.picklist(['left', 'right'])),
});
export type Highlight = v.InferOutput<typeof HighlightSchema>;

export const RouteFactsSchema = v.object({
  bends: Amount,
  hairpins: Amount,
  waterKm: Amount,
  woodsKm: Amount,
  /** A road can be of several types, so the shares need not add up to 1. */
  roadTypeShares: v.object({ scenic: Share, bRoad: Share, countryLane: Share, coastal: Share, mountainPass: Share }),
});
export type RouteFacts = v.InferOutput<typeof RouteFactsSchema>;

const closure = {
  road: v.optional(Name),
  location: LatLngSchema,
  reason: v.picklist(['season', 'weekday', 'hours', 'vehicle']),
  /** When it usually opens again, in the road's local time: `2027-05-15T00:00`. */
  until: v.optional(v.pipe(v.string(), v.isoDateTime())),
};

export const NoticeSchema = v.variant('type', [
  v.object({
    type: v.picklist(['toll', 'ferry', 'motorway', 'unpaved', 'private', 'destinationOnly']),
    lengthM: Amount,
  }),
  /** The driver asked to avoid this, and there is no way round it. */
  v.object({ type: v.literal('unavoidable'), what: v.picklist(AVOIDABLES) }),
  v.object({ type: v.literal('fuelGap'), ...SpanSchema.entries }),
  /** `closureAvoided`: the route goes round it. `closureOnRoute`: a frozen line runs into it. */
  v.object({ type: v.picklist(['closureAvoided', 'closureOnRoute']), ...closure }),
]);
export type Notice = v.InferOutput<typeof NoticeSchema>;

/** A frozen line with all that is needed to show it and to drive it offline. */
export const DirectionsSchema = v.object({
  polyline: PolylineSchema,
  lengthKm: Amount,
  durationS: Amount,
  ascentM: v.nullable(Amount),
  /** One height per 100 m; null where unknown. */
  elevation: v.array(v.nullable(v.number())),
  steps: v.array(StepSchema),
  /** The start, stops, shaping points and end, in order. */
  waypoints: v.array(RoutedWaypointSchema),
  /** Driving time from the start, about once a kilometre, from 0 to the whole duration. */
  timeMarks: v.array(v.object({ atM: Amount, atS: Amount })),
  /** Only where the map states a limit. */
  speedLimits: v.array(v.object({ ...SpanSchema.entries, kmh: Amount })),
  tunnels: v.array(SpanSchema),
  /** Parts of an imported line that lie on none of our roads, and have no instructions. */
  unmatched: v.optional(v.array(SpanSchema)),
  /** Jumps between the segments of an imported track. They do not count toward the length. */
  gaps: v.optional(v.array(SpanSchema)),
  highlights: v.array(HighlightSchema),
  facts: RouteFactsSchema,
  notices: v.array(NoticeSchema),
  difficulty: v.picklist(DIFFICULTIES),
  roadTypes: RoadTypesSchema,
  countries: v.array(CountryCodeSchema),
});
export type Directions = v.InferOutput<typeof DirectionsSchema>;
