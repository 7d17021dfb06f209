/**
 * The tables of the graph.
 * - A node is a junction, a dead end, or a place where a road changes.
 * - A segment is the road between two nodes, and a point is one OSM node of its shape.
 * - An edge is a segment in one direction: `2 * segment` along its points, `2 * segment + 1` against them.
 * - An arm is an edge as listed at the node that it leaves.
 */
export type Table = 'node' | 'segment' | 'edge' | 'arm' | 'point' | 'other';

export type ColumnType =
  | Uint8ArrayConstructor
  | Int8ArrayConstructor
  | Uint16ArrayConstructor
  | Int16ArrayConstructor
  | Uint32ArrayConstructor
  | Int32ArrayConstructor
  | Float32ArrayConstructor;

/** What indexes a column, and what it holds. The length of an `other` column is its own business. */
export type ColumnSpec = readonly [table: Table, type: ColumnType];

export type ColumnsOf<Specs extends Record<string, ColumnSpec>> = {
  readonly [Name in keyof Specs]: Specs[Name][1]['prototype'];
};
