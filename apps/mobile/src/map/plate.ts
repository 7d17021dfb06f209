import { type Bounds, boundsOf, type LatLng } from '@scenic/core/geo/latLng';
import { fromMercator, toMercator } from '@scenic/core/geo/mercator';

/** The route fills this share of the plate. */
const FILL = 0.78;

export interface Plate {
  bounds: Bounds;
  /** Where a point falls, from the top left corner. */
  place: (point: LatLng) => { x: number; y: number };
}

/** A piece of the map around the bounds, `size` high. */
export function plateAround([west, south, east, north]: Bounds, size: number, width = size): Plate {
  const [minX, minY] = toMercator({ lat: north, lng: west });
  const [maxX, maxY] = toMercator({ lat: south, lng: east });
  const aspect = width / size;
  const side = Math.max((maxX - minX) / aspect, maxY - minY) / FILL;
  const [left, top] = [(minX + maxX - side * aspect) / 2, (minY + maxY - side) / 2];
  return {
    bounds: boundsOf([fromMercator(left, top), fromMercator(left + side * aspect, top + side)]),
    place(point) {
      const [x, y] = toMercator(point);
      return { x: ((x - left) / side) * size, y: ((y - top) / side) * size };
    },
  };
}
