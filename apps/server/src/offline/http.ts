import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Refusal } from '@scenic/core/api/errors';
import { describeIssue } from '@scenic/core/api/issues';
import { measureLine } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { type DownloadPlan, DownloadRequestSchema, MAX_DOWNLOAD_KM } from '@scenic/core/offline/plan';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { readBodiesAsJson } from '../http/jsonBodies';
import { guestKey, type RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { Drawer } from '../tiles/drawer';
import { planMapDownload } from './planDownload';

/** A download takes two, and a whole club may start one on the same Wi-Fi. */
const CORRIDORS: RateLimit = { points: 120, perS: 60 };

export function addDownloads(app: FastifyInstance, { limits, routing }: Services, drawer: () => Drawer): void {
  readBodiesAsJson(app);

  async function cutRoads({ body, ip }: FastifyRequest) {
    const parsed = v.safeParse(DownloadRequestSchema, body);
    if (!parsed.success) throw new Refusal('BAD_REQUEST', describeIssue(parsed.issues[0]).message);
    await limits.spend(CORRIDORS, guestKey(ip));
    const { polyline, language } = parsed.output;
    const line = measureLine(decodePolyline(polyline));
    if (line.lengthM > MAX_DOWNLOAD_KM * 1000) {
      throw new Refusal('BAD_REQUEST', `A download covers at most ${MAX_DOWNLOAD_KM} km.`);
    }
    return { line, language, roads: await routing.run(guestKey(ip), 'corridor', polyline) };
  }

  app.post('/offline/plan', async (request): Promise<DownloadPlan> => {
    const { line, language, roads } = await cutRoads(request);
    const map = await planMapDownload(drawer(), line, language);
    return { ...map, bytes: map.bytes + roads.length };
  });

  app.post('/offline/roads', async (request, reply) => {
    const packed = await promisify(gzip)((await cutRoads(request)).roads);
    return reply.type('application/octet-stream').header('content-encoding', 'gzip').send(packed);
  });
}
