import { expect, jest, test } from '@jest/globals';
import type { DirectionsRequest } from '@scenic/core/routing/requests';
import { directionsAlong } from '@scenic/core/testing/directionsAlong';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeServer } from '../testing/fakeServer';
import { layOut, renderScreen } from '../testing/renderScreen';
import { PlannerScreen } from './PlannerScreen';
import { usePlan } from './planStore';

jest.useFakeTimers();

const touchMap = async (event: 'press' | 'longPress', lng: number) =>
  fireEvent(await screen.findByTestId('map'), event, { nativeEvent: { lngLat: [lng, 46] } });

test('two taps on the map plan a trip, a long press on its line adds a shaping point, and a third tap asks', async () => {
  fakeServer({
    '/directions': ({ waypoints }: DirectionsRequest) => directionsAlong(waypoints),
    '/geocode/reverse': (_body, query) => ({ name: `Farm at ${query.get('lng')}`, town: null }),
  });
  renderScreen(<PlannerScreen />);
  await layOut();

  await touchMap('press', 8);
  expect(await screen.findByRole('button', { name: 'Start: Farm at 8' })).toBeOnTheScreen();
  await touchMap('press', 8.5);
  expect(await screen.findByLabelText(/^Length: 39.km/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Scenic/ })).toBeChecked();

  await touchMap('longPress', 8.25);
  await waitFor(() => expect(usePlan.getState().via).toEqual([{ lat: 46, lng: 8.25, shaping: true }]));

  await touchMap('press', 9);
  fireEvent.press(await screen.findByRole('button', { name: 'End here' }));
  expect(await screen.findByLabelText(/^Length: 77.km/)).toBeOnTheScreen();
});
