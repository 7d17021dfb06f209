import { type MeasuredLine, measureLine, pointAt } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions, Highlight, RoutedWaypoint, Span } from '@scenic/core/routing/directions';
import { LineIndex } from './lineIndex';
import { type Manoeuvre, manoeuvresOf } from './manoeuvres';
import { firstIndex } from './search';

/** The engine needs a line, a duration and steps. Whatever else is known makes it better. */
export type GuidedDirections = Pick<Directions, 'polyline' | 'durationS' | 'steps'> & Partial<Directions>;

/** A shorter jump in an imported track is driven like any other piece of line. */
const SMALLEST_GAP_M = 150;
/** A receiver needs more open sky than this to find itself between two tunnels. */
const OPEN_SKY_M = 150;

/** Directions, arranged so that each fix costs the same on any length of route. */
export interface Route {
  readonly directions: GuidedDirections;
  readonly line: MeasuredLine;
  readonly index: LineIndex;
  readonly manoeuvres: readonly Manoeuvre[];
  readonly waypoints: readonly RoutedWaypoint[];
  /** The named waypoints between the start and the end. */
  readonly stops: readonly RoutedWaypoint[];
  readonly end: RoutedWaypoint;
  readonly timeMarks: Directions['timeMarks'];
  /** Undefined where the directions do not say, so that any silence may be a tunnel. */
  readonly tunnels: readonly Span[] | undefined;
  readonly gaps: readonly Span[];
  readonly highlights: readonly Highlight[];
  readonly passes: readonly Highlight[];
}

function joinClose(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { fromM, toM } of spans) {
    const last = joined.at(-1);
    if (last && fromM - last.toM < OPEN_SKY_M) last.toM = toM;
    else joined.push({ fromM, toM });
  }
  return joined;
}

export function prepareRoute(directions: GuidedDirections): Route {
  const line = measureLine(decodePolyline(directions.polyline));
  const start = { ...line.points[0], atM: 0 };
  const finish = { location: pointAt(line, line.lengthM), atM: line.lengthM };
  const steps = [...directions.steps];
  if (steps.at(-1)?.type !== 'arrive') steps.push({ type: 'arrive', ...finish });
  const highlights = [...(directions.highlights ?? [])].sort((a, b) => a.atM - b.atM);
  const arrivals = steps.filter(({ type }) => type === 'arrive');
  const waypoints: RoutedWaypoint[] = directions.waypoints?.length
    ? directions.waypoints
    : [start, ...arrivals.map(({ location, name, atM }) => ({ ...location, name, atM }))];

  return {
    directions,
    line,
    index: new LineIndex(line),
    manoeuvres: manoeuvresOf(steps),
    waypoints,
    stops: waypoints.slice(1, -1).filter(({ shaping }) => !shaping),
    end: waypoints[waypoints.length - 1],
    timeMarks: directions.timeMarks?.length
      ? directions.timeMarks
      : [
          { atM: 0, atS: 0 },
          { atM: line.lengthM, atS: directions.durationS },
        ],
    tunnels: directions.tunnels && joinClose(directions.tunnels),
    gaps: (directions.gaps ?? []).filter(({ fromM, toM }) => toM - fromM >= SMALLEST_GAP_M),
    highlights,
    passes: highlights.filter(({ type }) => type === 'pass'),
  };
}

/** The planned driving time from the start to a place on the line. */
export function secondsAt({ timeMarks }: Route, atM: number): number {
  const next = firstIndex(timeMarks, (mark) => mark.atM > atM);
  if (next === 0 || next === timeMarks.length) return timeMarks[Math.max(0, next - 1)].atS;
  const [before, after] = [timeMarks[next - 1], timeMarks[next]];
  return before.atS + ((after.atS - before.atS) * (atM - before.atM)) / (after.atM - before.atM);
}

export function plannedSpeedMps(route: Route, { fromM, toM }: Span): number {
  const seconds = secondsAt(route, toM) - secondsAt(route, fromM);
  return seconds > 0 ? (Math.min(toM, route.line.lengthM) - Math.max(0, fromM)) / seconds : 0;
}

/** The length of road between two places on the line, without the jumps of an imported track. */
export const roadBetweenM = ({ gaps }: Route, fromM: number, toM: number): number =>
  gaps.reduce(
    (roadM, gap) => roadM - Math.max(0, Math.min(gap.toM, toM) - Math.max(gap.fromM, fromM)),
    Math.max(0, toM - fromM),
  );

const SAME_ROAD = { everyM: 100, withinM: 30 };

/** How much of their ends two lines share. */
export function sharedEndM(a: MeasuredLine, b: MeasuredLine): number {
  const shorterM = Math.min(a.lengthM, b.lengthM);
  for (let backM = 0; backM < shorterM; backM += SAME_ROAD.everyM) {
    const apartM = distanceM(pointAt(a, a.lengthM - backM), pointAt(b, b.lengthM - backM));
    if (apartM > SAME_ROAD.withinM) return Math.max(0, backM - SAME_ROAD.everyM);
  }
  return shorterM;
}
