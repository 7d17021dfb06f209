import { clipPolygon, clipPolyline } from 'lineclip';
import type { Box, Point } from '../view';
import { type Feature, LAYER_SHAPES } from './feature';

function clipParts({ layer, parts }: Feature, box: Box): Point[][] {
  switch (LAYER_SHAPES[layer]) {
    case 'point':
      return parts;
    case 'line':
      return parts.flatMap((line) => clipPolyline(line, box));
    case 'area':
      return parts.flatMap((ring) => {
        const inside = clipPolygon(ring.slice(1), box);
        return inside.length >= 3 ? [[...inside, inside[0]]] : [];
      });
  }
}

export function clipFeatures(features: Feature[], box: Box): Feature[] {
  return features
    .map((feature) => ({ ...feature, parts: clipParts(feature, box) }))
    .filter(({ parts }) => parts.length > 0);
}
