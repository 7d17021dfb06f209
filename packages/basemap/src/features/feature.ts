import type { Point } from '../view';

/** Each layer, with the shape of its features. `coast` has the land on its left, and is drawn only as the edge of `land`. */
export const LAYER_SHAPES = {
  sea: 'area',
  land: 'area',
  cover: 'area',
  water: 'area',
  coast: 'line',
  waterway: 'line',
  border: 'line',
  road: 'line',
  best: 'line',
  label: 'point',
} as const;

export type Layer = keyof typeof LAYER_SHAPES;
export const LAYERS = Object.keys(LAYER_SHAPES) as Layer[];

export type Properties = Record<string, string | number | undefined>;

export interface Feature {
  layer: Layer;
  properties: Properties;
  /** Lines, one point, or closed rings: each outer ring clockwise and followed by its holes. */
  parts: Point[][];
}

/** Deeper zoom levels enlarge the tiles of this one. */
export const MAX_ZOOM = 14;

/** The deepest zoom level of each band. A band holds its own copy of the features, thinned for that level. */
export const BAND_ZOOMS = [3, 6, 8, 10, 12, MAX_ZOOM];
