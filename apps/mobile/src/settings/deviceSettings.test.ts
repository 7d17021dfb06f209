import { SettingsSchema } from '@scenic/core/profile/settings';
import { getCurrencies } from 'react-native-localize';
import * as v from 'valibot';
import { expect, test, vi } from 'vitest';
import { currencyChoices, deviceSettings } from './deviceSettings';

vi.mock('react-native-localize', () => ({
  findBestLanguageTag: () => undefined,
  getCountry: () => 'KE',
  getCurrencies: vi.fn(),
}));

test.each(['JPY', 'KES'])("a device's %s is the first currency, and can be picked again", (currency) => {
  vi.mocked(getCurrencies).mockReturnValue([currency]);
  expect(v.parse(SettingsSchema, deviceSettings()).currency).toBe(currency);
  expect(currencyChoices('EUR')).toContain(currency);
});
