import tzLookup from '@photostructure/tz-lookup';
import { Refusal } from '@scenic/core/api/errors';
import { distanceM } from '@scenic/core/geo/measure';
import type { Closures, DrivePreview, Meeting, MeetingPlace } from '@scenic/core/groupDrives/contract';
import { isInSeason, type Season } from '@scenic/core/routes/route';
import { VEHICLES } from '@scenic/core/routing/options';
import { DateTime } from 'luxon';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import { trimForOthers } from '../library/sharing';
import { isVisibleTo, noSuchRoute } from '../routes/queries';
import type { Services } from '../services';

const MEETS_AT_START_WITHIN_M = 150;

interface FrozenRoute extends Pick<DrivePreview, 'directions' | 'meetingPlace' | 'isPrivateRoute'> {
  routeId: string | null;
}

export interface SettledMeeting extends FrozenRoute, DrivePreview {
  meetAt: Date;
}

/** The club's own copy. Of a private route it keeps the start only if they meet there. */
export async function freezeRoute(db: Db, userId: string, routeId: string, meeting: Meeting): Promise<FrozenRoute> {
  const { directions, visibility } = await db
    .selectFrom('routes')
    .select(['directions', 'visibility'])
    .where('id', '=', routeId)
    .where(isVisibleTo(userId))
    .executeTakeFirstOrThrow(noSuchRoute);
  if (!directions) throw new Refusal('OUTSIDE_MAP', 'The map of this route is not installed');
  const [{ lat, lng, name = '' }] = directions.waypoints;
  const meetingPlace: MeetingPlace = meeting.meetingPlace ?? { lat, lng, name };
  if (visibility === 'public') return { directions, meetingPlace, routeId, isPrivateRoute: false };
  const kept = {
    keepStart: distanceM(meetingPlace, { lat, lng }) <= MEETS_AT_START_WITHIN_M,
    keepEnd: meeting.keepEnd,
  };
  const trimmed = await asUser(db, userId, (transaction) => trimForOthers(transaction, userId, directions, kept));
  return { directions: trimmed, meetingPlace, routeId: null, isPrivateRoute: true };
}

async function seasonMissed(db: Db, routeId: string | null, month: number): Promise<Season | undefined> {
  const route = await db.selectFrom('routes').select('season').where('id', '=', routeId).executeTakeFirst();
  return route?.season && !isInSeason(route.season, month) ? route.season : undefined;
}

async function closuresAt(
  { db, routing }: Pick<Services, 'db' | 'routing'>,
  userId: string,
  { routeId, directions: { polyline, waypoints, gaps } }: FrozenRoute,
  meetAt: DateTime,
): Promise<Closures> {
  const line = { polyline, waypoints, gaps, departAt: meetAt.toJSDate().toISOString() };
  try {
    const [car, motorcycle] = await Promise.all(
      VEHICLES.map(async (vehicle) => (await routing.run(userId, 'check', { ...line, vehicle })).closures),
    );
    return { car, motorcycle, usualSeason: await seasonMissed(db, routeId, meetAt.month) };
  } catch (error) {
    // A line beyond the installed map can still be driven.
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** It asks the router, so call it before the transaction that stores it. */
export async function settleMeeting(
  services: Pick<Services, 'db' | 'routing'>,
  userId: string,
  route: FrozenRoute,
  typedTime: string,
): Promise<SettledMeeting> {
  const timeZone = tzLookup(route.meetingPlace.lat, route.meetingPlace.lng);
  const meetAt = DateTime.fromISO(typedTime, { zone: timeZone });
  return { ...route, timeZone, meetAt: meetAt.toJSDate(), closures: await closuresAt(services, userId, route, meetAt) };
}
