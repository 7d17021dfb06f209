import { randomUUID } from 'node:crypto';
import { distanceM, offsetByM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { directionsAlong } from '@scenic/core/testing/directionsAlong';
import { describe, expect, test, vi } from 'vitest';
import { givenClub } from '../clubs/testing/givenClub';
import { forgetPositions } from '../convoy/convoy';
import { block } from '../moderation/blocks';
import { givenListedRoute } from '../testing/routes';
import { givenServer } from '../testing/startTestServer';
import type { TestUser } from '../testing/users';
import { remindOfDrive } from './notices';

const server = givenServer();
const HOME = { lat: 42.5, lng: 1.5 };
const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
const refused = (code: string) => ({ code });

/** Marc has scheduled it. */
async function givenDrive(meetAt = inHours(48)) {
  const club = await givenClub(server);
  const drive = { id: randomUUID(), clubId: club.clubId, title: 'Sunday run', meetAt };
  const routeId = await givenListedRoute(server.db);
  await Promise.all([1, 2].map(() => club.member.client.groupDrives.schedule({ ...drive, routeId })));
  return { ...club, id: drive.id, drive, routeId };
}

async function newsOf({ client }: TestUser): Promise<string[]> {
  const { items } = await client.notifications.list({});
  return items.flatMap(({ event }) => (event.type === 'groupDrive' ? event.news : [])).reverse();
}

test('a time without an offset is the meeting place’s, in summer and winter', async () => {
  const year = new Date().getFullYear() + 1;
  const { id, drive, owner } = await givenDrive(`${year}-07-04T09:30`);
  const meeting = { timeZone: 'Europe/Andorra', meetAt: `${year}-07-04T07:30:00.000Z`, status: 'planned' };
  expect(await owner.client.groupDrives.get({ id })).toMatchObject({ ...meeting, meetAtLocal: drive.meetAt });
  await owner.client.groupDrives.change({ ...drive, meetAt: `${year}-12-04T09:30` });
  expect(await owner.client.groupDrives.get({ id })).toMatchObject({ meetAt: `${year}-12-04T08:30:00.000Z` });
  await expect(owner.client.groupDrives.change({ ...drive, meetAt: inHours(-2) })).rejects.toThrow('meetAt');
});

test('F3: all members get the same line, whatever becomes of its source', async () => {
  const { id, routeId, owner, second } = await givenDrive();
  const before = JSON.stringify(await owner.client.groupDrives.line({ id }));
  await second.client.profile.update({ vehicleType: 'motorcycle', roadPrefs: ['coastal'] });
  await server.db.deleteFrom('routes').where('id', '=', routeId).execute();
  expect(JSON.stringify(await second.client.groupDrives.line({ id }))).toBe(before);
});

test('a private route keeps its start only if the club meets there, and is nobody else’s to schedule', async () => {
  const { clubId, owner, member } = await givenClub(server);
  const end = offsetByM(HOME, 0, 10_000);
  const saved = await member.client.library.create({
    id: randomUUID(),
    name: 'Mine',
    directions: directionsAlong([HOME, end]),
  });
  const meeting = { clubId, routeId: saved.id, meetAt: inHours(5) };
  const endsOf = async (more: object) => {
    const points = decodePolyline(
      (await member.client.groupDrives.preview({ ...meeting, ...more })).directions.polyline,
    );
    return [distanceM(points[0], HOME) > 300, distanceM(points.at(-1)!, end) > 300];
  };
  const meetingPlace = { ...offsetByM(HOME, 0, 2000), name: 'Café' };
  expect(await endsOf({})).toEqual([false, false]);
  expect(await endsOf({ meetingPlace })).toEqual([true, false]);
  expect(await endsOf({ meetingPlace, keepEnd: false })).toEqual([true, true]);
  await expect(owner.client.groupDrives.preview(meeting)).rejects.toMatchObject(refused('NOT_FOUND'));
});

test('its organiser and the owner manage a drive, and the club hears of each step once', async () => {
  const { id, drive, owner, member, second } = await givenDrive();
  await expect(second.client.groupDrives.cancel({ id })).rejects.toMatchObject(refused('FORBIDDEN'));
  await member.client.groupDrives.change(drive);
  await member.client.groupDrives.change({ ...drive, meetAt: inHours(50) });
  await Promise.all([1, 2].map(() => owner.client.groupDrives.cancel({ id })));
  expect(await newsOf(second)).toEqual(['scheduled', 'changed', 'cancelled']);
  expect(await newsOf(member)).toEqual(['cancelled']);
  await expect(second.client.groupDrives.rsvp({ id, answer: 'yes' })).rejects.toMatchObject(refused('CONFLICT'));
  expect(await second.client.groupDrives.upcoming()).toEqual({ items: [] });
});

test('the reminder moves with the drive, and goes once to those who may come', async () => {
  const { id, drive, owner, member, second } = await givenDrive();
  await second.client.groupDrives.rsvp({ id, answer: 'maybe' });
  await owner.client.groupDrives.rsvp({ id, answer: 'no' });
  const meetAt = inHours(0.9);
  await member.client.groupDrives.change({ ...drive, meetAt });
  await vi.waitFor(async () => expect(await newsOf(second)).toContain('soon'), { timeout: 20_000, interval: 250 });
  for (const at of [drive.meetAt, meetAt]) {
    await remindOfDrive.run(server.services, { driveId: id, meetAtMs: Date.parse(at) });
  }
  expect(await newsOf(second)).toEqual(['scheduled', 'changed', 'soon']);
  expect(await newsOf(owner)).not.toContain('soon');
});

test('a drive goes live at its meeting time, and ends 12 hours later', async () => {
  const { id, owner } = await givenDrive(inHours(-0.1));
  expect(await owner.client.groupDrives.get({ id })).toMatchObject({ status: 'live' });
  const drives = server.db.selectFrom('groupDrives').select(['meetAt', 'endsAt']);
  const { meetAt, endsAt } = await drives.where('id', '=', id).executeTakeFirstOrThrow();
  expect(endsAt.getTime() - meetAt.getTime()).toBe(12 * 3_600_000);
});

test('the calendar file has the time in UTC, and keeps what was typed as text', async () => {
  const year = new Date().getFullYear() + 1;
  const { id, drive, member } = await givenDrive(`${year}-07-04T09:30`);
  await member.client.groupDrives.change({
    ...drive,
    title: 'Cols; coffee, and more',
    note: 'Full tank\r\nEND:VEVENT',
  });
  const lines = (await member.client.groupDrives.calendar({ id })).ics.split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      `DTSTART:${year}0704T073000Z`,
      'SEQUENCE:1',
      String.raw`SUMMARY:Cols\; coffee\, and more`,
      String.raw`DESCRIPTION:Full tank\nEND:VEVENT`,
    ]),
  );
});

test('there is one lead, who must be coming', async () => {
  const { id, owner, member, second } = await givenDrive();
  const lead = { id, userId: second.id, role: 'lead' } as const;
  await expect(member.client.groupDrives.setRole(lead)).rejects.toMatchObject(refused('NOT_FOUND'));
  await second.client.groupDrives.rsvp({ id, answer: 'yes' });
  await member.client.groupDrives.setRole(lead);
  const roles = async () => (await owner.client.groupDrives.get({ id })).attendees.map(({ role }) => role);
  expect(await roles()).toEqual(['lead', null]);
  await second.client.groupDrives.rsvp({ id, answer: 'no' });
  expect(await roles()).toEqual([null, null]);
});

describe('the convoy', () => {
  const position = { ...HOME, alongM: 0, speedMps: 10, stillS: 0 };

  /** Nina shares her position, and Marc looks. */
  async function givenConvoy() {
    const given = await givenDrive();
    const { id, member, second } = given;
    await second.client.profile.update({ shareLiveLocation: true });
    await second.client.groupDrives.rsvp({ id, answer: 'yes', sharesLocation: true });
    const report = () => second.client.convoy.report({ id, position });
    const seen = async () => (await member.client.convoy.get({ id })).cars.map(({ displayName }) => displayName);
    expect(await report()).toMatchObject({ isLive: false, isSharing: false });
    await member.client.groupDrives.start({ id });
    expect(await seen()).toEqual([]);
    await report();
    expect(await seen()).toEqual(['Nina']);
    return { ...given, report, seen };
  }
  type Given = Awaited<ReturnType<typeof givenConvoy>>;

  test.each<[string, (given: Given) => Promise<unknown>]>([
    ['the setting is off', ({ second }) => second.client.profile.update({ shareLiveLocation: false })],
    ['consent ends', ({ id, second }) => second.client.groupDrives.rsvp({ id, answer: 'yes', sharesLocation: false })],
    ['the answer is maybe', ({ id, second }) => second.client.groupDrives.rsvp({ id, answer: 'maybe' })],
    [
      'its driver is removed',
      ({ clubId, owner, second }) => owner.client.clubs.removeMember({ clubId, userId: second.id }),
    ],
    ['the drive is finished', ({ id, member }) => member.client.groupDrives.finish({ id })],
  ])('a position is neither shown nor kept once %s', async (_, change) => {
    const given = await givenConvoy();
    await change(given);
    expect(await given.seen()).toEqual([]);
    await forgetPositions.run(server.services, {});
    await given.report().catch(() => {});
    const kept = server.db.selectFrom('rsvps').select('userId').where('position', 'is not', null);
    expect(await kept.where('driveId', '=', given.id).execute()).toEqual([]);
  });

  test('it is hidden by a block, and from members who do not attend', async () => {
    const { id, owner, member, second, seen } = await givenConvoy();
    await expect(owner.client.convoy.get({ id })).rejects.toMatchObject(refused('NOT_FOUND'));
    await block(server.db, second.id, member.id);
    expect(await seen()).toEqual([]);
  });

  test('the lead sets the regroup point for everyone', async () => {
    const { id, member, second, report } = await givenConvoy();
    const point = { ...HOME, alongM: 500 };
    await expect(second.client.convoy.regroup({ id, point })).rejects.toMatchObject(refused('FORBIDDEN'));
    await member.client.convoy.regroup({ id, point });
    expect(await report()).toMatchObject({ regroup: point, canRegroup: false });
  });
});
