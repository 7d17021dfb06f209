import { Refusal } from '@scenic/core/api/errors';
import { indexSegments, COLUMNS, type GraphColumns, type RoadGraph, type Table } from '@scenic/router';
import { fillAttributes, Schedules } from './attributes';
import type { RoadCollector } from './collector';
import { fillGeometry, type HeightAt } from './geometry';
import { groupBy } from './growing';
import { addCostProfiles } from './costProfiles';
import { markIslands } from './islands';
import { fillLandmarks } from './landmarks';
import { buildTopology, type Topology } from './topology';
import { turnBansOf } from './turnBans';
import { fillTurnStates } from './turnStates';
import { fillZones } from './zones';

export interface GraphOptions {
  readonly heightAt: HeightAt;
  /** Fills the scenery columns. The graph is complete by then, but for the cost profiles, which depend on them. */
  readonly addScenery: (graph: RoadGraph) => void;
  readonly onProgress?: (share: number) => void;
}

/** The share of the work that is done after each stage. */
const DONE = { ordering: 0.35, roads: 0.6, scenery: 0.85 };

function textColumns(texts: readonly string[]): Pick<GraphColumns, 'textFirstUnit' | 'textUnits'> {
  const textFirstUnit = new Uint32Array(texts.length + 1);
  texts.forEach((text, i) => (textFirstUnit[i + 1] = textFirstUnit[i] + text.length));
  const textUnits = new Uint16Array(textFirstUnit[texts.length]);
  texts.forEach((text, i) => {
    for (let unit = 0; unit < text.length; unit++) textUnits[textFirstUnit[i] + unit] = text.charCodeAt(unit);
  });
  return { textFirstUnit, textUnits };
}

/** A graph with its junctions joined up, and every other column zeroed. */
function blankGraph(topology: Topology): RoadGraph {
  const { nodeCount, edgeToNode, segmentFirstVertex, segmentLastVertex } = topology;
  const [edge, segmentCount] = [edgeToNode.length, segmentFirstVertex.length];
  const segmentFirstPoint = new Uint32Array(segmentCount + 1);
  segmentFirstVertex.forEach((first, i) => {
    segmentFirstPoint[i + 1] = segmentFirstPoint[i] + segmentLastVertex[i] - first + 1;
  });
  const point = segmentFirstPoint[segmentCount];
  const rows: Record<Table, number> = { node: nodeCount, segment: segmentCount, edge, arm: edge, point, other: 0 };
  const columns = Object.entries(COLUMNS).map(([name, [table, Type]]) => [name, new Type(rows[table])]);
  const arms = groupBy(edge, nodeCount, (leaving) => edgeToNode[leaving ^ 1]);
  return {
    ...(Object.fromEntries(columns) as GraphColumns),
    ...{ edgeToNode, segmentFirstPoint, nodeFirstArm: arms.first, armEdge: arms.items },
    ...{ nodeCount, segmentCount, stateCount: edge, bounds: [0, 0, 0, 0], zones: [], schedules: [] },
  };
}

/** Turns what a read of the extracts collected into the road graph. */
export function buildGraph(roads: RoadCollector, { heightAt, addScenery, onProgress }: GraphOptions): RoadGraph {
  if (roads.lineKind.length === 0) throw new Refusal('BAD_FILE', 'The map files hold no roads for motor vehicles.');
  const topology = buildTopology(roads, (share) => onProgress?.(share * DONE.ordering));
  const schedules = new Schedules();
  const graph = Object.assign(blankGraph(topology), textColumns(roads.texts.values), { schedules: schedules.values });

  fillGeometry(graph, roads, topology, heightAt);
  indexSegments(graph);
  fillZones(graph);
  fillAttributes(graph, roads, topology, schedules);
  fillTurnStates(graph, turnBansOf(graph, roads, topology), schedules);
  markIslands(graph);
  fillLandmarks(graph, roads.landmarks);
  onProgress?.(DONE.roads);

  addScenery(graph);
  onProgress?.(DONE.scenery);
  addCostProfiles(graph, topology);
  onProgress?.(1);
  return graph;
}
