import { Refusal } from '@scenic/core/api/errors';
import type { Db } from '../db/schema';

export const accountIsGone = (): Refusal => new Refusal('UNAUTHORIZED', 'This account has been deleted');

/** A transaction that waits for the user's others, so that double taps, limits and deletion cannot race it. */
export function asUser<Result>(db: Db, userId: string, work: (transaction: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(accountIsGone);
    return work(transaction);
  });
}
