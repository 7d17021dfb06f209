import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LatLng } from '@scenic/core/geo/latLng';
import { inject } from 'vitest';
import { toPbf } from '../../../../packages/map-import/src/osm/testing/toPbf';

/** An extract of one road that runs east along `lat`, with a node every tenth of a degree. Ids follow the place. */
export function roadExtract(
  lat: number,
  fromLng: number,
  toLng: number,
  name = 'High Road',
  tags: Record<string, string> = {},
): Buffer {
  const tenths = Array.from(
    { length: Math.round((toLng - fromLng) * 10) + 1 },
    (_, step) => Math.round(fromLng * 10) + step,
  );
  const nodes = tenths.map((tenth) => ({ id: Math.round(lat * 1e5) + tenth, lat, lng: tenth / 10 }));
  const way = { id: nodes[0].id, nodeIds: nodes.map(({ id }) => id), tags: { highway: 'secondary', name, ...tags } };
  return toPbf({ nodes, ways: [way], relations: [] });
}

/** A 3 arc-second elevation tile of one height. */
export function flatTile(heightM: number): Buffer {
  return Buffer.alloc(2 * 1201 * 1201, Buffer.from([heightM >> 8, heightM & 255]));
}

/** Writes files, by their paths, into a new folder. */
export function givenFiles(files: Record<string, string | Buffer> = {}): string {
  const folder = mkdtempSync(path.join(inject('runFolder'), 'files-'));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}

export const along = (lat: number, ...lngs: number[]): { waypoints: LatLng[]; style: 'fastest' } => ({
  waypoints: lngs.map((lng) => ({ lat, lng })),
  style: 'fastest',
});
