import { existsSync, readFileSync } from 'node:fs';
import { fromRoot, runNode } from './steps.js';

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
const packagesIn = (lockFile) => (existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, 'utf8')).packages : {});

/** npm lists what it installed in a lock file of its own, so a changed dependency shows without asking the network. */
function isInstalled() {
  const installed = packagesIn(fromRoot('node_modules/.package-lock.json'));
  return Object.entries(packagesIn(fromRoot('package-lock.json'))).every(
    ([folder, { version, optional }]) => optional || folder === '' || installed[folder]?.version === version,
  );
}

export async function ensureInstalled() {
  if (isInstalled()) return;
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Dependencies are missing. Start this through npm, or run `npm ci`.');
  console.error('Installing dependencies. This happens once, and takes a minute or two…');
  await runNode([npm, 'ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error']);
}
