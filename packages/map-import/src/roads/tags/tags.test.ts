import type { Vehicle } from '@scenic/core/routing/options';
import { Access, ruleAt, SegmentFlag, unpackAccess, VEHICLE_SHIFT } from '@scenic/router';
import { describe, expect, test } from 'vitest';
import type { Tags } from '../../osm/types';
import { barrierRules } from './barrier';
import { parseConditional } from './conditional';
import { statedHeightM } from './landmark';
import { restrictionsOf } from './restriction';
import { isDrivingKey, roadKindOf } from './roadKind';
import { crossingS } from './speed';
import { speedLimitKmh } from './speedLimit';
import { surfaceOf } from './surface';
import { type Permission, permissionOf } from './timetable';

/** `highway=primary | oneway=yes` */
const tagsOf = (text: string): Tags =>
  Object.fromEntries(text.split(' | ').map((tag) => [tag.slice(0, tag.indexOf('=')), tag.slice(tag.indexOf('=') + 1)]));

const WEDNESDAY_NOON = '2027-07-14T12:00';

function accessOf(permission: Permission | undefined, vehicle: Vehicle, localTime = WEDNESDAY_NOON): string {
  if (!permission) return 'closed';
  const { atBest, timetable } = permission;
  const access = timetable
    ? ruleAt(timetable[vehicle], Date.parse(`${localTime}Z`)).access
    : unpackAccess(atBest, VEHICLE_SHIFT[vehicle]);
  return Object.keys(Access)[access];
}

/** Only the keys that count as driving keys get through, as in an import. */
const kindOf = (text: string) =>
  roadKindOf(Object.fromEntries(Object.entries(tagsOf(`highway=tertiary | ${text}`)).filter(([k]) => isDrivingKey(k))));

describe('access', () => {
  test.each([
    ['access=yes', 'open', 'open'],
    ['access=no', 'closed', 'closed'],
    ['access=no | motor_vehicle=yes', 'open', 'open'],
    ['access=no | motorcycle=yes', 'closed', 'open'],
    ['access=no | bus=yes', 'closed', 'closed'],
    ['motorcar=no', 'closed', 'open'],
    ['vehicle=no | motorcar=destination', 'destinationOnly', 'closed'],
    ['access=private', 'private', 'private'],
    ['access=customers', 'destinationOnly', 'destinationOnly'],
    ['motor_vehicle=forestry', 'closed', 'closed'],
    ['motor_vehicle=agricultural; destination', 'destinationOnly', 'destinationOnly'],
    ['access=private | motor_vehicle=unknown', 'private', 'private'],
    ['access=constructor', 'open', 'open'],
    ['highway=footway | access=yes', 'closed', 'closed'],
    ['highway=pedestrian | motor_vehicle=destination', 'destinationOnly', 'destinationOnly'],
    ['highway=path | motorcycle=yes', 'closed', 'open'],
    ['highway=construction | motor_vehicle=yes', 'closed', 'closed'],
    ['highway=service | area=yes', 'closed', 'closed'],
    ['highway=service | service=emergency_access', 'closed', 'closed'],
    ['highway=track | tracktype=grade1', 'destinationOnly', 'destinationOnly'],
    ['smoothness=impassable', 'closed', 'closed'],
    ['highway= | route=ferry', 'closed', 'closed'],
    ['highway= | route=ferry | access=yes', 'closed', 'closed'],
    ['highway= | route=ferry | motorcar=yes', 'open', 'closed'],
    ['highway= | route=ferry | ferry=primary', 'open', 'open'],
    ['highway= | route=shuttle_train', 'open', 'open'],
  ])('%s: %s to cars, %s to motorcycles', (tags, car, motorcycle) => {
    const forward = kindOf(tags)?.directions[0];
    expect([accessOf(forward, 'car'), accessOf(forward, 'motorcycle')]).toEqual([car, motorcycle]);
  });

  test.each([
    ['oneway=yes', 'open', 'closed'],
    ['oneway=1', 'open', 'closed'],
    ['oneway=-1', 'closed', 'open'],
    ['oneway=alternating', 'open', 'open'],
    ['oneway=reversible', 'closed', 'closed'],
    ['junction=roundabout', 'open', 'closed'],
    ['highway=motorway', 'open', 'closed'],
    ['highway=motorway | oneway=no', 'open', 'open'],
    ['oneway=yes | oneway:bicycle=no', 'open', 'closed'],
    ['oneway=yes | oneway:motorcar=no', 'open', 'open'],
    ['motor_vehicle:backward=no', 'open', 'closed'],
    ['oneway:conditional=yes @ (10:00-14:00)', 'open', 'closed'],
    ['oneway:conditional=yes @ (Sa,Su)', 'open', 'open'],
    ['oneway=yes | oneway:conditional=-1 @ (10:00-14:00)', 'closed', 'open'],
    ['oneway=reversible | oneway:conditional=yes @ (00:00-12:00); -1 @ (12:00-24:00)', 'closed', 'open'],
  ])('%s: %s forward, %s backward', (tags, forward, backward) => {
    expect(kindOf(tags)?.directions.map((direction) => accessOf(direction, 'car'))).toEqual([forward, backward]);
  });

  test.each([
    ['barrier=gate', 'open', 'open'],
    ['barrier=gate | access=private', 'private', 'private'],
    ['barrier=gate | locked=yes', 'private', 'private'],
    ['barrier=lift_gate | motor_vehicle=no', 'closed', 'closed'],
    ['barrier=cattle_grid', 'open', 'open'],
    ['barrier=toll_booth', 'open', 'open'],
    ['barrier=bollard', 'closed', 'closed'],
    ['barrier=bollard | access=yes', 'closed', 'closed'],
    ['barrier=block | motorcycle=yes', 'closed', 'open'],
    ['barrier=hedge', 'closed', 'closed'],
  ])('%s: %s to cars, %s to motorcycles', (tags, car, motorcycle) => {
    const barrier = permissionOf((vehicle) => barrierRules(tagsOf(tags), vehicle) ?? []);
    expect([accessOf(barrier, 'car'), accessOf(barrier, 'motorcycle')]).toEqual([car, motorcycle]);
  });
});

describe('timed access', () => {
  // 17 July 2027 is a Saturday.
  test.each([
    ['no @ (Oct 15-May 15)', '2027-05-15T23:59', '2027-05-16T00:00'],
    ['no @ (Oct 15 - May 15)', '2027-10-15T00:00', '2027-10-14T23:59'],
    ['no @ Nov-Apr', '2028-04-30T12:00', '2028-05-01T12:00'],
    ['no @ (november-april)', '2028-02-29T12:00', '2028-10-31T12:00'],
    ['no @ (Dec 24-26)', '2027-12-26T12:00', '2027-12-27T12:00'],
    ['no @ (Jan,Jul)', '2027-07-31T12:00', '2027-08-01T12:00'],
    ['no @ winter', '2027-01-10T12:00', '2027-07-10T12:00'],
    ['no @ (2027 Apr 25 - 2027 Sep 26)', '2027-09-26T12:00', '2028-09-26T12:00'],
    ['no @ (2027 Nov 1-Mar 31)', '2028-03-01T12:00', '2027-03-01T12:00'],
    ['no @ (2027-04-25 - 2027-09-26)', '2027-04-25T12:00', '2027-04-24T12:00'],
    ['no @ (Sa,Su,PH)', '2027-07-18T12:00', '2027-07-19T12:00'],
    ['no @ (Fr-Mo)', '2027-07-19T12:00', '2027-07-20T12:00'],
    ['no @ (Sa14:00-24:00;Su)', '2027-07-17T14:00', '2027-07-17T13:59'],
    ['no @ Sa 14:00-24:00; Su', '2027-07-18T09:00', '2027-07-19T09:00'],
    ['no @ (22:00-06:00)', '2027-07-14T05:59', '2027-07-14T06:00'],
    ['no @ (Fr 22:00-6:00)', '2027-07-17T03:00', '2027-07-16T03:00'],
    ['no @ 22:00-24:00; no @ 00:00-06:00', '2027-07-14T01:00', '2027-07-14T21:00'],
    ['no @ (Mo-Fr 07:00-09:00,16:00-18:00)', '2027-07-14T17:00', '2027-07-17T17:00'],
    ['no @ (Mo-Fr 07:00-09:00, Sa 10:00-12:00)', '2027-07-17T11:00', '2027-07-17T08:00'],
    ['no @ (Apr 01-Oct 31: Sa,Su 08:00-20:00)', '2027-07-17T09:00', '2027-11-06T09:00'],
    ['no @ (Apr-Oct AND Su)', '2027-07-18T09:00', '2027-07-17T09:00'],
    ['no @ (08:00-18:00; Su off)', '2027-07-17T09:00', '2027-07-18T09:00'],
    ['no @ (sunset-sunrise)', '2027-07-17T23:00', '2027-07-17T12:00'],
    ['no @ (Jan-Dec); yes @ (Jul)', '2027-06-17T12:00', '2027-07-17T12:00'],
    ['no @ (weight>7.5); no @ Su', '2027-07-18T12:00', '2027-07-17T12:00'],
  ])('%s closes the road at %s, and not at %s', (value, closedAt, openAt) => {
    const forward = kindOf(`motor_vehicle:conditional=${value}`)?.directions[0];
    expect([accessOf(forward, 'car', closedAt), accessOf(forward, 'car', openAt)]).toEqual(['closed', 'open']);
  });

  test.each([
    ['access=no | access:conditional=yes @ (Jun-Sep)', 'open', 'closed'],
    ['access:conditional=no @ (Nov-Apr) | motorcar=yes', 'open', 'open'],
    ['access:conditional=destination @ (Nov-Apr)', 'open', 'destinationOnly'],
    ['seasonal=summer', 'open', 'closed'],
  ])('%s: %s in July, %s in January', (tags, july, january) => {
    const forward = kindOf(tags)?.directions[0];
    expect([accessOf(forward, 'car'), accessOf(forward, 'car', '2027-01-14T12:00')]).toEqual([july, january]);
  });

  test.each(['no @ snow', 'no @ (7:30-19:00 AND weight>7.5)', 'no @ ()', 'no', '@', 'no @ "when flooded"'])(
    '%s says nothing about time',
    (value) => expect(parseConditional(value)).toEqual([]),
  );
});

describe('turn restrictions', () => {
  test.each([
    ['restriction=no_left_turn', 'closed', 'closed'],
    ['restriction=no_left_turn | except=psv;motorcycle', 'closed', 'open'],
    ['restriction=no_left_turn | except=bicycle', 'closed', 'closed'],
    ['restriction:motorcar=only_straight_on', 'closed', 'open'],
    ['type=restriction:motorcycle | restriction=no_u_turn', 'open', 'closed'],
    ['type=restriction:hgv | restriction=no_u_turn', 'open', 'open'],
    ['restriction:hgv=no_left_turn', 'open', 'open'],
    ['restriction=no_right_turn_on_red', 'open', 'open'],
    ['restriction:conditional=no_left_turn @ (Mo-Fr 11:00-13:00)', 'closed', 'closed'],
    ['restriction:conditional=no_left_turn @ (Mo-Fr 07:00-09:00)', 'open', 'open'],
    ['restriction=no_left_turn | restriction:conditional=none @ (10:00-16:00)', 'open', 'open'],
    ['restriction=no_left_turn | hour_on=20 | hour_off=6', 'open', 'open'],
    ['restriction=no_left_turn | day_on=Monday | day_off=Friday | hour_on=11:00 | hour_off=13:00', 'closed', 'closed'],
  ])('%s: %s to cars, %s to motorcycles', (tags, car, motorcycle) => {
    const [ban = { atBest: 0 }] = restrictionsOf({ id: 1, tags: tagsOf(`type=restriction | ${tags}`), members: [] });
    expect([accessOf(ban, 'car'), accessOf(ban, 'motorcycle')]).toEqual([car, motorcycle]);
  });
});

describe('the road itself', () => {
  test.each([
    ['maxspeed=50', 50],
    ['maxspeed=50 km/h', 50],
    ['maxspeed=30 mph', 48],
    ['maxspeed=60mph', 97],
    ['maxspeed=DE:rural', 100],
    ['maxspeed=DE:zone30', 30],
    ['maxspeed:type=GB:nsl_single', 97],
    ['maxspeed:type=GB:zone20', 32],
    ['maxspeed=70 | source:maxspeed=DE:rural', 70],
    ['maxspeed=70 | maxspeed:forward=50', 50],
    ['maxspeed:backward=50', 0],
    ['maxspeed=none | maxspeed:type=DE:rural', 0],
    ['maxspeed=FR:rural', 0],
    ['maxspeed=signals', 0],
    ['maxspeed=walk', 0],
    ['maxspeed=80; 50', 0],
    ['maxspeed=500', 0],
    ['source:maxspeed=sign', 0],
    ['highway=motorway', 0],
  ])('%s states a limit of %i km/h', (tags, kmh) => expect(speedLimitKmh(tagsOf(tags), 'forward')).toBe(kmh));

  test.each([
    ['highway=unclassified', 'smooth'],
    ['surface=fine_gravel', 'unpaved'],
    ['surface=Dirt', 'unpaved'],
    ['surface=grass_paver', 'rough'],
    ['surface=sett', 'rough'],
    ['surface=asphalt | smoothness=very_bad', 'rough'],
    ['highway=track', 'unpaved'],
    ['highway=track | tracktype=grade1', 'smooth'],
    ['highway=track | surface=asphalt', 'smooth'],
    ['highway=unclassified | tracktype=grade3', 'unpaved'],
  ])('%s is %s', (tags, surface) => expect(surfaceOf(tagsOf(tags))).toBe(surface));

  test.each<[string, keyof typeof SegmentFlag, boolean]>([
    ['toll=yes', 'toll', true],
    ['toll:hgv=yes', 'toll', false],
    ['toll=yes | toll:motorcar=no', 'toll', false],
    ['tunnel=avalanche_protector', 'tunnel', true],
    ['tunnel=building_passage', 'tunnel', false],
    ['bridge=viaduct', 'bridge', true],
    ['bridge=no', 'bridge', false],
    ['highway=trunk | motorroad=yes', 'motorway', true],
    ['maxspeed=30 mph', 'builtUp', true],
    ['lit=yes | maxspeed=80', 'builtUp', false],
  ])('%s: %s is %s', (tags, flag, holds) => {
    expect(((kindOf(tags)?.flags ?? 0) & SegmentFlag[flag]) !== 0).toBe(holds);
  });

  test.each([
    ['45', 2700],
    ['1:30', 5400],
    ['00:07:30', 450],
    ['PT1H5M', 3900],
    ['soon', undefined],
  ])('a crossing of %s takes %s seconds', (duration, seconds) => expect(crossingS({ duration })).toBe(seconds));

  test.each([
    ['2408', 2408],
    ['1,980 m', 1980],
    ['1980.5', 1980],
    ['6500 ft', undefined],
  ])('ele=%s is %s m', (ele, heightM) => expect(statedHeightM({ ele })).toBe(heightM));
});
