import type { Directions } from '@scenic/core/routing/directions';
import type { RerouteRequest } from '@scenic/core/routing/requests';
import { NO_BOUND, reroute, Search, SegmentIndex } from '@scenic/router';
import { describe, expect, test } from 'vitest';
import { type DrawnMap, importDrawing, restriction } from '../testing/importDrawing';

const road = { highway: 'tertiary' };
const [NORTH, EAST, SOUTH, WEST] = [0, 90, 180, 270];
const all = (...names: string[]) => Object.fromEntries(names.map((name) => [name, road]));

/** Letters are shaping points, and digits are the ends and the stops. */
const plan = (map: DrawnMap, marks: string): Directions =>
  map.router.directions({
    style: 'fastest',
    waypoints: [...marks].map((mark) => ({ ...map.at(mark), name: mark, shaping: /\D/.test(mark) })),
  });

const asked = (map: DrawnMap, route: Directions, alongM: number, mark: string, headingDeg: number): RerouteRequest => ({
  polyline: route.polyline,
  waypoints: route.waypoints.filter(({ atM }) => atM > alongM),
  alongM,
  position: map.at(mark),
  headingDeg,
});

const stopsOf = ({ waypoints }: Directions) => waypoints.filter(({ shaping }) => !shaping).map(({ name }) => name);

describe('a line with a lobe that a straight road cuts off', () => {
  const map = importDrawing(
    `
        E---m---F
        |       |
        |       |
        |       |
    A-1-B3-----5C-2-D`,
    { cellM: 1000, ways: all('AB', 'BC', 'CD', 'BEmFC') },
  );
  const route = plan(map, '1m2');
  const missedTheTurn = asked(map, route, 2000, '3', EAST);

  test('a driver who misses the turn is sent back to it', () => {
    const back = map.router.reroute({ ...missedTheTurn, position: { ...map.at('B'), lng: map.at('B').lng + 0.002 } });
    expect(map.waysOf(back)).toEqual(['BC', 'BEmFC', 'CD']);
    expect(back.steps[1]).toMatchObject({ modifier: 'uturn', atM: 0 });
    expect(back.skippedM).toBeLessThan(5);
  });

  test('N14: after the way back is ignored, the line is met further on, and the loss is told', () => {
    const onward = map.router.reroute({ ...missedTheTurn, keepGoing: true });
    expect(map.waysOf(onward)).toEqual(['BC', 'CD']);
    expect(onward.skippedM).toBeCloseTo(16_000, -2);
    expect(stopsOf(onward)).toEqual([undefined, '2']);
  });

  test("the fastest way to the end is the driver's own choice", () => {
    const fastest = map.router.reroute({ ...asked(map, route, 0, '1', EAST), goal: 'fastest' });
    expect(map.waysOf(fastest)).toEqual(['AB', 'BC', 'CD']);
  });

  test('from afar, the line is joined at its start or at the nearest place', () => {
    const request = asked(map, route, 0, '5', EAST);
    expect(map.router.reroute({ ...request, goal: 'toStart' }).lengthKm).toBeCloseTo(9 + 20, 1);
    expect(map.router.reroute({ ...request, goal: 'nearest' }).lengthKm).toBeCloseTo(3, 1);
  });

  test('a driver who is on the line after all gets the same line', () => {
    const same = map.router.reroute(asked(map, route, 9900, 'm', EAST));
    expect([map.waysOf(same), same.steps.map(({ type }) => type)]).toEqual([
      ['BEmFC', 'CD'],
      ['depart', 'end of road', 'arrive'],
    ]);
  });

  test('a stop that is still wanted is gone back for, even by a driver who keeps going', () => {
    const waypoints = route.waypoints.slice(1).map((waypoint) => ({ ...waypoint, shaping: false }));
    expect(stopsOf(map.router.reroute({ ...missedTheTurn, waypoints, keepGoing: true }))).toEqual([
      undefined,
      'm',
      '2',
    ]);
  });

  test('it runs in slices with no hierarchy, as on a phone, to the same result', () => {
    const { graph } = map;
    const work = reroute(
      { graph, index: new SegmentIndex(graph), search: new Search(graph), boundFor: () => NO_BOUND },
      missedTheTurn,
    );
    let slice = work.next();
    while (!slice.done) slice = work.next();
    expect(slice.value).toEqual(map.router.reroute(missedTheTurn));
  });

  test('a position far from any road is outside the map', () => {
    expect(() => map.router.reroute({ ...missedTheTurn, position: { lat: 0, lng: 0 } })).toThrow(
      expect.objectContaining({ code: 'OUTSIDE_MAP' }),
    );
  });
});

test('N4: a driver who turns back at a barrier is led round it', () => {
  const map = importDrawing(
    `
    A-1-B-3-----C-2-D
        |       |
        E-------F`,
    { cellM: 100, ways: all('AB', 'BC', 'CD', 'BEFC') },
  );
  const round = map.router.reroute({ ...asked(map, plan(map, '12'), 600, '3', WEST), blockedAtM: 600 });
  expect(map.waysOf(round)).toEqual(['BC', 'BEFC', 'CD']);
  expect(round.steps.map(({ modifier }) => modifier)).not.toContain('uturn');
});

describe('a barrier on the road to a stop', () => {
  const map = importDrawing(
    `
    A-1-B-3-4---C-2-D
        |       |
        E-------F`,
    { cellM: 100, ways: all('AB', 'BC', 'CD', 'BEFC') },
  );

  test('the end beyond it is reached from the other side', () => {
    const round = map.router.reroute({ ...asked(map, plan(map, '14'), 400, '3', WEST), blockedAtM: 400 });
    expect(map.waysOf(round)).toEqual(['BC', 'BEFC', 'BC']);
  });

  test.each([400, 590])('a stop beyond it is kept, blocked at %i m', (blockedAtM) => {
    const round = map.router.reroute({ ...asked(map, plan(map, '142'), 400, '3', WEST), blockedAtM });
    expect(map.waysOf(round)).toEqual(['BC', 'BEFC', 'BC', 'CD']);
    expect(stopsOf(round).slice(1)).toEqual(['4', '2']);
  });
});

test('N10: at the crossing of a figure eight, the lobe is kept unless the driver skips it', () => {
  const map = importDrawing(
    `
              B----n----C
              |         |
              |         |
    A1--------X----m----D
              3
              |
              2
              E`,
    { cellM: 1000, ways: all('AX', 'XmDCnBX', 'XE') },
  );
  const tookLaterBranch = {
    ...asked(map, plan(map, '1mn2'), 9000, '3', SOUTH),
    position: { ...map.at('X'), lat: map.at('X').lat - 0.001 },
  };
  expect(map.waysOf(map.router.reroute(tookLaterBranch))).toEqual(['XE', 'XmDCnBX', 'XE']);
  expect(map.router.reroute({ ...tookLaterBranch, keepGoing: true }).skippedM).toBeCloseTo(26_100, -3);
});

test('N11: on a 100 km loop, leaving at km 20 and rejoining at km 25 leaves 75 km', () => {
  const map = importDrawing(
    `
    A-1-------BF
    |          C
    |          |
    |          |
    |          m
    |          |
    |          |
    |          |
    |          |
    E----n-----D`,
    { cellM: 2500, ways: all('AB', 'BFC', 'BC', 'CmDnEA') },
  );
  const loop = plan(map, '1Fmn1');
  const rejoined = map.router.reroute(asked(map, loop, 20_000, 'C', SOUTH));
  expect(loop.lengthKm).toBeCloseTo(100, 0);
  expect(rejoined.lengthKm).toBeCloseTo(75, 0);
});

describe('N13: over a pass with a quicker tunnel under it', () => {
  const map = importDrawing(
    `
        E--P--F
        |     |
    A-1-B--3--C-2-D
              |
              G`,
    {
      cellM: 500,
      ways: { ...all('AB', 'CD', 'BEPFC', 'CG'), BC: { highway: 'primary', tunnel: 'yes' } },
      nodes: { P: { mountain_pass: 'yes', name: 'Joch' } },
    },
  );
  const route = plan(map, '1P2');
  const passesOf = ({ highlights }: Directions) =>
    highlights.filter(({ type }) => type === 'pass').map(({ name }) => name);

  test('a missed turn still leads over the summit', () => {
    expect(passesOf(map.router.reroute(asked(map, route, 1000, '3', EAST)))).toEqual(['Joch']);
  });

  test('so does a fuel stop beyond the tunnel', () => {
    const fuelled = map.router.reroute({
      ...asked(map, route, 0, '1', EAST),
      addStop: { ...map.at('G'), name: 'Fuel' },
    });
    expect(map.waysOf(fuelled)).toEqual(['AB', 'BEPFC', 'CG', 'CD']);
    expect(stopsOf(fuelled)).toEqual([undefined, 'Fuel', '2']);
  });
});

describe('with a stop up a dead end', () => {
  const map = importDrawing(
    `
          E
          3
          4
    A-1-5-B-6-2-D`,
    { cellM: 1000, ways: all('AB', 'BD', 'BE') },
  );
  const route = plan(map, '132');
  const skipping = (request: RerouteRequest) =>
    map.router.reroute({ ...request, waypoints: route.waypoints.slice(-1), skippedStopAtM: route.waypoints[1].atM });

  test('skipping the stop drops its spur, from before it or from on it', () => {
    expect(map.waysOf(skipping(asked(map, route, 2000, '5', EAST)))).toEqual(['AB', 'BD']);
    expect(skipping(asked(map, route, 5000, '4', NORTH)).lengthKm).toBeCloseTo(5, 1);
  });

  test('a new stop takes its place in the order of the line', () => {
    const add = (mark: string) =>
      stopsOf(map.router.reroute({ ...asked(map, route, 0, '1', EAST), addStop: { ...map.at(mark), name: mark } }));
    expect(add('5')).toEqual([undefined, '5', '3', '2']);
    expect(add('6')).toEqual([undefined, '3', '6', '2']);
  });
});

describe('checking a saved line', () => {
  const drawing = `
        E-P--Q-F
        |      |
    A-1-B------C-2-D`;
  const withPass = (tags: Record<string, string>, valley: Record<string, string> = road) =>
    importDrawing(drawing, {
      cellM: 1000,
      ways: { ...all('AB', 'CD', 'BEP', 'QFC'), BC: valley, PQ: { ...road, name: 'Pass Road', ...tags } },
    });
  const route = plan(withPass({}), '1PQ2');
  const inWinter = { ...route, departAt: '2027-12-15T10:00' };
  const seasonal = { 'access:conditional': 'no @ (Oct 15-May 14)' };

  test('an open line needs nothing', () => {
    expect(withPass(seasonal).router.check({ ...route, departAt: '2027-07-15T10:00' })).toEqual({
      closures: [],
      detour: null,
    });
  });

  test('a closure is told, and the detour does not drive up to it first', () => {
    const map = withPass(seasonal);
    const { closures, detour } = map.router.check(inWinter);
    expect(closures).toMatchObject([
      { type: 'closureOnRoute', road: 'Pass Road', reason: 'season', until: '2028-05-15T00:00' },
    ]);
    expect(map.waysOf(detour!)).toEqual(['AB', 'BC', 'CD']);
    expect(detour?.notices).toMatchObject([{ type: 'closureAvoided', road: 'Pass Road' }]);
  });

  test("it holds for the driver's own vehicle", () => {
    const { router } = withPass({ motorcycle: 'no' });
    expect(router.check({ ...route, vehicle: 'car' }).closures).toEqual([]);
    expect(router.check({ ...route, vehicle: 'motorcycle' }).closures).toMatchObject([{ reason: 'vehicle' }]);
  });

  test('where no road leads round, there is no detour', () => {
    expect(withPass(seasonal, { ...road, access: 'no' }).router.check(inWinter)).toMatchObject({
      closures: [{ reason: 'season' }],
      detour: null,
    });
  });
});

describe('reversing', () => {
  const drawing = `
        G-m-H
        |   |
    A-1-B---C-3-I---J-2-D
                |   |
                E---F`;
  const ways = all('AB', 'BC', 'BGmHC', 'CI', 'JD', 'IEFJ');

  test('it keeps the roads and the stops, and goes round a one-way street', () => {
    const map = importDrawing(drawing, { cellM: 200, ways: { ...ways, IJ: { ...road, oneway: 'yes' } } });
    const back = map.router.reverse(plan(map, '1m32'));
    expect(map.waysOf(back)).toEqual(['JD', 'IEFJ', 'CI', 'BGmHC', 'AB']);
    expect(stopsOf(back)).toEqual(['2', '3', '1']);
  });

  test('it takes the other carriageway, not a short cut', () => {
    const oneWay = { ...road, oneway: 'yes' };
    const map = importDrawing(
      `
          E-------F
           H-----G
          ||     ||
          ||     ||
          ||     ||
          ||     ||
          ||     ||
          ||     ||
      A-1-B-------C-2-D`,
      { cellM: 100, ways: { ...all('AB', 'BC', 'CD'), BEFC: oneWay, CGHB: oneWay } },
    );
    expect(map.waysOf(map.router.reverse(plan(map, '1EF2')))).toEqual(['CD', 'CGHB', 'AB']);
  });

  test('it makes no banned turn', () => {
    const relations = [restriction('no_straight_on', 'JD', 'J', 'IJ')];
    const map = importDrawing(drawing, { cellM: 200, ways: { ...ways, IJ: road }, relations });
    expect(map.waysOf(map.router.reverse(plan(map, '32')))).toEqual(['JD', 'IEFJ', 'CI']);
  });

  test('it says so where there is no way back', () => {
    const map = importDrawing('A-1-B-C-2-D', {
      cellM: 200,
      ways: { ...all('AB', 'CD'), BC: { ...road, oneway: 'yes', name: 'Chute' } },
    });
    expect(() => map.router.reverse(plan(map, '12'))).toThrow(/cannot be driven the other way.*Chute/);
  });
});
