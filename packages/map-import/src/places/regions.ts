import type { LatLng } from '@scenic/core/geo/latLng';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { E7, type OsmConsumer, type OsmLine } from '../osm/types';

const REGIONS_FILE = 'regions.json';

type Ring = Pick<OsmLine, 'latE7' | 'lngE7'>;

interface Region {
  /** ISO 3166-2. */
  readonly code: string;
  readonly rings: readonly Ring[];
}

/** Keeps the outlines of ISO subdivisions. One that the extract cuts is left out, since its inside would be a guess. */
export function startRegionsImport(outDir: string): { consumer: OsmConsumer; finish(): void } {
  const regions: Region[] = [];
  return {
    consumer: {
      wantsBoundary: (tags) => tags['ISO3166-2'] !== undefined,
      area({ tags, rings, isClipped }) {
        const code = tags['ISO3166-2'];
        if (code && !isClipped) regions.push({ code, rings: rings.map(({ latE7, lngE7 }) => ({ latE7, lngE7 })) });
      },
    },
    finish: () => writeFileSync(path.join(outDir, REGIONS_FILE), JSON.stringify(regions)),
  };
}

function encloses({ latE7, lngE7 }: Ring, { lat, lng }: LatLng): boolean {
  let isInside = false;
  for (let i = 1; i < latE7.length; i++) {
    if (latE7[i - 1] > lat * E7 === latE7[i] > lat * E7) continue;
    const share = (lat * E7 - latE7[i - 1]) / (latE7[i] - latE7[i - 1]);
    if (lngE7[i - 1] + share * (lngE7[i] - lngE7[i - 1]) > lng * E7) isInside = !isInside;
  }
  return isInside;
}

/** The codes of the subdivisions, of any level, that a position lies in. */
export type RegionsAt = (position: LatLng) => string[];

export function openRegions(folder: string): RegionsAt {
  const regions = JSON.parse(readFileSync(path.join(folder, REGIONS_FILE), 'utf8')) as Region[];
  return (position) =>
    regions
      .filter(({ rings }) => rings.filter((ring) => encloses(ring, position)).length % 2 === 1)
      .map(({ code }) => code);
}
