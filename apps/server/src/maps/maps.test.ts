import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { along, flatTile, givenFiles, roadExtract } from '../testing/roadFiles';
import { givenServer } from '../testing/startTestServer';
import { mapsFolder, selectSources } from './builds';
import { findMapFiles } from './findFiles';
import { addMaps, removeMaps } from './maps';
import { nameOfFile } from './mapSource';

const quietly = () => {};

test.each([
  ['/maps/andorra-latest.osm.pbf', 'andorra'],
  ['/Downloads/Andorra-250131 (1).osm.pbf', 'andorra'],
  ['/maps/wales/roads.geojson', 'wales-roads'],
  ['/maps/n42e001.SRTMGL1.hgt.zip', 'N42E001'],
])('%s is the source %s', (file, name) => {
  expect(nameOfFile(file)).toBe(name);
});

test('a folder gives its maps at any depth, keeps namesakes apart, and skips the rest and the data folder', async () => {
  const folder = givenFiles({
    'a/alps.osm.pbf': '',
    'b/deep/alps.osm.pbf': '',
    'b/._alps.osm.pbf': '',
    'N46E010.HGT': '',
    'notes.zip': '',
    'data/own.osm.pbf': '',
  });
  const found = await findMapFiles([folder], path.join(folder, 'data'));
  expect(found.map(({ name }) => name)).toEqual(['N46E010', 'alps', 'deep-alps']);
});

describe('the life of a map beside a running server', () => {
  const server = givenServer();
  const add = (...paths: string[]) => addMaps(server.installation, { paths }, quietly);
  const kept = (what: string) => readdirSync(mapsFolder(server.services.settings.dataDir, what));
  const names = async () => (await selectSources(server.db)).map(({ name }) => name);
  const west = givenFiles({ 'west.osm.pbf': roadExtract(49.5, 8.1, 8.3) });

  test('elevation may come before its roads, unless it is damaged', async () => {
    await expect(add(givenFiles({ 'N49E008.hgt': 'cut' }))).rejects.toThrow('N49E008.hgt');
    await add(givenFiles({ 'N49E008.hgt.gz': gzipSync(flatTile(300)) }));
    expect(await add(west)).toBe(true);
    expect((await server.client.routing.directions(along(49.5, 8.1, 8.3))).elevation[0]).toBe(300);
  });

  test('the same files, or a copy of them, rebuild nothing', async () => {
    expect(await add(west)).toBe(false);
    expect(await add(givenFiles({ 'copy.osm.pbf': roadExtract(49.5, 8.1, 8.3) }))).toBe(false);
    expect(await names()).toEqual(['N49E008', 'west']);
  });

  test('a second extract joins the first, whose original has gone, and no request fails meanwhile', async () => {
    rmSync(west, { recursive: true });
    let isImporting = true;
    const importing = add(givenFiles({ 'east.osm.pbf': roadExtract(49.5, 8.3, 8.6) })).finally(
      () => (isImporting = false),
    );
    while (isImporting) await server.client.routing.directions(along(49.5, 8.1, 8.3));
    await importing;

    expect((await server.client.routing.directions(along(49.5, 8.1, 8.6))).lengthKm).toBeCloseTo(36.1, 0);
    const installed = await server.client.maps.installed();
    expect(installed).toMatchObject({ regions: ['east', 'west'], bounds: [8.1, 49.5, 8.6, 49.5], isStarter: false });
    expect(kept('builds')).toEqual([installed.build]);
  });

  test('a cut, wrong or missing file is named, and leaves the old map serving and nothing behind', async () => {
    const before = await server.client.maps.installed();
    const bad = givenFiles({ 'east.osm.pbf': roadExtract(49.5, 8.3, 8.9).subarray(0, -9), 'page.html': '<p>' });
    for (const file of ['east.osm.pbf', 'page.html', 'gone.osm.pbf'].map((name) => path.join(bad, name))) {
      await expect(add(file)).rejects.toMatchObject({ code: 'BAD_FILE', message: expect.stringContaining(file) });
    }
    expect(await server.client.maps.installed()).toEqual(before);
    expect([kept('builds').length, kept('sources').length]).toEqual([1, 3]);
  });

  test('a build of another format is redone', async () => {
    await server.db.updateTable('mapBuilds').set({ format: 'older' }).execute();
    expect(await add()).toBe(true);
  });

  test('removing the last roads leaves no map, and an unknown name lists the known', async () => {
    await expect(removeMaps(server.installation, ['north'], quietly)).rejects.toThrow('east, N49E008, west');
    await removeMaps(server.installation, ['East', 'west'], quietly);
    await expect(server.client.routing.directions(along(49.5, 8.1, 8.3))).rejects.toMatchObject({
      code: 'OUTSIDE_MAP',
    });
    expect(kept('builds')).toEqual([]);
  });
});
