import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { lock } from 'proper-lockfile';
import { inject } from 'vitest';
import { MIGRATIONS } from '../db/migrations';
import { type Installation, openInstallation } from '../installation';
import { addMaps } from '../maps/maps';
import { packagePath } from '../packageFiles';
import { readSettings } from '../settings';

/** A data folder, and on PostgreSQL the database of the same name. */
export interface StoredData {
  dataDir: string;
  env: { DATABASE_URL?: string };
}

const hashOf = (value: unknown) => createHash('sha1').update(JSON.stringify(value)).digest('hex').slice(0, 16);

function storedAt(dataDir: string): StoredData {
  const cluster = inject('postgresUrl');
  return { dataDir, env: { DATABASE_URL: cluster?.replace('/postgres?', `/${path.basename(dataDir)}?`) } };
}

async function copy(from: StoredData | undefined, to: StoredData): Promise<void> {
  await (from ? cp(from.dataDir, to.dataDir, { recursive: true }) : mkdir(to.dataDir, { recursive: true }));
  if (!to.env.DATABASE_URL) return;
  const client = new pg.Client(inject('postgresUrl'));
  await client.connect();
  const [name, template] = [to.dataDir, from?.dataDir ?? 'template1'].map((folder) => path.basename(folder));
  await client.query(`drop database if exists "${name}"`);
  await client.query(`create database "${name}" template "${template}"`).finally(() => client.end());
}

/** Made by the first suite that asks, while the others wait. */
async function template(
  dataDir: string,
  from: StoredData | undefined,
  fill?: (installation: Installation) => Promise<unknown>,
): Promise<StoredData> {
  const stored = storedAt(dataDir);
  await mkdir(path.dirname(dataDir), { recursive: true });
  const unlock = await lock(dataDir, {
    realpath: false,
    stale: 30_000,
    retries: { retries: 2000, factor: 1, minTimeout: 100 },
  });
  try {
    if (existsSync(`${dataDir}.ready`)) return stored;
    await rm(dataDir, { recursive: true, force: true });
    await copy(from, stored);
    const installation = await openInstallation(readSettings(dataDir, stored.env), 'command');
    await Promise.resolve(fill?.(installation)).finally(installation.close);
    await writeFile(`${dataDir}.ready`, '');
    return stored;
  } finally {
    await unlock();
  }
}

/** A fresh copy of a migrated installation with these maps imported. It is removed when the run ends. */
export async function givenStoredData(maps: string[] = []): Promise<StoredData> {
  const runFolder = inject('runFolder');
  // An empty embedded database takes seconds to make and depends only on the migrations, so it outlives the run.
  const emptyFolder = inject('postgresUrl') ? runFolder : packagePath('.cache/test-databases');
  const empty = await template(path.join(emptyFolder, `empty-${hashOf(MIGRATIONS)}`), undefined);
  const withMaps = (installation: Installation) => addMaps(installation, { paths: maps }, () => {});
  const source =
    maps.length > 0 ? await template(path.join(runFolder, `maps-${hashOf(maps)}`), empty, withMaps) : empty;
  const stored = storedAt(path.join(runFolder, `data-${randomUUID()}`));
  await copy(source, stored);
  return stored;
}
