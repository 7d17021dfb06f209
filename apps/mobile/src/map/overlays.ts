import type { LatLng } from '@scenic/core/geo/latLng';
import { sliceLine } from '@scenic/core/geo/line';
import type { Feature, FeatureCollection } from 'geojson';
import type { CircleLayerSpecification, ExpressionSpecification, LineLayerSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import type { Colors } from '../theme/tokens';
import { toLngLat } from './geometry';
import type { LineKind, MapLine, MapViewProps } from './mapProps';

/** The style's first layer of names. Lines go below it. */
export const LABELS_START = 'labels-start';

/** `still` changes now and then. `live` is small, and changes with each fix or each move of a finger. */
export const OVERLAY_SOURCES = ['still', 'live'] as const;
type OverlaySource = (typeof OVERLAY_SOURCES)[number];

export type OverlayData = Record<OverlaySource, FeatureCollection>;
export type OverlayLayer = LineLayerSpecification | CircleLayerSpecification;

/** The line ahead is cut in two at the next multiple of this, and only the near part is redrawn for a fix. */
const LIVE_STRETCH_M = 2000;

const collectionOf = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });

const lineFeature = ({ kind, points }: Omit<MapLine, 'id'>): Feature => ({
  type: 'Feature',
  properties: { kind },
  geometry: { type: 'LineString', coordinates: points.map(toLngLat) },
});

const cursorFeature = (at: LatLng): Feature => ({
  type: 'Feature',
  properties: { kind: 'cursor' },
  geometry: { type: 'Point', coordinates: toLngLat(at) },
});

export function useOverlayData(
  lines: readonly MapLine[],
  { progress, cursor }: Pick<MapViewProps, 'progress' | 'cursor'>,
): OverlayData {
  const { line, atM = 0 } = progress ?? {};
  const cutM = (Math.floor(atM / LIVE_STRETCH_M) + 1) * LIVE_STRETCH_M;

  const still = useMemo(() => {
    const features = lines.map(lineFeature);
    if (line) features.push(lineFeature({ kind: 'driven', points: sliceLine(line, 0, cutM) }));
    if (line && cutM < line.lengthM)
      features.push(lineFeature({ kind: 'route', points: sliceLine(line, cutM, line.lengthM) }));
    return collectionOf(features);
  }, [lines, line, cutM]);

  const live = useMemo(
    () =>
      collectionOf([
        ...(line ? [lineFeature({ kind: 'route', points: sliceLine(line, atM, cutM) })] : []),
        ...(cursor ? [cursorFeature(cursor)] : []),
      ]),
    [line, atM, cutM, cursor],
  );
  return { still, live };
}

const ofKind = (kind: LineKind | 'cursor'): ExpressionSpecification => ['==', ['get', 'kind'], kind];

/** `width` holds in an overview. A line grows with its road as the map closes in. */
function lineLayer(
  name: string,
  kind: LineKind,
  color: string,
  width: number,
  { source = 'still', dashes }: { source?: OverlaySource; dashes?: number[] } = {},
): OverlayLayer {
  return {
    id: `overlay-${source}-${kind}-${name}`,
    type: 'line',
    source,
    filter: ofKind(kind),
    layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], 8, width * 0.8, 12, width, 17, width * 2.4],
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}

/** From the bottom up. */
export function overlayLayers({ accent, water, sheet, ink, inkSoft, outline }: Colors): OverlayLayer[] {
  return [
    lineLayer('casing', 'quiet', sheet, 4),
    lineLayer('fill', 'quiet', inkSoft, 2),
    lineLayer('casing', 'overview', sheet, 5),
    lineLayer('fill', 'overview', accent, 3),
    lineLayer('casing', 'alternative', sheet, 6),
    lineLayer('fill', 'alternative', water, 3.5),
    lineLayer('fill', 'driven', outline, 4),
    lineLayer('fill', 'gap', inkSoft, 2, { dashes: [1, 2] }),
    lineLayer('fill', 'original', water, 3, { dashes: [2, 1.2] }),
    lineLayer('casing', 'unmatched', sheet, 6),
    lineLayer('fill', 'unmatched', accent, 3.5, { dashes: [2, 1.2] }),
    ...OVERLAY_SOURCES.map((source) => lineLayer('casing', 'route', sheet, 7, { source })),
    ...OVERLAY_SOURCES.map((source) => lineLayer('fill', 'route', accent, 4, { source })),
    {
      id: 'overlay-cursor',
      type: 'circle',
      source: 'live',
      filter: ofKind('cursor'),
      paint: { 'circle-radius': 6, 'circle-color': ink, 'circle-stroke-width': 3, 'circle-stroke-color': sheet },
    },
  ];
}
