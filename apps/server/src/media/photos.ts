import { Refusal } from '@scenic/core/api/errors';
import { sql } from 'kysely';
import { asUser } from '../accounts/asUser';
import type { Db } from '../db/schema';
import { isInAudience } from '../feed/audience';
import type { Services } from '../services';
import { encodePhoto } from './encode';
import { fileOf } from './store';

export const noSuchPhoto = (): Refusal => new Refusal('NOT_FOUND', 'There is no such photo');

/** A key's picture never changes: sending the same id again only gives it more time to be posted. */
export async function storePhoto(
  { db, media }: Pick<Services, 'db' | 'media'>,
  ownerId: string,
  id: string,
  bytes: Buffer,
): Promise<string> {
  const key = `posts/${ownerId}/${id}.jpg`;
  const known = await db
    .updateTable('photos')
    .set({ createdAt: sql`now()` })
    .where('key', '=', key)
    .executeTakeFirst();
  if (known.numUpdatedRows > 0) return key;

  const { full, feed, width, height } = await encodePhoto(bytes);
  // Noted before they are written, so that the sweep finds the files if the server stops or the account goes meanwhile.
  const removeAt = sql<Date>`now() + interval '10 minutes'`;
  await db
    .insertInto('looseFiles')
    .values({ key, removeAt })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ removeAt }))
    .execute();
  const options = { contentType: 'image/jpeg' };
  await Promise.all([media.put(fileOf(key, 'full'), full, options), media.put(fileOf(key, 'feed'), feed, options)]);
  await asUser(db, ownerId, async (transaction) => {
    await transaction
      .insertInto('photos')
      .values({ key, ownerId, width, height })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction.deleteFrom('looseFiles').where('key', '=', key).execute();
  });
  return key;
}

/** A photo goes in one post only, so it has one audience. */
export async function attachPhotos(db: Db, ownerId: string, postId: string, keys: string[]): Promise<void> {
  for (const [index, key] of [...new Set(keys)].entries()) {
    const { postId: usedIn } = await db
      .selectFrom('photos')
      .select('postId')
      .where((where) => where.and({ key, ownerId }))
      .forUpdate()
      .executeTakeFirstOrThrow(noSuchPhoto);
    if (usedIn) throw new Refusal('CONFLICT', 'This photo is in another post. Upload it again under a new id.');
    await db
      .updateTable('photos')
      .set({ postId, placeInPost: index + 1 })
      .where('key', '=', key)
      .execute();
  }
}

/** Its owner may see a photo, and the audience of its post. */
export async function requireVisiblePhoto(db: Db, key: string, viewerId: string): Promise<void> {
  await db
    .selectFrom('photos')
    .leftJoin('posts', 'posts.id', 'photos.postId')
    .select('key')
    .where('key', '=', key)
    .where((where) => where('ownerId', '=', viewerId).or(where('posts.id', 'is not', null).and(isInAudience(viewerId))))
    .executeTakeFirstOrThrow(noSuchPhoto);
}
