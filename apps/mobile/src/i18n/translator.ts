import { type Language, LANGUAGES } from '@scenic/core/profile/settings';
import { createInstance, type i18n } from 'i18next';
import { FEATURE_STRINGS } from './resources';

const stringsIn = (language: Language) =>
  Object.fromEntries(Object.entries(FEATURE_STRINGS).map(([feature, strings]) => [feature, strings[language]]));

export function createTranslator(locale: string): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: stringsIn(language) }])),
    initAsync: false,
    // React draws text as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
