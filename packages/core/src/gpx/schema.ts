import * as v from 'valibot';
import { Refusal } from '../api/errors';
import { PolylineSchema } from '../geo/polyline';
import { DirectionsSchema } from '../routing/directions';

export const MAX_ROUTE_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_IMPORT_KM = 10_000;

/** Why a file was refused, so that the app can say it in the driver's language. */
export const BAD_FILE_CAUSES = [
  'empty',
  'notGpx',
  'damaged',
  'badPoint',
  'noLine',
  'onlyWaypoints',
  'tooLong',
] as const;
export type BadFileCause = (typeof BAD_FILE_CAUSES)[number];

export const badFile = (cause: BadFileCause, message: string): Refusal => new Refusal('BAD_FILE', message, { cause });

/** The reply of `POST /gpx`. */
export const ImportedRouteSchema = v.object({
  /** Empty when the file names nothing. */
  name: v.string(),
  polyline: PolylineSchema,
  lengthKm: v.number(),
  /** Whether any of it lies on our roads, and so has instructions. */
  navigable: v.boolean(),
  directions: DirectionsSchema,
  /** The file's own line, one polyline per segment. */
  original: v.array(PolylineSchema),
  /** The stretches of the file's line that ours does not follow. */
  differences: v.array(PolylineSchema),
});
export type ImportedRoute = v.InferOutput<typeof ImportedRouteSchema>;
