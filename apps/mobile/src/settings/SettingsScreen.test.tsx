import { beforeEach, expect, test } from '@jest/globals';
import { DEFAULT_SETTINGS } from '@scenic/core/profile/settings';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../testing/renderScreen';
import { SettingsScreen } from './SettingsScreen';
import { updateSettings, useSettings } from './settingsStore';

beforeEach(() => {
  updateSettings(DEFAULT_SETTINGS);
  renderScreen(<SettingsScreen />);
});

test('a consumption typed with a comma applies at once, and shows as UK mpg in miles', async () => {
  fireEvent.changeText(screen.getByLabelText('Consumption'), '7,5');
  expect(await screen.findByText(/100.km cost about €13.50/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  expect(await screen.findByDisplayValue('37.7')).toBeOnTheScreen();
  expect(useSettings.getState().consumption).toBe(7.5);
});

test('an impossible consumption is explained beside its field, and nothing of it is kept', async () => {
  const field = screen.getByLabelText('Consumption');
  for (const typed of ['75', '750']) fireEvent.changeText(field, typed);
  fireEvent(field, 'blur');
  expect(await screen.findByText('Enter a consumption such as 7.5.')).toBeOnTheScreen();
  expect(useSettings.getState().consumption).toBe(7);
});

test('a new language applies at once, with its own numbers', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Language: English' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
  expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1,8')).toBeOnTheScreen();
});
