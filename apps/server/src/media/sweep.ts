import { sql } from 'kysely';
import type { Job } from '../jobs/job';
import type { Services } from '../services';
import { fileOf, removeFoldersOf } from './store';

/** The row stays locked while its files go, so that a new upload under the same key waits. False when none is due. */
function removeLooseFile({ db, media, settings }: Services): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const due = await transaction
      .selectFrom('looseFiles')
      .select('key')
      .where('removeAt', '<=', sql<Date>`now()`)
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!due) return false;
    const { key } = due;
    const isInUse = await transaction.selectFrom('photos').select('key').where('key', '=', key).executeTakeFirst();
    if (!isInUse) await Promise.all([media.delete(fileOf(key, 'full')), media.delete(fileOf(key, 'feed'))]);
    const [, ownerId] = key.split('/');
    const owner = await transaction.selectFrom('users').select('id').where('id', '=', ownerId).executeTakeFirst();
    if (!owner) await removeFoldersOf(settings, key);
    await transaction.deleteFrom('looseFiles').where('key', '=', key).execute();
    return true;
  });
}

/** Removes the files of deleted photos, and uploads that were not posted within a day. */
export const sweepMedia: Job = {
  name: 'sweep-media',
  schedule: '40 * * * *',
  async run(services) {
    await services.db
      .deleteFrom('photos')
      .where('postId', 'is', null)
      .where('createdAt', '<', sql<Date>`now() - interval '1 day'`)
      .execute();
    while (await removeLooseFile(services));
  },
};
