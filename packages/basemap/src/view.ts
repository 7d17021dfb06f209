import type { Bounds } from '@scenic/core/geo/latLng';
import { EARTH_RADIUS_M, RAD_PER_DEG } from '@scenic/core/geo/measure';
import { fromMercator, toMercator } from '@scenic/core/geo/mercator';

/** Web Mercator, from 0 to 1. */
export type Point = [x: number, y: number];
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** MapLibre counts zoom levels in tiles of this size. */
export const TILE_PX = 512;

export const pixelAt = (zoom: number): number => 1 / (TILE_PX * 2 ** zoom);

export const tileBox = ({ z, x, y }: TileId): Box => [x / 2 ** z, y / 2 ** z, (x + 1) / 2 ** z, (y + 1) / 2 ** z];

export const widened = ([minX, minY, maxX, maxY]: Box, by: number): Box => [minX - by, minY - by, maxX + by, maxY + by];

export const overlap = (a: Box, b: Box): boolean => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const boundsBox = ([west, south, east, north]: Bounds): Box => [
  ...toMercator({ lat: north, lng: west }),
  ...toMercator({ lat: south, lng: east }),
];

export function boxAround(points: Iterable<Point>): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    box[0] = Math.min(box[0], x);
    box[1] = Math.min(box[1], y);
    box[2] = Math.max(box[2], x);
    box[3] = Math.max(box[3], y);
  }
  return box;
}

/** The metres that the world's whole width stands for at this height of the map. */
export const worldWidthM = (y: number): number =>
  2 * Math.PI * EARTH_RADIUS_M * Math.cos(fromMercator(0, y).lat * RAD_PER_DEG);

/** Positive for a ring that runs clockwise on the screen, as the outer rings of vector tiles do. */
export function ringArea(ring: readonly Point[]): number {
  const [x0, y0] = ring[0];
  let twice = 0;
  for (let i = 2; i < ring.length; i++) {
    twice += (ring[i - 1][0] - x0) * (ring[i][1] - y0) - (ring[i][0] - x0) * (ring[i - 1][1] - y0);
  }
  return twice / 2;
}

export const wound = (ring: Point[], isHole: boolean): Point[] =>
  ringArea(ring) < 0 === isHole ? ring : ring.toReversed();

export const ringAround = ([minX, minY, maxX, maxY]: Box): Point[] => [
  [minX, minY],
  [maxX, minY],
  [maxX, maxY],
  [minX, maxY],
  [minX, minY],
];
