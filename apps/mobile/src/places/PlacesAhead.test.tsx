import { expect, jest, test } from '@jest/globals';
import type { PoiAlong } from '@scenic/core/places/place';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fakeServer } from '../testing/fakeServer';
import { renderScreen } from '../testing/renderScreen';
import { PlacesAhead } from './PlacesAhead';

jest.useFakeTimers();

const station: PoiAlong = {
  ...{ placeId: 'n1', name: 'Repsol', category: 'fuel', lat: 42.5, lng: 1.5, town: null },
  ...{ phone: '+376 855 250', website: null, openingHours: null, openNow: null },
  ...{ alongM: 9000, detourM: 0, isDetourByRoad: true },
};

function renderAhead(polyline: string) {
  const onAddStop = jest.fn();
  renderScreen(
    <PlacesAhead directions={{ polyline, lengthKm: 200 }} alongM={2000} onAddStop={onAddStop} onClose={jest.fn()} />,
  );
  return onAddStop;
}

test('the last fuel before a gap is announced, and can be called and added as a stop', async () => {
  const passed = { ...station, placeId: 'n0', name: 'Behind us', alongM: 1000 };
  fakeServer({
    '/poi/along': () => ({ results: [passed, station], gaps: [{ fromM: 9000, toM: 139_000, lastPlaceId: 'n1' }] }),
  });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const onAddStop = renderAhead('??AA');

  expect(await screen.findByText(/Repsol, in 7.km/)).toBeOnTheScreen();
  expect(screen.getAllByText(/Last fuel for 130.km/)).toHaveLength(2);
  expect(screen.queryByText('Behind us')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: /Repsol/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Call' }));
  expect(openUrl).toHaveBeenCalledWith('tel:+376855250');
  expect(screen.queryByRole('button', { name: 'Website' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Add as stop' }));
  expect(onAddStop).toHaveBeenCalledWith({ lat: 42.5, lng: 1.5, name: 'Repsol', alongM: 9000 });
});

test('offline, the list says so', async () => {
  fakeServer({});
  renderAhead('??CC');
  expect(await screen.findByText('Offline — rerouting unavailable')).toBeOnTheScreen();
});
