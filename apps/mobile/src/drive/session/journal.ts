import { isCompleted } from '@scenic/core/drives/completion';
import { type Fix, FixSchema } from '@scenic/core/geo/fix';
import { SnapshotSchema } from '@scenic/navigation';
import * as v from 'valibot';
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
  status: v.picklist(['active', 'completed']),
  snapshot: SnapshotSchema,
});
export type KeptDrive = v.InferOutput<typeof KeptDriveSchema>;

const drives = defineTable({ name: 'drives', version: 1, schema: KeptDriveSchema });
/** Apart from the drive's row, since a line is large and changes only with a reroute. */
const plans = defineTable({ name: 'drivePlans', version: 1, schema: DrivePlanSchema });
/** One row for each delivery of fixes, in the order of their times. */
const fixRows = (id: string) => defineTable({ name: `driveFixes:${id}`, version: 1, schema: v.array(FixSchema) });

export const keepPlan = (drive: KeptDrive, plan: DrivePlan): Promise<unknown> =>
  Promise.all([plans.put(drive.id, plan), drives.put(drive.id, drive)]);

export const keepFixes = (drive: KeptDrive, fixes: Fix[]): Promise<unknown> =>
  Promise.all([fixRows(drive.id).put(String(fixes[0].atMs).padStart(15, '0'), fixes), drives.put(drive.id, drive)]);

export const keptFixes = async ({ id }: KeptDrive): Promise<Fix[]> => (await fixRows(id).list()).flat();

/** A completed drive stays, with its fixes. An abandoned one leaves nothing behind. */
export async function closeDrive(drive: KeptDrive, hasArrived: boolean): Promise<void> {
  if (isCompleted({ hasArrived, drivenM: drive.snapshot.drivenM })) {
    await drives.put(drive.id, { ...drive, status: 'completed' });
  } else {
    await fixRows(drive.id).clear();
    await drives.remove(drive.id);
  }
  await plans.remove(drive.id);
}

const openDrives = async () => (await drives.list()).filter(({ status }) => status === 'active');

/** A new drive is the answer to any offer to resume that was put off. */
export async function closeOtherDrives({ id }: KeptDrive): Promise<void> {
  for (const other of await openDrives()) if (other.id !== id) await closeDrive(other, false);
}

const lastSeenMs = ({ snapshot }: KeptDrive) => snapshot.lastFix?.atMs ?? 0;

/** The drive that the app was closed in, if it can go on. Any other that is still open is closed. */
export async function interruptedDrive(nowMs: number): Promise<{ drive: KeptDrive; plan: DrivePlan } | undefined> {
  const open = await openDrives();
  const latest = open.sort((a, b) => lastSeenMs(a) - lastSeenMs(b)).at(-1);
  const isRecent = latest && (!latest.snapshot.lastFix || nowMs - lastSeenMs(latest) < RESUMABLE_FOR_MS);
  const plan = isRecent ? await plans.get(latest.id) : undefined;
  await Promise.all(open.filter((drive) => !plan || drive !== latest).map((drive) => closeDrive(drive, false)));
  return latest && plan && { drive: latest, plan };
}
