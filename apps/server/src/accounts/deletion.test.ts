import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { givenScene, MARKS } from '../access/testing/scene';
import { givenPost } from '../feed/testing/givenPost';
import { sweepMedia } from '../media/sweep';
import { fetchAs, givenPhoto, picture, upload } from '../media/testing/photos';
import { givenServer } from '../testing/startTestServer';
import { givenUser, type TestUser } from '../testing/users';

const server = givenServer();

/** The tables, of any schema, in which some row holds one of the texts. */
async function tablesHolding(texts: string[]): Promise<string[]> {
  const { rows: tables } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') and tablename <> 'spatial_ref_sys'`.execute(server.db);
  const found: string[] = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.id(schemaname, tablename)} whole
      where whole::text like any(${texts.map((text) => `%${text}%`)}) limit 1`.execute(server.db);
    if (rows.length > 0) found.push(tablename);
  }
  return found;
}

/** Files and folders. */
async function pathsOf({ id }: TestUser): Promise<string[]> {
  const folder = path.join(server.services.settings.dataDir, 'media');
  return (await readdir(folder, { recursive: true })).filter((name) => name.includes(id));
}

const filesOf = async (user: TestUser) => (await pathsOf(user)).filter((name) => name.endsWith('.jpg'));

async function exportOf(user: TestUser): Promise<Record<string, string>> {
  const files = unzipSync(new Uint8Array(await (await fetchAs(server, user, '/me/export')).arrayBuffer()));
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]));
}

test('a deleted account leaves nothing in any table or in the media store', async () => {
  const { users, clubId, clubPost, meeting } = await givenScene(server);
  const { owner, member } = users;
  const displayName = 'Olga Unique';
  await owner.client.profile.update({ displayName });
  const theirs = await givenPost(server, member);
  const target = { targetType: 'post', targetId: theirs.id } as const;
  await Promise.all([
    givenPhoto(server, owner),
    expect(owner.client.clubs.join({ inviteCode: 'ZZZZZZZZ' })).rejects.toMatchObject({ code: 'NOT_FOUND' }),
    owner.client.feed.like({ id: theirs.id }),
    owner.client.comments.add({ id: randomUUID(), ...target, text: MARKS.writing }),
    owner.client.moderation.report({ ...target, reason: 'spam' }),
    owner.client.opinions.rate({ id: meeting.routeId, stars: 5 }),
    owner.client.opinions.addTag({ id: meeting.routeId, tag: 'twisty' }),
    member.client.moderation.report({ targetType: 'post', targetId: clubPost.id, reason: 'spam' }),
  ]);
  const traces = [owner.id, owner.email, displayName, MARKS.writing, MARKS.private];
  expect((await tablesHolding(traces)).length).toBeGreaterThan(15);
  expect(await filesOf(owner)).toHaveLength(6);

  await owner.client.profile.delete();
  await expect(owner.client.profile.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  expect((await member.client.feed.list({})).items).toMatchObject([{ id: theirs.id, likeCount: 0, commentCount: 0 }]);
  expect((await member.client.feed.list({ clubId })).items).toEqual([]);
  await expect.poll(() => tablesHolding(traces), { timeout: 20_000 }).toEqual([]);
  expect(await pathsOf(owner)).toEqual([]);
  expect(await filesOf(member)).toHaveLength(2);
});

test('what races a deletion is refused or deleted, and leaves nothing once the sweep has run', async () => {
  const [user, other] = await Promise.all([givenUser(server), givenUser(server)]);
  const { id } = await givenPost(server, other);
  const photoKeys = [await givenPhoto(server, user)];
  const bytes = await picture(1500, 1000).jpeg().toBuffer();
  const outcomes = await Promise.allSettled([
    upload(server, user, bytes),
    user.client.feed.create({ id: randomUUID(), photoKeys }),
    user.client.profile.delete(),
    user.client.feed.like({ id }),
  ]);
  for (const outcome of outcomes) if (outcome.status === 'rejected') expect(outcome.reason.code).toBe('UNAUTHORIZED');
  await server.db
    .updateTable('looseFiles')
    .set({ removeAt: new Date(0) })
    .execute();
  await sweepMedia.run(server.services, {});
  await expect.poll(() => tablesHolding([user.id]), { timeout: 20_000 }).toEqual([]);
  expect(await pathsOf(user)).toEqual([]);
});

test('the export holds every table with rows of the driver, and nothing of anyone else', async () => {
  const { users, clubPost } = await givenScene(server);
  const { owner, member, blocked } = users;
  const target = { targetType: 'post', targetId: clubPost.id } as const;
  await member.client.comments.add({ id: randomUUID(), ...target, text: 'By Marc' });
  await member.client.moderation.report({ ...target, reason: 'abuse' });
  const zones = Array.from({ length: 120 }, (_, at) => ({ ownerId: owner.id, lat: -1, lng: at }));
  await server.db.insertInto('privacyZones').values(zones).execute();

  const files = await exportOf(owner);
  const rowsOf = (table: string) => JSON.parse(files[`${table}.json`]) as Record<string, unknown>[];
  for (const table of await tablesHolding([owner.id])) {
    if (table !== 'reports') expect(rowsOf(table), table).not.toEqual([]);
  }
  expect(rowsOf('users')).toMatchObject([{ email: owner.email }]);
  expect(rowsOf('rsvps')).toMatchObject([{ user_id: owner.id }]);
  expect(rowsOf('privacy_zones').filter(({ lat }) => lat === -1)).toHaveLength(120);
  expect(rowsOf('reports')).toEqual([]);
  expect(Object.keys(files)).toContain(clubPost.photoKeys[0]);
  expect(Object.values(files).join()).not.toMatch(new RegExp(`By Marc|${member.email}`));
  expect((await exportOf(blocked))['blocks.json']).not.toContain(owner.id);
});
