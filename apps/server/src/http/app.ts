import fastifyCors from '@fastify/cors';
import { Refusal } from '@scenic/core/api/errors';
import Fastify, { type FastifyInstance } from 'fastify';
import { addAccountExport } from '../accounts/export';
import { addGpxImport } from '../gpx/http';
import { addMedia } from '../media/http';
import type { Services } from '../services';
import { addTiles } from '../tiles/http';
import { addAppLinks } from './appLinks';
import { replyWithFailure } from './failures';
import { handlers } from './handlers';
import { MAX_BODY_BYTES, readBodiesAsJson } from './jsonBodies';
import { addOpenApi } from './openapi';
import { addProcedures } from './procedures';
import { GUEST_LIMITS, guestKey } from './rateLimits';
import { addWebApp } from './webApp';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Counts toward the limit on API calls, and not the larger one on tiles and files. */
    isApi?: boolean;
  }
}

/** What is not JSON in and out: tiles, uploads, downloads. Each is a Fastify plugin, with body parsers of its own. */
const PLAIN_ROUTES: ((app: FastifyInstance, services: Services) => void | Promise<void>)[] = [
  addTiles,
  addOpenApi,
  addGpxImport,
  addMedia,
  addAccountExport,
  addAppLinks,
];

/** For all that is not a page: nothing in it may run, or be taken for another type. */
const DATA_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

const SLOW_MS = 2000;

export async function createApp(services: Services, { web }: { web: boolean }): Promise<FastifyInstance> {
  const { settings, log, limits } = services;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.SCENIC_PROXY_HOPS > 0 && ((_address, hop) => hop < settings.SCENIC_PROXY_HOPS),
    frameworkErrors: (error, request, reply) => replyWithFailure(log, error, request, reply),
  });
  app.setErrorHandler((error, request, reply) => replyWithFailure(log, error, request, reply));
  app.setNotFoundHandler(({ method, url }) => {
    throw new Refusal('NOT_FOUND', `There is no ${method} ${url.split('?')[0].slice(0, 100)}`);
  });

  // Sessions travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition'],
    maxAge: 7200,
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(DATA_HEADERS);
    await limits.spend(request.routeOptions.config.isApi ? GUEST_LIMITS.api : GUEST_LIMITS.files, guestKey(request.ip));
  });
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    // The route's pattern, not the URL: that holds coordinates and what was searched for.
    const entry = { method: request.method, route: request.routeOptions.url, status, ms: Math.round(elapsedTime) };
    log[status >= 500 || elapsedTime > SLOW_MS ? 'warn' : 'debug'](entry, 'Request');
    done();
  });

  await app.register(async (scope) => {
    readBodiesAsJson(scope);
    addProcedures(scope, handlers, services);
  });
  for (const addRoutes of PLAIN_ROUTES) await app.register(async (scope) => addRoutes(scope, services));
  services.realtime.attach(app);
  if (web) {
    await addWebApp(app, '/app', settings.SCENIC_WEB_DIR);
    app.get('/', (_request, reply) => reply.redirect('/app/'));
  }
  return app;
}
