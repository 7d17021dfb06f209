import { isCompleted } from '@scenic/core/drives/completion';
import type { Fix } from '@scenic/core/geo/fix';
import { SnapshotSchema } from '@scenic/navigation';
import * as v from 'valibot';
import { queueDrive } from '../../drives/driveQueue';
import { forgetFixes, logFixes, loggedFixes } from '../../drives/fixLog';
import { defineTable } from '../../storage/table';
import { type DrivePlan, DrivePlanSchema } from '../drivePlan';

/** A tour may rest for a few nights. After that, nobody expects it to go on. */
const RESUMABLE_FOR_MS = 7 * 24 * 3_600_000;

const KeptDriveSchema = v.object({
  id: v.string(),
  /** Null for a guest. */
  accountId: v.nullable(v.string()),
  name: v.string(),
  routeId: v.optional(v.string()),
  timeZone: v.string(),
  snapshot: SnapshotSchema,
});
export type KeptDrive = v.InferOutput<typeof KeptDriveSchema>;

const drives = defineTable({ name: 'drives', version: 1, schema: KeptDriveSchema });
/** Apart from the drive's row, since a line is large and changes only with a reroute. */
const plans = defineTable({ name: 'drivePlans', version: 1, schema: DrivePlanSchema });

export const keepPlan = (drive: KeptDrive, plan: DrivePlan): Promise<unknown> =>
  Promise.all([plans.put(drive.id, plan), drives.put(drive.id, drive)]);

export const keepFixes = (drive: KeptDrive, fixes: Fix[]): Promise<unknown> =>
  Promise.all([logFixes(drive.id, fixes), drives.put(drive.id, drive)]);

export const keptFixes = ({ id }: KeptDrive): Promise<Fix[]> => loggedFixes(id);

/** A completed drive is handed on for upload. An abandoned one leaves nothing behind. */
export async function closeDrive({ snapshot, ...drive }: KeptDrive, hasArrived: boolean): Promise<void> {
  const ended = { ...drive, hasArrived, drivenM: snapshot.drivenM, endedAtMs: snapshot.lastFix?.atMs ?? 0 };
  await (isCompleted(ended) ? queueDrive(ended) : forgetFixes(drive.id));
  await drives.remove(drive.id);
  await plans.remove(drive.id);
}

/** A new drive is the answer to any offer to resume that was put off. */
export async function closeOtherDrives({ id }: KeptDrive): Promise<void> {
  for (const other of await drives.list()) if (other.id !== id) await closeDrive(other, false);
}

const lastSeenMs = ({ snapshot }: KeptDrive) => snapshot.lastFix?.atMs ?? 0;

/** The drive that the app was closed in, if it can go on. Any other that is still open is closed. */
export async function interruptedDrive(nowMs: number): Promise<{ drive: KeptDrive; plan: DrivePlan } | undefined> {
  const open = await drives.list();
  const latest = open.sort((a, b) => lastSeenMs(a) - lastSeenMs(b)).at(-1);
  const isRecent = latest && (!latest.snapshot.lastFix || nowMs - lastSeenMs(latest) < RESUMABLE_FOR_MS);
  const plan = isRecent ? await plans.get(latest.id) : undefined;
  await Promise.all(open.filter((drive) => !plan || drive !== latest).map((drive) => closeDrive(drive, false)));
  return latest && plan && { drive: latest, plan };
}
