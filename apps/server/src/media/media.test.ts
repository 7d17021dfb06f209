import { randomUUID } from 'node:crypto';
import { PHOTO_LIMITS } from '@scenic/core/media/contract';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { givenPost } from '../feed/testing/givenPost';
import { givenServer } from '../testing/startTestServer';
import { givenUser } from '../testing/users';
import { fileOf } from './store';
import { sweepMedia } from './sweep';
import { fetchAs, givenPhoto, picture, upload } from './testing/photos';

const server = givenServer();

test('a photo is stored upright, in two sizes, without its position or camera', async () => {
  const user = await givenUser(server);
  const exif = { IFD0: { Make: 'Secretcam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 30/1 0/1' } };
  const key = await givenPhoto(
    server,
    user,
    picture(3000, 1500).withExif(exif).withMetadata({ orientation: 6 }).jpeg(),
  );
  expect(key).toMatch(new RegExp(`^posts/${user.id}/[0-9a-f-]{36}\\.jpg$`));
  const read = async (query: string) => {
    const reply = await fetchAs(server, user, `/media/${key}${query}`);
    const { format, width, height, exif } = await sharp(await reply.arrayBuffer()).metadata();
    return { format, width, height, exif };
  };
  expect(await read('')).toEqual({ format: 'jpeg', width: 1024, height: 2048, exif: undefined });
  expect(await read('?size=feed')).toEqual({ format: 'jpeg', width: 540, height: 1080, exif: undefined });
});

test('sending an id again, also at once, gives the same key and keeps the first picture', async () => {
  const user = await givenUser(server);
  const id = randomUUID();
  const first = await picture(40, 30).png().toBuffer();
  const replies = await Promise.all([upload(server, user, first, id), upload(server, user, first, id)]);
  replies.push(await upload(server, user, await picture(10, 10).webp().toBuffer(), id));
  const key = `posts/${user.id}/${id}.jpg`;
  for (const reply of replies) expect(await reply.json()).toEqual({ key });
  expect((await sharp(await server.services.media.getBytes(key)).metadata()).width).toBe(40);
});

test('what is no whole picture, or too large a one, is refused with the cause', async () => {
  const user = await givenUser(server);
  const jpeg = await picture(600, 600).jpeg().toBuffer();
  const huge = Buffer.from(jpeg);
  // The frame header's height and width.
  huge.writeUInt32BE(0x7000_7000, huge.indexOf('ffc0', 0, 'hex') + 5);
  const cases: [Uint8Array, RegExp][] = [
    [new Uint8Array(), /JPEG, PNG or WebP/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /JPEG, PNG or WebP/],
    [jpeg.subarray(0, jpeg.length / 2), /damaged/],
    [huge, /64 megapixels/],
  ];
  for (const [bytes, message] of cases) {
    expect(await (await upload(server, user, bytes)).json()).toMatchObject({ message: expect.stringMatching(message) });
  }
  expect((await upload(server, user, new Uint8Array(PHOTO_LIMITS.bytes + 1))).status).toBe(413);
  expect((await fetchAs(server, user, '/media?id=x', { method: 'PUT', body: 'x' })).status).toBe(400);
  expect((await fetchAs(server, user, '/media/posts%2F..%2Fsecret')).status).toBe(404);
});

test('a photo is its owner’s alone until it is posted, and a cached copy ends with the post', async () => {
  const [author, reader] = await Promise.all([givenUser(server), givenUser(server)]);
  const key = await givenPhoto(server, author);
  const read = (headers = {}) => fetchAs(server, reader, `/media/${key}`, { headers });
  expect((await read()).status).toBe(404);
  await expect(givenPost(server, reader, { photoKeys: [key] })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  const { id } = await givenPost(server, author, { photoKeys: [key] });
  const cached = { 'if-none-match': (await read()).headers.get('etag') };
  expect((await read(cached)).status).toBe(304);
  await author.client.feed.delete({ id });
  expect((await read(cached)).status).toBe(404);
});

test('the sweep removes old uploads that were never posted, and nothing else', async () => {
  const user = await givenUser(server);
  const [posted] = (await givenPost(server, user)).photoKeys;
  const orphan = await givenPhoto(server, user);
  await sql`update photos set created_at = now() - interval '25 hours' where owner_id = ${user.id}`.execute(server.db);
  const fresh = await givenPhoto(server, user);
  await sweepMedia.run(server.services, {});
  const files = [posted, fresh, orphan, fileOf(orphan, 'feed')];
  const stored = () => Promise.all(files.map((file) => server.services.media.exists(file)));
  await expect.poll(stored, { timeout: 10_000 }).toEqual([true, true, false, false]);
});
