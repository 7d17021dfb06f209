import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { givenListedRoute } from '../testing/routes';
import { givenServer } from '../testing/startTestServer';
import { givenUser } from '../testing/users';

const server = givenServer();

test('the owner of a route hears once of each comment by someone else, until that driver is gone', async () => {
  const [ana, ben] = [await givenUser(server), await givenUser(server, { displayName: 'Ben' })];
  const routeId = await givenListedRoute(server.db, { source: 'user', ownerId: ana.id, listed: false });
  const comment = () => ({ id: randomUUID(), targetType: 'route', targetId: routeId, text: 'Lovely' });
  const inbox = async () => (await ana.client.notifications.list({})).items;

  const retried = comment();
  await ben.client.comments.add(retried);
  await ben.client.comments.add(retried);
  await ana.client.comments.add(comment());
  expect(await inbox()).toMatchObject([
    { event: { type: 'routeComment', routeId }, actor: { displayName: 'Ben' }, isRead: false },
  ]);

  const [{ position }] = await inbox();
  await ben.client.comments.add(comment());
  await ana.client.notifications.markRead({ position });
  expect((await inbox()).map(({ isRead }) => isRead)).toEqual([false, true]);

  await ben.client.profile.delete();
  expect(await inbox()).toEqual([]);
});
