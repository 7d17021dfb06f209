import vtPbf from 'vt-pbf';
import { type Feature, LAYER_SHAPES, LAYERS } from './features/feature';
import { type Box, type Point, ringArea } from './view';

const EXTENT = 4096;
const TYPES = { point: 1, line: 2, area: 3 };

function toTileParts({ layer, parts }: Feature, [minX, minY, maxX]: Box): Point[][] {
  const scale = EXTENT / (maxX - minX);
  const rounded = parts.map((part) =>
    part
      .map(([x, y]): Point => [Math.round((x - minX) * scale), Math.round((y - minY) * scale)])
      .filter(([x, y], i, all) => i === 0 || x !== all[i - 1][0] || y !== all[i - 1][1]),
  );
  if (LAYER_SHAPES[layer] === 'point') return rounded;
  if (LAYER_SHAPES[layer] === 'line') return rounded.filter((line) => line.length > 1);
  // Readers take the first ring's winding for that of all outer rings.
  return ringArea(rounded[0]) > 0 ? rounded.filter((ring) => ringArea(ring) !== 0) : [];
}

/** Encodes features that are already clipped. Lines that look alike become one feature, which draws much faster. */
export function encodeTile(features: Feature[], box: Box): Uint8Array {
  const layers = LAYERS.flatMap((layer) => {
    const shape = LAYER_SHAPES[layer];
    const merged = new Map<string | number, { type: number; tags: object; geometry: unknown[] }>();
    for (const feature of features) {
      const parts = feature.layer === layer ? toTileParts(feature, box) : [];
      if (parts.length === 0) continue;
      const key = shape === 'line' ? JSON.stringify(feature.properties) : merged.size;
      if (!merged.has(key)) merged.set(key, { type: TYPES[shape], tags: feature.properties, geometry: [] });
      for (const part of shape === 'point' ? parts[0] : parts) merged.get(key)!.geometry.push(part);
    }
    return merged.size > 0 ? [[layer, { features: [...merged.values()] }] as const] : [];
  });
  return vtPbf.fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT });
}
