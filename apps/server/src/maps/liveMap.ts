import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { Installation } from '../installation';
import { type MapBuild, selectActiveBuild } from './builds';

const POLL_MS = 500;
const RETRY_LOAD_MS = 10_000;
const FOLLOWER_GONE_AFTER_S = 5;
const FOLLOWERS_WAIT_MS = 120_000;

/** What a feature holds in memory for the build in use. Undefined while no map is installed. */
export type PerBuild<Value> = () => Value | undefined;

export interface LiveMap {
  current: PerBuild<MapBuild>;
  /**
   * Keeps something loaded for the build in use. A new build is loaded beside the old, every feature changes over at
   * the same instant, and then the old value is given to `release`. Call it while the server starts.
   */
  keep<Value>(load: (build: MapBuild) => Promise<Value>, release?: (value: Value) => unknown): Promise<PerBuild<Value>>;
  close(): Promise<void>;
}

interface Holder {
  load(build: MapBuild): Promise<unknown>;
  release?(value: unknown): unknown;
  value?: unknown;
}

/** Follows the active build, whichever process imports it, and reports which one this server is on. */
export async function followActiveMap({ db, settings, log }: Installation): Promise<LiveMap> {
  const serverId = randomUUID();
  const holders: Holder[] = [];
  const closing = new AbortController();
  let current = await selectActiveBuild(db, settings.dataDir);
  let changing: Promise<void> | undefined;

  const pause = (ms: number) => sleep(ms, undefined, { signal: closing.signal }).catch(() => {});
  const release = (values: unknown[]) =>
    Promise.all(values.map((value, index) => value !== undefined && holders[index].release?.(value)));

  async function changeOver(): Promise<void> {
    const next = await selectActiveBuild(db, settings.dataDir);
    const values: unknown[] = [];
    try {
      for (const holder of holders) values.push(next && (await holder.load(next)));
    } catch (error) {
      await release(values);
      throw error;
    }
    const old = holders.map(({ value }) => value);
    holders.forEach((holder, index) => (holder.value = values[index]));
    current = next;
    log.info({ build: next?.key }, 'Serving a new map');
    await release(old);
  }

  async function poll(): Promise<void> {
    const buildId = current?.id ?? null;
    const { activeId } = await db
      .insertInto('mapFollowers')
      .values({ serverId, buildId })
      .onConflict((conflict) => conflict.column('serverId').doUpdateSet({ buildId, seenAt: sql`now()` }))
      .returning(({ selectFrom }) => selectFrom('activeMap').select('activeMap.buildId').as('activeId'))
      .executeTakeFirstOrThrow();
    if (activeId === (current?.id ?? null)) return;
    changing ??= changeOver()
      .catch((err) => {
        log.error({ err }, 'The new map could not be loaded, so the old one keeps serving');
        return pause(RETRY_LOAD_MS);
      })
      .finally(() => (changing = undefined));
  }

  const following = (async () => {
    while (!closing.signal.aborted) {
      await poll().catch((err) => log.debug({ err }, 'The active map could not be read'));
      await pause(POLL_MS);
    }
  })();

  return {
    current: () => current,
    async keep<Value>(load: (build: MapBuild) => Promise<Value>, releaseValue?: (value: Value) => unknown) {
      await changing;
      const holder: Holder = { load, release: releaseValue };
      // Held as a change, so that no other begins before this feature has caught up.
      changing = (async () => void (holder.value = current && (await load(current))))();
      await changing.finally(() => (changing = undefined));
      holders.push(holder);
      return () => holder.value as Value | undefined;
    },
    async close() {
      closing.abort();
      await following;
      await changing;
      await release(holders.map(({ value }) => value));
      await db
        .deleteFrom('mapFollowers')
        .where('serverId', '=', serverId)
        .execute()
        .catch(() => {});
    },
  };
}

/** Returns once every running server is on the active build: with none, or else the builds of those that lag. */
export async function waitForFollowers(db: Db): Promise<number[]> {
  const deadline = Date.now() + FOLLOWERS_WAIT_MS;
  for (;;) {
    await db
      .deleteFrom('mapFollowers')
      .where('seenAt', '<', sql<Date>`now() - make_interval(secs => ${FOLLOWER_GONE_AFTER_S})`)
      .execute();
    const lagging = await db
      .selectFrom(['mapFollowers', 'activeMap'])
      .select('mapFollowers.buildId')
      .whereRef('mapFollowers.buildId', 'is distinct from', 'activeMap.buildId')
      .execute();
    if (lagging.length === 0 || Date.now() > deadline) return lagging.flatMap(({ buildId }) => buildId ?? []);
    await sleep(100);
  }
}
