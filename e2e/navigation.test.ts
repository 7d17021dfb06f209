import { bearingAt, pointAt } from '@scenic/core/geo/line';
import { moveToward } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { nextNightChangeMs } from '@scenic/core/night';
import type { Directions } from '@scenic/core/routing/directions';
import type { RerouteRequest } from '@scenic/core/routing/requests';
import { expect, inject, test } from 'vitest';
import { Car } from './support/driving';
import type { Phone, PhoneOptions } from './support/phone';
import { describeInBrowser, givenPhone } from './support/suite';

const SUMMER_NOON = new Date('2027-07-14T10:00:00Z');
const MINUTE_MS = 60_000;

async function curated(id: string) {
  const { directions } = (await (await fetch(`${inject('andorra').url}/routes/${id}`)).json()) as {
    directions: Directions;
  };
  return { directions, start: decodePolyline(directions.polyline)[0] };
}

async function givenDrive(id: string, options: PhoneOptions = {}) {
  const { directions, start } = await curated(id);
  const phone = await givenPhone({ position: start, time: SUMMER_NOON, ...options });
  const reroutes: RerouteRequest[] = [];
  phone.page.on('request', (request) => request.url().endsWith('/reroute') && reroutes.push(request.postDataJSON()));
  await phone.open(`routes/${id}`);
  await phone.tap('Navigate');
  await phone.page.getByTestId('manoeuvre').waitFor();
  return { ...phone, car: new Car(phone, directions), reroutes };
}

const spokenTexts = async ({ spoken }: Phone) => (await spoken()).map(({ text }) => text);

/** Places 80 m to the left of the road, from where the car is. */
function besideRoad({ line, alongM }: Car, steps: number) {
  return Array.from({ length: steps }, (_, i) =>
    moveToward(pointAt(line, alongM + 10 * i), bearingAt(line, alongM) - 90, 80),
  );
}

describeInBrowser('navigation', () => {
  test("the first drive: from Discover over the Coll d'Ordino, guided by voice, to the summary", async () => {
    const { directions, start } = await curated('coll-d-ordino');
    const phone = await givenPhone({ position: start, time: SUMMER_NOON });
    const { page, open, tap, see } = phone;
    const car = new Car(phone, directions);
    await open();
    await page.getByText("Coll d'Ordino", { exact: true }).first().click();
    await tap('Navigate');
    await expect.poll(() => spokenTexts(phone), { timeout: 30_000 }).toEqual(['Follow CS-340 for 18 kilometres.']);

    await car.driveTo(4000);
    await page.getByRole('group', { name: /and 14\skm to go/ }).waitFor();
    await page.getByRole('img', { name: /^Altitude: 1,6\d\d\sm/ }).waitFor();
    await car.driveTo(car.line.lengthM);
    await see('You have arrived');
    await page.getByRole('group', { name: /^Distance: 18\skm/ }).waitFor();
    const texts = await spokenTexts(phone);
    expect(texts).toContain("Top of the pass: Coll d'Ordino.");
    expect(texts.at(-1)).toMatch(/^You have arrived/);
    expect(texts.join()).not.toMatch(/New route|off the route/);
    expect(await phone.isWatchingLocation()).toBe(false);
    await tap('Done');
    await page.getByRole('button', { name: 'Navigate' }).waitFor();
  });

  test('acceptance 3: one fix 80 m off the route starts no reroute, and three start one', async () => {
    const { car, reroutes, page } = await givenDrive('port-d-envalira');
    await car.driveTo(900);
    await car.visit(besideRoad(car, 1));
    await car.driveTo(1100);

    await car.visit(besideRoad(car, 2));
    expect(reroutes).toEqual([]);

    const answered = page.waitForResponse('**/reroute');
    await car.visit(besideRoad(car, 3).slice(2));
    expect((await answered).status()).toBe(200);
    expect(reroutes).toHaveLength(1);
    expect(reroutes[0].alongM).toBeCloseTo(1100, -2);
  });

  test('acceptance 4: a minute after sunset Navigation is dark, and it turns light again at sunrise', async () => {
    const { start } = await curated('coll-d-ordino');
    const time = new Date((nextNightChangeMs(start, SUMMER_NOON.getTime()) ?? 0) + MINUTE_MS);
    const { page, context } = await givenDrive('coll-d-ordino', { time, colorScheme: 'light' });
    const panelColour = () =>
      page.getByRole('group', { name: /^Speed/ }).evaluate((dial) => getComputedStyle(dial).backgroundColor);
    await expect.poll(panelColour, { timeout: 10_000 }).toBe('rgb(32, 35, 38)');

    await context.clock.fastForward((nextNightChangeMs(start, time.getTime()) ?? 0) - time.getTime() + MINUTE_MS);
    await expect.poll(panelColour, { timeout: 30_000 }).toBe('rgb(255, 253, 248)');
  });

  test('acceptance 5: a fuel station ahead becomes a stop on the route, and can be skipped again', async () => {
    const { page, car, tap, reroutes } = await givenDrive('port-d-envalira');
    await car.driveTo(200);
    await tap('Places ahead');
    await page.getByRole('dialog').getByLabel('Fuel', { exact: true }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /On the route|detour/ })
      .first()
      .click();
    const answered = page.waitForResponse('**/reroute');
    await tap('Add as stop');
    const { waypoints } = (await (await answered).json()) as Directions;
    const { addStop } = reroutes[0];
    expect(waypoints.slice(1, -1)).toContainEqual(expect.objectContaining(addStop));

    await tap('Stops and options');
    const stop = page.getByRole('dialog').getByText(addStop?.name ?? '', { exact: true });
    await stop.waitFor();
    await tap('Skip');
    await stop.waitFor({ state: 'detached' });
  });

  test('N18: a reload offers to resume, offline guidance goes on, and an ended drive is not offered again', async () => {
    // This driver came by a link and has never seen Welcome, which a reload shows beneath the offer.
    const phone = await givenDrive('port-d-envalira', { staysOnWelcome: true });
    const { page, car, tap, see, context } = phone;
    await car.driveTo(3000);
    await page.getByRole('group', { name: /and 9.8\skm to go/ }).waitFor();
    const stored = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
    await expect.poll(stored, { timeout: 20_000 }).toMatch(/alongM\W+(2999|3000)\b/);
    await page.reload();
    await see(/interrupted with 9.8\skm to go/);
    const mapLoaded = page.waitForResponse(/\/tiles\/14\/.*\.mvt/);
    await tap('Resume');
    await page.getByRole('group', { name: /and 9.8\skm to go/ }).waitFor();

    await mapLoaded;
    await context.setOffline(true);
    await see('Offline — rerouting unavailable');
    await car.driveTo(4000);
    await page.getByRole('group', { name: /and 8.8\skm to go/ }).waitFor();
    await context.setOffline(false);

    await tap('End drive');
    await page.getByRole('dialog').getByRole('button', { name: 'End drive' }).click();
    await page.getByRole('group', { name: /^Distance: 4\skm/ }).waitFor();
    await expect.poll(stored, { timeout: 20_000 }).not.toContain('drivePlans');
    expect(await stored()).toContain('waitingDrives');
    expect(await phone.isWatchingLocation()).toBe(false);
    await page.reload();
    await tap('Look around first');
    await see("Coll d'Ordino");
    expect(await page.getByText('Resume your drive?').count()).toBe(0);
  });

  test('without location, Navigate explains itself and offers a preview, which speaks French and earns nothing', async () => {
    const { page, open, tap, see, spoken } = await givenPhone({ permission: 'denied', locale: 'fr-FR' });
    await open('routes/port-d-envalira');
    await tap('Démarrer');
    await see('La localisation n’est pas autorisée');
    await tap('Voir plutôt un aperçu du trajet');
    await see('Trajet simulé');
    await tap('Accélérer');
    const rerouted = page.waitForResponse('**/reroute');
    await tap('Dévier');
    await rerouted;
    await tap('Terminer le trajet');
    await see(/ne rapporte rien/);
    expect((await spoken())[0]).toEqual({ lang: 'fr-FR', text: expect.stringMatching(/^(Suivez|Dans) /) });
  });
});
