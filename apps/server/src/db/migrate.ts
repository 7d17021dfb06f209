import { Refusal } from '@scenic/core/api/errors';
import { Migrator, sql } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Db } from './schema';

/** Runs what is new in one transaction, under a lock, so that several servers can start at once. */
export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(
    MIGRATIONS.map(({ name, sql: statements }) => [
      name,
      { up: async (transaction: Db) => void (await sql.raw(statements).execute(transaction)) },
    ]),
  );
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => migrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Refusal('CONFLICT', `The database could not be brought up to date: ${(error as Error).message}`);
}
