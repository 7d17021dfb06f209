import { randomInt } from 'node:crypto';
import type { Profile, ProfileChange } from '@scenic/core/profile/profile';
import { DEFAULT_SETTINGS } from '@scenic/core/profile/settings';
import type { Selectable } from 'kysely';
import { handOverClubs } from '../clubs/clubs';
import type { Db } from '../db/schema';
import { streakToday } from '../portfolio/awards';
import { accountIsGone, asUser } from './asUser';
import { checkHome } from './regions';
import type { AccountTables } from './tables';

const toProfile = (user: Selectable<AccountTables['users']>): Profile => ({
  ...user,
  streakDays: streakToday(user),
  createdAt: user.createdAt.toISOString(),
});

/** Others see the name, so it must give nothing of the address away. */
export const anonymousName = (): string => `Driver ${randomInt(1000, 10_000)}`;

export async function findOrCreateProfile(db: Db, email: string): Promise<Profile> {
  const user = await db
    .insertInto('users')
    .values({ ...DEFAULT_SETTINGS, email, displayName: anonymousName() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toProfile(user);
}

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  return toProfile(
    await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(accountIsGone),
  );
}

export function updateProfile(db: Db, userId: string, change: ProfileChange): Promise<Profile> {
  return asUser(db, userId, async (transaction) => {
    const before = await readProfile(transaction, userId);
    const { country = before.country ?? change.region?.slice(0, 2) ?? null } = change;
    const { region = country === before.country ? before.region : null } = change;
    checkHome(country, region);
    const after = await transaction
      .updateTable('users')
      .set({ ...change, country, region, roadPrefs: change.roadPrefs && [...new Set(change.roadPrefs)] })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toProfile(after);
  });
}

/** Everything that a user owns refers to their row with `on delete cascade`. */
export async function deleteAccount(db: Db, userId: string): Promise<void> {
  await asUser(db, userId, async (transaction) => {
    await handOverClubs(transaction, userId);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
