import { Refusal } from '@scenic/core/api/errors';
import { hasOsmium, hasShared, sharedPath } from '@scenic/core/testing/needs';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { memorySource, type OsmData } from './memorySource';
import { openOsmFile } from './openOsmFile';
import { readAll } from './testing/readAll';
import { frame, toPbf } from './testing/toPbf';

const folder = mkdtempSync(path.join(tmpdir(), 'scenic-osm-'));
afterAll(() => rmSync(folder, { recursive: true }));

function readFile(name: string, content: string | Uint8Array) {
  writeFileSync(path.join(folder, name), content);
  return readAll(openOsmFile(path.join(folder, name)));
}

const LARGE = 2 ** 34;
const data: OsmData = {
  nodes: [
    { id: LARGE + 1, lat: -33.9, lng: -70.7, tags: { name: 'Peaje Ñuñoa' } },
    { id: 7, lat: -33.8, lng: -70.6 },
  ],
  ways: [{ id: LARGE, nodeIds: [LARGE + 1, 7], tags: { highway: 'trunk' } }],
  relations: [{ id: 3, tags: { type: 'restriction' }, members: [{ type: 'way', ref: LARGE, role: 'from' }] }],
};
const pbf = toPbf(data);

describe('PBF', () => {
  test('an unsorted file with plain nodes and ids beyond 32 bits is read whole', () => {
    const read = readFile('small.osm.pbf', pbf);
    expect(read.ways).toHaveLength(1);
    expect(read).toEqual(readAll(memorySource(data)));
  });

  test.each([
    ['nothing', '', 'is empty'],
    ['a cut-off download', pbf.subarray(0, -5), 'is truncated'],
    ['OSM XML', '<?xml version="1.0"?><osm version="0.6"></osm>', 'is XML'],
    ['an error page', '<!DOCTYPE html><html>404</html>', 'is a web page'],
    ['an archive', gzipSync(pbf), 'is an archive'],
    ['three bytes', 'abc', 'is not an OSM PBF file'],
    ['a header alone', frame('OSMHeader', new Uint8Array()), 'holds no map data'],
    ['a history file', frame('OSMHeader', Buffer.from('\x22\x15HistoricalInformation')), 'uses the PBF feature'],
    [
      'a block that unpacks to over 32 MB',
      Buffer.concat([pbf, frame('OSMData', new Uint8Array(2 ** 25 + 1))]),
      'is damaged',
    ],
  ])('%s is refused by name', (_, content, problem) => {
    expect(() => readFile('alps.osm.pbf', content)).toThrow(`alps.osm.pbf ${problem}`);
  });

  test('a missing file is refused by name', () => {
    expect(() => openOsmFile(path.join(folder, 'gone.osm.pbf'))).toThrow('gone.osm.pbf was not found');
  });

  test('any changed byte, and any block of noise, is either harmless or refused', () => {
    const changed = fc
      .tuple(fc.nat(pbf.length - 1), fc.nat(255))
      .map(([at, byte]) => Uint8Array.from(pbf).with(at, byte));
    const noisy = fc
      .uint8Array({ max: 40 })
      .map((noise) => Buffer.concat([pbf, frame('OSMData', Uint8Array.of(18, noise.length, ...noise))]));
    fc.assert(
      fc.property(fc.oneof(changed, noisy), (content) => {
        try {
          readFile('fuzzed.osm.pbf', content);
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe.runIf(hasShared() && hasOsmium())('a real extract', () => {
  const extract = sharedPath('maps/riviera/riviera.osm.pbf');
  const osmium = (...args: string[]) => execFileSync('osmium', args, { encoding: 'utf8', maxBuffer: 1e8 });

  test('has the roads that osmium finds, at the same coordinates', () => {
    const roads = path.join(folder, 'roads.osm.pbf');
    osmium('tags-filter', extract, 'w/highway', '-o', roads);
    const features = osmium('export', roads, '-f', 'geojsonseq', '-a', 'id', '--geometry-types=linestring')
      .split('\x1e')
      .slice(1);
    const ours = new Map(readAll(openOsmFile(extract)).ways.map((way) => [way.id, way]));
    expect(features.length).toBeGreaterThan(2000);
    for (const { properties, geometry } of features.map((feature) => JSON.parse(feature))) {
      const { '@id': id, ...tags } = properties;
      const { latE7, lngE7 } = ours.get(id)!.parts[0];
      expect(ours.get(id)!.tags).toEqual(tags);
      expect([lngE7.at(-1)! / 1e7, latE7.at(-1)! / 1e7]).toEqual(geometry.coordinates.at(-1));
    }
  });

  test('reads the same without compression, dense nodes or metadata', () => {
    const plain = path.join(folder, 'plain.osm.pbf');
    osmium('cat', extract, '-o', plain, '-f', 'pbf,pbf_dense_nodes=false,pbf_compression=none,add_metadata=false');
    expect(JSON.stringify(readAll(openOsmFile(plain)))).toBe(JSON.stringify(readAll(openOsmFile(extract))));
  });

  test('is dated by its latest edit where its header has no date', () => {
    const undated = path.join(folder, 'undated.osm.pbf');
    osmium('merge', extract, extract, '-o', undated);
    const latest = osmium('fileinfo', '-e', '-g', 'data.timestamp.last', extract).trim();
    expect(openOsmFile(undated).recency().editedAtS).toBe(Date.parse(latest) / 1000);
  });
});

describe('GeoJSON', () => {
  const road = (id: string | undefined, ...lngs: number[]) => ({
    type: 'Feature',
    id,
    properties: { highway: 'primary', lanes: 2, oneway: true, name: 'Övre Husargatan' },
    geometry: { type: 'LineString', coordinates: lngs.map((lng) => [lng, 57.7]) },
  });
  const collection = (...features: unknown[]) => JSON.stringify({ type: 'FeatureCollection', features });
  const roads = collection(road('way/12', 11.9, 11.91), road(undefined, 11.91, 11.92));

  test('roads join where they share a position', () => {
    const { ways, keptNodes } = readFile('roads.geojson', roads);
    expect(keptNodes).toBe(3);
    expect(ways[0]).toMatchObject({ id: 12, tags: { lanes: '2', oneway: 'yes' } });
    expect(ways[1].parts[0].nodeIds[0]).toBe(ways[0].parts[0].nodeIds[1]);
  });

  test.each(['utf8', 'utf16le'] as const)('a byte-order mark in %s changes nothing', (encoding) => {
    expect(readFile('marked.geojson', Buffer.from(`\uFEFF${roads}`, encoding))).toEqual(
      readFile('roads.geojson', roads),
    );
  });

  test.each([
    ['a cut-off file', roads.slice(0, -9), 'is not complete JSON'],
    ['projected coordinates', collection(road('way/1', 319_000, 319_100)), 'in longitude and latitude. At features.0'],
    ['other JSON', '[1]', 'is not a GeoJSON FeatureCollection'],
    ['no roads', collection(), 'holds no roads'],
  ])('%s is refused', (_, content, problem) => {
    expect(() => readFile('roads.geojson', content)).toThrow(problem);
  });
});
