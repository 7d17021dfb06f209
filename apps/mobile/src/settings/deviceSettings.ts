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
  ISK: 310,
  RSD: 185,
  BAM: 2.5,
  MKD: 78,
  ALL: 175,
  MDL: 23,
  UAH: 58,
  TRY: 52,
  GEL: 3.1,
  ILS: 7.2,
  MAD: 13,
  ZAR: 22,
  NAD: 21,
  AED: 2.7,
  INR: 100,
  JPY: 175,
  KRW: 1700,
  CNY: 7.8,
  TWD: 29,
  HKD: 26,
  SGD: 2.8,
  MYR: 2.6,
  THB: 35,
  VND: 21_000,
  IDR: 13_000,
  PHP: 60,
  MXN: 24,
  ARS: 1500,
  CLP: 1250,
  COP: 4200,
  PEN: 4.5,
  UYU: 78,
};

export function deviceSettings(): Settings {
  const currency = getCurrencies().at(0) ?? DEFAULT_SETTINGS.currency;
  return {
    ...DEFAULT_SETTINGS,
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? DEFAULT_SETTINGS.language,
    units: COUNTRIES_IN_MILES.includes(getCountry()) ? 'mi' : 'km',
    currency,
    fuelPricePerUnit: TYPICAL_PRICE_PER_LITRE[currency] ?? DEFAULT_SETTINGS.fuelPricePerUnit,
  };
}

/** Hermes cannot list all currencies, so the device's own and the chosen one join the common ones. */
export const currencyChoices = (chosen: string): string[] => [
  ...new Set([...getCurrencies(), chosen, ...Object.keys(TYPICAL_PRICE_PER_LITRE)]),
];
