import { DirectionsSchema } from '@scenic/core/routing/directions';
import { RoutingOptionsSchema } from '@scenic/core/routing/options';
import * as v from 'valibot';

export const DrivePlanSchema = v.object({
  directions: DirectionsSchema,
  name: v.string(),
  routeId: v.optional(v.string()),
  /** Shows that drive's convoy while it is live. */
  groupDriveId: v.optional(v.string()),
  options: RoutingOptionsSchema,
});
export type DrivePlan = v.InferOutput<typeof DrivePlanSchema>;

/** A preview is a simulated drive. It is never recorded, and earns nothing. */
export type DriveMode = 'drive' | 'preview';
