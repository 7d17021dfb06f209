import { DEFAULT_SETTINGS, LANGUAGES, type Settings } from '@scenic/core/profile/settings';
import { findBestLanguageTag, getCountry, getCurrencies } from 'react-native-localize';

/** By road signs, not by `usesMetricSystem`, which calls the United Kingdom metric. */
const COUNTRIES_IN_MILES = ['GB', 'US', 'IM', 'JE', 'GG', 'LR'];

/** Only a start, of the right order of magnitude: the driver sets the price that they pay. */
const TYPICAL_PRICE_PER_LITRE: Record<string, number> = {
  EUR: DEFAULT_SETTINGS.fuelPricePerUnit,
  GBP: 1.45,
  CHF: 1.85,
  USD: 0.9,
  CAD: 1.6,
  AUD: 1.9,
  NZD: 2.7,
  BRL: 6,
  SEK: 17,
  NOK: 21,
  DKK: 14,
  PLN: 6.3,
  CZK: 37,
  HUF: 600,
  RON: 7.3,
};

export function deviceSettings(): Settings {
  const currency = getCurrencies().find((code) => code in TYPICAL_PRICE_PER_LITRE) ?? DEFAULT_SETTINGS.currency;
  return {
    ...DEFAULT_SETTINGS,
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? DEFAULT_SETTINGS.language,
    units: COUNTRIES_IN_MILES.includes(getCountry()) ? 'mi' : 'km',
    currency,
    fuelPricePerUnit: TYPICAL_PRICE_PER_LITRE[currency],
  };
}

export const CURRENCIES = Object.keys(TYPICAL_PRICE_PER_LITRE);
