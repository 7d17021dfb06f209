import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { givenClub } from '../clubs/testing/givenClub';
import { listenOnLan } from '../http/lan';
import { block } from '../moderation/blocks';
import { listen } from '../realtime/testing/listen';
import { givenServer } from '../testing/startTestServer';
import type { TestUser } from '../testing/users';

const server = givenServer();
const say = ({ client }: TestUser, clubId: string, text: string) =>
  client.chat.send({ id: randomUUID(), clubId, text });
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 15_000 });

test('parallel messages are numbered without a gap, a double tap sends one, and pages hold them all', async () => {
  const { clubId, owner, member, second } = await givenClub(server);
  const twice = { id: randomUUID(), clubId, text: 'Twice' };
  await Promise.all([
    ...[1, 2].map(() => owner.client.chat.send(twice)),
    ...Array.from({ length: 44 }, (_, i) => say(i % 2 ? member : second, clubId, `Message ${i}`)),
  ]);
  const latest = await owner.client.chat.history({ clubId });
  const older = await owner.client.chat.history({ clubId, cursor: latest.nextCursor! });
  const numbers = [...latest.items, ...older.items].map(({ number }) => number);
  expect(numbers).toEqual(Array.from({ length: 45 }, (_, i) => 45 - i));
});

test('unread counts follow what was read, and cannot run ahead of the chat', async () => {
  const { clubId, owner, member } = await givenClub(server);
  const unread = async () => (await member.client.clubs.get({ clubId })).unreadCount;
  await say(owner, clubId, 'One');
  await say(member, clubId, 'My own');
  await say(owner, clubId, 'Two');
  expect(await unread()).toBe(2);
  await member.client.chat.markRead({ clubId, number: 1e12 });
  await member.client.chat.markRead({ clubId, number: 1 });
  await say(owner, clubId, 'Three');
  expect(await unread()).toBe(1);
});

test('a message is deleted by its author or the owner, and by nobody else', async () => {
  const { clubId, owner, member, second } = await givenClub(server);
  const { id } = await say(member, clubId, 'Oops');
  await expect(second.client.chat.delete({ clubId, id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await owner.client.chat.delete({ clubId, id });
  expect((await member.client.chat.history({ clubId })).items).toEqual([]);
});

test('the open socket of a removed or blocked member hears nothing more', async () => {
  const { clubId, owner, member, second } = await givenClub(server);
  const [removed, blocked] = [await listen(server.url, member.token), await listen(server.url, second.token)];
  await say(owner, clubId, 'Before');
  await owner.client.clubs.removeMember({ clubId, userId: member.id });
  await block(server.db, owner.id, second.id);
  await say(owner, clubId, 'Secret');
  await owner.client.clubs.update({ clubId, name: 'Renamed' });

  // A socket keeps its order, so once this has come, nothing earlier is still on its way.
  const own = await member.client.clubs.create({ name: 'Another club' });
  await say(member, own.id, 'After');
  await say(second, clubId, 'After');
  await eventually(() => [removed, blocked].forEach(({ texts }) => expect(texts).toEqual(['Before', 'After'])));
  expect(removed.changes).toEqual([clubId]);
  expect((await second.client.chat.history({ clubId })).items.map(({ text }) => text)).toEqual(['After']);
  await expect(member.client.chat.history({ clubId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('sign-out and deletion close a socket, and it opens for no guest', async () => {
  const { member, second } = await givenClub(server);
  const listeners = [await listen(server.url, member.token), await listen(server.url, second.token)];
  await member.client.auth.signOut();
  await second.client.profile.delete();
  await eventually(() => expect(listeners.map(({ socket }) => socket.connected)).toEqual([false, false]));
  for (const token of [member.token, undefined])
    await expect(listen(server.url, token)).rejects.toThrow('UNAUTHORIZED');
});

test('a phone on the local network gets its messages over HTTPS', async () => {
  const { dataDir } = server.services.settings;
  const lan = await listenOnLan(server.app.server, { host: '127.0.0.1', port: 0, addresses: ['127.0.0.1'], dataDir });
  onTestFinished(lan.close);
  const { clubId, owner, member } = await givenClub(server);
  const { texts } = await listen(
    lan.urls[0],
    member.token,
    await readFile(path.join(dataDir, 'lan-certificate.pem'), 'utf8'),
  );
  await say(owner, clubId, 'Over TLS');
  await eventually(() => expect(texts).toEqual(['Over TLS']));
});
