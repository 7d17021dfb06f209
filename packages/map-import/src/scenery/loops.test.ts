import { Refusal } from '@scenic/core/api/errors';
import { bearingDeg, distanceM, turnDeg } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import { nodeLatLng, Pathfinder, planLoops, Roamer, WayTree } from '@scenic/router';
import { describe, expect, test } from 'vitest';
import { memorySource } from '../osm/memorySource';
import { importDrawing } from '../testing/importDrawing';
import { importRoads } from '../testing/importRoads';
import { randomTown } from '../testing/randomTown';
import { curve, type Feature, importCountryside, place, repeatedM } from './testing/countryside';
import { expectDrivable } from './testing/expectDrivable';

const SIDE = 13;
const BLOCK_M = 2000;

function gridOfLanes(): Record<string, Feature> {
  const features: Record<string, Feature> = {};
  for (let i = 0; i < SIDE * SIDE; i++) {
    const [east, north] = [(i % SIDE) * BLOCK_M, Math.floor(i / SIDE) * BLOCK_M];
    const [tags, shape] = [{ highway: 'tertiary' }, { windM: 15 * (i % 4) }];
    if (i % SIDE > 0) features[`w${i}`] = { tags, line: curve([east - BLOCK_M, north], [east, north], shape) };
    if (i >= SIDE) features[`s${i}`] = { tags, line: curve([east, north - BLOCK_M], [east, north], shape) };
  }
  return features;
}

const pointsOf = ({ polyline }: Directions) => decodePolyline(polyline);

describe('in open country', () => {
  const { router } = importCountryside(gridOfLanes());
  const start = place([12_400, 12_000]);

  test.each([20, 45, 90])('three different loops of %i km come home without a spur', (lengthKm) => {
    const { loops } = router.loops({ start, lengthKm });
    expect(loops).toHaveLength(3);
    loops.forEach((loop, i) => {
      expect(Math.abs(loop.lengthKm / lengthKm - 1)).toBeLessThan(0.1);
      expect(distanceM(pointsOf(loop)[0], start)).toBeLessThan(20);
      expect(distanceM(pointsOf(loop).at(-1)!, start)).toBeLessThan(20);
      expect(repeatedM(loop)).toBeLessThan(0.03 * 1000 * lengthKm);
      const others = new Set(pointsOf(loops[(i + 1) % 3]).map((point) => JSON.stringify(point)));
      expect(pointsOf(loop).filter((point) => others.has(JSON.stringify(point))).length).toBeLessThan(
        0.7 * others.size,
      );
    });
  });

  test('a loop by time takes that long', () => {
    for (const loop of router.loops({ start, durationMin: 50 }).loops) {
      expect(Math.abs(loop.durationS / 3000 - 1)).toBeLessThan(0.1);
    }
  });

  test.each([0, 90, 225])('a heading of %i° sends it that way', (headingDeg) => {
    const [loop] = router.loops({ start, lengthKm: 30, headingDeg }).loops;
    const furthest = pointsOf(loop).reduce((a, b) => (distanceM(start, b) > distanceM(start, a) ? b : a));
    expect(Math.abs(turnDeg(headingDeg, bearingDeg(start, furthest)))).toBeLessThan(50);
  });

  test('the same seed gives the same loops, and another seed others', () => {
    const lines = (seed: number) => router.loops({ start, lengthKm: 40, seed }).loops.map(({ polyline }) => polyline);
    expect(lines(1)).toEqual(lines(1));
    expect(lines(2)).not.toEqual(lines(1));
  });
});

describe('in a valley', () => {
  const valley = `
          B-----C
          |     |
    H-1---A     D-----2---G
          |     |
          F-----E`;
  const road = { highway: 'secondary' };
  const ways = { HA: road, ABCD: road, DEFA: road, DG: road };
  const noLoop = expect.objectContaining({ code: 'NO_LOOP', message: expect.stringContaining('no round trip') });

  test('R10: a dead end is not used to make up the length', () => {
    const map = importDrawing(valley, { cellM: 500, ways });
    const { loops } = map.router.loops({ start: map.at('1'), lengthKm: 17 });
    expect(loops).toHaveLength(1);
    expect(map.waysOf(loops[0]).toSorted()).toEqual(['ABCD', 'DEFA', 'HA', 'HA']);
    expect(loops[0].steps.map(({ modifier }) => modifier)).not.toContain('uturn');
  });

  test('R10: where no loop exists, it says so', () => {
    const map = importDrawing(valley, { cellM: 500, ways: { HA: road, ABCD: road, DG: road } });
    expect(() => map.router.loops({ start: map.at('1'), lengthKm: 14 })).toThrow(noLoop);
  });

  test('a ring far from the length asked for is no answer', () => {
    const map = importDrawing(valley, { cellM: 500, ways });
    expect(() => map.router.loops({ start: map.at('1'), lengthKm: 40 })).toThrow(noLoop);
  });

  test('a pass that closes in winter takes its loop with it', () => {
    const map = importDrawing(valley, {
      cellM: 500,
      ways: { ...ways, DEFA: { ...road, 'access:conditional': 'no @ (Nov-Apr)' } },
    });
    const loopsOn = (departAt: string) => map.router.loops({ start: map.at('1'), lengthKm: 14, departAt }).loops;
    expect(loopsOn('2027-07-14')).toHaveLength(1);
    expect(() => loopsOn('2027-12-14')).toThrow(noLoop);
  });

  test.each(['yes', '-1'])('a ring with a one-way side (%s) is driven that way', (oneway) => {
    const map = importDrawing(valley, { cellM: 500, ways: { ...ways, DEFA: { ...road, oneway } } });
    const [loop] = map.router.loops({ start: map.at('1'), lengthKm: 14 }).loops;
    expect(map.waysOf(loop)[1]).toBe(oneway === 'yes' ? 'ABCD' : 'DEFA');
  });

  test('a start on the ring itself drives nothing twice', () => {
    const map = importDrawing(valley, { cellM: 500, ways });
    const [loop] = map.router.loops({ start: map.at('B'), lengthKm: 10 }).loops;
    expect(loop.lengthKm).toBeCloseTo(10, 1);
    expect(repeatedM(loop)).toBe(0);
  });
});

test.each([1, 2, 3])('in random town %i, every loop is legal and never turns round', (seed) => {
  const graph = importRoads([memorySource(randomTown(seed, 14))]);
  const [roamer, tree] = [new Roamer(new Pathfinder(graph)), new WayTree(graph)];
  let found = 0;
  for (let node = 0; node < graph.nodeCount; node += 12) {
    const request = { start: nodeLatLng(graph, node), lengthKm: 6 + (node % 7), departAt: '2027-12-18T10:00' };
    try {
      for (const { trip, path } of planLoops(roamer, tree, request)) {
        const [{ edges }] = path.legs;
        expectDrivable(trip, edges);
        expect(edges.filter((edge, i) => edge === (edges[i + 1] ^ 1) && i + 1 < edges.length)).toEqual([]);
        found++;
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  expect(found).toBeGreaterThan(15);
});
