import { type IDBPDatabase, openDB } from 'idb';
import { DiskFull, type FileStore, KEPT_PROTOCOL } from './fileStore';

const STORE = 'files';

let opened: Promise<IDBPDatabase> | undefined;
const database = () =>
  (opened ??= openDB('scenic-downloads', 1, { upgrade: (created) => created.createObjectStore(STORE) }));

export const files: FileStore = {
  names: async () => (await (await database()).getAllKeys(STORE)).map(String),
  read: async (name) => (await database()).get(STORE, name),
  async write(name, bytes) {
    try {
      await (await database()).put(STORE, bytes, name);
    } catch (error) {
      throw error instanceof DOMException && error.name === 'QuotaExceededError' ? new DiskFull() : error;
    }
  },
  remove: async (name) => (await database()).delete(STORE, name),
  urlOf: (mapPath) => `${KEPT_PROTOCOL}://${mapPath}`,
};
