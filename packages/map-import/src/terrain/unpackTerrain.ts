import { OVERVIEW_FOLDER, terrainTileName } from '@scenic/basemap';
import { Refusal } from '@scenic/core/api/errors';
import { unzipSync } from 'fflate';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { badFile } from '../osm/badFile';

/** 3 and 1 arc-seconds. */
const TILE_BYTES = [1201, 3601].map((side) => 2 * side * side);
const OVERVIEW_SIDE = 301;
const MAX_TILE_BYTES = Math.max(...TILE_BYTES);

export const isTerrainFile = (file: string): boolean => /\.(hgt|zip|gz)$/i.test(file);

function tileNameOf(file: string, name: string): string {
  const [, northOrSouth, lat, eastOrWest, lng] = /([NS])(\d\d)([EW])(\d{3})/i.exec(path.basename(name)) ?? [];
  if (!lat) throw badFile(file, 'does not say where its elevation lies. Name it as SRTM does, such as N42E001.hgt.');
  return terrainTileName(
    (/s/i.test(northOrSouth) ? -1 : 1) * Number(lat),
    (/w/i.test(eastOrWest) ? -1 : 1) * Number(lng),
  );
}

function tilesIn(file: string): [name: string, bytes: Uint8Array][] {
  const bytes = readFileSync(file);
  if (/\.gz$/i.test(file)) return [[file, gunzipSync(bytes, { maxOutputLength: MAX_TILE_BYTES })]];
  if (!/\.zip$/i.test(file)) return [[file, bytes]];
  const tiles = unzipSync(bytes, {
    filter: ({ name, originalSize }) => /(^|\/)[^./][^/]*\.hgt$/i.test(name) && originalSize <= MAX_TILE_BYTES,
  });
  if (Object.keys(tiles).length === 0) throw badFile(file, 'holds no .hgt elevation tile.');
  return Object.entries(tiles);
}

function overviewOf(tile: Uint8Array): Uint8Array {
  const side = Math.sqrt(tile.length / 2);
  const step = (side - 1) / (OVERVIEW_SIDE - 1);
  return Uint8Array.from({ length: 2 * OVERVIEW_SIDE ** 2 }, (_, byte) => {
    const [row, column] = [Math.floor(byte / 2 / OVERVIEW_SIDE), (byte >> 1) % OVERVIEW_SIDE];
    return tile[2 * step * (row * side + column) + (byte & 1)];
  });
}

/** Checks each elevation file, and writes its tiles into `folder` unpacked and under their standard names. */
export function unpackTerrain(files: string[], folder: string): void {
  mkdirSync(path.join(folder, OVERVIEW_FOLDER), { recursive: true });
  for (const file of files) {
    let tiles: ReturnType<typeof tilesIn>;
    try {
      tiles = tilesIn(file);
    } catch (error) {
      throw error instanceof Refusal ? error : badFile(file, `cannot be read: ${(error as Error).message}.`);
    }
    for (const [name, bytes] of tiles) {
      if (!TILE_BYTES.includes(bytes.length)) {
        throw badFile(
          file,
          `is cut short or is no SRTM tile: it has ${bytes.length} bytes, not ${TILE_BYTES.join(' or ')}.`,
        );
      }
      writeFileSync(path.join(folder, tileNameOf(file, name)), bytes);
      writeFileSync(path.join(folder, OVERVIEW_FOLDER, tileNameOf(file, name)), overviewOf(bytes));
    }
  }
}
