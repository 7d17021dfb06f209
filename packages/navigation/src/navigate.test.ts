import { kmhToMps } from '@scenic/core/units';
import { seededRandom } from '@scenic/core/random';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { navigate } from './navigate';
import { PreviewDriver } from './simulate/preview';
import { stopsAhead } from './stops';
import { corners, drawn } from './testing/lines';
import { noisyGps } from './testing/noisyGps';
import { TestDrive } from './testing/TestDrive';
import { nextManoeuvre, speedLimitKmh, speedMps } from './view';

const straight = drawn(corners('0,0 20000,0'));
const underWay = (directions = straight) => new TestDrive(directions).drive('0,0 1000,0').forget();

describe('leaving the route', () => {
  test('acceptance 3: one fix 80 m off starts nothing, and three in a row start one reroute', () => {
    const drive = underWay().fix([1020, 80]).drive('1020,0 1200,0').drive('1200,80 1240,80');
    expect(drive.all('reroute')).toEqual([]);
    expect(drive.fix([1260, 80]).all('reroute')).toHaveLength(1);
    expect(drive.drive('1260,80 1600,80').all('reroute')).toHaveLength(1);
  });

  test('a vague fix neither counts nor resets the count', () => {
    const drive = underWay().drive('1000,80 1040,80');
    drive.fix([1060, 80], { accuracyM: 31 }).fix([1080, 0], { accuracyM: 31 });
    expect(drive.all('reroute')).toEqual([]);
    expect(drive.fix([1100, 80], { accuracyM: 30 }).all('reroute')).toHaveLength(1);
  });

  test('an answer is dropped if the driver is back before it comes', () => {
    const drive = underWay().drive('1000,0 1000,100 1100,0 1200,0');
    const { route } = drive.state;
    expect(drive.answer(drawn(corners('1000,100 5000,100 5000,0 20000,0'))).state.route).toBe(route);
    expect(drive.texts).toEqual([]);
  });

  test.each(['offline', 'timeout', 'unavailable', 'noRoute', 'outsideMap'] as const)(
    'when routing fails with "%s" the line stays, and it is asked again later',
    (failure) => {
      const drive = underWay();
      drive.failure = failure;
      expect(drive.drive('1000,0 1000,300').all('reroute')).toHaveLength(1);
      expect([drive.state.rerouting.outcome, drive.state.route.directions]).toEqual([failure, straight]);
      expect(drive.drive('1000,300 1000,500').all('reroute')).toHaveLength(2);
    },
  );

  test('setting off the wrong way asks for a turn, and not for a way round', () => {
    const drive = new TestDrive(straight).drive('3000,0 2800,0');
    expect(drive.all('reroute').map(({ request }) => request.blockedAtM)).toEqual([undefined]);
  });
});

describe('starting away from the route', () => {
  test.each(['toStart', 'nearest'] as const)('from afar, nothing is routed until the driver chooses %s', (choice) => {
    const drive = new TestDrive(straight).drive('9000,3000 9200,3000');
    expect([drive.state.offer?.type, drive.all('reroute')]).toEqual(['farFromRoute', []]);
    drive.send({ type: 'choose', choice }).answer(drawn(corners('9200,3000 9200,0 20000,0')));
    expect(drive.all('reroute')[0].request).toMatchObject({ goal: choice, alongM: 0 });
    expect([drive.state.offer, drive.state.deviation]).toEqual([null, null]);
  });

  test('a single fix from afar is believed after a moment, unless the next ones contradict it', () => {
    expect(new TestDrive(straight).fix([0, 9000]).wait(3).state.offer?.type).toBe('farFromRoute');
    expect(new TestDrive(straight).fix([0, 5e6]).drive('0,0 200,0').all('offRoute')).toEqual([]);
  });

  test('from nearby, the driver is simply led to the start', () => {
    const drive = new TestDrive(straight).drive('0,300 0,240');
    expect(drive.all('reroute').map(({ request }) => request.goal)).toEqual(['toStart']);
  });

  test('on the line but far along it, guidance starts there and the start is offered', () => {
    const drive = new TestDrive(straight).drive('9000,0 9100,0');
    expect([drive.remainingKm, drive.state.offer?.type]).toEqual([expect.closeTo(10.9), 'joinedPartway']);
    expect(drive.drive('9100,0 9700,0').state.offer).toBeNull();
  });
});

test('a skipped stop goes at once, even offline, and is left out of the request', () => {
  const drive = underWay(drawn(corners('0,0 20000,0'), { steps: [{ type: 'arrive', name: 'Café', atM: 3000 }] }));
  expect(stopsAhead(drive.state)).toMatchObject([{ name: 'Café' }]);
  drive.offline().send({ type: 'skipStop', atM: 3000 });
  expect(drive.all('reroute')[0].request).toMatchObject({
    skippedStopAtM: 3000,
    waypoints: [{ atM: expect.closeTo(20_000, 0) }],
  });
  expect([stopsAhead(drive.state), nextManoeuvre(drive.state).isEnd]).toEqual([[], true]);
  expect(drive.drive('1000,0 4000,0').texts.join()).not.toContain('Café');
});

test('speed is the mean of three samples, and the limit is shown only where it is known', () => {
  const drive = underWay(drawn(corners('0,0 20000,0'), { speedLimits: [{ fromM: 0, toM: 1100, kmh: 50 }] }));
  drive.fix([1020, 0], { speedMps: 23 }).fix([1045, 0], { speedMps: 26 });
  expect([speedMps(drive.state), speedLimitKmh(drive.state)]).toEqual([23, 50]);
  expect(speedLimitKmh(drive.drive('1045,0 1200,0').state)).toBeUndefined();
});

test('a gap in an imported track counts for no distance, and crossing it is not leaving the route', () => {
  const drive = underWay(drawn(corners('0,0 2000,0 8000,0 10000,0'), { gaps: [{ fromM: 2000, toM: 8000 }] })).offline();
  expect(drive.remainingKm).toBeCloseTo(3);
  drive.drive('1000,0 2000,0 2000,900 8000,900 8000,0 10000,0');
  expect([drive.all('offRoute').length, drive.all('arrived').length]).toEqual([0, 1]);
  expect(drive.texts).toContain('The track has a gap here. Head for its next part.');
});

test('a stray fix at the mouth of a tunnel does not lose the distance driven inside it', () => {
  const drive = underWay().wait(90).fix([2820, 120]).drive('2820,0 2900,0');
  expect([drive.all('offRoute'), drive.state.alongM]).toEqual([[], expect.closeTo(2900, 0)]);
});

test('one stray fix that lands on the end is no arrival', () => {
  const drive = underWay(drawn(corners('0,0 1250,0 1250,100 1030,100'))).fix([1020, 100]);
  expect(drive.all('arrived')).toEqual([]);
});

test('a route that ends in a tunnel still arrives', () => {
  const drive = underWay(drawn(corners('0,0 1300,0'), { tunnels: [{ fromM: 1000, toM: 1300 }] }));
  expect(drive.wait(60).all('arrived')).toHaveLength(1);
});

test('fixes far apart still arrive, though none falls near the end', () => {
  const drive = underWay(drawn(corners('0,0 1070,0')));
  drive.nowMs += 6000;
  expect(drive.fix([1140, 0]).all('arrived')).toHaveLength(1);
});

test('an event never changes the state that it was given', () => {
  const drive = underWay().drive('1000,0 1000,100');
  const { route, ...before } = drive.state;
  const copy = structuredClone(before);
  navigate(drive.state, { type: 'fixes', fixes: drive.fixesAlong('1000,100 1000,0 20000,0'), nowMs: drive.nowMs });
  expect(drive.state).toEqual({ route, ...copy });
});

const hairpins = drawn(
  Array.from({ length: 12 }, (_, leg) => (leg % 2 ? [300, 0] : [0, 300]).map((x) => [x, leg * 30] as const)).flat(),
);

test('noisy drives up a ladder of hairpins never reroute, and arrive once', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const drive = new TestDrive(hairpins);
      const driver = new PreviewDriver(drive.state.route, drive.nowMs);
      const gps = noisyGps(seededRandom(seed));
      for (let second = 0; second < 600; second++) {
        const fix = gps(driver.next(drive.state.route, 0));
        drive.send({ type: 'fixes', fixes: [fix], nowMs: fix.atMs });
      }
      expect([drive.all('reroute').length, drive.all('arrived').length]).toEqual([0, 1]);
    }),
    { seed: 4, numRuns: 30 },
  );
});

test('the preview driver keeps to the limit, goes off course when told, and finds the way back', () => {
  const drive = new TestDrive(
    drawn(corners('0,0 3000,0'), { speedLimits: [{ fromM: 0, toM: 3000, kmh: 50 }] }),
  ).offline();
  const driver = new PreviewDriver(drive.state.route, drive.nowMs);
  for (let second = 0; second < 400; second++) {
    if (second === 30) driver.goOffCourse();
    const fix = driver.next(drive.state.route, drive.state.alongM);
    drive.send({ type: 'fixes', fixes: [fix], nowMs: fix.atMs });
  }
  expect(drive.state.motion.topSpeedMps).toBeLessThan(kmhToMps(51));
  expect((['offRoute', 'backOnRoute', 'arrived'] as const).map((type) => drive.all(type).length)).toEqual([1, 1, 1]);
});
