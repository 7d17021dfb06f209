import { expect, test } from 'vitest';
import { sql } from 'kysely';
import { givenServer } from '../testing/startTestServer';
const server = givenServer();
test('health', async () => {
  expect(await server.client.health()).toEqual({ status: 'ok' });
  await expect(sql`select ${1}::int / 0`.execute(server.db)).rejects.toThrow('division');
  await expect(sql`selec ${1}::int / 0`.execute(server.db)).rejects.toThrow('syntax');
  expect((await sql`select ${1}::int as a`.execute(server.db)).rows).toEqual([{ a: 1 }]);
  expect((await fetch(server.url + '/openapi.json')).status).toBe(200);
});
