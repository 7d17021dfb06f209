import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { fixesAlong } from '@scenic/core/drives/testing/fixesAlong';
import type { LatLng } from '@scenic/core/geo/latLng';
import { offsetByM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Profile } from '@scenic/core/profile/profile';
import type { Directions } from '@scenic/core/routing/directions';
import { expect, inject, test } from 'vitest';
import { withInstallation } from '../apps/server/src/cli/data';
import { Car } from './support/driving';
import type { PhoneOptions } from './support/phone';
import { signUp } from './support/signIn';
import { describeInBrowser, givenPhone } from './support/suite';

const DAY_MS = 86_400_000;
const TOWN = { lat: 42.5069, lng: 1.5212 };

/** The fake GPS runs faster than time, so the phone's clock starts an hour back. */
const anHourAgo = () => new Date(Date.now() - 3_600_000);

/** A zone in which it is about noon, so that no test runs across midnight. */
function zoneAtNoon() {
  const behindH = new Date().getUTCHours() - 12;
  return `Etc/GMT${behindH < 0 ? '' : '+'}${behindH}`;
}

async function givenDriver(options: PhoneOptions) {
  const phone = await givenPhone({ staysOnWelcome: true, time: anHourAgo(), ...options });
  await phone.open();
  const verified = phone.page.waitForResponse(/\/auth\/verify$/);
  await signUp(phone);
  const { token } = (await (await verified).json()) as { token: string };
  async function call<Reply>(apiPath: string, body?: object) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const reply = await fetch(inject('andorra').url + apiPath, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    });
    return (await reply.json()) as Reply;
  }
  return { ...phone, call };
}

async function givenHunt(title: string, places: LatLng[]) {
  const checkpoints = places.map((place, i) => ({
    ...{ ...place, radiusM: 80, name: `Place ${i + 1}` },
    clue: { type: 'text', text: `Riddle ${i + 1}` },
  }));
  const id = randomUUID();
  await withInstallation({ data: path.join(path.dirname(inject('andorra').logFile), 'data') }, ({ db }) =>
    db
      .insertInto('hunts')
      .values({
        ...{ id, title, points: 50, startsAt: new Date(Date.now() - DAY_MS), endsAt: new Date(Date.now() + DAY_MS) },
        start: JSON.stringify({ ...TOWN, name: null }),
        checkpoints: JSON.stringify(checkpoints),
      })
      .execute(),
  );
  return id;
}

describeInBrowser('competing', () => {
  test('acceptance 8: checkpoint 2 counts only after checkpoint 1, and the last is found offline', async () => {
    const places = [1, 2, 3].map((i) => offsetByM(TOWN, 600 * i, 200 * i));
    const title = `Hunt ${randomUUID()}`;
    const id = await givenHunt(title, places);
    const { page, context, tap, see, moveTo, call, isWatchingLocation } = await givenDriver({
      position: TOWN,
      permission: 'denied',
    });
    const reachedIndex = async () =>
      (await call<{ items: { id: string; reachedIndex: number }[] }>('/hunts')).items.find((hunt) => hunt.id === id)
        ?.reachedIndex;
    const reach = (place: LatLng, minute: number) =>
      moveTo({ ...place, atMs: anHourAgo().getTime() + minute * 60_000 });

    await page.getByRole('tab', { name: 'Compete' }).click();
    await page.getByText('Treasure Hunts').click();
    await page.getByText(title).click();
    await tap('Start the hunt');
    await see(/behind the icon beside the address/);
    await page.evaluate(() => (window.fakeDevice.permission = 'granted'));
    await tap('Start the hunt');
    await expect.poll(isWatchingLocation).toBe(true);

    const judged = page.waitForResponse((reply) =>
      Boolean(reply.request().postData()?.includes(String(places[1].lat))),
    );
    await reach(places[1], 5);
    await judged;
    expect(await reachedIndex()).toBe(0);
    await see('Riddle 1');

    await reach(places[0], 10);
    await see('Riddle 2');
    await reach(places[1], 15);
    await see('Riddle 3');
    expect(await reachedIndex()).toBe(2);

    await context.setOffline(true);
    await reach(places[2], 20);
    await see(/saved, checked when online/);
    await context.setOffline(false);
    await see('Treasure Finder');
    expect((await call<Profile>('/me')).points).toBe(50);
    await expect.poll(isWatchingLocation).toBe(false);
  });

  test('acceptance 9: an 8 km drive makes a streak of 3 into 4 and earns 10 points; a recording outlasts restarts and a failed upload', async () => {
    const timeZone = zoneAtNoon();
    const { directions } = (await (await fetch(`${inject('andorra').url}/routes/coll-d-ordino`)).json()) as {
      directions: Directions;
    };
    const phone = await givenDriver({ position: decodePolyline(directions.polyline)[0], timezoneId: timeZone });
    const { page, context, open, tap, see, call } = phone;
    for (const days of [3, 2, 1]) {
      const fixes = fixesAlong([TOWN, offsetByM(TOWN, 6000, days)], Date.now() - days * DAY_MS);
      await call('/drives', { id: randomUUID(), timeZone, fixes });
    }
    expect(await call('/me')).toMatchObject({ streakDays: 3, points: 30 });

    const car = new Car(phone, directions);
    await open('routes/coll-d-ordino');
    await tap('Navigate');
    await page.getByTestId('manoeuvre').waitFor();
    await car.driveTo(8000);
    await tap('End drive');
    await page.getByRole('dialog').getByRole('button', { name: 'End drive' }).click();
    await page.getByRole('group', { name: 'Points: +10' }).waitFor();
    await page.getByRole('group', { name: 'Streak: 4 days' }).waitFor();
    expect(await call('/me')).toMatchObject({ streakDays: 4, points: 40 });

    await context.clock.setSystemTime(new Date(Date.now() - 30 * 60_000));
    await open('record');
    await page.evaluate((here) => window.fakeDevice.moveTo(here), TOWN);
    await tap('Record');
    await see(/^Recording$/);
    const onward = fixesAlong([TOWN, offsetByM(TOWN, 2000, 0)], Date.now() - 29 * 60_000);
    await page.evaluate((fixes) => fixes.forEach((fix) => window.fakeDevice.moveTo(fix)), onward);
    await tap('Pause');
    await see('Resume');
    await page.reload();
    await page.getByRole('group', { name: /Distance: 2\skm/ }).waitFor();
    await page.route('**/drives', (route) => route.abort());
    await tap('Finish');
    await see(/Saved on this device/);
    await page.unroute('**/drives');
    await page.reload();
    await page.getByRole('group', { name: 'Points: +10' }).waitFor();
    expect(await call('/me')).toMatchObject({ streakDays: 4, points: 50 });
  });
});
