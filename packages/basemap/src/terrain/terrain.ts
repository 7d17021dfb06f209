import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Terrain {
  /** Metres above sea level; NaN in a void or where there is no tile. */
  heightAt(lat: number, lng: number): number;
  hasTile(south: number, west: number): boolean;
}

interface HeightTile {
  /** Rows from north to south. The outer rows and columns lie on the whole degrees. */
  heightsM: Int16Array;
  side: number;
}

/** Holds a coarse copy of each tile, so that a view of a whole country reads little. */
export const OVERVIEW_FOLDER = 'overview';

const VOID = -32768;
const MAX_FILLED_CELLS = 30;
const CACHE_BYTES = 512 * 2 ** 20;

export function terrainTileName(south: number, west: number): string {
  const digits = (degrees: number, count: number) => String(Math.abs(degrees)).padStart(count, '0');
  return `${south < 0 ? 'S' : 'N'}${digits(south, 2)}${west < 0 ? 'W' : 'E'}${digits(west, 3)}.hgt`;
}

function readTile(file: string): HeightTile | null {
  if (!existsSync(file)) return null;
  const bytes = readFileSync(file).swap16();
  const heightsM = new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  return { heightsM, side: Math.sqrt(heightsM.length) };
}

/** Bilinear over the corners that are known, unless voids make up most of the weight. */
function sample({ heightsM, side }: HeightTile, southward: number, eastward: number): number {
  const y = southward * (side - 1);
  const x = eastward * (side - 1);
  const row = Math.min(side - 2, Math.floor(y));
  const column = Math.min(side - 2, Math.floor(x));
  let sumM = 0;
  let known = 0;
  for (let corner = 0; corner < 4; corner++) {
    const heightM = heightsM[(row + (corner >> 1)) * side + column + (corner & 1)];
    if (heightM === VOID) continue;
    const weight = (corner >> 1 ? y - row : 1 - y + row) * (corner & 1 ? x - column : 1 - x + column);
    sumM += heightM * weight;
    known += weight;
  }
  return known >= 0.5 ? sumM / known : NaN;
}

/** Grows the known ground into each void from its rim. Good enough to shade, though not to measure a climb. */
function fillVoids({ heightsM, side }: HeightTile): void {
  const knownAround = (at: number) =>
    [at - 1, at + 1, at - side, at + side].map((near) => heightsM[near]).filter((heightM) => heightM > VOID);
  let voids: number[] = [];
  for (let at = heightsM.indexOf(VOID); at >= 0; at = heightsM.indexOf(VOID, at + 1)) voids.push(at);
  for (let ring = 0; ring < MAX_FILLED_CELLS && voids.length > 0; ring++) {
    const means = voids
      .map(knownAround)
      .map((known) => (known.length ? known.reduce((a, b) => a + b) / known.length : VOID));
    voids.forEach((at, i) => (heightsM[at] = means[i]));
    voids = voids.filter((at) => heightsM[at] === VOID);
  }
}

/** The SRTM tiles in a folder, each read when it is first needed. */
export function openTerrain(folder: string, { fillsVoids = false } = {}): Terrain {
  const tiles = new Map<number, HeightTile | null>();
  let heldBytes = 0;

  function tileAt(south: number, west: number): HeightTile | null {
    const key = (south + 90) * 360 + west + 180;
    const held = tiles.get(key);
    if (held !== undefined) return held;
    if (heldBytes > CACHE_BYTES) {
      tiles.clear();
      heldBytes = 0;
    }
    const tile = readTile(path.join(folder, terrainTileName(south, west)));
    if (tile && fillsVoids) fillVoids(tile);
    heldBytes += tile?.heightsM.byteLength ?? 0;
    tiles.set(key, tile);
    return tile;
  }

  return {
    hasTile: (south, west) => tileAt(south, west) !== null,
    heightAt(lat, lng) {
      const south = Math.floor(lat);
      const west = Math.floor(lng);
      const tile = tileAt(south, west);
      return tile ? sample(tile, south + 1 - lat, lng - west) : NaN;
    },
  };
}
