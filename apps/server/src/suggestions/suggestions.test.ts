import { offsetByM } from '@scenic/core/geo/measure';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { givenListedRoute } from '../testing/routes';
import { givenServer } from '../testing/startTestServer';
import { givenUser } from '../testing/users';
import { suggestRoutes } from './suggestions';

const server = givenServer({ env: { SCENIC_LOG_LEVEL: 'silent' } });
beforeEach(async () => void (await server.db.deleteFrom('routes').execute()));
afterEach(() => void vi.useRealTimers());

const here = { lat: 42.5, lng: 1.5 };
const kmEast = (km) => offsetByM(here, km * 1000, 0);
const idsOf = (suggestions) => suggestions.map(({ routeId }) => routeId);

async function givenRoutes(routes) {
  for (const [id, row] of Object.entries(routes)) await givenListedRoute(server.db, { id, name: id, ...row });
}

async function picksFor(profile, query = {}) {
  return (await (await givenUser(server, profile)).client.suggestions(query)).items;
}

describe('the local suggester', () => {
  test.each([
    ['road preferences', { roadPrefs: ['coastal'] }, { roadTypes: ['coastal'] }, 'Along the coast, as you like it'],
    ['a spirited style', { drivingStyle: 'spirited' }, { bends: 60 }, '60 bends for a spirited drive'],
    ['a relaxed style', { drivingStyle: 'relaxed' }, { difficulty: 'easy' }, 'Easy roads for a relaxed drive'],
    ['the home region', { country: 'AD', region: 'AD-05' }, { region: 'AD-05' }, 'In your home region'],
  ])('follows %s, and says so', async (_what, profile, route, reason) => {
    await givenRoutes({ plain: { rank: 1 }, fitting: { rank: 2, ...route } });
    expect((await picksFor(profile))[0]).toMatchObject({ routeId: 'fitting', reason });
  });

  test('prefers what is near, and words it in the language and units of the driver', async () => {
    await givenRoutes({ far: { at: kmEast(300), rank: 1 }, near: { at: kmEast(15), rank: 2 } });
    const [first, second] = await picksFor({ language: 'de', units: 'mi' }, here);
    expect(first).toMatchObject({ routeId: 'near', reason: 'Höchstens 10\u00a0mi von dir entfernt' });
    expect(second.reason).toBe('Aus dem Katalog der großen Straßen');
  });

  test('puts a road that is out of season last', async () => {
    const month = new Date().getUTCMonth() + 1;
    const only = (inMonth) => JSON.stringify({ fromMonth: inMonth, toMonth: inMonth });
    await givenRoutes({ shut: { season: only(((month + 5) % 12) + 1) }, plain: {}, open: { season: only(month) } });
    expect(idsOf(await picksFor({}))).toEqual(['open', 'plain', 'shut']);
  });

  test('learns from what was saved and rated', async () => {
    const [coast, lane] = [{ roadTypes: ['coastal'] }, { roadTypes: ['countryLane'] }];
    await givenRoutes({ corniche: coast, dull: lane, 'other-lane': { ...lane, rank: -1 }, 'other-coast': coast });
    const { client } = await givenUser(server);
    await client.library.save({ id: 'corniche' });
    await client.opinions.rate({ id: 'dull', stars: 1 });
    const { items } = await client.suggestions({});
    expect(items[0]).toMatchObject({ routeId: 'other-coast', reason: 'Like corniche, which you saved' });
    expect(items.at(-1).routeId).toBe('dull');
  });

  test('gives five that differ, from no more than fifty candidates', async () => {
    for (let rank = 0; rank < 55; rank++) {
      await givenListedRoute(server.db, { rank, roadTypes: [rank === 30 ? 'coastal' : 'mountainPass'] });
    }
    const suggest = vi.spyOn(server.services.suggester, 'suggest');
    const picks = await picksFor({});
    expect(picks).toHaveLength(5);
    expect(picks.flatMap(({ route }) => route.roadTypes)).toContain('coastal');
    expect(suggest.mock.lastCall[0].candidates).toHaveLength(50);
  });

  test('keeps to the country that was picked', async () => {
    await givenRoutes({ ordino: {}, stelvio: { countries: ['IT'] } });
    expect(idsOf(await picksFor({ country: 'AD' }, { country: 'IT' }))).toEqual(['stelvio']);
  });
});

describe('another suggester', () => {
  const passes = { roadTypes: ['mountainPass'] };
  const suggestWith = async (suggest, country = 'AD', query = {}) => {
    const { id } = await givenUser(server, { country, roadPrefs: ['mountainPass'] });
    return idsOf(await suggestRoutes({ ...server.services, suggester: { suggest } }, id, query));
  };
  const failing = () => Promise.reject(new Error('500'));

  beforeEach(() =>
    givenRoutes({
      'ranked-second': { ...passes, rank: 2, at: kmEast(20) },
      'ranked-first': { ...passes, rank: 1, at: kmEast(40) },
      'top-rated': { ...passes, rank: 3, ratingAvg: 4.8, at: kmEast(60) },
      'no-map': { ...passes, ratingAvg: 5, navigable: false },
      coast: { roadTypes: ['coastal'], ratingAvg: 5 },
      abroad: { ...passes, countries: ['FR'], ratingAvg: 5, at: kmEast(10) },
    }),
  );

  test('has its unknown and repeated ids dropped', async () => {
    const picks = ['invented', 'coast', 'coast'].map((routeId) => ({ routeId, reason: 'Because' }));
    expect(await suggestWith(async () => picks)).toEqual(['coast']);
  });

  test('that fails gives way to the top-rated of the preferred roads in the country, then curator rank', async () => {
    expect(await suggestWith(failing)).toEqual(['top-rated', 'ranked-first', 'ranked-second']);
  });

  test('that is silent gives way after eight seconds', async () => {
    const silent = () => {
      queueMicrotask(() => {
        vi.advanceTimersByTime(8000);
        vi.useRealTimers();
      });
      return new Promise(() => {});
    };
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    expect(await suggestWith(silent)).toEqual(['top-rated', 'ranked-first', 'ranked-second']);
  });

  test('the fallback widens to the nearest navigable routes if the country has none', async () => {
    expect(await suggestWith(failing, 'IT', here)).toEqual(['abroad', 'ranked-second', 'ranked-first', 'top-rated']);
  });
});
