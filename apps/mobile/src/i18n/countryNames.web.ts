import type { Language } from '@scenic/core/profile/settings';

export const countryName = (code: string, language: Language): string =>
  new Intl.DisplayNames(language === 'pt' ? 'pt-PT' : language, { type: 'region' }).of(code) ?? code;
