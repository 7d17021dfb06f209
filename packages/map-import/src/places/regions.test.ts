import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { memorySource } from '../osm/memorySource';
import { readOsm } from '../osm/readOsm';
import { openRegions, startRegionsImport } from './regions';

const square = (firstId: number, from: number, to: number) =>
  [from, from, to, to].map((lat, i) => ({ id: firstId + i, lat, lng: i === 1 || i === 2 ? to : from }));

const boundary = (id: number, code: string, ...roles: [wayId: number, role: string][]) => ({
  id,
  tags: { type: 'boundary', 'ISO3166-2': code },
  members: roles.map(([ref, role]) => ({ type: 'way' as const, ref, role })),
});

test('a position is in the region round it, not in one with a hole there, nor in one that the extract cuts', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'regions-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const source = memorySource({
    nodes: [...square(1, 10, 14), ...square(5, 11, 12)],
    ways: [
      { id: 1, nodeIds: [1, 2, 3], tags: {} },
      { id: 2, nodeIds: [3, 4, 1], tags: {} },
      { id: 3, nodeIds: [5, 6, 7, 8, 5], tags: {} },
    ],
    relations: [
      boundary(1, 'DE-BB', [1, 'outer'], [2, 'outer'], [3, 'inner']),
      boundary(2, 'DE-BE', [3, 'outer']),
      boundary(3, 'DE-SN', [1, 'outer'], [99, 'outer']),
    ],
  });
  const regions = startRegionsImport(folder);
  readOsm([source], [regions.consumer]);
  regions.finish();

  const regionsAt = openRegions(folder);
  expect(regionsAt({ lat: 11, lng: 13 })).toEqual(['DE-BB']);
  expect(regionsAt({ lat: 11.5, lng: 11.5 })).toEqual(['DE-BE']);
  expect(regionsAt({ lat: 12, lng: 9 })).toEqual([]);
});
