import type { Fix } from '@scenic/core/geo/fix';
import type { LatLng } from '@scenic/core/geo/latLng';
import { LANGUAGES } from '@scenic/core/profile/settings';
import { chromiumPath } from '@scenic/core/testing/needs';
import { readFileSync } from 'node:fs';
import { type Browser, type BrowserContextOptions, chromium } from 'playwright-core';
import { fromRoot } from '../../scripts/steps.js';
import { installFakeDevice } from './fakeDevice.js';

export interface PhoneOptions extends BrowserContextOptions {
  position?: LatLng;
  permission?: 'granted' | 'denied' | 'prompt';
  /** Where the page's clock starts. It runs on from there. */
  time?: Date;
  /** Leaves Welcome on the screen. Otherwise the driver taps "Look around first" when it shows. */
  staysOnWelcome?: boolean;
}

const accountStrings = (language: string) =>
  JSON.parse(readFileSync(fromRoot(`apps/mobile/src/account/strings/${language}.json`), 'utf8'));
const LOOK_AROUND = new RegExp(LANGUAGES.map((language) => accountStrings(language).lookAround).join('|'));

export const launchBrowser = () =>
  chromium.launch({ executablePath: chromiumPath, args: ['--disable-background-networking', '--disable-quic'] });

/** One driver's browser, at phone size, with a fake GPS and voice. */
export async function newPhone(browser: Browser, url: string, options: PhoneOptions = {}) {
  const { position, permission = position ? 'granted' : 'prompt', time, staysOnWelcome, ...contextOptions } = options;
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Andorra',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    ...contextOptions,
  });
  context.setDefaultTimeout(45_000);
  await context.addInitScript(installFakeDevice, { position, permission });
  if (time) await context.clock.setSystemTime(time);

  const page = await context.newPage();
  if (!staysOnWelcome) {
    await page.addLocatorHandler(page.getByRole('button', { name: LOOK_AROUND }), (button) => button.click());
  }
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium also logs each refused request, and many tests cause one on purpose.
    if (
      message.type() === 'error' &&
      !/^Failed to load resource|^WebSocket connection to .* net::ERR_/.test(message.text())
    )
      errors.push(message.text());
  });

  return {
    page,
    context,
    errors,
    /** Opens a path of the app, such as `routes/coll-dordino`. */
    open: (appPath = '') => page.goto(`${url}/app/${appPath}`),
    moveTo: (fix: LatLng & Partial<Fix>) => page.evaluate((next) => window.fakeDevice.moveTo(next), fix),
    spoken: (): Promise<{ text: string; lang: string }[]> => page.evaluate(() => window.fakeDevice.spoken),
    isWatchingLocation: () => page.evaluate(() => window.fakeDevice.watchers.size > 0),
    tap: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click(),
    see: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}

export type Phone = Awaited<ReturnType<typeof newPhone>>;
