// The scripts in this folder are JavaScript with checked JSDoc types, because they run before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** @param {string[]} parts */
export const fromRoot = (...parts) => path.join(fileURLToPath(new URL('..', import.meta.url)), ...parts);

export const EXPO = fromRoot('node_modules/expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** @typedef {{ cwd?: string, env?: Record<string, string>, isResult?: boolean }} RunOptions */

/**
 * Runs a Node script to its end, and ends this process if it fails. Its output is progress, so it goes to standard
 * error, unless `isResult` says otherwise.
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export async function runNode(args, { cwd = fromRoot(), env, isResult = false } = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', isResult ? 'inherit' : 2, 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}
