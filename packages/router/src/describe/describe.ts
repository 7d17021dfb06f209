import { encodePolylineE6 } from '@scenic/core/geo/polyline';
import { ascentOf } from '@scenic/core/routing/ascent';
import { type Directions, ELEVATION_STEP_M } from '@scenic/core/routing/directions';
import type { Plan } from '../directions/fastest';
import { runToEnd, type Sliced } from '../rejoin/searcher';
import { type Course, courseOfPlan } from './course';
import { difficultyOf, steepestPct } from './difficulty';
import { cleanElevation } from './elevation';
import { countriesOf, factsOf, hairpinsOf, roadTypesOf } from './facts';
import { landmarksPassed } from './landmarks';
import { contentsOf, noticesOf } from './notices';
import { spansOf } from './spans';
import { stepsOf } from './steps/steps';
import { pieceAtM, tracePieces } from './trace';

/** A short route is judged as if it were this long, so that three bends in a street do not make it challenging. */
const MIN_RATED_KM = 5;

export function* describeInSlices(course: Course): Sliced<Directions> {
  const { pieces, trip } = course;
  const { graph } = trip;
  const trace = tracePieces(graph, pieces);
  yield;
  const { timeMarks, speedLimits, tunnels, offGround, unmatched, gaps } = spansOf(graph, pieces, trace);
  const gapsM = gaps.reduce((sumM, { fromM, toM }) => sumM + toM - fromM, 0);
  const lengthKm = (Math.round(trace.lengthM) - gapsM) / 1000;

  yield;
  const elevation = cleanElevation({ pointAtM: trace.pointAtM, pointHeightM: trace.pointHeightM, offGround, gaps });
  yield;
  const steps = stepsOf(course, trace);
  yield;
  const facts = factsOf(graph, pieces, trace);
  const contents = contentsOf(course);
  const { highlights, fuelAtM } = landmarksPassed(graph, pieces, trace);
  for (const highlight of highlights) {
    if (highlight.type === 'pass')
      highlight.elevationM ??= elevation[Math.round(highlight.atM / ELEVATION_STEP_M)] ?? undefined;
  }

  yield;
  const polyline = encodePolylineE6(trace.latE6, trace.lngE6);
  yield;
  const directions: Directions = {
    polyline,
    lengthKm,
    durationS: timeMarks[timeMarks.length - 1].atS,
    ascentM: ascentOf(elevation),
    elevation,
    steps,
    waypoints: course.waypoints.map(({ waypoint, piecesBefore }) => ({
      ...waypoint,
      atM: Math.round(pieceAtM(trace, piecesBefore)),
    })),
    timeMarks,
    speedLimits,
    tunnels,
    highlights: highlights.concat(hairpinsOf(trace)).sort((a, b) => a.atM - b.atM),
    facts,
    notices: noticesOf(course, trace, contents, fuelAtM),
    difficulty: difficultyOf({
      hairpins: facts.hairpins,
      bendsPerKm: facts.bends / Math.max(MIN_RATED_KM, lengthKm),
      steepestPct: steepestPct(elevation),
      unpavedKm: contents.unpaved / 1000,
    }),
    roadTypes: roadTypesOf(facts),
    countries: countriesOf(graph, pieces),
  };
  if (unmatched.length > 0) directions.unmatched = unmatched;
  if (gaps.length > 0) directions.gaps = gaps;
  return directions;
}

export const describeCourse = (course: Course): Directions => runToEnd(describeInSlices(course));

/** Puts a plan into words. Its path has one leg from each waypoint to the next. */
export const describePlan = (plan: Plan): Directions => describeCourse(courseOfPlan(plan));
