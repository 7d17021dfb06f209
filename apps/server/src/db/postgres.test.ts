import { hasPostgres } from '@scenic/core/testing/needs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openInstallation } from '../installation';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { type PostgresCluster, startPostgresCluster } from '../testing/postgresCluster';
import { givenFiles } from '../testing/roadFiles';
import { createTestClient } from '../testing/client';

const open = (url: string) =>
  openInstallation(readSettings(givenFiles(), { DATABASE_URL: url, SCENIC_LOG_LEVEL: 'silent' }), 'server');

describe.runIf(hasPostgres())('on PostgreSQL', () => {
  let cluster: PostgresCluster;
  beforeAll(() => void (cluster = startPostgresCluster()));
  afterAll(() => cluster.remove());

  test('two servers migrate an empty database at once, and one outlives its restart', async () => {
    const [first, second] = await Promise.all([open(cluster.url), open(cluster.url)]);
    await second.close();
    const server = await startServer(first, { host: '127.0.0.1', port: 0, web: false });
    const client = createTestClient(server.url);
    expect(await client.health()).toEqual({ status: 'ok' });

    cluster.restart();
    await expect.poll(() => client.health(), { timeout: 30_000 }).toEqual({ status: 'ok' });
    await server.close();
    await first.close();
  });

  test('a database that is not there is named', async () => {
    await expect(open(cluster.url.replace('/postgres?', '/missing?'))).rejects.toThrow(
      'database "missing" does not exist',
    );
  });
});
