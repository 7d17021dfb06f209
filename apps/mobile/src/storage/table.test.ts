import * as v from 'valibot';
import { expect, test, vi } from 'vitest';
import { createKeptStore, keptStoresLoaded } from './keptStore';
import { defineTable } from './table';

vi.mock('./rows', () => import('../testing/memoryRows'));

const inKm = { version: 1, schema: v.object({ km: v.number() }) };
const inMetres = { version: 2, schema: v.object({ m: v.number() }) };

test('a row of an earlier version is migrated as it is read', async () => {
  await defineTable({ name: 'migrated', ...inKm }).put('a', { km: 2 });
  const table = defineTable({
    name: 'migrated',
    ...inMetres,
    migrate: (old) => ({ m: v.parse(inKm.schema, old).km * 1000 }),
  });
  await table.put('b', { m: 5 });
  expect(await table.list()).toEqual([{ m: 2000 }, { m: 5 }]);
});

test('a row that no longer fits reads as missing', async () => {
  await defineTable({ name: 'changed', ...inKm }).put('a', { km: 2 });
  expect(await defineTable({ name: 'changed', ...inMetres }).get('a')).toBeUndefined();
});

test('a kept store starts again where it was', async () => {
  const definition = { name: 'kept', ...inKm, initial: { km: 0 } };
  const before = createKeptStore(definition);
  await keptStoresLoaded();
  before.setState({ km: 42 });

  const after = createKeptStore(definition);
  await keptStoresLoaded();
  expect(after.getState()).toEqual({ km: 42 });
});
