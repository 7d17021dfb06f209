import type { RoadGraph } from '@scenic/router';
import type { OsmConsumer } from '../osm/types';
import { addScenery } from '../scenery/addScenery';
import { LandCover } from '../scenery/landCover';
import { buildGraph, type GraphOptions } from './buildGraph';
import { RoadCollector } from './collector';

export interface RoadsBuilder {
  /** To take part in the shared read of the extracts. */
  readonly consumers: OsmConsumer[];
  /** After the read. */
  build(options: Omit<GraphOptions, 'addScenery'>): RoadGraph;
}

export function createRoadsBuilder(): RoadsBuilder {
  const roads = new RoadCollector();
  const land = new LandCover();
  return {
    consumers: [roads, land],
    build: (options) =>
      buildGraph(roads, { ...options, addScenery: (graph) => addScenery(graph, land, options.heightAt) }),
  };
}
