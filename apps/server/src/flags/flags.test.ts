import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { givenServer } from '../testing/startTestServer';
import { readFlags, setFlag } from './flags';

const reports = [];
const reporter = createServer(async (request, response) => {
  reports.push(await json(request));
  response.end();
});
await once(reporter.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void reporter.close());
const server = givenServer({ env: { SCENIC_CRASH_URL: `http://127.0.0.1:${reporter.address().port}/` } });

test('a feature is on until its flag is switched off', async () => {
  expect(await server.client.flags()).toMatchObject({ treasureHunts: true, pitstopGuide: true });
  await setFlag(server.db, 'pitstopGuide', false);
  expect(await server.client.flags()).toMatchObject({ treasureHunts: true, pitstopGuide: false });
});

test('apps report crashes only where the operator has named a reporter', async () => {
  expect((await server.client.flags()).crashReports).toBe(true);
  const unset = { ...server.services.settings, SCENIC_CRASH_URL: undefined };
  expect((await readFlags(server.db, unset)).crashReports).toBe(false);
});

test('the reporter gets the scrubbed fields and no others', async () => {
  const report = { type: 'TypeError', frames: ['draw index.js:1:2'], platform: 'web', version: '0.1.0' };
  await server.client.crashes({ ...report, message: 'at 42.5,1.5' });
  expect(reports).toEqual([report]);
});
