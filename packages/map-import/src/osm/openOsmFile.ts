import { statSync } from 'node:fs';
import { badFile } from './badFile';
import { geoJsonSource } from './geoJsonSource';
import { pbfSource } from './pbf/pbfSource';
import type { OsmSource } from './types';

/** An `.osm.pbf` or a roads `.geojson`. A file that is cut short or of another kind is refused here, before any work. */
export function openOsmFile(file: string): OsmSource {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw badFile(file, `was not found at ${file}.`);
  if (stats.size === 0) throw badFile(file, 'is empty. Download it again.');
  return /json$/i.test(file) ? geoJsonSource(file, stats.size) : pbfSource(file, stats.size);
}
