import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { create } from 'tar';
import { afterEach, expect, test, vi } from 'vitest';
import { givenFiles } from '../testing/roadFiles';
import { findMapFiles } from './findFiles';
import { addSources } from './sourceStore';
import { fetchStarter } from './starter';

afterEach(() => vi.unstubAllEnvs());

test("the starter comes from the user's own registry, and a tarball that is not the pinned one is refused", async () => {
  const manifest = { name: 'geojson-path-finder', version: '2.1.0' };
  const cwd = givenFiles({ 'package/package.json': JSON.stringify(manifest), 'package/test/large-network.json': '{}' });
  const registry = createServer(({ url, headers }, response) => {
    if (url === '/other.tgz') return void create({ cwd, gzip: true }, ['package']).pipe(response);
    const versions = { '2.1.0': { ...manifest, dist: { tarball: `http://${headers.host}/other.tgz` } } };
    response.setHeader('content-type', 'application/json').end(JSON.stringify({ name: manifest.name, versions }));
  });
  await once(registry.listen(0, '127.0.0.1'), 'listening');
  vi.stubEnv('npm_config_registry', `http://127.0.0.1:${(registry.address() as AddressInfo).port}`);
  vi.stubEnv('npm_config_noproxy', '127.0.0.1');
  vi.stubEnv('npm_config_cache', givenFiles());

  const dataDir = givenFiles();
  await expect(fetchStarter(dataDir, () => {}).finally(() => registry.close())).rejects.toThrow(
    'fails its integrity check',
  );
  expect(readdirSync(path.join(dataDir, 'maps/starter'))).toEqual([]);
});

test('the starter gives way to other roads, and not to other elevation', async () => {
  const dataDir = givenFiles({ 'maps/starter/gothenburg.geojson': 'roads', 'maps/starter/N57E011.hgt': 'heights' });
  const starter = await addSources(dataDir, [], await fetchStarter(dataDir, () => {}));
  async function namesWith(file: string) {
    const sources = await addSources(dataDir, starter, await findMapFiles([givenFiles({ [file]: file })], dataDir));
    return sources.map(({ name }) => name);
  }
  expect(await namesWith('N57E012.hgt')).toEqual(['gothenburg', 'N57E011', 'N57E012']);
  expect(await namesWith('andorra.osm.pbf')).toEqual(['andorra']);
});
