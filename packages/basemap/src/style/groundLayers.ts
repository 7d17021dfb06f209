import type { MapColors } from './colors';
import { byKind, byZoom, from, kindIs, type StyleLayer } from './expressions';

export const TERRAIN_SOURCE = 'terrain';

export const hillshadeLayer: StyleLayer = {
  id: 'hillshade',
  type: 'raster',
  source: TERRAIN_SOURCE,
  // Close up, the shading is too coarse to say much.
  paint: { 'raster-opacity': byZoom({ 12: 1, 16: 0.55 }), 'raster-fade-duration': 0 },
};

export function groundLayers(colors: MapColors): StyleLayer[] {
  const { wood, grass, rock, ice, town } = colors;
  return [
    // Land shows while tiles load, since that is where drivers look.
    { id: 'ground', type: 'background', paint: { 'background-color': colors.land } },
    { id: 'sea', type: 'fill', ...from('sea'), paint: { 'fill-color': colors.water, 'fill-antialias': false } },
    { id: 'land', type: 'fill', ...from('land'), paint: { 'fill-color': colors.land } },
    {
      id: 'cover',
      type: 'fill',
      ...from('cover'),
      layout: { 'fill-sort-key': byKind({ town: 0, grass: 1, rock: 2 }, 3) },
      paint: { 'fill-color': byKind({ wood, grass, rock, ice }, town), 'fill-antialias': false },
    },
    hillshadeLayer,
    {
      id: 'waterway',
      type: 'line',
      ...from('waterway'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.river,
        'line-width': byZoom({
          8: byKind({ river: 0.7 }, 0.3),
          13: byKind({ river: 2 }, 0.6),
          17: byKind({ river: 7 }, 1.6),
        }),
      },
    },
    { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': colors.water } },
    ...(['rough', 'exact'] as const).map((kind): StyleLayer => ({
      id: `border-${kind}`,
      type: 'line',
      ...from('border'),
      filter: kindIs(kind),
      ...(kind === 'rough' ? { maxzoom: 9 } : { minzoom: 9 }),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.border,
        'line-width': byZoom({ 2: 0.5, 10: 1.3 }),
        'line-dasharray': [4, 1.5, 1, 1.5],
      },
    })),
  ];
}
