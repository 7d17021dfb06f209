import { type Drive, DriveSchema, type DriveUpload, MAX_DRIVE_FIXES } from '@scenic/core/drives/contract';
import * as v from 'valibot';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';
import { failureOf } from '../api/failure';
import { isSignedInAs, keepSending } from '../api/keepSending';
import { send } from '../api/send';
import { serverUrl } from '../api/serverUrl';
import { refreshEarnings } from '../portfolio/refresh';
import {
  forgetDrive,
  loadWaitingDrives,
  queueDrive,
  REFUSALS,
  useWaitingDrives,
  type WaitingDrive,
} from './driveQueue';
import { loggedFixes } from './fixLog';

/** A day's fixes are several megabytes, and the signal may be weak. */
const UPLOAD_TIMEOUT_MS = 120_000;

export const driveQuery = (id: string) => queries.drives.get.queryOptions({ input: { id } });

async function uploadOf({ id, name, routeId, timeZone, hasArrived }: WaitingDrive): Promise<DriveUpload> {
  const all = await loggedFixes(id);
  const stride = Math.ceil(all.length / MAX_DRIVE_FIXES);
  const fixes = all
    .filter((_, i) => i % stride === 0)
    .map(({ lat, lng, atMs, accuracyM }) => ({ lat, lng, atMs, accuracyM }));
  return { id, name, routeId, timeZone, hasArrived, fixes };
}

async function post(upload: DriveUpload): Promise<Drive> {
  const reply = await send(`${serverUrl}/drives`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(upload),
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  return v.parse(DriveSchema, JSON.parse(reply));
}

async function settle(waiting: WaitingDrive, accountId: string): Promise<void> {
  const upload = await uploadOf(waiting);
  if (!isSignedInAs(accountId)) return;
  try {
    const drive = await post(upload);
    if (isSignedInAs(accountId)) queryClient.setQueryData(driveQuery(drive.id).queryKey, drive);
    await forgetDrive(waiting.id);
    refreshEarnings();
  } catch (error) {
    const refusal = REFUSALS.find((code) => code === failureOf(error));
    if (!refusal) throw error;
    await queueDrive({ ...waiting, refusal });
  }
}

/** Each drive goes to the account that drove it. A reply that was lost costs a second upload, which earns nothing. */
export function startUploads(): Promise<void> {
  const sender = keepSending(async (accountId) => {
    const due = useWaitingDrives.getState().drives.filter((drive) => drive.accountId === accountId && !drive.refusal);
    for (const drive of due) await settle(drive, accountId);
  });
  sender.start();
  useWaitingDrives.subscribe(() => void sender.send());
  return loadWaitingDrives();
}
