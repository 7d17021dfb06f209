import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { RowBackend, StoredRow } from './rowBackend';

async function open() {
  const database = await openDatabaseAsync('scenic.db');
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    CREATE TABLE IF NOT EXISTS stored_rows (
      table_name TEXT NOT NULL,
      key TEXT NOT NULL,
      version INTEGER NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (table_name, key)
    );`);
  return database;
}

let lastTurn: Promise<unknown> = Promise.resolve();
let opened: Promise<SQLiteDatabase> | undefined;

/** expo-sqlite runs statements concurrently, so two quick writes to one row could land out of order. */
function inTurn<Result>(work: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(() => (opened ??= open())).then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function run(sql: string, ...params: (string | number)[]) {
  await inTurn((database) => database.runAsync(sql, params));
}

const select = (where: string, ...params: string[]) =>
  inTurn((database) =>
    database.getAllAsync<StoredRow>(`SELECT key, version, json FROM stored_rows WHERE ${where} ORDER BY key`, params),
  );

export const rows: RowBackend = {
  get: async (table, key) => (await select('table_name = ? AND key = ?', table, key))[0],
  list: (table) => select('table_name = ?', table),
  put: (table, { key, version, json }) =>
    run('REPLACE INTO stored_rows VALUES (?, ?, ?, ?)', table, key, version, json),
  remove: (table, key) => run('DELETE FROM stored_rows WHERE table_name = ? AND key = ?', table, key),
  clear: (table) => run('DELETE FROM stored_rows WHERE table_name = ?', table),
};
