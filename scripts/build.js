import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fromRoot, runNode } from './steps.js';

const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|\..*)$|\.(test\.tsx?|mjs|wasm)$/;

/** @typedef {{ title: string, inputs: string[], output: string, run: () => Promise<void> }} Target */

/** @satisfies {Record<string, Target>} */
const TARGETS = {
  server: {
    title: 'the server',
    inputs: ['apps/server', 'packages', 'tsdown.config.ts'],
    output: 'dist/scenic.js',
    run: () => runNode([fromRoot('node_modules/tsdown/dist/run.mjs'), '--log-level', 'warn']),
  },
  web: {
    title: 'the app for the web',
    inputs: [
      'apps/mobile',
      'packages/core',
      'packages/navigation',
      'packages/router',
      'scripts/serviceWorker.js',
      'scripts/web.js',
    ],
    output: 'dist/web/index.html',
    run: async () => (await import('./web.js')).exportWeb(),
  },
};

/**
 * @param {string} input
 * @returns {string[]}
 */
function sourceFiles(input) {
  if (path.extname(input)) return [input];
  return readdirSync(fromRoot(input), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? sourceFiles(`${input}/${entry.name}`) : `${input}/${entry.name}`));
}

/** @param {Target} target */
function fingerprint({ inputs }) {
  const hash = createHash('sha1');
  for (const file of ['package-lock.json', ...inputs].flatMap(sourceFiles).sort()) {
    hash.update(file).update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex');
}

/**
 * Builds a target unless its sources are what it was last built from.
 * @param {keyof typeof TARGETS} name
 */
export async function ensureBuilt(name) {
  const target = TARGETS[name];
  const stampFile = fromRoot('.cache', `${name}.stamp`);
  const sources = fingerprint(target);
  const isCurrent = () =>
    existsSync(fromRoot(target.output)) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === sources;
  if (isCurrent()) return;

  mkdirSync(fromRoot('.cache'), { recursive: true });
  const { lock } = await import('proper-lockfile');
  const release = await lock(stampFile, { realpath: false, stale: 30_000, retries: { retries: 1800, factor: 1 } });
  try {
    if (isCurrent()) return;
    console.error(`Building ${target.title}…`);
    rmSync(stampFile, { force: true });
    await target.run();
    writeFileSync(stampFile, sources);
  } finally {
    await release();
  }
}
