import { expect, test } from 'vitest';
import type { Phone } from './support/phone';
import { describeInBrowser, givenPhone } from './support/suite';

const card = ({ page }: Phone, name: RegExp) => page.getByRole('link', { name }).first();

async function listedRoutes({ page }: Phone) {
  const cards = page.getByRole('link').filter({ hasText: /Easy|Moderate|Challenging/ });
  return (await cards.allInnerTexts()).map((text) => text.replace(/\s+/g, ' '));
}

async function filterBy(phone: Phone, filter: string, ...choices: string[]) {
  await phone.tap(filter);
  for (const name of choices) await phone.page.getByRole('checkbox', { name }).click();
  await phone.tap('Show routes');
}

describeInBrowser('Discover', () => {
  test('acceptance 2: Italy and challenging list only such routes, and no match shows the empty state', async () => {
    const phone = await givenPhone();
    await phone.open();
    await card(phone, /Coll d.Ordino/).waitFor();

    await filterBy(phone, 'Country', 'Italy');
    await filterBy(phone, 'Difficulty', 'Challenging');
    const isItalianAndChallenging = (text: string) => /Italy.*Challenging/.test(text);
    await expect
      .poll(async () => (await listedRoutes(phone)).every(isItalianAndChallenging), { timeout: 20_000 })
      .toBe(true);
    await card(phone, /Stelvio/).waitFor();

    await filterBy(phone, 'Road type', 'Country lanes');
    await phone.see('No routes match — clear filters');
    expect(await listedRoutes(phone)).toEqual([]);

    await phone.tap('Clear filters');
    await card(phone, /Coll d.Ordino/).waitFor();
  });

  test('a route is found by name, opens with its figures, reverses, and leads back to the same list', async () => {
    const phone = await givenPhone();
    const { page } = phone;
    await phone.open();
    await page.getByRole('searchbox').fill('envalira');
    await card(phone, /Coll d.Ordino/).waitFor({ state: 'detached' });
    await card(phone, /Port d.Envalira/).click();

    const ascent = page.getByRole('group', { name: /^Ascent: \d/ });
    const forward = await ascent.innerText();
    expect(page.url()).toMatch(/\/app\/routes\/port-d-envalira$/);
    await page.getByRole('img', { name: /^Elevation/ }).hover();
    await phone.see(/% slope/);

    await phone.tap('Reverse direction');
    await phone.see(/Reversed/);
    expect(await ascent.innerText()).not.toBe(forward);

    await phone.tap('Back');
    expect(await page.getByRole('searchbox').inputValue()).toBe('envalira');
  });

  test('a link to a route without a map says how to get it, and a broken link leads to Discover', async () => {
    const phone = await givenPhone();
    await phone.open('routes/stelvio-pass');
    await phone.see(/scenic maps download \S+/);
    expect(await phone.page.getByRole('button', { name: 'Navigate' }).count()).toBe(0);

    await phone.open('routes/no-such-road');
    await phone.tap('Discover routes');
    await card(phone, /Coll d.Ordino/).waitFor();
  });

  test('near me puts the nearest route first', async () => {
    const phone = await givenPhone({ position: { lat: 42.54, lng: 1.72 } });
    await phone.open();
    await phone.page.getByRole('checkbox', { name: 'Near me' }).click();
    await phone.see(/ away/);
    expect((await listedRoutes(phone))[0]).toMatch(/Envalira/);
  });
});
