import { offsetByM } from '@scenic/core/geo/measure';
import { directionsAlong } from '@scenic/core/testing/directionsAlong';
import { randomUUID } from 'node:crypto';
import { expect, inject, test } from 'vitest';
import { createTestClient } from '../apps/server/src/testing/client';
import type { Phone } from './support/phone';
import { newAddress, signIn, signUp } from './support/signIn';
import { describeInBrowser, givenPhone } from './support/suite';

const ORDINO = { lat: 42.5563, lng: 1.5331 };

const apiOf = async ({ page }: Phone) =>
  createTestClient(inject('andorra').url, await page.evaluate(() => localStorage.getItem('session')));

async function onWelcome(options = {}) {
  const phone = await givenPhone({ staysOnWelcome: true, ...options });
  await phone.open('profile');
  return phone;
}

describeInBrowser('accounts', () => {
  test('acceptance 1: a new driver who enters 7 L/100 km and 1,80 sees 13 for a 100 km route', async () => {
    const phone = await onWelcome({ locale: 'en-GB' });
    const { page, tap, see } = phone;
    await signIn(phone);
    await tap('Next');
    await see('Use 2 to 30 characters.');
    await page.getByLabel('Display name').fill('Ana');
    await see('United Kingdom');
    await page.getByRole('radio', { name: 'Kilometres' }).click();
    await tap('Next');
    await page.getByLabel('Consumption').fill('7');
    await page.getByLabel('Price per litre').fill('1,80');
    await tap('Next');
    await tap('Done');
    await see('No saved routes yet');

    const api = await apiOf(phone);
    await expect
      .poll(() => api.profile.get())
      .toMatchObject({
        displayName: 'Ana',
        country: 'GB',
        units: 'km',
        consumption: 7,
        fuelPricePerUnit: 1.8,
        onboarded: true,
      });
    const directions = directionsAlong([ORDINO, offsetByM(ORDINO, 0, 100_000)]);
    const { id } = await api.library.create({ id: randomUUID(), name: 'A hundred', directions });
    await phone.open(`routes/${id}`);
    await see(/^100\skm$/);
    await see(/^≈\s£13$/);
    await see('Est. fuel');
  });

  test('acceptance 10: when suggestions answer 500, top-rated routes of the preferred roads show', async () => {
    const phone = await onWelcome({ position: ORDINO, locale: 'en-AD' });
    await signUp(phone);
    const api = await apiOf(phone);
    await expect.poll(async () => (await api.profile.get()).onboarded).toBe(true);
    await api.profile.update({ roadPrefs: ['mountainPass'], country: 'AD' });
    await api.opinions.rate({ id: 'port-de-cabus', stars: 5 });
    const passes = (await api.routes.list({ roadType: 'mountainPass', country: 'AD' })).items.map(({ name }) => name);

    await phone.page.route(
      ({ pathname }) => pathname === '/suggestions',
      (route) => route.fulfill({ status: 500 }),
    );
    await phone.open('suggestions');
    await phone.see('A mountain pass, as you like them');
    const picks = await phone.page.getByRole('listitem').filter({ visible: true }).allInnerTexts();
    expect(picks[0]).toMatch(/Rated 5 out of 5\s+Port de Cabús/);
    expect(picks.every((pick) => passes.some((name) => pick.includes(name)))).toBe(true);
    expect(await phone.page.getByText('That didn’t work').count()).toBe(0);
  });

  test('without location, Suggestions says why and lets the driver pick a country', async () => {
    const phone = await onWelcome({ permission: 'denied' });
    await signUp(phone);
    await phone.open('suggestions');
    await phone.tap(/^Or pick a country/);
    await phone.page.getByRole('radio', { name: 'Italy' }).click();
    // Open all year, so it is suggested in any month; a pass gives way in winter.
    await phone.see(/Amalfi Coast/);
  });

  test('what a guest wrote is sent after signing in, and the route can be rated, tagged, saved and deleted', async () => {
    const phone = await givenPhone();
    const { page, tap, see } = phone;
    await phone.open('routes/port-d-envalira');
    await page.getByLabel('Your comment').fill('<b>Fresh</b> tarmac');
    await tap('Comment');
    await see('Sign in to keep it');
    await signUp(phone, 'Jordi');
    await see(/^Jordi · /);
    await see('<b>Fresh</b> tarmac');

    await page.getByRole('radio', { name: '4 stars' }).click();
    await see('4 (1)');
    await tap('Add tag');
    await page.getByLabel('Tag', { exact: true }).fill('#Sunrise');
    await page.keyboard.press('Enter');
    await see(/^sunrise$/);

    await tap('Save');
    await tap('Open');
    await tap('Rename');
    await page.getByLabel('Name', { exact: true }).fill('Sunday');
    await page.keyboard.press('Enter');
    await page.getByRole('heading', { name: 'Sunday' }).waitFor();
    await tap('Delete from My routes');
    await tap('Delete');
    await expect.poll(async () => (await (await apiOf(phone)).library.list({})).items).toEqual([]);
  });

  test('a private route opens for nobody else until its owner makes a trimmed copy public', async () => {
    const [owner, friend] = [await onWelcome(), await givenPhone()];
    await signUp(owner, 'Marta');
    const api = await apiOf(owner);
    const waypoints = [
      { ...ORDINO, name: 'Home' },
      { lat: 42.5669, lng: 1.5996 },
    ];
    const directions = await api.routing.directions({ waypoints, style: 'fastest' });
    const { id } = await api.library.create({ id: randomUUID(), name: 'From home', directions });
    await friend.open(`routes/${id}`);
    await friend.page.getByRole('button', { name: /Discover/ }).waitFor();

    await owner.open(`routes/${id}`);
    await owner.tap(/^Make public/);
    await owner.page.getByLabel('Name', { exact: true }).fill('Over the col');
    await owner.tap('Make public');
    await owner.see('See what others see');
    await friend.open(`routes/${(await api.library.ties({ id })).mine.publicId}`);
    await friend.see('Over the col');
    await friend.see(/by Marta/);
    expect(await friend.page.locator('body').innerText()).not.toMatch(/home/i);
  });

  test('an unreachable server can be retried, a wrong code is named, and an ended session returns to Welcome', async () => {
    const phone = await onWelcome();
    const { page, tap, see } = phone;
    const email = newAddress();
    await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await tap('Send code');
    await see('Can’t sign in right now');
    await tap('Try again');
    await page.getByLabel('Code', { exact: true }).fill('000 000');
    await see(/That code is wrong/);
    await tap('Other address');
    await signUp(phone);

    await see('No saved routes yet');
    await (await apiOf(phone)).auth.signOut();
    await page.reload();
    await see('Your session has ended');
  });

  test('settings follow the driver to another device, and signing out leaves nothing of theirs', async () => {
    const first = await onWelcome();
    const email = await signUp(first, 'Núria');
    await first.tap(/^Settings/);
    await first.page.getByRole('radio', { name: 'Miles' }).click();
    await expect.poll(async () => (await (await apiOf(first)).profile.get()).units, { timeout: 15_000 }).toBe('mi');
    await first.tap(/^Sign out/);
    await first.see('Take the beautiful road');
    expect(await first.page.evaluate(() => localStorage.getItem('session'))).toBeNull();

    const second = await onWelcome();
    await signIn(second, email);
    await second.see('Núria');
    await second.tap(/^Settings/);
    await second.page.getByRole('radio', { name: 'Miles', checked: true }).waitFor();
  });

  test('a flag that is off hides the pitstop guide, also while the server cannot be asked', async () => {
    const { page, open } = await givenPhone();
    const link = (name: string) => page.getByRole('button', { name, exact: true });
    const flags = { treasureHunts: true, pitstopGuide: false, crashReports: false };
    await page.route('**/flags', (route) => route.fulfill({ json: flags }));
    await open();
    await link('Suggestions').hover();
    await link('Pitstops').waitFor({ state: 'detached' });
    await page.route('**/flags', (route) => route.abort());
    await page.reload();
    await link('Suggestions').waitFor();
    expect(await link('Pitstops').count()).toBe(0);
  });
});
