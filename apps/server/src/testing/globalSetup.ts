import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { startPostgresCluster } from './postgresCluster';

declare module 'vitest' {
  interface ProvidedContext {
    /** Holds this run's templates and data folders. */
    runFolder: string;
    postgresUrl: string | undefined;
  }
}

/** `SCENIC_TEST_DATABASE=postgres` runs the server's suites on a real cluster, and not on the embedded database. */
export default function setUp(project: TestProject): () => void {
  const runFolder = mkdtempSync(path.join(tmpdir(), 'scenic-test-'));
  const cluster = process.env.SCENIC_TEST_DATABASE === 'postgres' ? startPostgresCluster() : undefined;
  project.provide('runFolder', runFolder);
  project.provide('postgresUrl', cluster?.url);
  return () => {
    cluster?.remove();
    rmSync(runFolder, { recursive: true, force: true });
  };
}
