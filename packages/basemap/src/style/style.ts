import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Bounds } from '@scenic/core/geo/latLng';
import type { Language } from '@scenic/core/profile/settings';
import { MAX_ZOOM } from '../features/feature';
import { MAP_COLORS, type Scheme } from './colors';
import { VECTOR_SOURCE } from './expressions';
import { groundLayers, hillshadeLayer, TERRAIN_SOURCE } from './groundLayers';
import { labelLayers, labelsStart } from './labelLayers';
import { bestRoadsLayer, roadLayers } from './roadLayers';

export type MapStyle = StyleSpecification;

export const TERRAIN_TILE = { px: 256, minZoom: 6, maxZoom: 12 } as const;

export interface StyleOptions {
  scheme: Scheme;
  language: Language;
  /** URL templates. */
  urls: { tiles: string; terrain: string; glyphs: string };
  /** Where there is terrain, if anywhere. */
  terrainBounds?: Bounds;
  /** Another provider's map, to lie under our hills and best roads in place of our own. */
  underlay?: MapStyle;
}

export function mapStyle({ scheme, language, urls, terrainBounds, underlay }: StyleOptions): MapStyle {
  const colors = MAP_COLORS[scheme];
  const { px: tileSize, minZoom: minzoom, maxZoom: maxzoom } = TERRAIN_TILE;
  const sources: MapStyle['sources'] = {
    [VECTOR_SOURCE]: {
      type: 'vector',
      tiles: [urls.tiles],
      maxzoom: MAX_ZOOM,
      attribution: '© OpenStreetMap contributors',
    },
  };
  if (terrainBounds) {
    sources[TERRAIN_SOURCE] = {
      type: 'raster',
      tiles: [urls.terrain],
      tileSize,
      minzoom,
      maxzoom,
      bounds: terrainBounds,
    };
  }

  const theirs = underlay?.layers.map((layer) => ({ ...layer, id: `under-${layer.id}` }));
  const layers = theirs
    ? [
        ...theirs.filter(({ type }) => type !== 'symbol'),
        ...[hillshadeLayer, bestRoadsLayer(colors), labelsStart],
        ...theirs.filter(({ type }) => type === 'symbol'),
      ]
    : [...groundLayers(colors), ...roadLayers(colors), labelsStart, ...labelLayers(colors, language)];
  return {
    version: 8,
    glyphs: urls.glyphs,
    ...underlay,
    sources: { ...underlay?.sources, ...sources },
    layers: layers.filter((layer) => terrainBounds || layer !== hillshadeLayer),
  };
}
