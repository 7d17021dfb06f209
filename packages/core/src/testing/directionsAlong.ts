import type { LatLng } from '../geo/latLng';
import { measureLine, pointAt } from '../geo/line';
import { decodePolyline, encodePolyline } from '../geo/polyline';
import type { Directions } from '../routing/directions';

/** A route along these points at 36 km/h, climbing 1%, with a turn at each, for tests that need no map. */
export function directionsAlong(points: LatLng[], changes: Partial<Directions> = {}): Directions {
  const polyline = encodePolyline(points);
  const line = measureLine(decodePolyline(polyline));
  const { lengthM } = line;
  const elevation = Array.from({ length: Math.floor(lengthM / 100) + 1 }, (_, i) => 1000 + i);
  const last = points.length - 1;
  return {
    polyline,
    lengthKm: lengthM / 1000,
    durationS: lengthM / 10,
    ascentM: elevation.length - 1,
    elevation,
    steps: [...line.pointAtM].map((atM, i) => ({
      type: i === 0 ? 'depart' : i === last ? 'arrive' : 'turn',
      name: i === 0 ? 'Home Street' : `Road ${i}`,
      location: pointAt(line, atM),
      atM,
    })),
    waypoints: [
      { ...points[0], name: '5 Home Street', atM: 0 },
      { ...points[last], name: 'The Summit', atM: lengthM },
    ],
    timeMarks: [
      { atM: 0, atS: 0 },
      { atM: lengthM, atS: lengthM / 10 },
    ],
    speedLimits: [{ fromM: 0, toM: lengthM, kmh: 50 }],
    tunnels: [],
    highlights: [],
    facts: {
      bends: 0,
      hairpins: 0,
      waterKm: 0,
      woodsKm: 0,
      roadTypeShares: { scenic: 0, bRoad: 0, countryLane: 0, coastal: 0, mountainPass: 0 },
    },
    notices: [],
    difficulty: 'easy',
    roadTypes: [],
    countries: ['AD'],
    ...changes,
  };
}
