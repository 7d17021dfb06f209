import { DEFAULT_FLAGS, type FlagName, type Flags } from '@scenic/core/flags/flags';
import type { Db } from '../db/schema';
import type { Settings } from '../settings';

export async function readFlags(db: Db, settings: Settings): Promise<Flags> {
  const rows = await db.selectFrom('flags').selectAll().execute();
  return {
    ...DEFAULT_FLAGS,
    ...Object.fromEntries(rows.map(({ name, isOn }) => [name, isOn])),
    crashReports: Boolean(settings.SCENIC_CRASH_URL),
  };
}

export async function setFlag(db: Db, name: FlagName, isOn: boolean): Promise<void> {
  await db
    .insertInto('flags')
    .values({ name, isOn })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ isOn }))
    .execute();
}
