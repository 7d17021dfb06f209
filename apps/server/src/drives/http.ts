import { decodePolyline } from '@scenic/core/geo/polyline';
import { userApi } from '../accounts/access';
import { api } from '../http/context';
import type { RateLimit } from '../http/rateLimits';
import { listDrives, readDrive } from './queries';
import { directionsOfTrack } from './survey';
import { uploadDrive } from './upload';

/** Room for a phone that comes back from a fortnight without signal. */
const TRACKS: RateLimit = { points: 120, perS: 600 };

export const drivesHandlers = api.drives.router({
  upload: userApi.drives.upload.handler(async ({ input, context }) => {
    await context.limits.spend(TRACKS, context.userId);
    return uploadDrive(context, context.userId, input);
  }),
  list: userApi.drives.list.handler(({ input, context: { db, userId } }) => listDrives(db, userId, input.cursor)),
  get: userApi.drives.get.handler(({ input, context: { db, userId } }) => readDrive(db, userId, input.id)),
  directions: userApi.drives.directions.handler(async ({ input, context }) => {
    await context.limits.spend(TRACKS, context.userId);
    const { trackPolyline } = await readDrive(context.db, context.userId, input.id);
    return directionsOfTrack(context, context.userId, decodePolyline(trackPolyline));
  }),
});
