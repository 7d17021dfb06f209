import { decodePolyline } from '@scenic/core/geo/polyline';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { describe, expect, test } from 'vitest';
import { readCatalogue } from '../catalogue/content';
import { publishRoutes } from '../catalogue/publish';
import { curatedRow } from '../catalogue/rows';
import { addMaps } from '../maps/maps';
import type { TestClient } from '../testing/client';
import { givenServer } from '../testing/startTestServer';

type Query = Parameters<TestClient['routes']['list']>[0];

describe.runIf(hasShared())('with the map of Andorra', () => {
  const server = givenServer({ maps: [sharedPath('maps/andorra')] });

  async function listAll(query: Query) {
    const pages = [await server.client.routes.list(query)];
    while (pages.at(-1)!.nextCursor)
      pages.push(await server.client.routes.list({ ...query, cursor: pages.at(-1)!.nextCursor! }));
    return pages.flatMap(({ items }) => items);
  }
  const curatedIds = async (query: Query) =>
    (await listAll(query)).filter(({ source }) => source === 'curated').map(({ id }) => id);

  test('navigable routes come first, the curated before the found, each by rank', async () => {
    const routes = await listAll({});
    const groups = routes.map(({ navigable, source }) => (navigable ? source : 'not installed'));
    expect(groups.filter((group, index) => group !== groups[index - 1])).toEqual(['curated', 'found', 'not installed']);
    expect([routes[0].id, routes.find(({ navigable }) => !navigable)!.id]).toEqual(['coll-d-ordino', 'stelvio-pass']);
  });

  test('acceptance 2: filters are OR within a group and AND across groups', async () => {
    const italian = await listAll({ country: 'it', difficulty: 'challenging' });
    expect(italian.map(({ id }) => id)).toContain('stelvio-pass');
    expect(italian.every(({ countries, difficulty }) => countries.includes('IT') && difficulty === 'challenging')).toBe(
      true,
    );
    const either = await curatedIds({ country: ['IT', 'CH'], roadType: 'mountainPass,coastal' });
    expect(either).toEqual(expect.arrayContaining(['stelvio-pass', 'furka-pass']));
    expect(either).not.toContain('chiantigiana');
    expect(await listAll({ country: 'AD', roadType: 'coastal' })).toEqual([]);
    expect((await server.client.routes.countries()).countries).toEqual(expect.arrayContaining(['AD', 'IT']));
  });

  test.each([
    ['CABUS', 'port-de-cabus'],
    ['ordino coll d’', 'coll-d-ordino'],
    ['schwarzwaldhochstrasse', 'schwarzwaldhochstrasse'],
    ['stilfser', 'stelvio-pass'],
    ['cs340 %', 'coll-d-ordino'],
  ])('a search for "%s" finds %s', async (q, id) => {
    expect(await curatedIds({ q })).toEqual([id]);
  });

  test('near me puts the nearest first, and a view keeps what reaches into it', async () => {
    const near = (await listAll({ lat: 42.5464, lng: 1.42 })).filter(({ navigable }) => navigable);
    const distances = near.map(({ distanceKm }) => distanceKm!);
    expect(near.find(({ id }) => id === 'port-de-cabus')!.distanceKm).toBe(0);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    expect(await curatedIds({ bounds: '1.71,42.53,1.73,42.55' })).toEqual(['port-d-envalira']);
    expect(await curatedIds({ bounds: '170,42,1.43,43' })).toContain('port-de-cabus');
    expect(await curatedIds({ bounds: '1,1,1,1' })).toEqual([]);
  });

  test('a resolved route has its line over the pass; one without a map has markers only', async () => {
    const ordino = await server.client.routes.get({ id: 'coll-d-ordino' });
    expect(ordino.directions!.highlights).toContainEqual(
      expect.objectContaining({ type: 'pass', name: "Coll d'Ordino" }),
    );
    expect(decodePolyline(ordino.overviewPolyline!).length).toBeLessThanOrEqual(300);

    const stelvio = await server.client.routes.get({ id: 'stelvio-pass', language: 'de' });
    expect(stelvio).toMatchObject({
      name: 'Stilfser Joch',
      navigable: false,
      directions: null,
      overviewPolyline: null,
      ascentM: null,
    });
    expect([stelvio.markers.length, stelvio.description]).toEqual([4, expect.stringContaining('Kehren')]);
  });

  test('ids and ratings outlive the next resolving of the catalogue', async () => {
    await server.db.updateTable('routes').set({ ratingAvg: 4, ratingCount: 1 }).execute();
    const before = await listAll({});
    await server.db.updateTable('activeMap').set({ catalogueHash: 'older' }).execute();
    expect(await addMaps(server.installation, {}, () => {})).toBe(false);
    expect(await listAll({})).toEqual(before);
  });

  test('paging gives each route once, a held one is left out, and one that has left the list keeps its link', async () => {
    const [entry] = await readCatalogue();
    const ids = Array.from({ length: 70 }, (_, index) => `twin-${String(index).padStart(2, '0')}`);
    const rows = ids.map((id) => curatedRow({ ...entry, id }, { status: 'mapNotInstalled' }));
    await publishRoutes(server.db, [...rows, curatedRow(entry, { status: 'heldBack', because: 'it is too long' })]);

    expect(await curatedIds({})).toEqual(ids);
    expect(await curatedIds({ lat: 42, lng: 1 })).toEqual(ids);
    expect((await server.client.routes.get({ id: 'coll-d-ordino' })).navigable).toBe(true);
  });
});
