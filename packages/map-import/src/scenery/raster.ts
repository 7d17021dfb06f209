/** Positions in degrees times ten million. */
export interface LineE7 {
  readonly latE7: readonly number[];
  readonly lngE7: readonly number[];
}

/** A cell is about 110 m each way at the latitudes of Europe. */
const CELL_E7 = { lat: 10_000, lng: 15_000 };
const TILE_BITS = 6;
const TILE_MASK = (1 << TILE_BITS) - 1;
const TILES_PER_ROW = 1 << 12;

const rowOf = (latE7: number): number => (latE7 + 90e7) / CELL_E7.lat;
const columnOf = (lngE7: number): number => (lngE7 + 180e7) / CELL_E7.lng;
const tileKey = (row: number, column: number): number => (row >> TILE_BITS) * TILES_PER_ROW + (column >> TILE_BITS);
const cellIndex = (row: number, column: number): number => ((row & TILE_MASK) << TILE_BITS) | (column & TILE_MASK);

/** One byte for each cell of the globe, stored only where something was drawn: about 80 bytes a square kilometre. */
export class Raster {
  private readonly tiles = new Map<number, Uint8Array>();

  at(latE7: number, lngE7: number): number {
    return this.cell(rowOf(latE7), columnOf(lngE7));
  }

  /** The sum of the cells within `reach` cells of a position. */
  sumAround(latE7: number, lngE7: number, reach: number): number {
    const [row, column] = [rowOf(latE7), columnOf(lngE7)];
    let sum = 0;
    for (let y = -reach; y <= reach; y++) for (let x = -reach; x <= reach; x++) sum += this.cell(row + y, column + x);
    return sum;
  }

  add(latE7: number, lngE7: number, amount: number): void {
    const [row, column] = [rowOf(latE7), columnOf(lngE7)];
    const tile = this.tileFor(row, column);
    tile[cellIndex(row, column)] = Math.min(255, tile[cellIndex(row, column)] + amount);
  }

  /** Sets bits in the cells within `reach` cells of a line. */
  trace({ latE7, lngE7 }: LineE7, reach: number, bits: number): void {
    let [lastRow, lastColumn] = [-1, -1];
    for (let i = 1; i < latE7.length; i++) {
      const [fromRow, fromColumn] = [rowOf(latE7[i - 1]), columnOf(lngE7[i - 1])];
      const [rows, columns] = [rowOf(latE7[i]) - fromRow, columnOf(lngE7[i]) - fromColumn];
      const steps = Math.ceil(Math.max(Math.abs(rows), Math.abs(columns), 1));
      for (let step = 0; step <= steps; step++) {
        const row = Math.floor(fromRow + (rows * step) / steps);
        const column = Math.floor(fromColumn + (columns * step) / steps);
        if (row === lastRow && column === lastColumn) continue;
        [lastRow, lastColumn] = [row, column];
        for (let y = -reach; y <= reach; y++) this.markRun(row + y, column - reach, column + reach, bits);
      }
    }
  }

  /** Sets bits in the cells whose centres lie inside closed rings. A ring inside another is a hole. */
  fill(rings: readonly LineE7[], bits: number): void {
    const crossings = new Map<number, number[]>();
    for (const { latE7, lngE7 } of rings) {
      for (let i = 1; i < latE7.length; i++) {
        const [from, to] = [rowOf(latE7[i - 1]) - 0.5, rowOf(latE7[i]) - 0.5];
        for (let row = Math.ceil(Math.min(from, to)); row < Math.max(from, to); row++) {
          const column = columnOf(lngE7[i - 1] + ((lngE7[i] - lngE7[i - 1]) * (row - from)) / (to - from));
          if (!crossings.get(row)?.push(column)) crossings.set(row, [column]);
        }
      }
    }
    for (const [row, columns] of crossings) {
      columns.sort((a, b) => a - b);
      for (let i = 1; i < columns.length; i += 2) {
        this.markRun(row, Math.round(columns[i - 1]), Math.round(columns[i]) - 1, bits);
      }
    }
  }

  private markRun(row: number, firstColumn: number, lastColumn: number, bits: number): void {
    for (let column = firstColumn; column <= lastColumn;) {
      const tile = this.tileFor(row, column);
      for (const end = Math.min(lastColumn, column | TILE_MASK); column <= end; column++) {
        tile[cellIndex(row, column)] |= bits;
      }
    }
  }

  private cell(row: number, column: number): number {
    return this.tiles.get(tileKey(row, column))?.[cellIndex(row, column)] ?? 0;
  }

  private tileFor(row: number, column: number): Uint8Array {
    let tile = this.tiles.get(tileKey(row, column));
    if (!tile) this.tiles.set(tileKey(row, column), (tile = new Uint8Array(1 << (2 * TILE_BITS))));
    return tile;
  }
}
