import { expect, test } from 'vitest';
import { givenServer } from '../testing/startTestServer';
import { startJobs } from './jobs';

const server = givenServer();

test('of two servers that start together, one runs a job, and only if its transaction commits', async () => {
  const ran = [];
  const job = { name: 'test-job', run: async (_services, { word }) => void ran.push(word) };
  const runners = await Promise.all([1, 2].map(() => startJobs(server.installation, [job])));
  const [{ send }] = runners;

  const undone = server.db.transaction().execute(async (transaction) => {
    await send(transaction, job, { word: 'undone' });
    throw new Error('Rolled back');
  });
  await expect(undone).rejects.toThrow('Rolled back');
  await send(server.db, job, { word: 'tomorrow' }, new Date(Date.now() + 86_400_000));
  await server.db.transaction().execute((transaction) => send(transaction, job, { word: 'kept' }));

  await Promise.all(runners.map((runner) => runner.work(server.services)));
  await expect.poll(() => ran, { timeout: 20_000 }).toContain('kept');
  await Promise.all(runners.map((runner) => runner.stop()));
  expect(ran).toEqual(['kept']);
});
