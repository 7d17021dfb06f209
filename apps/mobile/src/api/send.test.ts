import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { failureOf } from './failure';
import { send, type SendOptions, setCredentials } from './send';

async function givenServer(answer: RequestListener) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    setCredentials(null);
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const refusing =
  (status: number, code: string): RequestListener =>
  (_request, response) =>
    response.writeHead(status).end(JSON.stringify({ code, message: 'Refused' }));

const outcomeOf = (url: string, options?: SendOptions) => send(url, options).catch(failureOf);

test('a dropped connection, silence, a refusal and a proxy’s error page are told apart', async () => {
  expect(await outcomeOf(await givenServer((request) => request.destroy()))).toBe('offline');
  expect(await outcomeOf(await givenServer(() => undefined), { timeoutMs: 50 })).toBe('timeout');
  expect(await outcomeOf(await givenServer(refusing(422, 'NO_ROUTE')))).toBe('NO_ROUTE');
  const proxy = await givenServer((_request, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'));
  expect(await outcomeOf(proxy)).toBe('INTERNAL_SERVER_ERROR');
});

test('a reply that stalls halfway also times out', async () => {
  const url = await givenServer((_request, response) => response.write('{"items":['));
  expect(await outcomeOf(url, { timeoutMs: 100 })).toBe('timeout');
});

test('the token travels in a header, and a guest sends none', async () => {
  const url = await givenServer((request, response) => response.end(request.headers.authorization ?? 'guest'));
  expect(await send(url)).toBe('guest');
  setCredentials({ token: 'abc', onExpired: vi.fn() });
  expect(await send(url)).toBe('Bearer abc');
});

test('an expired session is reported, but neither a wrong code nor a late reply to an earlier session is', async () => {
  const [expired, wrongCode] = await Promise.all(
    ['UNAUTHORIZED', 'WRONG_CODE'].map((code) => givenServer(refusing(401, code))),
  );
  const onExpired = vi.fn();
  setCredentials({ token: 'old', onExpired });
  const late = outcomeOf(expired);
  setCredentials({ token: 'new', onExpired });
  await Promise.all([late, outcomeOf(wrongCode)]);
  expect(onExpired).not.toHaveBeenCalled();

  await outcomeOf(expired);
  expect(onExpired).toHaveBeenCalledOnce();
});
