import type { TileId } from '@scenic/basemap';
import type { LatLng } from '@scenic/core/geo/latLng';
import { type MeasuredLine, pointAt } from '@scenic/core/geo/line';
import { mPerDegLng } from '@scenic/core/geo/measure';
import { toMercator } from '@scenic/core/geo/mercator';

const PROBE_EVERY_M = 300;
/** A tilted map looks about this far ahead. */
const MIN_REACH_M = 1000;
/** Zoomed out, the route still has some land around it. */
const MIN_REACH_TILES = 0.4;

function tilesAround(point: LatLng, z: number): TileId[] {
  const side = 2 ** z;
  const reach = Math.max(MIN_REACH_TILES, (MIN_REACH_M * side) / (360 * mPerDegLng(point.lat)));
  const [xs, ys] = toMercator(point).map((share) => {
    const first = Math.max(0, Math.floor(share * side - reach));
    const last = Math.min(side - 1, Math.floor(share * side + reach));
    return Array.from({ length: last - first + 1 }, (_, i) => first + i);
  });
  return xs.flatMap((x) => ys.map((y) => ({ z, x, y })));
}

/** The tiles of one zoom that a drive along the line shows, from its start to its end. */
export function tilesAlong(line: MeasuredLine, z: number): TileId[] {
  const tiles = new Map<number, TileId>();
  for (let atM = 0; atM < line.lengthM + PROBE_EVERY_M; atM += PROBE_EVERY_M) {
    for (const tile of tilesAround(pointAt(line, atM), z)) tiles.set(tile.x * 2 ** z + tile.y, tile);
  }
  return [...tiles.values()];
}
