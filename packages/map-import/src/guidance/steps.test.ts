import type { Directions } from '@scenic/core/routing/directions';
import { describe, expect, test } from 'vitest';
import { importDrawing, IN_ENGLAND } from '../testing/importDrawing';

const main = { highway: 'secondary', name: 'Main Road' };
const street = (name: string) => ({ highway: 'residential', name });

/** The steps between setting off and the last arrival, in few words. */
const told = ({ steps }: Directions) =>
  steps
    .slice(1, -1)
    .map(({ type, modifier, exit, name, ref }) => [type, exit ?? modifier, name ?? ref].filter(Boolean).join(' '));

test('R1: a main road bends 170° in silence, past a farm track at the apex', () => {
  const map = importDrawing(
    `
    A-1--------------------B---T
    C-2`,
    { cellM: 20, ways: { AB: main, BC: main, BT: { highway: 'track' } } },
  );
  expect(map.waysDriven('1', '2')).toEqual(['AB', 'BC']);
  expect(told(map.directions('12'))).toEqual([]);
});

describe('where the main road turns and a lesser one goes straight on', () => {
  const map = importDrawing(
    `
    A-1-B-3-D

        2
        C`,
    { cellM: 50, ways: { AB: main, BC: main, BD: street('Mill Lane') } },
  );

  test('R2: the turn is told, as staying on the road', () => {
    expect(told(map.directions('12'))).toEqual(['continue right Main Road']);
  });

  test('leaving it straight on is told too', () => {
    expect(told(map.directions('13'))).toEqual(['turn straight Mill Lane']);
  });
});

test('crossroads are silent straight on, and a T-junction is the end of the road', () => {
  const map = importDrawing(
    `
        E   G
        3   2
    A-1-B---C

        F   H`,
    {
      cellM: 50,
      ways: { AB: main, BC: { ...main, name: 'High Street' }, EBF: street('Mill Lane'), GCH: street('Quay') },
    },
  );
  expect(told(map.directions('12'))).toEqual(['end of road left Quay']);
  expect(told(map.directions('13'))).toEqual(['turn left Mill Lane']);
});

test('two like roads that part are a fork', () => {
  const lane = { highway: 'unclassified' };
  const map = importDrawing(
    `
                 2 C
    A-1-B
                 3 D`,
    { cellM: 50, ways: { AB: lane, BC: lane, BD: lane } },
  );
  expect([...told(map.directions('12')), ...told(map.directions('13'))]).toEqual([
    'fork slight left',
    'fork slight right',
  ]);
});

describe('roundabouts', () => {
  const ring = { highway: 'secondary', junction: 'roundabout' };
  const drawing = `
        G   H
            2

        c   d

    F   b   e   I

          a

          1
          E`;
  const arms = { Ea: main, Hd: street('Church Road') };
  const aisle = { highway: 'service', service: 'parking_aisle' };

  test('R3: an entry and a parking aisle are not counted as exits', () => {
    const map = importDrawing(drawing, {
      cellM: 15,
      ways: {
        ...arms,
        aedcba: ring,
        Ie: { ...street('In'), oneway: 'yes' },
        Hd: street('Out'),
        Gc: aisle,
        Fb: street('Target'),
      },
    });
    expect(told(map.directions('1F'))).toEqual(['roundabout 2 Target', 'exit roundabout Target']);
    expect(map.directions('1F').steps[1]).toMatchObject({ drivingSide: 'right', modifier: 'left' });
  });

  test('R3: likewise clockwise in the UK', () => {
    const map = importDrawing(drawing, {
      cellM: 15,
      origin: IN_ENGLAND,
      ways: {
        ...arms,
        abcdea: ring,
        Fb: { ...street('In'), oneway: 'yes' },
        Gc: street('Out'),
        Hd: aisle,
        Ie: street('Target'),
      },
    });
    expect(map.directions('1I').steps[1]).toMatchObject({
      type: 'roundabout',
      exit: 2,
      name: 'Target',
      drivingSide: 'left',
      modifier: 'right',
    });
  });

  test.each([
    ['Germany', undefined, [3, 2, 1]],
    ['England', IN_ENGLAND, [1, 2, 3]],
  ])('the exits of a mini roundabout are counted from the kerb side in %s', (_, origin, exits) => {
    const map = importDrawing(
      `
        N
      W M E
        S`,
      {
        cellM: 50,
        origin,
        ways: { SMN: main, WME: street('Mill Lane') },
        nodes: { M: { highway: 'mini_roundabout' } },
      },
    );
    expect([...'WNE'].map((to) => map.directions(`S${to}`).steps[1].exit)).toEqual(exits);
  });
});

describe('on a motorway', () => {
  const motorway = { highway: 'motorway', ref: 'A 5' };
  const slip = { highway: 'motorway_link', oneway: 'yes' };
  const map = importDrawing(
    `
    A-1-B---------------C-2-D
            E       F
            |       |
        G-3-H-------I-4-J`,
    {
      cellM: 100,
      ways: {
        ABCD: motorway,
        BEH: { ...slip, destination: 'Basel;Freiburg', 'destination:ref': 'B 3' },
        IFC: slip,
        GHIJ: main,
      },
    },
  );

  test('passing exits and entries is silent', () => {
    expect(told(map.directions('12'))).toEqual([]);
  });

  test('an exit gives what its signs say', () => {
    expect(map.directions('13').steps[1]).toMatchObject({
      type: 'off ramp',
      modifier: 'slight right',
      ref: 'B 3',
      destinations: ['Basel', 'Freiburg'],
    });
  });

  test('a slip road names the road that it leads to, and ends in a merge', () => {
    expect(told(map.directions('32'))).toEqual(['on ramp left A 5', 'merge slight left A 5']);
  });
});

test('two turns across a central reserve are one U-turn', () => {
  const carriageway = { ...main, oneway: 'yes' };
  const map = importDrawing(
    `
    F-2-------E----D
    A-1-------B----C`,
    { cellM: 15, ways: { ABC: carriageway, DEF: carriageway, BE: { highway: 'secondary_link' } } },
  );
  expect(told(map.directions('12'))).toEqual(['continue uturn Main Road']);
});

test('a ferry is told on boarding and on landing', () => {
  const map = importDrawing('A-1-B-----C-2-D', {
    cellM: 100,
    ways: { AB: main, BC: { route: 'ferry', motorcar: 'yes', name: 'Fähre' }, CD: main },
  });
  expect(map.directions('12').steps.map(({ mode }) => mode)).toEqual([undefined, 'ferry', 'driving', undefined]);
});

test('a stop is announced with its side, a shaping point is not, and turning round is told', () => {
  const map = importDrawing(
    `
            3
    A-1---2-----B`,
    { cellM: 30, ways: { AB: main } },
  );
  const waypoints = [map.at('1'), { ...map.at('2'), shaping: true }, { ...map.at('3'), name: 'Inn' }, map.at('A')];
  const route = map.router.directions({ style: 'fastest', waypoints });
  expect(told(route)).toEqual(['arrive left Inn', 'continue uturn Main Road']);
  expect(route.waypoints.map(({ atM }) => atM)).toEqual([0, 120, 180, 420]);
});
