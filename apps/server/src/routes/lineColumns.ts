import type { LatLng } from '@scenic/core/geo/latLng';
import { type MeasuredLine, measureLine, projectOntoSegment } from '@scenic/core/geo/line';
import { decodePolyline, encodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import type { Insertable } from 'kysely';
import type { RouteTables } from './tables';

export type NewRoute = Insertable<RouteTables['routes']>;

type LineColumns = Pick<
  NewRoute,
  'navigable' | 'lengthKm' | 'durationMin' | 'ascentM' | 'overviewPolyline' | 'markers' | 'footprint' | 'directions'
>;

/** Enough to show hairpins on a card, and a bound on the size of a list. */
const OVERVIEW_POINTS = 300;
const OVERVIEW_TOLERANCE_M = 5;

function furthestFromChord({ points }: MeasuredLine, from: number, to: number) {
  const chord = measureLine([points[from], points[to]]);
  let furthest = { from, to, at: from, offM: 0 };
  for (let at = from + 1; at < to; at++) {
    const { offM } = projectOntoSegment(chord, 0, points[at]);
    if (offM > furthest.offM) furthest = { from, to, at, offM };
  }
  return furthest;
}

/** Douglas-Peucker, worst stretch first, so that it can stop at a number of points. */
export function thinned(line: MeasuredLine): LatLng[] {
  const stretches = [furthestFromChord(line, 0, line.points.length - 1)];
  while (stretches.length < OVERVIEW_POINTS - 1) {
    const worst = stretches.reduce((a, b) => (b.offM > a.offM ? b : a));
    if (worst.offM < OVERVIEW_TOLERANCE_M) break;
    const halves = [furthestFromChord(line, worst.from, worst.at), furthestFromChord(line, worst.at, worst.to)];
    stretches.splice(stretches.indexOf(worst), 1, ...halves);
  }
  return [line.points[0], ...stretches.map(({ to }) => line.points[to])];
}

const pairsOf = (points: LatLng[]) => points.map(({ lat, lng }) => `${lng} ${lat}`).join(',');
const markersOf = (points: LatLng[]) => JSON.stringify(points.map(({ lat, lng }) => ({ lat, lng })));

/** The columns of a route that follow from its line. */
export function lineColumns(directions: Directions): LineColumns {
  const overview = thinned(measureLine(decodePolyline(directions.polyline)));
  return {
    navigable: true,
    lengthKm: directions.lengthKm,
    durationMin: Math.round(directions.durationS / 60),
    ascentM: directions.ascentM,
    overviewPolyline: encodePolyline(overview),
    markers: markersOf(directions.waypoints.filter(({ shaping }) => !shaping)),
    footprint: `SRID=4326;LINESTRING(${pairsOf(overview)})`,
    directions: JSON.stringify(directions),
  };
}

/** The same for a route whose map is not installed. No line is made up between its anchors. */
export function anchorColumns(anchors: LatLng[], estimatedKm: number): LineColumns {
  return {
    navigable: false,
    lengthKm: estimatedKm,
    durationMin: null,
    ascentM: null,
    overviewPolyline: null,
    markers: markersOf(anchors),
    footprint: `SRID=4326;MULTIPOINT(${pairsOf(anchors)})`,
    directions: null,
  };
}
