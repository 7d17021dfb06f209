import { type IDBPDatabase, openDB } from 'idb';
import type { RowBackend } from './rowBackend';

const STORE = 'rows';

let opened: Promise<IDBPDatabase> | undefined;
const database = () => (opened ??= openDB('scenic', 1, { upgrade: (created) => created.createObjectStore(STORE) }));

/** IndexedDB sorts an array after every string. */
const wholeTable = (table: string) => IDBKeyRange.bound([table], [table, []]);

export const rows: RowBackend = {
  get: async (table, key) => (await database()).get(STORE, [table, key]),
  list: async (table) => (await database()).getAll(STORE, wholeTable(table)),
  put: async (table, row) => void (await (await database()).put(STORE, row, [table, row.key])),
  remove: async (table, key) => (await database()).delete(STORE, [table, key]),
  clear: async (table) => (await database()).delete(STORE, wholeTable(table)),
};
