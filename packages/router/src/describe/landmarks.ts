import type { Highlight } from '@scenic/core/routing/directions';
import { SegmentFlag } from '../graph/attributes';
import { edgeLengthM, isBackward, segmentOf } from '../graph/edges';
import { LANDMARK_KINDS, landmarkAt } from '../graph/landmarks';
import type { RoadGraph } from '../graph/roadGraph';
import { isRoad, type Piece, type RoadPiece } from './course';
import { sideOfLine } from './side';
import { pieceAtM, type Trace } from './trace';

/** How far from the road each kind still counts as on the route. */
const WITHIN_M: Partial<Record<string, number>> = { pass: 60, viewpoint: 150, fuel: 500 };
const ROW_WITHIN_M = LANDMARK_KINDS.map((kind) => WITHIN_M[kind] ?? -1);
const PASS = LANDMARK_KINDS.indexOf('pass');
const FUEL = LANDMARK_KINDS.indexOf('fuel');
/** Met again within this distance, a landmark is the same sight from the next segment or the next hairpin. */
const SAME_SIGHT_M = 2000;

interface Sighting {
  row: number;
  atM: number;
  piece: number;
}

export interface Passed {
  readonly highlights: Highlight[];
  readonly fuelAtM: number[];
}

function isSameLandmark(graph: RoadGraph, a: number, b: number): boolean {
  const { landmarkKind, landmarkName, landmarkLatE7, landmarkLngE7 } = graph;
  if (landmarkKind[a] !== landmarkKind[b]) return false;
  const isSamePlace = landmarkLatE7[a] === landmarkLatE7[b] && landmarkLngE7[a] === landmarkLngE7[b];
  return isSamePlace || (landmarkName[a] !== 0 && landmarkName[a] === landmarkName[b]);
}

function noteSighting(graph: RoadGraph, sightings: Sighting[], sighting: Sighting): void {
  for (let i = sightings.length - 1; i >= 0 && sighting.atM - sightings[i].atM < SAME_SIGHT_M; i--) {
    if (!isSameLandmark(graph, sightings[i].row, sighting.row)) continue;
    if (graph.landmarkOffM[sighting.row] < graph.landmarkOffM[sightings[i].row]) sightings[i] = sighting;
    return;
  }
  sightings.push(sighting);
}

/** One cannot see or stop in a tunnel. */
export const isOnRoute = (graph: RoadGraph, segment: number, row: number): boolean =>
  graph.landmarkOffM[row] <= ROW_WITHIN_M[graph.landmarkKind[row]] &&
  !(graph.segmentFlags[segment] & SegmentFlag.tunnel);

/** How far into a piece it passes a landmark of its segment, if it does. */
function passedAtM(graph: RoadGraph, { edge, startM, endM }: RoadPiece, row: number): number | undefined {
  if (!isOnRoute(graph, segmentOf(edge), row)) return undefined;
  const alongM = isBackward(edge) ? edgeLengthM(graph, edge) - graph.landmarkAlongM[row] : graph.landmarkAlongM[row];
  return alongM < startM - 1 || alongM > endM + 1 ? undefined : Math.max(0, alongM - startM);
}

export function crossesPass(graph: RoadGraph, piece: RoadPiece): boolean {
  const segment = segmentOf(piece.edge);
  for (let row = graph.segmentFirstLandmark[segment]; row < graph.segmentFirstLandmark[segment + 1]; row++) {
    if (graph.landmarkKind[row] === PASS && passedAtM(graph, piece, row) !== undefined) return true;
  }
  return false;
}

/** The passes, viewpoints and fuel stations along the line. */
export function landmarksPassed(graph: RoadGraph, pieces: readonly Piece[], trace: Trace): Passed {
  const { segmentFirstLandmark, landmarkKind } = graph;
  const sightings: Sighting[] = [];
  const fuelAtM: number[] = [];
  for (let i = 0; i < pieces.length; i++) {
    const piece = pieces[i];
    if (!isRoad(piece)) continue;
    const segment = segmentOf(piece.edge);
    for (let row = segmentFirstLandmark[segment]; row < segmentFirstLandmark[segment + 1]; row++) {
      const passedM = passedAtM(graph, piece, row);
      if (passedM === undefined) continue;
      const atM = Math.round(Math.min(trace.lengthM, pieceAtM(trace, i) + passedM));
      if (landmarkKind[row] === FUEL) fuelAtM.push(atM);
      else noteSighting(graph, sightings, { row, atM, piece: i });
    }
  }

  const highlights = sightings.map(({ row, atM, piece }): Highlight => {
    const landmark = landmarkAt(graph, row);
    let point = trace.piecePoint[piece];
    while (trace.pointAtM[point + 1] < atM) point++;
    return landmark.kind === 'pass'
      ? { type: 'pass', atM, name: landmark.name, elevationM: landmark.heightM }
      : { type: 'viewpoint', atM, name: landmark.name, side: sideOfLine(trace, point, landmark) };
  });
  return { highlights, fuelAtM: fuelAtM.sort((a, b) => a - b) };
}
