import { parentPort, workerData } from 'node:worker_threads';
import type { Bounds } from '@scenic/core/geo/latLng';
import { buildMap, openRegions } from '@scenic/map-import';
import { createRouter, Pathfinder, readGraph } from '@scenic/router';
import type { CatalogueEntry } from '../catalogue/content';
import { withoutRepeats } from '../catalogue/repeats';
import { resolveRoute } from '../catalogue/resolve';
import { curatedRow, foundRow } from '../catalogue/rows';
import { asRefused, type Outcome } from '../outcome';
import type { Progress } from '../progress';
import type { NewRoute } from '../routes/lineColumns';
import { loadGraphBuffer } from '../routing/graphBuffer';

export interface ImportJob {
  folder: string;
  /** The files to build the map from. Without them the folder already holds one, and only its routes are redone. */
  inputs?: string[];
  catalogue: CatalogueEntry[];
}

export interface ImportResult {
  bounds: Bounds;
  routes: NewRoute[];
}

export type ImportMessage = { step: string; share?: number } | Outcome<ImportResult>;

const send = (message: ImportMessage) => parentPort!.postMessage(message);
const progress: Progress = (step, share) => send({ step, share });

async function run({ folder, inputs, catalogue }: ImportJob): Promise<ImportResult> {
  if (inputs) await buildMap({ inputs, outDir: folder, onProgress: progress });
  progress('Finding the best drives');
  const graph = readGraph(await loadGraphBuffer(folder));
  const finder = new Pathfinder(graph);
  const resolutions = catalogue.map((entry) => resolveRoute(finder, entry));
  const curated = catalogue.map((entry, index) => curatedRow(entry, resolutions[index]));
  const resolved = resolutions.filter((resolution) => resolution.status === 'resolved');
  const regionsAt = openRegions(folder);
  const found = withoutRepeats(createRouter(graph).foundDrives(), resolved).map((drive, place) =>
    foundRow(drive, place, regionsAt),
  );
  return { bounds: graph.bounds, routes: [...curated, ...found] };
}

send(await run(workerData as ImportJob).then((value) => ({ value }), asRefused));
