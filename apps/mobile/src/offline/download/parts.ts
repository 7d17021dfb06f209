import { DownloadPlanSchema, type DownloadPlan } from '@scenic/core/offline/plan';
import { type PoiAlong, refuelCategoryOf } from '@scenic/core/places/place';
import type { Directions } from '@scenic/core/routing/directions';
import * as v from 'valibot';
import { api } from '../../api/client';
import { send } from '../../api/send';
import { serverUrl } from '../../api/serverUrl';
import { useSettings } from '../../settings/settingsStore';
import { downloaded, roadsFileOf } from './downloads';
import { fetchBytes } from './fetchBytes';
import { files } from './files/files';
import { fileNameOf } from './files/fileStore';

const PLAN_TIMEOUT_MS = 30_000;
const FILES_AT_ONCE = 6;
/** The server lists fewer places to the kilometre for a longer stretch. */
const PLACES_STRETCH_M = 80_000;

/** One step of a download, which can be done again without harm. It gives the bytes that it kept. */
export type Part = (signal: AbortSignal) => Promise<number>;

export async function fetchPlan(polyline: string, signal: AbortSignal): Promise<DownloadPlan> {
  const body = JSON.stringify({ polyline, language: useSettings.getState().language });
  const reply = await send(`${serverUrl}/offline/plan`, { method: 'POST', body, signal, timeoutMs: PLAN_TIMEOUT_MS });
  return v.parse(DownloadPlanSchema, JSON.parse(reply));
}

async function keepFile(name: string, bytes: ArrayBuffer): Promise<number> {
  await files.write(name, bytes);
  return bytes.byteLength;
}

async function keepMapFiles(paths: string[], signal: AbortSignal): Promise<number> {
  const fetched = await Promise.all(paths.map((path) => fetchBytes(path, { signal })));
  let bytes = 0;
  for (const [i, path] of paths.entries()) bytes += await keepFile(fileNameOf(path), fetched[i]);
  return bytes;
}

async function keepPlaces(id: string, { polyline, lengthKm }: Directions, signal: AbortSignal): Promise<number> {
  const { fuelType, vehicleType: vehicle } = useSettings.getState();
  const places: PoiAlong[] = [];
  for (let fromM = 0; fromM < lengthKm * 1000; fromM += PLACES_STRETCH_M) {
    const stretch = { fromM, toM: fromM + PLACES_STRETCH_M };
    const refuel = refuelCategoryOf(fuelType);
    places.push(...(await api.places.along({ polyline, refuel, vehicle, ...stretch }, { signal })).results);
  }
  await downloaded.places.put(id, places);
  return JSON.stringify(places).length;
}

export function partsOf(id: string, directions: Directions, { paths }: DownloadPlan): Part[] {
  const body = JSON.stringify({ polyline: directions.polyline });
  const batches = Array.from({ length: Math.ceil(paths.length / FILES_AT_ONCE) }, (_, i) =>
    paths.slice(i * FILES_AT_ONCE, (i + 1) * FILES_AT_ONCE),
  );
  return [
    async (signal) => keepFile(roadsFileOf(id), await fetchBytes('/offline/roads', { method: 'POST', body, signal })),
    (signal) => keepPlaces(id, directions, signal),
    ...batches.map(
      (batch): Part =>
        (signal) =>
          keepMapFiles(batch, signal),
    ),
  ];
}
