import type { RoadType } from '@scenic/core/routing/options';
import { isOneWay, RoadClass, type RoadGraph, scenicGrade, SegmentFlag } from '@scenic/router';
import { ramp, type Surroundings } from './surroundings';

/** A segment's surroundings, and what its road is like for some way before and after it. */
export interface Setting extends Surroundings {
  /** Weighted metres in bends for each metre. */
  readonly twist: number;
  /** The difference in height within a kilometre and a half along the road. */
  readonly climbM: number;
  /** 1 at a pass or viewpoint, falling to 0 some way along the road. */
  readonly nearPass: number;
  readonly nearViewpoint: number;
  /** How far the whole road gets. */
  readonly spanM: number;
}

/** The chance that at least one of several things pleases: each adds less than the one before. */
const anyOf = (...shares: number[]): number => 1 - shares.reduce((none, share) => none * (1 - share), 1);

export const viewsOf = (at: Setting): number =>
  anyOf(
    0.5 * at.relief,
    0.35 * at.altitude,
    0.55 * at.water,
    0.5 * at.coast,
    0.3 * at.woods,
    0.4 * at.nearPass,
    0.4 * at.nearViewpoint,
    // Open country is worth something even where the map says nothing else about it.
    0.15 * (1 - at.town),
  );

/** By `RoadClass`. */
const CLASS_CALM = [0.05, 0.75, 0.95, 1, 1, 0.9, 0.2, 0.1, 0.15, 0.1, 0];
const CALM = { inTown: 0.65, atWorks: 0.2, slowZone: 0.35, trafficLights: 0.5, oneWay: 0.75, rough: 0.7, unpaved: 0.2 };
/** A minor road that gets nowhere is a village street or a yard, and its corners are no pleasure. */
const LANE_SPAN_M = { street: 100, road: 700 };
const LIGHTS_SPOIL_M = 200;
const SLOW_ZONE_KMH = 32;

export function calmOf(graph: RoadGraph, segment: number, at: Setting): number {
  const { edgeSpeedLimitKmh } = graph;
  const flags = graph.segmentFlags[segment];
  if (flags & SegmentFlag.tunnel) return 0;
  const limitKmh = Math.max(edgeSpeedLimitKmh[2 * segment], edgeSpeedLimitKmh[2 * segment + 1]);
  let calm = CLASS_CALM[flags & SegmentFlag.motorway ? RoadClass.motorway : graph.segmentClass[segment]];
  calm *= 1 - (1 - CALM.inTown) * at.town;
  calm *= 1 - (1 - CALM.atWorks) * at.works;
  if (graph.segmentClass[segment] === RoadClass.unclassified)
    calm *= ramp(at.spanM, LANE_SPAN_M.street, LANE_SPAN_M.road);
  if (limitKmh > 0 && limitKmh <= SLOW_ZONE_KMH) calm *= CALM.slowZone;
  if (flags & SegmentFlag.trafficLights) {
    calm *= 1 - (1 - CALM.trafficLights) * Math.min(1, LIGHTS_SPOIL_M / graph.segmentLengthM[segment]);
  }
  if (isOneWay(graph, segment)) calm *= CALM.oneWay;
  if (flags & SegmentFlag.rough) calm *= CALM.rough;
  return flags & SegmentFlag.unpaved ? calm * CALM.unpaved : calm;
}

export const scoreOf = (twist: number, views: number, calm: number): number =>
  calm * anyOf(0.7 * ramp(twist, 0.02, 0.7), 0.75 * views);

const MOUNTAIN = { climbM: 130, twist: 0.3, nearPass: 0.4 };
const OUT_OF_TOWN = 0.5;

export function roadTypesOf(graph: RoadGraph, segment: number, at: Setting): Record<RoadType, boolean> {
  const roadClass = graph.segmentClass[segment];
  const isThroughRoad =
    roadClass <= RoadClass.unclassified && !(graph.segmentFlags[segment] & (SegmentFlag.motorway | SegmentFlag.tunnel));
  const climbsInBends = at.climbM >= MOUNTAIN.climbM && at.twist >= MOUNTAIN.twist && at.town < OUT_OF_TOWN;
  return {
    scenic: scenicGrade(graph.segmentScore[segment]) > 0,
    bRoad: roadClass === RoadClass.secondary,
    countryLane: isThroughRoad && roadClass >= RoadClass.tertiary && at.town < OUT_OF_TOWN,
    coastal: isThroughRoad && at.coast >= 0.5,
    mountainPass: isThroughRoad && (climbsInBends || at.nearPass >= MOUNTAIN.nearPass),
  };
}
