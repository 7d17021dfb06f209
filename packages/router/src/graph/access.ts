import type { Vehicle } from '@scenic/core/routing/options';
import type { RoadGraph } from './roadGraph';

/** From the most allowed down. */
export const Access = { open: 0, destinationOnly: 1, private: 2, closed: 3 } as const;
export type Access = (typeof Access)[keyof typeof Access];

/** Packed access has two bits for each vehicle. In `edgeAccess`, the barrier at the edge's start follows the road. */
export const VEHICLE_SHIFT: Record<Vehicle, number> = { car: 0, motorcycle: 2 };
export const BARRIER_SHIFT = 4;

export const packAccess = (accessOf: (vehicle: Vehicle) => Access): number =>
  (accessOf('car') << VEHICLE_SHIFT.car) | (accessOf('motorcycle') << VEHICLE_SHIFT.motorcycle);

export const unpackAccess = (packed: number, shift: number): Access => ((packed >> shift) & 3) as Access;

export const CLOSED_TO_ALL = packAccess(() => Access.closed);

/** The road's access on its best day. `Trip` knows about dates and barriers. */
export const roadAccess = (graph: RoadGraph, edge: number, vehicle: Vehicle): Access =>
  unpackAccess(graph.edgeAccess[edge], VEHICLE_SHIFT[vehicle]);

/** Whether some vehicle may at some time drive along the edge. */
export const isEverDrivable = (graph: RoadGraph, edge: number): boolean =>
  (graph.edgeAccess[edge] & CLOSED_TO_ALL) !== CLOSED_TO_ALL;
