import { readOsm } from '../readOsm';
import type { OsmArea, OsmNode, OsmRelation, OsmSource, OsmWay } from '../types';

export interface Delivered {
  nodes: OsmNode[];
  ways: OsmWay[];
  areas: OsmArea[];
  relations: OsmRelation[];
  keptNodes: number;
}

/** What a consumer of roads and of water is given. */
export function readAll(...sources: OsmSource[]): Delivered {
  const all: Delivered = { nodes: [], ways: [], areas: [], relations: [], keptNodes: 0 };
  readOsm(sources, [
    {
      start: ({ count }) => (all.keptNodes = count),
      node: (node) => all.nodes.push(node),
      relation: (relation) => all.relations.push(relation),
      wantsWay: (tags) => tags.highway !== undefined,
      way: (way) => all.ways.push(way),
    },
    { wantsArea: (tags) => tags.natural === 'water', area: (area) => all.areas.push(area) },
  ]);
  return all;
}
