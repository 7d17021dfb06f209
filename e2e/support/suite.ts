import { hasChromium, hasShared } from '@scenic/core/testing/needs';
import { mkdir } from 'node:fs/promises';
import type { Browser } from 'playwright-core';
import { afterAll, describe, expect, inject, onTestFinished } from 'vitest';
import { fromRoot } from '../../scripts/steps.js';
import { launchBrowser, newPhone, type PhoneOptions } from './phone';

let browser: Promise<Browser> | undefined;

export function describeInBrowser(name: string, tests: () => void) {
  describe.runIf(hasChromium() && hasShared())(name, () => {
    afterAll(async () => {
      await (await browser)?.close();
      browser = undefined;
    });
    tests();
  });
}

/** A phone for this test, on the shared Andorra server unless `url` names another. A console error fails the test. */
export async function givenPhone({ url = inject('andorra').url, ...options }: PhoneOptions & { url?: string } = {}) {
  const phone = await newPhone(await (browser ??= launchBrowser()), url, options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      await mkdir(fromRoot('.cache/failures'), { recursive: true });
      await phone.page.screenshot({ path: fromRoot('.cache/failures', `${task.name.replace(/\W+/g, '-')}.png`) });
    }
    await phone.context.close();
    expect(phone.errors).toEqual([]);
  });
  return phone;
}
