import * as v from 'valibot';
import type { StoredRow } from './rowBackend';
import { rows } from './rows';

export interface TableDefinition<Row> {
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, Row>;
  /** Brings a row of an earlier version to today's shape. */
  migrate?: (stored: unknown, version: number) => unknown;
}

export interface Table<Row> {
  get(key: string): Promise<Row | undefined>;
  /** In key order. */
  list(): Promise<Row[]>;
  put(key: string, row: Row): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Rows kept on the device. One that no longer fits its schema reads as missing, so it cannot crash a screen. */
export function defineTable<Row>({ name, version, schema, migrate }: TableDefinition<Row>): Table<Row> {
  function read(stored: StoredRow | undefined): Row[] {
    if (!stored) return [];
    const value: unknown = JSON.parse(stored.json);
    const parsed = v.safeParse(schema, migrate && stored.version < version ? migrate(value, stored.version) : value);
    return parsed.success ? [parsed.output] : [];
  }

  return {
    get: async (key) => read(await rows.get(name, key))[0],
    list: async () => (await rows.list(name)).flatMap(read),
    put: (key, row) => rows.put(name, { key, version, json: JSON.stringify(row) }),
    remove: (key) => rows.remove(name, key),
    clear: () => rows.clear(name),
  };
}
