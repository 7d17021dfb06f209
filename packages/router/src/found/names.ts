import type { Directions } from '@scenic/core/routing/directions';
import { type Landmark, landmarkAt, type LandmarkKind } from '../graph/landmarks';
import type { RoadGraph } from '../graph/roadGraph';
import { textAt } from '../graph/texts';

const SETTLEMENTS: readonly LandmarkKind[] = ['hamlet', 'village', 'town', 'city'];
/** A place names an end if it lies within this share of the drive from it. A bigger one wins from further off. */
const END_SHARE = 0.35;
const PER_SIZE_M = 1200;
const LEAST_ROAD_SHARE = 0.2;
const NAME_LENGTH = { least: 3, most: 80 };

const sizeOf = ({ kind }: Landmark): number => SETTLEMENTS.indexOf(kind);

/** The biggest place that a segment passes through. */
export function settlementOn(graph: RoadGraph, segment: number): Landmark | undefined {
  let biggest: Landmark | undefined;
  for (let row = graph.segmentFirstLandmark[segment]; row < graph.segmentFirstLandmark[segment + 1]; row++) {
    const landmark = landmarkAt(graph, row);
    if (sizeOf(landmark) > (biggest ? sizeOf(biggest) : -1)) biggest = landmark;
  }
  return biggest;
}

function placeAtStart(graph: RoadGraph, segments: readonly number[], withinM: number): string | undefined {
  let [name, nearestM, alongM] = [undefined as string | undefined, Infinity, 0];
  for (const segment of segments) {
    const place = settlementOn(graph, segment);
    const awayM = place ? alongM + place.offM - PER_SIZE_M * sizeOf(place) : Infinity;
    if (awayM < nearestM) [name, nearestM] = [place?.name, awayM];
    if ((alongM += graph.segmentLengthM[segment]) > withinM) break;
  }
  return name;
}

/** The one or two roads that make up most of a drive,  in the order driven. */
function mainRoads(
  graph: RoadGraph,
  segments: readonly number[],
  lengthM: number,
  textOf: (segment: number) => number,
): string[] {
  const roadM = new Map<string, number>();
  for (const segment of segments) {
    const road = textAt(graph, textOf(segment))?.split(';')[0];
    if (road) roadM.set(road, (roadM.get(road) ?? 0) + graph.segmentLengthM[segment]);
  }
  const longest = [...roadM]
    .sort((a, b) => b[1] - a[1])
    .filter(([, m], i) => i === 0 || (i === 1 && m >= LEAST_ROAD_SHARE * lengthM));
  return [...roadM.keys()].filter((road) => longest.some(([name]) => name === road));
}

/**
 * Names for a drive, the best first, made only of the map's own words so that they suit every language: its highest
 * pass, the places at its ends, its roads, and at last its position.
 */
export function namesOf(graph: RoadGraph, edges: readonly number[], directions: Directions): string[] {
  const segments = edges.map((edge) => edge >> 1);
  const lengthM = directions.lengthKm * 1000;
  const [from, to] = [segments, segments.toReversed()].map((way) => placeAtStart(graph, way, END_SHARE * lengthM));
  const roads = mainRoads(
    graph,
    segments,
    lengthM,
    (segment) => graph.segmentRef[segment] || graph.segmentName[segment],
  );
  const streets = mainRoads(graph, segments, lengthM, (segment) => graph.segmentName[segment]);
  const [pass] = directions.highlights
    .filter(({ type, name }) => type === 'pass' && name)
    .sort((a, b) => (b.elevationM ?? 0) - (a.elevationM ?? 0));
  const ends = from && to && from !== to ? `${from} – ${to}` : undefined;
  const place = from ?? to;
  const { lat, lng } = directions.waypoints[0];
  return [
    pass?.name,
    ends,
    ends && roads[0] && `${ends} (${roads[0]})`,
    place && roads[0] && `${place} – ${roads[0]}`,
    roads.join(' – '),
    place,
    roads[0] && streets[0] && streets[0] !== roads[0] && `${roads[0]} (${streets[0]})`,
    `${roads[0] ?? ''} (${lat.toFixed(2)}, ${lng.toFixed(2)})`.trim().slice(-NAME_LENGTH.most),
  ].filter((name): name is string => !!name && name.length >= NAME_LENGTH.least && name.length <= NAME_LENGTH.most);
}
