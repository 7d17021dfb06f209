import { ROAD_TYPES, type RoadType } from '@scenic/core/routing/options';
import type { ColumnSpec } from './column';

/** Shares and scores are stored as 0 to this. */
export const FULL_SHARE = 255;

export const SCENERY_COLUMNS = {
  /** Metres in bends, the tight ones counted up to twice. Junctions, roundabouts and slip roads have none. */
  segmentBendM: ['segment', Uint16Array],
  /** Shares of the segment beside a sea, lake or river, among trees, and in a town. */
  segmentWater: ['segment', Uint8Array],
  segmentWoods: ['segment', Uint8Array],
  segmentTown: ['segment', Uint8Array],
  /** What there is to see: relief, height, water, woods, viewpoints and passes together. */
  segmentViews: ['segment', Uint8Array],
  /** How well the road lets bends and views be enjoyed: less in towns, on motorways and at traffic lights. */
  segmentCalm: ['segment', Uint8Array],
  /** Bends, views and calm in one figure, evened out along the road. */
  segmentScore: ['segment', Uint8Array],
  /** A set of `ROAD_TYPE_BIT`s. */
  segmentRoadTypes: ['segment', Uint8Array],
  segmentTier: ['segment', Uint8Array],
  /** Marks the middle of each bend with an `Apex`. A point that two segments share is marked on one of them. */
  pointApex: ['point', Uint8Array],
} as const satisfies Record<string, ColumnSpec>;

/** A hairpin is a bend too. */
export const Apex = { none: 0, bend: 1, hairpin: 2 } as const;

/** A road's part in the network that scenic routes roam. Dead ends, gravel and private roads have none. */
export const Tier = { none: 0, backStreet: 1, lane: 2, main: 3 } as const;
export type Tier = (typeof Tier)[keyof typeof Tier];

export const ROAD_TYPE_BIT = Object.fromEntries(ROAD_TYPES.map((type, i) => [type, 1 << i])) as Record<
  RoadType,
  number
>;

/** The least `segmentScore` of a scenic road, of a great one and of an outstanding one. */
const GRADE_SCORES = [90, 130, 175];

/** 0 for an ordinary road, and 1 to 3 for the best. */
export const scenicGrade = (score: number): number => GRADE_SCORES.findLastIndex((least) => score >= least) + 1;
