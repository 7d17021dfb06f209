import { boundsOf, isInBounds } from '@scenic/core/geo/latLng';
import { measureLine, pointAt } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import { LineIndex } from '@scenic/router';

const SAMPLES = 40;

type Drive = { directions: Pick<Directions, 'polyline'> };

const lineOf = ({ directions }: Drive) => measureLine(decodePolyline(directions.polyline));

/** Leaves out each found drive that runs along curated routes, in either direction, for over half its length. */
export function withoutRepeats<Found extends Drive>(found: Found[], curated: Drive[]): Found[] {
  const taken = curated.map(lineOf).map((line) => ({ bounds: boundsOf(line.points), index: new LineIndex(line) }));
  return found.filter((drive) => {
    const line = lineOf(drive);
    const samples = Array.from({ length: SAMPLES }, (_, i) => pointAt(line, ((i + 0.5) / SAMPLES) * line.lengthM));
    const repeated = samples.filter((point) =>
      taken.some(({ bounds, index }) => isInBounds(point, bounds) && index.passesM(point).length > 0),
    );
    return repeated.length <= SAMPLES / 2;
  });
}
