import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '@scenic/core/profile/settings';
import type { FontName } from '../glyphs/glyphs';
import type { MapColors } from './colors';
import { byKind, byZoom, type Expression, from, kindIs, type StyleLayer } from './expressions';

type Label = Pick<
  SymbolLayerSpecification,
  'id' | 'source' | 'source-layer' | 'filter' | 'minzoom' | 'maxzoom' | 'layout'
>;

/** Draws nothing. The app puts its routes just below it, and so below every label. */
export const labelsStart: StyleLayer = {
  id: 'labels-start',
  type: 'symbol',
  ...from('label'),
  layout: { visibility: 'none' },
};

/** Later layers win where labels collide. */
export function labelLayers(colors: MapColors, language: Language): StyleLayer[] {
  const name: Expression = ['coalesce', ['get', `name:${language}`], ['get', 'name'], ''];
  const label = (font: FontName, color: string, { layout, ...layer }: Label): StyleLayer => ({
    ...layer,
    type: 'symbol',
    layout: { 'text-font': [font], 'text-field': name, 'text-max-width': 7, 'text-padding': 6, ...layout },
    paint: { 'text-color': color, 'text-halo-color': colors.halo, 'text-halo-width': 1.3, 'text-halo-blur': 0.4 },
  });
  const alongLine = { 'symbol-placement': 'line', 'text-max-angle': 30 } as const;
  const place = (id: string, kinds: string[], size: Expression, layout?: Label['layout']): Label => ({
    id,
    ...from('label'),
    filter: kindIs(...kinds),
    layout: { 'text-size': size, 'symbol-sort-key': ['-', 0, ['coalesce', ['get', 'rank'], 0]], ...layout },
  });

  return [
    label('serif-italic', colors.waterText, {
      id: 'river-names',
      ...from('waterway'),
      minzoom: 12,
      layout: { ...alongLine, 'text-size': 12, 'symbol-spacing': 500, 'text-letter-spacing': 0.05 },
    }),
    label('serif-regular', colors.text, {
      id: 'road-names',
      ...from('road'),
      minzoom: 14,
      layout: { ...alongLine, 'text-size': byZoom({ 14: 11.5, 18: 15 }), 'symbol-spacing': 350 },
    }),
    label('serif-bold', colors.text, {
      id: 'road-numbers',
      ...from('road'),
      minzoom: 10,
      filter: kindIs('motorway', 'primary', 'secondary', 'tertiary'),
      layout: {
        'symbol-placement': 'line',
        'text-field': ['coalesce', ['get', 'ref'], ''],
        'text-size': 10.5,
        'text-padding': 24,
        'symbol-spacing': 600,
        'text-rotation-alignment': 'viewport',
      },
    }),
    label('serif-italic', colors.waterText, place('water-names', ['water'], byZoom({ 9: 11.5, 15: 14 }))),
    label(
      'serif-italic',
      colors.heightText,
      place('peak-names', ['peak'], byZoom({ 10: 10.5, 15: 12.5 }), {
        'text-field': ['concat', '▲\n', name],
        'text-anchor': 'top',
        'text-offset': [0, -0.6],
        'text-padding': 22,
      }),
    ),
    label('serif-regular', colors.softText, place('hamlet-names', ['hamlet'], byZoom({ 12: 11.5, 16: 14 }))),
    label('serif-regular', colors.text, place('village-names', ['village'], byZoom({ 10: 11.5, 15: 16 }))),
    label(
      'serif-italic',
      colors.text,
      place('pass-names', ['pass'], byZoom({ 9: 11.5, 15: 15 }), {
        'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
        'text-radial-offset': 0.6,
      }),
    ),
    label(
      'serif-bold',
      colors.text,
      place('town-names', ['town', 'city'], byZoom({ 6: byKind({ city: 12.5 }, 11), 14: byKind({ city: 21 }, 17) })),
    ),
    label('serif-bold', colors.softText, {
      ...place('country-names', ['country'], byZoom({ 2: 10, 7: 15 }), {
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.18,
      }),
      maxzoom: 8,
    }),
  ];
}
