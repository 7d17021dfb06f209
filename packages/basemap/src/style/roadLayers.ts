import type { MapColors } from './colors';
import { byKind, byZoom, type Expression, from, kindIs, type StyleLayer } from './expressions';

/** Pixels at each zoom level of `WIDTH_ZOOMS`, least important road first. */
const WIDTHS_PX = {
  service: [0, 0, 0.3, 1.3, 6],
  minor: [0, 0, 0.6, 2.4, 11],
  lane: [0, 0.3, 1.1, 3, 12],
  tertiary: [0, 0.5, 1.6, 3.8, 14],
  secondary: [0.2, 0.9, 2.1, 4.6, 16],
  primary: [0.4, 1.2, 2.6, 5.2, 18],
  motorway: [0.7, 1.6, 3, 5.6, 19],
};
const WIDTH_ZOOMS = [6, 9, 12, 14, 18];
const CASING_PX = [0.5, 0.8, 1, 1.4, 2.4];

const KINDS = Object.keys(WIDTHS_PX);
const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

function width(hasCasing: boolean): Expression {
  const at = (i: number) =>
    Object.entries(WIDTHS_PX).map(([kind, widths]) => {
      const casingPx = hasCasing ? CASING_PX[i] * Math.min(1, widths[i]) : 0;
      return [kind, widths[i] + casingPx];
    });
  return byZoom(Object.fromEntries(WIDTH_ZOOMS.map((zoom, i) => [zoom, byKind(Object.fromEntries(at(i)), 0)])));
}

/** The atlas's green edging. The app switches every layer whose id starts with `best-roads`. */
export function bestRoadsLayer(colors: MapColors): StyleLayer {
  const byGrade = (px: number): Expression => ['*', px, ['match', ['get', 'grade'], 1, 0.8, 2, 1, 1.15]];
  return {
    id: 'best-roads',
    type: 'line',
    ...from('best'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors.best,
      'line-opacity': ['match', ['get', 'grade'], 1, 0.3, 2, 0.45, 0.6],
      'line-width': byZoom({ 6: byGrade(1.5), 9: byGrade(3.4), 12: byGrade(6.2), 14: byGrade(11), 18: byGrade(30) }),
    },
  };
}

export function roadLayers(colors: MapColors): StyleLayer[] {
  const isTunnel: Expression = ['==', ['get', 'level'], 'tunnel'];
  const openAir: Expression = ['all', kindIs(...KINDS), ['!', isTunnel]];
  const order = byKind(Object.fromEntries(KINDS.map((kind, i) => [kind, i])), 0);
  const fill = byKind({ motorway: colors.motorway, primary: colors.major }, colors.road);
  const dashed = (id: string, filter: Expression, color: string, dashes: number[], px: Expression): StyleLayer => ({
    id,
    type: 'line',
    ...from('road'),
    filter,
    paint: { 'line-color': color, 'line-dasharray': dashes, 'line-width': px },
  });
  const fine = byZoom({ 9: 0.6, 14: 1, 18: 2.5 });
  return [
    dashed('ferry', kindIs('ferry'), colors.waterText, [4, 4], fine),
    dashed('track', kindIs('track'), colors.thinRoad, [3, 2], fine),
    dashed('rail', kindIs('rail'), colors.rail, [1, 0], fine),
    dashed(
      'tunnel',
      ['all', kindIs(...KINDS), isTunnel],
      colors.thinRoad,
      [1.5, 1.2],
      byZoom({ 9: 0.8, 14: 2, 18: 7 }),
    ),
    bestRoadsLayer(colors),
    {
      id: 'road-casing',
      type: 'line',
      ...from('road'),
      filter: openAir,
      layout: ROUND,
      paint: { 'line-color': colors.casing, 'line-width': width(true) },
    },
    {
      id: 'road',
      type: 'line',
      ...from('road'),
      filter: openAir,
      layout: { ...ROUND, 'line-sort-key': order },
      paint: { 'line-color': fill, 'line-width': width(false) },
    },
  ];
}
