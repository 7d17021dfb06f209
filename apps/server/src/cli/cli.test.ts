import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { ensureBuilt } from '../../../../scripts/build.js';
import { packagePath } from '../packageFiles';
import { givenFiles, roadExtract } from '../testing/roadFiles';
import { createTestClient } from '../testing/client';
import { givenStoredData, type StoredData } from '../testing/templates';

const ANDORRA = sharedPath('maps/andorra');

describe.runIf(hasShared())('commands beside a running server', () => {
  let stored: StoredData;
  let server: ChildProcessWithoutNullStreams;
  let url: string;
  let startLog: string;

  const start = (args: string[]) =>
    spawn(process.execPath, [packagePath('dist/scenic.js'), ...args, '--data', stored.dataDir], {
      env: { ...process.env, ...stored.env, SCENIC_ROUTING_THREADS: '1' },
    });

  async function scenic(...args: string[]) {
    const child = start(args);
    const [out, err, [exitCode]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
    return { out, err, exitCode };
  }

  async function serve(...args: string[]): Promise<void> {
    server = start(['serve', '--no-web', '--port', '0', ...args]);
    startLog = '';
    server.stderr.on('data', (chunk) => (startLog += chunk));
    const [line] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
    expect(String(line), startLog).toMatch(/^Ready on http:\/\/127\.0\.0\.1:\d+\n$/);
    url = String(line).slice('Ready on '.length).trim();
  }

  beforeAll(async () => {
    [stored] = await Promise.all([givenStoredData([ANDORRA]), ensureBuilt('server')]);
    await serve('--maps', ANDORRA);
  });
  afterAll(() => void server.kill('SIGKILL'));

  test('a start on unchanged maps rebuilds nothing', () => {
    expect(startLog).toBe('');
  });

  test('route takes names and coordinates, and gives what the API gives', async () => {
    const fastest = ['--style', 'fastest', '--depart', '2027-07-14'];
    const [json, words] = await Promise.all([
      scenic('route', '42.5556,1.5329', '42.5668,1.5978', '--format', 'json', ...fastest),
      scenic('route', 'ordino', 'canillo', '--language', 'de', ...fastest),
    ]);
    const waypoints = [
      { lat: 42.5556, lng: 1.5329 },
      { lat: 42.5668, lng: 1.5978 },
    ];
    const served = await createTestClient(url).routing.directions({
      waypoints,
      style: 'fastest',
      departAt: '2027-07-14',
    });
    expect(JSON.parse(json.out)).toEqual(served);
    expect(words.out).toMatch(/^Ordino – Canillo\n[\d.]+ km, \d+ min, \d+ m of ascent[^]*Kreisverkehr/);
  });

  test('loop without a size gives one that the roads allow', async () => {
    const { out, err } = await scenic('loop', 'Encamp', '--format', 'json');
    expect(JSON.parse(out || '{}').loops?.length, err).toBeGreaterThan(0);
  });

  test('loop writes GPX', async () => {
    const { out } = await scenic('loop', 'Ordino', '--km', '40', '--format', 'gpx');
    expect(out).toMatch(/^<\?xml[^]*Loop 1 from Ordino[^]*<trkpt/);
  });

  test('a mistake gets one line that names it, and no result', async () => {
    const mistakes: [string[], string][] = [
      [['route', 'Ordino', 'Xyzzyqw'], 'No place called "Xyzzyqw"'],
      [['route', '-33.9,18.4', 'Ordino'], 'no road within'],
      [['loop', 'Ordino', '--avoid', 'cows'], '--avoid: '],
      [['route', 'Ordino', 'Canillo', '--fast'], "unknown option '--fast'"],
      [['serve', '--port', new URL(url).port], 'is already in use'],
    ];
    if (!inject('postgresUrl')) mistakes.push([['serve', '--port', '0'], 'is already running on']);
    for (const [args, cause] of mistakes) {
      const { out, err, exitCode } = await scenic(...args);
      expect([out, exitCode, err]).toEqual(['', 1, expect.stringContaining(cause)]);
      expect(err).toMatch(/^error: .*\n$/);
    }
  });

  test('an import is served when the command ends, and survives kill -9 and a bad --maps', async () => {
    const { out } = await scenic('maps', 'import', givenFiles({ 'odenwald.osm.pbf': roadExtract(49.5, 8.1, 8.3) }));
    expect(out).toMatch(/andorra +roads[^]*odenwald +roads[^]*N42E001 +elevation/);
    const installed = await createTestClient(url).maps.installed();
    expect(installed.regions).toEqual(['andorra', 'odenwald']);

    server.kill('SIGKILL');
    await serve('--maps', 'gone.osm.pbf');
    expect(await createTestClient(url).maps.installed()).toEqual(installed);
    expect(startLog).toContain('gone.osm.pbf does not exist');
  });

  test('the server stops cleanly on a signal', async () => {
    server.kill('SIGTERM');
    expect(await once(server, 'exit')).toEqual([0, null]);
  });
});
