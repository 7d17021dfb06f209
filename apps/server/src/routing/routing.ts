import { EventEmitter } from 'node:events';
import { Refusal } from '@scenic/core/api/errors';
import type { Router } from '@scenic/router';
import { Piscina } from 'piscina';
import { noMapInstalled } from '../maps/builds';
import type { LiveMap } from '../maps/liveMap';
import { type Outcome, valueOf } from '../outcome';
import { workerEntry } from '../packageFiles';
import { createFairQueue, type Ticket } from './fairQueue';
import { loadGraphBuffer } from './graphBuffer';
import type { RoutingTask } from './routing.worker';

/** From arrival, so waiting counts. The app gives up after as long. */
const ROUTING_LIMIT_MS = 10_000;

/** The router's calls, run off the main thread. `caller` is whose turn a call takes: the request's `guest`. */
export interface Routing {
  run<Method extends keyof Router>(
    caller: string,
    method: Method,
    ...args: Parameters<Router[Method]>
  ): Promise<ReturnType<Router[Method]>>;
  runToJson<Method extends keyof Router>(
    caller: string,
    method: Method,
    ...args: Parameters<Router[Method]>
  ): Promise<string>;
}

type Pool = Piscina<RoutingTask | null, Outcome<unknown>>;

async function startPool(folder: string, threads: number): Promise<Pool> {
  const pool: Pool = new Piscina({
    ...workerEntry('routing/routing'),
    workerData: await loadGraphBuffer(folder),
    minThreads: threads,
    maxThreads: threads,
    recordTiming: false,
  });
  // A thread that dies fails its own task, and is replaced.
  pool.on('error', () => {});
  await Promise.all(Array.from({ length: threads }, () => pool.run(null))).catch(async (error: unknown) => {
    await pool.destroy();
    throw error;
  });
  return pool;
}

export async function startRouting(map: LiveMap, threads: number): Promise<Routing> {
  const currentPool = await map.keep(
    ({ folder }) => startPool(folder, threads),
    (pool) => pool.close(),
  );
  const queue = createFairQueue(threads);

  async function perform(caller: string, task: RoutingTask): Promise<unknown> {
    // Aborting a search that is under way ends its thread.
    const signal = new EventEmitter();
    let ticket: Ticket | undefined;
    let timer: NodeJS.Timeout | undefined;
    try {
      const outcome = await new Promise<Outcome<unknown>>((resolve, reject) => {
        timer = setTimeout(() => {
          reject(
            new Refusal(
              'ROUTING_UNAVAILABLE',
              `No route was found within ${ROUTING_LIMIT_MS / 1000} s. Try again, or a shorter trip.`,
            ),
          );
          signal.emit('abort');
        }, ROUTING_LIMIT_MS);
        ticket = queue.join(caller, () => {
          const pool = currentPool();
          if (pool) pool.run(task, { signal }).then(resolve, reject);
          else reject(noMapInstalled());
        });
      });
      return valueOf(outcome);
    } finally {
      clearTimeout(timer);
      ticket?.leave();
    }
  }

  return {
    run: (caller, method, ...args) =>
      perform(caller, { method, args, asJson: false }) as Promise<ReturnType<Router[typeof method]>>,
    runToJson: (caller, method, ...args) => perform(caller, { method, args, asJson: true }) as Promise<string>,
  };
}
