import * as v from 'valibot';
import { CursorSchema, pageOf } from '../api/paging';
import { withSession } from '../api/session';
import { InstantSchema, typedLine, UuidSchema } from '../api/text';
import { ChallengeSchema } from '../compete/challenges';
import { FixSchema } from '../geo/fix';
import { TimeZoneSchema } from '../geo/timeZone';
import { BadgeIdSchema } from '../portfolio/badges';
import { PassSchema } from '../portfolio/contract';
import { RouteIdSchema } from '../routes/route';
import { DirectionsSchema } from '../routing/directions';

/** A day of driving at one fix a second. */
export const MAX_DRIVE_FIXES = 90_000;
const MAX_DRIVE_BYTES = 20 * 2 ** 20;

export const DriveUploadSchema = v.object({
  id: UuidSchema,
  routeId: v.nullish(RouteIdSchema),
  name: v.optional(typedLine({ min: 0, max: 700 })),
  timeZone: TimeZoneSchema,
  /** Guidance reached the end, which completes a drive of under 1 km too. */
  hasArrived: v.optional(v.boolean()),
  fixes: v.pipe(
    v.array(FixSchema),
    v.minLength(1, 'A drive needs fixes'),
    v.maxLength(MAX_DRIVE_FIXES, `A drive takes at most ${MAX_DRIVE_FIXES} fixes`),
  ),
});
export type DriveUpload = v.InferOutput<typeof DriveUploadSchema>;

export const DriveItemSchema = v.object({
  id: UuidSchema,
  /** Empty for a free drive. */
  name: v.string(),
  startedAt: InstantSchema,
  distanceKm: v.number(),
  ascentM: v.nullable(v.number()),
  overviewPolyline: v.string(),
});
export type DriveItem = v.InferOutput<typeof DriveItemSchema>;

export const EarningsSchema = v.object({
  points: v.number(),
  badges: v.array(BadgeIdSchema),
  /** Those that this drive completed. */
  challenges: v.array(v.pick(ChallengeSchema, ['id', 'title', 'type', 'target', 'points'])),
});
export type Earnings = v.InferOutput<typeof EarningsSchema>;

/** For its driver alone. */
export const DriveSchema = v.object({
  ...DriveItemSchema.entries,
  routeId: v.nullable(RouteIdSchema),
  status: v.picklist(['completed', 'abandoned']),
  endedAt: InstantSchema,
  maxSpeedKmh: v.number(),
  trackPolyline: v.string(),
  countries: v.array(v.string()),
  passes: v.array(PassSchema),
  earned: EarningsSchema,
});
export type Drive = v.InferOutput<typeof DriveSchema>;

const ById = v.object({ id: UuidSchema });

export const drivesContract = {
  upload: withSession
    .$meta({ needsSession: true, maxBodyBytes: MAX_DRIVE_BYTES })
    .route({
      method: 'POST',
      path: '/drives',
      summary: 'Judges and keeps a finished drive. The client picks the id, so a retry earns nothing twice.',
    })
    .input(DriveUploadSchema)
    .output(DriveSchema),
  list: withSession
    .route({ method: 'GET', path: '/drives', summary: 'The caller’s drives, latest first' })
    .input(v.object({ cursor: CursorSchema }))
    .output(pageOf(DriveItemSchema)),
  get: withSession
    .route({ method: 'GET', path: '/drives/{id}', summary: 'One of the caller’s drives' })
    .input(ById)
    .output(DriveSchema),
  directions: withSession
    .route({ method: 'GET', path: '/drives/{id}/directions', summary: 'The drive as a route, with no times or speeds' })
    .input(ById)
    .output(DirectionsSchema),
};
