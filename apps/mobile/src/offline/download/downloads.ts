import { DownloadPlanSchema } from '@scenic/core/offline/plan';
import { PoiAlongSchema } from '@scenic/core/places/place';
import * as v from 'valibot';
import { DrivePlanSchema } from '../../drive/drivePlan';
import { createKeptStore } from '../../storage/keptStore';
import { defineTable } from '../../storage/table';
import { cellsOf, shareCovered } from './cells';

const DownloadSchema = v.object({
  id: v.string(),
  /** The same for each download of one line. While a line is refreshed it has two. */
  lineKey: v.string(),
  name: v.string(),
  lengthKm: v.number(),
  cells: v.array(v.number()),
  /** Null for a guest's. */
  ownerId: v.nullable(v.string()),
  startedAtMs: v.number(),
  /** An estimate until the download is whole. */
  bytes: v.number(),
  isWhole: v.boolean(),
});
export type Download = v.InferOutput<typeof DownloadSchema>;

/** Newest first. */
export const useDownloads = createKeptStore({
  name: 'downloads',
  version: 1,
  schema: v.object({ all: v.array(DownloadSchema) }),
  initial: { all: [] },
});

const DownloadedRouteSchema = v.omit(DrivePlanSchema, ['options']);
export type DownloadedRoute = v.InferOutput<typeof DownloadedRouteSchema>;

const ProgressSchema = v.object({ partsDone: v.number(), bytes: v.number() });

/** The rest of a download, by its id. */
export const downloaded = {
  routes: defineTable({ name: 'downloadedRoutes', version: 1, schema: DownloadedRouteSchema }),
  plans: defineTable({ name: 'downloadPlans', version: 1, schema: DownloadPlanSchema }),
  progress: defineTable({ name: 'downloadProgress', version: 1, schema: ProgressSchema }),
  places: defineTable({ name: 'downloadedPlaces', version: 1, schema: v.array(PoiAlongSchema) }),
};

export const roadsFileOf = (id: string): string => `roads-${id}`;

/** The whole download that covers most of a line, if one covers at least that share. */
export function downloadCovering(polyline: string, leastShare: number): Download | undefined {
  const whole = useDownloads.getState().all.filter(({ isWhole }) => isWhole);
  if (whole.length === 0) return undefined;
  const cells = cellsOf(polyline);
  const [best] = whole
    .map((download) => ({ download, share: shareCovered(cells, download.cells) }))
    .sort((a, b) => b.share - a.share);
  return best.share >= leastShare ? best.download : undefined;
}
