import { randomUUID } from 'node:crypto';
import { hasPostgres } from '@scenic/core/testing/needs';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { givenClub } from '../clubs/testing/givenClub';
import { openInstallation } from '../installation';
import { listen } from '../realtime/testing/listen';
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

  test('two servers migrate an empty database at once, share a chat, and outlive its restart', async () => {
    const installations = await Promise.all([open(cluster.url), open(cluster.url)]);
    const servers = await Promise.all(
      installations.map((each) => startServer(each, { host: '127.0.0.1', port: 0, web: false })),
    );
    const [{ url, services }, other] = servers;
    const { clubId, owner, member } = await givenClub({
      services,
      db: services.db,
      clientFor: (token) => createTestClient(url, token),
    });
    const { texts } = await listen(other.url, member.token);
    // The link between the servers comes back a moment after the database does.
    const expectHeard = (text) =>
      vi.waitFor(
        async () => {
          await owner.client.chat.send({ id: randomUUID(), clubId, text });
          expect(texts).toContain(text);
        },
        { timeout: 30_000, interval: 300 },
      );

    await expectHeard('Before');
    cluster.restart();
    await expectHeard('After');
    for (const closable of [...servers, ...installations]) await closable.close();
  });

  test('a database that is not there is named', async () => {
    await expect(open(cluster.url.replace('/postgres?', '/missing?'))).rejects.toThrow(
      'database "missing" does not exist',
    );
  });
});
