import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { givenClub } from '../clubs/testing/givenClub';
import { lineColumns } from '../routes/lineColumns';
import { along, givenFiles, roadExtract } from '../testing/roadFiles';
import { givenListedRoute } from '../testing/routes';
import { givenServer } from '../testing/startTestServer';

const noBikesOnSundays = roadExtract(47.5, 8.1, 8.3, 'High Road', { 'motorcycle:conditional': 'no @ (Su)' });
const server = givenServer({ maps: [givenFiles({ 'road.osm.pbf': noBikesOnSundays })] });

/** 10 o'clock on the first such weekday of next February; 0 is Sunday. */
function inFebruary(weekday: number): string {
  const year = new Date().getFullYear() + 1;
  return `${year}-02-0${1 + ((7 + weekday - new Date(year, 1, 1).getDay()) % 7)}T10:00`;
}

test('the line is checked for each vehicle and against its season, again when the drive moves', async () => {
  const { clubId, owner } = await givenClub(server);
  const season = { fromMonth: 5, toMonth: 10 };
  const directions = await server.client.routing.directions(along(47.5, 8.11, 8.29));
  const routeId = await givenListedRoute(server.db, { ...lineColumns(directions), season: JSON.stringify(season) });
  const drive = { id: randomUUID(), title: 'Early start' };
  const closures = async () => (await owner.client.groupDrives.get(drive)).closures;

  await owner.client.groupDrives.schedule({ ...drive, clubId, routeId, meetAt: inFebruary(0) });
  expect(await closures()).toMatchObject({ car: [], motorcycle: [{ type: 'closureOnRoute', road: 'High Road' }] });
  await owner.client.groupDrives.change({ ...drive, meetAt: inFebruary(6) });
  expect(await closures()).toEqual({ car: [], motorcycle: [], usualSeason: season });
});
