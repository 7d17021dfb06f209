import { Refusal } from '@scenic/core/api/errors';
import { GpxQuerySchema } from '@scenic/core/gpx/contract';
import type { PackedRouteFile } from '@scenic/core/gpx/pack';
import { MAX_ROUTE_FILE_BYTES } from '@scenic/core/gpx/schema';
import { VEHICLES } from '@scenic/core/routing/options';
import type { FastifyInstance } from 'fastify';
import { Piscina } from 'piscina';
import * as v from 'valibot';
import { guestKey, type RateLimit, tooManyRequests } from '../http/rateLimits';
import { type Outcome, valueOf } from '../outcome';
import { workerEntry } from '../packageFiles';
import type { Services } from '../services';

const IMPORT_LIMIT: RateLimit = { points: 120, perS: 60 };
/** Files wait in memory for the one thread that reads them. */
const MAX_WAITING_BYTES = 8 * MAX_ROUTE_FILE_BYTES;
const IDLE_MS = 60_000;

export function addGpxImport(app: FastifyInstance, { limits, routing }: Services): void {
  const readers = new Piscina<Uint8Array, Outcome<PackedRouteFile>>({
    ...workerEntry('gpx/gpx'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  app.addHook('onClose', () => readers.destroy());

  let waitingBytes = 0;
  async function read(bytes: Uint8Array): Promise<PackedRouteFile> {
    if (waitingBytes + bytes.length > MAX_WAITING_BYTES) throw tooManyRequests(5000);
    waitingBytes += bytes.length;
    return valueOf(await readers.run(bytes).finally(() => (waitingBytes -= bytes.length)));
  }

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request: unknown, body: Buffer) => body);
  app.post<{ Body: Buffer | undefined }>(
    '/gpx',
    {
      bodyLimit: MAX_ROUTE_FILE_BYTES,
      config: { isApi: true },
      onRequest: (request) => limits.spend(IMPORT_LIMIT, guestKey(request.ip)),
    },
    async ({ body, query, ip }, reply) => {
      if (!v.is(GpxQuerySchema, query))
        throw new Refusal('BAD_REQUEST', `vehicle must be one of: ${VEHICLES.join(', ')}`);
      const file = await read(body ?? new Uint8Array());
      const json = await routing.runToJson(guestKey(ip), 'importRoute', { file, vehicle: query.vehicle });
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );
}
