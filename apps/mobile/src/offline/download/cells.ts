import { measureLine, pointAt } from '@scenic/core/geo/line';
import { toMercator } from '@scenic/core/geo/mercator';
import { decodePolyline } from '@scenic/core/geo/polyline';

/** Makes cells of about 900 m in Europe, so a neighbouring cell lies well within a download's through roads. */
const SIDE = 2 ** 15;
const PROBE_EVERY_M = 400;
const AROUND = [-SIDE, 0, SIDE].flatMap((column) => [column - 1, column, column + 1]);

/** The squares of a world grid that a line passes. */
export function cellsOf(polyline: string): number[] {
  const line = measureLine(decodePolyline(polyline));
  const cells = new Set<number>();
  for (let atM = 0; atM < line.lengthM + PROBE_EVERY_M; atM += PROBE_EVERY_M) {
    const [x, y] = toMercator(pointAt(line, atM));
    cells.add(Math.floor(x * SIDE) * SIDE + Math.floor(y * SIDE));
  }
  return [...cells];
}

/** The share of a line's cells that lie in or beside those of another. */
export function shareCovered(cells: readonly number[], by: readonly number[]): number {
  const covering = new Set(by);
  return cells.filter((cell) => AROUND.some((step) => covering.has(cell + step))).length / cells.length;
}
