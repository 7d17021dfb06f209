import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { describe, expect, test } from 'vitest';
import { listen } from '../realtime/testing/listen';
import { givenServer } from '../testing/startTestServer';
import { type Audience, EVENT_RULES, OPEN, type Role, RULES } from './testing/rules';
import { givenScene, MARKS, type Scene } from './testing/scene';

/** Each call of the contract becomes a Fastify route, so this finds those and the plain routes alike. */
const served = new Set<string>();
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && method !== 'OPTIONS') served.add(`${String(method)} ${url}`);
  });
});

const server = givenServer();

/** Those who may change the scene come last. */
const CALLERS = ['guest', 'deleted', 'outsider', 'removed', 'blocked', 'member', 'owner'] as const;
type Caller = (typeof CALLERS)[number];

let unspoilt: Promise<Scene> | undefined;

function call(route: string, input: object, token: string | undefined): Promise<Response> {
  const [method, pattern] = route.split(' ');
  const fields = new Map(Object.entries(input));
  const path = pattern.replace(/:(\w+)|\*/g, (star, name: string = star) => fields.get(name) ?? '0');
  const query = method === 'GET' || path === '/media' ? `?${new URLSearchParams([...fields])}` : '';
  const headers = token ? { authorization: `Bearer ${token}` } : undefined;
  return fetch(server.url + path + query, { method, headers, body: query ? undefined : JSON.stringify(input) });
}

/** A conflict, or input that cannot be used, is only told to someone who was let in. */
const outcomeOf = ({ ok, status }: Response) => (ok || status === 409 || status === 422 ? 'in' : status);

function expected({ allowed, forbidden }: Audience, caller: Caller) {
  if (caller === 'guest') return expect.toBeOneOf([401, 404]);
  if (caller === 'deleted') return 401;
  if (allowed.includes(caller)) return 'in';
  return forbidden?.includes(caller) ? 403 : 404;
}

function marksHiddenFrom(caller: Caller): string[] {
  if (caller === 'owner') return [];
  if (caller === 'member') return [MARKS.private];
  return [MARKS.private, caller === 'blocked' ? MARKS.writing : MARKS.club];
}

test('every route that the server answers has a rule, and every rule a route', () => {
  expect([...served].sort()).toEqual(Object.keys(RULES).sort());
});

describe('as guest, outsider, member, owner, and removed, blocked and deleted member', () => {
  test.for(Object.entries(RULES))('%s', async ([route, [audience, input = () => ({}), effect]]) => {
    const scene = await (unspoilt ??= givenScene(server));
    if (effect) unspoilt = undefined;
    for (const caller of CALLERS) {
      const sent = input(scene);
      const reply = await call(route, sent, caller === 'guest' ? undefined : scene.users[caller].token);
      const text = await reply.text();
      if (audience !== OPEN)
        expect.soft(outcomeOf(reply), `${caller}: ${text.slice(0, 200)}`).toEqual(expected(audience, caller));
      else if (caller !== 'deleted') expect.soft(reply.status, caller).not.toBe(401);
      // The invite code is the key to a club's name.
      if (reply.ok && 'inviteCode' in sent) continue;
      for (const mark of marksHiddenFrom(caller)) expect.soft(text, caller).not.toContain(mark);
    }
  });

  test.for(Object.entries(EVENT_RULES))('the socket event %s', async ([event, [{ allowed }, cause]]) => {
    const scene = await givenScene(server);
    const { deleted, ...users } = scene.users;
    for (const token of [undefined, deleted.token])
      await expect(listen(server.url, token)).rejects.toThrow('UNAUTHORIZED');

    const roles = Object.keys(users) as Exclude<Role, 'deleted'>[];
    const listeners = await Promise.all(roles.map((role) => listen(server.url, users[role].token)));
    const heard = new Set<Role>();
    listeners.forEach(({ socket }, at) => socket.onAny((name) => name === event && heard.add(roles[at])));
    await cause(scene);
    await expect.poll(() => heard.size, { timeout: 10_000 }).toBeGreaterThanOrEqual(allowed.length);
    // A socket keeps its order, so once it has closed, all that was sent to it has arrived.
    const closed = listeners.map(({ socket }) => new Promise((resolve) => socket.on('disconnect', resolve)));
    for (const role of roles) server.services.realtime.disconnect(users[role].id);
    await Promise.all(closed);
    expect(heard).toEqual(new Set(allowed));
  });
});
