import { CountryCodeSchema } from '@scenic/core/geo/country';
import type { Language, Settings } from '@scenic/core/profile/settings';
import { getLocales } from 'react-native-localize';
import * as v from 'valibot';
import { useSettings } from '../settings/settingsStore';
import { createFormat, type Format } from './format';
import { declareLanguage } from './host';
import { createTranslator } from './translator';

const HOME_COUNTRY: Record<Language, string> = { en: 'GB', fr: 'FR', de: 'DE', es: 'ES', it: 'IT', nl: 'NL', pt: 'PT' };

/** The device's own variant of a language if it has one, so that Swiss German keeps its decimal point. */
export function localeOf(language: Language): string {
  const variant = getLocales().find(
    ({ languageCode, countryCode }) => languageCode === language && v.is(CountryCodeSchema, countryCode),
  );
  return `${language}-${variant?.countryCode ?? HOME_COUNTRY[language]}`;
}

/** For code outside components. Components use `useTranslation`. */
export const i18n = createTranslator(localeOf(useSettings.getState().language));

declareLanguage(i18n.language);
i18n.on('languageChanged', declareLanguage);

useSettings.subscribe(({ language }, before) => {
  if (language !== before.language) void i18n.changeLanguage(localeOf(language));
});

const formats = new Map<string, Format>();

export function formatFor({ language, units, currency }: Settings): Format {
  const key = `${language} ${units} ${currency}`;
  const format = formats.get(key) ?? createFormat({ language, locale: localeOf(language), units, currency });
  formats.set(key, format);
  return format;
}

export const useFormat = (): Format => useSettings(formatFor);
