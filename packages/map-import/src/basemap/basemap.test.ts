import { VectorTile } from '@mapbox/vector-tile';
import { openBasemap, openTerrain } from '@scenic/basemap';
import { toMercator } from '@scenic/core/geo/mercator';
import { readGraph } from '@scenic/router';
import { zipSync } from 'fflate';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { BASEMAP_FILE, buildMap, GRAPH_FILE, TERRAIN_FOLDER } from '../buildMap';
import { toPbf } from '../osm/testing/toPbf';
import { unpackTerrain } from '../terrain/unpackTerrain';

const root = mkdtempSync(path.join(tmpdir(), 'scenic-basemap-'));
afterAll(() => rmSync(root, { recursive: true }));
const newFolder = () => mkdtempSync(path.join(root, 'case-'));

function givenFile(name, bytes) {
  const file = path.join(newFolder(), name);
  writeFileSync(file, bytes);
  return file;
}

/** The tile from 43° N, 7° E. */
function hgt(heightAt) {
  const bytes = Buffer.alloc(2 * 1201 ** 2);
  for (let i = 0; i < 1201 ** 2; i++)
    bytes.writeInt16BE(heightAt(44 - Math.floor(i / 1201) / 1200, 7 + (i % 1201) / 1200), 2 * i);
  return bytes;
}

/** Ways are `[tags, lat, lng, lat, lng, …]`. */
async function givenMap({ ways, places = [], relations = [], heightAt }) {
  const nodes = new Map();
  const nodeAt = (lat, lng, tags) =>
    nodes.get(`${lat},${lng}`) ??
    nodes.set(`${lat},${lng}`, { id: nodes.size + 1, lat, lng, tags }).get(`${lat},${lng}`);
  for (const [tags, lat, lng] of places) nodeAt(lat, lng, tags);
  const osmWays = ways.map(([tags, ...at], i) => ({
    id: i + 1,
    tags,
    nodeIds: at.flatMap((lat, k) => (k % 2 ? [] : nodeAt(lat, at[k + 1]).id)),
  }));
  const inputs = [givenFile('drawn.osm.pbf', toPbf({ nodes: [...nodes.values()], ways: osmWays, relations }))];
  if (heightAt) inputs.push(givenFile('N43E007.hgt', hgt(heightAt)));
  const outDir = newFolder();
  await buildMap({ inputs, outDir });
  const bufferOf = (file) => new Uint8Array(readFileSync(path.join(outDir, file))).buffer;
  const { bounds } = readGraph(bufferOf(GRAPH_FILE));
  const basemap = openBasemap({
    features: bufferOf(BASEMAP_FILE),
    terrainFolder: path.join(outDir, TERRAIN_FOLDER),
    bounds,
  });

  function tileAt(lat, lng, z) {
    const [x, y] = toMercator({ lat, lng }).map((share) => share * 2 ** z);
    return { id: { z, x: Math.floor(x), y: Math.floor(y) }, x: x % 1, y: y % 1 };
  }
  function featuresAt(layer, lat, lng, z) {
    const found = new VectorTile(new PbfReader(basemap.vectorTile(tileAt(lat, lng, z).id))).layers[layer];
    return Array.from({ length: found?.length ?? 0 }, (_, i) => found.feature(i));
  }
  function covers(layer, lat, lng, z = 13) {
    const [x, y] = [tileAt(lat, lng, z).x * 4096, tileAt(lat, lng, z).y * 4096];
    const crosses = (a, b) => a.y > y !== b.y > y && a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y) < x;
    const rings = featuresAt(layer, lat, lng, z).flatMap((feature) => feature.loadGeometry());
    return rings.flatMap((ring) => ring.slice(1).filter((point, i) => crosses(ring[i], point))).length % 2 === 1;
  }
  async function shadeAt(lat, lng) {
    const { id, x, y } = tileAt(lat, lng, 11);
    const pixels = await sharp(await basemap.terrainTile(id, 'light'))
      .ensureAlpha()
      .raw()
      .toBuffer();
    const at = 4 * (Math.floor(y * 256) * 256 + Math.floor(x * 256));
    return pixels[at + 3] < 3 ? 'clear' : pixels[at] > 128 ? 'light' : 'shadow';
  }
  return { featuresAt, covers, shadeAt };
}

const square = (lat, lng, by) => [
  lat - by,
  lng - by,
  lat - by,
  lng + by,
  lat + by,
  lng + by,
  lat + by,
  lng - by,
  lat - by,
  lng - by,
];

test('roads, names and a wood with a clearing each show from their own zoom level', async () => {
  const map = await givenMap({
    ways: [
      [{}, ...square(43.9, 7.3, 0.02)],
      [{}, ...square(43.9, 7.3, 0.005)],
      [{ highway: 'primary', ref: 'D 1;E 80' }, 43.89, 7.29, 43.91, 7.31],
      [{ highway: 'residential', name: 'Rue Haute' }, 43.91, 7.31, 43.9, 7.301],
    ],
    places: [[{ place: 'town', name: 'Nice', 'name:de': 'Nizza', 'name:fr': 'Nice' }, 43.9001, 7.3001]],
    relations: [
      {
        id: 1,
        tags: { type: 'multipolygon', landuse: 'forest' },
        members: ['outer', 'inner'].map((role, i) => ({ type: 'way', ref: i + 1, role })),
      },
    ],
  });
  const propertiesAt = (layer, z) => map.featuresAt(layer, 43.9, 7.3, z).map(({ properties }) => ({ ...properties }));
  expect(propertiesAt('road', 9)).toEqual([{ kind: 'primary', ref: 'D 1' }]);
  expect(propertiesAt('road', 14)).toContainEqual({ kind: 'minor', name: 'Rue Haute' });
  expect(propertiesAt('label', 10)).toEqual([{ kind: 'town', name: 'Nice', 'name:de': 'Nizza' }]);
  expect([map.covers('cover', 43.912, 7.3), map.covers('cover', 43.9, 7.3)]).toEqual([true, false]);
});

describe('the sea', () => {
  // The world's outlines put all of this well out to sea.
  const road = [{ highway: 'primary' }, 43.41, 7.5, 43.41, 7.56];

  test('begins at the coastline, although the extract cuts it off', async () => {
    const { covers } = await givenMap({ ways: [road, [{ natural: 'coastline' }, 43.4, 7.48, 43.4, 7.52, 43.4, 7.58]] });
    expect([43.43, 43.4005, 43.3995, 43.37].map((lat) => covers('land', lat, 7.53))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  test('without a coastline, begins where the ground reaches sea level', async () => {
    const { covers } = await givenMap({ ways: [road], heightAt: (lat) => (lat > 43.4 ? 20 : 0) });
    expect([43.43, 43.402, 43.398].map((lat) => covers('land', lat, 7.53))).toEqual([true, true, false]);
  });

  test('with neither, follows the outlines of the world, and never drowns a road', async () => {
    const { covers } = await givenMap({ ways: [road] });
    expect([43.41, 43.43].map((lat) => covers('land', lat, 7.53))).toEqual([true, false]);
    expect([covers('land', 48.85, 2.35, 5), covers('land', 45, -10, 5)]).toEqual([true, false]);
  });
});

test('hills are lit from the north-west, a void is shaded like its slope, and unknown ground stays clear', async () => {
  const isVoid = (lat, lng) => Math.abs(lat - 43.5) < 0.002 && Math.abs(lng - 7.53) < 0.002;
  const { shadeAt } = await givenMap({
    ways: [[{ highway: 'primary' }, 43.5, 7.4, 43.5, 7.6]],
    heightAt: (lat, lng) => (isVoid(lat, lng) ? -32768 : Math.max(5, 2000 - 30_000 * Math.abs(lng - 7.5))),
  });
  const shades = await Promise.all([7.47, 7.52, 7.5315, 7.8, 8.2].map((lng) => shadeAt(43.5, lng)));
  expect(shades).toEqual(['light', 'shadow', 'shadow', 'clear', 'clear']);
});

describe('elevation files', () => {
  const tile = hgt((lat, lng) => Math.round(1200 * (lat - 43) + 2400 * (lng - 7)));
  const unpack = (name, bytes, folder = newFolder()) => (
    unpackTerrain([givenFile(name, bytes)], folder),
    openTerrain(folder)
  );

  test.each([
    ['N43E007.hgt', () => tile],
    ['n43e007 (1).HGT', () => tile],
    ['N43E007.hgt.gz', () => gzipSync(tile, { level: 1 })],
    [
      'N43E007.SRTMGL3.hgt.zip',
      () => zipSync({ 'K32/N43E007.hgt': tile, '__MACOSX/._N43E007.hgt': new Uint8Array(9) }, { level: 0 }),
    ],
  ])('%s gives the same heights', (name, bytes) => {
    const { heightAt } = unpack(name, bytes());
    expect(heightAt(43.2504, 7.5004)).toBeCloseTo(1501.44, 2);
    expect(heightAt(44.5, 7.5)).toBeNaN();
  });

  test.each([
    ['N43E007.hgt', () => tile.subarray(0, 1000), /N43E007\.hgt is cut short/],
    ['N43E007.hgt.gz', () => gzipSync(tile, { level: 1 }).subarray(0, 500), /N43E007\.hgt\.gz cannot be read/],
    ['N43E007.zip', () => zipSync({ 'readme.txt': new Uint8Array(9) }), /N43E007\.zip holds no \.hgt/],
    ['heights.hgt', () => tile, /heights\.hgt does not say where/],
  ])('a bad %s is refused by name', (name, bytes, message) => {
    expect(() => unpack(name, bytes())).toThrow(message);
  });
});
