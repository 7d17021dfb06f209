import { readdirSync, readFileSync } from 'node:fs';
import { ImportedRouteSchema, MAX_ROUTE_FILE_BYTES } from '@scenic/core/gpx/schema';
import { toGpx } from '@scenic/core/gpx/write';
import { hasShared, sharedPath } from '@scenic/core/testing/needs';
import { zipSync } from 'fflate';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { givenServer } from '../testing/startTestServer';
import { openRouteFile } from './openRouteFile';

const kml = (encoding: string) =>
  `<?xml version="1.0" encoding="${encoding}"?>\r\n<kml><Placemark><name>Über den Paß</name>\r\n` +
  '<LineString><coordinates>1,2\r\n3,4</coordinates></LineString></Placemark></kml>';

test.each([
  ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${kml('UTF-8')}`)],
  ['UTF-16 that still calls itself UTF-8', Buffer.from(`\ufeff${kml('UTF-8')}`, 'utf16le')],
  ['big-endian UTF-16 without a mark', Buffer.from(kml('UTF-16'), 'utf16le').swap16()],
  ['Latin-1', Buffer.from(kml('ISO-8859-1'), 'latin1')],
  ['KMZ', zipSync({ 'images/pin.png': new Uint8Array(9), 'doc.kml': Buffer.from(kml('UTF-8')) })],
])('a file reads the same as %s', (_, bytes) => {
  expect(openRouteFile(bytes)).toMatchObject({ name: 'Über den Paß', segments: [[{ lat: 2 }, { lat: 4 }]] });
});

test('an archive that is damaged, holds no route or unpacks beyond the limit is refused', () => {
  const huge = zipSync({ 'doc.kml': new Uint8Array(MAX_ROUTE_FILE_BYTES + 1) }, { level: 1 });
  expect(() => openRouteFile(huge)).toThrow(/more than 25 MB/);
  expect(() => openRouteFile(huge.subarray(0, 100))).toThrow(/damaged zip/);
  expect(() => openRouteFile(zipSync({ 'a.txt': new Uint8Array(1) }))).toThrow(/no KML or GPX/);
});

describe.runIf(hasShared())('POST /gpx', () => {
  const server = givenServer({ maps: [sharedPath('maps/andorra')] });

  async function post(body: Uint8Array | string, type = 'application/gpx+xml', query = '') {
    const response = await fetch(`${server.url}/gpx${query}`, {
      method: 'POST',
      body: body as BodyInit,
      headers: { 'content-type': type },
    });
    return { status: response.status, body: (await response.json()) as Record<string, unknown> };
  }

  test('each real file opens, or is told to hold no line', async () => {
    const files = readdirSync(sharedPath('gpx'), { recursive: true, encoding: 'utf8' }).filter((name) =>
      name.endsWith('.gpx'),
    );
    expect(files.length).toBeGreaterThan(0);
    for (const file of files) {
      const { status, body } = await post(readFileSync(sharedPath('gpx', file)));
      if (status === 200) expect(v.parse(ImportedRouteSchema, body).navigable, file).toBe(file.includes('andorra'));
      else expect(body, file).toMatchObject({ code: 'BAD_FILE', message: expect.stringContaining('holds no line') });
    }
  });

  test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'a route exported and sent back as %s is the same route',
    async (type) => {
      const waypoints = [
        { lat: 42.5562, lng: 1.5332, name: 'Ordino' },
        { lat: 42.5566, lng: 1.5723, name: "Coll d'Ordino" },
        { lat: 42.5669, lng: 1.6004, name: 'Canillo' },
      ];
      const route = await server.client.routing.directions({
        style: 'fastest',
        waypoints,
        departAt: '2027-07-14T10:00:00Z',
      });
      const { body } = await post(toGpx(route, 'Over the top'), type);
      expect(body).toMatchObject({
        name: 'Over the top',
        polyline: route.polyline,
        lengthKm: route.lengthKm,
        navigable: true,
      });
      expect(body.directions).toMatchObject({ steps: route.steps, waypoints: route.waypoints, ascentM: route.ascentM });
    },
  );

  test('what cannot be imported is refused with its cause', async () => {
    expect(await post('')).toMatchObject({ status: 422, body: { data: { cause: 'empty' } } });
    expect(await post('{}')).toMatchObject({ status: 422, body: { data: { cause: 'notGpx' } } });
    expect(await post(kml('UTF-8'), 'text/xml', '?vehicle=bus')).toMatchObject({ status: 400 });
  });

  test('it is in the OpenAPI document', async () => {
    const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as {
      paths: Record<string, { post: object }>;
    };
    expect(paths['/gpx'].post).toMatchObject({ requestBody: { required: true }, responses: { 200: {} } });
  });
});
