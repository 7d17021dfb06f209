import { expect, test } from 'vitest';
import { describeInBrowser, givenPhone } from './support/suite';

const ENCAMP = { lat: 42.5361, lng: 1.5828 };

describeInBrowser('places', () => {
  test('a pitstop becomes the end of a plan, a mistyped town its start, and a fuel station on the way a stop', async () => {
    const { page, open, tap, see } = await givenPhone({ position: ENCAMP });
    await open('pitstops');
    await tap('Country');
    await page.getByRole('radio', { name: 'Andorra' }).click();
    await page.getByRole('checkbox', { name: 'Near me' }).filter({ visible: true }).click();
    await tap(/^Signum Craft Beer Pub · Encamp/);
    const sheet = page.getByRole('dialog');
    await expect(sheet.innerText()).resolves.toMatch(/parking spaces.*Outdoor seating.*From map data/s);
    await tap('Add as stop');

    await tap('Choose a start');
    await page.getByRole('searchbox', { name: 'Place, address or coordinates' }).fill('andora la vella');
    await tap(/^Andorra la Vella Town/);
    await see('Along the way');
    await tap(/^Repsol (On the route|\d+\sm detour)/);
    await see('Fuel station');
    await tap('Add as stop');

    const points = page.getByRole('listitem').filter({ visible: true });
    await expect.poll(async () => (await points.allInnerTexts()).join()).toMatch(/Andorra la Vella.*Repsol.*Signum/s);
  });
});
