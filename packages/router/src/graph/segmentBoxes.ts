import Flatbush from 'flatbush';
import { E7, type RoadGraph } from './roadGraph';

/** Adds the spatial index and the map's bounds. */
export function indexSegments(graph: RoadGraph): void {
  const { segmentFirstPoint, pointLatE7, pointLngE7 } = graph;
  const boxes = new Flatbush(graph.segmentCount, undefined, Int32Array);
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = segmentFirstPoint[segment]; point < segmentFirstPoint[segment + 1]; point++) {
      west = Math.min(west, pointLngE7[point]);
      south = Math.min(south, pointLatE7[point]);
      east = Math.max(east, pointLngE7[point]);
      north = Math.max(north, pointLatE7[point]);
    }
    boxes.add(west, south, east, north);
  }
  boxes.finish();
  Object.assign(graph, {
    segmentBoxIndex: new Uint8Array(boxes.data),
    bounds: [boxes.minX / E7, boxes.minY / E7, boxes.maxX / E7, boxes.maxY / E7],
  } satisfies Partial<RoadGraph>);
}
