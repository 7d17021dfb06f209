import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { givenScene, MARKS } from '../access/testing/scene';
import { reportsCommand } from '../cli/reports';
import { givenServer } from '../testing/startTestServer';
import { listReports } from './reports';

const server = givenServer({ env: { SCENIC_OPERATOR_EMAIL: 'staff@example.com' } });

/** Gives the lines that `scenic reports` prints. */
async function reports(...args: string[]): Promise<string[]> {
  const { dataDir, DATABASE_URL } = server.services.settings;
  vi.stubEnv('DATABASE_URL', DATABASE_URL);
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await reportsCommand().parseAsync([...args, '--data', dataDir], { from: 'user' });
  const lines = log.mock.calls.map(([line]) => String(line));
  log.mockRestore();
  return lines;
}

test('anyone can read how to reach the operator', async () => {
  expect(await server.client.moderation.operator()).toEqual({ name: null, email: 'staff@example.com' });
});

test('members report what they can see, and staff list, dismiss and remove it, or delete its author', async () => {
  const { users, clubId, clubPost, commentId, messageId, groupDriveId } = await givenScene(server);
  const { owner, member, outsider } = users;
  const inClub = [
    { targetType: 'comment', targetId: commentId },
    { targetType: 'message', targetId: messageId },
    { targetType: 'groupDrive', targetId: groupDriveId },
    { targetType: 'route', targetId: clubPost.routeId! },
    { targetType: 'post', targetId: clubPost.id },
  ] as const;
  for (const target of [...inClub, { targetType: 'user', targetId: randomUUID() } as const]) {
    await expect(outsider.client.moderation.report({ ...target, reason: 'spam' })).rejects.toThrow('no such');
  }
  for (const target of [...inClub, { targetType: 'user', targetId: owner.id } as const]) {
    await member.client.moderation.report({ ...target, reason: 'abuse' });
  }

  const lines = await reports();
  expect(lines).toHaveLength(6);
  expect(lines[0]).toContain(`abuse\tcomment\t"Olga"\t"${MARKS.club}`);
  const [comment, message, , , post, user] = lines.map((line) => line.split('\t')[0]);

  await reports(comment, 'dismiss');
  expect((await member.client.feed.get({ id: clubPost.id })).commentCount).toBe(1);
  await reports(message, 'remove');
  expect((await member.client.chat.history({ clubId })).items).toEqual([]);
  await reports(user, 'remove');
  expect((await owner.client.profile.get()).displayName).toMatch(/^Driver \d+$/);
  await expect(reports(user, 'remove')).rejects.toThrow('no open report');
  await reports(post, 'delete-author');
  await expect(owner.client.profile.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  expect(await listReports(server.db)).toEqual([]);
});

test('a tag, a club’s name and its challenge can be reported and removed', async () => {
  const { users, clubId, clubPost } = await givenScene(server);
  const { owner, member, outsider } = users;
  const route = { id: clubPost.routeId! };
  const challengeId = randomUUID();
  const fields = { title: 'Rude title', type: 'distance', target: 10, days: 7, isCompetition: false } as const;
  await owner.client.challenges.create({ id: challengeId, clubId, ...fields });
  for (const user of [owner, member]) await user.client.opinions.addTag({ ...route, tag: 'rude' });
  const { othersTags } = await member.client.opinions.get(route);
  const rude = othersTags.find(({ tag }) => tag === 'rude')!;
  expect(rude.author.id).toBe(owner.id);

  for (const target of [
    { targetType: 'tag', targetId: rude.id },
    { targetType: 'club', targetId: clubId },
    { targetType: 'challenge', targetId: challengeId },
  ] as const) {
    await expect(outsider.client.moderation.report({ ...target, reason: 'abuse' })).rejects.toThrow('no such');
    await member.client.moderation.report({ ...target, reason: 'abuse' });
  }
  for (const { id, authorId } of await listReports(server.db)) {
    expect(authorId).toBe(owner.id);
    await reports(String(id), 'remove');
  }

  expect((await member.client.opinions.get(route)).tags.map(({ tag }) => tag)).not.toContain('rude');
  expect(await member.client.clubs.get({ clubId })).toMatchObject({ name: 'Club', description: '' });
  expect((await member.client.challenges.list()).items.map(({ id }) => id)).not.toContain(challengeId);
});
