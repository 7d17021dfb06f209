import { Refusal } from '@scenic/core/api/errors';
import { MAX_TAGS_EACH, type Opinions } from '@scenic/core/opinions/contract';
import { sql } from 'kysely';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import { isNotBlocked } from '../moderation/blocks';
import { requireVisibleRoute } from '../routes/queries';

const TAGS_SHOWN = 30;

export async function readOpinions(db: Db, routeId: string, viewerId: string | undefined): Promise<Opinions> {
  await requireVisibleRoute(db, routeId, viewerId);
  const isViewer = sql<boolean>`user_id = ${viewerId ?? null}`;
  const rating = await db
    .selectFrom('ratings')
    .select('stars')
    .where('routeId', '=', routeId)
    .where(isViewer)
    .executeTakeFirst();
  const tags = await db
    .selectFrom('routeTags')
    .select(['tag', db.fn.countAll<number>().as('count'), sql<boolean>`bool_or(${isViewer}) is true`.as('isMine')])
    .where('routeId', '=', routeId)
    .where(isNotBlocked(viewerId, 'routeTags.userId'))
    .groupBy('tag')
    // A driver's own tags always make the cut, or they could not be taken back.
    .orderBy('isMine', 'desc')
    .orderBy('count', 'desc')
    .orderBy('tag')
    .limit(TAGS_SHOWN)
    .execute();
  return {
    myStars: rating?.stars ?? null,
    tags: tags.sort((a, b) => b.count - a.count || a.tag.localeCompare(b.tag)),
    othersTags: viewerId && tags.length > 0 ? await listOthersTags(db, routeId, viewerId, tags) : [],
  };
}

async function listOthersTags(
  db: Db,
  routeId: string,
  viewerId: string,
  shown: Opinions['tags'],
): Promise<Opinions['othersTags']> {
  const rows = await db
    .selectFrom('routeTags')
    .innerJoin('users', 'users.id', 'routeTags.userId')
    .distinctOn('tag')
    .select(['routeTags.id', 'tag', 'userId', 'displayName'])
    .where('routeId', '=', routeId)
    .where(
      'tag',
      'in',
      shown.map(({ tag }) => tag),
    )
    .where('userId', '<>', viewerId)
    .where(isNotBlocked(viewerId, 'routeTags.userId'))
    .orderBy('tag')
    .orderBy('routeTags.id')
    .execute();
  return rows.map(({ id, tag, userId, displayName }) => ({ id, tag, author: { id: userId, displayName } }));
}

export function rate(db: Db, userId: string, routeId: string, stars: Opinions['myStars']): Promise<void> {
  return asUser(db, userId, async (transaction) => {
    await requireVisibleRoute(transaction, routeId, userId);
    await transaction.deleteFrom('ratings').where('routeId', '=', routeId).where('userId', '=', userId).execute();
    if (stars) await transaction.insertInto('ratings').values({ routeId, userId, stars }).execute();
  });
}

export function addTag(db: Db, userId: string, routeId: string, tag: string): Promise<void> {
  return asUser(db, userId, async (transaction) => {
    const mine = (await readOpinions(transaction, routeId, userId)).tags.filter(({ isMine }) => isMine);
    if (mine.some((known) => known.tag === tag)) return;
    if (mine.length >= MAX_TAGS_EACH) {
      throw new Refusal('LIMIT_REACHED', `A driver can give a route at most ${MAX_TAGS_EACH} tags`);
    }
    await transaction.insertInto('routeTags').values({ routeId, userId, tag }).execute();
  });
}

export async function removeTag(db: Db, userId: string, routeId: string, tag: string): Promise<void> {
  await requireVisibleRoute(db, routeId, userId);
  await db
    .deleteFrom('routeTags')
    .where((where) => where.and({ routeId, userId, tag }))
    .execute();
}
