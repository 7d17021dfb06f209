import { offsetByM } from '@scenic/core/geo/measure';
import { DRIVING_STYLES } from '@scenic/core/routing/options';
import { createRouter, GRAPH_FORMAT_VERSION, graphFileChunks, landmarkAt, readGraph } from '@scenic/router';
import { describe, expect, test } from 'vitest';
import { memorySource } from '../osm/memorySource';
import type { Tags } from '../osm/types';
import { importDrawing, IN_ENGLAND, IN_GERMANY } from '../testing/importDrawing';
import { importRoads } from '../testing/importRoads';

const primary = { highway: 'primary' };
const nodeAt = (id: number, eastM: number, northM = 0) => ({ id, ...offsetByM(IN_GERMANY, eastM, northM) });

describe('speeds', () => {
  const minutesFor10Km = (tags: Tags, terrain?: (eastM: number) => number) =>
    importDrawing('A---------B', { cellM: 1000, ways: { AB: tags }, terrain }).directions('AB').durationS / 60;

  test.each(DRIVING_STYLES)('R9: 40 km of hairpins on a primary road take 50 minutes or more, %s', (drivingStyle) => {
    const [radiusM, straightM, arcSteps] = [15, 353, 6];
    const nodes = Array.from({ length: 100 * (arcSteps + 1) }, (_, i) => {
      const [bend, angle] = [Math.floor(i / (arcSteps + 1)), (Math.PI * (i % (arcSteps + 1))) / arcSteps];
      const eastM = (bend % 2 ? -1 : 1) * (straightM / 2 + radiusM * Math.sin(angle));
      return nodeAt(i + 1, eastM, radiusM * (2 * bend - Math.cos(angle)));
    });
    const ways = [{ id: 1, nodeIds: nodes.map(({ id }) => id), tags: { ...primary, maxspeed: '100' } }];
    const router = createRouter(importRoads([memorySource({ nodes, ways })]));
    const route = router.directions({ style: 'fastest', drivingStyle, waypoints: [nodes[0], nodes.at(-1)!] });
    expect(route.lengthKm).toBeCloseTo(40, 0);
    expect(route.durationS / 60).toBeGreaterThanOrEqual(50);
    expect(route.durationS / 60).toBeLessThan(80);
  });

  test('a stated limit is never exceeded, and a high one does not make a lane fast', () => {
    expect(minutesFor10Km({ ...primary, maxspeed: '30' })).toBeGreaterThan(20);
    expect(minutesFor10Km({ highway: 'unclassified', maxspeed: '60 mph' })).toBeGreaterThan(12);
  });

  test('a steep road is slower than a level one, but a tunnel ignores the ground above it', () => {
    const slope = (eastM: number) => eastM / 10;
    expect(minutesFor10Km(primary, slope)).toBeGreaterThan(1.1 * minutesFor10Km(primary));
    expect(minutesFor10Km({ ...primary, tunnel: 'yes' }, slope)).toBe(minutesFor10Km(primary));
  });
});

describe('the graph', () => {
  const nodes = [0, 1, 2, 3, 4].map((i) => nodeAt(2 ** 33 + i, 1000 * i));
  const way = (id: number, ...at: number[]) => ({ id, nodeIds: at.map((i) => nodes[i].id), tags: primary });
  const ends = { style: 'fastest' as const, waypoints: [nodes[0], nodes[4]] };

  test('overlapping extracts become one network', () => {
    const west = memorySource({ nodes: nodes.slice(0, 4), ways: [way(1, 0, 1), way(2, 1, 2, 3)] });
    const east = memorySource({ nodes: nodes.slice(1), ways: [way(2, 1, 2, 3), way(3, 3, 4)] });
    const graph = importRoads([west, east]);
    expect(graph.segmentCount).toBe(3);
    expect(createRouter(graph).directions(ends).lengthKm).toBe(4);
  });

  test('a way that leaves the extract and comes back is not joined across the gap', () => {
    const graph = importRoads([memorySource({ nodes: nodes.toSpliced(2, 1), ways: [way(1, 0, 1, 2, 3, 4)] })]);
    expect(() => createRouter(graph).directions(ends)).toThrow(/No open road/);
  });

  test('repeated nodes, nodes in one spot and rings do no harm', () => {
    const twin = { ...nodes[2], id: 7 };
    const ways = [way(1, 0, 0, 1, 2), way(2, 1, 1), way(3, 3, 4, 3), { ...way(4), nodeIds: [nodes[2].id, 7] }];
    ways.push({ ...way(5), nodeIds: [7, nodes[3].id] });
    const route = createRouter(importRoads([memorySource({ nodes: [twin, ...nodes], ways })])).directions(ends);
    expect(route.lengthKm).toBe(4);
    expect(route.durationS).toBeLessThan(300);
  });

  test('a map without roads is refused', () => {
    expect(() => importDrawing('A-B', { cellM: 100, ways: { AB: { highway: 'footway' } } })).toThrow(/no roads/);
  });

  test('roads know their country, clock and driving side', () => {
    const { graph } = importDrawing('A-B', { cellM: 100, ways: { AB: primary }, origin: IN_ENGLAND });
    expect(graph.zones).toEqual([{ country: 'GB', timeZone: 'Europe/London', drivingSide: 'left' }]);
  });

  test('a road lists the landmarks that it passes', () => {
    const nodes = { B: { mountain_pass: 'yes', name: 'Coll d’Ordino', ele: '1981' }, F: { amenity: 'fuel' } };
    const { graph } = importDrawing('A--B--C     F', { cellM: 100, ways: { ABC: primary }, nodes });
    expect([...graph.segmentFirstLandmark]).toEqual([0, 1]);
    expect(landmarkAt(graph, 0)).toMatchObject({ kind: 'pass', name: 'Coll d’Ordino', heightM: 1981, offM: 0 });
  });
});

describe('the graph file', () => {
  const { graph, at } = importDrawing('A-B', { cellM: 100, ways: { AB: primary } });
  const bytes = () => new Uint8Array(Buffer.concat(graphFileChunks(graph)));

  test('is viewed in place, also in shared memory', () => {
    const shared = new SharedArrayBuffer(bytes().length);
    new Uint8Array(shared).set(bytes());
    const viewed = readGraph(shared);
    expect(viewed.edgeToNode.buffer).toBe(shared);
    expect(createRouter(viewed).directions({ style: 'fastest', waypoints: [at('A'), at('B')] }).lengthKm).toBe(0.2);
  });

  test('is refused when stale, with both versions', () => {
    const stale = bytes().buffer;
    new Uint32Array(stale)[1] = 7;
    expect(() => readGraph(stale)).toThrow(`has format 7, and this program reads format ${GRAPH_FORMAT_VERSION}`);
  });

  test('is refused when cut short anywhere, or when it is something else', () => {
    const whole = bytes();
    for (let length = 0; length < whole.length; length += 13) {
      expect(() => readGraph(whole.slice(0, length).buffer)).toThrow(/Import the maps again/);
    }
    expect(() => readGraph(new Uint8Array(100).fill(60).buffer)).toThrow(/is not one/);
  });
});
