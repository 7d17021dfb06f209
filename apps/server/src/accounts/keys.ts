import { createHmac, randomBytes, webcrypto } from 'node:crypto';
import type { Db } from '../db/schema';

export interface Keys {
  sessionKey: webcrypto.CryptoKey;
  /** For values that are too easy to guess for a plain hash, such as codes and addresses. */
  keyedHash(...parts: string[]): string;
}

/**
 * The first server generates the secret, and the database shares it with the others. With `operatorSecret` mixed in, a
 * copy of the database alone opens no account.
 */
export async function loadKeys(db: Db, operatorSecret = ''): Promise<Keys> {
  await db
    .insertInto('secrets')
    .values({ name: 'root', value: randomBytes(32) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const root = await db.selectFrom('secrets').select('value').where('name', '=', 'root').executeTakeFirstOrThrow();
  const derive = (...parts: string[]): Buffer =>
    createHmac('sha256', root.value)
      .update(JSON.stringify([operatorSecret, ...parts]))
      .digest();
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return {
    sessionKey: await webcrypto.subtle.importKey('raw', derive('sessions'), algorithm, false, ['sign', 'verify']),
    keyedHash: (...parts) => derive('hash', ...parts).toString('base64url'),
  };
}
