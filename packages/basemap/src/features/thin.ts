import simplify from 'simplify-js';
import { pixelAt, type Point, ringArea } from '../view';
import { type Feature, LAYER_SHAPES, MAX_ZOOM } from './feature';

const TOLERANCE_PX = 0.4;
/** An area smaller than this many pixels is a speck. */
const SMALLEST_PX2 = 6;
/** The last band is enlarged up to this level while driving, and must still look round. */
const CLOSEST_ZOOM = 16;

function thinned(points: Point[], tolerance: number): Point[] {
  if (points.length <= 2) return points;
  return simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
    true,
  ).map(({ x, y }) => [x, y]);
}

/** What can be seen of a feature at this zoom level, which may be nothing. */
export function partsAt({ layer, parts }: Feature, zoom: number): Point[][] {
  const pixel = pixelAt(zoom === MAX_ZOOM ? CLOSEST_ZOOM : zoom);
  if (LAYER_SHAPES[layer] !== 'area') return parts.map((line) => thinned(line, TOLERANCE_PX * pixel));
  const rings = parts
    .filter((ring) => Math.abs(ringArea(ring)) >= SMALLEST_PX2 * pixel * pixel)
    .map((ring) => thinned(ring, TOLERANCE_PX * pixel))
    .filter((ring) => ring.length > 3);
  return rings.length > 0 && ringArea(rings[0]) > 0 ? rings : [];
}
