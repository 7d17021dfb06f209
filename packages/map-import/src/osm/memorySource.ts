import { E7, type OsmRelation, type OsmSource, type Tags } from './types';

export interface OsmData {
  readonly nodes: readonly { id: number; lat: number; lng: number; tags?: Tags }[];
  readonly ways: readonly { id: number; nodeIds: readonly number[]; tags: Tags }[];
  readonly relations?: readonly OsmRelation[];
  readonly editedAtS?: number;
}

export function memorySource({ nodes, ways, relations = [], editedAtS = 0 }: OsmData): OsmSource {
  return {
    recency: () => ({ editedAtS, highestId: ways.reduce((highest, way) => Math.max(highest, way.id), 0) }),
    nodes(visit) {
      for (const { id, lat, lng, tags } of nodes) {
        visit(id, Math.round(lat * E7), Math.round(lng * E7), tags && Object.keys(tags).length > 0 ? tags : undefined);
      }
    },
    ways(visit) {
      for (const { id, tags, nodeIds } of ways) visit({ id, tags: () => tags, nodeIds: () => nodeIds });
    },
    relations(visit) {
      for (const relation of relations) visit(relation);
    },
  };
}
