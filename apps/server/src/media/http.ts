import { Refusal } from '@scenic/core/api/errors';
import { PHOTO_LIMITS, PhotoKeySchema, PhotoQuerySchema, UploadQuerySchema } from '@scenic/core/media/contract';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { requireSession } from '../accounts/access';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import { noSuchPhoto, requireVisiblePhoto, storePhoto } from './photos';
import { fileOf } from './store';

const UPLOADS: RateLimit = { points: 240, perS: 3600 };

function parseQuery<Schema extends v.GenericSchema>(schema: Schema, query: unknown): v.InferOutput<Schema> {
  const { success, output, issues } = v.safeParse(schema, query);
  if (success) return output;
  throw new Refusal('BAD_REQUEST', `${v.getDotPath(issues[0])}: ${issues[0].message}`);
}

export function addMedia(app: FastifyInstance, services: Services): void {
  const { db, media, limits } = services;
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request: unknown, body: Buffer) => body);

  app.put<{ Body: Buffer | undefined }>(
    '/media',
    {
      bodyLimit: PHOTO_LIMITS.bytes,
      config: { isApi: true },
      // Before the body is read.
      onRequest: async (request) => limits.spend(UPLOADS, (await requireSession(services, request)).userId),
    },
    async (request) => {
      const { userId } = await requireSession(services, request);
      const { id } = parseQuery(UploadQuerySchema, request.query);
      return { key: await storePhoto(services, userId, id, request.body ?? Buffer.alloc(0)) };
    },
  );

  app.get<{ Params: { '*': string } }>('/media/*', async (request, reply) => {
    const { userId } = await requireSession(services, request);
    const { size } = parseQuery(PhotoQuerySchema, request.query);
    const key = request.params['*'];
    if (!v.is(PhotoKeySchema, key)) throw noSuchPhoto();
    await requireVisiblePhoto(db, key, userId);
    // A cached copy is checked at each use, so it ends with its audience.
    const etag = `"${size}"`;
    const caching = { etag, 'cache-control': 'private, no-cache' };
    if (request.headers['if-none-match'] === etag) return reply.headers(caching).code(304).send();
    const bytes = await media.getBytes(fileOf(key, size));
    return reply.headers(caching).type('image/jpeg').send(bytes);
  });
}
