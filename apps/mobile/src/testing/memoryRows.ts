import type { RowBackend, StoredRow } from '../storage/rowBackend';

const tables: Record<string, Map<string, StoredRow>> = {};
const tableNamed = (name: string) => (tables[name] ??= new Map());

export const rows: RowBackend = {
  get: async (table, key) => tableNamed(table).get(key),
  list: async (table) => [...tableNamed(table).values()].sort((a, b) => (a.key < b.key ? -1 : 1)),
  put: async (table, row) => void tableNamed(table).set(row.key, row),
  remove: async (table, key) => void tableNamed(table).delete(key),
  clear: async (table) => tableNamed(table).clear(),
};
