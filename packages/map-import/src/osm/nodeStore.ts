import type { IdSet } from './idSet';
import type { OsmLine, WayNodes } from './types';

/** No real latitude is this far south. */
const UNPLACED = -(2 ** 31);

export const emptyLine = () => ({
  nodeIds: [] as number[],
  nodeIndexes: [] as number[],
  latE7: [] as number[],
  lngE7: [] as number[],
});

/** The coordinates of the nodes that wanted ways use, and of no others. */
export class NodeStore implements WayNodes {
  readonly count: number;
  private readonly latE7: Int32Array;
  private readonly lngE7: Int32Array;

  constructor(private readonly ids: IdSet) {
    this.count = ids.assignIndexes();
    this.latE7 = new Int32Array(this.count).fill(UNPLACED);
    this.lngE7 = new Int32Array(this.count);
  }

  readonly indexOf = (nodeId: number): number => this.ids.indexOf(nodeId);

  /** The first position given for a node stays; returns whether this is it. */
  place(index: number, latE7: number, lngE7: number): boolean {
    if (this.latE7[index] !== UNPLACED) return false;
    this.latE7[index] = latE7;
    this.lngE7[index] = lngE7;
    return true;
  }

  /** The unbroken runs of nodes that some extract holds. */
  partsOf(nodeIds: readonly number[]): OsmLine[] {
    const parts: OsmLine[] = [];
    let part = emptyLine();
    for (const id of nodeIds) {
      const index = this.ids.indexOf(id);
      if (this.latE7[index] !== UNPLACED) {
        part.nodeIds.push(id);
        part.nodeIndexes.push(index);
        part.latE7.push(this.latE7[index]);
        part.lngE7.push(this.lngE7[index]);
      } else if (part.nodeIds.length > 0) {
        parts.push(part);
        part = emptyLine();
      }
    }
    parts.push(part);
    return parts.filter((run) => run.nodeIds.length > 1);
  }
}
