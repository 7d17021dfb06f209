import type { LatLng } from '@scenic/core/geo/latLng';
import { toMercator } from '@scenic/core/geo/mercator';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import type { Phone } from './support/phone';
import { describeInBrowser, givenPhone } from './support/suite';

async function choosePlace(phone: Phone, button: string, text: string) {
  await phone.tap(button);
  await phone.page.getByRole('dialog').getByRole('searchbox').fill(text);
  await phone.page.keyboard.press('Enter');
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Does something that changes the plan, and gives what was then asked for and answered. */
async function nextScenicRoute({ page }: Phone, change: () => Promise<unknown>) {
  const [response] = await Promise.all([
    page.waitForResponse(
      (reply) => reply.url().endsWith('/directions') && reply.request().postDataJSON().style === 'scenic',
    ),
    change(),
  ]);
  return { request: response.request().postDataJSON(), route: (await response.json()) as Directions };
}

/** On bare paper: lines and markers work the same, and hillshade drawn without a GPU is most of a test's time. */
async function givenPlanner() {
  const phone = await givenPhone();
  await phone.page.route('**/map/style.json?*', (request) => request.abort());
  await phone.open('planner');
  return phone;
}

async function givenTrip() {
  const phone = await givenPlanner();

  await choosePlace(phone, 'Choose a start', 'la massana');
  const { route } = await nextScenicRoute(phone, () => choosePlace(phone, 'Choose a destination', 'canillo'));
  await phone.page.getByRole('radio', { name: /Scenic/, checked: true }).waitFor();
  return { phone, route };
}

const figure = ({ page }: Phone, label: string) =>
  page
    .getByRole('group', { name: new RegExp(`^${label}: `) })
    .filter({ visible: true })
    .getAttribute('aria-label');

/** Where a place is on the screen, worked out from the markers of the route's two ends. */
async function pixelOf({ page }: Phone, { waypoints }: Directions, place: LatLng) {
  const [a, b] = await Promise.all(
    ['A', 'B'].map(async (name) => {
      const marker = page.getByRole('button', { name, exact: true });
      await marker.hover();
      const { x, y, width, height } = (await marker.boundingBox())!;
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );
  const [[ax, ay], [bx], [x, y]] = [waypoints[0], waypoints.at(-1)!, place].map(toMercator);
  const scale = (b.x - a.x) / (bx - ax);
  return { x: a.x + (x - ax) * scale, y: a.y + (y - ay) * scale };
}

async function importFile(phone: Phone, name: string, content: string | Buffer) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Import a GPX or KML file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

describeInBrowser('the Planner', () => {
  test('a trip can be bent, given a stop, reordered and undone, and survives a restart', async () => {
    const { phone, route } = await givenTrip();
    const { page } = phone;
    await page.getByRole('radio', { name: /Fastest.*\d+.min/ }).waitFor();

    const points = decodePolyline(route.polyline);
    const grip = await pixelOf(phone, route, points[points.length >> 1]);
    const bent = await nextScenicRoute(phone, async () => {
      await page.mouse.move(grip.x, grip.y);
      await page.mouse.down();
      await page.mouse.move(grip.x - 20, grip.y + 20, { steps: 3 });
      await page.mouse.up();
    });
    expect(bent.request.waypoints.map(({ shaping = false }) => shaping)).toEqual([false, true, false]);
    await phone.tap('Undo');

    await nextScenicRoute(phone, () => choosePlace(phone, 'Add a stop', 'encamp'));
    const reordered = await nextScenicRoute(phone, () =>
      page.getByRole('slider', { name: 'Move 1 up or down' }).press('ArrowDown'),
    );
    expect(reordered.request.waypoints.map(({ name }) => name)).toEqual(['La Massana', 'Canillo', 'Encamp']);

    const unhurried = await nextScenicRoute(phone, () => page.getByRole('slider', { name: /Extra time/ }).fill('100'));
    expect(unhurried.request.extraTimePct).toBe(100);
    await page.getByRole('button', { name: 'Navigate', disabled: false }).waitFor();
    const length = await figure(phone, 'Length');

    await page.route('**/directions', (request) => request.abort());
    await page.reload();
    await phone.see('You’re offline');
    await page.getByRole('button', { name: 'Destination: Encamp' }).waitFor();
    expect(await figure(phone, 'Length')).toBe(length);
  });

  test('a point outside the map, no route and a refusal each get their own words', async () => {
    const { phone } = await givenTrip();
    const refuseWith = (status: number, code: string) =>
      phone.page.route('**/directions', (request) => request.fulfill({ status, json: { code, message: code } }));

    await choosePlace(phone, 'Add a stop', '48.85, 2.35');
    await phone.see('Outside the map');
    expect(await phone.page.getByRole('button', { name: 'Navigate' }).count()).toBe(0);
    await phone.tap('Undo');

    await refuseWith(503, 'ROUTING_UNAVAILABLE');
    await phone.tap('Reverse direction');
    await phone.see('Routing unavailable');
    await phone.see('The route shown is the one from before your last change.');

    await refuseWith(422, 'NO_ROUTE');
    await phone.tap('Try again');
    await phone.see('No route found');
  });

  test('a round trip of about the length asked for comes back to its start', async () => {
    const phone = await givenPlanner();
    const { page } = phone;

    await page.getByRole('radio', { name: 'Round trip' }).click();
    await page.getByRole('slider', { name: 'Length' }).fill('6');
    await phone.see(/about 40.km/);
    await choosePlace(phone, 'Choose a start', 'ordino');

    await page.getByRole('radio', { name: /Loop 1/, checked: true }).waitFor();
    const lengthKm = Number((await figure(phone, 'Length'))!.match(/\d+/));
    expect(Math.abs(lengthKm - 40)).toBeLessThanOrEqual(10);
  });

  test('an exported route imports as the same route, and a wrong file says what is wrong', async () => {
    const { phone } = await givenTrip();
    const length = await figure(phone, 'Length');
    const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Export GPX/)]);
    expect(download.suggestedFilename()).toBe('La-Massana-to-Canillo.gpx');

    await importFile(phone, 'notes.gpx', 'Buy milk');
    await phone.see('It is not a GPX, KML or KMZ file.');

    await importFile(phone, 'trip.gpx', await readFile(await download.path()));
    await phone.see('The whole line follows our roads');
    expect(await figure(phone, 'Length')).toBe(length);

    await phone.tap('Close the file');
    await phone.page.getByRole('button', { name: 'Destination: Canillo' }).waitFor();
  });

  test('acceptance 1: at 7 L/100 km and 1.80 a litre, a 100 km route is estimated at 13', async () => {
    const phone = await givenPlanner();
    const { page } = phone;

    // Due north by 0.8993°, which is 100 km.
    const track = Array.from({ length: 101 }, (_, km) => `<trkpt lat="${44 + km * 0.008993}" lon="2"/>`).join('');
    await importFile(phone, 'north.gpx', `<gpx version="1.1"><trk><trkseg>${track}</trkseg></trk></gpx>`);
    await phone.see('This line lies outside our maps');
    expect(await figure(phone, 'Length')).toMatch(/ 100.km$/);

    for (const [consumption, price, estimate] of [
      ['10', '2', '€20'],
      ['7', '1,80', '€13'],
    ]) {
      await phone.tap(/^The cost is an estimate/);
      await page.getByLabel('Consumption').fill(consumption);
      await page.getByLabel('Price per litre').fill(price);
      await phone.tap('Back');
      expect(await figure(phone, 'Est. fuel')).toBe(`Est. fuel: ≈\u00A0${estimate}`);
    }
  });
});
