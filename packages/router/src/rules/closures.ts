import type { Notice } from '@scenic/core/routing/directions';
import { Access } from '../graph/access';
import { edgeFromNode, nodeLatLng } from '../graph/edges';
import { textAt } from '../graph/texts';
import { drivenS, type Path } from '../search/path';
import { nextChangeMs, type Period, ruleAt, type TimedAccess } from './schedule';
import type { Trip } from './trip';

export type Closure = Omit<Extract<Notice, { reason: string }>, 'type'>;

const ISO_MINUTE_CHARS = '2027-05-15T00:00'.length;

function reasonOf(rules: readonly TimedAccess[], closing: TimedAccess): Closure['reason'] {
  // Where closed is the rule, the times of opening tell what kind of closure it is.
  const telling = closing.during || closing.except ? [closing] : rules;
  const periods: Period[] = telling.flatMap(({ during = [], except = [] }) => [...during, ...except]);
  if (periods.some(({ dates, weekdays, minutes }) => dates && weekdays === undefined && !minutes)) return 'season';
  if (periods.some(({ weekdays, minutes }) => weekdays && !minutes)) return 'weekday';
  return periods.length > 0 ? 'hours' : 'vehicle';
}

/** Why the trip may not drive through an edge at the time; null if it may. */
export function closureAt(trip: Trip, edge: number, elapsedS: number): Closure | null {
  const { graph } = trip;
  const atBest = trip.onBestDay();
  const isShut = (now: Access, best: Access) => now === Access.closed || now > best;
  const [road, barrier] = [trip.roadAccess(edge, elapsedS), trip.barrierAccess(edge, elapsedS)];
  const isRoadShut = isShut(road, atBest.roadAccess(edge, 0));
  if (!isRoadShut && !isShut(barrier, atBest.barrierAccess(edge, 0))) return null;

  const place = {
    road: textAt(graph, graph.segmentName[edge >> 1] || graph.segmentRef[edge >> 1]),
    location: nodeLatLng(graph, edgeFromNode(graph, edge)),
  };
  const rules = graph.schedules[graph.edgeSchedule[edge]][isRoadShut ? 'road' : 'barrier']?.[trip.vehicle];
  const localMs = rules && trip.localMs(edge, elapsedS);
  if (!rules || !localMs) return { ...place, reason: 'vehicle' };
  const opensMs = nextChangeMs(rules, localMs, (access) => access < (isRoadShut ? road : barrier));
  return {
    ...place,
    reason: reasonOf(rules, ruleAt(rules, localMs)),
    ...(opensMs && { until: new Date(opensMs).toISOString().slice(0, ISO_MINUTE_CHARS) }),
  };
}

/** The closures that a path would run into: one for each road, however many of its edges are closed. */
export function closuresOn(trip: Trip, { legs }: Path): Closure[] {
  const closures: Closure[] = [];
  let elapsedS = 0;
  let wasClosed = false;
  for (const leg of legs) {
    leg.edges.forEach((edge, i) => {
      // A leg begins beyond the barrier at the start of its first edge.
      const isPastBarrier = i === 0 && trip.roadAccess(edge, elapsedS) === Access.open;
      const closure = trip.isPlain(edge) || isPastBarrier ? null : closureAt(trip, edge, elapsedS);
      const isKnown = closures.some(({ road, until }) => road && road === closure?.road && until === closure.until);
      if (closure && !wasClosed && !isKnown) closures.push(closure);
      wasClosed = closure !== null;
      elapsedS += drivenS(trip.graph, leg, i);
    });
  }
  return closures;
}
