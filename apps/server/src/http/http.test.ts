import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { describe, expect, inject, test } from 'vitest';
import { readSettings } from '../settings';
import { givenServer } from '../testing/startTestServer';
import { MAX_BODY_BYTES } from './jsonBodies';
import { listenOnLan } from './lan';
import { createRateLimits, GUEST_LIMITS, guestKey } from './rateLimits';

const BUNDLE = `assets/index-${'0a'.repeat(16)}.js`;
const webDir = mkdtempSync(path.join(inject('runFolder'), 'web-'));
mkdirSync(path.join(webDir, 'assets'));
writeFileSync(path.join(webDir, 'index.html'), '<title>Scenic</title>');
writeFileSync(path.join(webDir, BUNDLE), 'start()');
writeFileSync(path.join(webDir, `${BUNDLE}.gz`), gzipSync('start()'));

const FINGERPRINT = Array(32).fill('A1').join(':');

const server = givenServer({
  env: {
    SCENIC_WEB_DIR: webDir,
    SCENIC_RATE_LIMITS: 'on',
    SCENIC_PROXY_HOPS: '1',
    SCENIC_IOS_APP_ID: 'ABCDE12345.org.example.drive',
    SCENIC_ANDROID_APP: `org.example.drive ${FINGERPRINT}`,
  },
});

async function answerTo(url: string, init?: RequestInit) {
  const response = await fetch(server.url + url, init);
  return { status: response.status, ...((await response.json()) as { code: string; message: string }) };
}
const post = (body: string, headers?: Record<string, string>) =>
  answerTo('/directions', { method: 'POST', body, headers });

const start = { lat: 42.5, lng: 1.5 };
const trip = { waypoints: [start, start], style: 'fastest' };

test('the server names the phone apps that may open its links', async () => {
  const wellKnown = async (name: string) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect(await wellKnown('apple-app-site-association')).toMatchObject({
    applinks: { details: [{ appIDs: ['ABCDE12345.org.example.drive'] }] },
  });
  expect(await wellKnown('assetlinks.json')).toMatchObject([
    { target: { package_name: 'org.example.drive', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('a server without maps is healthy, and says that it has none', async () => {
  expect(await server.client.health()).toEqual({ status: 'ok' });
  expect(await server.client.maps.installed()).toEqual({ build: null, bounds: null, isStarter: false, regions: [] });
  expect(await post(JSON.stringify(trip))).toMatchObject({
    status: 422,
    message: expect.stringContaining('maps import'),
  });
});

test('the OpenAPI document describes inputs and refusals', async () => {
  const document: unknown = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(document).toHaveProperty(['paths', '/directions', 'post', 'responses', 'default']);
  expect(document).toHaveProperty(
    ['paths', '/directions', 'post', 'requestBody', 'content', 'application/json', 'schema', 'required'],
    ['waypoints', 'style'],
  );
  expect(document).toHaveProperty(['paths', '/routes', 'get', 'parameters', '0', 'name'], 'country');
});

describe('bad input gets a code, and a message that names the cause', () => {
  test.each([
    [JSON.stringify({ ...trip, waypoints: [start, { lat: 95, lng: 1 }] }), 'waypoints.1.lat'],
    [JSON.stringify({ ...trip, style: undefined }), 'style is missing'],
    [JSON.stringify({ ...trip, departAt: '2027-02-30' }), 'departAt: That date does not exist'],
    ['{"waypoints":', 'not valid JSON'],
    ['null', 'JSON object'],
    ['', 'waypoints is missing'],
    [`{"waypoints":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 'nested'],
  ])('body %#', async (body, cause) => {
    expect(await post(body)).toMatchObject({
      status: 400,
      code: 'BAD_REQUEST',
      message: expect.stringContaining(cause),
    });
  });

  test.each([
    ['/routes?difficulty=hard', 400, 'difficulty'],
    ['/routes?lat=42', 400, 'lat and lng'],
    ['/routes?cursor=nonsense', 400, 'cursor'],
    ['/routes?country[99999999]=IT', 400, 'country'],
    ['/routes/%E0%A4%A', 400, 'url'],
    ['/nowhere', 404, 'GET /nowhere'],
  ])('%s', async (url, status, cause) => {
    expect(await answerTo(url)).toMatchObject({ status, message: expect.stringContaining(cause) });
  });

  test('a body over the limit', async () => {
    expect(await post(' '.repeat(MAX_BODY_BYTES + 1))).toMatchObject({ status: 413, code: 'PAYLOAD_TOO_LARGE' });
  });
});

test('JSON is read with a byte-order mark, and under the type that curl gives it', async () => {
  const answer = await post(`\uFEFF${JSON.stringify(trip)}`, { 'content-type': 'application/x-www-form-urlencoded' });
  expect(answer.code).toBe('OUTSIDE_MAP');
});

test('another origin may call with a token, and can read a refusal', async () => {
  const origin = 'http://localhost:8081';
  const preflight = await fetch(`${server.url}/me`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PATCH', 'access-control-request-headers': 'authorization' },
  });
  expect(preflight.headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(preflight.headers.get('access-control-allow-headers')).toBe('authorization');
  const refused = await fetch(`${server.url}/routes/none`, { headers: { origin } });
  expect([refused.status, refused.headers.get('access-control-allow-origin')]).toEqual([404, '*']);
});

describe('the web app', () => {
  test.each(['/', '/app', '/app/', '/app/route/coll-d-ordino', '/app/plan?from=42.5,1.5', '/app/place/42.5,1.52'])(
    '%s opens it',
    async (url) => {
      const response = await fetch(server.url + url, { headers: { accept: 'text/html' } });
      expect([response.status, await response.text()]).toEqual([200, '<title>Scenic</title>']);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval'");
    },
  );

  test('a hashed file is sent precompressed, to be kept', async () => {
    const response = await fetch(`${server.url}/app/${BUNDLE}`);
    expect(await response.text()).toBe('start()');
    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test('a missing script is not answered with the page', async () => {
    expect(await answerTo('/app/assets/gone.js')).toMatchObject({ status: 404 });
  });
});

describe('rate limits', () => {
  test('stop the one guest who is over them, and say for how long', async () => {
    await server.services.limits.spend(GUEST_LIMITS.api, '192.0.2.1', GUEST_LIMITS.api.points);
    const from = (address: string) => fetch(`${server.url}/routes`, { headers: { 'x-forwarded-for': address } });
    const refused = await from('192.0.2.9, 192.0.2.1');
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await from('192.0.2.2')).status).toBe(200);
  });

  test('can be switched off', async () => {
    const limits = createRateLimits(readSettings('.', { SCENIC_RATE_LIMITS: 'off' }));
    await expect(limits.spend(GUEST_LIMITS.api, 'anyone', 1e9)).resolves.toBeUndefined();
  });

  test('take an IPv6 network as one guest', () => {
    expect(guestKey('2001:db8::1')).toBe(guestKey('2001:db8:0:0:5:6:7:8'));
    expect(guestKey('2001:db8:0:1::1')).not.toBe(guestKey('2001:db8::1'));
    expect(guestKey('::ffff:192.0.2.1')).toBe('192.0.2.1');
  });
});

test('a wrong setting is named, and its value is not shown', () => {
  expect(() => readSettings('.', { DATABASE_URL: 'mysql://me:secret@db' })).toThrow(
    /^The setting DATABASE_URL is wrong\. Expected a URL that starts with postgres:\/\/$/,
  );
});

test('phones are served over HTTPS, under a certificate that is kept', async () => {
  const app = Fastify().get('/', async ({ protocol }) => protocol);
  await app.ready();
  const options = { host: '127.0.0.1', port: 0, addresses: ['127.0.0.1'], dataDir: webDir };
  (await listenOnLan(app.server, options)).close();
  const ca = readFileSync(path.join(webDir, 'lan-certificate.pem'));

  const lan = await listenOnLan(app.server, options);
  const reply = await new Promise((resolve, reject) => {
    get(lan.urls[0], { ca }, (response) => response.setEncoding('utf8').on('data', resolve)).on('error', reject);
  }).finally(lan.close);
  expect(reply).toBe('https');
});
