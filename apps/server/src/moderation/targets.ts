import type { ReportTarget } from '@scenic/core/moderation/contract';
import { sql } from 'kysely';
import { anonymousName } from '../accounts/profiles';
import { clubIdsOf } from '../clubs/membership';
import { findVisibleComment } from '../comments/comments';
import type { Db } from '../db/schema';
import { readPost } from '../feed/queries';
import { isVisibleTo } from '../routes/queries';

interface Reportable {
  /** Only what the viewer may see. */
  find(db: Db, viewerId: string, id: string): Promise<{ authorId: string | null; text: string } | undefined>;
  remove(db: Db, id: string): Promise<unknown>;
}

const deleteFrom =
  (table: 'posts' | 'comments' | 'routes' | 'clubMessages' | 'groupDrives' | 'challenges'): Reportable['remove'] =>
  (db, id) =>
    db.deleteFrom(table).where('id', '=', id).execute();

export const REPORTABLE: Record<ReportTarget['targetType'], Reportable> = {
  user: {
    find: (db, _viewerId, id) =>
      db.selectFrom('users').select(['id as authorId', 'displayName as text']).where('id', '=', id).executeTakeFirst(),
    remove: (db, id) => db.updateTable('users').set({ displayName: anonymousName() }).where('id', '=', id).execute(),
  },
  post: {
    async find(db, viewerId, id) {
      const { authorId, caption, route, photoKeys } = await readPost(db, viewerId, id);
      return { authorId, text: [caption, route?.name, ...photoKeys].filter(Boolean).join('\n') };
    },
    remove: deleteFrom('posts'),
  },
  comment: { find: findVisibleComment, remove: deleteFrom('comments') },
  route: {
    find: (db, viewerId, id) =>
      db
        .selectFrom('routes')
        .select(['ownerId as authorId', 'name as text'])
        .where('id', '=', id)
        .where(isVisibleTo(viewerId))
        .executeTakeFirst(),
    remove: deleteFrom('routes'),
  },
  message: {
    find: (db, viewerId, id) =>
      db
        .selectFrom('clubMessages')
        .select(['authorId', 'text'])
        .where('id', '=', id)
        .where('clubId', 'in', clubIdsOf(db, viewerId))
        .executeTakeFirst(),
    remove: deleteFrom('clubMessages'),
  },
  groupDrive: {
    find: (db, viewerId, id) =>
      db
        .selectFrom('groupDrives')
        .select(['organiserId as authorId', sql<string>`concat_ws(chr(10), title, note)`.as('text')])
        .where('id', '=', id)
        .where('clubId', 'in', clubIdsOf(db, viewerId))
        .executeTakeFirst(),
    remove: deleteFrom('groupDrives'),
  },
  tag: {
    find: (db, viewerId, id) =>
      db
        .selectFrom('routeTags')
        .select(['userId as authorId', 'tag as text'])
        .where('id', '=', id)
        .where('routeId', 'in', db.selectFrom('routes').select('id').where(isVisibleTo(viewerId)))
        .executeTakeFirst(),
    // It goes from the route, whoever else has seconded it.
    remove: (db, id) =>
      sql`delete from route_tags where (route_id, tag) = (select route_id, tag from route_tags where id = ${id})`.execute(
        db,
      ),
  },
  club: {
    find: (db, viewerId, id) =>
      db
        .selectFrom('clubs')
        .select(['ownerId as authorId', sql<string>`concat_ws(chr(10), name, description)`.as('text')])
        .where('id', '=', id)
        .where('id', 'in', clubIdsOf(db, viewerId))
        .executeTakeFirst(),
    // Only the words go: the members keep their club.
    remove: (db, id) => db.updateTable('clubs').set({ name: 'Club', description: '' }).where('id', '=', id).execute(),
  },
  challenge: {
    find: (db, viewerId, id) =>
      db
        .selectFrom('challenges')
        .innerJoin('clubs', 'clubs.id', 'challenges.clubId')
        .select(['ownerId as authorId', sql<string>`coalesce(title, '')`.as('text')])
        .where('challenges.id', '=', id)
        .where('clubId', 'in', clubIdsOf(db, viewerId))
        .executeTakeFirst(),
    remove: deleteFrom('challenges'),
  },
};
