import { pointAt } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import { sharedPath } from '@scenic/core/testing/needs';
import { expect, inject, onTestFinished, test } from 'vitest';
import { Car } from './support/driving';
import type { Phone } from './support/phone';
import { startScenic } from './support/scenic';
import { signUp } from './support/signIn';
import { describeInBrowser, givenPhone } from './support/suite';

const ROUTE = 'routes/coll-d-ordino';
const ENCAMP = { lat: 42.5362, lng: 1.5829 };
const WRONG_WAY_M = 700;

async function ask<Reply = Directions>(path: string, body?: object): Promise<Reply> {
  const reply = await fetch(`${inject('andorra').url}/${path}`, body && { method: 'POST', body: JSON.stringify(body) });
  return (await reply.json()) as Reply;
}

async function download({ tap, see }: Phone) {
  await tap(/^Download for offline/);
  await tap(/^Download about \d/);
  await see('Available offline');
}

const storedKeys = ({ page }: Phone, database: string, store: string) =>
  page.evaluate(
    ([database, store]) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open(database);
        opening.onsuccess = () => {
          const listing = opening.result.transaction(store).objectStore(store).getAllKeys();
          listing.onsuccess = () => resolve(listing.result.map(String));
        };
      }),
    [database, store],
  );
const keptFiles = async (phone: Phone) => (await storedKeys(phone, 'scenic-downloads', 'files')).length;
const keptRows = async (phone: Phone) => (await storedKeys(phone, 'scenic', 'rows')).join(' ');

/** Notes each file that the page reads from the downloads. */
function noteReads() {
  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function (key) {
    const reading = get.call(this, key);
    if (this.name === 'files')
      reading.addEventListener('success', () => reading.result && console.debug(`read ${key}`));
    return reading;
  };
}

describeInBrowser('offline', () => {
  test('a downloaded route is driven with the server stopped, and the drive is sent once on its return', async () => {
    const { directions } = await ask<{ directions: Directions }>(ROUTE);
    const [start] = decodePolyline(directions.polyline);
    const maps = [sharedPath('maps/andorra')];
    let server = await startScenic({ maps });
    onTestFinished(() => server.remove());
    // The car's clock runs ahead of the page's, and a drive may not end in the future.
    const time = new Date(Date.now() - 3 * 3600_000);
    const phone = await givenPhone({
      url: server.url,
      position: start,
      time,
      serviceWorkers: 'allow',
      staysOnWelcome: true,
    });
    const { page, open, tap, see } = phone;
    const reads = new Set<string>();
    page.on('console', (message) => reads.add(/^read (\w+)/.exec(message.text())?.[1] ?? ''));
    await page.addInitScript(noteReads);
    const uploads: number[] = [];
    page.on('response', (reply) => {
      if (reply.url().endsWith('/drives') && reply.request().method() === 'POST') uploads.push(reply.status());
    });

    await open();
    await signUp(phone, 'Ana', server.logFile);
    await page.getByText("Coll d'Ordino", { exact: true }).first().click();
    await tap('Save');
    await download(phone);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await expect.poll(() => keptRows(phone), { timeout: 30_000 }).toContain('savedRoutes');
    await server.stop();

    await page.goto(`${server.url}/app`);
    await see("Coll d'Ordino");
    await open('profile');
    await page.getByText("Coll d'Ordino", { exact: true }).filter({ visible: true }).click();
    await see('Available offline');
    await tap('Navigate');
    await page.getByTestId('manoeuvre').waitFor();

    const wrongWay = await ask('directions', { waypoints: [start, ENCAMP], style: 'fastest' });
    const car = new Car(phone, directions);
    await car.driveTo(100);
    car.follow(wrongWay);
    await car.driveTo(WRONG_WAY_M);
    const spoken = async () => (await phone.spoken()).map(({ text }) => text).join(' ');
    await expect.poll(spoken, { timeout: 30_000 }).toMatch(/New route/);
    expect(await page.getByText('Offline — rerouting unavailable').count()).toBe(0);
    await expect
      .poll(() => [...reads], { timeout: 30_000 })
      .toEqual(expect.arrayContaining(['tiles', 'terrain', 'glyphs']));

    car.follow(
      await ask('reroute', { polyline: directions.polyline, alongM: 0, position: pointAt(car.line, car.alongM) }),
    );
    await car.driveTo(car.line.lengthM - 3000);
    await tap('Places ahead');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /On the route|detour/ })
      .first()
      .waitFor();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /On the route|detour/ })
      .first()
      .click();
    await tap('Add as stop');
    await tap('Stops and options');
    await page.getByRole('button', { name: 'Skip', exact: true }).waitFor();
    await tap('Skip');
    await page.getByRole('button', { name: 'Skip', exact: true }).waitFor({ state: 'detached' });
    await tap('Close');
    await car.driveTo(car.line.lengthM);
    await see('You have arrived');
    await see(/It is sent when you’re back online/);
    expect(uploads).toEqual([]);

    server = await startScenic({ maps, folder: server.folder, port: server.port });
    await expect.poll(() => uploads.length, { timeout: 60_000 }).toBe(1);
    await expect.poll(() => keptRows(phone), { timeout: 30_000 }).not.toContain('waitingDrives');
    await open('settings');
    await tap(/^Sign out/);
    await expect.poll(() => keptFiles(phone), { timeout: 30_000 }).toBe(0);
    expect(await keptRows(phone)).not.toMatch(/savedRoutes|downloadedRoutes/);
    expect(uploads).toEqual([200]);
  }, 240_000);

  test('a download resumes after a break, outlasts a refresh on a full disk, and is deleted', async () => {
    const phone = await givenPhone();
    const { page, context, open, tap, see } = phone;
    let roadsFetched = 0;
    page.on('request', (request) => request.url().endsWith('/offline/roads') && roadsFetched++);
    await open(ROUTE);
    await tap(/^Download for offline/);
    await context.route('**/tiles/14/**', (route) => route.abort());
    await tap(/^Download about \d/);
    await see('Download paused');
    await context.unrouteAll();
    await open('downloads');
    await see(/^\d[\d.]* MB/);
    expect(roadsFetched).toBe(1);
    const fileCount = await keptFiles(phone);

    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (...args) {
        if (this.name === 'files' && String(args[1]).startsWith('tiles'))
          throw new DOMException('', 'QuotaExceededError');
        return put.apply(this, args);
      };
    });
    await tap(/^Coll d'Ordino/);
    await tap('Refresh');
    await see('Not enough space');
    await see('Available offline');
    await expect.poll(() => keptFiles(phone), { timeout: 10_000 }).toBe(fileCount);

    await tap('Delete');
    await see('Delete this download?');
    await tap('Delete');
    await see('Nothing downloaded yet');
    await expect.poll(() => keptFiles(phone), { timeout: 10_000 }).toBe(0);
  });
});
