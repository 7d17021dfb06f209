import { HeadingDegSchema, type LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import { type RoutedWaypoint, type Waypoint, WaypointSchema } from '@scenic/core/routing/directions';
import { AVOIDABLES } from '@scenic/core/routing/options';
import { DEFAULT_EXTRA_TIME_PCT, MAX_SHAPING_POINTS, MAX_STOPS } from '@scenic/core/routing/requests';
import * as v from 'valibot';

export const PlanSchema = v.object({
  mode: v.picklist(['trip', 'loop']),
  start: v.nullable(WaypointSchema),
  /** Stops and shaping points, in driving order. */
  via: v.array(WaypointSchema),
  end: v.nullable(WaypointSchema),
  style: v.picklist(['fastest', 'scenic']),
  extraTimePct: v.number(),
  loopBy: v.picklist(['length', 'time']),
  loopLengthKm: v.number(),
  loopDurationMin: v.number(),
  loopHeadingDeg: v.nullable(HeadingDegSchema),
  loopSeed: v.number(),
  chosenLoop: v.number(),
  avoid: v.array(v.picklist(AVOIDABLES)),
  /** Wall-clock time where the route starts. Null is now. */
  departAt: v.nullable(v.string()),
});
export type Plan = v.InferOutput<typeof PlanSchema>;

export const EMPTY_PLAN: Plan = {
  mode: 'trip',
  start: null,
  via: [],
  end: null,
  style: 'scenic',
  extraTimePct: DEFAULT_EXTRA_TIME_PCT,
  loopBy: 'length',
  loopLengthKm: 50,
  loopDurationMin: 60,
  loopHeadingDeg: null,
  loopSeed: 0,
  chosenLoop: 0,
  avoid: [],
  departAt: null,
};

type Points = Pick<Plan, 'start' | 'via' | 'end'>;

/** Names one point of a plan: an end of it, or an index into `via`. */
export type Slot = 'start' | 'end' | number;

export interface ListedPoint {
  slot: Slot;
  /** A, then 1 to 8, then B. */
  mark: string;
  point: Waypoint | null;
}

const stopsOf = ({ via }: Points) => via.filter(({ shaping }) => !shaping);

export const canAddStop = (plan: Points): boolean => stopsOf(plan).length < MAX_STOPS;

export const shapingCount = (plan: Points): number => plan.via.length - stopsOf(plan).length;

/** What the driver sees as a list: everything but the shaping points. */
export function listedPoints({ start, via, end }: Points): ListedPoint[] {
  const stops = via.flatMap((point, slot) => (point.shaping ? [] : [{ slot, point }]));
  return [
    { slot: 'start', mark: 'A', point: start },
    ...stops.map((stop, index) => ({ ...stop, mark: String(index + 1) })),
    { slot: 'end', mark: 'B', point: end },
  ];
}

export function withPoint(plan: Points, slot: Slot, point: Waypoint): Partial<Points> {
  if (typeof slot !== 'number') return { [slot]: point };
  return { via: plan.via.map((old, index) => (index === slot ? { ...point, shaping: old.shaping } : old)) };
}

/** When an end of the route goes, the stop next to it takes its place. */
export function withoutPoint(plan: Points, slot: Slot): Partial<Points> {
  if (typeof slot === 'number') return { via: plan.via.filter((_, index) => index !== slot) };
  if (slot === 'end') return reversed({ ...reversed(plan), ...withoutPoint(reversed(plan), 'start') });
  const next = plan.via.findIndex(({ shaping }) => !shaping);
  return next < 0 ? { start: null, via: [] } : { start: plan.via[next], via: plan.via.slice(next + 1) };
}

const inserted = <Item>(items: Item[], index: number, item: Item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

/** Puts a stop where it lengthens the trip least, as the crow flies. */
export function withStop(plan: Points, stop: Waypoint): Partial<Points> {
  if (!canAddStop(plan)) return {};
  const { start, via, end } = plan;
  if (!start || !end) return { via: [...via, stop] };
  const points = [start, ...via, end];
  const detours = points
    .slice(1)
    .map((to, leg) => distanceM(points[leg], stop) + distanceM(stop, to) - distanceM(points[leg], to));
  return { via: inserted(via, detours.indexOf(Math.min(...detours)), stop) };
}

/** Bends the leg that was grabbed at `grabbedAtM` through `to`. `routed` are the waypoints of the line on show. */
export function withShapingPoint(
  plan: Points,
  routed: RoutedWaypoint[],
  grabbedAtM: number,
  to: LatLng,
): Partial<Points> {
  if (shapingCount(plan) >= MAX_SHAPING_POINTS) return {};
  const leg = routed.slice(1, -1).filter(({ atM }) => atM <= grabbedAtM).length;
  return { via: inserted(plan.via, leg, { lat: to.lat, lng: to.lng, shaping: true }) };
}

export const withoutShaping = (plan: Points): Partial<Points> => ({ via: stopsOf(plan) });

/** Moves a row of `listedPoints`. Shaping points go, since the legs that they bent are no more. */
export function reordered(plan: Points, fromRow: number, toRow: number): Partial<Points> {
  const points = listedPoints(plan).map(({ point }) => point);
  const target = Math.min(points.length - 1, Math.max(0, toRow));
  if (target === fromRow) return {};
  const moved = inserted(
    points.filter((_, row) => row !== fromRow),
    target,
    points[fromRow],
  );
  return { start: moved[0], via: moved.slice(1, -1).filter((point) => point !== null), end: moved[moved.length - 1] };
}

export function reversed({ start, via, end }: Points): Points {
  return { start: end, via: [...via].reverse(), end: start };
}
