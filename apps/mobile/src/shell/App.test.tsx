import { describe, expect, jest, test } from '@jest/globals';
import { CommonActions } from '@react-navigation/native';
import type { Profile } from '@scenic/core/profile/profile';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useAccount } from '../account/accountStore';
import { useSettings } from '../settings/settingsStore';
import { fakeServer } from '../testing/fakeServer';
import { layOut } from '../testing/renderScreen';
import { App } from './App';
import { navigationRef } from './navigationRef';

jest.useFakeTimers();
jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, connect() {}, disconnect() {} }) }));
jest.mock('../device/keychain', () => ({ readSecret: async () => 'token', forgetSecret: async () => {} }));

const ID = '0b9f6c1e-3a52-4d7b-9c11-5e2f8a7d4b60';
const PARAMS = { id: ID, clubId: ID, driveId: ID, userId: ID, code: 'ABCD2345' };

const DRIVER: Profile = {
  ...useSettings.getState(),
  id: ID,
  email: 'driver@example.org',
  displayName: 'Driver',
  country: 'IE',
  region: null,
  shareLiveLocation: false,
  onLeaderboards: true,
  onboarded: true,
  points: 0,
  streakDays: 0,
  lastDriveDate: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

// React reports here what an error boundary catches.
const errors = jest.spyOn(console, 'error');

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function start(profile: Profile | null) {
  fakeServer({});
  useAccount.setState({ profile, welcomeFor: null });
  render(<App />);
  await settle();
}

async function expectDrawn(name: string) {
  await settle();
  await layOut();
  await settle();
  const texts = screen.queryAllByText(/\p{L}/u);
  expect({ name, hasText: texts.length > 0, errors: errors.mock.calls }).toEqual({ name, hasText: true, errors: [] });
}

describe.each([
  ['a guest', null],
  ['a driver', DRIVER],
])('with the server out of reach, %s', (_, profile) => {
  test('can open every tab and every screen', async () => {
    await start(profile);
    const { routeNames: screens, routes } = navigationRef.getRootState()!;
    const tabs = routes[0].state!.routeNames!;
    expect(tabs).toContain('Planner');

    for (const tab of tabs) {
      act(() => navigationRef.dispatch(CommonActions.navigate('Tabs', { screen: tab })));
      await expectDrawn(tab);
    }
    for (const name of screens) {
      act(() => navigationRef.reset({ routes: [{ name: 'Tabs' }, { name, params: PARAMS }] }));
      await expectDrawn(name);
    }
  });
});

test('a route file from another app is opened in the Planner', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('content://files/document/primary%3ADownload%2FFurka.gpx');
  await start(null);
  await expectDrawn('Planner');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Planner');
  expect(screen.getByText('Furka.gpx could not be opened')).toBeTruthy();
});
