import { Refusal } from '@scenic/core/api/errors';
import { describeIssue } from '@scenic/core/api/issues';
import { toGeoJson, toGpx } from '@scenic/core/gpx/write';
import type { Directions, Waypoint } from '@scenic/core/routing/directions';
import { DirectionsRequestSchema, LOOP_LENGTH_KM, LoopsRequestSchema } from '@scenic/core/routing/requests';
import { createRouter, readGraph, type Router } from '@scenic/router';
import * as v from 'valibot';
import type { Installation } from '../installation';
import { type MapBuild, noMapInstalled, selectActiveBuild } from '../maps/builds';
import { geocode } from '../places/search/geocode';
import { loadGraphBuffer } from '../routing/graphBuffer';
import { directionsAsText, type TextOptions } from './routeText';

interface SharedOptions extends TextOptions {
  format: 'text' | 'json' | 'gpx' | 'geojson';
  vehicle: string;
  drivingStyle?: string;
  prefer?: string[];
  avoid?: string[];
  depart?: string;
}

export interface RouteOptions extends SharedOptions {
  style: string;
  extraTime: number;
}

export interface LoopOptions extends SharedOptions {
  km?: number;
  minutes?: number;
  heading?: number;
  seed?: number;
  pick?: number;
}

const DEFAULT_LOOP_KM = 50;

const OPTION_OF_FIELD: Record<string, string> = {
  roadPrefs: '--prefer',
  avoid: '--avoid',
  departAt: '--depart',
  extraTimePct: '--extra-time',
  lengthKm: '--km',
  durationMin: '--minutes',
  headingDeg: '--heading',
  seed: '--seed',
};

/** By the rules of the HTTP API, with a complaint that names the option. */
function checked<Schema extends v.GenericSchema>(
  schema: Schema,
  options: SharedOptions,
  rest: object,
): v.InferOutput<Schema> {
  const { vehicle, drivingStyle, prefer: roadPrefs, avoid, depart: departAt } = options;
  const parsed = v.safeParse(schema, { vehicle, drivingStyle, roadPrefs, avoid, departAt, ...rest });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const option = OPTION_OF_FIELD[describeIssue(issue).field.split('.')[0]];
  throw new Refusal('BAD_REQUEST', option ? `${option}: ${issue.message}` : issue.message);
}

async function openMap({ db, settings }: Installation): Promise<{ build: MapBuild; router: Router }> {
  const build = await selectActiveBuild(db, settings.dataDir);
  if (!build) throw noMapInstalled();
  return { build, router: createRouter(readGraph(await loadGraphBuffer(build.folder))) };
}

/** Of several places with one name, each means the one near the place before it. */
async function findPlaces({ db }: Installation, build: MapBuild, texts: string[]): Promise<Waypoint[]> {
  const waypoints: Waypoint[] = [];
  for (const q of texts) {
    const [place] = await geocode(db, build.id, { q, near: waypoints.at(-1) });
    if (!place)
      throw new Refusal(
        'NOT_FOUND',
        `No place called "${q}" is on the installed maps. Try another spelling, or lat,lng.`,
      );
    const { lat, lng, name, kind } = place;
    waypoints.push(kind === 'coordinates' ? { lat, lng } : { lat, lng, name });
  }
  return waypoints;
}

const labelOf = ({ name, lat, lng }: Waypoint) => name || `${lat}, ${lng}`;

type Titled = [directions: Directions, title: string];

function written(drives: Titled[], options: SharedOptions): string {
  if (options.format === 'gpx') return toGpx(...drives[0]);
  if (options.format === 'text') return drives.map((drive) => directionsAsText(...drive, options)).join('\n\n');
  return JSON.stringify({
    type: 'FeatureCollection',
    features: drives.flatMap((drive) => toGeoJson(...drive).features),
  });
}

export async function planRoute(installation: Installation, places: string[], options: RouteOptions): Promise<string> {
  const { build, router } = await openMap(installation);
  const waypoints = await findPlaces(installation, build, places);
  const request = checked(DirectionsRequestSchema, options, {
    waypoints,
    style: options.style,
    extraTimePct: options.extraTime,
  });
  const directions = router.directions(request);
  if (options.format === 'json') return JSON.stringify(directions);
  return written([[directions, waypoints.map(labelOf).join(' – ')]], options);
}

/** Whoever names no size wants a loop, also on an island or in a small country. */
function longestLoops(loopsOf: (lengthKm: number) => Directions[], lengthKm = DEFAULT_LOOP_KM): Directions[] {
  try {
    return loopsOf(lengthKm);
  } catch (error) {
    const shorterKm = Math.round(lengthKm * 0.6);
    if (!(error instanceof Refusal && error.code === 'NO_LOOP') || shorterKm < LOOP_LENGTH_KM.min) throw error;
    return longestLoops(loopsOf, shorterKm);
  }
}

export async function planLoops(installation: Installation, place: string, options: LoopOptions): Promise<string> {
  const { km, minutes: durationMin, heading: headingDeg, seed, pick } = options;
  const { build, router } = await openMap(installation);
  const [start] = await findPlaces(installation, build, [place]);
  const loopsOf = (lengthKm?: number) =>
    router.loops(checked(LoopsRequestSchema, options, { start, lengthKm, durationMin, headingDeg, seed })).loops;
  const loops = km === undefined && durationMin === undefined ? longestLoops(loopsOf) : loopsOf(km);
  const drives = loops
    .map((loop, index): Titled => [loop, `Loop ${index + 1} from ${labelOf(start)}`])
    .filter((_, index) => pick === undefined || pick === index + 1);
  if (drives.length === 0)
    throw new Refusal('BAD_REQUEST', `--pick: Expected 1 to ${loops.length}, the loops that were found`);
  return options.format === 'json' ? JSON.stringify({ loops: drives.map(([loop]) => loop) }) : written(drives, options);
}
