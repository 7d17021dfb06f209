import { PbfReader } from 'pbf';

/** The fields of a PrimitiveGroup. */
export const GROUP = { nodes: 1, denseNodes: 2, ways: 3, relations: 4 } as const;

export interface Range {
  readonly start: number;
  readonly end: number;
}

/** Steps over a length-prefixed field and tells where it lies. */
export function takeRange(pbf: PbfReader): Range {
  const end = pbf.readVarint() + pbf.pos;
  if (end > pbf.length) throw new RangeError('A field runs past its block.');
  const start = pbf.pos;
  pbf.pos = end;
  return { start, end };
}

/** Adds a packed field of differences to `values` as running totals. */
export function readDeltas(pbf: PbfReader, values: number[] = []): number[] {
  const end = pbf.readPackedEnd();
  let total = values.length > 0 ? values[values.length - 1] : 0;
  while (pbf.pos < end) values.push((total += pbf.readSVarint()));
  return values;
}

/** One PrimitiveBlock: up to 8,000 entities that share a string table and a coordinate scale. */
export class Block {
  readonly groups: (Range & { kind: number })[] = [];
  private readonly stringTables: Range[] = [];
  private strings: string[] | undefined;
  private granularity = 100;
  private latOffset = 0;
  private lngOffset = 0;
  private msPerTick = 1000;

  constructor(private readonly bytes: Uint8Array) {
    const pbf = new PbfReader(bytes);
    for (let field = pbf.nextField(); field; field = pbf.nextField()) {
      if (field === 1) this.stringTables.push(takeRange(pbf));
      else if (field === 2) {
        const range = takeRange(pbf);
        if (range.end > range.start) this.groups.push({ ...range, kind: bytes[range.start] >> 3 });
      } else if (field === 17) this.granularity = pbf.readVarint();
      else if (field === 18) this.msPerTick = pbf.readVarint();
      else if (field === 19) this.latOffset = pbf.readVarint(true);
      else if (field === 20) this.lngOffset = pbf.readVarint(true);
    }
  }

  readerAt(start: number): PbfReader {
    const pbf = new PbfReader(this.bytes);
    pbf.pos = start;
    return pbf;
  }

  /** Calls `read` with the reader at the start of each entity of one kind. */
  forEachEntity(kind: number, read: (pbf: PbfReader, end: number) => void): void {
    for (const group of this.groups.filter((candidate) => candidate.kind === kind)) {
      const pbf = this.readerAt(group.start);
      while (pbf.nextField(group.end)) {
        const { start, end } = takeRange(pbf);
        pbf.pos = start;
        read(pbf, end);
        pbf.pos = end;
      }
    }
  }

  string(index: number): string {
    this.strings ??= this.stringTables.flatMap(({ start, end }) => {
      const pbf = this.readerAt(start);
      const strings: string[] = [];
      while (pbf.nextField(end)) strings.push(pbf.readString());
      return strings;
    });
    if (!(index < this.strings.length)) throw new RangeError('A tag names a string that its block lacks.');
    return this.strings[index];
  }

  latE7(stored: number): number {
    return toE7(this.latOffset + this.granularity * stored, 90);
  }

  lngE7(stored: number): number {
    return toE7(this.lngOffset + this.granularity * stored, 180);
  }

  seconds(ticks: number): number {
    return (ticks * this.msPerTick) / 1000;
  }
}

function toE7(nanodegrees: number, limitDeg: number): number {
  if (!(Math.abs(nanodegrees) <= limitDeg * 1e9)) throw new RangeError('A node lies off the globe.');
  return Math.round(nanodegrees / 100) | 0;
}
