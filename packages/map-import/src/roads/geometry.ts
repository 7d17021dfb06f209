import { bearingDeg, haversineM } from '@scenic/core/geo/measure';
import { DEG_PER_BEARING_UNIT, E7, latLngOnEdge, NO_HEIGHT, nodeLatLng, type RoadGraph } from '@scenic/router';
import type { RoadCollector } from './collector';
import type { Topology } from './topology';

/** Null or NaN in a void and where there is no tile. */
export type HeightAt = (lat: number, lng: number) => number | null;

/** Two nodes can lie in one spot, and shares of a segment's length must stay finite. */
const SHORTEST_SEGMENT_M = 0.01;
/** Far enough to look past the flare of a junction. */
const BEARING_OVER_M = 18;

export function fillGeometry(graph: RoadGraph, roads: RoadCollector, topology: Topology, heightAt: HeightAt): void {
  const { pointLatE7, pointLngE7, pointAlongM, pointHeightM, segmentFirstPoint } = graph;
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    const [first, last] = [segmentFirstPoint[segment], segmentFirstPoint[segment + 1] - 1];
    for (let point = first, vertex = topology.segmentFirstVertex[segment], alongM = 0; point <= last; point++) {
      const lat = (pointLatE7[point] = roads.vertexLatE7.values[vertex]) / E7;
      const lng = (pointLngE7[point] = roads.vertexLngE7.values[vertex++]) / E7;
      if (point > first) alongM += haversineM(pointLatE7[point - 1] / E7, pointLngE7[point - 1] / E7, lat, lng);
      pointAlongM[point] = point === last ? Math.max(alongM, SHORTEST_SEGMENT_M) : alongM;
      const heightM = heightAt(lat, lng) ?? NaN;
      pointHeightM[point] = Number.isNaN(heightM) ? NO_HEIGHT : Math.round(heightM);
    }
    graph.segmentLengthM[segment] = pointAlongM[last];
    [last, first].forEach((point, side) => {
      const node = graph.edgeToNode[2 * segment + side];
      graph.nodeLatE7[node] = pointLatE7[point];
      graph.nodeLngE7[node] = pointLngE7[point];
    });
  }
  graph.edgeToNode.forEach((toNode, edge) => {
    const fromNode = graph.edgeToNode[edge ^ 1];
    const reachM = Math.min(BEARING_OVER_M, graph.segmentLengthM[edge >> 1] / (fromNode === toNode ? 4 : 1));
    const deg = bearingDeg(nodeLatLng(graph, fromNode), latLngOnEdge(graph, edge, reachM));
    graph.edgeBearing[edge] = Math.round(deg / DEG_PER_BEARING_UNIT);
  });
}
