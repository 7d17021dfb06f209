import { beforeEach, expect, jest, test } from '@jest/globals';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { fakeServer } from '../testing/fakeServer';
import { renderScreen } from '../testing/renderScreen';
import { ComposeScreen } from './ComposeScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: async () => ({ assets: [1, 2, 3, 4].map((at) => ({ uri: `file:///${at}.heic` })) }),
}));

const Stack = createNativeStackNavigator();
const button = (name: string) => screen.getByRole('button', { name });

beforeEach(() => {
  fakeServer({ '/clubs': () => ({ items: [], nextCursor: null }) });
  renderScreen(
    <Stack.Navigator>
      <Stack.Screen name="Compose" component={ComposeScreen} />
    </Stack.Navigator>,
  );
});

test('with the camera refused, photos come from the library, up to six', async () => {
  expect(button('Publish')).toBeDisabled();
  fireEvent.press(button('Camera'));
  expect(await screen.findByText(/camera is not allowed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();

  fireEvent.press(button('Library'));
  await screen.findByText('Photos · 4 of 6');
  await screen.findByRole('button', { name: 'Publish', disabled: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Library', disabled: false }));
  expect(await screen.findByText(/the rest were left out/)).toBeOnTheScreen();
  expect(screen.getByText('Photos · 6 of 6')).toBeOnTheScreen();
});
