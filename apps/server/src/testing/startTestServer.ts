import { rm } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import type { Db } from '../db/schema';
import { type Installation, openInstallation } from '../installation';
import { addMaps } from '../maps/maps';
import { startServer } from '../server';
import type { Services } from '../services';
import { readSettings } from '../settings';
import { createTestClient, type TestClient } from './client';
import { givenStoredData } from './templates';

export interface TestServerOptions {
  /** Paths as `maps import` takes them. Each set is imported once for the whole run. */
  maps?: string[];
  /** Settings by their names in the environment. Rate limits are off unless this turns them on. */
  env?: Record<string, string>;
}

export interface TestServer {
  url: string;
  /** A guest. A refused call throws the server's `Refusal`, and a reply that breaks the contract throws too. */
  client: TestClient;
  clientFor(token: string): TestClient;
  app: FastifyInstance;
  db: Db;
  services: Services;
  installation: Installation;
  close(): Promise<void>;
}

/** The real server on a free port, with a database of its own. It takes seconds: start one for a file, not a test. */
export async function startTestServer({ maps, env }: TestServerOptions = {}): Promise<TestServer> {
  const stored = await givenStoredData(maps);
  const quiet = { SCENIC_RATE_LIMITS: 'off', SCENIC_LOG_LEVEL: 'error', SCENIC_ROUTING_THREADS: '1' };
  const installation = await openInstallation(
    readSettings(stored.dataDir, { ...quiet, ...stored.env, ...env }),
    'server',
  );
  await addMaps(installation, {}, () => {});
  const server = await startServer(installation, { host: '127.0.0.1', port: 0, web: Boolean(env?.SCENIC_WEB_DIR) });
  return {
    url: server.url,
    client: createTestClient(server.url),
    clientFor: (token) => createTestClient(server.url, token),
    app: server.app,
    db: installation.db,
    services: server.services,
    installation,
    async close() {
      await server.close();
      await installation.close();
      await rm(stored.dataDir, { recursive: true, force: true });
    },
  };
}

/** A server for the tests of this file or `describe`. Its fields are there once the tests run. */
export function givenServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close?.());
  return server;
}
