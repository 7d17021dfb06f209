import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, inject } from 'vitest';
import type { Phone } from './phone';

export const newAddress = () => `${randomUUID()}@example.com`;

/** The last code that a server printed for this address. */
async function codeFor(email: string, logFile: string) {
  const read = async () =>
    [...(await readFile(logFile, 'utf8')).matchAll(/Sign-in code for (\S+): (\d{6})/g)].findLast(
      ([, address]) => address === email,
    )?.[2];
  await expect.poll(read).toBeDefined();
  return (await read())!;
}

/** From the Welcome screen, in English. */
export async function signIn({ page, tap, see }: Phone, email = newAddress(), logFile = inject('andorra').logFile) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await tap('Send code');
  await see(/in the server’s terminal/);
  await page.getByLabel('Code', { exact: true }).fill(await codeFor(email, logFile));
  return email;
}

/** Signs a new driver in, and goes through onboarding on its defaults. */
export async function signUp(phone: Phone, displayName = 'Ana', logFile?: string) {
  const email = await signIn(phone, newAddress(), logFile);
  await phone.page.getByLabel('Display name').fill(displayName);
  for (const button of ['Next', 'Next', 'Done']) await phone.tap(button);
  return email;
}
