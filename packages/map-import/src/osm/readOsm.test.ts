import { describe, expect, test } from 'vitest';
import { memorySource, type OsmData } from './memorySource';
import { readAll } from './testing/readAll';
import type { Tags } from './types';

const ROAD = { highway: 'primary' };
const WATER = { natural: 'water' };

/** On a circle, so that neighbouring ids are neighbours on the ground. */
const nodes = (...ids: number[]) => ids.map((id) => ({ id, lat: Math.sin(id / 2), lng: Math.cos(id / 2) }));
const way = (id: number, nodeIds: number[], tags: Tags = {}) => ({ id, nodeIds, tags });
const read = (...extracts: OsmData[]) => readAll(...extracts.map(memorySource));
const lake = (...members: [ref: number, role: string][]) => [
  {
    id: 1,
    tags: { type: 'multipolygon', ...WATER },
    members: members.map(([ref, role]) => ({ type: 'way' as const, ref, role })),
  },
];

test('only the coordinates that a consumer needs are kept', () => {
  const ways = [way(1, [1, 2], ROAD), way(2, [3, 4, 5, 3], { building: 'yes' }), way(3, [5, 6], WATER)];
  expect(read({ nodes: nodes(1, 2, 3, 4, 5, 6), ways })).toMatchObject({ keptNodes: 2, ways: [{ id: 1 }], areas: [] });
});

test('a way is split where the extract lacks its nodes', () => {
  const { ways } = read({
    nodes: nodes(1, 2, 4, 6, 7),
    ways: [way(1, [1, 2, 3, 4, 5, 6, 7], ROAD), way(2, [8, 9], ROAD)],
  });
  expect(ways.map(({ parts }) => parts.map(({ nodeIds }) => nodeIds.join()))).toEqual([['1,2', '6,7']]);
});

describe('overlapping extracts', () => {
  const older: OsmData = {
    editedAtS: 100,
    nodes: [
      { id: 1, lat: 5, lng: 5, tags: { barrier: 'gate' } },
      ...nodes(2, 3),
      { id: 9, lat: 0, lng: 0, tags: { name: 'Old' } },
    ],
    ways: [way(1, [1, 2, 3], { ...ROAD, name: 'Old' }), way(2, [2, 3], ROAD), way(3, [3, 1], ROAD)],
  };
  const newer: OsmData = {
    editedAtS: 200,
    nodes: [{ id: 1, lat: 1, lng: 1 }, ...nodes(2), { id: 9, lat: 0, lng: 0, tags: { name: 'New' } }],
    ways: [way(1, [1, 2, 3], { ...ROAD, name: 'New' }), way(2, [2, 3], { 'razed:highway': 'primary' })],
  };

  test.each([
    [older, newer],
    [newer, older],
  ])('the newer wins, and the older fills its gaps', (...extracts) => {
    const { ways, nodes: tagged } = read(...extracts);
    expect(ways).toMatchObject([{ id: 1, tags: { name: 'New' }, parts: [{ nodeIds: [1, 2, 3] }] }, { id: 3 }]);
    expect(ways[0].parts[0].latE7[0]).toBe(1e7);
    expect(tagged.map(({ tags }) => tags)).toEqual([{ name: 'New' }]);
  });

  test('the same extract twice gives everything once', () => {
    const withLake = { ...older, relations: lake([1, 'outer'], [3, 'outer']) };
    expect(read(withLake, withLake)).toEqual(read(withLake));
  });
});

describe('areas', () => {
  test('a multipolygon is assembled from ways in any order and direction', () => {
    const ways = [way(1, [3, 4]), way(2, [3, 2, 1]), way(3, [1, 5, 4]), way(4, [6, 7, 8, 6])];
    const relations = lake([4, 'inner'], [1, 'outer'], [2, ''], [3, 'outer']);
    const [area] = read({ nodes: nodes(1, 2, 3, 4, 5, 6, 7, 8), ways, relations }).areas;
    expect(area).toMatchObject({
      isClipped: false,
      rings: [
        { isHole: false, nodeIds: [3, 4, 5, 1, 2, 3] },
        { isHole: true, nodeIds: [6, 7, 8, 6] },
      ],
    });
  });

  test('a clipped multipolygon is closed across its gaps', () => {
    const ways = [way(1, [1, 2, 3, 4, 5]), way(2, [11, 10, 9, 8, 7])];
    const [area] = read({
      nodes: nodes(1, 2, 3, 4, 5, 7, 8, 9, 10, 11),
      ways,
      relations: lake([1, 'outer'], [2, 'outer'], [99, 'outer']),
    }).areas;
    expect(area.isClipped).toBe(true);
    expect(area.rings.map(({ nodeIds }) => nodeIds.join())).toEqual(['7,8,9,10,11,1,2,3,4,5,7']);
  });

  test('so is a closed way that lost its first node', () => {
    const { areas } = read({ nodes: nodes(2, 3, 4), ways: [way(1, [1, 2, 3, 4, 1], WATER)] });
    expect(areas).toMatchObject([{ isClipped: true, rings: [{ nodeIds: [2, 3, 4, 2] }] }]);
  });
});
