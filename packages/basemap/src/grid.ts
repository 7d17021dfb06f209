import type { Box, Point } from './view';

/** Values at the centres of square cells, row by row. */
export class Grid {
  readonly cell: number;
  readonly columns: number;
  readonly rows: number;
  readonly values: Float64Array;

  constructor(
    readonly box: Box,
    columns: number,
  ) {
    this.cell = (box[2] - box[0]) / columns;
    this.columns = columns;
    this.rows = Math.round((box[3] - box[1]) / this.cell);
    this.values = new Float64Array(this.columns * this.rows);
  }

  xOf = (column: number): number => this.box[0] + (column + 0.5) * this.cell;
  yOf = (row: number): number => this.box[1] + (row + 0.5) * this.cell;

  /** Calls `visit` for each cell within `radius` of a segment of the line, with its distance from that segment. */
  alongLine(line: Point[], radius: number, visit: (at: number, distance: number) => void): void {
    const { box, cell, columns, rows } = this;
    for (let i = 1; i < line.length; i++) {
      const [x, y] = line[i - 1];
      const dx = line[i][0] - x;
      const dy = line[i][1] - y;
      const firstColumn = Math.max(0, Math.floor((x + Math.min(0, dx) - radius - box[0]) / cell));
      const endColumn = Math.min(columns, (x + Math.max(0, dx) + radius - box[0]) / cell);
      const endRow = Math.min(rows, (y + Math.max(0, dy) + radius - box[1]) / cell);
      for (let row = Math.max(0, Math.floor((y + Math.min(0, dy) - radius - box[1]) / cell)); row < endRow; row++) {
        const fromY = this.yOf(row) - y;
        for (let column = firstColumn; column < endColumn; column++) {
          const fromX = this.xOf(column) - x;
          const share = Math.max(0, Math.min(1, (fromX * dx + fromY * dy) / (dx * dx + dy * dy) || 0));
          const distance = Math.sqrt((fromX - share * dx) ** 2 + (fromY - share * dy) ** 2);
          if (distance <= radius) visit(row * columns + column, distance);
        }
      }
    }
  }

  /** For each cell, 1 if the rings enclose it and otherwise 0. */
  enclosedBy(rings: Point[][]): Uint8Array {
    const { box, cell, columns, rows } = this;
    const inside = new Uint8Array(columns * rows);
    for (const ring of rings) {
      for (let i = 1; i < ring.length; i++) {
        const [top, bottom] = ring[i - 1][1] < ring[i][1] ? [ring[i - 1], ring[i]] : [ring[i], ring[i - 1]];
        const firstRow = Math.max(0, Math.ceil((top[1] - box[1]) / cell - 0.5));
        const endRow = Math.min(rows, Math.ceil((bottom[1] - box[1]) / cell - 0.5));
        for (let row = firstRow; row < endRow; row++) {
          const x = top[0] + ((this.yOf(row) - top[1]) * (bottom[0] - top[0])) / (bottom[1] - top[1]);
          const column = Math.max(0, Math.ceil((x - box[0]) / cell - 0.5));
          if (column < columns) inside[row * columns + column] ^= 1;
        }
      }
    }
    // So far each cell says whether an odd number of edges cross its row just before it.
    for (let at = 0; at < inside.length; at++) if (at % columns > 0) inside[at] ^= inside[at - 1];
    return inside;
  }
}
