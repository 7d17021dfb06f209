import { type OpenDatabase, openDatabase } from './db/database';
import type { DatabaseUser } from './db/embedded/ownership';
import { createLog, type Log } from './log';
import type { Settings } from './settings';

/** The stored data and its settings: what a command works on, and what a server is started from. */
export interface Installation extends OpenDatabase {
  settings: Settings;
  log: Log;
}

export async function openInstallation(settings: Settings, user: DatabaseUser): Promise<Installation> {
  const log = createLog(settings);
  return { settings, log, ...(await openDatabase(settings, user, log)) };
}
