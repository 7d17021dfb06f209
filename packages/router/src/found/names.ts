import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import type { Directions } from '@scenic/core/routing/directions';
import { type Landmark, LANDMARK_KINDS, landmarkAt, type LandmarkKind } from '../graph/landmarks';
import type { RoadGraph } from '../graph/roadGraph';
import { textAt } from '../graph/texts';
import type { Pathfinder } from '../search/pathfinder';

const SETTLEMENTS: readonly LandmarkKind[] = ['hamlet', 'village', 'town', 'city'];
/** A hamlet names an end from this far away, and a bigger place from further. */
const PLACE_WITHIN_M = 1500;
const PER_SIZE_M = 700;
const LEAST_ROAD_SHARE = 0.2;
const NAME_LENGTH = { least: 3, most: 80 };

/** The places that a segment passes through. */
export function settlementsOn(graph: RoadGraph, segment: number): Landmark[] {
  const places: Landmark[] = [];
  for (let row = graph.segmentFirstLandmark[segment]; row < graph.segmentFirstLandmark[segment + 1]; row++) {
    if (SETTLEMENTS.includes(LANDMARK_KINDS[graph.landmarkKind[row]])) places.push(landmarkAt(graph, row));
  }
  return places;
}

function placeNear({ graph, index }: Pathfinder, end: LatLng, besides?: string): string | undefined {
  let [name, nearestM] = [undefined as string | undefined, PLACE_WITHIN_M];
  for (const place of index.segmentsAround(end, 2 * PLACE_WITHIN_M).flatMap((near) => settlementsOn(graph, near))) {
    const awayM = distanceM(end, place) - PER_SIZE_M * SETTLEMENTS.indexOf(place.kind);
    if (awayM < nearestM && place.name !== besides) [name, nearestM] = [place.name, awayM];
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
export function namesOf(finder: Pathfinder, edges: readonly number[], directions: Directions): string[] {
  const { graph } = finder;
  const segments = edges.map((edge) => edge >> 1);
  const lengthM = directions.lengthKm * 1000;
  const from = placeNear(finder, directions.waypoints[0]);
  const to = placeNear(finder, directions.waypoints[1], from);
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
  const ends = from && to ? `${from} – ${to}` : undefined;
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
    `${roads[0] ?? ''} ${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lng).toFixed(2)}°${lng < 0 ? 'W' : 'E'}`.trim(),
  ].filter((name): name is string => !!name && name.length >= NAME_LENGTH.least && name.length <= NAME_LENGTH.most);
}
