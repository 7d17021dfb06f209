import { Refusal } from '@scenic/core/api/errors';
import { COMPASS, type Hunt, type PlaceClue, STOPPING_PLACES } from '@scenic/core/compete/hunts';
import type { LatLng } from '@scenic/core/geo/latLng';
import { bearingDeg, distanceM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { sql } from 'kysely';
import type { Services } from '../../services';
import type { Checkpoint } from '../tables';

const CHECKPOINTS = { min: 3, max: 4 };
const RADIUS_M = 150;
/** A place must be this near its road, so that nobody has to leave the vehicle to reach it. */
const ROADSIDE_M = 90;
const LEG = { minM: 1200, maxM: 7000, maxRoadKm: 20 };
const AROUND_START_M = 12_000;
/** There is signal this near a settlement. */
const NEAR_TOWN_M = 2500;
const CANDIDATES_PER_KIND = 60;
const TRIES_PER_LEG = 100;
const CLUE_STEP_M = 250;
const UNFIT_ROADS = ['unpaved', 'private', 'ferry', 'toll', 'closureAvoided'];

interface StoppingPlace extends LatLng {
  kind: PlaceClue['kind'];
  name: string;
  town: string | null;
}

/** Shuffled by the database, so that nobody can work the hunt out from this code and the public map. */
async function stoppingPlacesAround({ db }: Services, buildId: number, start: Hunt['start']): Promise<StoppingPlace[]> {
  const { rows } = await sql<StoppingPlace>`
    select kind, name, town, lat, lng from (
      select *, row_number() over (partition by kind order by random()) as turn from places
      where build_id = ${buildId} and kind = any(${STOPPING_PLACES})
        and st_dwithin(point, st_point(${start.lng}, ${start.lat})::geography, ${AROUND_START_M}, false)
    ) as place
    where turn <= ${CANDIDATES_PER_KIND} and (${start.name === null} or exists (
      select from places as town
      where town.build_id = ${buildId} and town.kind in ('city', 'town', 'village', 'district')
        and st_dwithin(town.point, place.point, ${NEAR_TOWN_M}, false)))
    order by turn`.execute(db);
  return rows;
}

async function isEasyToReach({ routing }: Services, from: LatLng, { lat, lng }: LatLng): Promise<boolean> {
  const waypoints = [
    { lat: from.lat, lng: from.lng },
    { lat, lng },
  ];
  try {
    const { polyline, lengthKm, notices } = await routing.run('hunts', 'directions', { waypoints, style: 'fastest' });
    const isRoadside = distanceM(decodePolyline(polyline).at(-1)!, { lat, lng }) <= ROADSIDE_M;
    return isRoadside && lengthKm <= LEG.maxRoadKm && !notices.some(({ type }) => UNFIT_ROADS.includes(type));
  } catch (error) {
    if (error instanceof Refusal && error.code !== 'ROUTING_UNAVAILABLE') return false;
    throw error;
  }
}

/** Views first, then a kind that the hunt does not have yet. */
function inOrderOfCharm(places: StoppingPlace[], taken: StoppingPlace[]): StoppingPlace[] {
  const dullness = ({ kind, name }: StoppingPlace) =>
    STOPPING_PLACES.indexOf(kind) + 3 * taken.filter((other) => other.kind === kind).length + (name ? 0 : 2);
  return places.toSorted((a, b) => dullness(a) - dullness(b));
}

async function nextCheckpoint(services: Services, from: LatLng, places: StoppingPlace[]) {
  for (const place of places.slice(0, TRIES_PER_LEG)) {
    const { lat, lng, kind, name, town } = place;
    const road = await services.routing.run('hunts', 'roadNameAt', { lat, lng });
    // With neither a name nor a road to go by, the clue could not be solved.
    if (!(name || road) || !(await isEasyToReach(services, from, place))) continue;
    const clue: PlaceClue = {
      ...{ type: 'place', kind, town, road },
      letters: name ? name.replace(/(?<=[\p{L}\p{N}])[\p{L}\p{N}]/gu, '·') : null,
      distanceM: Math.round(distanceM(from, place) / CLUE_STEP_M) * CLUE_STEP_M,
      direction: COMPASS[Math.round(bearingDeg(from, place) / 45) % COMPASS.length],
    };
    return { place, checkpoint: { lat, lng, radiusM: RADIUS_M, name: name || road, clue } };
  }
  return undefined;
}

/** A chain of real stopping places, each a short drive on public roads from the last. Null where the map has too few. */
export async function layHunt(services: Services, buildId: number, start: Hunt['start']): Promise<Checkpoint[] | null> {
  const places = await stoppingPlacesAround(services, buildId, start);
  const taken: StoppingPlace[] = [];
  const checkpoints: Checkpoint[] = [];
  while (checkpoints.length < CHECKPOINTS.max) {
    const from = taken.at(-1) ?? start;
    const inRange = places.filter(
      (place) =>
        distanceM(from, place) <= LEG.maxM && [start, ...taken].every((other) => distanceM(other, place) >= LEG.minM),
    );
    const next = await nextCheckpoint(services, from, inOrderOfCharm(inRange, taken));
    if (!next) break;
    taken.push(next.place);
    checkpoints.push(next.checkpoint);
  }
  return checkpoints.length >= CHECKPOINTS.min ? checkpoints : null;
}
