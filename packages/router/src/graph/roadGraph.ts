import type { Bounds } from '@scenic/core/geo/latLng';
import type { Schedule } from '../rules/schedule';
import type { ColumnSpec, ColumnsOf } from './column';
import { SCENERY_COLUMNS } from './scenery';

/** Degrees times ten million: about 1 cm in four bytes. */
export const E7 = 1e7;
export const NO_HEIGHT = -32768;

/** A `First` column has one more entry than its table: row n's items end just before those of row n + 1 start. */
export const COLUMNS = {
  nodeLatE7: ['node', Int32Array],
  nodeLngE7: ['node', Int32Array],
  nodeFlags: ['node', Uint8Array],
  nodeFirstArm: ['other', Uint32Array],
  /** Every road at the node, also those that may not be entered. */
  armEdge: ['arm', Uint32Array],

  segmentLengthM: ['segment', Float32Array],
  segmentClass: ['segment', Uint8Array],
  segmentFlags: ['segment', Uint16Array],
  /** Indexes of texts; 0 is the empty text. Several road numbers are joined by `;`. */
  segmentName: ['segment', Uint32Array],
  segmentRef: ['segment', Uint32Array],
  segmentZone: ['segment', Uint16Array],
  segmentFirstPoint: ['other', Uint32Array],
  segmentFirstLandmark: ['other', Uint32Array],
  /** A flatbush index of the segments' boxes. */
  segmentBoxIndex: ['other', Uint8Array],

  edgeToNode: ['edge', Uint32Array],
  /** The most that each vehicle is ever allowed; see `access.ts`. */
  edgeAccess: ['edge', Uint8Array],
  /** Index into `schedules`; 0 where access never changes. */
  edgeSchedule: ['edge', Uint16Array],
  edgeFlags: ['edge', Uint8Array],
  /** With bends, gradient and traffic lights; without turns. */
  edgeDurationS: ['edge', Float32Array],
  /** 0 where the map states none. */
  edgeSpeedLimitKmh: ['edge', Uint8Array],
  /** The direction in which the edge sets off, in 256ths of a circle. */
  edgeBearing: ['edge', Uint8Array],
  /** Texts: the places and the road numbers on the signs, joined by `;`. */
  edgeDestinations: ['edge', Uint32Array],
  edgeDestinationRef: ['edge', Uint32Array],

  pointLatE7: ['point', Int32Array],
  pointLngE7: ['point', Int32Array],
  /** From the first point of its segment. */
  pointAlongM: ['point', Float32Array],
  /** The raw terrain, also above tunnels and below bridges; `NO_HEIGHT` in voids and where there is no tile. */
  pointHeightM: ['point', Int16Array],

  /** One row for each landmark and each segment that passes near it. */
  landmarkKind: ['other', Uint8Array],
  landmarkName: ['other', Uint32Array],
  landmarkLatE7: ['other', Int32Array],
  landmarkLngE7: ['other', Int32Array],
  landmarkHeightM: ['other', Int16Array],
  landmarkAlongM: ['other', Float32Array],
  landmarkOffM: ['other', Uint16Array],

  /** Turn restrictions as an automaton, sorted by `moveFromState`; see `Trip.nextState`. */
  moveFromState: ['other', Uint32Array],
  moveEdge: ['other', Uint32Array],
  moveToState: ['other', Uint32Array],
  moveAccess: ['other', Uint8Array],
  moveSchedule: ['other', Uint16Array],

  textFirstUnit: ['other', Uint32Array],
  textUnits: ['other', Uint16Array],

  /** Each profile's edge costs, then two ladders for each stored bound. Nodes are numbered by rank; see `search/profiles.ts`. */
  profileEdgeCost: ['other', Float32Array],
  ladderFirstRung: ['other', Uint32Array],
  rungToNode: ['other', Uint32Array],
  rungCost: ['other', Float32Array],

  ...SCENERY_COLUMNS,
} as const satisfies Record<string, ColumnSpec>;

export type GraphColumns = ColumnsOf<typeof COLUMNS>;

export interface Zone {
  /** ISO 3166-1; null at sea. */
  readonly country: string | null;
  readonly timeZone: string;
  readonly drivingSide: 'left' | 'right';
}

/** What is too small to need a column. */
export interface GraphFacts {
  readonly nodeCount: number;
  readonly segmentCount: number;
  /** Edges, and after them the states of being part-way through a restriction via ways. */
  readonly stateCount: number;
  readonly bounds: Bounds;
  readonly zones: readonly Zone[];
  readonly schedules: readonly Schedule[];
}

export interface RoadGraph extends GraphColumns, GraphFacts {}
