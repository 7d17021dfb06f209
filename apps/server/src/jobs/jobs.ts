import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Db } from '../db/schema';
import type { Installation } from '../installation';
import type { Services } from '../services';
import type { Job } from './job';

export interface Jobs {
  /** Pass a transaction as `db`, and the job exists only if that commits. */
  send<Data extends object>(db: Db, job: Job<Data>, data: Data, startAfter?: Date): Promise<void>;
}

export interface JobRunner extends Jobs {
  work(services: Services): Promise<void>;
  stop(): Promise<void>;
}

const RETRIES = { retryLimit: 8, retryDelay: 5, retryBackoff: true };

const through = (db: Db): PgBoss.Db => ({
  executeSql: (text, values) => db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values)),
});

/** Under a lock, since two servers that create queues at once deadlock. */
async function createQueues(db: Db, jobs: Job[]): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('job queues'))`.execute(transaction);
    const boss = new PgBoss({ db: through(transaction) });
    const existing = (await boss.getQueues()).map(({ name }) => name);
    for (const { name } of jobs) if (!existing.includes(name)) await boss.createQueue(name);
  });
}

export async function startJobs({ db, pool, log }: Installation, jobs: Job[]): Promise<JobRunner> {
  // Finished jobs name users, so none is kept for long.
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 1,
  });
  boss.on('error', (err) => log.warn({ err }, 'The job queue failed, and will try again'));
  await boss.start();
  await createQueues(db, jobs);

  return {
    async send(within, { name }, data, startAfter) {
      await boss.send(name, data, { ...RETRIES, startAfter, db: through(within) });
    },
    async work(services) {
      for (const job of jobs) {
        if (job.schedule) await boss.schedule(job.name, job.schedule, {}, RETRIES);
        if (job.runsAtStart) await boss.send(job.name, {}, RETRIES);
        await boss.work<object>(job.name, ([{ data }]) =>
          job.run(services, data).catch((err: unknown) => {
            log.error({ err, job: job.name }, 'A job failed');
            // pg-boss stores the message, and the real one may quote a user's data.
            throw new Error('See the log');
          }),
        );
      }
    },
    stop: () => boss.stop({ close: false, timeout: 5000 }),
  };
}
