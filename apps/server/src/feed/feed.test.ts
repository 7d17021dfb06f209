import { randomUUID } from 'node:crypto';
import { distanceM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { expect, test } from 'vitest';
import { givenClub } from '../clubs/testing/givenClub';
import { givenPhoto } from '../media/testing/photos';
import { listReports, removeReported } from '../moderation/reports';
import { givenListedRoute } from '../testing/routes';
import { givenServer } from '../testing/startTestServer';
import { givenUser, type TestUser } from '../testing/users';
import { FROM_HOME, givenPost, HOME } from './testing/givenPost';

const server = givenServer();
const NOT_FOUND = { code: 'NOT_FOUND' };

const idsSeenBy = async ({ client }: TestUser, query = {}) => (await client.feed.list(query)).items.map(({ id }) => id);
const on = (targetId: string) => ({ targetType: 'post', targetId }) as const;

test('a post needs a photo or a route, and at most 6 photos and 500 characters', async () => {
  const user = await givenUser(server);
  const key = await givenPhoto(server, user);
  for (const bad of [{ photoKeys: [] }, { photoKeys: Array<string>(7).fill(key) }, { caption: 'x'.repeat(501) }]) {
    await expect(givenPost(server, user, bad)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  }
  expect(await idsSeenBy(user, { authorId: user.id })).toEqual([]);
});

test('pages neither repeat nor skip a post while new ones arrive', async () => {
  const { clubId, owner } = await givenClub(server);
  const routeId = await givenListedRoute(server.db);
  const post = async () => (await owner.client.feed.create({ id: randomUUID(), clubId, routeId })).id;
  const ids: string[] = [];
  while (ids.length < 22) ids.unshift(await post());
  const first = await owner.client.feed.list({ clubId });
  await post();
  const second = await idsSeenBy(owner, { clubId, cursor: first.nextCursor });
  expect([...first.items.map(({ id }) => id), ...second]).toEqual(ids);
});

test('double taps on send, like and comment each count once, and the author is told once', async () => {
  const [author, fan] = await Promise.all([givenUser(server), givenUser(server)]);
  const thrice = (tap: () => Promise<unknown>) => Promise.all([tap(), tap(), tap()]);
  const id = randomUUID();
  const photoKeys = [await givenPhoto(server, author), await givenPhoto(server, author)];
  await thrice(() => author.client.feed.create({ id, photoKeys, line: FROM_HOME }));
  await Promise.all([thrice(() => fan.client.feed.like({ id })), thrice(() => author.client.feed.like({ id }))]);
  const comment = { id: randomUUID(), ...on(id), text: 'Lovely' };
  await thrice(() => fan.client.comments.add(comment));
  expect((await fan.client.feed.list({ authorId: author.id })).items).toMatchObject([
    { id, photoKeys, likeCount: 2, isLiked: true, commentCount: 1 },
  ]);
  expect((await author.client.notifications.list({})).items).toMatchObject([{ event: { postId: id } }]);
  await thrice(() => fan.client.feed.unlike({ id }));
  expect((await author.client.feed.get({ id })).likeCount).toBe(1);
  await expect(givenPost(server, fan, { id })).rejects.toMatchObject({ code: 'CONFLICT' });
});

test('F4: a private route is posted as the previewed copy, for the club alone, and goes with its post', async () => {
  const { clubId, owner, member } = await givenClub(server);
  const outsider = await givenUser(server);
  const routeId = randomUUID();
  await owner.client.library.create({ id: routeId, name: 'From 12 Home Street', directions: FROM_HOME });
  const { trim } = await owner.client.feed.previewRoute({ routeId });
  const post = await givenPost(server, owner, { clubId, routeId });
  const id = post.routeId!;

  const copy = await member.client.routes.get({ id });
  expect(copy.directions?.polyline).toBe(trim?.shared.polyline);
  expect(distanceM(decodePolyline(copy.directions!.polyline)[0], HOME)).toBeGreaterThanOrEqual(300);
  expect(JSON.stringify([copy, await member.client.feed.list({ clubId })])).not.toMatch(`Home Street`);
  await expect(member.client.routes.get({ id: routeId })).rejects.toMatchObject(NOT_FOUND);
  await expect(outsider.client.routes.get({ id })).rejects.toMatchObject(NOT_FOUND);
  await expect(givenPost(server, member, { routeId: id })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  expect(await idsSeenBy(member)).not.toContain(post.id);
  expect(await idsSeenBy(outsider, { authorId: owner.id })).toEqual([]);

  await owner.client.feed.delete({ id: post.id });
  await expect(owner.client.routes.get({ id })).rejects.toMatchObject(NOT_FOUND);
});

test('a saved route from Discover is posted as the original, untrimmed', async () => {
  const user = await givenUser(server);
  const id = await givenListedRoute(server.db);
  const saved = await user.client.library.save({ id });
  expect((await givenPost(server, user, { routeId: saved.id })).routeId).toBe(id);
});

test('a block hides posts and comments both ways, until it is taken back', async () => {
  const [anna, bert, host] = await Promise.all([givenUser(server), givenUser(server), givenUser(server)]);
  const [hers, his, shared] = await Promise.all([anna, bert, host].map((user) => givenPost(server, user)));
  for (const { client } of [anna, bert]) await client.comments.add({ id: randomUUID(), ...on(shared.id), text: 'Hi' });
  await anna.client.moderation.block({ userId: bert.id });
  expect(await idsSeenBy(anna)).not.toContain(his.id);
  expect(await idsSeenBy(bert)).not.toContain(hers.id);
  for (const { id, client } of [anna, bert]) {
    expect((await client.comments.list(on(shared.id))).items).toMatchObject([{ author: { id } }]);
    expect((await client.feed.get({ id: shared.id })).commentCount).toBe(1);
  }
  expect((await bert.client.moderation.blocked()).items).toEqual([]);
  await anna.client.moderation.unblock({ userId: bert.id });
  expect(await idsSeenBy(bert)).toContain(hers.id);
});

test('staff see each report once, and removing the post closes all of them', async () => {
  const [author, ...readers] = await Promise.all([givenUser(server), givenUser(server), givenUser(server)]);
  const { id } = await givenPost(server, author, { caption: 'Cheap tyres' });
  for (const { client } of [...readers, readers[0]]) await client.moderation.report({ ...on(id), reason: 'spam' });
  const report = { authorId: author.id, reason: 'spam', excerpt: expect.stringContaining('Cheap tyres') };
  expect(await listReports(server.db)).toMatchObject([report, report]);
  await removeReported(server.db, on(id));
  expect(await listReports(server.db)).toEqual([]);
  await expect(author.client.feed.get({ id })).rejects.toMatchObject(NOT_FOUND);
});
