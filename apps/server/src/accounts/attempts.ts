import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { type RateLimit, tooManyRequests } from '../http/rateLimits';

/** Like a rate limit, but counted in the database, so that it holds across servers and restarts. */
export async function spendAttempt(db: Db, key: string, { points, perS }: RateLimit): Promise<void> {
  const isOver = sql`attempts.resets_at <= now()`;
  const { count, resetsAt } = await db
    .insertInto('attempts')
    .values({ key, count: 1, resetsAt: sql`now() + make_interval(secs => ${perS})` })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else attempts.count + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count > points) throw tooManyRequests(resetsAt.getTime() - Date.now());
}

/** A guess is spent before it is checked, so that parallel ones cannot outrun the count. A right one is given back. */
export async function refundAttempt(db: Db, key: string): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ count: sql`count - 1` })
    .where('key', '=', key)
    .execute();
}

export async function forgetOldAttempts(db: Db): Promise<void> {
  await db.deleteFrom('attempts').where('resetsAt', '<', new Date()).execute();
}
