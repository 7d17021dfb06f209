import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { Refusal } from '@scenic/core/api/errors';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the names of bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_ENDING = /\.[a-z]\w*$/i;

/** MapLibre starts workers from blobs, CanvasKit compiles WebAssembly, and a basemap may come from another host. */
const PAGE_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'data:', 'blob:', 'https:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves a single-page app under `prefix`. A path that names no file is one of its screens. */
export async function addWebApp(app: FastifyInstance, prefix: string, folder: string): Promise<void> {
  const root = path.resolve(folder);
  if (!existsSync(path.join(root, 'index.html'))) {
    throw new Refusal('NOT_FOUND', `There is no web app in ${root}. Build it, or serve the API alone with --no-web.`);
  }
  await app.register(
    async (pages) => {
      // The policy for data, set on every reply, would outrank the one that helmet sets for pages.
      pages.addHook('onRequest', async (_request, reply) => void reply.removeHeader('content-security-policy'));
      await pages.register(fastifyHelmet, {
        contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
        // It would bind every port of this host name to HTTPS. That is for the proxy of a public service to decide.
        strictTransportSecurity: false,
      });
      await pages.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, file) {
          // The first screen's address has no final slash, and so lies just outside the worker's own folder.
          if (path.basename(file).startsWith('sw.js')) response.setHeader('service-worker-allowed', prefix);
          const isHashed = HASHED_NAME.test(path.basename(file));
          response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
      });
      pages.get('', { prefixTrailingSlash: 'no-slash' }, (_request, reply) => reply.redirect(`${prefix}/`));
      pages.setNotFoundHandler((request, reply) => {
        const isScreen = ['GET', 'HEAD'].includes(request.method) && !FILE_ENDING.test(request.url.split('?')[0]);
        if (!isScreen) throw new Refusal('NOT_FOUND', 'There is no such file');
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}
