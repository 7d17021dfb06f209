import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { withSession } from '../api/session';
import { typedLine } from '../api/text';
import { LatLngSchema } from '../geo/latLng';
import { ConvoyRoleSchema, OfDriveSchema } from '../groupDrives/contract';
import { AuthorSchema } from '../profile/profile';

export const REPORT_EVERY_MS = 10_000;

const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));

const CarPositionSchema = v.object({
  ...LatLngSchema.entries,
  /** Along the drive's frozen line. Null while the car is off it. */
  alongM: v.nullable(Amount),
  speedMps: v.pipe(Amount, v.maxValue(100)),
  /** How long it has been standing. */
  stillS: Amount,
});
export type CarPosition = v.InferOutput<typeof CarPositionSchema>;

const CarSchema = v.object({
  ...AuthorSchema.entries,
  ...CarPositionSchema.entries,
  role: ConvoyRoleSchema,
  /** By the server's clock, since phones disagree. */
  ageS: Amount,
});
export type Car = v.InferOutput<typeof CarSchema>;

const RegroupPointSchema = v.object({
  ...LatLngSchema.entries,
  alongM: Amount,
  name: v.optional(typedLine({ min: 0, max: 300 })),
});
export type RegroupPoint = v.InferOutput<typeof RegroupPointSchema>;

const ConvoySchema = v.object({
  isLive: v.boolean(),
  /** The others who share their position. */
  cars: v.array(CarSchema),
  regroup: v.nullable(RegroupPointSchema),
  myRole: ConvoyRoleSchema,
  canRegroup: v.boolean(),
  /** Whether the caller's own position is passed on. */
  isSharing: v.boolean(),
});
export type Convoy = v.InferOutput<typeof ConvoySchema>;

export const convoyContract = {
  get: withSession
    .route({ method: 'GET', path: '/group-drives/{id}/convoy', summary: 'Where the others are, for those who attend' })
    .input(OfDriveSchema)
    .output(ConvoySchema),
  report: withSession
    .route({
      method: 'PUT',
      path: '/group-drives/{id}/position',
      summary: 'Replaces the caller’s position, or with null withdraws it, and gives the others’',
    })
    .input(v.object({ ...OfDriveSchema.entries, position: v.nullable(CarPositionSchema) }))
    .output(ConvoySchema),
  regroup: withSession
    .route({ method: 'PUT', path: '/group-drives/{id}/regroup', summary: 'The lead sets or lifts the regroup point' })
    .input(v.object({ ...OfDriveSchema.entries, point: v.nullable(RegroupPointSchema) }))
    .output(DoneSchema),
};
