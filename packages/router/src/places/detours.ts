import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine, type MeasuredLine, pointAt } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { PoiAlong } from '@scenic/core/places/place';
import type { Vehicle } from '@scenic/core/routing/options';
import { Access, roadAccess } from '../graph/access';
import { SegmentFlag } from '../graph/attributes';
import { edgeLengthM, nodeLatLng } from '../graph/edges';
import { MinHeap } from '../search/minHeap';
import type { Pathfinder } from '../search/pathfinder';
import type { RoadPoint } from '../search/segmentIndex';
import { bothWays } from '../search/snap';
import { LineIndex } from './lineIndex';

export interface DetoursRequest {
  readonly polyline: string;
  readonly vehicle: Vehicle;
  /** `reachM` is how far from the line, by road and one way, the place is still of interest. */
  readonly places: readonly (LatLng & { reachM: number })[];
}

/** One for each time that the line offers the place. */
export type Detour = Pick<PoiAlong, 'alongM' | 'detourM' | 'isDetourByRoad'>;

/** A viewpoint further than this from any road is a hike. */
const MAX_WALK_M = 400;
/** Nobody stops for a place in a tunnel, on a motorway or at sea, however near it is on the map. */
const NO_STOPPING = SegmentFlag.tunnel | SegmentFlag.motorway | SegmentFlag.ferry;

interface Touch {
  readonly byRoadM: number;
  readonly passesM: readonly number[];
}

interface Surroundings {
  readonly finder: Pathfinder;
  readonly vehicle: Vehicle;
  readonly line: MeasuredLine;
  readonly lineIndex: LineIndex;
  passesAtNode(node: number): readonly number[];
}

/** The shortest way between a place and the line: `back` leads to the line, and otherwise from it. */
function touchLine(around: Surroundings, start: RoadPoint, reachM: number, back: boolean): Touch | undefined {
  const { graph } = around.finder;
  const isOpen = (edge: number) => roadAccess(graph, back ? edge : edge ^ 1, around.vehicle) !== Access.closed;
  const heap = new MinHeap();
  const settled = new Set<number>();
  for (const { edge, atM } of bothWays(graph, start)) {
    if (isOpen(edge)) heap.push(graph.edgeToNode[edge], edgeLengthM(graph, edge) - atM);
  }
  while (heap.minKey <= reachM) {
    const byRoadM = heap.minKey;
    const node = heap.pop();
    if (settled.has(node)) continue;
    settled.add(node);
    const passesM = around.passesAtNode(node);
    if (passesM.length > 0) return { byRoadM, passesM };
    for (let arm = graph.nodeFirstArm[node]; arm < graph.nodeFirstArm[node + 1]; arm++) {
      const edge = graph.armEdge[arm];
      if (isOpen(edge)) heap.push(graph.edgeToNode[edge], byRoadM + edgeLengthM(graph, edge));
    }
  }
  return undefined;
}

function detoursBetween(out: Touch, back: Touch): Detour[] {
  const drivenM = out.byRoadM + back.byRoadM;
  return out.passesM.map((alongM) => {
    const rejoinM = back.passesM.reduce((best, m) => (Math.abs(m - alongM) < Math.abs(best - alongM) ? m : best));
    const skippedM = rejoinM - alongM;
    // A way round that rejoins a little further on replaces that much of the line. A shortcut saves nothing.
    const detourM = Math.abs(skippedM) <= drivenM * 1.2 ? Math.max(0, drivenM - skippedM) : drivenM;
    return { alongM, detourM, isDetourByRoad: true };
  });
}

/** The line may start or end part-way along the very road that the place is on. */
function detoursBeyondEnds({ finder, line }: Surroundings, road: RoadPoint, reachM: number): Detour[] {
  return [0, line.lengthM].flatMap((alongM) => {
    const [end] = finder.index.near(pointAt(line, alongM), 1, (segment) => segment === road.segment);
    const byRoadM = end ? Math.abs(end.alongM - road.alongM) : Infinity;
    return byRoadM <= reachM ? [{ alongM, detourM: 2 * byRoadM, isDetourByRoad: true }] : [];
  });
}

function detoursTo(around: Surroundings, place: DetoursRequest['places'][number]): Detour[] {
  const { finder, lineIndex, vehicle } = around;
  const isWanted = (segment: number) => !(finder.graph.segmentFlags[segment] & NO_STOPPING);
  const road = finder.snap(place, { vehicle, isWanted });
  if (road && road.offM > MAX_WALK_M) return [];
  if (road) {
    const passesM = lineIndex.passesM(road);
    if (passesM.length > 0) return passesM.map((alongM) => ({ alongM, detourM: 0, isDetourByRoad: true }));
    const beyondEnds = detoursBeyondEnds(around, road, place.reachM);
    if (beyondEnds.length > 0) return beyondEnds;
    const out = touchLine(around, road, place.reachM, false);
    const back = out && touchLine(around, road, place.reachM, true);
    if (out && back) return detoursBetween(out, back);
  }
  const { alongM, offM } = lineIndex.nearest(place);
  const isLineOnRoad = finder.index.near(pointAt(around.line, alongM), 0.3).length > 0;
  return isLineOnRoad ? [] : [{ alongM, detourM: 2 * offM, isDetourByRoad: false }];
}

/**
 * For each place, where to leave the line and how much further that is by road, so that a cafe across a gorge or above
 * a tunnel is not offered. One-way streets count; turn restrictions and closures do not.
 */
export function findDetours(finder: Pathfinder, { polyline, vehicle, places }: DetoursRequest): Detour[][] {
  const line = measureLine(decodePolyline(polyline));
  const lineIndex = new LineIndex(line);
  const passesByNode = new Map<number, number[]>();
  const passesAtNode = (node: number) =>
    passesByNode.get(node) ?? passesByNode.set(node, lineIndex.passesM(nodeLatLng(finder.graph, node))).get(node)!;
  return places.map((place) => detoursTo({ finder, vehicle, line, lineIndex, passesAtNode }, place));
}
