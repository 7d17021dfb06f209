import type { RouteFacts } from '@scenic/core/routing/directions';
import { ROAD_TYPES, type RoadType } from '@scenic/core/routing/options';
import { edgeZone } from '../graph/edges';
import type { RoadGraph } from '../graph/roadGraph';
import type { Bends } from './bends';
import { isRoad, type Piece } from './course';

/** A route is of a type when this share of its roads is. */
const ROAD_TYPE_SHARE = 0.25;

export function factsOf(graph: RoadGraph, pieces: readonly Piece[], bends: Bends): RouteFacts {
  const roadTypeShares = { scenic: 0, bRoad: 0, countryLane: 0, coastal: 0, mountainPass: 0 };
  return { bends: bends.count, hairpins: bends.hairpins.length, waterKm: 0, woodsKm: 0, roadTypeShares };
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
