import { Refusal } from '@scenic/core/api/errors';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { NoReply } from '../api/failure';
import { defineTable } from '../storage/table';
import { EntrySchema, type NewEntry } from './entry';
import { Outbox, type OutboxPorts } from './Outbox';

vi.mock('../storage/rows', () => import('../testing/memoryRows'));

const table = defineTable({ name: 'outbox', version: 1, schema: EntrySchema });
const CLUB = '6f1d2c3e-0000-4000-8000-000000000001';

const post = (id: string, photoIds = [`${id}-photo`]): NewEntry => ({
  ...{ type: 'post', id, caption: '', photoIds, clubId: CLUB },
  ...{ keepStart: false, keepEnd: false, labels: {} },
});
const comment = (id: string): NewEntry => ({
  type: 'comment',
  id,
  target: { targetType: 'route', targetId: 'a-pass' },
  text: 'Open again',
});

async function startApp({ userId = 'ana', isOnline = true } = {}) {
  const device = { userId, isOnline };
  const ports = {
    table,
    userId: () => device.userId,
    isOnline: () => device.isOnline,
    upload: vi.fn<OutboxPorts['upload']>(async (id) => `key-of-${id}`),
    deliver: vi.fn<OutboxPorts['deliver']>(async () => {}),
    forgetPhoto: vi.fn<OutboxPorts['forgetPhoto']>(async () => {}),
    onDraft: vi.fn(),
  };
  const outbox = new Outbox(ports);
  await outbox.load();
  const delivered = () => ports.deliver.mock.calls.map(([{ id }]) => id);
  return { ...ports, device, outbox, delivered };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(async () => {
  vi.useRealTimers();
  await table.clear();
});

test('what is queued offline survives a restart, and goes out once, in order', async () => {
  const offline = await startApp({ isOnline: false });
  for (const entry of [post('z'), comment('a')]) await offline.outbox.add(entry);
  await offline.outbox.flush();
  expect(offline.upload).not.toHaveBeenCalled();

  const { outbox, deliver, delivered, forgetPhoto } = await startApp();
  await Promise.all([outbox.flush(), outbox.flush()]);
  expect(delivered()).toEqual(['z', 'a']);
  expect(deliver.mock.calls[0][1]).toEqual(['key-of-z-photo']);
  expect(forgetPhoto.mock.calls).toEqual([['z-photo']]);
  expect(await table.list()).toEqual([]);
});

test('an upload is retried 3 times, then the post stays queued and later sends only what is missing', async () => {
  const { outbox, upload, delivered } = await startApp();
  upload.mockResolvedValueOnce('first-key');
  for (let tries = 0; tries < 4; tries++) upload.mockRejectedValueOnce(new NoReply('timeout'));
  await outbox.add(post('a', ['first', 'second']));
  await vi.advanceTimersByTimeAsync(30_000);
  expect(upload.mock.calls.flat()).toEqual(['first', 'second', 'second', 'second', 'second']);
  expect(await table.list()).toMatchObject([{ id: 'a', isDraft: false }]);

  await vi.advanceTimersByTimeAsync(60_000);
  expect(upload).toHaveBeenCalledTimes(6);
  expect(delivered()).toEqual(['a']);
});

test('a post that is refused for good becomes a draft for the same club, and holds nothing up', async () => {
  const { outbox, deliver, delivered, forgetPhoto, onDraft } = await startApp();
  deliver.mockRejectedValueOnce(new Refusal('NOT_FOUND', 'There is no such club'));
  await outbox.add(post('a'));
  await outbox.add(comment('b'));
  await outbox.flush();
  expect(delivered()).toEqual(['a', 'b']);
  expect(await table.list()).toMatchObject([{ id: 'a', isDraft: true, clubId: CLUB }]);
  expect(onDraft).toHaveBeenCalledOnce();
  expect(forgetPhoto).not.toHaveBeenCalled();
});

test.each(['UNAUTHORIZED', 'TOO_MANY_REQUESTS', 'DATABASE_UNAVAILABLE'] as const)(
  '%s leaves it queued',
  async (code) => {
    const { outbox, deliver } = await startApp();
    deliver.mockRejectedValue(new Refusal(code, 'Not now'));
    await outbox.add(comment('a'));
    await outbox.flush();
    expect(await table.list()).toMatchObject([{ id: 'a', isDraft: false }]);
  },
);

test('nothing goes out under another account, even if it signs in during an upload', async () => {
  const { outbox, device, upload, delivered } = await startApp();
  upload.mockImplementationOnce(async () => {
    device.userId = 'bert';
    return 'key';
  });
  await outbox.add(post('a'));
  await outbox.flush();
  expect(delivered()).toEqual([]);
  device.userId = 'ana';
  await outbox.flush();
  expect(delivered()).toEqual(['a']);
});

test('a deleted account leaves nothing queued', async () => {
  const { outbox, device, forgetPhoto } = await startApp({ isOnline: false });
  await outbox.add(post('hers'));
  device.userId = 'bert';
  await outbox.add(post('his'));
  await outbox.removeAllOf('ana');
  expect(await table.list()).toMatchObject([{ id: 'his' }]);
  expect(forgetPhoto.mock.calls).toEqual([['hers-photo']]);
});
