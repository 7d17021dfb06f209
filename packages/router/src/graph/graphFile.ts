import { Refusal } from '@scenic/core/api/errors';
import { STORED_BOUNDS } from '../search/profiles';
import { COLUMNS, type GraphColumns, type GraphFacts, type RoadGraph } from './roadGraph';

/** Raise it when the meaning of stored values changes. A change of columns or profiles is noticed without it. */
const REVISION = 3;
const MAGIC = 0x48505247;
const PREFIX_BYTES = 12;
const ALIGNMENT = 8;

const COLUMN_NAMES = Object.keys(COLUMNS) as (keyof GraphColumns)[];

function hashOf(text: string): number {
  let hash = 0;
  for (let i = 0; i < text.length; i++) hash = (Math.imul(hash, 31) + text.charCodeAt(i)) >>> 0;
  return hash;
}

export const GRAPH_FORMAT_VERSION =
  REVISION * 1e6 +
  (hashOf(
    [...COLUMN_NAMES.map((name) => name + COLUMNS[name][1].BYTES_PER_ELEMENT), JSON.stringify(STORED_BOUNDS)].join(),
  ) %
    1e6);

interface Header {
  facts: GraphFacts;
  lengths: number[];
}

const aligned = (bytes: number): number => Math.ceil(bytes / ALIGNMENT) * ALIGNMENT;

/** The pieces of a graph file, in order. They are views of the graph, so writing it needs no second copy. */
export function graphFileChunks(graph: RoadGraph): Uint8Array[] {
  const { nodeCount, segmentCount, stateCount, bounds, zones, schedules } = graph;
  const header: Header = {
    facts: { nodeCount, segmentCount, stateCount, bounds, zones, schedules },
    lengths: COLUMN_NAMES.map((name) => graph[name].length),
  };
  const json = JSON.stringify(header);
  const head = new Uint8Array(PREFIX_BYTES + 2 * json.length);
  new Uint32Array(head.buffer, 0, 3).set([MAGIC, GRAPH_FORMAT_VERSION, json.length]);
  const units = new Uint16Array(head.buffer, PREFIX_BYTES);
  for (let i = 0; i < json.length; i++) units[i] = json.charCodeAt(i);

  return [head, ...COLUMN_NAMES.map((name) => graph[name])]
    .flatMap(({ buffer, byteOffset, byteLength }) => [
      new Uint8Array(buffer, byteOffset, byteLength),
      new Uint8Array(aligned(byteLength) - byteLength),
    ])
    .filter((chunk) => chunk.length > 0);
}

const unreadable = (why: string) => new Refusal('BAD_FILE', `The road graph ${why}. Import the maps again.`);

/** Views a graph file in place. The buffer may be shared between threads: nothing writes to it. */
export function readGraph(buffer: ArrayBufferLike): RoadGraph {
  const [magic, version, jsonLength] = buffer.byteLength < PREFIX_BYTES ? [] : new Uint32Array(buffer, 0, 3);
  if (magic !== MAGIC) throw unreadable('file is not one');
  if (version !== GRAPH_FORMAT_VERSION) {
    throw unreadable(`has format ${version}, and this program reads format ${GRAPH_FORMAT_VERSION}`);
  }

  let offset = PREFIX_BYTES;
  const take = (bytes: number): number => {
    const start = offset;
    offset = aligned(start + bytes);
    if (offset > buffer.byteLength) throw unreadable('file is cut short');
    return start;
  };
  const units = new Uint16Array(buffer, take(2 * jsonLength), jsonLength);
  const { facts, lengths } = JSON.parse(Array.from(units, (unit) => String.fromCharCode(unit)).join('')) as Header;
  const columns = COLUMN_NAMES.map((name, i) => {
    const Type = COLUMNS[name][1];
    return [name, new Type(buffer as ArrayBuffer, take(lengths[i] * Type.BYTES_PER_ELEMENT), lengths[i])];
  });
  return { ...facts, ...(Object.fromEntries(columns) as GraphColumns) };
}
