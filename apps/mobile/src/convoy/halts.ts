import type { RegroupPoint } from '@scenic/core/convoy/contract';
import { pointAt } from '@scenic/core/geo/line';
import type { Directions } from '@scenic/core/routing/directions';
import { lineOf } from '../map/routeShapes';

/** Far enough for the cars behind to hear of it, and for this one to brake. */
const LEAST_AHEAD_M = 300;
const OFFERED = 3;

interface Halt extends RegroupPoint {
  kind: 'stop' | 'pass' | 'viewpoint';
}

/** The next places on the route where a convoy can wait, so that the lead picks one without typing. */
export function haltsAhead(directions: Directions, fromM: number): Halt[] {
  const stops = directions.waypoints.slice(1, -1).filter(({ shaping }) => !shaping);
  const halts = [
    ...stops.map(({ atM, name }) => ({ kind: 'stop' as const, atM, name })),
    ...directions.highlights.flatMap(({ type, atM, name }) => (type === 'hairpin' ? [] : { kind: type, atM, name })),
  ];
  return halts
    .filter(({ atM }) => atM >= fromM + LEAST_AHEAD_M)
    .sort((a, b) => a.atM - b.atM)
    .filter(({ atM }, i, all) => i === 0 || atM - all[i - 1].atM >= LEAST_AHEAD_M)
    .slice(0, OFFERED)
    .map(({ kind, atM, name }) => ({ ...pointAt(lineOf(directions), atM), alongM: atM, name, kind }));
}
