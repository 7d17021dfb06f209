import { RoadClass, SegmentFlag } from '../graph/attributes';
import { E7, type RoadGraph } from '../graph/roadGraph';
import { Tier } from '../graph/scenery';
import type { Trip } from '../rules/trip';
import { isOpenRoad } from '../scenic/legality';

/** A good piece of road to grow a drive from. */
export interface Seed {
  readonly segment: number;
  /** A district is about 45 km across. They lie on a fixed grid, so adding a region changes no drive elsewhere. */
  readonly district: number;
}

const DISTRICT_DEG = { lat: 0.4, lng: 0.6 };
const PATCHES_ACROSS = 16;
const LEAST_SCORE = 30;

export const isDrivingRoad = (trip: Trip, edge: number): boolean =>
  (trip.graph.segmentClass[edge >> 1] <= RoadClass.unclassified || trip.graph.segmentTier[edge >> 1] >= Tier.lane) &&
  !(trip.graph.segmentFlags[edge >> 1] & (SegmentFlag.motorway | SegmentFlag.island)) &&
  isOpenRoad(trip, edge, 0);

function cellOf(graph: RoadGraph, segment: number, across: number): number {
  const point = graph.segmentFirstPoint[segment];
  const row = Math.floor(((graph.pointLatE7[point] / E7 + 90) / DISTRICT_DEG.lat) * across);
  const column = Math.floor(((graph.pointLngE7[point] / E7 + 180) / DISTRICT_DEG.lng) * across);
  return row * (360 / DISTRICT_DEG.lng) * across + column;
}

/** The best road of each patch of about 3 km, from the patch with the most good road down. */
export function seedsOf(trip: Trip): Seed[] {
  const { graph } = trip;
  const { segmentScore, segmentLengthM } = graph;
  const patches = new Map<number, { segment: number; best: number; worth: number }>();
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    const score = segmentScore[segment];
    if (score < LEAST_SCORE || !isDrivingRoad(trip, 2 * segment) || !isDrivingRoad(trip, 2 * segment + 1)) continue;
    const cell = cellOf(graph, segment, PATCHES_ACROSS);
    const patch = patches.get(cell) ?? { segment, best: 0, worth: 0 };
    const worth = score ** 3 * segmentLengthM[segment];
    if (worth > patch.best) Object.assign(patch, { segment, best: worth });
    patch.worth += worth;
    patches.set(cell, patch);
  }
  return [...patches.values()]
    .sort((a, b) => b.worth - a.worth)
    .map(({ segment }) => ({ segment, district: cellOf(graph, segment, 1) }));
}
