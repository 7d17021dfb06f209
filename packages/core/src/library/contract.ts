import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { CursorSchema, pageOf } from '../api/paging';
import { withOptionalSession, withSession } from '../api/session';
import { UuidSchema } from '../api/text';
import { AuthorSchema } from '../profile/profile';
import { LanguageSchema } from '../profile/settings';
import { RouteIdSchema, RouteNameSchema, RouteSummarySchema } from '../routes/route';
import { DirectionsSchema } from '../routing/directions';

export const MAX_SAVED_ROUTES = 2000;

const id = RouteIdSchema;

export const keptEnds = { keepStart: v.optional(v.boolean(), false), keepEnd: v.optional(v.boolean(), false) };

export const WholeDirectionsSchema = v.pipe(
  DirectionsSchema,
  v.check(
    ({ waypoints, steps, timeMarks }) => [waypoints, steps, timeMarks].every(({ length }) => length >= 2),
    'Expected waypoints, steps and timeMarks for both ends',
  ),
);

/** How a route stands to whoever asks. */
export const RouteTiesSchema = v.object({
  /** Set on the viewer's own saved route. `originId` is what it was saved from; `publicId` is its public copy. */
  mine: v.nullable(v.object({ originId: v.nullable(id), publicId: v.nullable(id) })),
  /** The viewer's saved route that this one stands for. */
  savedId: v.nullable(id),
  /** Who made a driver's route public. */
  author: v.nullable(AuthorSchema),
});
export type RouteTies = v.InferOutput<typeof RouteTiesSchema>;

export const libraryContract = {
  list: withSession
    .route({ method: 'GET', path: '/me/routes', summary: 'The saved routes, newest first' })
    .input(v.object({ cursor: CursorSchema }))
    .output(pageOf(v.object({ ...RouteSummarySchema.entries, isPublic: v.boolean() }))),
  create: withSession
    .route({ method: 'POST', path: '/me/routes', summary: 'Saves a planned line as a private route' })
    .input(v.object({ id: UuidSchema, name: RouteNameSchema, directions: WholeDirectionsSchema }))
    .output(v.object({ id })),
  save: withSession
    .route({ method: 'POST', path: '/routes/{id}/save', summary: 'Saves a frozen copy of a route, once' })
    .input(v.object({ id, language: v.optional(LanguageSchema) }))
    .output(v.object({ id })),
  rename: withSession
    .route({ method: 'PATCH', path: '/me/routes/{id}', summary: 'Renames a saved route' })
    .input(v.object({ id, name: RouteNameSchema }))
    .output(DoneSchema),
  delete: withSession
    .route({ method: 'DELETE', path: '/me/routes/{id}', summary: 'Deletes a saved route, and its public copy' })
    .input(v.object({ id }))
    .output(DoneSchema),
  previewShared: withSession
    .route({ method: 'POST', path: '/me/routes/{id}/preview', summary: 'What others would get of a saved route' })
    .input(v.object({ id, ...keptEnds }))
    .output(v.object({ name: v.string(), directions: DirectionsSchema })),
  publish: withSession
    .route({ method: 'PUT', path: '/me/routes/{id}/public', summary: 'Makes a trimmed copy that opens by its link' })
    .input(v.object({ id, name: RouteNameSchema, ...keptEnds }))
    .output(v.object({ publicId: id })),
  unpublish: withSession
    .route({ method: 'DELETE', path: '/me/routes/{id}/public', summary: 'Deletes the public copy' })
    .input(v.object({ id }))
    .output(DoneSchema),
  ties: withOptionalSession
    .route({ method: 'GET', path: '/routes/{id}/ties', summary: 'Whether the caller owns or has saved a route' })
    .input(v.object({ id }))
    .output(RouteTiesSchema),
};
