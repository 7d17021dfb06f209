import { beforeAll, expect, jest, test } from '@jest/globals';
import type { DriveUpload } from '@scenic/core/drives/contract';
import type { Profile } from '@scenic/core/profile/profile';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { useAccount } from '../account/accountStore';
import { queueDrive, useWaitingDrives } from './driveQueue';
import { logFixes, loggedFixes } from './fixLog';
import { startUploads } from './uploads';

jest.mock('../portfolio/refresh', () => ({ refreshEarnings: jest.fn() }));
jest.mock('../api/connection', () => ({ queryClient: { setQueryData: jest.fn() } }));

const [KEPT, REFUSED, OTHERS, GUESTS] = [1, 2, 3, 4].map((i) => `00000000-0000-4000-8000-00000000000${i}`);
const INSTANT = '2027-01-01T10:00:00.000Z';

const received: string[] = [];
let isReachable = false;

function answer({ id }: DriveUpload): Response {
  received.push(`${useAccount.getState().profile?.id} ${id}`);
  if (id === REFUSED) return new Response(JSON.stringify({ code: 'DRIVE_OVERLAPS', message: '' }), { status: 409 });
  const figures = { distanceKm: 2, ascentM: null, maxSpeedKmh: 50, startedAt: INSTANT, endedAt: INSTANT };
  const lines = { trackPolyline: '', overviewPolyline: '', countries: [], passes: [], routeId: null };
  const earned = { points: 10, badges: [], challenges: [] };
  return new Response(JSON.stringify({ id, name: '', status: 'completed', earned, ...figures, ...lines }));
}

async function givenDrive(id: string, accountId: string | null) {
  await logFixes(id, [{ lat: 47, lng: 9, atMs: 1000, accuracyM: 5 }]);
  await queueDrive({ id, accountId, name: '', timeZone: 'UTC', hasArrived: false, drivenM: 2000, endedAtMs: 1000 });
}

const signIn = (id: string) => useAccount.setState({ profile: { id } as Profile });
const waiting = () => useWaitingDrives.getState().drives.map(({ id, refusal }) => refusal ?? id);

beforeAll(() => {
  globalThis.fetch = jest.fn<typeof fetch>(async (_url, init) => {
    if (!isReachable) throw new TypeError('Network request failed');
    return answer(JSON.parse(String(init?.body)) as DriveUpload);
  });
});

test('a drive waits for the network and for its own driver, goes once, and stays with its cause if refused', async () => {
  await givenDrive(KEPT, 'ana');
  await givenDrive(REFUSED, 'ana');
  await givenDrive(OTHERS, 'ben');
  await givenDrive(GUESTS, null);
  signIn('ana');
  onlineManager.setOnline(false);
  await startUploads();
  await waitFor(() => expect(fetch).toHaveBeenCalled());
  expect(waiting()).toHaveLength(4);

  isReachable = true;
  onlineManager.setOnline(true);
  await waitFor(() => expect(waiting()).toEqual(['DRIVE_OVERLAPS', OTHERS, GUESTS]));
  expect([await loggedFixes(KEPT), await loggedFixes(REFUSED)].map(({ length }) => length)).toEqual([0, 1]);

  signIn('ben');
  await waitFor(() => expect(waiting()).toEqual(['DRIVE_OVERLAPS', GUESTS]));
  expect(received).toEqual([`ana ${KEPT}`, `ana ${REFUSED}`, `ben ${OTHERS}`]);
});
