import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import { encodePolyline } from '@scenic/core/geo/polyline';
import { type PackedRouteFile, unpackSegment } from '@scenic/core/gpx/pack';
import type { ImportedRoute } from '@scenic/core/gpx/schema';
import type { Vehicle } from '@scenic/core/routing/options';
import { isRoad } from '../describe/course';
import { describeCourse } from '../describe/describe';
import { pieceAtM, tracePieces, tracePoint } from '../describe/trace';
import { edgeLengthM } from '../graph/edges';
import { mend } from '../rejoin/mend';
import type { Searcher, Sliced } from '../rejoin/searcher';
import { Trip } from '../rules/trip';
import { placeWaypoints } from './fileWaypoints';
import { courseOfLine } from './laidLine';
import { layLine } from './lay';
import { type FindNear, indexLine } from './lineIndex';

/** A point of the file further than this from our line shows a difference worth drawing. */
const DIFFERS_M = 40;

export interface ImportRequest {
  readonly file: PackedRouteFile;
  readonly vehicle?: Vehicle;
}

/** Most points lie on our line, which a look at the few nearest segments shows. */
const differsAt = (point: LatLng, findNear: FindNear): boolean =>
  [2, 200].every((places) => findNear(point, DIFFERS_M, places).length === 0);

function differencesIn(points: readonly LatLng[], findNear: FindNear): string[] {
  const runs: string[] = [];
  let [tested, first] = [0, -1];
  for (let i = 0; i < points.length; i++) {
    const isLast = i === points.length - 1;
    if (i > 0 && !isLast && distanceM(points[tested], points[i]) < DIFFERS_M) continue;
    const differs = differsAt(points[i], findNear);
    if (differs && first < 0) first = tested;
    if (first >= 0 && (isLast || !differs)) {
      runs.push(encodePolyline(points.slice(first, i + 1)));
      first = -1;
    }
    tested = i;
  }
  return runs;
}

/** Lays a file's line onto our roads, so that it navigates with instructions. It holds for any day. */
export function* importRoute(searcher: Searcher, { file, vehicle }: ImportRequest): Sliced<ImportedRoute> {
  const { graph } = searcher;
  const segments = file.segments.map(unpackSegment);
  const points = segments.flat();

  const trip = new Trip(graph, { vehicle }, null);
  let count = 0;
  const afterGaps = segments.slice(0, -1).map(({ length }) => (count += length));
  const laid = yield* layLine(searcher, points, {
    trip,
    afterGaps,
    mayFollow: (edge) => trip.runningFactor(edge, 0) < Infinity,
  });
  const bare = courseOfLine(
    trip,
    laid,
    [points[0], points[points.length - 1]].map((end) => ({ ...end, atM: 0 })),
  );
  const { pieces } = yield* mend(searcher, bare, 'oneWays');

  const trace = tracePieces(graph, pieces);
  const ours = measureLine(Array.from(trace.latE6, (_, point) => tracePoint(trace, point)));
  const findNear = indexLine(ours);
  const measured = pieces.map((piece, i) => ({ piece, fromM: pieceAtM(trace, i), toM: pieceAtM(trace, i + 1) }));
  const marksM = measured.flatMap(({ piece, toM }) =>
    isRoad(piece) && piece.end && piece.endM < edgeLengthM(graph, piece.edge) ? toM : [],
  );
  const directions = describeCourse(
    courseOfLine(trip, measured, placeWaypoints(ours, findNear, file.waypoints, marksM)),
  );
  return {
    name: file.name ?? '',
    polyline: directions.polyline,
    lengthKm: directions.lengthKm,
    navigable: pieces.some(isRoad),
    directions,
    original: segments.map(encodePolyline),
    differences: pieces.some(isRoad) ? segments.flatMap((segment) => differencesIn(segment, findNear)) : [],
  };
}
