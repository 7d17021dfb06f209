import { graphFileChunks, readGraph, type RoadGraph } from '@scenic/router';
import { readOsm } from '../osm/readOsm';
import type { OsmSource } from '../osm/types';
import type { HeightAt } from '../roads/geometry';
import { createRoadsBuilder } from '../roads/roadsBuilder';

/** The real import of roads and scenery, through the graph's file format and back. */
export function importRoads(sources: OsmSource[], heightAt: HeightAt = () => null): RoadGraph {
  const builder = createRoadsBuilder();
  readOsm(sources, builder.consumers);
  return readGraph(new Uint8Array(Buffer.concat(graphFileChunks(builder.build({ heightAt })))).buffer);
}
