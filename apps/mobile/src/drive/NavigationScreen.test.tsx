import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { pointAt } from '@scenic/core/geo/line';
import { decodePolyline, encodePolyline } from '@scenic/core/geo/polyline';
import type { LineCheck } from '@scenic/core/routing/requests';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Speech from 'expo-speech';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import { api } from '../api/client';
import { renderScreen } from '../testing/renderScreen';
import { NavigationScreen } from './NavigationScreen';
import { LINE, PLAN } from './testing/plan';
import { useDriveRequest } from './useStartDrive';

const mockPlayer = { play: jest.fn(), pause: jest.fn() };
const mockRendered: unknown[] = [];
const mockMap = jest.fn((_props: { progress?: { line: { points: unknown } } }) => null);

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: async () => undefined }));
jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'english', language: 'en-US' }],
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  PermissionStatus: { DENIED: 'denied', UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => true,
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('../api/client', () => ({
  ...jest.requireActual<object>('../api/client'),
  api: { routing: { check: jest.fn() } },
}));
jest.mock('../map/MapView', () => ({ MapView: (props: never) => mockMap(props) }));
jest.mock('../ui/Text', () => {
  const { Text } = jest.requireActual<typeof import('../ui/Text')>('../ui/Text');
  return {
    Text(props: Parameters<typeof Text>[0]) {
      mockRendered.push(props.children);
      return Text(props);
    },
  };
});

const locationTask = jest.mocked(defineTask).mock.calls[0][1];
const Stack = createNativeStackNavigator();

async function open(permission: object = { status: 'granted' }, check: LineCheck = { closures: [], detour: null }) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission as never);
  jest.mocked(api.routing.check).mockResolvedValue(check);
  useDriveRequest.setState({ request: { plan: PLAN, mode: 'drive' } });
  renderScreen(
    <Stack.Navigator>
      <Stack.Screen name="Navigation" component={NavigationScreen} />
    </Stack.Navigator>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function passAt(alongM: number, speed = 10) {
  const { lat: latitude, lng: longitude } = pointAt(LINE, alongM);
  await act(async () => {
    jest.advanceTimersByTime(1000);
    const locations = [{ timestamp: Date.now(), coords: { latitude, longitude, accuracy: 5, speed, heading: -1 } }];
    await locationTask({ data: { locations }, error: null } as never);
  });
}

beforeEach(() => void jest.useFakeTimers({ now: Date.UTC(2027, 6, 1, 10) }));
afterEach(() => void jest.clearAllMocks());

test('a fix renders only the figures that changed', async () => {
  await open();
  for (const alongM of [0, 10, 20]) await passAt(alongM);
  mockRendered.length = 0;
  await passAt(30);
  expect(mockRendered).toEqual([]);

  await passAt(42, 16);
  const [speed, unit, limit] = mockRendered;
  expect([mockRendered.length, speed, unit, limit]).toEqual([3, 43, 'km/h', 50]);
});

test('fixes from the background task are spoken of, and N18: ending the drive stops the task', async () => {
  await open();
  await passAt(0);
  expect(Speech.speak).toHaveBeenCalledWith(
    'Follow Home Street for 30 kilometres.',
    expect.objectContaining({ voice: 'english' }),
  );
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('End drive'));
  await act(async () => fireEvent.press(screen.getByText('End drive')));
  expect(screen.getByText('This drive was too short to keep.')).toBeTruthy();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('N18: a task that wakes with no drive listening stops itself', async () => {
  jest.mocked(Location.stopLocationUpdatesAsync).mockClear();
  await passAt(0);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test.each([
  [{ status: 'denied' }, 'Location is not allowed'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'Precise location is off'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'Precise location is off'],
])('with permission %j it explains, and links to Settings', async (permission, title) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open(permission);
  expect(screen.getByText(title)).toBeTruthy();
  fireEvent.press(screen.getByText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a closure on the line is shown before setting off, and its detour is then followed', async () => {
  const polyline = encodePolyline([LINE.points[0], LINE.points[2]]);
  const closure = { road: 'Pass Road', location: LINE.points[1], reason: 'season', until: '2028-05-15T00:00' } as const;
  await open(undefined, {
    closures: [{ type: 'closureOnRoute', ...closure }],
    detour: { ...PLAN.directions, polyline },
  });
  expect(screen.getByText(/Pass Road.*usually closed until May 15/)).toBeTruthy();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByText('Take the detour')));
  expect(mockMap.mock.lastCall?.[0].progress?.line.points).toEqual(decodePolyline(polyline));
});
