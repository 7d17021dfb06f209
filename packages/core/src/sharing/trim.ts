import type { LatLng } from '../geo/latLng';
import { type MeasuredLine, measureLine } from '../geo/line';
import { distanceM, M_PER_DEG_LAT, moveToward, mPerDegLng } from '../geo/measure';
import { decodePolyline } from '../geo/polyline';
import type { Directions, Span } from '../routing/directions';
import { sliceDirections } from '../routing/slice';

/**
 * A shared route leaves out a circle around each private end. The circle is kept and used again, so that many routes
 * from one home cannot be averaged, and it is off-centre, so that fitting a circle to their ends finds the wrong place.
 */
const ZONE_RADIUS_M = 550;
const OFF_CENTRE_M = { min: 130, max: 200 };
/** From this near the centre, the edge is 300 to 800 m away in every direction. */
const COVERED_M = 245;

const MIN_SHARED_M = 200;

export interface KeptEnds {
  keepStart: boolean;
  keepEnd: boolean;
}

export const zoneCovers = (centre: LatLng, place: LatLng): boolean => distanceM(centre, place) <= COVERED_M;

export function newZone(place: LatLng, random: () => number): LatLng {
  return moveToward(place, 360 * random(), OFF_CENTRE_M.min + (OFF_CENTRE_M.max - OFF_CENTRE_M.min) * random());
}

/** Each end that is not kept, both as it was asked for and where the line meets it. */
export function privatePlaces({ polyline, waypoints }: Directions, { keepStart, keepEnd }: KeptEnds): LatLng[] {
  const points = decodePolyline(polyline);
  return [
    ...(keepStart ? [] : [waypoints[0], points[0]]),
    ...(keepEnd ? [] : [waypoints[waypoints.length - 1], points[points.length - 1]]),
  ];
}

function spansInside({ points, pointAtM }: MeasuredLine, centre: LatLng): Span[] {
  const eastScale = mPerDegLng(centre.lat);
  const spans: Span[] = [];
  for (let i = 1; i < points.length; i++) {
    const x = (points[i - 1].lng - centre.lng) * eastScale;
    const y = (points[i - 1].lat - centre.lat) * M_PER_DEG_LAT;
    const dx = (points[i].lng - points[i - 1].lng) * eastScale;
    const dy = (points[i].lat - points[i - 1].lat) * M_PER_DEG_LAT;
    const lengthSq = dx * dx + dy * dy;
    const nearest = -(x * dx + y * dy) / lengthSq;
    const halfChord = Math.sqrt(nearest ** 2 - (x * x + y * y - ZONE_RADIUS_M ** 2) / lengthSq);
    const [enter, leave] = [Math.max(0, nearest - halfChord), Math.min(1, nearest + halfChord)];
    const atM = (fraction: number) => pointAtM[i - 1] + fraction * (pointAtM[i] - pointAtM[i - 1]);
    if (enter < leave) spans.push({ fromM: atM(enter), toM: atM(leave) });
  }
  return spans;
}

/** The longest stretch that stays out of the zones, since a line may pass home again. Null if too little is left. */
export function trimOutsideZones(directions: Directions, zones: LatLng[]): Directions | null {
  const line = measureLine(decodePolyline(directions.polyline));
  const hidden = zones.flatMap((centre) => spansInside(line, centre)).sort((a, b) => a.fromM - b.fromM);
  let longest: Span = { fromM: 0, toM: 0 };
  let fromM = 0;
  for (const span of [...hidden, { fromM: line.lengthM, toM: line.lengthM }]) {
    if (span.fromM - fromM > longest.toM - longest.fromM) longest = { fromM, toM: span.fromM };
    fromM = Math.max(fromM, span.toM);
  }
  if (longest.toM - longest.fromM < MIN_SHARED_M) return null;

  const trimmed = sliceDirections(directions, line, longest);
  // A stop can lie some way off the line, and so inside a zone that the line avoids.
  const isClear = (place: LatLng) => zones.every((centre) => distanceM(centre, place) > ZONE_RADIUS_M - 1);
  const waypoints = trimmed.waypoints.flatMap((waypoint, i, all) => {
    if (isClear(waypoint)) return [waypoint];
    const end = i === 0 ? trimmed.steps[0] : i === all.length - 1 ? trimmed.steps.at(-1) : undefined;
    return end ? [{ ...end.location, atM: waypoint.atM }] : [];
  });
  const isAtStop = (atM: number) => waypoints.some((waypoint) => Math.abs(waypoint.atM - atM) <= 1);
  const steps = trimmed.steps.filter(({ type, atM }) => type !== 'arrive' || isAtStop(atM));
  return { ...trimmed, waypoints, steps };
}

/** A name from what is left, since the owner's own often names their street. */
export function nameFromRoads({ highlights, steps }: Directions): string {
  const pass = highlights.find(({ type, name }) => type === 'pass' && name);
  const metresOn = new Map<string, number>();
  steps.slice(0, -1).forEach(({ name, ref, atM }, i) => {
    const road = name ?? ref;
    if (road) metresOn.set(road, (metresOn.get(road) ?? 0) + steps[i + 1].atM - atM);
  });
  return pass?.name ?? [...metresOn].sort((a, b) => b[1] - a[1])[0]?.[0] ?? '';
}
