import Flatbush from 'flatbush';
import { PbfReader } from 'pbf';
import type { Box, Point } from '../view';
import { BAND_ZOOMS, type Feature, type Layer, LAYERS, MAX_ZOOM } from './feature';
import { readSections, SECTIONS_PER_BAND, STORED_SCALE } from './featureFile';

export interface FeatureStore {
  /** The features of these layers that show at `zoom` and whose boxes reach into `box`, unclipped. */
  within(box: Box, zoom: number, layers: readonly Layer[]): Feature[];
}

function readParts(record: PbfReader): Point[][] {
  let x = 0;
  let y = 0;
  const parts: Point[][] = [];
  for (let partsLeft = record.readVarint(); partsLeft > 0; partsLeft--) {
    const part: Point[] = [];
    for (let pointsLeft = record.readVarint(); pointsLeft > 0; pointsLeft--) {
      part.push([(x += record.readSVarint()) / STORED_SCALE, (y += record.readSVarint()) / STORED_SCALE]);
    }
    parts.push(part);
  }
  return parts;
}

/** Views what a `FeatureWriter` wrote, in place. */
export function openFeatureStore(buffer: ArrayBufferLike): FeatureStore {
  const sections = readSections(buffer);
  const bands = BAND_ZOOMS.map((_, band) => {
    const [index, starts, records] = sections.slice(band * SECTIONS_PER_BAND);
    if (index.length === 0) return undefined;
    return {
      index: Flatbush.from(buffer, index.byteOffset),
      starts: new Uint32Array(buffer, starts.byteOffset, starts.length / 4),
      record: new PbfReader(records),
    };
  });

  return {
    within([minX, minY, maxX, maxY], zoom, layers) {
      const band = bands[BAND_ZOOMS.findIndex((deepest) => deepest >= Math.min(zoom, MAX_ZOOM))];
      if (!band) return [];
      const { index, starts, record } = band;
      const found = index.search(minX * STORED_SCALE, minY * STORED_SCALE, maxX * STORED_SCALE, maxY * STORED_SCALE);
      const features: Feature[] = [];
      // In the order written, so that overlapping areas stack alike in neighbouring tiles.
      for (const at of Uint32Array.from(found).sort()) {
        record.pos = starts[at];
        if (record.readVarint() > zoom) continue;
        const layer = LAYERS[record.readVarint()];
        if (!layers.includes(layer)) continue;
        features.push({
          layer,
          properties: JSON.parse(record.readString()) as Feature['properties'],
          parts: readParts(record),
        });
      }
      return features;
    },
  };
}
