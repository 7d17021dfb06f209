import type { Language } from '@scenic/core/profile/settings';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pt from 'i18n-iso-countries/langs/pt.json';

const TABLES: Record<Language, { countries: Record<string, string | string[]> }> = { en, fr, de, es, it, nl, pt };

/** From tables, because Hermes has no Intl.DisplayNames. */
export const countryName = (code: string, language: Language): string =>
  [TABLES[language].countries[code] ?? code].flat()[0];
