import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Log } from '../log';

/**
 * Carries events between servers. The adapter never gives back a connection that the database dropped, which would
 * shrink the pool and make closing it hang, so it listens on a connection of its own.
 */
export function createServerLink(pool: pg.Pool, connectionString: string, log: Log) {
  let listener: pg.Client | undefined;

  async function connect(): Promise<pg.Client> {
    const client = (listener = new pg.Client({ connectionString }).on('error', () => {}));
    await client.connect();
    return Object.assign(client, { release() {} });
  }

  const lender = { connect, query: pool.query.bind(pool) } as unknown as pg.Pool;
  return {
    adapter: createAdapter(lender, { errorHandler: (err) => log.warn({ err }, 'The link between servers failed') }),
    /** After the adapter's own `close`. */
    close: () => listener?.removeAllListeners('end').end(),
  };
}
