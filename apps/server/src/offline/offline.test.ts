import { encodePolyline } from '@scenic/core/geo/polyline';
import { expect, test } from 'vitest';
import { givenServer } from '../testing/startTestServer';

const server = givenServer();
const acrossEurope = encodePolyline([
  { lat: 38, lng: -9 },
  { lat: 60, lng: 25 },
]);

test.each([
  ['plan', { polyline: acrossEurope }, /at most 1500 km/],
  ['roads', { polyline: acrossEurope }, /at most 1500 km/],
  ['plan', {}, /polyline/],
])('/offline/%s refuses %j, and says why', async (call, body, cause) => {
  const reply = await fetch(`${server.url}/offline/${call}`, { method: 'POST', body: JSON.stringify(body) });
  expect(reply.status).toBe(400);
  expect(await reply.text()).toMatch(cause);
});
