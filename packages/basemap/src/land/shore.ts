import Flatbush from 'flatbush';
import { boxAround, type Point } from '../view';

/** How far inland a point is: negative at sea, and NaN where this shore cannot tell. */
export type Inland = (x: number, y: number) => number;

/** Enough that the nearest segment is among the nearest boxes. */
const CANDIDATES = 8;

/**
 * Judges by the side of the nearest piece of coastline, which needs no closed rings. Extracts cut their coast off, and
 * past a loose end nothing is known.
 */
export function shoreOf(coast: Point[][], reach: number): Inland {
  const segments = coast.flatMap((line) => line.slice(1).map((to, i) => [line[i], to]));
  if (segments.length === 0) return () => NaN;
  const index = new Flatbush(segments.length);
  for (const segment of segments) index.add(...boxAround(segment));
  index.finish();
  const firsts = new Set(coast.map((line) => String(line[0])));
  const lasts = new Set(coast.map((line) => String(line.at(-1))));
  const looseEnds = new Set([
    ...coast.map((line) => line[0]).filter((point) => !lasts.has(String(point))),
    ...coast.map((line) => line.at(-1)).filter((point) => !firsts.has(String(point))),
  ]);

  return (x, y) => {
    let best = { distance: Infinity, left: 0, isLoose: true };
    for (const found of index.neighbors(x, y, CANDIDATES, reach)) {
      const [from, to] = segments[found];
      const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
      const length = Math.hypot(dx, dy);
      if (length === 0) continue;
      const along = ((x - from[0]) * dx + (y - from[1]) * dy) / length;
      const left = ((x - from[0]) * dy - (y - from[1]) * dx) / length;
      const corner = along < 0 ? from : along > length ? to : undefined;
      const distance = corner ? Math.hypot(x - corner[0], y - corner[1]) : Math.abs(left);
      // At a corner two segments tie, and the one that faces the point more squarely is right.
      if (distance < best.distance || (distance === best.distance && Math.abs(left) > Math.abs(best.left))) {
        best = { distance, left, isLoose: looseEnds.has(corner) && corner !== undefined };
      }
    }
    return best.isLoose ? NaN : Math.sign(best.left) * best.distance;
  };
}
