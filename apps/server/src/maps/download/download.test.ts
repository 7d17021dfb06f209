import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { chooseRegions } from '../../cli/download';
import { readSettings } from '../../settings';
import { along, flatTile, givenFiles, roadExtract } from '../../testing/roadFiles';
import { givenListedRoute } from '../../testing/routes';
import { givenServer } from '../../testing/startTestServer';
import { addMaps } from '../maps';
import { downloadRegions } from './downloadRegions';
import { tilesUnder } from './elevationTiles';
import type { Ring } from './regionIndex';
import { downloadFile } from './transfer';

const box = (west: number, south: number, east: number, north: number): Ring => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
const md5 = (content: string | Buffer) => createHash('md5').update(content).digest('hex');

const EXTRACT = '/europe/odenwald-latest.osm.pbf';
const TILE = '/N49/N49E008.hgt.gz';
const extract = roadExtract(49.5, 8.1, 8.6);
const tile = gzipSync(flatTile(300));
const index = JSON.stringify({
  features: [
    {
      properties: { id: 'odenwald', name: 'Ödenwald', urls: { pbf: `https://download.geofabrik.de${EXTRACT}` } },
      geometry: { type: 'MultiPolygon', coordinates: [[box(8.1, 49.4, 9.2, 49.6)]] },
    },
  ],
});

let files: Record<string, string | Buffer>;
let requests: string[];
/** How many bytes of each coming reply for the extract are sent before the line is cut. */
let cuts: number[];

beforeEach(() => {
  files = {
    '/index-v1.json': index,
    [EXTRACT]: extract,
    [`${EXTRACT}.md5`]: `${md5(extract)}  odenwald.osm.pbf\n`,
    [TILE]: tile,
  };
  [requests, cuts] = [[], []];
});

const mirror = createServer(({ url = '', headers }, response) => {
  requests.push(`${url} ${headers.range ?? ''}`.trim());
  if (!(url in files)) return void response.writeHead(404).end();
  const etag = `"${md5(files[url])}"`;
  const from = headers['if-range'] === etag ? Number(/\d+/.exec(headers.range!)) : 0;
  const body = Buffer.from(files[url]).subarray(from);
  response.writeHead(from > 0 ? 206 : 200, { etag, 'content-length': body.length, connection: 'close' });
  const cut = url === EXTRACT ? cuts.shift() : undefined;
  if (cut === undefined) response.end(body);
  else response.write(body.subarray(0, cut), () => setTimeout(() => response.destroy(), 150));
});
await once(mirror.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void mirror.close());

const mirrorUrl = `http://127.0.0.1:${(mirror.address() as AddressInfo).port}`;
const env = { SCENIC_EXTRACTS_URL: mirrorUrl, SCENIC_ELEVATION_URL: mirrorUrl };
const server = givenServer({ env });
const download = (region: string) => downloadRegions(readSettings(givenFiles(), env), [region], [], () => {});

test('tiles are those under the outline, in any hemisphere, and not its whole box', () => {
  expect(tilesUnder([box(-1.5, -0.5, 0.5, 0.5)])).toEqual([
    'N00E000',
    'N00W001',
    'N00W002',
    'S01E000',
    'S01W001',
    'S01W002',
  ]);
  const wedge = tilesUnder([box(0.1, 0.1, 4.8, 4.8).toSpliced(2, 1)]);
  expect(wedge).toContain('N01E001');
  expect(wedge).not.toContain('N04E004');
});

test('a region is downloaded across a cut, shown, verified and served; and then needs no network', async () => {
  cuts = [40];
  const shares: number[] = [];
  const progress = (step: string, share?: number) => step.startsWith('Downloading odenwald') && shares.push(share!);
  await addMaps(server.installation, { regions: ['europe/odenwald'] }, progress);
  expect(requests).toContain(`${EXTRACT} bytes=40-`);
  expect([shares[0], shares.at(-1)]).toEqual([40 / extract.length, 1]);
  expect((await server.client.routing.directions(along(49.5, 8.1, 8.6))).elevation[0]).toBe(300);

  requests = [];
  await addMaps(server.installation, { regions: ['europe/odenwald', 'Odenwald'], downloadOnce: true }, progress);
  expect(requests).toEqual([]);
  expect(await addMaps(server.installation, { regions: ['odenwald'] }, progress)).toBe(false);
  expect(requests).not.toContain(EXTRACT);
});

test('the regions that routes need are shown with their size, without those that are not needed', async () => {
  const paths = { italy: 'italy', centro: 'italy/centro', switzerland: 'switzerland' };
  const features = Object.entries(paths).map(([id, where]) => {
    files[`/europe/${where}-latest.osm.pbf`] = Buffer.alloc(300_000);
    return {
      properties: { id, urls: { pbf: `https://download.geofabrik.de/europe/${where}-latest.osm.pbf` } },
      geometry: { type: 'Polygon', coordinates: [box(8.1, 46.1, 9.2, 46.6)] },
    };
  });
  files['/index-v1.json'] = JSON.stringify({ features });
  const shown = vi.spyOn(console, 'error').mockImplementation(() => {});
  const regionsFor = (...routes: string[]) => chooseRegions(server.installation, [], { for: routes, yes: true });

  expect(await regionsFor('Stelvio', 'chiantigiana', 'furka-pass')).toEqual(['italy', 'switzerland']);
  expect(shown.mock.lastCall![0]).toMatch(/italy +0\.3 MB[^]*0\.6 MB of roads, and up to 2 elevation tiles/);

  await server.db.deleteFrom('routes').where('id', '=', 'furka-pass').execute();
  await givenListedRoute(server.db, { id: 'furka-pass' });
  expect(await regionsFor('furka-pass')).toEqual([]);
  await expect(regionsFor('narnia')).rejects.toThrow('There is no curated route "narnia"');
  shown.mockRestore();
});

test('a part from an earlier run is continued, but not once the file has changed', async () => {
  const folder = givenFiles({
    'a.part': extract.subarray(0, 25),
    'a.part.version': `"${md5(extract)}"`,
    'b.part': 'stale',
    'b.part.version': '"old"',
  });
  for (const name of ['a', 'b']) {
    await downloadFile(mirrorUrl + EXTRACT, path.join(folder, name), () => {});
    expect(readFileSync(path.join(folder, name))).toEqual(extract);
  }
  expect(requests[0]).toBe(`${EXTRACT} bytes=25-`);
});

test('a download that makes no headway gives up, and leaves no file that looks whole', async () => {
  cuts = [0, 0, 0];
  const file = path.join(givenFiles(), 'a');
  await expect(downloadFile(mirrorUrl + EXTRACT, file, () => {})).rejects.toThrow(`${EXTRACT} could not be fetched`);
  expect(existsSync(file)).toBe(false);
});

test.each([
  [{ [`${EXTRACT}.md5`]: md5('other') }, 'odenwald', 'does not match its checksum'],
  [{ [TILE]: tile.subarray(0, 100) }, 'odenwald', 'N49E008.hgt.gz arrived damaged'],
  [{ '/index-v1.json': '<html>' }, 'odenwald', 'is not a Geofabrik index'],
  [{}, 'odenvald', 'There is no region "odenvald". Similar: odenwald'],
])('a bad download or name is refused with its cause (%#)', async (changed, region, message) => {
  Object.assign(files, changed);
  await expect(download(region)).rejects.toThrow(message);
});
