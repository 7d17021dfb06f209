import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { mapStyle } from '@scenic/basemap';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { givenServer } from '../testing/startTestServer';

test('another style can lie under our hills and best roads, with its labels on top', () => {
  const layers = [
    { id: 'ground', type: 'background' },
    { id: 'names', type: 'symbol', source: 'theirs', 'source-layer': 'names' },
  ];
  const sources = { theirs: { type: 'vector', tiles: ['https://maps.example/{z}/{x}/{y}'] } };
  const urls = { tiles: '/{z}/{x}/{y}', terrain: '/{z}/{x}/{y}', glyphs: '/{fontstack}/{range}' };
  const style = mapStyle({
    scheme: 'light',
    language: 'en',
    urls,
    terrainBounds: [1, 42, 2, 43],
    underlay: { version: 8, sources, layers },
  });
  expect(validateStyleMin(style)).toEqual([]);
  expect(style.layers.map(({ id }) => id)).toEqual([
    'under-ground',
    'hillshade',
    'best-roads',
    'labels-start',
    'under-names',
  ]);
});

describe.runIf(hasShared())('the map of Andorra', () => {
  const server = givenServer({ maps: [sharedPath('maps/andorra')] });
  const get = (path) => fetch(new URL(path, server.url));
  const bytesOf = async (path) => new Uint8Array(await (await get(path)).arrayBuffer());
  const styleOf = async (query = '') => (await get(`/map/style.json${query}`)).json();
  const overOrdino = (template) => template.replace('{z}/{x}/{y}', '12/2065/1511');

  test.each(['light', 'dark'])('has a valid %s style that credits OpenStreetMap', async (scheme) => {
    const style = await styleOf(`?scheme=${scheme}&language=de`);
    expect(validateStyleMin(style)).toEqual([]);
    expect(style.sources.scenic.attribution).toContain('OpenStreetMap');
  });

  test('shows the Coll d’Ordino as one of its best roads, with woods and hills', async () => {
    const { sources } = await styleOf();
    const { layers } = new VectorTile(new PbfReader(await bytesOf(overOrdino(sources.scenic.tiles[0]))));
    expect(Object.keys(layers)).toEqual(expect.arrayContaining(['land', 'cover', 'road', 'best', 'label']));
    const names = Array.from({ length: layers.label.length }, (_, i) => layers.label.feature(i).properties.name);
    expect(names).toContain("Coll d'Ordino");
    const { channels } = await sharp(await bytesOf(overOrdino(sources.terrain.tiles[0]))).stats();
    expect(channels[3].stdev).toBeGreaterThan(10);
  });

  test('has glyphs whose bitmaps are the size that MapLibre expects', async () => {
    const url = (await styleOf()).glyphs.replace('{fontstack}/{range}', 'serif-bold/0-255');
    const readGlyph = (tag, glyph, pbf) => (glyph[tag] = tag === 2 ? pbf.readBytes() : pbf.readVarint());
    const readStack = (tag, all, pbf) => tag === 3 && all.push(pbf.readMessage(readGlyph, {}));
    const glyphs = new PbfReader(await bytesOf(url)).readFields(
      (_tag, all, pbf) => pbf.readMessage(readStack, all),
      [],
    );
    const { 2: bitmap, 3: width, 4: height } = glyphs.find(({ 1: code }) => code === 'ß'.charCodeAt(0));
    expect(bitmap).toHaveLength((width + 6) * (height + 6));
    expect(Math.max(...bitmap)).toBeGreaterThan(192);
  });

  test('gives a picture for a card', async () => {
    const picture = await bytesOf('/map/picture.webp?bounds=1.5,42.52,1.6,42.594&width=200&height=200');
    expect(await sharp(picture).metadata()).toMatchObject({ width: 200, height: 200 });
  });

  test.each([
    '/map/any/tiles/15/0/0.mvt',
    '/map/any/tiles/2/4/0.mvt',
    '/map/any/glyphs/comic/0-255.pbf',
    '/map/picture.webp?bounds=1,42,2,43&width=9000&height=9000',
    '/map/picture.webp?bounds=1,-80,1.001,80&width=200&height=200',
  ])('refuses %s', async (path) => expect((await get(path)).status).toBe(400));
});
