import { type RoadGraph, scenicGrade } from '@scenic/router';
import { pointsAlong, wholeRoads } from './wholeRoads';

export interface BestRoad {
  /** 1 scenic, 2 great, 3 outstanding. */
  readonly grade: number;
  readonly latE7: readonly number[];
  readonly lngE7: readonly number[];
}

/** Less good road than this in one piece is a speck on the map, and not worth a detour. */
const SHORTEST_M = 1200;

function* runsOf<Key>(edges: readonly number[], keyOf: (edge: number) => Key): Generator<[Key, number[]]> {
  for (let first = 0, end = 1; first < edges.length; first = end++) {
    const key = keyOf(edges[first]);
    while (end < edges.length && keyOf(edges[end]) === key) end++;
    yield [key, edges.slice(first, end)];
  }
}

/** The roads worth painting on the map, joined into long lines of one grade each. */
export function* bestRoads(graph: RoadGraph): Generator<BestRoad> {
  const gradeOf = (edge: number) => scenicGrade(graph.segmentScore[edge >> 1]);
  for (const road of wholeRoads(graph)) {
    for (const [isGood, stretch] of runsOf(road, (edge) => gradeOf(edge) > 0)) {
      if (!isGood || stretch.reduce((sumM, edge) => sumM + graph.segmentLengthM[edge >> 1], 0) < SHORTEST_M) continue;
      for (const [grade, edges] of runsOf(stretch, gradeOf)) {
        const points = pointsAlong(graph, edges);
        yield { grade, latE7: points.map((i) => graph.pointLatE7[i]), lngE7: points.map((i) => graph.pointLngE7[i]) };
      }
    }
  }
}
