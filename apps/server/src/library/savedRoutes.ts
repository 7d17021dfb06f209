import { randomUUID } from 'node:crypto';
import { Refusal } from '@scenic/core/api/errors';
import type { Page } from '@scenic/core/api/paging';
import { MAX_SAVED_ROUTES, type RouteTies } from '@scenic/core/library/contract';
import type { Language } from '@scenic/core/profile/settings';
import type { RouteSummary } from '@scenic/core/routes/route';
import type { Directions } from '@scenic/core/routing/directions';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import { readPositionCursor, toPage } from '../http/cursor';
import { lineColumns, type NewRoute } from '../routes/lineColumns';
import { isVisibleTo, noSuchRoute, readRoute, SUMMARY_COLUMNS, toSummary } from '../routes/queries';

const PAGE_SIZE = 30;

export function userRoute(ownerId: string, id: string, name: string, directions: Directions): NewRoute {
  const { countries, difficulty, roadTypes } = directions;
  const about = { countries, difficulty, roadTypes };
  return { id, name, ownerId, source: 'user', visibility: 'private', ...about, ...lineColumns(directions) };
}

const selectSaved = (db: Db, ownerId: string) =>
  db.selectFrom('savedRoutes').where('savedRoutes.ownerId', '=', ownerId);

export function requireSaved(db: Db, ownerId: string, id: string): Promise<{ publicId: string | null }> {
  return selectSaved(db, ownerId).select('publicId').where('routeId', '=', id).executeTakeFirstOrThrow(noSuchRoute);
}

async function addToList(db: Db, ownerId: string, route: NewRoute, originId?: string): Promise<void> {
  const { count } = await selectSaved(db, ownerId)
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count >= MAX_SAVED_ROUTES) {
    throw new Refusal('LIMIT_REACHED', `An account holds at most ${MAX_SAVED_ROUTES} routes. Delete one first.`);
  }
  await db
    .insertInto('routes')
    .values(route)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('CONFLICT', 'That id is taken'));
  await db.insertInto('savedRoutes').values({ routeId: route.id, ownerId, originId }).execute();
}

/** The client picks the id, so a retry saves nothing twice. */
export function savePlanned(
  db: Db,
  ownerId: string,
  { id, name, directions }: { id: string; name: string; directions: Directions },
): Promise<void> {
  // What was closed on the day of planning says nothing about the day of the drive.
  const notices = directions.notices.filter(({ type }) => type !== 'closureOnRoute');
  const route = userRoute(ownerId, id, name, { ...directions, notices });
  return asUser(db, ownerId, async (transaction) => {
    const isSaved = await selectSaved(transaction, ownerId)
      .select('routeId')
      .where('routeId', '=', id)
      .executeTakeFirst();
    if (!isSaved) await addToList(transaction, ownerId, route);
  });
}

/** A copy, so that the line stays as it was whatever becomes of the original or its map. */
export function saveCopy(db: Db, ownerId: string, originId: string, language?: Language): Promise<string> {
  return asUser(db, ownerId, async (transaction) => {
    const { mine, savedId } = await readTies(transaction, originId, ownerId);
    if (mine || savedId) return savedId ?? originId;
    const { name, description, directions, season, region, difficulty, roadTypes } = await readRoute(
      transaction,
      originId,
      ownerId,
      language,
    );
    if (!directions) throw new Refusal('OUTSIDE_MAP', 'This route has no line to save until its map is installed');
    const copy = {
      ...userRoute(ownerId, randomUUID(), name, directions),
      ...{ region, difficulty, roadTypes },
      season: season && JSON.stringify(season),
      descriptions: JSON.stringify({ en: description ?? undefined }),
    };
    await addToList(transaction, ownerId, copy, originId);
    return copy.id;
  });
}

export async function listSaved(
  db: Db,
  ownerId: string,
  cursor?: string,
): Promise<Page<RouteSummary & { isPublic: boolean }>> {
  const rows = await selectSaved(db, ownerId)
    .innerJoin('routes', 'routes.id', 'savedRoutes.routeId')
    .select([...SUMMARY_COLUMNS, 'position', 'publicId'])
    .where('position', '<', readPositionCursor(cursor))
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    ({ position }) => [position],
    ({ position, publicId, ...row }) => ({ ...toSummary(row), isPublic: publicId !== null }),
  );
}

export async function renameSaved(db: Db, ownerId: string, id: string, name: string): Promise<void> {
  await requireSaved(db, ownerId, id);
  await db.updateTable('routes').set({ name }).where('id', '=', id).execute();
}

export function deleteSaved(db: Db, ownerId: string, id: string): Promise<void> {
  return asUser(db, ownerId, async (transaction) => {
    const { publicId } = await requireSaved(transaction, ownerId, id);
    await transaction
      .deleteFrom('routes')
      .where('id', 'in', [id, publicId ?? id])
      .execute();
  });
}

export async function readTies(db: Db, id: string, viewerId: string | undefined): Promise<RouteTies> {
  const { authorId, displayName } = await db
    .selectFrom('routes')
    .leftJoin('users', 'users.id', 'routes.ownerId')
    .select(['users.id as authorId', 'displayName'])
    .where('routes.id', '=', id)
    .where(isVisibleTo(viewerId))
    .executeTakeFirstOrThrow(noSuchRoute);
  const saved = viewerId
    ? await selectSaved(db, viewerId)
        .select(['routeId', 'originId', 'publicId'])
        .where((where) => where.or([where('routeId', '=', id), where('originId', '=', id), where('publicId', '=', id)]))
        .executeTakeFirst()
    : undefined;
  if (saved?.routeId === id)
    return { mine: { originId: saved.originId, publicId: saved.publicId }, savedId: null, author: null };
  const author = authorId && displayName ? { id: authorId, displayName } : null;
  return { mine: null, savedId: saved?.routeId ?? null, author };
}
