import { Refusal } from '@scenic/core/api/errors';
import {
  BAD_FILE_CAUSES,
  type BadFileCause,
  type ImportedRoute,
  ImportedRouteSchema,
  MAX_ROUTE_FILE_BYTES,
} from '@scenic/core/gpx/schema';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { failureOf } from '../api/failure';
import { send } from '../api/send';
import { serverUrl } from '../api/serverUrl';
import type { PickedFile } from '../device/fileTypes';
import { useSettings } from '../settings/settingsStore';
import { createKeptStore } from '../storage/keptStore';

/** A large file on a weak signal needs more than the usual ten seconds. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** While a file is open, the Planner shows it instead of the plan, which stays as it was. */
export const useImportedFile = createKeptStore<{ route: ImportedRoute | null }>({
  name: 'importedFile',
  version: 1,
  schema: v.object({ route: v.nullable(ImportedRouteSchema) }),
  initial: { route: null },
});

export const closeImportedFile = (): void => useImportedFile.setState({ route: null });

async function upload(file: PickedFile): Promise<ImportedRoute> {
  if (file.size > MAX_ROUTE_FILE_BYTES) throw new Refusal('PAYLOAD_TOO_LARGE', 'The file is too large');
  const reply = await send(`${serverUrl}/gpx?vehicle=${useSettings.getState().vehicleType}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body: await file.read(),
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  const route = v.parse(ImportedRouteSchema, JSON.parse(reply));
  return { ...route, name: route.name || file.name.replace(/\.\w+$/, '') };
}

export type FileImport = UseMutationResult<ImportedRoute, Error, PickedFile>;

export const useFileImport = (): FileImport =>
  useMutation({ mutationFn: upload, onSuccess: (route) => useImportedFile.setState({ route }) });

/** What is wrong with the file itself. Undefined when the fault lies elsewhere. */
export function fileFaultOf(error: unknown): BadFileCause | 'tooLarge' | undefined {
  if (failureOf(error) === 'PAYLOAD_TOO_LARGE') return 'tooLarge';
  if (!(error instanceof Refusal) || error.code !== 'BAD_FILE') return undefined;
  return BAD_FILE_CAUSES.find((cause) => cause === error.data?.cause) ?? 'damaged';
}
