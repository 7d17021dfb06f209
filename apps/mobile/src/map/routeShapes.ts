import { type MeasuredLine, measureLine, sliceLine } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import type { LineKind, MapLine } from './mapProps';

const measured = new WeakMap<object, MeasuredLine>();

/** Decoded once for each route. */
export function lineOf(directions: Pick<Directions, 'polyline'>): MeasuredLine {
  const line = measured.get(directions) ?? measureLine(decodePolyline(directions.polyline));
  measured.set(directions, line);
  return line;
}

/** A route's line in parts, so that only what follows a road is drawn as one. */
export function routeLines(directions: Pick<Directions, 'polyline' | 'unmatched' | 'gaps'>): MapLine[] {
  const line = lineOf(directions);
  const { unmatched = [], gaps = [] } = directions;
  const holds = (spans: typeof gaps, atM: number) => spans.some(({ fromM, toM }) => fromM < atM && atM < toM);
  const kindAt = (atM: number): LineKind => (holds(gaps, atM) ? 'gap' : holds(unmatched, atM) ? 'unmatched' : 'route');

  // Spans are given to the metre, so a cut that close to the line's end would leave a crumb.
  const inner = [...unmatched, ...gaps]
    .flatMap(({ fromM, toM }) => [fromM, toM])
    .filter((atM) => atM > 1 && atM < line.lengthM - 1);
  const cuts = [0, ...[...new Set(inner)].sort((a, b) => a - b), line.lengthM];
  return cuts
    .slice(1)
    .map((toM, i) => ({ id: `route-${i}`, kind: kindAt((cuts[i] + toM) / 2), points: sliceLine(line, cuts[i], toM) }));
}
