import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine, pointAt } from '@scenic/core/geo/line';
import { offsetByM } from '@scenic/core/geo/measure';
import { decodePolyline, encodePolyline } from '@scenic/core/geo/polyline';
import type { Directions, Step } from '@scenic/core/routing/directions';
import type { GuidedDirections } from '../route/route';

/** Metres east and north of the drawing's origin. */
export type Spot = readonly [number, number];

export const at = ([eastM, northM]: Spot): LatLng => offsetByM({ lat: 0.1, lng: 0.1 }, eastM, northM);

interface Extras extends Partial<Omit<Directions, 'steps'>> {
  steps?: Omit<Step, 'location'>[];
}

const POINT_EVERY_M = 50;

/** Directions through the corners, planned at 20 m/s, with the given steps between `depart` and `arrive`. */
export function drawn(corners: readonly Spot[], { steps = [], ...extras }: Extras = {}): GuidedDirections {
  const spots = corners.slice(1).flatMap(([x, y], i): Spot[] => {
    const [fromX, fromY] = corners[i];
    const count = Math.ceil(Math.hypot(x - fromX, y - fromY) / POINT_EVERY_M);
    return Array.from({ length: count }, (_, n) => [
      fromX + ((x - fromX) * n) / count,
      fromY + ((y - fromY) * n) / count,
    ]);
  });
  const polyline = encodePolyline([...spots, corners[corners.length - 1]].map(at));
  const line = measureLine(decodePolyline(polyline));
  const all: Omit<Step, 'location'>[] = [{ type: 'depart', atM: 0 }, ...steps, { type: 'arrive', atM: line.lengthM }];
  return {
    polyline,
    durationS: line.lengthM / 20,
    tunnels: [],
    steps: all.map((step) => ({ ...step, location: pointAt(line, step.atM) })),
    ...extras,
  };
}

/** Corners written as `x,y x,y …`. */
export const corners = (text: string): Spot[] =>
  text.split(' ').map((pair) => pair.split(',').map(Number) as unknown as Spot);
