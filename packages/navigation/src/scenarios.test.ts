import { offsetByM } from '@scenic/core/geo/measure';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { resumeNavigation, snapshotOf, SnapshotSchema } from './snapshot';
import { stopsAhead } from './stops';
import { at, corners, drawn } from './testing/lines';
import { SETTINGS, TestDrive } from './testing/TestDrive';
import { pointerToLine, speedMps } from './view';

const straight = drawn(corners('0,0 20000,0'));
const underWay = (directions = straight) => new TestDrive(directions).drive('0,0 1000,0').forget();
const stemAndLoop = drawn(corners('0,0 10000,0 35000,0 35000,25000 10000,25000 10000,0 0,0'));

test('N1: four fixes beside the road, where no road is, pass unheard and leave the line as it was', () => {
  for (const isOffline of [false, true]) {
    const drive = underWay();
    if (isOffline) drive.offline();
    const { route } = drive.state;
    drive.drive('1000,60 1016.5,60', 5.5).answer(drawn(corners('1016,0 20000,0')));
    drive.drive('1016.5,60 1022,60', 5.5).drive('1022,0 1100,0', 5.5);
    expect(drive.texts).toEqual([]);
    expect(drive.state.route).toBe(route);
    expect(drive.state).toMatchObject({ deviation: null, alongM: expect.closeTo(1100, -1) });
  }
});

test('N2: a reversed heading starts no reroute', () => {
  const drive = new TestDrive(stemAndLoop).drive('0,0 1200,0', 20, () => ({ headingDeg: 270 }));
  expect(drive.all('offRoute')).toEqual([]);
  expect(drive.state.alongM).toBeCloseTo(1200, 0);
});

test('N3: an offset that hovers round 50 m gives one notice, which ends only within 30 m', () => {
  const drive = underWay().offline();
  for (let x = 1000; x < 2000; x += 200) drive.drive(`${x},55 ${x + 100},55`).drive(`${x + 100},45 ${x + 200},45`);
  drive.drive('2000,35 2100,35');
  expect(drive.all('offRoute')).toHaveLength(1);
  expect(drive.texts).toEqual(['You are off the route.']);
  expect(drive.state.rerouting.outcome).toBe('offline');
  expect(drive.all('backOnRoute')).toEqual([]);
  expect(drive.fix([2120, 25]).all('backOnRoute')).toHaveLength(1);
});

test('N4: driving back from a barrier is noticed once, and a way round is offered', () => {
  const drive = underWay().drive('1000,0 800,0', 10);
  expect(drive.all('offRoute')).toHaveLength(1);
  expect(drive.texts).toEqual(['You are driving back along the route.']);
  expect(drive.state.offer).toEqual({ type: 'wayRound' });
  expect(drive.all('reroute')).toEqual([]);

  drive.send({ type: 'choose', choice: 'wayRound' });
  expect(drive.all('reroute')[0].request.blockedAtM).toBeCloseTo(1000, -1);
});

test('N5: offline on a parallel road, no turn is spoken, and the line is pointed to', () => {
  const steps = [
    { type: 'turn', modifier: 'right', atM: 2500 },
    { type: 'turn', modifier: 'left', atM: 2700 },
  ] as const;
  const drive = underWay(drawn(corners('0,0 2500,0 2500,-200 9000,-200'), { steps: [...steps] })).offline();
  drive.drive('1000,0 1000,200 2000,200');
  expect(pointerToLine(drive.state)).toEqual({ distanceM: expect.closeTo(200, 0), turnDeg: expect.closeTo(90, 0) });
  expect(drive.drive('2000,200 4000,200').texts).toEqual(['You are off the route.']);
});

test.each([30, 60, 100, 300])(
  'N6: drift toward the next hairpin leg, %i m before the bend, keeps this leg',
  (toBendM) => {
    for (const speed of [10, null]) {
      const x = 1000 - toBendM - 30;
      const withSpeed = () => ({ speedMps: speed });
      const drive = new TestDrive(drawn(corners('0,0 1000,0 1012,12 1000,25 0,25'))).drive(`0,0 ${x},0`, 10, withSpeed);
      drive.forget().drive(`${x},18 ${x + 30},18`, 10, withSpeed);
      expect(drive.all('progress').map(({ alongM }) => Math.round(alongM))).toEqual([x + 10, x + 20, x + 30]);
    }
  },
);

test('N7: after 90 s without a fix, one 1.5 km further on is accepted at once', () => {
  const drive = underWay().wait(90);
  expect(speedMps(drive.state)).toBeNull();
  expect(drive.fix([2500, 0]).all('progress')).toMatchObject([{ alongM: expect.closeTo(2500, 0) }]);
  expect(drive.all('offRoute')).toEqual([]);
});

test('N8: a restart on the stem of a loop, on the way home, leaves 6 km and not 114', () => {
  const drive = new TestDrive(stemAndLoop).drive('0,0 35000,0 35000,25000 10000,25000 10000,0 6500,0', 40);
  const saved = v.parse(SnapshotSchema, JSON.parse(JSON.stringify(snapshotOf(drive.state))));
  drive.state = resumeNavigation(stemAndLoop, SETTINGS, saved);
  drive.nowMs += 120_000;
  expect(drive.fix([6000, 0]).remainingKm).toBeCloseTo(6, 1);
  expect(drive.state.drivenM).toBeCloseTo(114_000, -3);
});

test('N8: with nothing saved, the direction of travel tells the way home from the way out', () => {
  const noHeading = () => ({ headingDeg: null });
  expect(new TestDrive(stemAndLoop).drive('6060,0 6000,0', 20, noHeading).remainingKm).toBeCloseTo(6, 1);
  expect(new TestDrive(stemAndLoop).drive('5940,0 6000,0', 20, noHeading).remainingKm).toBeCloseTo(114, 1);
});

test('N9: a loop that starts beside its end has all of itself left', () => {
  const drive = new TestDrive(drawn(corners('15,0 20000,0 20000,20000 0,20000 0,0')));
  drive.fix([0, 3], { speedMps: 0 }).fix([0, 0], { speedMps: 1 }).drive('0,0 60,0', 5);
  expect(drive.remainingKm).toBeCloseTo(79.94, 1);
  expect(drive.all('arrived')).toEqual([]);
});

test('N10: the later branch of a figure eight is off route, and the lobe stays until it is skipped', () => {
  const eight = drawn(corners('-10000,0 10000,0 10000,10000 0,10000 0,-20000'));
  const drive = new TestDrive(eight).offline().drive('-10000,0 0,0 0,-3000');
  expect(drive.all('offRoute')).toHaveLength(1);
  expect(drive.all('reroute')[0].request.alongM).toBeCloseTo(10_000, -2);
  expect(drive.remainingKm).toBeCloseTo(60, 1);
  expect(drive.state.offer?.type).toBe('skipAhead');
  expect(drive.send({ type: 'choose', choice: 'skipAhead' }).drive('0,-3000 0,-4000').remainingKm).toBeCloseTo(16, 1);
});

test.each([
  ['a shortcut', '20000,0 22500,2500'],
  ['a long way round', '20000,0 20000,-3000 26000,-3000 26000,2500 22500,2500'],
])('N11: leaving a 100 km loop at km 20 and rejoining at km 25 by %s leaves 75 km', (_, path) => {
  const loop = drawn(corners('0,0 22500,0 22500,27500 0,27500 0,0'));
  const drive = new TestDrive(loop).offline().drive('0,0 20000,0', 40);
  drive.drive(`${path} 22500,2600`);
  expect(drive.remainingKm).toBeCloseTo(74.9, 1);
  expect([drive.all('offRoute').length, drive.all('backOnRoute').length]).toEqual([1, 1]);
});

const withViewpoint = drawn(corners('0,0 20000,0'), {
  steps: [{ type: 'arrive', name: 'Mirador', modifier: 'left', atM: 3000 }],
  waypoints: [
    { ...at([0, 0]), atM: 0 },
    { ...at([1500, 0]), atM: 1500, shaping: true },
    { ...at([3000, 120]), atM: 3000, name: 'Mirador' },
    { ...at([20000, 0]), atM: 20000 },
  ],
});

test('N12: parking at a viewpoint 120 m off the road completes the stop, and is not off route', () => {
  const drive = underWay(withViewpoint).drive('1000,0 2900,0').drive('2900,0 3000,120', 5);
  drive.wait(600).drive('3000,120 3100,0', 5).drive('3100,0 4000,0');
  expect(drive.all('offRoute')).toEqual([]);
  expect(stopsAhead(drive.state)).toEqual([]);
  expect(drive.texts.filter((text) => text.includes('arrived'))).toEqual(['You have arrived at Mirador on the left.']);
});

test('N12: a missed shaping point is dropped in silence, and a missed stop offers a skip', () => {
  const drive = underWay(withViewpoint).offline().drive('1000,0 1000,-900');
  expect(drive.all('reroute')[0].request.waypoints?.map(({ atM }) => atM)).toEqual([3000, 20000]);
  drive.drive('1000,-900 4000,-900 4000,0 4100,0');
  expect(drive.state.offer).toMatchObject({ type: 'missedStop', stop: { name: 'Mirador' } });
  expect(drive.send({ type: 'choose', choice: 'dismiss' }).state.offer).toBeNull();
});

test('N13: a missed turn and an added stop both ask to keep the planned line', () => {
  const drive = underWay().drive('1000,0 1000,120');
  drive.send({ type: 'addStop', stop: at([5000, 300]) });
  const [missed, added] = drive.all('reroute').map(({ request }) => request);
  expect([missed.polyline, missed.goal]).toEqual([straight.polyline, undefined]);
  expect([added.polyline, added.goal, added.addStop]).toEqual([straight.polyline, undefined, at([5000, 300])]);
});

test('N14: after two ignored ways back, the next goes on and says what it skips', () => {
  const wayBackFrom = (y: number) =>
    drawn(corners(`1000,${y} 1000,0 20000,0`), { steps: [{ type: 'continue', modifier: 'uturn', atM: 0 }] });
  const drive = underWay().drive('1000,0 1000,100').answer(wayBackFrom(100));
  expect(drive.texts).toEqual(['New route. Turn around when you can.']);
  drive.drive('1000,100 1000,420').answer(wayBackFrom(420)).drive('1000,420 1000,740');

  const requests = drive.all('reroute').map(({ request }) => request);
  expect(requests.map(({ keepGoing }) => keepGoing)).toEqual([undefined, undefined, true]);
  expect(requests.map(({ polyline }) => polyline)).toEqual(Array(3).fill(straight.polyline));
  drive.answer(drawn(corners('1000,740 1000,900 4000,900 4000,0 20000,0')), 3000);
  expect(drive.texts.at(-1)).toContain('It skips 3 kilometres of the planned road.');
});

test.each([
  ['marked', [{ fromM: 1000, toM: 3000 }]],
  ['not marked', undefined],
])('N15: in a tunnel that is %s, the position is estimated and the turn after it spoken in time', (_, tunnels) => {
  const steps = [{ type: 'turn', modifier: 'left', atM: 3080 } as const];
  const drive = underWay(drawn(corners('0,0 3080,0 3080,5000'), { steps, tunnels }));
  const turnAtMs = drive.nowMs + 104_000;
  expect(drive.wait(50).state.estimatedM).toBeCloseTo(2000, 0);
  drive.wait(52).drive('3040,0 3080,0 3080,20');
  expect(drive.texts).toEqual(['In one kilometre, turn left.', 'In 400 metres, turn left.', 'Turn left.']);
  expect(turnAtMs - drive.said[2].atMs).toBeGreaterThanOrEqual(3000);
  expect(drive.state.estimatedM).toBeNull();
});

test('N16: a fix 5,000 km away counts for nothing', () => {
  const drive = underWay().fix([0, 0], { ...offsetByM(at([0, 0]), 0, 5e6), speedMps: 90 });
  expect(drive.effects).toEqual([]);
  drive.drive('1020,0 2000,0');
  expect(drive.state.drivenM).toBeCloseTo(1980, 0);
  expect(drive.state.motion.topSpeedMps).toBe(20);
});

test('N16: a leap that the next fixes agree with is believed', () => {
  const drive = underWay().drive('9000,0 9060,0');
  expect(drive.all('progress')).toMatchObject([{ alongM: expect.closeTo(9060, 0) }]);
});

test('N17: ten minutes of fixes in one batch, with repeats, leave a whole drive and no stale prompt', () => {
  const steps = [3000, 6000].map((atM) => ({ type: 'turn', modifier: 'left', atM }) as const);
  const drive = underWay(drawn(corners('0,0 3000,0 3000,3000 -20000,3000'), { steps }));
  const fixes = drive.fixesAlong('1000,0 3000,0 3000,3000 -4000,3000');
  drive.send({ type: 'fixes', fixes: [...fixes.slice(0, 300), ...fixes.slice(250)], nowMs: drive.nowMs + 600_000 });
  expect(drive.all('progress').map(({ fix }) => fix)).toEqual(fixes);
  expect(drive.texts).toEqual(['Follow the road for 16 kilometres.']);
  expect(drive.state.drivenM).toBeCloseTo(12_980, -1);
});

test("N18: after a night's pause the drive goes on from its snapshot, with its stops done", () => {
  const drive = underWay(withViewpoint).drive('1000,0 5000,0');
  drive.state = resumeNavigation(withViewpoint, SETTINGS, snapshotOf(drive.state));
  drive.nowMs += 12 * 3_600_000;
  drive.forget().drive('5000,0 20000,0');
  expect(drive.texts[0]).toBe('Follow the road for 15 kilometres.');
  expect([drive.all('offRoute').length, drive.all('arrived').length]).toEqual([0, 1]);
  expect(drive.state.drivenM).toBeCloseTo(20_000, -2);
});
