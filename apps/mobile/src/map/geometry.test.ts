import { measureLine } from '@scenic/core/geo/line';
import { offsetByM } from '@scenic/core/geo/measure';
import { encodePolyline } from '@scenic/core/geo/polyline';
import { expect, test } from 'vitest';
import { boundsAround, lineAt } from './geometry';
import type { MapLine } from './mapProps';
import { plateAround } from './plate';
import { routeLines } from './routeShapes';

const origin = { lat: 46, lng: 8 };
const at = (eastM: number, northM = 0) => offsetByM(origin, eastM, northM);

test('a tap finds the nearest line within a finger’s width, which is less ground the closer the map is', () => {
  const lines: MapLine[] = [
    { id: 'south', kind: 'alternative', points: [at(0), at(5000)] },
    { id: 'north', kind: 'route', points: [at(0, 300), at(5000, 300)] },
  ];
  expect(lineAt(lines, at(2000, 100), 12)?.id).toBe('south');
  expect(lineAt(lines, at(2000, 100), 16)).toBeUndefined();
});

test('where the route and an alternative share a road, a tap means the route', () => {
  const points = [at(0), at(5000)];
  const lines: MapLine[] = [
    { id: 'other', kind: 'alternative', points },
    { id: 'chosen', kind: 'route', points },
  ];
  expect(lineAt(lines, at(2000, 20), 12)?.id).toBe('chosen');
});

test('F1: a gap and a stretch off our roads are not drawn as road', () => {
  const lines = routeLines({
    polyline: encodePolyline([at(0), at(50_000)]),
    gaps: [{ fromM: 10_000, toM: 40_000 }],
    unmatched: [{ fromM: 45_000, toM: 50_000 }],
  });
  expect(lines.map(({ kind, points }) => [kind, Math.round(measureLine(points).lengthM / 1000)])).toEqual([
    ['route', 10],
    ['gap', 30],
    ['route', 5],
    ['unmatched', 5],
  ]);
});

test('a thumbnail keeps a route’s proportions, north up, and its picture has the same corners', () => {
  const plate = plateAround(boundsAround([at(0), at(4000, 2000)])!, 100);
  const [from, to] = [at(0), at(4000, 2000)].map(plate.place);
  expect((from.y - to.y) / (to.x - from.x)).toBeCloseTo(0.5, 2);
  const [, south, east] = plate.bounds;
  expect(plate.place({ lat: south, lng: east })).toEqual({ x: expect.closeTo(100), y: expect.closeTo(100) });
});
