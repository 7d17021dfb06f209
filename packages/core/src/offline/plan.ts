import * as v from 'valibot';
import { PolylineSchema } from '../geo/polyline';
import { LanguageSchema } from '../profile/settings';

export const MAX_DOWNLOAD_KM = 1500;

/** The body of `POST /offline/plan` and `POST /offline/roads`. */
export const DownloadRequestSchema = v.object({
  polyline: PolylineSchema,
  language: v.optional(LanguageSchema, 'en'),
});

export const DownloadPlanSchema = v.object({
  /** Room on the device. The roads are measured, and the tiles estimated from a sample. */
  bytes: v.number(),
  /** Tiles and glyphs, as paths on the server. */
  paths: v.array(v.pipe(v.string(), v.regex(/^\/map\/[\w-]+\/[\w/.?= -]+$/))),
  /** MapLibre styles as JSON text, in which each address is a path on the server. */
  styles: v.object({ light: v.string(), dark: v.string() }),
});
export type DownloadPlan = v.InferOutput<typeof DownloadPlanSchema>;
