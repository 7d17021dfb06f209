// Makes the README's pictures from the running product, on the real map of Andorra.
import { sharedPath } from '@scenic/core/testing/needs';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { ensureBuilt } from '../scripts/build.js';
import { fromRoot } from '../scripts/steps.js';
import { Car } from './support/driving';
import { launchBrowser, newPhone, type Phone, type PhoneOptions } from './support/phone';
import { startScenic } from './support/scenic';

const SCREEN = { width: 780, height: 1688 };
const GAP_PX = 48;
const NOON = new Date('2027-07-14T10:00:00Z');
const NIGHT = new Date('2027-07-14T21:00:00Z');

await ensureBuilt('server');
await ensureBuilt('web');
const server = await startScenic({ maps: [sharedPath('maps/andorra')] });
const browser = await launchBrowser();

async function shoot(options: PhoneOptions, act: (phone: Phone) => Promise<unknown>) {
  const phone = await newPhone(browser, server.url, { deviceScaleFactor: 2, time: NOON, ...options });
  await act(phone);
  await phone.page.waitForTimeout(10_000);
  const picture = await phone.page.screenshot();
  await phone.context.close();
  return picture;
}

try {
  const { directions } = await (await fetch(`${server.url}/routes/coll-d-ordino`)).json();
  const [start] = directions.waypoints;
  const screens = [
    await shoot({}, async ({ open, page }) => {
      await open();
      await page.getByRole('tab', { name: 'Discover' }).click();
    }),
    await shoot({}, ({ open }) => open('routes/coll-d-ordino')),
    await shoot({}, async ({ open, tap, page }) => {
      await open('planner');
      for (const [field, place] of [
        ['Choose a start', 'La Massana'],
        ['Choose a destination', 'Canillo'],
      ]) {
        await tap(field);
        await page.getByRole('dialog').getByRole('searchbox').fill(place);
        await page.keyboard.press('Enter');
        await page.getByRole('dialog').waitFor({ state: 'detached' });
      }
    }),
    await shoot({ position: start, time: NIGHT }, async (phone) => {
      await phone.open('routes/coll-d-ordino');
      await phone.tap('Navigate');
      await phone.page.getByTestId('manoeuvre').waitFor();
      const car = new Car(phone, directions);
      await car.driveTo(3900);
      // The car keeps rolling, or the screen would say that GPS is lost.
      const rolling = setInterval(() => car.driveTo(car.alongM + 36).catch(() => clearInterval(rolling)), 3000);
    }),
  ];

  const width = screens.length * (SCREEN.width + GAP_PX) - GAP_PX;
  await mkdir(fromRoot('docs/pictures'), { recursive: true });
  await sharp({ create: { width, height: SCREEN.height, channels: 4, background: '#0000' } })
    .composite(screens.map((input, i) => ({ input, left: i * (SCREEN.width + GAP_PX), top: 0 })))
    .webp({ quality: 80 })
    .toFile(fromRoot('docs/pictures/screens.webp'));
} finally {
  await browser.close();
  await server.remove();
}
