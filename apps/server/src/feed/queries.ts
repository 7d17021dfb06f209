import type { Page } from '@scenic/core/api/paging';
import type { FeedQuery, Post } from '@scenic/core/feed/contract';
import type { Language } from '@scenic/core/profile/settings';
import type { RouteSummary } from '@scenic/core/routes/route';
import { type InferResult, sql } from 'kysely';
import { requireMember } from '../clubs/membership';
import type { Db } from '../db/schema';
import { readPositionCursor, toPage } from '../http/cursor';
import { isNotBlocked } from '../moderation/blocks';
import { isVisibleTo, SUMMARY_COLUMNS, toSummary } from '../routes/queries';
import { isInAudience, noSuchPost } from './audience';

const PAGE_SIZE = 20;

/** Counts are counted and never stored, so no race or deletion can leave one wrong. */
const selectPosts = (db: Db, viewerId: string) =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .leftJoin('clubs', 'clubs.id', 'posts.clubId')
    .selectAll('posts')
    .select([
      'users.displayName',
      'clubs.name as clubName',
      sql<string[]>`array(select key from photos where post_id = posts.id order by place_in_post)`.as('photoKeys'),
      sql<number | null>`(select width::float8 / height from photos where post_id = posts.id and place_in_post = 1)`.as(
        'photoAspect',
      ),
      sql<number>`(select count(*) from likes where post_id = posts.id)`.as('likeCount'),
      sql<boolean>`exists (select from likes where post_id = posts.id and user_id = ${viewerId})`.as('isLiked'),
      sql<number>`(
        select count(*) from comments where post_id = posts.id and ${isNotBlocked(viewerId, 'comments.authorId')})`.as(
        'commentCount',
      ),
    ])
    .where(isInAudience(viewerId));

type PostRow = InferResult<ReturnType<typeof selectPosts>>[number];

async function routesOf(db: Db, viewerId: string, posts: PostRow[], language?: Language) {
  const rows = await db
    .selectFrom('routes')
    .select(SUMMARY_COLUMNS)
    .where('id', '=', sql<string>`any(${posts.map(({ routeId }) => routeId)})`)
    .where(isVisibleTo(viewerId))
    .execute();
  return new Map<string | null, RouteSummary>(rows.map((row) => [row.id, toSummary(row, language)]));
}

const toPost = ({ position, displayName, createdAt, ...row }: PostRow, route: RouteSummary | null = null): Post => ({
  ...row,
  author: { id: row.authorId, displayName },
  routeId: route?.id ?? null,
  route,
  createdAt: createdAt.toISOString(),
});

/** A driver's posts are all of theirs that the viewer may see, in clubs too. */
export async function listPosts(db: Db, viewerId: string, query: FeedQuery): Promise<Page<Post>> {
  const { clubId, authorId, language, cursor } = query;
  let posts = selectPosts(db, viewerId);
  if (authorId) posts = posts.where('posts.authorId', '=', authorId);
  if (clubId) {
    await requireMember(db, viewerId, clubId);
    posts = posts.where('posts.clubId', '=', clubId);
  }
  if (!clubId && !authorId) posts = posts.where('posts.clubId', 'is', null);
  const rows = await posts
    .where('posts.position', '<', readPositionCursor(cursor))
    .orderBy('posts.position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const routes = await routesOf(db, viewerId, rows, language);
  return toPage(
    rows,
    PAGE_SIZE,
    ({ position }) => [position],
    (row) => toPost(row, routes.get(row.routeId)),
  );
}

export async function readPost(db: Db, viewerId: string, id: string, language?: Language): Promise<Post> {
  const row = await selectPosts(db, viewerId).where('posts.id', '=', id).executeTakeFirstOrThrow(noSuchPost);
  return toPost(row, (await routesOf(db, viewerId, [row], language)).get(row.routeId));
}
