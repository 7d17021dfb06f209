import { randomUUID } from 'node:crypto';
import { measureLine, nearestOnLine } from '@scenic/core/geo/line';
import { distanceM, moveToward, offsetByM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { directionsAlong } from '@scenic/core/testing/directionsAlong';
import { describe, expect, test } from 'vitest';
import { givenListedRoute } from '../testing/routes';
import { givenServer } from '../testing/startTestServer';
import { givenUser } from '../testing/users';

const server = givenServer();
const home = { lat: 42.5, lng: 1.5 };
const notFound = { code: 'NOT_FOUND' };

async function givenPlanned({ client }, headingDeg = 90, start = home) {
  const directions = directionsAlong([start, moveToward(start, headingDeg, 100), moveToward(start, headingDeg, 8000)]);
  const { id } = await client.library.create({ id: randomUUID(), name: 'From 5 Home Street', directions });
  return { id, directions };
}

const comment = (targetId, text = 'Lovely') => ({ id: randomUUID(), targetType: 'route', targetId, text });
const commentsOn = async (client, targetId) => (await client.comments.list({ targetType: 'route', targetId })).items;

describe('saved routes', () => {
  test('a planned route comes back as it was, and a retry saves it once', async () => {
    const ana = await givenUser(server);
    const { id, directions } = await givenPlanned(ana);
    await ana.client.library.create({ id, name: 'Again', directions });
    expect((await ana.client.routes.get({ id })).directions).toEqual(directions);
    expect((await ana.client.library.list({})).items).toMatchObject([{ id, source: 'user', isPublic: false }]);
  });

  test('a private route is not found by anyone else, on any path', async () => {
    const [ana, ben] = [await givenUser(server), await givenUser(server)];
    const { id, directions } = await givenPlanned(ana);
    const reads = (client) => [
      () => client.routes.get({ id }),
      () => client.library.ties({ id }),
      () => client.opinions.get({ id }),
      () => commentsOn(client, id),
    ];
    const { library, opinions, comments } = ben.client;
    for (const call of [
      ...reads(server.client),
      ...reads(ben.client),
      ...[library.save, library.delete, library.previewShared, library.unpublish].map((act) => () => act({ id })),
      ...[library.rename, library.publish].map((act) => () => act({ id, name: 'Mine now' })),
      () => opinions.rate({ id, stars: 1 }),
      () => opinions.addTag({ id, tag: 'mine' }),
      () => comments.add(comment(id)),
    ]) {
      await expect(call()).rejects.toMatchObject(notFound);
    }
    await expect(library.create({ id, name: 'Mine now', directions })).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  test('saving a curated route freezes one copy, which outlives its map', async () => {
    const { client } = await givenUser(server);
    const id = await givenListedRoute(server.db);
    const original = await client.routes.get({ id });
    const [first, second] = await Promise.all([client.library.save({ id }), client.library.save({ id })]);
    expect(second).toEqual(first);
    expect((await client.library.ties({ id })).savedId).toBe(first.id);

    await server.db.updateTable('routes').set({ directions: null, navigable: false }).where('id', '=', id).execute();
    await client.library.rename({ id: first.id, name: 'Sunday' });
    expect(await client.routes.get(first)).toMatchObject({ name: 'Sunday', directions: original.directions });
    await client.library.delete(first);
    expect((await client.library.list({})).items).toEqual([]);
    expect((await client.routes.get({ id })).name).toBe(original.name);
  });

  test('the list pages through all of them, newest first', async () => {
    const ana = await givenUser(server);
    const ids = [];
    for (let i = 0; i < 32; i++) ids.unshift((await givenPlanned(ana)).id);
    const first = await ana.client.library.list({});
    const second = await ana.client.library.list({ cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
  });

  test.each(['ab', 'x'.repeat(81)])('the name %j is refused', async (name) => {
    const ana = await givenUser(server);
    const { id } = await givenPlanned(ana);
    await expect(ana.client.library.rename({ id, name })).rejects.toMatchObject({ data: { field: 'name' } });
  });
});

describe('a public route', () => {
  test('opens by its link as it was previewed, stays out of Discover, and goes when it is withdrawn', async () => {
    const ana = await givenUser(server, { displayName: 'Ana' });
    const { id } = await givenPlanned(ana);
    const preview = await ana.client.library.previewShared({ id, keepEnd: true });
    const { publicId } = await ana.client.library.publish({ id, name: 'To the summit', keepEnd: true });

    const seen = await server.client.routes.get({ id: publicId });
    expect(seen.directions).toEqual(preview.directions);
    expect(JSON.stringify([seen, preview.name])).not.toContain('Home');
    expect(seen.directions.waypoints.at(-1).name).toBe('The Summit');
    expect((await server.client.library.ties({ id: publicId })).author.displayName).toBe('Ana');
    expect((await server.client.routes.list({ q: 'summit' })).items).toEqual([]);
    await expect(server.client.routes.get({ id })).rejects.toMatchObject(notFound);

    await ana.client.library.unpublish({ id });
    await expect(server.client.routes.get({ id: publicId })).rejects.toMatchObject(notFound);
  });

  test('goes with its route, and with its owner', async () => {
    const ana = await givenUser(server);
    for (const remove of [ana.client.library.delete, () => ana.client.profile.delete()]) {
      const { id } = await givenPlanned(ana);
      const { publicId } = await ana.client.library.publish({ id, name: 'Shared' });
      await remove({ id });
      await expect(server.client.routes.get({ id: publicId })).rejects.toMatchObject(notFound);
    }
  });

  test('F4: twenty routes from home show nothing within 300 m of it, and their ends circle another place', async () => {
    const ana = await givenUser(server);
    const starts = [];
    for (let i = 0; i < 20; i++) {
      const { id } = await givenPlanned(ana, i * 18, moveToward(home, i * 77, 15));
      const { publicId } = await ana.client.library.publish({ id, name: 'Shared' });
      const { directions, overviewPolyline, markers } = await server.client.routes.get({ id: publicId });
      for (const points of [decodePolyline(directions.polyline), decodePolyline(overviewPolyline), markers]) {
        expect(nearestOnLine(measureLine(points), home).offM).toBeGreaterThan(300);
      }
      starts.push(markers[0]);
    }
    const spreadM = (centre) => {
      const radii = starts.map((start) => distanceM(start, centre));
      return Math.max(...radii) - Math.min(...radii);
    };
    const grid = Array.from({ length: 61 * 61 }, (_, i) =>
      offsetByM(home, (i % 61) * 10 - 300, Math.floor(i / 61) * 10 - 300),
    );
    const fitted = grid.reduce((a, b) => (spreadM(b) < spreadM(a) ? b : a));
    expect(distanceM(fitted, home)).toBeGreaterThan(100);
  });
});

describe('opinions', () => {
  test('each driver has one rating, and the average follows changes, double taps and deleted accounts', async () => {
    const [ana, ben] = [await givenUser(server), await givenUser(server)];
    const id = await givenListedRoute(server.db);
    const standing = () => server.client.routes.get({ id });
    expect(await standing()).toMatchObject({ ratingAvg: null, ratingCount: 0 });

    await ana.client.opinions.rate({ id, stars: 1 });
    await Promise.all(
      [ana, ana, ben, ben].map((user) => user.client.opinions.rate({ id, stars: user === ana ? 5 : 4 })),
    );
    expect(await standing()).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
    expect((await ben.client.opinions.get({ id })).myStars).toBe(4);

    await ben.client.profile.delete();
    expect(await standing()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
    await ana.client.opinions.rate({ id, stars: null });
    expect(await standing()).toMatchObject({ ratingAvg: null, ratingCount: 0 });
  });

  test('tags count drivers, however each spells them', async () => {
    const [ana, ben] = [await givenUser(server), await givenUser(server)];
    const id = await givenListedRoute(server.db);
    for (const tag of ['Sunset', 'sunset', 'bumpy']) await ana.client.opinions.addTag({ id, tag });
    await ben.client.opinions.addTag({ id, tag: ' #SUNSET ' });
    await ben.client.opinions.removeTag({ id, tag: 'bumpy' });
    expect((await ben.client.opinions.get({ id })).tags).toEqual([
      { tag: 'sunset', count: 2, isMine: true },
      { tag: 'bumpy', count: 1, isMine: false },
    ]);
    for (const tag of ['x', 'x'.repeat(25)]) {
      await expect(ana.client.opinions.addTag({ id, tag })).rejects.toMatchObject({ data: { field: 'tag' } });
    }
  });

  test('a comment is stored once and as written, and only its author deletes it', async () => {
    const [ana, ben] = [await givenUser(server, { displayName: 'Ana' }), await givenUser(server)];
    const id = await givenListedRoute(server.db);
    const written = comment(id, `<b>'; drop table routes; --\n🏍`);
    await Promise.all([ana.client.comments.add(written), ana.client.comments.add(written)]);
    await expect(ben.client.comments.add(written)).rejects.toMatchObject({ code: 'CONFLICT' });
    await expect(ben.client.comments.delete(written)).rejects.toMatchObject(notFound);
    expect(await commentsOn(server.client, id)).toMatchObject([{ text: written.text, author: { displayName: 'Ana' } }]);

    for (const text of [' ', 'x'.repeat(501)]) {
      await expect(ana.client.comments.add(comment(id, text))).rejects.toMatchObject({ data: { field: 'text' } });
    }
    await ana.client.comments.delete(written);
    expect(await commentsOn(server.client, id)).toEqual([]);
  });
});
