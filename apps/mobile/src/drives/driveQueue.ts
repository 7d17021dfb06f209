import * as v from 'valibot';
import { create } from 'zustand';
import { defineTable } from '../storage/table';
import { forgetFixes } from './fixLog';

/** Sending the same drive again would not help. */
export const REFUSALS = [
  'DRIVE_TELEPORTS',
  'DRIVE_OVERLAPS',
  'DRIVE_REPLAYED',
  'DRIVE_IN_FUTURE',
  'BAD_REQUEST',
] as const;

const WaitingDriveSchema = v.object({
  id: v.string(),
  /** Who drove. A guest's drive waits until someone claims it. */
  accountId: v.nullable(v.string()),
  name: v.string(),
  routeId: v.optional(v.string()),
  timeZone: v.string(),
  hasArrived: v.boolean(),
  drivenM: v.number(),
  endedAtMs: v.number(),
  refusal: v.optional(v.picklist(REFUSALS)),
});
export type WaitingDrive = v.InferOutput<typeof WaitingDriveSchema>;

const table = defineTable({ name: 'waitingDrives', version: 1, schema: WaitingDriveSchema });

/** The completed drives on this device that the server does not have, oldest first. */
export const useWaitingDrives = create<{ drives: WaitingDrive[] }>(() => ({ drives: [] }));

export async function loadWaitingDrives(): Promise<void> {
  useWaitingDrives.setState({ drives: (await table.list()).sort((a, b) => a.endedAtMs - b.endedAtMs) });
}

/** Keeps a drive, whose fixes are in the log, until it is forgotten. */
export async function queueDrive(drive: WaitingDrive): Promise<void> {
  await table.put(drive.id, drive);
  await loadWaitingDrives();
}

export async function forgetDrive(id: string): Promise<void> {
  await table.remove(id);
  await loadWaitingDrives();
  await forgetFixes(id);
}

export async function forgetDrivesOf(accountId: string): Promise<void> {
  for (const drive of await table.list()) if (drive.accountId === accountId) await forgetDrive(drive.id);
}
