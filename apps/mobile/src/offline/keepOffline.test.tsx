import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { Refusal } from '@scenic/core/api/errors';
import type { Profile } from '@scenic/core/profile/profile';
import type { RouteSummary } from '@scenic/core/routes/route';
import { useAccount } from '../account/accountStore';
import { queryClient } from '../api/connection';
import { NoReply } from '../api/failure';
import { keptStoresLoaded } from '../storage/keptStore';
import { keepOffline } from './keepOffline';
import { useSavedRoutes } from './saved/savedRoutes';

const signIn = (id: string) => useAccount.setState({ profile: { id } as Profile, welcomeFor: null });
const leave = (welcomeFor: 'start' | 'expiry') => useAccount.setState({ profile: null, welcomeFor });
const savedCount = () => useSavedRoutes.getState().routes.length;

const queryKey = [['clubs', 'list']];
/** Asks as after a restart, and gives what the screen is left with. */
async function browse(reply: string | Error): Promise<unknown> {
  queryClient.clear();
  const queryFn = () => (reply instanceof Error ? Promise.reject(reply) : reply);
  await queryClient.prefetchQuery({ queryKey, queryFn, gcTime: Infinity });
  await new Promise((resolve) => setTimeout(resolve));
  return queryClient.getQueryData(queryKey);
}

beforeAll(async () => {
  await keptStoresLoaded();
  keepOffline();
});

beforeEach(() => {
  leave('start');
  signIn('ana');
  useSavedRoutes.setState({ routes: [{ ...({ id: 'home-run' } as RouteSummary), isPublic: false }] });
});

test('saved routes outlast an expired session, and are there when their owner returns', () => {
  leave('expiry');
  expect(savedCount()).toBe(1);
  signIn('ana');
  expect(savedCount()).toBe(1);
});

test('saved routes go at sign-out', () => {
  leave('start');
  expect(savedCount()).toBe(0);
});

test('saved routes go when another driver signs in after an expiry', () => {
  leave('expiry');
  signIn('ben');
  expect(savedCount()).toBe(0);
});

test('what was browsed is read back when there is no reply, but not once it has been refused', async () => {
  await browse('clubs');
  expect(await browse(new NoReply('offline'))).toBe('clubs');
  expect(await browse(new Refusal('NOT_FOUND', 'Gone'))).toBeUndefined();
  expect(await browse(new NoReply('offline'))).toBeUndefined();
});

test('what one account browsed is not read back for the next', async () => {
  await browse('clubs');
  signIn('ben');
  expect(await browse(new NoReply('offline'))).toBeUndefined();
});
