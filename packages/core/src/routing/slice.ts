import type { LatLng } from '../geo/latLng';
import { type MeasuredLine, pointAt, sliceLine } from '../geo/line';
import { encodePolyline } from '../geo/polyline';
import { ascentOf } from './ascent';
import { type Directions, ELEVATION_STEP_M, type Notice, type Span } from './directions';

function secondsAt({ timeMarks }: Directions, atM: number): number {
  const next = timeMarks.findIndex((mark) => mark.atM >= atM);
  if (next <= 0) return timeMarks.at(next)?.atS ?? 0;
  const [before, after] = [timeMarks[next - 1], timeMarks[next]];
  return before.atS + ((after.atS - before.atS) * (atM - before.atM)) / (after.atM - before.atM);
}

/** Notices about access concern the stops, and those that name a place hold for one day only. */
const holdsForAnyPart = ({ type }: Notice): boolean => ['toll', 'ferry', 'motorway'].includes(type);

/** One stretch of a route as a route of its own. Nothing in it tells what was cut off, or how much. */
export function sliceDirections(directions: Directions, line: MeasuredLine, { fromM, toM }: Span): Directions {
  const lengthM = toM - fromM;
  const start: LatLng = pointAt(line, fromM);
  const end: LatLng = pointAt(line, toM);
  const startS = secondsAt(directions, fromM);
  const durationS = Math.round(secondsAt(directions, toM) - startS);
  const keptShare = lengthM / line.lengthM;

  const within = <Item extends { atM: number }>(items: Item[]): Item[] =>
    items.filter(({ atM }) => atM > fromM && atM < toM).map((item) => ({ ...item, atM: Math.round(item.atM - fromM) }));
  const clipped = <Item extends Span>(spans: Item[]): Item[] =>
    spans
      .filter((span) => span.toM > fromM && span.fromM < toM)
      .map((span) => ({
        ...span,
        fromM: Math.round(Math.max(0, span.fromM - fromM)),
        toM: Math.round(Math.min(lengthM, span.toM - fromM)),
      }));

  const firstSample = Math.round(fromM / ELEVATION_STEP_M);
  const elevation = directions.elevation.slice(firstSample, firstSample + Math.floor(lengthM / ELEVATION_STEP_M) + 1);
  const highlights = within(directions.highlights);
  const gaps = directions.gaps && clipped(directions.gaps);
  const gapsM = (gaps ?? []).reduce((sumM, gap) => sumM + gap.toM - gap.fromM, 0);
  const { facts, steps, waypoints } = directions;

  return {
    polyline: encodePolyline(sliceLine(line, fromM, toM)),
    lengthKm: Math.max(0, Math.round(lengthM - gapsM)) / 1000,
    durationS,
    ascentM: ascentOf(elevation),
    elevation,
    steps: [
      { type: 'depart', location: start, atM: 0 },
      ...within(steps.slice(1, -1)),
      { type: 'arrive', location: end, atM: lengthM },
    ],
    waypoints: [
      fromM === 0 ? waypoints[0] : { ...start, atM: 0 },
      ...within(waypoints.slice(1, -1)),
      { ...(toM === line.lengthM ? waypoints[waypoints.length - 1] : end), atM: lengthM },
    ],
    timeMarks: [
      { atM: 0, atS: 0 },
      ...within(directions.timeMarks).map(({ atM, atS }) => ({ atM, atS: Math.max(0, Math.round(atS - startS)) })),
      { atM: lengthM, atS: durationS },
    ],
    speedLimits: clipped(directions.speedLimits),
    tunnels: clipped(directions.tunnels),
    unmatched: directions.unmatched && clipped(directions.unmatched),
    gaps,
    highlights,
    facts: {
      ...facts,
      bends: Math.round(facts.bends * keptShare),
      hairpins: highlights.filter(({ type }) => type === 'hairpin').length,
      waterKm: Math.round(facts.waterKm * keptShare * 10) / 10,
      woodsKm: Math.round(facts.woodsKm * keptShare * 10) / 10,
    },
    notices: directions.notices.filter(holdsForAnyPart),
    difficulty: directions.difficulty,
    roadTypes: directions.roadTypes,
    countries: directions.countries,
  };
}
