import { randomUUID } from 'node:crypto';
import { contract } from '@scenic/core/api/contract';
import { traverseContractProcedures } from '@orpc/server';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { startMailbox } from '../testing/mailbox';
import { givenServer } from '../testing/startTestServer';
import { givenUser } from '../testing/users';
import { createCodeSender } from './codeSender';
import { SESSION_DAYS } from './sessions';

const mailbox = await startMailbox();
afterAll(mailbox.close);
const server = givenServer({ env: { SMTP_URL: mailbox.url, SCENIC_RATE_LIMITS: 'on' } });
afterEach(() => void vi.useRealTimers());

const wrongCode = { code: 'WRONG_CODE' };
const unauthorized = { code: 'UNAUTHORIZED' };
const other = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');
const letTimePass = (ms) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });

async function givenCode(email = `${randomUUID()}@example.com`) {
  await server.client.auth.sendCode({ email });
  return { email, code: mailbox.lastCodeFor(email) };
}

describe('the e-mailed code', () => {
  test('makes an account that works at once, and names nobody after their address', async () => {
    const { token } = await server.client.auth.verify(await givenCode('marta.vidal@example.com'));
    const profile = await server.clientFor(token).profile.get();
    expect(profile).toMatchObject({ units: 'km', points: 0, onboarded: false, shareLiveLocation: false });
    expect(profile.displayName).not.toMatch(/marta|vidal/i);
    expect(decodeJwt(token).sub).toBe(profile.id);
  });

  test('ignores case and spaces in the address and the code', async () => {
    const first = await server.client.auth.verify(await givenCode('jo@example.com'));
    await server.client.auth.sendCode({ email: '  Jo@Example.COM ' });
    const code = mailbox.lastCodeFor('jo@example.com').replace(/^.../, ' $& ');
    expect((await server.client.auth.verify({ email: 'JO@example.com\n', code })).profile.id).toBe(first.profile.id);
  });

  test('works once', async () => {
    const sent = await givenCode();
    await server.client.auth.verify(sent);
    await expect(server.client.auth.verify(sent)).rejects.toMatchObject(wrongCode);
  });

  test('gives one session to parallel tries', async () => {
    const sent = await givenCode();
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => server.client.auth.verify(sent)));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('expires after ten minutes', async () => {
    const [early, late] = [await givenCode(), await givenCode()];
    letTimePass(9.5 * 60_000);
    await server.client.auth.verify(early);
    letTimePass(31_000);
    await expect(server.client.auth.verify(late)).rejects.toMatchObject(wrongCode);
  });

  test.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i parallel wrong guesses, the right code is %s', async (guesses, status) => {
    const { email, code } = await givenCode();
    await Promise.allSettled(
      Array.from({ length: guesses }, (_, i) => server.client.auth.verify({ email, code: other(code, i + 1) })),
    );
    expect(await Promise.allSettled([server.client.auth.verify({ email, code })])).toMatchObject([{ status }]);
  });

  test('asking for new codes buys no endless guesses', async () => {
    const email = 'guessed@example.com';
    for (let round = 0; round < 4; round++) {
      const { code } = await givenCode(email);
      for (let i = 1; i <= 5; i++) {
        await expect(server.client.auth.verify({ email, code: other(code, i) })).rejects.toMatchObject(wrongCode);
      }
    }
    await expect(server.client.auth.verify(await givenCode(email))).rejects.toMatchObject({
      code: 'TOO_MANY_REQUESTS',
    });
  });

  test('one mailbox cannot be flooded, while twenty people on one Wi-Fi all get in', async () => {
    for (let i = 0; i < 5; i++) await givenCode('flooded@example.com');
    await expect(givenCode('flooded@example.com')).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
    const club = await Promise.all(
      Array.from({ length: 20 }, async () => server.client.auth.verify(await givenCode())),
    );
    expect(new Set(club.map(({ profile }) => profile.id)).size).toBe(20);
  });

  test('is stored so that neither it nor the address can be read', async () => {
    const { email, code } = await givenCode();
    const stored = JSON.stringify(
      await server.db.selectFrom('signInCodes').select(['emailHash', 'codeHash']).execute(),
    );
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(email);
  });
});

describe('the mail', () => {
  test('is in the language asked for', async () => {
    await server.client.auth.sendCode({ email: 'uwe@example.com', language: 'de' });
    expect(mailbox.lastMailTo('uwe@example.com')).toMatch(/^Subject: Dein Anmeldecode: \d{6}/m);
  });

  test('gets the same reply whether the address has an account, has none, or does not exist', async () => {
    for (const email of [(await givenUser(server)).email, 'new@example.com', 'nobody@unknown.example']) {
      expect(await server.client.auth.sendCode({ email })).toEqual({ delivery: 'email' });
    }
  });

  test.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com', 'A <a@example.com>', 'a@b'])(
    'is not sent to %j',
    (email) => expect(server.client.auth.sendCode({ email })).rejects.toMatchObject({ code: 'BAD_REQUEST' }),
  );

  test('a mail server that is down is named as the cause', async ({ onTestFinished }) => {
    mailbox.faults.isDown = true;
    onTestFinished(() => void (mailbox.faults.isDown = false));
    await expect(givenCode()).rejects.toMatchObject({ code: 'MAIL_UNAVAILABLE' });
  });

  test('without a mail server, the code goes to the terminal', async () => {
    const { settings, log } = server.services;
    const print = vi.spyOn(console, 'log').mockImplementationOnce(() => {});
    await createCodeSender({ ...settings, SMTP_URL: undefined }, log).send('jo@example.com', '012345', 'en');
    expect(print).toHaveBeenCalledWith('Sign-in code for jo@example.com: 012345');
  });
});

describe('a session', () => {
  test('ends at sign-out, and leaves the other devices signed in', async () => {
    const phone = await givenUser(server);
    const tablet = server.clientFor((await server.client.auth.verify(await givenCode(phone.email))).token);
    await phone.client.auth.signOut();
    await expect(phone.client.profile.get()).rejects.toMatchObject(unauthorized);
    expect((await tablet.profile.get()).id).toBe(phone.id);
  });

  test('ends with its account', async () => {
    const { client } = await givenUser(server);
    await client.profile.delete();
    await expect(client.profile.get()).rejects.toMatchObject(unauthorized);
  });

  test('expires', async () => {
    const { client } = await givenUser(server);
    letTimePass((SESSION_DAYS + 1) * 86_400_000);
    await expect(client.profile.get()).rejects.toMatchObject(unauthorized);
  });

  test('is refused unless this server signed it', async () => {
    const claims = decodeJwt((await givenUser(server)).token);
    const foreign = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32));
    for (const token of [foreign, new UnsecuredJWT(claims).encode(), 'nonsense']) {
      await expect(server.clientFor(token).profile.get()).rejects.toMatchObject(unauthorized);
    }
  });

  test('is needed by exactly the calls whose contract says so', async () => {
    const calls = [];
    traverseContractProcedures({ router: contract, path: [] }, (found) => void calls.push(found.contract['~orpc']));
    for (const { route, meta } of calls) {
      const { status } = await fetch(server.url + route.path.replace(/\{\w+\}/g, randomUUID()), {
        method: route.method,
      });
      expect(status === 401, `${route.method} ${route.path}`).toBe(Boolean(meta.needsSession));
    }
  });
});

describe('the profile', () => {
  test('changes only the fields given, and none that are earned', async () => {
    const { client } = await givenUser(server, { units: 'mi' });
    const profile = await client.profile.update({ displayName: '  Ana \n Puig\0 ', consumption: 5.5, points: 900 });
    expect(profile).toMatchObject({ displayName: 'Ana Puig', consumption: 5.5, units: 'mi', points: 0 });
  });

  test.each([
    { displayName: 'A' },
    { displayName: 'A'.repeat(31) },
    { consumption: 0 },
    { country: 'QQ' },
    { region: 'DE-BY' },
  ])('refuses %j by naming the field', async (change) => {
    const { client } = await givenUser(server, { country: 'AD' });
    await expect(client.profile.update(change)).rejects.toMatchObject({ data: { field: Object.keys(change)[0] } });
  });

  test('a region comes from the list of its country, and goes when the country changes', async () => {
    const { regions } = await server.client.profile.regions({ country: 'AD' });
    expect(regions).toContainEqual({ code: 'AD-05', name: 'Ordino' });
    const { client } = await givenUser(server, { country: 'AD', region: 'AD-05' });
    expect(await client.profile.update({ country: 'FR' })).toMatchObject({ country: 'FR', region: null });
  });
});
