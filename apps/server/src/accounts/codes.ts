import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_LIFETIME_MIN, CODE_TRIES } from '@scenic/core/accounts/signIn';
import { Refusal } from '@scenic/core/api/errors';
import { sql } from 'kysely';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import { forgetOldAttempts, refundAttempt, spendAttempt } from './attempts';

type CodeServices = Pick<Services, 'db' | 'keys' | 'settings'>;

/** Those by caller are wide enough for a club that signs in on one Wi-Fi. */
const LIMITS = {
  sendsToAddress: { points: 5, perS: 15 * 60 },
  sendsByCaller: { points: 200, perS: 60 * 60 },
  // Each new code brings five more tries; this bounds them all.
  guessesAtAddress: { points: 20, perS: 3 * 60 * 60 },
  guessesByCaller: { points: 500, perS: 60 * 60 },
} satisfies Record<string, RateLimit>;

/** Makes a new code for the address, which replaces any earlier one. */
export async function issueCode({ db, keys, settings }: CodeServices, email: string, caller: string): Promise<string> {
  await forgetOldAttempts(db);
  await db.deleteFrom('signInCodes').where('expiresAt', '<', new Date()).execute();
  if (settings.SCENIC_RATE_LIMITS === 'on') {
    await spendAttempt(db, keys.keyedHash('sends by', caller), LIMITS.sendsByCaller);
    await spendAttempt(db, keys.keyedHash('sends to', email), LIMITS.sendsToAddress);
  }
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: keys.keyedHash(email, code),
    tries: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MIN * 60_000),
  };
  await db
    .insertInto('signInCodes')
    .values({ emailHash: keys.keyedHash(email), ...fresh })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses the code up, or refuses. Wrong, spent, expired and never sent all get the same answer. */
export async function redeemCode(
  { db, keys }: CodeServices,
  { email, code }: { email: string; code: string },
  caller: string,
): Promise<void> {
  const byCaller = keys.keyedHash('guesses by', caller);
  const atAddress = keys.keyedHash('guesses at', email);
  await spendAttempt(db, byCaller, LIMITS.guessesByCaller);
  await spendAttempt(db, atAddress, LIMITS.guessesAtAddress);

  // One statement counts the try and spends a right code, so the row's lock settles parallel tries.
  const isRight = sql<boolean>`code_hash = ${keys.keyedHash(email, code)}`;
  const tried = await db
    .updateTable('signInCodes')
    .set({ tries: sql`case when ${isRight} then ${CODE_TRIES}::int else tries + 1 end` })
    .where('emailHash', '=', keys.keyedHash(email))
    .where('tries', '<', CODE_TRIES)
    .where('expiresAt', '>', new Date())
    .returning(isRight.as('isRight'))
    .executeTakeFirst();
  if (!tried?.isRight) throw new Refusal('WRONG_CODE', 'That code is wrong or no longer valid');

  await refundAttempt(db, byCaller);
  await refundAttempt(db, atAddress);
}
