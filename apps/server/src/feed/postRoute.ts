import { randomUUID } from 'node:crypto';
import { Refusal } from '@scenic/core/api/errors';
import type { NewPost, RouteChoice } from '@scenic/core/feed/contract';
import type { RouteSummary } from '@scenic/core/routes/route';
import type { Directions } from '@scenic/core/routing/directions';
import { nameFromRoads } from '@scenic/core/sharing/trim';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import { userRoute } from '../library/savedRoutes';
import { trimForOthers } from '../library/sharing';
import { isVisibleTo, noSuchRoute, readRoute } from '../routes/queries';

type Trim = { whole: Directions; shared: Directions };

/** A route that others can already open is linked. `onlyInClub` is set on one that was shared with a club. */
type Sharing = { linkId: string; onlyInClub: string | null } | Trim;

async function howToShare(db: Db, authorId: string, { routeId, line, ...kept }: RouteChoice): Promise<Sharing> {
  const trim = async (whole: Directions) => ({ whole, shared: await trimForOthers(db, authorId, whole, kept) });
  if (!routeId) {
    if (!line) throw new Refusal('BAD_REQUEST', 'Expected a routeId or a line');
    return trim(line);
  }
  const { visibility, clubId, listedOriginId, directions } = await db
    .selectFrom('routes')
    .leftJoin('posts as home', 'home.id', 'routes.postId')
    .leftJoin('savedRoutes', 'savedRoutes.routeId', 'routes.id')
    .leftJoin('routes as origin', (join) => join.onRef('origin.id', '=', 'originId').on('origin.listed', '=', true))
    .select(['routes.visibility', 'routes.directions', 'home.clubId', 'origin.id as listedOriginId'])
    .where('routes.id', '=', routeId)
    .where(isVisibleTo(authorId))
    .forKeyShare('routes')
    .executeTakeFirstOrThrow(noSuchRoute);
  if (visibility === 'public' || clubId) return { linkId: routeId, onlyInClub: clubId };
  return listedOriginId ? { linkId: listedOriginId, onlyInClub: null } : trim(directions!);
}

export function previewRoute(
  db: Db,
  authorId: string,
  choice: RouteChoice,
): Promise<{ route: RouteSummary; trim: Trim | null }> {
  return asUser(db, authorId, async (transaction) => {
    const sharing = await howToShare(transaction, authorId, choice);
    if ('linkId' in sharing) return { route: await readRoute(transaction, sharing.linkId, authorId), trim: null };
    const { polyline, lengthKm, durationS, ascentM, countries, difficulty, roadTypes } = sharing.shared;
    const route: RouteSummary = {
      ...{ id: 'preview', name: nameFromRoads(sharing.shared), source: 'user', navigable: true, region: null },
      ...{ overviewPolyline: polyline, markers: [], ratingAvg: null, ratingCount: 0 },
      ...{ lengthKm, durationMin: durationS / 60, ascentM, countries, difficulty, roadTypes },
    };
    return { route, trim: sharing };
  });
}

/** The id of the route that the post is to show. Call it inside `asUser`, once the post's row is there. */
export async function routeForPost(db: Db, authorId: string, post: NewPost): Promise<string> {
  const sharing = await howToShare(db, authorId, post);
  if ('linkId' in sharing) {
    if (!sharing.onlyInClub || sharing.onlyInClub === post.clubId) return sharing.linkId;
    throw new Refusal('FORBIDDEN', 'This route was shared with one club, and can only be posted there');
  }
  const copy = userRoute(authorId, randomUUID(), post.routeName ?? nameFromRoads(sharing.shared), sharing.shared);
  await db
    .insertInto('routes')
    .values({ ...copy, postId: post.id, visibility: post.clubId ? 'private' : 'public' })
    .execute();
  return copy.id;
}
