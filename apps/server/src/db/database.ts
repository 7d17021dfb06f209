import { Refusal } from '@scenic/core/api/errors';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { type DatabaseUser, reachEmbeddedDatabase } from './embedded/ownership';
import { migrate } from './migrate';
import type { Database, Db } from './schema';

export interface OpenDatabase {
  db: Db;
  /** For libraries that want the driver itself. */
  pool: pg.Pool;
  close(): Promise<void>;
}

const CONNECT_TIMEOUT_MS = 30_000;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A day has no time zone, which a Date would give it.
types.setTypeParser(pg.types.builtins.DATE, String);

function createPool(connection: pg.PoolConfig, log: Log): pg.Pool {
  const pool = new pg.Pool({ ...connection, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Without both handlers, a dropped connection ends the process.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

async function checkReachable(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Refusal('DATABASE_UNAVAILABLE', `The database does not answer: ${message || code}`);
  }
}

/** PostgreSQL at `DATABASE_URL`, or else the embedded database in the data folder; migrated either way. */
export async function openDatabase(settings: Settings, user: DatabaseUser, log: Log): Promise<OpenDatabase> {
  const embedded = settings.DATABASE_URL ? undefined : await reachEmbeddedDatabase(settings.dataDir, user, log);
  const pool = createPool(embedded?.connection ?? { connectionString: settings.DATABASE_URL }, log);
  const db = new Kysely<Database>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  async function close(): Promise<void> {
    await pool.end();
    await embedded?.release();
  }

  try {
    await checkReachable(pool);
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, pool, close };
}
