import { readFile } from 'node:fs/promises';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import { expect, inject, test } from 'vitest';
import { Car } from './support/driving';
import type { Phone, PhoneOptions } from './support/phone';
import { signUp } from './support/signIn';
import { describeInBrowser, givenPhone } from './support/suite';

const choose = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('radio', { name }).filter({ visible: true }).last().click();

async function givenDriver(name: string, options: PhoneOptions = {}) {
  const phone = await givenPhone({ ...options, staysOnWelcome: true });
  await phone.open('community');
  await signUp(phone, name);
  await choose(phone, 'Clubs');
  return phone;
}

async function foundClub(phone: Phone) {
  const { page, tap } = phone;
  await tap('Create a club');
  await page.getByLabel('Club name').fill('Sunday Drivers');
  await page.getByLabel('Description').fill('Passes before lunch.');
  await tap('Create a club');
  await tap('Invite members');
  const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();
  await tap('Close');
  return { code, path: /clubs\/[\w-]+/.exec(page.url())![0] };
}

async function enterCode({ page, tap }: Phone, code: string) {
  await tap('Enter a code');
  await page.getByLabel('Invite code').fill(code);
  await tap('Join the club');
}

async function say({ page }: Phone, text: string) {
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.fill(text);
  await field.press('Enter');
}

async function pickRoute({ page, tap }: Phone, row: string) {
  await tap(row);
  await page.getByRole('dialog').getByText("Coll d'Ordino", { exact: true }).first().click();
}

const hears = (phone: Phone, text: string) =>
  expect
    .poll(async () => (await phone.spoken()).some((said) => said.text.includes(text)), { timeout: 45_000 })
    .toBe(true);

describeInBrowser('clubs', () => {
  test('acceptance 6: with the invite code, B sees the club feed and its chat, and without it, C does not', async () => {
    const [a, b, c] = await Promise.all(['Ana', 'Ben', 'Cleo'].map((name) => givenDriver(name)));
    const { code, path } = await foundClub(a);
    await choose(a, 'Feed');
    await a.tap('New post');
    await a.page.getByLabel('Caption').fill('For members’ eyes');
    await pickRoute(a, 'Add a route');
    await a.tap('Publish');

    await enterCode(b, code.toLowerCase());
    await b.see('For members’ eyes');
    await enterCode(c, '2222-2222');
    await c.see(/No club has this code/);
    await c.open(path);
    await c.see('For members only');
    expect(await c.page.getByText(/members’ eyes|Sunday Drivers/).count()).toBe(0);

    await choose(a, 'Chat');
    await say(a, 'Who is in on Sunday?');
    await choose(b, 'Chat (1)');
    await b.see('Who is in on Sunday?');
    await b.context.setOffline(true);
    await b.see('Chat unavailable');
    await say(b, 'Me, once I am out of this tunnel');
    await b.see('Not sent yet');
    await say(a, 'We leave at half past nine');
    await b.context.setOffline(false);
    await b.see('We leave at half past nine');
    await a.see('Me, once I am out of this tunnel');

    await choose(a, 'Members');
    await a.tap(/^Ben/);
    await a.tap('Remove from the club');
    await a.tap('Remove');
    await b.see('For members only');
  });

  test('three drivers plan a group drive, and keep their convoy together', async () => {
    const reply = await fetch(`${inject('andorra').url}/routes/coll-d-ordino`);
    const { directions } = (await reply.json()) as { directions: Directions };
    const [position] = decodePolyline(directions.polyline);
    const [lead, middle] = await Promise.all(['Ana', 'Ben'].map((name) => givenDriver(name, { position })));
    const { code } = await foundClub(lead);
    await enterCode(middle, code);

    const tail = await givenPhone({ position, staysOnWelcome: true, colorScheme: 'dark' });
    await tail.open(`join/${code}`);
    await tail.tap('Sign in');
    await tail.page.getByLabel('E-mail', { exact: true }).waitFor();
    await tail.page.reload();
    await tail.tap('Sign in');
    await signUp(tail, 'Cleo');
    await tail.see('Passes before lunch.');
    await tail.tap('Join the club');

    await choose(lead, 'Drives');
    await lead.tap('Schedule a drive');
    await pickRoute(lead, 'Choose a route');
    await lead.page.getByLabel('Meeting time').fill(`${new Date().getFullYear() + 1}-02-01T09:30`);
    await lead.see('Out of season');
    await lead.page.getByLabel('Title').fill('Sunday run');
    await lead.tap('Invite the club');
    await lead.see('Organised by Ana');

    for (const phone of [middle, tail]) {
      await choose(phone, 'Drives');
      await phone.page
        .getByRole('link', { name: /Sunday run/ })
        .last()
        .click();
      await choose(phone, 'Yes');
    }
    const phones = [lead, middle, tail];
    for (const { page } of phones) await page.getByLabel('Show my position to the convoy').click();
    const [download] = await Promise.all([middle.page.waitForEvent('download'), middle.tap('Add to my calendar')]);
    expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Sunday run');
    await lead.tap('Change the drive');
    await lead.page
      .getByLabel('Meeting time')
      .last()
      .fill(`${new Date().getFullYear() + 1}-07-01T10:00`);
    await lead.tap('Save and tell the club');
    await middle.see(/1 Jul · 10:00/);
    await middle.see(/No known closures/);
    await lead.tap('Cleo');
    await choose(lead, 'Tail');
    await lead.tap('Go live now');
    await lead.tap('Go live');

    const cars = phones.map((phone) => new Car(phone, directions));
    for (const { tap } of phones) await tap('Drive with the convoy');
    for (const { page } of phones) await page.getByTestId('manoeuvre').waitFor();
    await Promise.all([3900, 3200, 300].map((toM, i) => cars[i].driveTo(toM)));
    await hears(lead, 'Cleo has fallen behind.');
    await middle.see('2/3');
    await middle.page.getByRole('img', { name: 'Ana' }).last().waitFor({ state: 'attached' });

    await lead.tap('Convoy');
    await lead.see('Tail · far behind');
    await lead.tap('Here');
    await hears(tail, 'A regroup point has been set.');
    await lead.see(/[12] of 3 there/);
    expect((await tail.spoken()).filter(({ text }) => text.includes('Cleo'))).toEqual([]);
  });
});
