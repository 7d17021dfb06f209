import Flatbush from 'flatbush';
import { PbfReader, PbfWriter } from 'pbf';
import { boxAround, type Point } from '../view';
import { BAND_ZOOMS, type Feature, LAYERS } from './feature';
import { fileChunks, STORED_SCALE } from './featureFile';
import { partsAt } from './thin';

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
