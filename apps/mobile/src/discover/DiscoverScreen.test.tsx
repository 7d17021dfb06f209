import { expect, jest, test } from '@jest/globals';
import type { RouteSummary } from '@scenic/core/routes/route';
import { fireEvent, screen } from '@testing-library/react-native';
import { fakeServer } from '../testing/fakeServer';
import { layOut, renderScreen } from '../testing/renderScreen';
import { DiscoverScreen } from './DiscoverScreen';

jest.useFakeTimers();

const stelvio: RouteSummary = {
  id: 'stelvio',
  name: 'Stelvio Pass',
  source: 'curated',
  countries: ['IT'],
  region: null,
  difficulty: 'challenging',
  roadTypes: ['mountainPass'],
  navigable: false,
  lengthKm: 46,
  durationMin: null,
  ascentM: null,
  ratingAvg: null,
  ratingCount: 0,
  overviewPolyline: null,
  markers: [{ lat: 46.53, lng: 10.45 }],
};

test('an unreachable server is explained, and trying again lists the routes under their heading', async () => {
  fakeServer({});
  renderScreen(<DiscoverScreen />);
  await layOut();
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();

  fakeServer({ '/routes': () => ({ items: [stelvio], nextCursor: null }) });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Stelvio Pass')).toBeOnTheScreen();
  expect(screen.getByText('Italy')).toBeOnTheScreen();
  expect(screen.getByText('Map not installed')).toBeOnTheScreen();
});

test('a reply that breaks the contract is a failure, not a crash', async () => {
  fakeServer({ '/routes': () => ({ items: [{ ...stelvio, lengthKm: 'far' }], nextCursor: null }) });
  renderScreen(<DiscoverScreen />);
  await layOut();
  expect(await screen.findByText('That didn’t work')).toBeOnTheScreen();
});
