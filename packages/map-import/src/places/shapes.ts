import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import { E7, type OsmArea, type OsmLine } from '../osm/types';
import type { Disc } from './discs';

export const pointsOf = ({ latE7, lngE7 }: OsmLine): LatLng[] =>
  latE7.map((lat, i) => ({ lat: lat / E7, lng: lngE7[i] / E7 }));

export const rounded = ({ lat, lng }: LatLng): LatLng => ({
  lat: Math.round(lat * E7) / E7,
  lng: Math.round(lng * E7) / E7,
});

/** The mean of the points, and their mean distance from it. */
export function discAround(points: readonly LatLng[]): Disc {
  const mean = (of: (point: LatLng) => number) => points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const centre = rounded({ lat: mean(({ lat }) => lat), lng: mean(({ lng }) => lng) });
  return { ...centre, radiusM: mean((point) => distanceM(point, centre)) };
}

/** Of an area in several pieces, the most detailed piece. */
export function discOfArea({ rings }: OsmArea): Disc {
  const main = rings.reduce((best, ring) => (!ring.isHole && ring.latE7.length > best.latE7.length ? ring : best));
  return discAround(pointsOf(main).slice(1));
}

/** Groups items that lie in the same or in touching cells of a grid. */
export function clusterByCell<Item extends LatLng>(items: readonly Item[], cellDeg: number): Item[][] {
  const COLUMNS = 2 ** 24;
  const cells = new Map<number, Item[]>();
  for (const item of items) {
    const key = Math.floor(item.lat / cellDeg) * COLUMNS + Math.floor(item.lng / cellDeg);
    if (!cells.get(key)?.push(item)) cells.set(key, [item]);
  }
  const clusters: Item[][] = [];
  for (const first of cells.keys()) {
    const keys = new Set([first]);
    for (const key of keys) {
      for (const row of [key - COLUMNS, key, key + COLUMNS]) {
        for (const neighbour of [row - 1, row, row + 1]) if (cells.has(neighbour)) keys.add(neighbour);
      }
    }
    clusters.push([...keys].flatMap((key) => cells.get(key)!));
    for (const key of keys) cells.delete(key);
  }
  return clusters;
}

export const nearestTo = <Item extends LatLng>(position: LatLng, items: readonly Item[]): Item =>
  items.reduce((best, item) => (distanceM(position, item) < distanceM(position, best) ? item : best));
