import Flatbush from 'flatbush';
import { PbfReader, PbfWriter } from 'pbf';
import simplify from 'simplify-js';
import { boxAround, pixelAt, type Point, ringArea } from '../view';
import { BAND_ZOOMS, type Feature, LAYER_SHAPES, LAYERS, MAX_ZOOM } from './feature';
import { fileChunks, STORED_SCALE } from './featureFile';

const TOLERANCE_PX = 0.4;
/** An area smaller than this many pixels is a speck. */
const SMALLEST_PX2 = 6;
/** The last band is enlarged up to this level while driving, and must still look round. */
const CLOSEST_ZOOM = 16;

function thinned(points: Point[], tolerance: number): Point[] {
  if (points.length <= 2) return points;
  return simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
    true,
  ).map(({ x, y }) => [x, y]);
}

function partsAt({ layer, parts }: Feature, zoom: number): Point[][] {
  const pixel = pixelAt(zoom === MAX_ZOOM ? CLOSEST_ZOOM : zoom);
  if (LAYER_SHAPES[layer] !== 'area') return parts.map((line) => thinned(line, TOLERANCE_PX * pixel));
  const rings = parts
    .filter((ring) => Math.abs(ringArea(ring)) >= SMALLEST_PX2 * pixel * pixel)
    .map((ring) => thinned(ring, TOLERANCE_PX * pixel))
    .filter((ring) => ring.length > 3);
  return rings.length > 0 && ringArea(rings[0]) > 0 ? rings : [];
}

/** Both are bytes while they grow, so that a country's features are never objects all at once. */
class BandWriter {
  private count = 0;
  private readonly records = new PbfWriter();
  private readonly entries = new PbfWriter();

  add(layer: number, minZoom: number, properties: string, parts: Point[][]): void {
    const { records, entries } = this;
    this.count++;
    entries.writeVarint(records.pos);
    for (const edge of boxAround(parts.flat())) entries.writeSVarint(Math.round(edge * STORED_SCALE));

    records.writeVarint(minZoom);
    records.writeVarint(layer);
    records.writeString(properties);
    records.writeVarint(parts.length);
    const last = [0, 0];
    for (const part of parts) {
      records.writeVarint(part.length);
      for (const point of part) {
        for (let axis = 0; axis < 2; axis++) {
          const stored = Math.round(point[axis] * STORED_SCALE);
          records.writeSVarint(stored - last[axis]);
          last[axis] = stored;
        }
      }
    }
  }

  sections(): Uint8Array[] {
    if (this.count === 0) return [new Uint8Array(), new Uint8Array(), new Uint8Array()];
    const index = new Flatbush(this.count, 16, Int32Array);
    const starts = new Uint32Array(this.count);
    const entries = new PbfReader(this.entries.finish());
    for (let i = 0; i < this.count; i++) {
      starts[i] = entries.readVarint();
      index.add(entries.readSVarint(), entries.readSVarint(), entries.readSVarint(), entries.readSVarint());
    }
    index.finish();
    return [new Uint8Array(index.data), new Uint8Array(starts.buffer), this.records.finish()];
  }
}

export class FeatureWriter {
  private readonly bands = BAND_ZOOMS.map(() => new BandWriter());

  add(feature: Feature, minZoom: number): void {
    const properties = JSON.stringify(feature.properties);
    // From the deepest band up, each thinning what the last one left.
    let { parts } = feature;
    for (let band = BAND_ZOOMS.length - 1; band >= 0 && BAND_ZOOMS[band] >= minZoom; band--) {
      parts = partsAt({ ...feature, parts }, BAND_ZOOMS[band]);
      if (parts.length === 0) return;
      this.bands[band].add(LAYERS.indexOf(feature.layer), minZoom, properties, parts);
    }
  }

  /** The pieces of the file, in order. */
  finish(): Uint8Array[] {
    return fileChunks(this.bands.flatMap((band) => band.sections()));
  }
}
