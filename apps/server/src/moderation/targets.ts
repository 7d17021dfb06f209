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
  (table: 'posts' | 'comments' | 'routes' | 'clubMessages' | 'groupDrives'): Reportable['remove'] =>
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
};
