import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestClient } from '../apps/server/src/testing/client';
import { fromRoot } from '../scripts/steps.js';
import { startScenic } from './support/scenic';

let folder: string;
let server: Awaited<ReturnType<typeof startScenic>>;
const scenic = () => path.join(folder, 'node_modules/.bin/scenic');

async function run(program: string, args: string[], cwd = folder) {
  return (await promisify(execFile)(program, args, { cwd, maxBuffer: 2 ** 26 })).stdout;
}

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'scenic-package-'));
  const tarball = (await run('npm', ['pack', '--silent', '--pack-destination', folder], fromRoot())).trim();
  await writeFile(path.join(folder, 'package.json'), '{}');
  await run('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund', `./${tarball}`]);
  server = await startScenic({ command: [scenic()], folder });
}, 900_000);

afterAll(async () => {
  await server?.stop();
  await rm(folder, { recursive: true, force: true });
});

test('the package needs neither Expo nor a compiler', () => {
  expect(['expo', 'typescript', 'tsx'].filter((name) => existsSync(path.join(folder, 'node_modules', name)))).toEqual(
    [],
  );
});

test('outside the checkout and with no maps given, it serves the app and drives in the starter region', async () => {
  expect(await (await fetch(server.url)).text()).toContain('<div id="root">');
  const api = createTestClient(server.url);
  expect((await api.maps.installed()).isStarter).toBe(true);
  const drives = (await api.routes.list({})).items.filter(({ navigable, source }) => navigable && source === 'curated');
  expect(drives).toHaveLength(3);

  const [from, to] = [drives[0].markers[0], drives[0].markers.at(-1)].map(({ lat, lng }) => `${lat},${lng}`);
  const directions = JSON.parse(await run(scenic(), ['route', from, to, '--format', 'json']));
  expect(directions.steps.at(-1).type).toBe('arrive');

  const { sources, glyphs } = await (await fetch(`${server.url}/map/style.json`)).json();
  const gothenburg = sources.scenic.tiles[0].replace('{z}/{x}/{y}', '10/546/310');
  for (const url of [gothenburg, glyphs.replace('{fontstack}/{range}', 'serif-bold/0-255')]) {
    expect((await (await fetch(url)).arrayBuffer()).byteLength).toBeGreaterThan(5000);
  }
});

test('a second start needs no network and builds nothing', async () => {
  const { build } = await createTestClient(server.url).maps.installed();
  await server.stop();
  server = await startScenic({
    command: [scenic()],
    folder,
    env: { npm_config_offline: 'true', npm_config_cache: path.join(folder, 'empty') },
  });
  expect((await createTestClient(server.url).maps.installed()).build).toBe(build);
});
