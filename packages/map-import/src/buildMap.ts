import { BASEMAP_FORMAT_VERSION, openTerrain } from '@scenic/basemap';
import { GRAPH_FORMAT_VERSION, graphFileChunks } from '@scenic/router';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BasemapBuilder } from './basemap/basemapBuilder';
import { openOsmFile } from './osm/openOsmFile';
import { readOsm } from './osm/readOsm';
import { startPlacesImport } from './places/placesImport';
import { startRegionsImport } from './places/regions';
import { PLACES_FORMAT_VERSION } from './places/rows';
import { createRoadsBuilder } from './roads/roadsBuilder';
import { isTerrainFile, unpackTerrain } from './terrain/unpackTerrain';

export const GRAPH_FILE = 'graph.bin';
export const BASEMAP_FILE = 'basemap.bin';
export const TERRAIN_FOLDER = 'terrain';

/** A build of another version is made again from its sources. */
export const MAP_FORMAT_VERSION = [GRAPH_FORMAT_VERSION, BASEMAP_FORMAT_VERSION, PLACES_FORMAT_VERSION].join('.');

export interface BuildOptions {
  /** Road extracts and elevation tiles, mixed. */
  inputs: string[];
  outDir: string;
  onProgress?: (step: string, share?: number) => void;
}

/** Writes all the files of one map into `outDir`, from one read of the extracts. It blocks, so run it in a worker. */
export async function buildMap({ inputs, outDir, onProgress }: BuildOptions): Promise<void> {
  const sources = inputs.filter((file) => !isTerrainFile(file)).map(openOsmFile);
  unpackTerrain(inputs.filter(isTerrainFile), path.join(outDir, TERRAIN_FOLDER));
  const { heightAt } = openTerrain(path.join(outDir, TERRAIN_FOLDER));

  const roads = createRoadsBuilder();
  const basemap = new BasemapBuilder();
  const places = startPlacesImport(outDir);
  const regions = startRegionsImport(outDir);
  const consumers = [...roads.consumers, basemap, places.consumer, regions.consumer];
  readOsm(sources, consumers, (share) => onProgress?.('Reading the map', share));

  const graph = roads.build({ heightAt, onProgress: (share) => onProgress?.('Building the road graph', share) });
  await writeFile(path.join(outDir, GRAPH_FILE), graphFileChunks(graph));
  onProgress?.('Drawing the map');
  await writeFile(path.join(outDir, BASEMAP_FILE), basemap.finish(graph));
  places.finish(graph);
  regions.finish();
}
