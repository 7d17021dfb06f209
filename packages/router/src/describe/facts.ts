import type { Highlight, RouteFacts } from '@scenic/core/routing/directions';
import { ROAD_TYPES, type RoadType } from '@scenic/core/routing/options';
import { edgeZone, segmentOf } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import { FULL_SHARE, ROAD_TYPE_BIT } from '../graph/scenery';
import { isRoad, type Piece } from './course';
import { turnAcrossDeg } from './side';
import type { Trace } from './trace';

/** A route is of a type when this share of its roads is. */
const ROAD_TYPE_SHARE = 0.25;
const TYPE_BITS = ROAD_TYPES.map((type) => ROAD_TYPE_BIT[type]);
const HAIRPIN_ARM_M = 8;

export const hairpinsOf = (trace: Trace): Highlight[] =>
  trace.hairpinPoints.map((point) => ({
    type: 'hairpin',
    atM: Math.round(trace.pointAtM[point]),
    side: turnAcrossDeg(trace, point, point, HAIRPIN_ARM_M) > 0 ? 'right' : 'left',
  }));

export function factsOf(graph: RoadGraph, pieces: readonly Piece[], trace: Trace): RouteFacts {
  const typeM = TYPE_BITS.map(() => 0);
  let roadM = 0;
  let waterM = 0;
  let woodsM = 0;
  for (const piece of pieces) {
    if (!isRoad(piece)) continue;
    const segment = segmentOf(piece.edge);
    const lengthM = piece.endM - piece.startM;
    const types = graph.segmentRoadTypes[segment];
    roadM += lengthM;
    waterM += (lengthM * graph.segmentWater[segment]) / FULL_SHARE;
    woodsM += (lengthM * graph.segmentWoods[segment]) / FULL_SHARE;
    for (let i = 0; types !== 0 && i < TYPE_BITS.length; i++) if (types & TYPE_BITS[i]) typeM[i] += lengthM;
  }
  const roadTypeShares = {} as RouteFacts['roadTypeShares'];
  ROAD_TYPES.forEach((type, i) => (roadTypeShares[type] = Math.round((100 * typeM[i]) / roadM) / 100 || 0));
  return {
    bends: trace.bendCount,
    hairpins: trace.hairpinPoints.length,
    waterKm: Math.round(waterM / 100) / 10,
    woodsKm: Math.round(woodsM / 100) / 10,
    roadTypeShares,
  };
}

export const roadTypesOf = ({ roadTypeShares }: RouteFacts): RoadType[] =>
  ROAD_TYPES.filter((type) => roadTypeShares[type] >= ROAD_TYPE_SHARE);

/** In the order in which the route reaches them. */
export function countriesOf(graph: RoadGraph, pieces: readonly Piece[]): string[] {
  const countries: string[] = [];
  for (const piece of pieces) {
    const country = isRoad(piece) ? edgeZone(graph, piece.edge).country : null;
    if (country !== null && !countries.includes(country)) countries.push(country);
  }
  return countries;
}
