import { randomUUID } from 'node:crypto';
import type { DriveUpload } from '@scenic/core/drives/contract';
import { fixesAlong } from '@scenic/core/drives/testing/fixesAlong';
import type { LatLng } from '@scenic/core/geo/latLng';
import { offsetByM } from '@scenic/core/geo/measure';

let made = 0;

/** A drive due north. No two have the same positions, as no two real ones do. */
export function aDrive(startMs: number, { km = 8, from = { lat: 42.5, lng: 1.5 } as LatLng } = {}): DriveUpload {
  const start = offsetByM(from, (made % 100) / 5, Math.floor(made++ / 100) / 5);
  return {
    id: randomUUID(),
    timeZone: 'UTC',
    fixes: fixesAlong([start, offsetByM(start, 0, km * 1000)], startMs, 250),
  };
}

/** Noon UTC on an earlier day. */
export const daysAgoMs = (days: number): number => new Date().setUTCHours(12, 0, 0, 0) - days * 86_400_000;
