import { FUEL_GAP_M } from '@scenic/core/places/place';
import type { Notice } from '@scenic/core/routing/directions';
import type { Avoidable } from '@scenic/core/routing/options';
import { Access, roadAccess } from '../graph/access';
import { SegmentFlag } from '../graph/attributes';
import { segmentOf } from '../graph/edges';
import { LANDMARK_KINDS } from '../graph/landmarks';
import type { RoadGraph } from '../graph/roadGraph';
import { type Course, isRoad } from './course';
import { pieceAtM, type Trace } from './trace';

/** Real maps list a station for every few dozen segments. With far fewer, the extract left them out. */
const MAX_SEGMENTS_PER_FUEL_ROW = 1000;
const AVOIDED_NOTICE = { motorways: 'motorway', tolls: 'toll', ferries: 'ferry' } as const satisfies Record<
  Avoidable,
  string
>;

export type Contents = Record<'toll' | 'ferry' | 'motorway' | 'unpaved' | 'private' | 'destinationOnly', number>;

/** The metres driven on each kind of road that a driver would want to know of. */
export function contentsOf({ trip, pieces }: Course): Contents {
  const { graph } = trip;
  const contents: Contents = { toll: 0, ferry: 0, motorway: 0, unpaved: 0, private: 0, destinationOnly: 0 };
  for (const piece of pieces) {
    if (!isRoad(piece)) continue;
    const lengthM = piece.endM - piece.startM;
    const flags = graph.segmentFlags[segmentOf(piece.edge)];
    const access = roadAccess(graph, piece.edge, trip.vehicle);
    if (flags & SegmentFlag.toll) contents.toll += lengthM;
    if (flags & SegmentFlag.ferry) contents.ferry += lengthM;
    if (flags & SegmentFlag.motorway) contents.motorway += lengthM;
    if (flags & SegmentFlag.unpaved) contents.unpaved += lengthM;
    if (access === Access.private) contents.private += lengthM;
    if (access === Access.destinationOnly) contents.destinationOnly += lengthM;
  }
  return contents;
}

const zonesWithFuelByGraph = new WeakMap<RoadGraph, boolean[]>();

function zonesWithFuel(graph: RoadGraph): boolean[] {
  let known = zonesWithFuelByGraph.get(graph);
  if (known) return known;
  const fuel = LANDMARK_KINDS.indexOf('fuel');
  const balance = graph.zones.map(() => 0);
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    const zone = graph.segmentZone[segment];
    balance[zone]--;
    for (let row = graph.segmentFirstLandmark[segment]; row < graph.segmentFirstLandmark[segment + 1]; row++) {
      if (graph.landmarkKind[row] === fuel) balance[zone] += MAX_SEGMENTS_PER_FUEL_ROW;
    }
  }
  known = balance.map((surplus) => surplus >= 0);
  zonesWithFuelByGraph.set(graph, known);
  return known;
}

/** A gap is told only where the map would show a station if there were one. */
function fuelGaps({ trip, pieces }: Course, trace: Trace, fuelAtM: readonly number[]): Notice[] {
  const { graph } = trip;
  const isSurveyed = (fromM: number, toM: number) =>
    pieces.every(
      (piece, i) =>
        pieceAtM(trace, i + 1) <= fromM ||
        pieceAtM(trace, i) >= toM ||
        (isRoad(piece) && zonesWithFuel(graph)[graph.segmentZone[segmentOf(piece.edge)]]),
    );
  const gaps: Notice[] = [];
  let fromM = 0;
  for (const toM of [...fuelAtM, Math.round(trace.lengthM)]) {
    if (toM - fromM >= FUEL_GAP_M[trip.vehicle] && isSurveyed(fromM, toM)) gaps.push({ type: 'fuelGap', fromM, toM });
    fromM = toM;
  }
  return gaps;
}

export function noticesOf(course: Course, trace: Trace, contents: Contents, fuelAtM: readonly number[]): Notice[] {
  const notices = [...course.notices];
  for (const what of new Set(course.trip.avoid)) {
    if (contents[AVOIDED_NOTICE[what]] >= 1) notices.push({ type: 'unavoidable', what });
  }
  for (const type of Object.keys(contents) as (keyof Contents)[]) {
    if (contents[type] >= 1) notices.push({ type, lengthM: Math.round(contents[type]) });
  }
  return notices.concat(fuelGaps(course, trace, fuelAtM));
}
