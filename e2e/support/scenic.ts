import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fromRoot } from '../../scripts/steps.js';

export interface ScenicOptions {
  maps?: string[];
  env?: Record<string, string>;
  /** More arguments for `serve`. */
  args?: string[];
  /** The program and its first arguments; the built bundle by default. */
  command?: string[];
  /** Reuse these to start the same installation again. */
  folder?: string;
  port?: number;
}

/** Runs `scenic serve` as a user would, in a folder of its own. */
export async function startScenic({
  maps = [],
  env,
  command = [process.execPath, fromRoot('dist/scenic.js')],
  port = 0,
  ...options
}: ScenicOptions = {}) {
  const folder = options.folder ?? (await mkdtemp(path.join(tmpdir(), 'scenic-e2e-')));
  const logFile = path.join(folder, 'server.log');
  const args = [...command.slice(1), 'serve', '--port', String(port), ...maps.flatMap((map) => ['--maps', map])];
  const child = spawn(command[0], [...args, ...(options.args ?? [])], {
    cwd: folder,
    env: { ...process.env, SCENIC_RATE_LIMITS: 'off', ...env },
  });
  const exited = once(child, 'exit');

  const log = createWriteStream(logFile, { flags: 'a' });
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        log.write(chunk);
        output = (output + chunk).slice(-10_000);
        const ready = /Ready on (\S+)\n/.exec(output);
        if (ready) resolve(ready[1]);
      });
    }
    void exited.then(() => reject(new Error(`The server ended before it was ready:\n${output}`)));
  });

  async function stop() {
    child.kill();
    await exited;
  }
  async function remove() {
    await stop();
    await rm(folder, { recursive: true, force: true });
  }
  return { url, folder, logFile, port: Number(new URL(url).port), stop, remove };
}
