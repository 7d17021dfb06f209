/** Screen readers pick their voice by this, and browsers stop offering to translate the page. */
export function declareLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
