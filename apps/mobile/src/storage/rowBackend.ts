export interface StoredRow {
  key: string;
  version: number;
  json: string;
}

/** What a platform must offer to keep rows. Lists come in key order. */
export interface RowBackend {
  get(table: string, key: string): Promise<StoredRow | undefined>;
  list(table: string): Promise<StoredRow[]>;
  put(table: string, row: StoredRow): Promise<void>;
  remove(table: string, key: string): Promise<void>;
  clear(table: string): Promise<void>;
}
