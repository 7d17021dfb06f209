import { createHash } from 'node:crypto';
import { iso1A2Code } from '@rapideditor/country-coder';
import { Refusal } from '@scenic/core/api/errors';
import type { DriveUpload } from '@scenic/core/drives/contract';
import { hasDriven } from '@scenic/core/drives/coverage';
import { localDate } from '@scenic/core/drives/streak';
import type { Track } from '@scenic/core/drives/track';
import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine } from '@scenic/core/geo/line';
import { decodePolyline, encodePolyline } from '@scenic/core/geo/polyline';
import { packRouteFile } from '@scenic/core/gpx/pack';
import type { Directions } from '@scenic/core/routing/directions';
import { mpsToKmh } from '@scenic/core/units';
import { type Selectable, sql } from 'kysely';
import type { Db } from '../db/schema';
import { thinned } from '../routes/lineColumns';
import { isVisibleTo } from '../routes/queries';
import type { Services } from '../services';
import type { DriveTables } from './tables';

const MAX_COUNTRY_SAMPLES = 2000;

export type SurveyedDrive = Omit<Selectable<DriveTables['drives']>, 'createdAt'>;

/** The track laid onto the map's roads. */
export async function directionsOfTrack({ routing }: Services, userId: string, points: LatLng[]): Promise<Directions> {
  const file = packRouteFile({ name: undefined, waypoints: [], segments: [points] });
  return (await routing.run(userId, 'importRoute', { file })).directions;
}

/** A drive counts wherever it was made. Without a map there, its ascent is unknown. */
export async function ascentOfTrack(services: Services, userId: string, points: LatLng[]): Promise<number | null> {
  try {
    return (await directionsOfTrack(services, userId, points)).ascentM;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** From the fixes themselves, since nothing is known of what lies between two of them. */
function countriesAt(points: LatLng[]): string[] {
  const stride = Math.ceil(points.length / MAX_COUNTRY_SAMPLES);
  const samples = points.filter((_, i) => i % stride === 0);
  return [...new Set(samples.flatMap(({ lat, lng }) => iso1A2Code([lng, lat]) ?? []))];
}

/** A route may have been deleted while the phone was offline. The drive then counts without it. */
function findRoute(db: Db, userId: string, routeId: string) {
  return db
    .selectFrom('routes')
    .leftJoin('savedRoutes', 'savedRoutes.routeId', 'routes.id')
    .select(['routes.id', 'originId', 'name', sql<string | null>`directions ->> 'polyline'`.as('polyline')])
    .where('routes.id', '=', routeId)
    .where(isVisibleTo(userId))
    .executeTakeFirst();
}

/** All that follows from the track and its route, but for what needs the map. */
export async function surveyDrive(db: Db, userId: string, upload: DriveUpload, track: Track): Promise<SurveyedDrive> {
  const line = measureLine(track.points);
  const route = upload.routeId ? await findRoute(db, userId, upload.routeId) : undefined;
  const isDriven = route?.polyline && hasDriven(measureLine(decodePolyline(route.polyline)), line);
  const trackPolyline = encodePolyline(track.points);
  return {
    id: upload.id,
    userId,
    routeId: route?.id ?? null,
    drivenRouteKey: isDriven ? (route.originId ?? route.id) : null,
    name: upload.name ?? route?.name ?? '',
    startedAt: new Date(track.startMs),
    endedAt: new Date(track.endMs),
    timeZone: upload.timeZone,
    localDate: localDate(track.startMs, upload.timeZone),
    distanceKm: Math.round(track.distanceM) / 1000,
    ascentM: null,
    maxSpeedKmh: Math.round(mpsToKmh(track.topSpeedMps)),
    countries: countriesAt(track.points),
    trackPolyline,
    overviewPolyline: encodePolyline(thinned(line)),
    fingerprint: createHash('sha256').update(trackPolyline).digest('base64url'),
  };
}
