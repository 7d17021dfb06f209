import { measureLine } from '../geo/line';
import { distanceM } from '../geo/measure';
import type { Waypoint } from '../routing/directions';
import { MAX_GAPS } from '../routing/requests';
import type { FilePoint, RouteFile } from './routeFile';
import { badFile, MAX_IMPORT_KM } from './schema';

/** A recording that was paused and resumed within this distance is one line. */
const MIN_GAP_M = 50;
const MAX_POINTS = 150_000;
const MAX_WAYPOINTS = 1000;
const MAX_HEIGHT_M = 9000;

/** A file's line within our limits, in a form that passes between threads without being walked. */
export interface PackedRouteFile {
  readonly name: string | undefined;
  readonly waypoints: readonly Waypoint[];
  /** Latitude, longitude and height of each point in turn. NaN is an unknown height. */
  readonly segments: readonly Float64Array[];
}

const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/** Rounds as a polyline does, and drops points that add nothing or, in a huge file, little. */
function tidy(segments: RouteFile['segments']): Required<Omit<FilePoint, 'atMs'>>[][] {
  const stride = Math.ceil(segments.reduce((sum, { length }) => sum + length, 0) / MAX_POINTS);
  const tidied: ReturnType<typeof tidy> = [];
  for (const segment of segments) {
    const end = tidied.at(-1)?.at(-1);
    if (!end || distanceM(end, segment[0]) >= MIN_GAP_M) tidied.push([]);
    const kept = tidied[tidied.length - 1];
    // Receivers without an altitude write 0 for every point.
    const hasHeights = segment.some(({ heightM }) => heightM);
    segment.forEach(({ lat, lng, heightM = NaN }, i) => {
      const point = {
        lat: rounded(lat),
        lng: rounded(lng),
        heightM: hasHeights && Math.abs(heightM) < MAX_HEIGHT_M ? heightM : NaN,
      };
      const isNew = point.lat !== kept.at(-1)?.lat || point.lng !== kept.at(-1)?.lng;
      if (isNew && (i % stride === 0 || i === segment.length - 1)) kept.push(point);
    });
  }
  return tidied.filter(({ length }) => length > 1);
}

export function packRouteFile(file: RouteFile): PackedRouteFile {
  const segments = tidy(file.segments);
  if (segments.length === 0) throw badFile('noLine', 'The file holds no line: its points all lie on one spot');
  if (segments.length > MAX_GAPS) throw badFile('tooLong', `The track has more than ${MAX_GAPS} separate parts`);
  if (measureLine(segments.flat()).lengthM > MAX_IMPORT_KM * 1000) {
    throw badFile('tooLong', `The line, with its jumps, is longer than ${MAX_IMPORT_KM} km`);
  }
  return {
    name: file.name,
    waypoints: file.waypoints.slice(0, MAX_WAYPOINTS),
    segments: segments.map((points) =>
      Float64Array.from(points.flatMap(({ lat, lng, heightM }) => [lat, lng, heightM])),
    ),
  };
}

export const unpackSegment = (packed: Float64Array): FilePoint[] =>
  Array.from({ length: packed.length / 3 }, (_, i) => ({
    lat: packed[3 * i],
    lng: packed[3 * i + 1],
    heightM: packed[3 * i + 2],
  }));
