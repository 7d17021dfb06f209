import { randomUUID } from 'node:crypto';
import { spellInviteCode } from '@scenic/core/clubs/inviteCode';
import { expect, test } from 'vitest';
import { givenServer } from '../testing/startTestServer';
import { givenUser } from '../testing/users';
import { givenClub } from './testing/givenClub';

const server = givenServer();
const refused = (code: string) => ({ code });

test('a code forgives case, spaces and hyphens, and its link works too', async () => {
  const { clubId, inviteCode } = await givenClub(server);
  expect(inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  for (const typed of [
    ` ${spellInviteCode(inviteCode).toLowerCase()}\n`,
    `Come! https://a.b/app/join/${inviteCode}.`,
  ]) {
    const { client } = await givenUser(server);
    expect(await client.clubs.join({ inviteCode: typed })).toMatchObject({ id: clubId, inviteCode: null });
  }
});

test('an outsider finds no club, and a member cannot do the owner’s jobs', async () => {
  const { clubId, member, second } = await givenClub(server);
  const { clubs } = (await givenUser(server)).client;
  for (const call of [clubs.get, clubs.members, clubs.leave, clubs.regenerateCode]) {
    await expect(call({ clubId })).rejects.toMatchObject(refused('NOT_FOUND'));
  }
  for (const call of [member.client.clubs.removeMember, member.client.clubs.transfer]) {
    await expect(call({ clubId, userId: second.id })).rejects.toMatchObject(refused('FORBIDDEN'));
  }
});

test('a removed member needs a new code, and a new code ends the old one', async () => {
  const { clubId, inviteCode, owner, member } = await givenClub(server);
  await owner.client.clubs.removeMember({ clubId, userId: member.id });
  await expect(member.client.clubs.join({ inviteCode })).rejects.toMatchObject(refused('NOT_FOUND'));
  const renewed = await owner.client.clubs.regenerateCode({ clubId });
  await expect(member.client.clubs.join({ inviteCode })).rejects.toMatchObject(refused('NOT_FOUND'));
  expect(await member.client.clubs.join(renewed)).toMatchObject({ memberCount: 3 });
});

test('guesses are limited', async () => {
  const { inviteCode } = await givenClub(server);
  const { clubs } = (await givenUser(server)).client;
  await Promise.allSettled(Array.from({ length: 10 }, () => clubs.invitation({ inviteCode: 'AAAAAAAA' })));
  await expect(clubs.join({ inviteCode })).rejects.toMatchObject(refused('TOO_MANY_REQUESTS'));
});

test('an owner leaves only after a transfer, and deletes only when alone', async () => {
  const { clubId, owner, member, second } = await givenClub(server);
  await expect(owner.client.clubs.leave({ clubId })).rejects.toMatchObject(refused('CONFLICT'));
  await expect(owner.client.clubs.delete({ clubId })).rejects.toMatchObject(refused('CONFLICT'));
  await owner.client.clubs.transfer({ clubId, userId: second.id });
  await owner.client.clubs.leave({ clubId });
  await member.client.clubs.leave({ clubId });
  await second.client.clubs.delete({ clubId });
  expect(await second.client.clubs.list()).toEqual({ items: [] });
});

test('double taps found one club and add one member', async () => {
  const [owner, joiner] = [await givenUser(server), await givenUser(server)];
  const fields = { id: randomUUID(), name: 'Twice' };
  const [{ inviteCode }] = await Promise.all([1, 2].map(() => owner.client.clubs.create(fields)));
  await Promise.all([1, 2, 3].map(() => joiner.client.clubs.join({ inviteCode: inviteCode! })));
  expect((await owner.client.clubs.list()).items).toMatchObject([{ memberCount: 2, inviteCode }]);
});

test('a deleted owner’s club goes to who joined first, and ends with its last member', async () => {
  const { clubId, owner, member, second } = await givenClub(server);
  await owner.client.profile.delete();
  expect(await second.client.clubs.get({ clubId })).toMatchObject({ ownerId: member.id, memberCount: 2 });
  await Promise.all([member, second].map(({ client }) => client.profile.delete()));
  expect(await server.db.selectFrom('clubs').select('id').where('id', '=', clubId).execute()).toEqual([]);
});

test.each(['owner', 'second'] as const)('a transfer that races the %s’s deletion leaves one owner', async (who) => {
  for (let round = 0; round < 3; round++) {
    const club = await givenClub(server);
    const { clubId, owner, member, second } = club;
    const transfer = owner.client.clubs.transfer({ clubId, userId: second.id }).catch(({ code }) => String(code));
    await club[who].client.profile.delete();
    expect(await transfer).not.toBe('INTERNAL_SERVER_ERROR');
    const { items } = await member.client.clubs.members({ clubId });
    expect(items.map(({ role }) => role)).toEqual(['owner', 'member']);
  }
});
