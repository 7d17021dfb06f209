import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { NewRoute } from '../routes/lineColumns';

const ROWS_PER_STATEMENT = 50;

/** Makes these the routes of Discover. The rest leave the list but keep their rows, with their ratings and links. */
export async function publishRoutes(transaction: Db, rows: NewRoute[]): Promise<void> {
  await transaction
    .updateTable('routes')
    .set({ listed: false, heldBecause: null })
    .where('ownerId', 'is', null)
    .where((where) => where.or([where('listed', '=', true), where('heldBecause', 'is not', null)]))
    .execute();
  for (let next = 0; next < rows.length; next += ROWS_PER_STATEMENT) {
    const batch = rows.slice(next, next + ROWS_PER_STATEMENT);
    const columns = new Set(batch.flatMap((row) => Object.keys(row)));
    const newValues = Object.fromEntries([...columns].map((column) => [column, sql.ref(`excluded.${column}`)]));
    await transaction
      .insertInto('routes')
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(newValues).where('routes.ownerId', 'is', null))
      .execute();
  }
}

export interface HeldRoute {
  id: string;
  heldBecause: string | null;
}

export const selectHeldRoutes = (db: Db): Promise<HeldRoute[]> =>
  db.selectFrom('routes').select(['id', 'heldBecause']).where('heldBecause', 'is not', null).orderBy('id').execute();
