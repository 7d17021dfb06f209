import { chromiumPath, sharedPath } from '@scenic/core/testing/needs';
import { existsSync } from 'node:fs';
import type { TestProject } from 'vitest/node';
import { ensureBuilt } from '../../scripts/build.js';
import { startScenic } from './scenic';

declare module 'vitest' {
  interface ProvidedContext {
    andorra: { url: string; logFile: string };
  }
}

/** Builds the product, and starts the one server on Andorra that the browser tests share. */
export default async function setup(project: TestProject) {
  const { SCENIC_E2E_URL, SCENIC_E2E_LOG = '' } = process.env;
  if (SCENIC_E2E_URL) return project.provide('andorra', { url: SCENIC_E2E_URL, logFile: SCENIC_E2E_LOG });

  await ensureBuilt('server');
  if (!chromiumPath) return;
  await ensureBuilt('web');
  if (!existsSync(sharedPath('maps'))) return;
  const { url, logFile, remove } = await startScenic({ maps: [sharedPath('maps/andorra')] });
  project.provide('andorra', { url, logFile });
  return remove;
}
