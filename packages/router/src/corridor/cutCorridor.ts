import { Refusal } from '@scenic/core/api/errors';
import { measureLine } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { graphFileChunks } from '../graph/graphFile';
import type { Searcher } from '../rejoin/searcher';
import { corridorSegments } from './corridorSegments';
import { cutGraph } from './cutGraph';

/** The roads around a line, as a graph file for `openCorridor`. */
export function cutCorridor({ graph, index }: Searcher, polyline: string): Uint8Array<ArrayBuffer> {
  const segments = corridorSegments(graph, index, measureLine(decodePolyline(polyline)));
  if (segments.length === 0) throw new Refusal('OUTSIDE_MAP', 'The installed maps have no road near this line.');
  const chunks = graphFileChunks(cutGraph(graph, segments));
  const file = new Uint8Array(chunks.reduce((bytes, { length }) => bytes + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    file.set(chunk, offset);
    offset += chunk.length;
  }
  return file;
}
