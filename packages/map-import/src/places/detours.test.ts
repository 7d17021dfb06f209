import { offsetByM } from '@scenic/core/geo/measure';
import { encodePolyline } from '@scenic/core/geo/polyline';
import { expect, test } from 'vitest';
import { type DrawnMap, importDrawing } from '../testing/importDrawing';

const road = { highway: 'secondary' };

/** As `[along, detour]`, in hundreds of metres. */
function detours(map: DrawnMap, through: string, place: string, reachM = 1600) {
  const { polyline } = map.directions(through);
  const [found] = map.router.detours({ polyline, vehicle: 'car', places: [{ ...map.at(place), reachM }] });
  return found.map(({ alongM, detourM }) => [Math.round(alongM / 100), Math.round(detourM / 100)]);
}

const valley = importDrawing(
  `
  A1--B----C--2D
      | 3
      |4
      E`,
  { cellM: 100, ways: { ABCD: { ...road, name: 'Valley Road' }, BE: road } },
);

test('a place on the line has no detour, and one up a side road costs there and back', () => {
  expect(detours(valley, '12', '3')).toEqual([[5, 0]]);
  expect(detours(valley, '12', '4')).toEqual([[3, 4]]);
});

test('a line that passes twice offers the place twice', () => {
  expect(detours(valley, 'ADA', '3')).toEqual([
    [6, 0],
    [20, 0],
  ]);
});

test('a place just past the end is reached from the end', () => {
  expect(detours(valley, 'A3', 'C')).toEqual([[6, 6]]);
});

test('a cafe above a tunnel is as far as the way round, and not offered if that is too far', () => {
  const map = importDrawing(
    `
    A1B------------C2D
      |     3
      E-----F`,
    { cellM: 50, ways: { AB: road, BC: { ...road, tunnel: 'yes' }, CD: road, BEF: road } },
  );
  expect(detours(map, '12', '3')).toEqual([[1, 8]]);
  expect(detours(map, '12', '3', 300)).toEqual([]);
});

test('a place between hairpins is listed on the leg that serves it', () => {
  const map = importDrawing(
    `
    A1--------B
      3       |
      E       |
    D2F-------C`,
    { cellM: 100, ways: { ABCFD: road, FE: road } },
  );
  expect(detours(map, '12', 'E')).toEqual([[20, 2]]);
});

test('motorway services count only on our side, less the motorway that they replace', () => {
  const [motorway, slip, forecourt] = ['motorway', 'motorway_link', 'service'].map((highway) => ({
    highway,
    oneway: 'yes',
  }));
  const map = importDrawing(
    `
          K4L
    H---G-----J---------------I
    A-1-B-----C--------------2D
          E3F`,
    {
      cellM: 100,
      ways: {
        ABCD: motorway,
        IJGH: motorway,
        DI: road,
        HA: road,
        BE: slip,
        EF: forecourt,
        FC: slip,
        JL: slip,
        LK: forecourt,
        KG: slip,
      },
    },
  );
  expect(detours(map, '12', '3')).toEqual([[2, 0]]);
  expect(detours(map, '12', '4', 1000)).toEqual([]);
});

test('beside a line that is on no road, the detour is as the crow flies, and says so', () => {
  const polyline = encodePolyline([offsetByM(valley.at('A'), 0, 50), offsetByM(valley.at('D'), 0, 50)]);
  const [[found]] = valley.router.detours({ polyline, vehicle: 'car', places: [{ ...valley.at('3'), reachM: 1600 }] });
  expect(found).toMatchObject({ detourM: expect.closeTo(300, -1), isDetourByRoad: false });
});

test('a point is named after the nearest named road, if one is near', () => {
  expect([valley.at('3'), valley.at('E')].map(valley.router.roadNameAt)).toEqual(['Valley Road', null]);
});
