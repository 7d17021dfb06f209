import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Layer } from '../features/feature';

export type Expression = ExpressionSpecification;
export type StyleLayer = LayerSpecification;

export const VECTOR_SOURCE = 'scenic';

export const from = (layer: Layer) => ({ source: VECTOR_SOURCE, 'source-layer': layer });

export const kindIs = (...kinds: string[]): Expression => ['in', ['get', 'kind'], ['literal', kinds]];

/** A value that grows with the zoom level, from `{ zoom: value }`. */
export const byZoom = (stops: Record<number, number | Expression>): Expression =>
  [
    'interpolate',
    ['exponential', 1.4],
    ['zoom'],
    ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
  ] as Expression;

export const byKind = (values: Record<string, number | string>, otherwise: number | string): Expression =>
  ['match', ['get', 'kind'], ...Object.entries(values).flat(), otherwise] as unknown as Expression;
