import type { Table } from '../graph/column';
import { COLUMNS, type GraphColumns, type RoadGraph } from '../graph/roadGraph';
import { indexSegments } from '../graph/segmentBoxes';
import { PROFILE_NAMES } from '../search/profiles';

type ColumnName = keyof GraphColumns;
const COLUMN_NAMES = Object.keys(COLUMNS) as ColumnName[];
const TEXT_COLUMNS = ['segmentName', 'segmentRef', 'edgeDestinations', 'edgeDestinationRef', 'landmarkName'] as const;

const rising = (values: Iterable<number>): number[] => [...new Set(values)].sort((a, b) => a - b);
const numbered = (rows: readonly number[]): Map<number, number> => new Map(rows.map((row, i) => [row, i]));

/** The wanted items of some rows of a `First` column, and the `First` column that goes with them. */
function itemsOf(first: Uint32Array, rows: readonly number[], isWanted?: (item: number) => boolean) {
  const items: number[] = [];
  const newFirst = new Uint32Array(rows.length + 1);
  rows.forEach((row, i) => {
    for (let item = first[row]; item < first[row + 1]; item++) if (isWanted?.(item) ?? true) items.push(item);
    newFirst[i + 1] = items.length;
  });
  return { items, first: newFirst };
}

function pick(graph: RoadGraph, name: ColumnName, rows: readonly number[]) {
  const [from, to] = [graph[name], new COLUMNS[name][1](rows.length)];
  for (let i = 0; i < rows.length; i++) to[i] = from[rows[i]];
  return to;
}

function renumber(column: Uint32Array, numbers: Map<number, number>): void {
  for (let i = 0; i < column.length; i++) column[i] = numbers.get(column[i])!;
}

/** The moves among some edges, and their states: those edges first, as in the whole graph. */
function movesAmong(graph: RoadGraph, edges: readonly number[]) {
  const { moveFromState, moveEdge, moveToState, edgeToNode } = graph;
  const isKept = new Set(edges);
  const isViaState = (state: number) => state >= edgeToNode.length;
  const moves: number[] = [];
  moveFromState.forEach((from, move) => {
    if (isKept.has(moveEdge[move]) && (isKept.has(from) || isViaState(from))) moves.push(move);
  });
  const viaStates = rising(moves.flatMap((move) => [moveFromState[move], moveToState[move]]).filter(isViaState));
  return { moves, states: edges.concat(viaStates) };
}

/**
 * Some segments as a graph of their own, without the hierarchy. They come in rising order, and every table keeps its
 * order, so that sorted columns stay sorted and ties fall as they do in the whole graph.
 */
export function cutGraph(graph: RoadGraph, segments: readonly number[]): RoadGraph {
  const edges = segments.flatMap((segment) => [2 * segment, 2 * segment + 1]);
  const nodes = rising(edges.map((edge) => graph.edgeToNode[edge]));
  const { moves, states } = movesAmong(graph, edges);
  const stateNumbers = numbered(states);
  const arms = itemsOf(graph.nodeFirstArm, nodes, (arm) => stateNumbers.has(graph.armEdge[arm]));
  const points = itemsOf(graph.segmentFirstPoint, segments);
  const landmarks = itemsOf(graph.segmentFirstLandmark, segments);

  const tableRows: Record<Table, readonly number[]> = {
    node: nodes,
    segment: segments,
    edge: edges,
    arm: arms.items,
    point: points.items,
    other: [],
  };
  function rowsOf(name: ColumnName): readonly number[] {
    if (name.startsWith('landmark')) return landmarks.items;
    if (name.startsWith('move')) return moves;
    if (name !== 'profileEdgeCost') return tableRows[COLUMNS[name][0]];
    return PROFILE_NAMES.flatMap((_, profile) => edges.map((edge) => profile * graph.edgeToNode.length + edge));
  }
  const columns = Object.fromEntries(COLUMN_NAMES.map((name) => [name, pick(graph, name, rowsOf(name))]));
  const cut: RoadGraph = {
    ...graph,
    ...columns,
    nodeCount: nodes.length,
    segmentCount: segments.length,
    stateCount: states.length,
    nodeFirstArm: arms.first,
    segmentFirstPoint: points.first,
    segmentFirstLandmark: landmarks.first,
  };
  renumber(cut.edgeToNode, numbered(nodes));
  for (const column of [cut.armEdge, cut.moveFromState, cut.moveEdge, cut.moveToState]) renumber(column, stateNumbers);
  indexSegments(cut);

  const texts = rising([0].concat(...TEXT_COLUMNS.map((name) => rising(cut[name]))));
  const textNumbers = numbered(texts);
  for (const name of TEXT_COLUMNS) renumber(cut[name], textNumbers);
  const units = itemsOf(graph.textFirstUnit, texts);
  return { ...cut, textFirstUnit: units.first, textUnits: Uint16Array.from(units.items, (i) => graph.textUnits[i]) };
}
