import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LatLng } from '@scenic/core/geo/latLng';
import { offsetByM } from '@scenic/core/geo/measure';
import { inject } from 'vitest';
import type { OsmData } from '../../../../../packages/map-import/src/osm/memorySource';
import { toPbf } from '../../../../../packages/map-import/src/osm/testing/toPbf';
import type { Tags } from '../../../../../packages/map-import/src/osm/types';

/** Metres east and north of a spot in the Odenwald. */
export const at = (eastM: number, northM = 0): LatLng => offsetByM({ lat: 49.5, lng: 9 }, eastM, northM);

type Spot = readonly [eastM: number, northM: number];

export interface Region {
  nodes: [Spot, Tags][];
  /** Ways join where they share a spot. */
  ways: [Spot[], Tags][];
}

/** Writes the region as an extract for `givenServer`. Tagged nodes and ways are numbered from 1, in order. */
export function writeRegion(region: Region): string {
  const nodes: OsmData['nodes'][number][] = region.nodes.map(([spot, tags], i) => ({
    id: i + 1,
    ...at(...spot),
    tags,
  }));
  const idsBySpot = new Map<string, number>();
  const idOf = (spot: Spot) => {
    if (!idsBySpot.has(spot.join())) idsBySpot.set(spot.join(), nodes.push({ id: nodes.length + 1, ...at(...spot) }));
    return idsBySpot.get(spot.join())!;
  };
  const ways = region.ways.map(([spots, tags], i) => ({ id: i + 1, nodeIds: spots.map(idOf), tags }));
  const pbf = toPbf({ nodes, ways });
  const file = path.join(
    inject('runFolder'),
    `drawn-${createHash('sha1').update(pbf).digest('hex').slice(0, 8)}.osm.pbf`,
  );
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, pbf);
  return file;
}
