import { type Fix, FixSchema } from '@scenic/core/geo/fix';
import * as v from 'valibot';
import { defineTable } from '../storage/table';

/** One row for each delivery of a drive's fixes, in the order of their times. */
const rowsOf = (driveId: string) =>
  defineTable({ name: `driveFixes:${driveId}`, version: 1, schema: v.array(FixSchema) });

export const logFixes = (driveId: string, fixes: Fix[]): Promise<void> =>
  rowsOf(driveId).put(`${String(fixes[0].atMs).padStart(15, '0')}+${fixes.length}`, fixes);

export const loggedFixes = async (driveId: string): Promise<Fix[]> => (await rowsOf(driveId).list()).flat();

export const forgetFixes = (driveId: string): Promise<void> => rowsOf(driveId).clear();
